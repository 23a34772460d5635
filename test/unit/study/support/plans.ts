import type { ExamLevel } from "@/rules/exam";
import { loadHome } from "@/study/home";
import { loadAllWeeks, type ShownTask } from "@/study/plan-view";
import type { Study } from "@/study/study";

export const loadCalendar = async (study: Study) => (await loadHome(study, "middle")).calendar;

export const loadWeeks = async (study: Study, level: ExamLevel = "middle") =>
  (await loadAllWeeks(study, level)).weeks;

/** The current week's task in `slot`, which is "test" or `<topicId>-<1 or 2>`. */
export async function loadTask(study: Study, slot: string): Promise<ShownTask | undefined> {
  return (await loadHome(study, "middle")).tasks.find((task) => task.slot === slot);
}

/** The tasks in `slot` across all weeks, each with its week number. */
export async function loadSlotTasks(study: Study, slot: string) {
  return (await loadWeeks(study)).flatMap(({ week, tasks }) =>
    tasks.filter((task) => task.slot === slot).map((task) => ({ ...task, week })),
  );
}
