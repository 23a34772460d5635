import type { ExamLevel } from "@/rules/exam";
import { putWork } from "@/storage/outbox";
import { doneLessonIds } from "@/storage/plans";
import { readAccess } from "./access";
import { tickPlan } from "./plan-upkeep";
import { readCurrentWeek } from "./plan-view";
import { command, quietCommand, view } from "./study";

export const loadDoneLessons = view(async ({ sql }) => new Set(await doneLessonIds(sql)));

/** The first unlocked, unfinished lesson: from this week's plan if possible, otherwise in teaching order. */
export const loadNextLesson = quietCommand(async (context, level: ExamLevel) => {
  const { sql, catalog } = context;
  const { hasPass } = await readAccess(context);
  const doneIds = await doneLessonIds(sql);
  const planned = (await readCurrentWeek(context, level)).tasks.flatMap(
    (task) => catalog.lesson(task.refId) ?? [],
  );
  return (
    [...planned, ...catalog.lessons(level)].find(
      ({ id, free }) => (free || hasPass) && !doneIds.includes(id),
    ) ?? null
  );
});

export const finishLesson = command(async (context, level: ExamLevel, lessonId: string) => {
  if ((await doneLessonIds(context.sql)).includes(lessonId)) return;
  await tickPlan(context, level, lessonId);
  await putWork(context.sql, "lessonsDone", [{ lessonId, doneAt: context.now }]);
});
