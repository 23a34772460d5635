import { eq } from "drizzle-orm";
import type { Sql } from "./database";
import { essayDrafts } from "./schema";

/** Does nothing when no essay draft has `oldId`. */
export async function changeEssayDraftId(sql: Sql, oldId: string, newId: string): Promise<void> {
  await sql.update(essayDrafts).set({ id: newId }).where(eq(essayDrafts.id, oldId));
}
