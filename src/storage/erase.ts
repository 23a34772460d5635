import type { Sql } from "./database";
import { drafts, outbox, standings, syncedTables } from "./schema";

/** Clears everything that the student made. The pass stays. */
export async function eraseWork(sql: Sql): Promise<void> {
  for (const table of [...Object.values(syncedTables), drafts, standings, outbox]) await sql.delete(table);
}
