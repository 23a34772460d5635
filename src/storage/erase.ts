import { not } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { isAmong } from "./batches";
import type { Sql } from "./database";
import type { SyncedTableName } from "./outbox";
import { drafts, essayDrafts, standings, syncedTables } from "./schema";
import { clearSyncState } from "./sync-files";
import { getKeyColumn, SYNCED_TABLE_NAMES } from "./sync-rows";

/** Primary keys by table. A table that is omitted retains no rows. */
export type RetainedKeys = Partial<Record<SyncedTableName | "drafts" | "essayDrafts", string[]>>;

/**
 * Deletes the sync state and all student data except `retainedKeys`. Purchases are not deleted.
 * A caller that retains responses must refresh their standings.
 */
export async function eraseWork(sql: Sql, retainedKeys: RetainedKeys = {}): Promise<void> {
  const deleteExcept = (keyColumn: SQLiteColumn, keys: string[] = []) =>
    sql.delete(keyColumn.table).where(not(isAmong(keyColumn, keys)));

  for (const tableName of SYNCED_TABLE_NAMES)
    await deleteExcept(getKeyColumn(tableName), retainedKeys[tableName]);
  await deleteExcept(drafts.id, retainedKeys.drafts);
  await deleteExcept(essayDrafts.id, retainedKeys.essayDrafts);
  await sql.delete(standings);
  await clearSyncState(sql);
}

/** Reads the columns that identify each stored item, for comparison with an erase marker. */
export async function readWorkItems(sql: Sql) {
  const { profiles, attempts, responses, lessonsDone, mistakeTags, highlights, cardReviews, essays } =
    syncedTables;
  const selectAnswers = (table: typeof responses | typeof drafts) => {
    const { id, attemptId, questionId, choice } = table;
    return sql.select({ id, attemptId, questionId, choice }).from(table);
  };
  return {
    profiles: await sql.select().from(profiles),
    attempts: await sql.select({ id: attempts.id, deviceId: attempts.deviceId }).from(attempts),
    responses: await selectAnswers(responses),
    drafts: await selectAnswers(drafts),
    lessonsDone: await sql.select().from(lessonsDone),
    mistakeTags: await sql.select().from(mistakeTags),
    highlights: await sql.select({ id: highlights.id, attemptId: highlights.attemptId }).from(highlights),
    cardReviews: await sql.select({ id: cardReviews.id }).from(cardReviews),
    essays: await sql.select({ id: essays.id, body: essays.body }).from(essays),
    essayDrafts: await sql.select({ id: essayDrafts.id, body: essayDrafts.body }).from(essayDrafts),
  };
}

export type WorkItems = Awaited<ReturnType<typeof readWorkItems>>;

/** Deleted rows stay readable in the write-ahead log until it is truncated. Call it outside a transaction. */
export async function truncateWriteAheadLog(sql: Sql): Promise<void> {
  await sql.run("PRAGMA wal_checkpoint(TRUNCATE)");
}
