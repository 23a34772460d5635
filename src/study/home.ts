import type { ExamLevel } from "@/rules/exam";
import { readUnfinishedAttempts } from "./attempt-view";
import { readDueRetryIds } from "./journal";
import { readCurrentWeek } from "./plan-view";
import { quietCommand } from "./study";

/** A command, because the first read of a new week stores that week's plan items. */
export const loadHome = quietCommand(async (context, level: ExamLevel) => {
  const { finishedRefIds, ...currentWeek } = await readCurrentWeek(context, level);
  return {
    ...currentWeek,
    unfinishedAttempts: (await readUnfinishedAttempts(context, level)).local,
    dueRetryCount: (await readDueRetryIds(context, level)).length,
    pendingDiagnosticId: context.catalog.forms(level, "diagnostic").find(({ id }) => !finishedRefIds.has(id))
      ?.id,
  };
});

export type HomeData = Awaited<ReturnType<typeof loadHome>>;
