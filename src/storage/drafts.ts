import { eq } from "drizzle-orm";
import { putRows } from "./batches";
import type { Sql } from "./database";
import { drafts, type Draft } from "./schema";

export const draftsOf = (sql: Sql, attemptId: string): Promise<Draft[]> =>
  sql.select().from(drafts).where(eq(drafts.attemptId, attemptId));

export const putDrafts = (sql: Sql, rows: Draft[]): Promise<void> => putRows(sql, drafts, rows);

export async function deleteDrafts(sql: Sql, attemptId: string): Promise<void> {
  await sql.delete(drafts).where(eq(drafts.attemptId, attemptId));
}
