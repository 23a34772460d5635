import { eq } from "drizzle-orm";
import { putRows } from "./batches";
import type { Sql } from "./database";
import { deviceFacts } from "./schema";

type FactName = "deviceId" | "keysVersion" | "syncSwitch" | "syncAccount" | "lastSyncAt";

export async function readFact(sql: Sql, name: FactName): Promise<string | undefined> {
  const [fact] = await sql.select().from(deviceFacts).where(eq(deviceFacts.name, name));
  return fact?.value;
}

export const writeFact = (sql: Sql, name: FactName, value: string): Promise<void> =>
  putRows(sql, deviceFacts, [{ name, value }]);
