import { seededChance } from "@/rules/chance";
import { openDatabase } from "@/storage/database";
import type { SyncedRow, SyncedTableName } from "@/storage/outbox";
import { drafts, essayDrafts, purchases, standings, syncedTables } from "@/storage/schema";
import { getKeyColumn, SYNCED_TABLE_NAMES } from "@/storage/sync-rows";
import { openStudy, type Study } from "@/study/study";
import { createSync, type Sync, type SyncStatus } from "@/sync/sync";
import { createMemoryCloud, type MemoryDevice } from "../../../fakes/memory-cloud";
import { connectToSqlJs, type SqlJsConnection } from "../../../fakes/sqljs-connection";
import { catalog } from "./catalog";

export const START_TIME = Date.parse("2026-03-02T10:00:00Z");

/** Dated in the future, so that the pass is active at every clock value used in the tests. */
export const PASS_PURCHASE = {
  transactionId: "transaction",
  productId: "pass",
  purchasedAt: Date.parse("2040-01-01"),
};

export interface Device {
  study: Study;
  sync: Sync;
  cloudFolder: MemoryDevice;
  connection: SqlJsConnection;
  /** Assign `time` to move the device's clock. */
  clock: { time: number };
}

export type Harness = ReturnType<typeof createHarness>;

/** Creates devices with real SQLite databases and deterministic ids that share one in-memory cloud. */
export function createHarness(idPrefix = "id") {
  const cloud = createMemoryCloud();
  const connections: SqlJsConnection[] = [];
  let idCount = 0;

  async function openDevice(
    databaseBytes: Uint8Array | undefined,
    cloudFolder: MemoryDevice,
    time: number,
  ): Promise<Device> {
    const connection = await connectToSqlJs(databaseBytes);
    connections.push(connection);
    const clock = { time };
    const database = await openDatabase(connection);
    if (!databaseBytes) await database.write((sql) => sql.insert(purchases).values(PASS_PURCHASE));
    const study = await openStudy({
      database,
      catalog,
      clock: { now: () => clock.time, dayAt: (timestamp) => new Date(timestamp).toISOString().slice(0, 10) },
      chance: seededChance("test"),
      newId: () => `${idPrefix}-${(idCount += 1)}`,
    });
    return { study, sync: createSync(study, cloudFolder), cloudFolder, connection, clock };
  }

  return {
    cloud,
    /** Pass `databaseBytes` to restore a backup onto the new device. */
    createDevice: (databaseBytes?: Uint8Array) => openDevice(databaseBytes, cloud.device(), START_TIME),
    /** Simulates a process kill and relaunch. `device` must not be used afterwards. */
    restartDevice: (device: Device) =>
      openDevice(device.connection.export(), device.cloudFolder, device.clock.time),
    listFileNames: (prefix = "") => [...cloud.files().keys()].filter((name) => name.startsWith(prefix)),
    closeConnections: () => connections.forEach((connection) => connection.close()),
  };
}

export const getStatus = (device: Device): SyncStatus => device.sync.status.getState();

export async function syncInOrder(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.sync.run();
}

export async function readRows<Name extends SyncedTableName>(device: Device, tableName: Name) {
  const table = syncedTables[tableName as SyncedTableName];
  const rows = await device.study.database.read((sql) =>
    sql.select().from(table).orderBy(getKeyColumn(tableName)),
  );
  return rows as SyncedRow<Name>[];
}

/** Reads every synced table and the standings derived from them. */
export async function readSnapshot(device: Device): Promise<Record<string, object[]>> {
  const snapshot: Record<string, object[]> = {};
  for (const tableName of SYNCED_TABLE_NAMES) snapshot[tableName] = await readRows(device, tableName);
  snapshot.standings = await device.study.database.read((sql) =>
    sql.select().from(standings).orderBy(standings.questionId),
  );
  return snapshot;
}

/** Reads the student data that is not synced. */
export const readLocalRows = (device: Device) =>
  device.study.database.read(async (sql) => ({
    drafts: await sql.select().from(drafts),
    essayDrafts: await sql.select().from(essayDrafts),
    purchases: await sql.select().from(purchases),
  }));

export async function listNonEmptyTables(device: Device): Promise<string[]> {
  const rows = await device.connection.query(
    "select name from sqlite_master where type = 'table' and name not like 'sqlite_%' order by name",
    [],
  );
  const tableNames: string[] = [];
  for (const [name] of rows) {
    if ((await device.connection.query(`select 1 from ${name} limit 1`, [])).length > 0)
      tableNames.push(String(name));
  }
  return tableNames;
}
