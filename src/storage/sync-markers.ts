import { and, eq, getTableColumns, sql as raw } from "drizzle-orm";
import type { Sql } from "./database";
import { eraseMarkers } from "./sync-schema";

const { itemHashes, ...summaryColumns } = getTableColumns(eraseMarkers);

type MarkerKey = Pick<typeof eraseMarkers.$inferSelect, "account" | "name">;

const matchMarker = ({ account, name }: MarkerKey) =>
  and(eq(eraseMarkers.account, account), eq(eraseMarkers.name, name));

/** Omits `itemHashes`, which can be large. */
export const listMarkers = (sql: Sql, account: string) =>
  sql
    .select({ ...summaryColumns, itemHashesLength: raw<number>`length(${itemHashes})` })
    .from(eraseMarkers)
    .where(eq(eraseMarkers.account, account));

export async function readItemHashes(sql: Sql, marker: MarkerKey): Promise<string> {
  const [row] = await sql.select({ itemHashes }).from(eraseMarkers).where(matchMarker(marker));
  return row?.itemHashes ?? "";
}

/** Checks every account id, because the id of one account can change. */
export async function isMarkerApplied(sql: Sql, name: string): Promise<boolean> {
  const rows = await sql.select(summaryColumns).from(eraseMarkers).where(eq(eraseMarkers.name, name));
  return rows.some((marker) => marker.isApplied);
}

export async function addMarker(sql: Sql, marker: typeof eraseMarkers.$inferInsert): Promise<void> {
  await sql.insert(eraseMarkers).values(marker);
}

export async function setMarkerUploaded(sql: Sql, marker: MarkerKey): Promise<void> {
  await sql.update(eraseMarkers).set({ isUploaded: true }).where(matchMarker(marker));
}

export async function setMarkersApplied(sql: Sql, account: string): Promise<void> {
  await sql.update(eraseMarkers).set({ isApplied: true }).where(eq(eraseMarkers.account, account));
}
