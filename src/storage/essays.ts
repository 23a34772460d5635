import { desc, eq } from "drizzle-orm";
import type { ExamLevel } from "@/rules/exam";
import { putRows } from "./batches";
import type { Sql } from "./database";
import { essayDrafts, essays, type Essay, type EssayDraft } from "./schema";

/** A device has at most one draft. */
export async function findEssayDraft(sql: Sql): Promise<EssayDraft | null> {
  const [draft] = await sql.select().from(essayDrafts);
  return draft ?? null;
}

export const insertEssayDraft = (sql: Sql, draft: EssayDraft): Promise<void> =>
  putRows(sql, essayDrafts, [draft]);

export async function updateEssayDraftBody(sql: Sql, id: string, body: string): Promise<void> {
  await sql.update(essayDrafts).set({ body }).where(eq(essayDrafts.id, id));
}

export async function deleteEssayDraft(sql: Sql, id: string): Promise<void> {
  await sql.delete(essayDrafts).where(eq(essayDrafts.id, id));
}

export async function findEssay(sql: Sql, id: string): Promise<Essay | undefined> {
  const [essay] = await sql.select().from(essays).where(eq(essays.id, id));
  return essay;
}

export const listEssays = (sql: Sql, level: ExamLevel): Promise<Essay[]> =>
  sql.select().from(essays).where(eq(essays.level, level)).orderBy(desc(essays.finishedAt));
