import { freeAlternativeIds, syllabusOf } from "@/catalog/syllabus";
import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { planWeeks, type PlannedTask, type PlanRequest } from "@/rules/plan";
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
import { readAccess } from "./access";
import { readWeakTopics } from "./bands";
import type { UseCaseContext } from "./study";

export interface PlanWeek {
  plan: StoredPlan;
  calendar: PlanCalendar;
  weekStart: Day;
  items: PlanItem[];
}

/** A level's plan starts on the day it is first needed. */
async function readThisWeek(
  { sql, now, today, deviceId }: UseCaseContext,
  level: ExamLevel,
): Promise<PlanWeek> {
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
  return { plan, calendar, weekStart, items: await planItemsBetween(sql, level, weekStart, weekStart) };
}

export async function readFinishedRefs({ sql }: UseCaseContext): Promise<Set<string>> {
  return new Set([...(await lastFinishedByForm(sql)).keys(), ...(await doneLessonIds(sql))]);
}

export async function readPlanRequest(
  context: UseCaseContext,
  { plan: { level }, calendar, weekStart }: PlanWeek,
): Promise<PlanRequest> {
  return {
    syllabus: syllabusOf(context.catalog, level),
    weakTopicIds: await readWeakTopics(context, level),
    credited: new Set(await refsTickedBefore(context.sql, level, weekStart)),
    finished: await readFinishedRefs(context),
    totalWeeks: calendar.totalWeeks,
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

/** Stores this week when it is new, and keeps its full test in step with the test date. */
export async function upToDateWeek(
  context: UseCaseContext,
  level: ExamLevel,
  { countMissedWeeks = true } = {},
): Promise<PlanWeek> {
  const thisWeek = await readThisWeek(context, level);
  const { items, calendar } = thisWeek;
  const test = items.find((item) => item.type === "test" && !item.dropped);
  if (items.length === 0) {
    if (countMissedWeeks) await storeMissedWeeks(context, thisWeek);
    await replan(context, thisWeek);
  } else if (!test?.done && hasFullTest(calendar.week, calendar.totalWeeks) !== Boolean(test)) {
    await replan(context, thisWeek, (slot) => slot === "test");
  } else return thisWeek;
  return readThisWeek(context, level);
}

/** Ticks this week's task for what was just finished, and a locked task for which it is the free alternative. */
export async function tickPlan(context: UseCaseContext, level: ExamLevel, refId: string): Promise<void> {
  const waiting = (await upToDateWeek(context, level)).items.filter((item) => !item.done && !item.dropped);
  const { hasPass } = await readAccess(context);
  const ticked = [
    waiting.find((item) => item.refId === refId),
    waiting.find((item) => !hasPass && freeAlternativeIds(context.catalog, level, item).includes(refId)),
  ].flatMap((item) =>
    item ? { ...item, done: true, updatedAt: editStamp(context.now, item), deviceId: context.deviceId } : [],
  );
  await putWork(context.sql, "planItems", ticked);
}
