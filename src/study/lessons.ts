import type { ExamLevel } from "@/rules/exam";
import { putWork } from "@/storage/outbox";
import { doneLessonIds } from "@/storage/plans";
import { tickPlan } from "./plan-upkeep";
import { command, view } from "./study";

export const loadDoneLessons = view(async ({ sql }) => new Set(await doneLessonIds(sql)));

export const finishLesson = command(async (turn, level: ExamLevel, lessonId: string) => {
  if ((await doneLessonIds(turn.sql)).includes(lessonId)) return;
  await tickPlan(turn, level, lessonId);
  await putWork(turn.sql, "lessonsDone", [{ lessonId, doneAt: turn.now }]);
});
