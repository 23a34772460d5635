import { and, desc, eq, inArray, isNotNull, max, sql as raw } from "drizzle-orm";
import type { AttemptKind, ExamLevel } from "@/rules/exam";
import type { Sql } from "./database";
import { attempts, type Attempt } from "./schema";

export async function findAttempt(sql: Sql, id: string): Promise<Attempt | undefined> {
  const [attempt] = await sql.select().from(attempts).where(eq(attempts.id, id));
  return attempt;
}

/** On every device, newest first. */
export const openAttempts = (sql: Sql): Promise<Attempt[]> =>
  sql.select().from(attempts).where(eq(attempts.state, "in_progress")).orderBy(desc(attempts.startedAt));

/** The latest finished attempt's id for each form. */
export async function lastFinishedByForm(sql: Sql): Promise<Map<string, string>> {
  // Beside max(), SQLite takes bare columns from the row that holds the maximum.
  const rows = await sql
    .select({
      formId: raw<string>`${attempts.formId}`,
      id: attempts.id,
      finishedAt: max(attempts.finishedAt),
    })
    .from(attempts)
    .where(and(eq(attempts.state, "finished"), isNotNull(attempts.formId)))
    .groupBy(attempts.formId);
  return new Map(rows.map((row) => [row.formId, row.id]));
}

/** Newest first. A retake is a sitting of a form that had been opened before. */
export const finishedAttempts = (sql: Sql, level: ExamLevel, kinds: AttemptKind[], limit: number) =>
  sql
    .select({
      id: attempts.id,
      kind: attempts.kind,
      formId: attempts.formId,
      extraTime: attempts.extraTime,
      finishedAt: raw<number>`${attempts.finishedAt}`,
      isRetake: raw`exists (
        select 1 from attempts earlier
        where earlier.state in ('finished', 'abandoned') and earlier.formId = attempts.formId and earlier.finishedAt < attempts.finishedAt
      )`.mapWith(Boolean),
    })
    .from(attempts)
    .where(and(inArray(attempts.kind, kinds), eq(attempts.level, level), eq(attempts.state, "finished")))
    .orderBy(desc(attempts.finishedAt))
    .limit(limit);

/** Where the student is in a section matters only to this device, so it is not queued for sync. */
export async function savePosition(sql: Sql, id: string, position: number): Promise<void> {
  await sql.update(attempts).set({ position }).where(eq(attempts.id, id));
}
