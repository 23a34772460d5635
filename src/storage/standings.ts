import { and, count, eq, gte, isNotNull, ne, sql as raw, sum } from "drizzle-orm";
import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { RETRY_INTERVAL_DAYS } from "@/rules/retries";
import { isAmong } from "./batches";
import type { Sql } from "./database";
import { responses, standings, type Standing } from "./schema";

/** Recomputes the standings of `questionIds`. The result is independent of the order in which responses arrived. */
export async function refreshStandings(sql: Sql, questionIds: string[]): Promise<void> {
  await sql.run(raw`
    insert or replace into standings (
      questionId, level, topicId, firstTryRight, firstAttemptId, firstOn, firstEliminated, firstChoice,
      lastAt, lastRight, timesReached, missId, missKind, missAt, missOn, passedRetryCount, retryDueOn)
    select tried.questionId, earliest.level, earliest.topicId,
      case when earliest.reached then earliest.correct is 1 end, earliest.attemptId, earliest.answeredOn,
      earliest.eliminated, earliest.choice,
      latest.answeredAt, latest.correct is 1, tried.timesReached, miss.id,
      case when miss.correct = 0 then 'wrong' when miss.reached then 'blank' when not miss.reached then 'unreached' end,
      miss.answeredAt, miss.answeredOn, 0, date(miss.answeredOn, ${`+${RETRY_INTERVAL_DAYS[0]} days`})
    from (select questionId, sum(reached) as timesReached from responses where ${isAmong(responses.questionId, questionIds)} group by 1) tried
    join responses earliest on earliest.id =
      (select id from responses where questionId = tried.questionId order by isRedo, answeredAt, id limit 1)
    join responses latest on latest.id =
      (select id from responses where questionId = tried.questionId order by answeredAt desc, id desc limit 1)
    left join responses miss on miss.id =
      (select id from responses where questionId = tried.questionId and correct is not 1 order by answeredAt desc, id desc limit 1)`);
  for (const retryIndex of RETRY_INTERVAL_DAYS.keys()) await advanceRetry(sql, questionIds, retryIndex);
}

/** Passes retry `retryIndex` of each question answered correctly on or after its due date, and schedules the next. */
async function advanceRetry(sql: Sql, questionIds: string[], retryIndex: number): Promise<void> {
  const nextIntervalDays = RETRY_INTERVAL_DAYS[retryIndex + 1];
  // Every response later than the last miss is correct.
  const passedOn = raw`(
    select min(answeredOn) from responses
    where responses.questionId = standings.questionId and answeredAt > missAt and answeredOn >= retryDueOn)`;
  const nextDueOn = nextIntervalDays ? raw`date(${passedOn}, ${`+${nextIntervalDays} days`})` : null;
  await sql.run(raw`
    update standings set passedRetryCount = ${retryIndex + 1}, retryDueOn = ${nextDueOn}
    where ${isAmong(standings.questionId, questionIds)} and lastRight and passedRetryCount = ${retryIndex}
      and ${passedOn} is not null`);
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

/** First tries counted by the number of choices eliminated. */
export function countFirstTriesByEliminated(sql: Sql, level: ExamLevel) {
  const eliminatedCount = raw<number>`json_array_length(${standings.firstEliminated})`;
  return sql
    .select({
      eliminatedCount,
      right: raw<number>`count(*) filter (where ${standings.firstTryRight})`,
      wrong: raw<number>`count(${standings.firstChoice}) filter (where not ${standings.firstTryRight})`,
      blank: raw<number>`count(*) filter (where ${standings.firstChoice} is null)`,
    })
    .from(standings)
    .where(triedAt(level))
    .groupBy(eliminatedCount);
}

/** Missed first tries with an eliminated choice: the only ones in which the key can have been eliminated. */
export const listMissedEliminations = (sql: Sql, level: ExamLevel) =>
  sql
    .select({ questionId: standings.questionId, eliminated: standings.firstEliminated })
    .from(standings)
    .where(
      and(eq(standings.level, level), eq(standings.firstTryRight, false), ne(standings.firstEliminated, [])),
    );
