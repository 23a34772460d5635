import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { syncedTables } from "./schema";

const flag = () => integer({ mode: "boolean" }).notNull();

/** The batches in the cloud folder that this device has written or read. */
export const syncFiles = sqliteTable("syncFiles", {
  id: integer().primaryKey(),
  name: text().notNull().unique(),
  size: integer().notNull(),
  isOwn: flag(),
  /** False until the last of its rows is merged, which can take several transactions. */
  isApplied: flag(),
  /** A listing has shown it in the cloud. */
  isUploaded: flag(),
  /** How many rounds in a row have not found it. */
  missingCount: integer().notNull().default(0),
});

/** Which batches hold the latest version of each row. */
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

/** One for each "Delete all my data" known to have happened in a cloud account. */
export const eraseMarkers = sqliteTable(
  "eraseMarkers",
  {
    account: text().notNull(),
    name: text().notNull(),
    /** This device has carried the deletion out. */
    isApplied: flag(),
    isUploaded: flag(),
    /** Concatenated hashes of the items that the deleting device stored. */
    itemHashes: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.account, table.name] })],
);
