import { eq, getTableColumns, sql as raw } from "drizzle-orm";
import type { Sql } from "./database";
import { outbox, syncedTables } from "./schema";
import { getKeyColumn, matchRowRefs, SYNCED_TABLE_NAMES, type RowRef } from "./sync-rows";
import { rowCopies, syncFiles } from "./sync-schema";

type SyncFileValues = typeof syncFiles.$inferInsert;

/** `isSuperseded` is true when later files have replaced every row of the file. */
export const listSyncFiles = (sql: Sql) =>
  sql
    .select({
      ...getTableColumns(syncFiles),
      isSuperseded: raw`not exists (select 1 from rowCopies where fileId = syncFiles.id)`.mapWith(Boolean),
    })
    .from(syncFiles);

export async function putSyncFile(sql: Sql, file: SyncFileValues): Promise<void> {
  await sql.insert(syncFiles).values(file).onConflictDoUpdate({ target: syncFiles.name, set: file });
}

export async function updateSyncFile(
  sql: Sql,
  fileId: number,
  values: Partial<SyncFileValues>,
): Promise<void> {
  await sql.update(syncFiles).set(values).where(eq(syncFiles.id, fileId));
}

export async function addRowCopies(sql: Sql, fileName: string, refs: RowRef[]): Promise<void> {
  const pairs = JSON.stringify(refs.map(({ tableName, rowKey }) => [tableName, rowKey]));
  await sql.run(raw`
    insert or ignore into rowCopies (tableName, rowKey, fileId)
    select pair.value ->> 0, pair.value ->> 1, syncFiles.id
    from syncFiles, json_each(${pairs}) as pair where syncFiles.name = ${fileName}`);
}

export async function deleteRowCopies(sql: Sql, refs: RowRef[]): Promise<void> {
  await sql.delete(rowCopies).where(matchRowRefs(rowCopies, refs));
}

/** Enqueues the rows that no other file contains, and leaves the file superseded. */
export async function invalidateSyncFile(sql: Sql, fileId: number): Promise<void> {
  await sql.run(raw`
    insert into outbox (tableName, rowKey)
    select tableName, rowKey from rowCopies invalid where fileId = ${fileId} and not exists (
      select 1 from rowCopies
      where tableName = invalid.tableName and rowKey = invalid.rowKey and fileId <> ${fileId})`);
  await sql.delete(rowCopies).where(eq(rowCopies.fileId, fileId));
}

/** Invalidates the file and deletes its record, so that it is downloaded again if it reappears. */
export async function deleteSyncFile(sql: Sql, fileId: number): Promise<void> {
  await invalidateSyncFile(sql, fileId);
  await sql.delete(syncFiles).where(eq(syncFiles.id, fileId));
}

/** The file becomes superseded when these rows have been uploaded again. */
export async function enqueueRowsOfFile(sql: Sql, fileId: number): Promise<void> {
  await sql.run(raw`
    insert into outbox (tableName, rowKey) select tableName, rowKey from rowCopies where fileId = ${fileId}`);
}

export async function clearSyncState(sql: Sql): Promise<void> {
  for (const table of [outbox, rowCopies, syncFiles]) await sql.delete(table);
}

/** Prepares a full upload. The drawing of a draft is excluded, because it is enqueued with its response. */
export async function enqueueAllRows(sql: Sql): Promise<void> {
  await clearSyncState(sql);
  for (const tableName of SYNCED_TABLE_NAMES) {
    await sql.run(raw`
      insert into outbox (tableName, rowKey)
      select ${tableName}, ${getKeyColumn(tableName)} from ${syncedTables[tableName]}`);
  }
  await sql.run(raw`delete from outbox where tableName = 'drawings' and rowKey in (select id from drafts)`);
}
