import { eq, getTableColumns, sql as raw } from "drizzle-orm";
import type { Sql } from "./database";
import { pointsAt, type RowAddress } from "./sync-rows";
import { rowCopies, syncFiles } from "./sync-schema";

type FileFacts = typeof syncFiles.$inferInsert;

/** A file is spent when later files have taken over every row in it. */
export const listSyncFiles = (sql: Sql) =>
  sql
    .select({
      ...getTableColumns(syncFiles),
      isSpent: raw`not exists (select 1 from rowCopies where fileId = syncFiles.id)`.mapWith(Boolean),
    })
    .from(syncFiles);

export type SyncFile = Awaited<ReturnType<typeof listSyncFiles>>[number];

export async function putSyncFile(sql: Sql, file: FileFacts): Promise<void> {
  await sql.insert(syncFiles).values(file).onConflictDoUpdate({ target: syncFiles.name, set: file });
}

export async function updateSyncFile(sql: Sql, id: number, change: Partial<FileFacts>): Promise<void> {
  await sql.update(syncFiles).set(change).where(eq(syncFiles.id, id));
}

export async function addCopies(sql: Sql, fileName: string, addresses: RowAddress[]): Promise<void> {
  const pairs = JSON.stringify(addresses.map(({ tableName, rowKey }) => [tableName, rowKey]));
  await sql.run(raw`
    insert or ignore into rowCopies (tableName, rowKey, fileId)
    select pair.value ->> 0, pair.value ->> 1, syncFiles.id
    from syncFiles, json_each(${pairs}) as pair where syncFiles.name = ${fileName}`);
}

export async function forgetCopies(sql: Sql, addresses: RowAddress[]): Promise<void> {
  await sql.delete(rowCopies).where(pointsAt(rowCopies, addresses));
}

/** Queues the rows that no other file holds, and stops counting on this one. */
export async function giveUpOnFile(sql: Sql, id: number): Promise<void> {
  await sql.run(raw`
    insert into outbox (tableName, rowKey)
    select tableName, rowKey from rowCopies lost where fileId = ${id} and not exists
      (select 1 from rowCopies where tableName = lost.tableName and rowKey = lost.rowKey and fileId <> ${id})`);
  await sql.delete(rowCopies).where(eq(rowCopies.fileId, id));
}

export async function forgetSyncFile(sql: Sql, id: number): Promise<void> {
  await giveUpOnFile(sql, id);
  await sql.delete(syncFiles).where(eq(syncFiles.id, id));
}

/** Once these rows are sent again, the file is spent. */
export async function queueRowsOfFile(sql: Sql, id: number): Promise<void> {
  await sql.run(
    raw`insert into outbox (tableName, rowKey) select tableName, rowKey from rowCopies where fileId = ${id}`,
  );
}
