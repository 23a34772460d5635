import { getTableColumns, sql as raw, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import { chunked } from "@/rules/collections";
import type { Sql } from "./database";

/** Far under SQLite's limit on bound values, and many times faster than a statement a row. */
const BATCH_SIZE = 500;

/** Matches any number of keys with one bound value. */
export const isAmong = (column: SQLiteColumn, keys: readonly string[]): SQL =>
  raw`${column} in (select value from json_each(${JSON.stringify(keys)}))`;

/** Inserts rows, replacing any that have the same primary key. */
export async function putRows<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  const columns: SQLiteColumn[] = Object.values(getTableColumns(table));
  const target = columns.filter((column) => column.primary);
  const set = Object.fromEntries(
    columns
      .filter((column) => !column.primary)
      .map(({ name }) => [name, raw`excluded.${raw.identifier(name)}`]),
  );
  for (const batch of chunked(rows, BATCH_SIZE))
    await sql
      .insert(table as SQLiteTable)
      .values(batch)
      .onConflictDoUpdate({ target, set });
}
