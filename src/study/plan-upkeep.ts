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
import type { Turn } from "./study";

export interface PlanWeek {
  plan: StoredPlan;
  calendar: PlanCalendar;
  weekStart: Day;
  items: PlanItem[];
}

/** A level's plan starts on the day it is first needed. */
async function readThisWeek({ sql, now, today, deviceId }: Turn, level: ExamLevel): Promise<PlanWeek> {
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

export async function readFinishedRefs({ sql }: Turn): Promise<Set<string>> {
  return new Set([...(await lastFinishedByForm(sql)).keys(), ...(await doneLessonIds(sql))]);
}

export async function readPlanRequest(
  turn: Turn,
  { plan: { level }, calendar, weekStart }: PlanWeek,
): Promise<PlanRequest> {
  return {
    syllabus: syllabusOf(turn.catalog, level),
    weakTopicIds: await readWeakTopics(turn, level),
    credited: new Set(await refsTickedBefore(turn.sql, level, weekStart)),
    finished: await readFinishedRefs(turn),
    totalWeeks: calendar.totalWeeks,
  };
}

function itemOf(
  { now, deviceId }: Turn,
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
  turn: Turn,
  thisWeek: PlanWeek,
  isChosen: (slot: string) => boolean = () => true,
): Promise<void> {
  const { plan, calendar, weekStart, items } = thisWeek;
  const tasks = planWeeks(await readPlanRequest(turn, thisWeek), calendar.week, calendar.week).flat();
  const stored = new Map(items.map((item) => [item.slot, item]));
  const planned = tasks.map((task) => itemOf(turn, plan.level, weekStart, task, stored.get(task.slot)));
  const dropped = items
    .filter((item) => !item.dropped && !tasks.some((task) => task.slot === item.slot))
    .map((item) => ({ ...itemOf(turn, plan.level, weekStart, item, item), dropped: true }));
  await putWork(
    turn.sql,
    "planItems",
    [...planned, ...dropped].filter(({ slot }) => isChosen(slot) && !stored.get(slot)?.done),
  );
}

export async function rebuildThisWeek(turn: Turn, level: ExamLevel): Promise<void> {
  await replan(turn, await readThisWeek(turn, level));
}

/** Weeks that went by unopened were due all the same. Their tasks come around again. */
async function storeMissedWeeks(turn: Turn, thisWeek: PlanWeek): Promise<void> {
  const { level, startDate } = thisWeek.plan;
  const lastStored = await lastStoredWeekBefore(turn.sql, level, thisWeek.weekStart);
  const firstMissed = lastStored ? weekOn(startDate, lastStored) + 1 : 1;
  if (firstMissed >= thisWeek.calendar.week) return;
  const request = await readPlanRequest(turn, thisWeek);
  const missed = Array.from(
    { length: thisWeek.calendar.week - firstMissed },
    (_, offset) => firstMissed + offset,
  ).flatMap((week) =>
    planWeeks(request, week, week)
      .flat()
      .filter((task) => !task.done)
      .map((task) => itemOf(turn, level, weekStartOf(startDate, week), task)),
  );
  await putWork(turn.sql, "planItems", missed);
}

/** Stores this week when it is new, and keeps its full test in step with the test date. */
export async function upToDateWeek(
  turn: Turn,
  level: ExamLevel,
  { countMissedWeeks = true } = {},
): Promise<PlanWeek> {
  const thisWeek = await readThisWeek(turn, level);
  const { items, calendar } = thisWeek;
  const test = items.find((item) => item.type === "test" && !item.dropped);
  if (items.length === 0) {
    if (countMissedWeeks) await storeMissedWeeks(turn, thisWeek);
    await replan(turn, thisWeek);
  } else if (!test?.done && hasFullTest(calendar.week, calendar.totalWeeks) !== Boolean(test)) {
    await replan(turn, thisWeek, (slot) => slot === "test");
  } else return thisWeek;
  return readThisWeek(turn, level);
}

/** Ticks this week's task for what was just finished, and a locked task for which it is the free alternative. */
export async function tickPlan(turn: Turn, level: ExamLevel, refId: string): Promise<void> {
  const waiting = (await upToDateWeek(turn, level)).items.filter((item) => !item.done && !item.dropped);
  const { hasPass } = await readAccess(turn);
  const ticked = [
    waiting.find((item) => item.refId === refId),
    waiting.find((item) => !hasPass && freeAlternativeIds(turn.catalog, level, item).includes(refId)),
  ].flatMap((item) =>
    item ? { ...item, done: true, updatedAt: editStamp(turn.now, item), deviceId: turn.deviceId } : [],
  );
  await putWork(turn.sql, "planItems", ticked);
}
