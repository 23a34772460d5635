import { and, eq, getTableColumns, sql as raw } from "drizzle-orm";
import type { Sql } from "./database";
import { eraseMarkers } from "./sync-schema";

const { itemHashes: had, ...factColumns } = getTableColumns(eraseMarkers);

type MarkerKey = Pick<typeof eraseMarkers.$inferSelect, "account" | "name">;

const matching = ({ account, name }: MarkerKey) =>
  and(eq(eraseMarkers.account, account), eq(eraseMarkers.name, name));

/** Leaves out the fingerprints, which can be long. */
export const listMarkers = (sql: Sql, account: string) =>
  sql
    .select({ ...factColumns, hadLength: raw<number>`length(${had})` })
    .from(eraseMarkers)
    .where(eq(eraseMarkers.account, account));

export async function readFingerprints(sql: Sql, marker: MarkerKey): Promise<string> {
  const [row] = await sql.select({ had }).from(eraseMarkers).where(matching(marker));
  return row?.had ?? "";
}

/** Under any account id, since the id of one account can change. */
export async function wasSettled(sql: Sql, name: string): Promise<boolean> {
  const rows = await sql.select(factColumns).from(eraseMarkers).where(eq(eraseMarkers.name, name));
  return rows.some((marker) => marker.isApplied);
}

export async function addMarker(sql: Sql, marker: typeof eraseMarkers.$inferInsert): Promise<void> {
  await sql.insert(eraseMarkers).values(marker);
}

export async function noteMarkerUploaded(sql: Sql, marker: MarkerKey): Promise<void> {
  await sql.update(eraseMarkers).set({ isUploaded: true }).where(matching(marker));
}

export async function settleMarkers(sql: Sql, account: string): Promise<void> {
  await sql.update(eraseMarkers).set({ isApplied: true }).where(eq(eraseMarkers.account, account));
}
