import type { Sql } from "./database";
import { readMetadata, writeMetadata } from "./device-metadata";

export async function readSyncSettings(sql: Sql) {
  const { syncEnabled, syncAccount, lastSyncAt } = await readMetadata(sql);
  return {
    isEnabled: syncEnabled !== "false",
    /** The id of the cloud account that the local data is linked to; null before the first sync. */
    account: syncAccount ?? null,
    lastSyncAt: lastSyncAt ? Number(lastSyncAt) : null,
  };
}

export const saveSyncEnabled = (sql: Sql, isEnabled: boolean): Promise<void> =>
  writeMetadata(sql, "syncEnabled", String(isEnabled));

export const saveSyncAccount = (sql: Sql, account: string): Promise<void> =>
  writeMetadata(sql, "syncAccount", account);

export const saveLastSyncAt = (sql: Sql, timestamp: number | null): Promise<void> =>
  writeMetadata(sql, "lastSyncAt", String(timestamp ?? ""));
