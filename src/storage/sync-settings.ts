import type { Sql } from "./database";
import { readFact, writeFact } from "./device-facts";

export async function readSyncSettings(sql: Sql) {
  const lastSyncAt = await readFact(sql, "lastSyncAt");
  return {
    isEnabled: (await readFact(sql, "syncSwitch")) !== "off",
    /** The cloud account that this device's work belongs to. */
    account: (await readFact(sql, "syncAccount")) ?? null,
    lastSyncAt: lastSyncAt ? Number(lastSyncAt) : null,
  };
}

export const saveSyncSwitch = (sql: Sql, isOn: boolean): Promise<void> =>
  writeFact(sql, "syncSwitch", isOn ? "on" : "off");

export const saveSyncAccount = (sql: Sql, account: string): Promise<void> =>
  writeFact(sql, "syncAccount", account);

export const saveLastSync = (sql: Sql, at: number | null): Promise<void> =>
  writeFact(sql, "lastSyncAt", String(at ?? ""));
