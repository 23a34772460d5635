import { getTableColumns } from "drizzle-orm";
import { putRows } from "./batches";
import type { Sql } from "./database";
import { outbox, syncedTables } from "./schema";

export type SyncedTableName = keyof typeof syncedTables;
export type SyncedRow<Name extends SyncedTableName> = (typeof syncedTables)[Name]["$inferSelect"];

export const queueForSync = (sql: Sql, tableName: SyncedTableName, rowKeys: string[]): Promise<void> =>
  putRows(
    sql,
    outbox,
    rowKeys.map((rowKey) => ({ tableName, rowKey })),
  );

/** Stores a student's work and, in the same transaction, notes it for sync. */
export async function putWork<Name extends SyncedTableName>(
  sql: Sql,
  tableName: Name,
  rows: SyncedRow<Name>[],
): Promise<void> {
  if (rows.length === 0) return;
  const table = syncedTables[tableName];
  const key = Object.values(getTableColumns(table)).find((column) => column.primary)
    .name as keyof SyncedRow<Name>;
  await putRows(sql, table, rows);
  await queueForSync(
    sql,
    tableName,
    rows.map((row) => String(row[key])),
  );
}
