import { freeAlternativeIds, syllabusOf } from "@/catalog/syllabus";
import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { deferTasks, planWeeks, type PlannedTask, type PlanRequest } from "@/rules/plan";
import {
  hasFullTest,
  planCalendar,
  weekOn,
  WEEKS_WITHOUT_DATE,
  weekStartOf,
  type PlanCalendar,
} from "@/rules/plan-calendar";
import { defaultStamp, editStamp } from "@/rules/stamps";
import { lastFinishedByForm } from "@/storage/attempts";
import { putWork } from "@/storage/outbox";
import {
  doneLessonIds,
  findPlan,
  findProfile,
  lastStoredWeekBefore,
  planItemsBetween,
  refsTickedBefore,
} from "@/storage/plans";
import type { PlanItem, StoredPlan } from "@/storage/schema";
import { readAccess, type Access } from "./access";
import { readWeakTopics } from "./bands";
import { readPlanAccess } from "./plan-access";
import type { UseCaseContext } from "./study";

export interface PlanWeek {
  plan: StoredPlan;
  calendar: PlanCalendar;
  weekStart: Day;
  items: PlanItem[];
  access: Access;
  /** The ids of every finished form and lesson. */
  finishedRefIds: Set<string>;
}

/** A level's plan starts on the day it is first needed. */
async function readThisWeek(context: UseCaseContext, level: ExamLevel): Promise<PlanWeek> {
  const { sql, now, today, deviceId } = context;
  const stored = await findPlan(sql, level);
  const plan = stored ?? {
    level,
    startDate: today,
    weeksWithoutDate: WEEKS_WITHOUT_DATE,
    updatedAt: defaultStamp(now),
    deviceId,
  };
  if (!stored) await putWork(sql, "plans", [plan]);
  const calendar = planCalendar(plan, (await findProfile(sql))?.testDate ?? null, today);
  const weekStart = weekStartOf(plan.startDate, calendar.week);
  return {
    plan,
    calendar,
    weekStart,
    items: await planItemsBetween(sql, level, weekStart, weekStart),
    access: await readAccess(context),
    finishedRefIds: new Set([...(await lastFinishedByForm(sql)).keys(), ...(await doneLessonIds(sql))]),
  };
}

/** With the pass, a task that only its free alternative completed is `deferred` instead of `credited`. */
async function readCompletedRefs(
  context: UseCaseContext,
  { plan, weekStart, access, finishedRefIds }: PlanWeek,
) {
  const doneRefIds = await refsTickedBefore(context.sql, plan.level, weekStart);
  const deferred = new Set(doneRefIds.filter((refId) => access.hasPass && !finishedRefIds.has(refId)));
  return { deferred, credited: new Set(doneRefIds.filter((refId) => !deferred.has(refId))) };
}

export async function readPlanRequest(context: UseCaseContext, thisWeek: PlanWeek): Promise<PlanRequest> {
  const { level } = thisWeek.plan;
  const { deferred, credited } = await readCompletedRefs(context, thisWeek);
  return {
    syllabus: deferTasks(syllabusOf(context.catalog, level), deferred),
    weakTopicIds: await readWeakTopics(context, level),
    credited,
    finished: thisWeek.finishedRefIds,
    totalWeeks: thisWeek.calendar.totalWeeks,
  };
}

function itemOf(
  { now, deviceId }: UseCaseContext,
  level: ExamLevel,
  weekStart: Day,
  task: PlannedTask,
  replaced?: PlanItem,
): PlanItem {
  return {
    ...task,
    id: `${level}/${weekStart}/${task.slot}`,
    level,
    weekStart,
    dropped: false,
    updatedAt: defaultStamp(now, replaced),
    deviceId,
  };
}

/** Plans the chosen slots of this week afresh. Ticked items are never touched. */
async function replan(
  context: UseCaseContext,
  thisWeek: PlanWeek,
  isChosen: (slot: string) => boolean = () => true,
): Promise<void> {
  const { plan, calendar, weekStart, items } = thisWeek;
  const tasks = planWeeks(await readPlanRequest(context, thisWeek), calendar.week, calendar.week).flat();
  const stored = new Map(items.map((item) => [item.slot, item]));
  const planned = tasks.map((task) => itemOf(context, plan.level, weekStart, task, stored.get(task.slot)));
  const dropped = items
    .filter((item) => !item.dropped && !tasks.some((task) => task.slot === item.slot))
    .map((item) => ({ ...itemOf(context, plan.level, weekStart, item, item), dropped: true }));
  await putWork(
    context.sql,
    "planItems",
    [...planned, ...dropped].filter(({ slot }) => isChosen(slot) && !stored.get(slot)?.done),
  );
}

