import { and, count, desc, eq, isNotNull, isNull, lte, ne, sql as raw } from "drizzle-orm";
import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { RETRIES_FORM_ID } from "@/rules/retries";
import type { Sql } from "./database";
import { attempts, mistakeTags, responses, standings, type MissKind } from "./schema";

const hasPendingRetry = isNotNull(standings.retryDueOn);

/** "blank" includes questions that were not reached. "cleared" entries have passed every retry. */
const STATUS_CONDITIONS = {
  open: hasPendingRetry,
  wrong: and(hasPendingRetry, eq(standings.missKind, "wrong")),
  blank: and(hasPendingRetry, ne(standings.missKind, "wrong")),
  cleared: and(isNotNull(standings.missId), isNull(standings.retryDueOn)),
};

export type JournalStatus = keyof typeof STATUS_CONDITIONS;

export interface JournalFilter {
  level: ExamLevel;
  topicId: string | null;
  status: JournalStatus;
}

const matchLevelAndTopic = ({ level, topicId }: Omit<JournalFilter, "status">) =>
  and(eq(standings.level, level), topicId ? eq(standings.topicId, topicId) : undefined);

const selectEntries = (sql: Sql) =>
  sql
    .select({
      questionId: standings.questionId,
      responseId: raw<string>`${standings.missId}`,
      kind: raw<MissKind>`${standings.missKind}`,
      missedOn: raw<Day>`${standings.missOn}`,
      isFixed: standings.lastRight,
      passedRetryCount: standings.passedRetryCount,
      retryDueOn: standings.retryDueOn,
      cause: mistakeTags.cause,
    })
    .from(standings)
    .leftJoin(mistakeTags, eq(mistakeTags.questionId, standings.questionId));

export type JournalEntry = Awaited<ReturnType<typeof selectEntries>>[number];

/** Unfixed entries first, then newest first. */
export const listJournalEntries = (sql: Sql, filter: JournalFilter, limit: number): Promise<JournalEntry[]> =>
  selectEntries(sql)
    .where(and(matchLevelAndTopic(filter), STATUS_CONDITIONS[filter.status]))
    .orderBy(standings.lastRight, desc(standings.missAt), standings.questionId)
    .limit(limit);

export async function findJournalEntry(sql: Sql, questionId: string): Promise<JournalEntry | undefined> {
  const [entry] = await selectEntries(sql).where(
    and(eq(standings.questionId, questionId), isNotNull(standings.missId)),
  );
  return entry;
}

export async function countJournalEntries(
  sql: Sql,
  filter: Omit<JournalFilter, "status">,
): Promise<Record<JournalStatus, number>> {
  const countStatus = (status: JournalStatus) =>
    raw<number>`count(*) filter (where ${STATUS_CONDITIONS[status]})`;
  const [counts = { open: 0, wrong: 0, blank: 0, cleared: 0 }] = await sql
    .select({
      open: countStatus("open"),
      wrong: countStatus("wrong"),
      blank: countStatus("blank"),
      cleared: countStatus("cleared"),
    })
    .from(standings)
    .where(matchLevelAndTopic(filter));
  return counts;
}

/** Entries closest to being cleared come first, so that a large backlog still empties. */
export async function listDueRetryIds(
  sql: Sql,
  level: ExamLevel,
  today: Day,
  limit: number,
): Promise<string[]> {
  const rows = await sql
    .select({ questionId: standings.questionId })
    .from(standings)
    .where(and(eq(standings.level, level), lte(standings.retryDueOn, today)))
    .orderBy(desc(standings.passedRetryCount), standings.retryDueOn, standings.questionId)
    .limit(limit);
  return rows.map((row) => row.questionId);
}

export async function countRetriesOnDay(sql: Sql, level: ExamLevel, day: Day): Promise<number> {
  const [row] = await sql
    .select({ retryCount: count() })
    .from(responses)
    .innerJoin(attempts, eq(attempts.id, responses.attemptId))
    .where(
      and(
        eq(responses.level, level),
        eq(responses.reached, true),
        eq(responses.answeredOn, day),
        eq(attempts.formId, RETRIES_FORM_ID),
      ),
    );
  return row?.retryCount ?? 0;
}
