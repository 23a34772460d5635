import { count, eq, sql as raw } from "drizzle-orm";
import type { Day } from "@/rules/calendar";
import { isAmong } from "./batches";
import type { Sql } from "./database";
import { sightings, standings } from "./schema";

export async function unseenAmong(sql: Sql, questionIds: string[]): Promise<string[]> {
  if (questionIds.length === 0) return [];
  const rows = await sql
    .select({ id: sightings.questionId })
    .from(sightings)
    .where(isAmong(sightings.questionId, questionIds));
  const seen = new Set(rows.map((row) => row.id));
  return questionIds.filter((id) => !seen.has(id));
}

export async function freeSightingCounts(sql: Sql, today: Day) {
  const [counts = { today: 0, inAll: 0 }] = await sql
    .select({
      today: raw<number>`count(*) filter (where ${sightings.firstSeenOn} = ${today})`,
      inAll: count(),
    })
    .from(sightings)
    .where(eq(sightings.kind, "free"));
  return counts;
}

/** Every seen question in review order: misses, then the unanswered, then whatever was answered longest ago. */
export const seenInReviewOrder = (sql: Sql) =>
  sql
    .select({
      questionId: sightings.questionId,
      seenOn: sightings.firstSeenOn,
      lastRight: standings.lastRight,
    })
    .from(sightings)
    .leftJoin(standings, eq(standings.questionId, sightings.questionId))
    .orderBy(raw`coalesce(${standings.lastRight}, 0.5)`, standings.lastAt, sightings.questionId);
