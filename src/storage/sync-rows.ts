import { and, eq, getTableColumns, gt, lte, or, sql as raw, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { groupBy } from "@/rules/collections";
import { isAmong, putRows } from "./batches";
import type { Sql } from "./database";
import type { SyncedRow, SyncedTableName } from "./outbox";
import { outbox, syncedTables } from "./schema";

/** One version of one synced row. */
export type Change = { [Name in SyncedTableName]: { table: Name; row: SyncedRow<Name> } }[SyncedTableName];

export interface RowRef {
  tableName: SyncedTableName;
  rowKey: string;
}

export const SYNCED_TABLE_NAMES = Object.keys(syncedTables) as SyncedTableName[];

export const getKeyColumn = (tableName: SyncedTableName): SQLiteColumn =>
  Object.values(getTableColumns(syncedTables[tableName])).find((column) => column.primary);

export const getRowRef = ({ table, row }: Change): RowRef => ({
  tableName: table,
  rowKey: String((row as Record<string, unknown>)[getKeyColumn(table).name]),
});

/** Returns a string that identifies the row across all tables, for use as a map key. */
export const formatRowRef = ({ tableName, rowKey }: RowRef): string => `${tableName}/${rowKey}`;

export const getChangeKey = (change: Change): string => formatRowRef(getRowRef(change));

const groupKeysByTable = (refs: RowRef[]) =>
  [...groupBy(refs, (ref) => ref.tableName)].map(([tableName, group]) => ({
    tableName,
    keys: group.map((ref) => ref.rowKey),
  }));

/** Builds a condition on `tableName` and `rowKey`. It matches no row when `refs` is empty. */
export const matchRowRefs = (columns: Record<keyof RowRef, SQLiteColumn>, refs: RowRef[]): SQL =>
  or(
    ...groupKeysByTable(refs).map(({ tableName, keys }) =>
      and(eq(columns.tableName, tableName), isAmong(columns.rowKey, keys)),
    ),
  ) ?? raw`0`;

/** Reads the stored version of each referenced row. Missing rows are omitted. */
export async function findChanges(sql: Sql, refs: RowRef[]): Promise<Change[]> {
  const changes: Change[] = [];
  for (const { tableName, keys } of groupKeysByTable(refs)) {
    const rows = await sql
      .select()
      .from(syncedTables[tableName])
      .where(isAmong(getKeyColumn(tableName), keys));
    for (const row of rows) changes.push({ table: tableName, row } as Change);
  }
  return changes;
}

/** Upserts rows without adding them to the outbox. */
export async function putChanges(sql: Sql, changes: Change[]): Promise<void> {
  for (const [tableName, group] of groupBy(changes, (change) => change.table)) {
    const rows = group.map((change) => change.row);
    await putRows(sql, syncedTables[tableName], rows);
  }
}

export const readOutbox = (sql: Sql, afterSequence: number, limit: number) =>
  sql.select().from(outbox).where(gt(outbox.sequence, afterSequence)).orderBy(outbox.sequence).limit(limit);

export const hasQueuedRows = async (sql: Sql): Promise<boolean> => (await readOutbox(sql, 0, 1)).length > 0;

export const enqueueRows = (sql: Sql, refs: RowRef[]): Promise<void> => putRows(sql, outbox, refs);

/** A row that changed again after `lastSequence` stays in the outbox. */
export async function dequeueRows(sql: Sql, refs: RowRef[], lastSequence: number): Promise<void> {
  await sql.delete(outbox).where(and(lte(outbox.sequence, lastSequence), matchRowRefs(outbox, refs)));
}
