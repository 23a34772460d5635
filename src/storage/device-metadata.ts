import { putRows } from "./batches";
import type { Sql } from "./database";
import { deviceMetadata } from "./schema";

type MetadataName = "deviceId" | "keysVersion" | "syncEnabled" | "syncAccount" | "lastSyncAt";

export async function readMetadata(sql: Sql): Promise<Partial<Record<MetadataName, string>>> {
  const rows = await sql.select().from(deviceMetadata);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export const writeMetadata = (sql: Sql, name: MetadataName, value: string): Promise<void> =>
  putRows(sql, deviceMetadata, [{ name, value }]);
