import { questionIdsOf } from "@/catalog/catalog";
import { activityOf, freeAlternativeIds, type Activity } from "@/catalog/syllabus";
import { TOPIC_IDS } from "@/catalog/topics";
import type { Day } from "@/rules/calendar";
import { groupBy } from "@/rules/collections";
import type { ExamLevel } from "@/rules/exam";
import { adherenceOf, planWeeks, type PlannedTask } from "@/rules/plan";
import { weekStartOf } from "@/rules/plan-calendar";
import { planItemsBetween } from "@/storage/plans";
import type { PlanItem } from "@/storage/schema";
import { unseenAmong } from "@/storage/sightings";
import { firstTriesByTopic } from "@/storage/standings";
import { readAccess } from "./access";
import { readFinishedRefs, readPlanRequest, upToDateWeek, type PlanWeek } from "./plan-upkeep";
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

/** Whether a student could finish an activity with what is left to them. */
async function readReach(context: UseCaseContext, level: ExamLevel) {
  const { sql, catalog } = context;
  const { hasPass, allowance } = await readAccess(context);
  const triedTopics = (await firstTriesByTopic(sql, level)).map((topic) => topic.topicId);
  const atRisk = catalog
    .forms(level)
    .filter((form) => !hasPass && form.free && questionIdsOf(form).length > allowance.leftInAll);
  const unseen = new Set(atRisk.length > 0 ? await unseenAmong(sql, atRisk.flatMap(questionIdsOf)) : []);
  const tooLong = atRisk.filter(
    (form) => questionIdsOf(form).filter((id) => unseen.has(id)).length > allowance.leftInAll,
  );
  const canFinish = ({ id, kind, topicId }: Activity) =>
    kind === "review" ? triedTopics.includes(topicId ?? "") : !tooLong.some((form) => form.id === id);
  return { hasPass, canFinish };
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
  const finished = await readFinishedRefs(context);
  const { hasPass, canFinish } = await readReach(context, level);

  function showTask(task: PlannedTask): ShownTask | [] {
    const activity = activityOf(context.catalog, task.refId);
    if (!activity) return [];
    const locked = !activity.free && !hasPass && !task.done;
    const options = (locked ? freeAlternativeIds(context.catalog, level, task) : [])
      .flatMap((id) => activityOf(context.catalog, id) ?? [])
      .filter(canFinish);
    const alternative = options.find(({ id }) => !finished.has(id)) ?? options.at(-1) ?? null;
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
  // Work from another device can arrive without a tick of its own.
  const tasks = show(
    thisWeek.items.map((item) => ({
      ...item,
      done: item.done || (!item.isRepeat && finished.has(item.refId)),
    })),
  );
  return { thisWeek, tasks, show };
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
  return { calendar: thisWeek.calendar, tasks };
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