export async function rebuildThisWeek(context: UseCaseContext, level: ExamLevel): Promise<void> {
  await replan(context, await readThisWeek(context, level));
}

/** Weeks that went by unopened were due all the same. Their tasks come around again. */
async function storeMissedWeeks(context: UseCaseContext, thisWeek: PlanWeek): Promise<void> {
  const { level, startDate } = thisWeek.plan;
  const lastStored = await lastStoredWeekBefore(context.sql, level, thisWeek.weekStart);
  const firstMissed = lastStored ? weekOn(startDate, lastStored) + 1 : 1;
  if (firstMissed >= thisWeek.calendar.week) return;
  const request = await readPlanRequest(context, thisWeek);
  const missed = Array.from(
    { length: thisWeek.calendar.week - firstMissed },
    (_, offset) => firstMissed + offset,
  ).flatMap((week) =>
    planWeeks(request, week, week)
      .flat()
      .filter((task) => !task.done)
      .map((task) => itemOf(context, level, weekStartOf(startDate, week), task)),
  );
  await putWork(context.sql, "planItems", missed);
}

const isPending = (item: PlanItem) => !item.done && !item.dropped;

const markItemsDone = ({ sql, now, deviceId }: UseCaseContext, items: PlanItem[]) =>
  putWork(
    sql,
    "planItems",
    items.map((item) => ({ ...item, done: true, updatedAt: editStamp(now, item), deviceId })),
  );

/** Updates a stored week for changes since it was planned: completed work, and the test date. */
async function reconcileWeek(context: UseCaseContext, thisWeek: PlanWeek): Promise<void> {
  const { plan, calendar, items, finishedRefIds } = thisWeek;
  const { credited } = await readCompletedRefs(context, thisWeek);
  const pendingItems = items.filter((item) => isPending(item) && !item.isRepeat);
  // The week was stored before an earlier week's work was known: by a fast clock, or on an offline device.
  if (pendingItems.some((item) => credited.has(item.refId))) return replan(context, thisWeek);

  const test = items.find((item) => item.type === "test" && !item.dropped);
  const hasEnded = weekOn(plan.startDate, context.today) > calendar.week;
  if (!hasEnded && hasFullTest(calendar.week, calendar.totalWeeks) !== Boolean(test))
    await replan(context, thisWeek, (slot) => slot === "test");
  // Work finished on another device or at the other level did not update these items.
  await markItemsDone(
    context,
    pendingItems.filter((item) => finishedRefIds.has(item.refId)),
  );
}

/** Stores this week when it is new, and otherwise reconciles it. */
export async function upToDateWeek(
  context: UseCaseContext,
  level: ExamLevel,
  { countMissedWeeks = true } = {},
): Promise<PlanWeek> {
  const thisWeek = await readThisWeek(context, level);
  if (thisWeek.items.length === 0) {
    if (countMissedWeeks) await storeMissedWeeks(context, thisWeek);
    await replan(context, thisWeek);
  } else {
    await reconcileWeek(context, thisWeek);
  }
  const { weekStart } = thisWeek;
  return { ...thisWeek, items: await planItemsBetween(context.sql, level, weekStart, weekStart) };
}

/** Completes this week's task for `refId`, and every locked task for which `refId` is a free alternative. */
export async function tickPlan(context: UseCaseContext, level: ExamLevel, refId: string): Promise<void> {
  const isActiveLevel = (await findProfile(context.sql))?.level === level;
  const { items, access } = await upToDateWeek(context, level, { countMissedWeeks: isActiveLevel });
  const { isLocked } = await readPlanAccess(context, level, access);
  const pendingItems = items.filter(isPending);
  const matchingItem = pendingItems.find((item) => item.refId === refId);
  const hasAlternative = (item: PlanItem) =>
    isLocked(item.refId) && freeAlternativeIds(context.catalog, level, item).includes(refId);
  await markItemsDone(
    context,
    pendingItems.filter((item) => item === matchingItem || hasAlternative(item)),
  );
}
