import { and, count, desc, eq, gte, isNotNull, ne, sql as raw, sum } from "drizzle-orm";
import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { isAmong } from "./batches";
import type { Sql } from "./database";
import { responses, standings, type MissKind, type Standing } from "./schema";

/** Derives these questions' standings afresh. The result does not depend on the order in which responses arrived. */
export async function refreshStandings(sql: Sql, questionIds: string[]): Promise<void> {
  await sql.run(raw`
    insert or replace into standings
      (questionId, level, topicId, firstTryRight, firstAttemptId, firstOn, lastAt, lastRight, timesReached, missId, missKind, missAt, missOn)
    select tried.questionId, earliest.level, earliest.topicId,
      case when earliest.reached then earliest.correct is 1 end, earliest.attemptId, earliest.answeredOn,
      latest.answeredAt, latest.correct is 1, tried.timesReached, miss.id,
      case when miss.correct = 0 then 'wrong' when miss.reached then 'blank' when not miss.reached then 'unreached' end,
      miss.answeredAt, miss.answeredOn
    from (select questionId, sum(reached) as timesReached from responses where ${isAmong(responses.questionId, questionIds)} group by 1) tried
    join responses earliest on earliest.id =
      (select id from responses where questionId = tried.questionId order by isRedo, answeredAt, id limit 1)
    join responses latest on latest.id =
      (select id from responses where questionId = tried.questionId order by answeredAt desc, id desc limit 1)
    left join responses miss on miss.id =
      (select id from responses where questionId = tried.questionId and correct is not 1 order by answeredAt desc, id desc limit 1)`);
}

export async function standingsOf(sql: Sql, questionIds: string[]): Promise<Map<string, Standing>> {
  const rows = await sql.select().from(standings).where(isAmong(standings.questionId, questionIds));
  return new Map(rows.map((row) => [row.questionId, row]));
}

export async function answeredQuestionIds(sql: Sql): Promise<string[]> {
  return (await sql.select({ id: standings.questionId }).from(standings)).map((row) => row.id);
}

const accuracy = {
  topicId: standings.topicId,
  right: sum(standings.firstTryRight).mapWith(Number),
  answered: count(),
};
const triedAt = (level: ExamLevel) => and(eq(standings.level, level), isNotNull(standings.firstTryRight));

export const firstTriesByTopic = (sql: Sql, level: ExamLevel, { since = "", exceptAttemptId = "" } = {}) =>
  sql
    .select(accuracy)
    .from(standings)
    .where(and(triedAt(level), gte(standings.firstOn, since), ne(standings.firstAttemptId, exceptAttemptId)))
    .groupBy(standings.topicId);

/** `weeksAgo` is 0 for today and the six days before. */
export function firstTriesByWeek(sql: Sql, level: ExamLevel, since: Day, today: Day) {
  const weeksAgo =
    raw<number>`cast((julianday(${today}) - julianday(${standings.firstOn})) / 7 as integer)`.as("weeksAgo");
  return sql
    .select({ ...accuracy, weeksAgo })
    .from(standings)
    .where(and(triedAt(level), gte(standings.firstOn, since)))
    .groupBy(standings.topicId, raw`weeksAgo`);
}

export async function standingTotals(sql: Sql, level: ExamLevel) {
  const [totals = { answered: 0, toFix: 0, fixed: 0 }] = await sql
    .select({
      answered: raw<number>`coalesce(sum(${standings.timesReached}), 0)`,
      toFix: raw<number>`count(*) filter (where not ${standings.lastRight})`,
      fixed: raw<number>`count(${standings.missId}) filter (where ${standings.lastRight})`,
    })
    .from(standings)
    .where(eq(standings.level, level));
  return totals;
}

export interface MissFilter {
  level: ExamLevel;
  topicId: string | null;
  /** "blank" takes in questions that were not reached. */
  outcome: "wrong" | "blank" | null;
}

const matching = ({ level, topicId, outcome }: MissFilter) =>
  and(
    eq(standings.level, level),
    isNotNull(standings.missId),
    topicId ? eq(standings.topicId, topicId) : undefined,
    outcome ? (outcome === "wrong" ? eq : ne)(standings.missKind, "wrong") : undefined,
  );

/** Those still to fix come first, newest first. */
export const listMisses = (sql: Sql, filter: MissFilter, limit: number) =>
  sql
    .select({
      questionId: standings.questionId,
      responseId: raw<string>`${standings.missId}`,
      kind: raw<MissKind>`${standings.missKind}`,
      missedOn: raw<Day>`${standings.missOn}`,
      fixed: standings.lastRight,
    })
    .from(standings)
    .where(matching(filter))
    .orderBy(standings.lastRight, desc(standings.missAt), standings.questionId)
    .limit(limit);

export type Miss = Awaited<ReturnType<typeof listMisses>>[number];
