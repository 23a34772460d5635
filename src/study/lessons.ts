import type { ExamLevel } from "@/rules/exam";
import { putWork } from "@/storage/outbox";
import { doneLessonIds } from "@/storage/plans";
import { tickPlan } from "./plan-upkeep";
import { readCurrentWeek } from "./plan-view";
import { command, quietCommand, view } from "./study";

export const loadDoneLessons = view(async ({ sql }) => new Set(await doneLessonIds(sql)));

/** The first unlocked, unfinished lesson: from this week's plan if possible, otherwise in teaching order. */
export const loadNextLesson = quietCommand(async (context, level: ExamLevel) => {
  const { catalog } = context;
  const { tasks, access, finishedRefIds } = await readCurrentWeek(context, level);
  const plannedLessons = tasks.flatMap((task) => catalog.lesson(task.refId) ?? []);
  return (
    [...plannedLessons, ...catalog.lessons(level)].find(
      ({ id, free }) => (free || access.hasPass) && !finishedRefIds.has(id),
    ) ?? null
  );
});

export const finishLesson = command(async (context, level: ExamLevel, lessonId: string) => {
  if ((await doneLessonIds(context.sql)).includes(lessonId)) return;
  await tickPlan(context, level, lessonId);
  await putWork(context.sql, "lessonsDone", [{ lessonId, doneAt: context.now }]);
});
