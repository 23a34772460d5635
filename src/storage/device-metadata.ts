import { eq } from "drizzle-orm";
import { putRows } from "./batches";
import type { Sql } from "./database";
import { deviceMetadata } from "./schema";

type MetadataName = "deviceId" | "keysVersion" | "syncEnabled" | "syncAccount" | "lastSyncAt";

export async function readMetadata(sql: Sql, name: MetadataName): Promise<string | undefined> {
  const [row] = await sql.select().from(deviceMetadata).where(eq(deviceMetadata.name, name));
  return row?.value;
}

export const writeMetadata = (sql: Sql, name: MetadataName, value: string): Promise<void> =>
  putRows(sql, deviceMetadata, [{ name, value }]);
