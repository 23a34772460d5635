import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { syncedTables } from "./schema";

const createBooleanColumn = () => integer({ mode: "boolean" }).notNull();

/** The batch files that this device has written or read. */
export const syncFiles = sqliteTable("syncFiles", {
  id: integer().primaryKey(),
  name: text().notNull().unique(),
  /** In UTF-8 bytes. */
  size: integer().notNull(),
  /** The file was written under this device's id. */
  isOwn: createBooleanColumn(),
  /** False until the last of its rows is merged, which can take several transactions. */
  isApplied: createBooleanColumn(),
  /** A listing has confirmed that the file is in the cloud. */
  isUploaded: createBooleanColumn(),
  /** The number of consecutive sync cycles in which the file was missing or truncated. */
  missingCount: integer().notNull().default(0),
});

/** Maps each row to the batch files that contain its latest synced version. */
export const rowCopies = sqliteTable(
  "rowCopies",
  {
    tableName: text().$type<keyof typeof syncedTables>().notNull(),
    rowKey: text().notNull(),
    fileId: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tableName, table.rowKey, table.fileId] }),
    index("rowCopiesByFile").on(table.fileId),
  ],
);

/** One row per known "Delete all my data" in a cloud account. */
export const eraseMarkers = sqliteTable(
  "eraseMarkers",
  {
    account: text().notNull(),
    name: text().notNull(),
    /** The deletion has been applied to this database. */
    isApplied: createBooleanColumn(),
    isUploaded: createBooleanColumn(),
    /** Concatenated hashes of the items that the deleting device stored. */
    itemHashes: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.account, table.name] })],
);
