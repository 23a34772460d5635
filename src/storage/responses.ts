import { and, between, count, eq, sql as raw } from "drizzle-orm";
import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { outcomeOf, tallyOf, type Tally } from "@/rules/scoring";
import { isAmong } from "./batches";
import type { Sql } from "./database";
import { responses, type Response } from "./schema";

export const responsesOf = (sql: Sql, attemptId: string): Promise<Response[]> =>
  sql
    .select()
    .from(responses)
    .where(eq(responses.attemptId, attemptId))
    .orderBy(responses.sectionIndex, responses.position);

export async function findResponse(sql: Sql, id: string): Promise<Response | undefined> {
  const [response] = await sql.select().from(responses).where(eq(responses.id, id));
  return response;
}

export async function talliesByAttempt(
  sql: Sql,
  attemptIds: string[],
): Promise<(attemptId: string) => Tally> {
  const rows = await sql
    .select({ attemptId: responses.attemptId, correct: responses.correct, total: count() })
    .from(responses)
    .where(isAmong(responses.attemptId, attemptIds))
    .groupBy(responses.attemptId, responses.correct);
  return (attemptId) =>
    rows
      .filter((row) => row.attemptId === attemptId)
      .reduce((tally, row) => ({ ...tally, [outcomeOf(row)]: row.total }), tallyOf([]));
}

export async function questionsByDay(
  sql: Sql,
  level: ExamLevel,
  from: Day,
  to: Day,
): Promise<Map<Day, number>> {
  const rows = await sql
    .select({ day: responses.answeredOn, total: count() })
    .from(responses)
    .where(
      and(eq(responses.level, level), eq(responses.reached, true), between(responses.answeredOn, from, to)),
    )
    .groupBy(responses.answeredOn);
  return new Map(rows.map((row) => [row.day, row.total]));
}

/** Marks every stored answer to these questions against the given keys. */
export async function applyKeys(
  sql: Sql,
  keys: { id: string; correctIndex: number; topicId: string }[],
): Promise<void> {
  const table = JSON.stringify(keys.map(({ id, correctIndex, topicId }) => [id, correctIndex, topicId]));
  await sql.run(raw`
    update responses set correct = (choice = keys.value ->> 1), topicId = keys.value ->> 2
    from json_each(${table}) as keys where questionId = keys.value ->> 0`);
}
