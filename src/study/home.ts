import type { ExamLevel } from "@/rules/exam";
import { finishedAttempts } from "@/storage/attempts";
import { readAccess } from "./access";
import { readUnfinishedAttempts } from "./attempt-view";
import { readDueRetryIds } from "./journal";
import { readCurrentWeek } from "./plan-view";
import { quietCommand } from "./study";

/** A command, because the first read of a new week stores that week's plan items. */
export const loadHome = quietCommand(async (context, level: ExamLevel) => {
  const hasDiagnostic = (await finishedAttempts(context.sql, level, ["diagnostic"], 1)).length > 0;
  return {
    ...(await readCurrentWeek(context, level)),
    access: await readAccess(context),
    unfinishedAttempts: (await readUnfinishedAttempts(context, level)).local,
    dueRetryCount: (await readDueRetryIds(context, level)).length,
    pendingDiagnosticId: hasDiagnostic ? undefined : context.catalog.forms(level, "diagnostic")[0]?.id,
  };
});

export type HomeData = Awaited<ReturnType<typeof loadHome>>;
