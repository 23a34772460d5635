import { activityOf, freeAlternativeIds, type Activity } from "@/catalog/syllabus";
import { TOPIC_IDS } from "@/catalog/topics";
import type { Day } from "@/rules/calendar";
import { groupBy } from "@/rules/collections";
import type { ExamLevel } from "@/rules/exam";
import { adherenceOf, planWeeks, type PlannedTask } from "@/rules/plan";
import { weekStartOf } from "@/rules/plan-calendar";
import { planItemsBetween } from "@/storage/plans";
import type { PlanItem } from "@/storage/schema";
import { readPlanAccess } from "./plan-access";
import { readPlanRequest, upToDateWeek, type PlanWeek } from "./plan-upkeep";
import { quietCommand, type UseCaseContext } from "./study";

export interface ShownTask extends PlannedTask {
  activity: Activity;
  locked: boolean;
  /** For a locked task: free work that completes it. */
  alternative: Activity | null;
  isPossible: boolean;
}

export interface ShownWeek {
  week: number;
  weekStart: Day;
  tasks: ShownTask[];
}

/** Weak topics, which have two tasks, come first; the full test comes last. */
function inStudyOrder(tasks: ShownTask[]): ShownTask[] {
  const rankOf = ({ activity: { topicId } }: ShownTask) => {
    if (!topicId) return TOPIC_IDS.length;
    const isWeak = tasks.filter((task) => task.activity.topicId === topicId).length > 1;
    return TOPIC_IDS.indexOf(topicId) - (isWeak ? TOPIC_IDS.length : 0);
  };
  return [...tasks].sort((a, b) => rankOf(a) - rankOf(b) || (a.slot < b.slot ? -1 : 1));
}

async function readPlan(context: UseCaseContext, level: ExamLevel) {
  const thisWeek = await upToDateWeek(context, level);
  const { isLocked, canFinish } = await readPlanAccess(context, level, thisWeek.access);

  function showTask(task: PlannedTask): ShownTask | [] {
    const activity = activityOf(context.catalog, task.refId);
    if (!activity) return [];
    const locked = !task.done && isLocked(task.refId);
    const options = (locked ? freeAlternativeIds(context.catalog, level, task) : [])
      .flatMap((id) => activityOf(context.catalog, id) ?? [])
      .filter(canFinish);
    const alternative = options.find(({ id }) => !thisWeek.finishedRefIds.has(id)) ?? options.at(-1) ?? null;
    return {
      ...task,
      activity,
      locked,
      alternative,
      isPossible: locked ? alternative !== null : canFinish(activity),
    };
  }

  const show = (tasks: (PlannedTask & Partial<PlanItem>)[]) =>
    inStudyOrder(tasks.filter((task) => !task.dropped).flatMap(showTask));
  return { thisWeek, tasks: show(thisWeek.items), show };
}

async function readPastWeeks({ sql }: UseCaseContext, { plan, calendar }: PlanWeek): Promise<PlanItem[][]> {
  const starts = Array.from({ length: calendar.week - 1 }, (_, at) => weekStartOf(plan.startDate, at + 1));
  const byWeek = groupBy(
    await planItemsBetween(sql, plan.level, plan.startDate, starts.at(-1) ?? ""),
    (item) => item.weekStart,
  );
  return starts.map((weekStart) => byWeek.get(weekStart) ?? []);
}

export async function readCurrentWeek(context: UseCaseContext, level: ExamLevel) {
  const { thisWeek, tasks } = await readPlan(context, level);
  const { calendar, access, finishedRefIds } = thisWeek;
  return { calendar, access, finishedRefIds, tasks };
}

/** A command, because the first read of a new week stores it. */
export const loadAllWeeks = quietCommand(async (context, level: ExamLevel) => {
  const { thisWeek, tasks, show } = await readPlan(context, level);
  const { calendar } = thisWeek;
  const request = await readPlanRequest(context, thisWeek);
  const credited = new Set([...request.credited, ...tasks.map((task) => task.refId)]);
  const ahead = planWeeks({ ...request, credited }, calendar.week + 1, calendar.totalWeeks);
  const weeks = [...(await readPastWeeks(context, thisWeek)).map(show), tasks, ...ahead.map(show)];
  return {
    calendar,
    weeks: weeks.map((ofWeek, at): ShownWeek => ({
      week: at + 1,
      weekStart: weekStartOf(calendar.startDate, at + 1),
      tasks: ofWeek,
    })),
  };
});

export async function readAdherence(context: UseCaseContext, level: ExamLevel) {
  const { thisWeek, tasks, show } = await readPlan(context, level);
  return adherenceOf([...(await readPastWeeks(context, thisWeek)).flatMap(show), ...tasks]);
}
