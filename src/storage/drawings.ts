import { eq, sql as raw } from "drizzle-orm";
import { isAmong } from "./batches";
import type { Sql } from "./database";
import { drawings } from "./schema";

export async function inkByResponse(sql: Sql, responseIds: string[]): Promise<Map<string, string>> {
  const rows = await sql.select().from(drawings).where(isAmong(drawings.responseId, responseIds));
  return new Map(rows.map((row) => [row.responseId, row.ink]));
}

export async function idsWithInk(sql: Sql, responseIds: string[]): Promise<string[]> {
  const rows = await sql
    .select({ id: drawings.responseId })
    .from(drawings)
    .where(isAmong(drawings.responseId, responseIds));
  return rows.map((row) => row.id);
}

/** An empty pad stores nothing. */
export async function putInk(
  sql: Sql,
  responseId: string,
  ink: string | null,
  updatedAt: number,
): Promise<void> {
  if (ink === null) await sql.delete(drawings).where(eq(drawings.responseId, responseId));
  else {
    // Sync keeps the higher updatedAt, so it must increase even when the clock is set back.
    const set = { ink, updatedAt: raw`max(${updatedAt}, ${drawings.updatedAt} + 1)` };
    await sql
      .insert(drawings)
      .values({ responseId, ink, updatedAt })
      .onConflictDoUpdate({ target: drawings.responseId, set });
  }
}
