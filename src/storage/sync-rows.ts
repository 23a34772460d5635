import { and, eq, getTableColumns, gt, lte, or, sql as raw, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { groupBy } from "@/rules/collections";
import { isAmong, putRows } from "./batches";
import type { Sql } from "./database";
import type { SyncedRow, SyncedTableName } from "./outbox";
import { outbox, syncedTables } from "./schema";

/** One version of one synced row. */
export type Change = { [Name in SyncedTableName]: { table: Name; row: SyncedRow<Name> } }[SyncedTableName];

export interface RowAddress {
  tableName: SyncedTableName;
  rowKey: string;
}

export const keyColumnOf = (tableName: SyncedTableName): SQLiteColumn =>
  Object.values(getTableColumns(syncedTables[tableName])).find((column) => column.primary);

export const addressOf = ({ table, row }: Change): RowAddress => ({
  tableName: table,
  rowKey: String((row as Record<string, unknown>)[keyColumnOf(table).name]),
});

/** An address as one string, for use as a map's key. */
export const pathAt = ({ tableName, rowKey }: RowAddress): string => `${tableName}/${rowKey}`;

export const pathOf = (change: Change): string => pathAt(addressOf(change));

const keysByTable = (addresses: RowAddress[]) =>
  [...groupBy(addresses, (address) => address.tableName)].map(([tableName, group]) => ({
    tableName,
    keys: group.map((address) => address.rowKey),
  }));

/** Matches a table's entries for these rows, and nothing when there are none. */
export const pointsAt = (entries: Record<keyof RowAddress, SQLiteColumn>, addresses: RowAddress[]): SQL =>
  or(
    ...keysByTable(addresses).map(({ tableName, keys }) =>
      and(eq(entries.tableName, tableName), isAmong(entries.rowKey, keys)),
    ),
  ) ?? raw`0`;

export async function findChanges(sql: Sql, addresses: RowAddress[]): Promise<Change[]> {
  const found: Change[] = [];
  for (const { tableName, keys } of keysByTable(addresses)) {
    const rows = await sql
      .select()
      .from(syncedTables[tableName])
      .where(isAmong(keyColumnOf(tableName), keys));
    for (const row of rows) found.push({ table: tableName, row } as Change);
  }
  return found;
}

/** Stores rows without queueing them for sync. */
export async function putChanges(sql: Sql, changes: Change[]): Promise<void> {
  for (const [tableName, group] of groupBy(changes, (change) => change.table)) {
    const rows = group.map((change) => change.row);
    await putRows(sql, syncedTables[tableName], rows);
  }
}

export const outboxAfter = (sql: Sql, sequence: number, limit: number) =>
  sql.select().from(outbox).where(gt(outbox.sequence, sequence)).orderBy(outbox.sequence).limit(limit);

export const hasQueuedRows = async (sql: Sql): Promise<boolean> => (await outboxAfter(sql, 0, 1)).length > 0;

/** A row that changed again after `lastSequence` stays queued. */
export async function unqueue(sql: Sql, addresses: RowAddress[], lastSequence: number): Promise<void> {
  await sql.delete(outbox).where(and(lte(outbox.sequence, lastSequence), pointsAt(outbox, addresses)));
}
