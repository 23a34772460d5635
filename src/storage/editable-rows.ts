import { eq } from "drizzle-orm";
import { editStamp, type Stamped } from "@/rules/stamps";
import type { Sql } from "./database";
import { putWork, type SyncedRow } from "./outbox";
import { essayChecklists, highlights, mistakeTags, settings, syncedTables } from "./schema";

/** The last-write-wins tables whose rows the student edits directly, with their primary keys. */
const KEY_COLUMNS = {
  essayChecklists: essayChecklists.essayId,
  highlights: highlights.id,
  mistakeTags: mistakeTags.questionId,
  settings: settings.name,
};

type EditableTableName = keyof typeof KEY_COLUMNS;

export async function findEditableRow<Name extends EditableTableName>(
  sql: Sql,
  tableName: Name,
  key: string,
) {
  const table: (typeof syncedTables)[EditableTableName] = syncedTables[tableName];
  const [row] = await sql.select().from(table).where(eq(KEY_COLUMNS[tableName], key));
  return row as SyncedRow<Name> | undefined;
}

/** Writes `values` with an `updatedAt` above that of the row it replaces, and queues the row for sync. */
export async function putEditableRow<Name extends EditableTableName>(
  { sql, now, deviceId }: { sql: Sql; now: number; deviceId: string },
  tableName: Name,
  values: Omit<SyncedRow<Name>, keyof Stamped>,
): Promise<void> {
  const key = String(values[KEY_COLUMNS[tableName].name as keyof typeof values]);
  const previous = await findEditableRow(sql, tableName, key);
  const updatedAt = previous ? editStamp(now, previous) : now;
  await putWork(sql, tableName, [{ ...values, updatedAt, deviceId } as SyncedRow<Name>]);
}

export const listSettingRows = (sql: Sql) => sql.select().from(settings);
