import { and, between, desc, eq, lt } from "drizzle-orm";
import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import type { Sql } from "./database";
import {
  lessonsDone,
  planItems,
  plans,
  profiles,
  type PlanItem,
  type Profile,
  type StoredPlan,
} from "./schema";

export async function findProfile(sql: Sql): Promise<Profile | null> {
  const [profile] = await sql.select().from(profiles);
  return profile ?? null;
}

export async function findPlan(sql: Sql, level: ExamLevel): Promise<StoredPlan | undefined> {
  const [plan] = await sql.select().from(plans).where(eq(plans.level, level));
  return plan;
}

export const planItemsBetween = (
  sql: Sql,
  level: ExamLevel,
  firstWeekStart: Day,
  lastWeekStart: Day,
): Promise<PlanItem[]> =>
  sql
    .select()
    .from(planItems)
    .where(and(eq(planItems.level, level), between(planItems.weekStart, firstWeekStart, lastWeekStart)));

const earlierThan = (level: ExamLevel, weekStart: Day) =>
  and(eq(planItems.level, level), lt(planItems.weekStart, weekStart));

export async function lastStoredWeekBefore(
  sql: Sql,
  level: ExamLevel,
  weekStart: Day,
): Promise<Day | undefined> {
  const [last] = await sql
    .select({ day: planItems.weekStart })
    .from(planItems)
    .where(earlierThan(level, weekStart))
    .orderBy(desc(planItems.weekStart))
    .limit(1);
  return last?.day;
}

export async function refsTickedBefore(sql: Sql, level: ExamLevel, weekStart: Day): Promise<string[]> {
  const rows = await sql
    .selectDistinct({ refId: planItems.refId })
    .from(planItems)
    .where(and(earlierThan(level, weekStart), eq(planItems.done, true)));
  return rows.map((row) => row.refId);
}

export async function doneLessonIds(sql: Sql): Promise<string[]> {
  return (await sql.select().from(lessonsDone)).map((row) => row.lessonId);
}
