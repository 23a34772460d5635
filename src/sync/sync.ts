import { createStore, type StoreApi } from "zustand/vanilla";
import type { Sql } from "@/storage/database";
import { truncateWriteAheadLog } from "@/storage/erase";
import { enqueueAllRows, listSyncFiles } from "@/storage/sync-files";
import { listMarkers } from "@/storage/sync-markers";
import { hasQueuedRows } from "@/storage/sync-rows";
import { readSyncSettings, saveLastSyncAt, saveSyncAccount, saveSyncEnabled } from "@/storage/sync-settings";
import type { Study } from "@/study/study";
import { makeCloudCancellable, makeDatabaseCancellable } from "./cancellation";
import type { RejectionCache } from "./cloud-session";
import type { CloudFolder } from "./cloud/cloud-folder";
import type { CycleResult } from "./cycle";
import { loadCycleModule, loadErasureModule } from "./lazy-modules";
import { notifyListeners, writeWithoutNotifying } from "./transactions";

export interface SyncStatus {
  phase: "deviceOnly" | "off" | "syncing" | "waiting" | "upToDate" | "accountChanged" | "erasedElsewhere";
  lastSyncAt: number | null;
  /** The number of cloud files that are malformed, oversized or in a newer format. */
  rejectedFileCount: number;
  /** In "erasedElsewhere": the local answers, essays and card reviews that the deleting device never had. */
  unsyncedItemCount: number;
  /** The service supports `connect` and has no account yet. */
  canConnect: boolean;
}

export interface Sync {
  service: CloudFolder["service"];
  status: StoreApi<SyncStatus>;
  /** Pulls, merges and pushes. Never rejects. Calls made during a cycle share one further cycle. */
  run(): Promise<void>;
  hasPendingUploads(): Promise<boolean>;
  setEnabled(isEnabled: boolean): Promise<void>;
  connect(): Promise<void>;
  /** In "accountChanged": merges the local data with the new account. */
  joinNewAccount(): Promise<void>;
  /** In "erasedElsewhere": applies the deletion, and keeps or discards the unsynced items. */
  resolveErase(keepNewWork: boolean): Promise<void>;
  /** Resolves when the local data is erased. The cloud data is erased by the next successful cycle. */
  eraseEverything(): Promise<void>;
}

async function hasPendingUploads(sql: Sql): Promise<boolean> {
  const { account } = await readSyncSettings(sql);
  return (
    (await hasQueuedRows(sql)) ||
    (await listSyncFiles(sql)).some((file) => !file.isUploaded && !file.isSuperseded) ||
    (account !== null && (await listMarkers(sql, account)).some((marker) => !marker.isUploaded))
  );
}

async function linkNewAccount(sql: Sql, account: string | null): Promise<void> {
  if (account === null || account === (await readSyncSettings(sql)).account) return;
  await saveSyncAccount(sql, account);
  await saveLastSyncAt(sql, null);
  await enqueueAllRows(sql);
}

export function createSync(study: Study, cloudFolder: CloudFolder): Sync {
  const status = createStore<SyncStatus>(() => ({
    phase: "deviceOnly",
    lastSyncAt: null,
    rejectedFileCount: 0,
    unsyncedItemCount: 0,
    canConnect: false,
  }));
  const rejectionCache: RejectionCache = new Map();
  /** Incremented to cancel the running cycle. */
  let generation = 0;
  let lastCycle = Promise.resolve();
  let isCycleQueued = false;

  async function syncIfAllowed(
    throwIfCancelled: () => void,
    onDataChanged: () => void,
  ): Promise<CycleResult> {
    const database = makeDatabaseCancellable(study.database, throwIfCancelled);
    const settings = await database.read(readSyncSettings);
    status.setState({ lastSyncAt: settings.lastSyncAt });
    if (!settings.isEnabled) return { phase: "off" };

    const account = await cloudFolder.account();
    status.setState({ canConnect: account === null && cloudFolder.connect !== undefined });
    if (account === null) return { phase: "deviceOnly" };
    if (settings.account === null)
      await writeWithoutNotifying(database, (sql) => saveSyncAccount(sql, account));
    else if (settings.account !== account) return { phase: "accountChanged" };

    // A stored marker that still needs a decision is reported without a network request.
    const cancellableStudy = { ...study, database };
    const { tryApplyPendingMarkers } = loadErasureModule();
    const unsyncedItemCount = await tryApplyPendingMarkers(cancellableStudy, account, onDataChanged);
    if (unsyncedItemCount > 0) return { phase: "erasedElsewhere", unsyncedItemCount };

    status.setState({ phase: "syncing", unsyncedItemCount: 0 });
    const cancellableCloud = makeCloudCancellable(cloudFolder, async () => {
      const currentAccount = await cloudFolder.account();
      throwIfCancelled();
      if (currentAccount === account) return;
      void scheduleCycle();
      throw new Error("Sync cycle cancelled: the cloud account changed.");
    });
    const result = await loadCycleModule().runSyncCycle({
      study: cancellableStudy,
      cloudFolder: cancellableCloud,
      account,
      rejectionCache,
      onDataChanged,
    });
    if (result.phase !== "upToDate") return result;
    const lastSyncAt = study.clock.now();
    await writeWithoutNotifying(database, (sql) => saveLastSyncAt(sql, lastSyncAt));
    return { ...result, lastSyncAt };
  }

  async function runQueuedCycle(): Promise<void> {
    isCycleQueued = false;
    const startGeneration = generation;
    let hasDataChanged = false;
    const throwIfCancelled = () => {
      if (generation !== startGeneration) throw new Error("Sync cycle cancelled by a user action.");
    };
    const onDataChanged = () => {
      hasDataChanged = true;
    };
    const result = await syncIfAllowed(throwIfCancelled, onDataChanged).catch((): CycleResult => ({
      phase: "deviceOnly",
    }));
    if (generation === startGeneration) status.setState({ unsyncedItemCount: 0, ...result });
    if (!hasDataChanged) return;
    await notifyListeners(study.database);
    // The change may have been a deletion made on another device.
    await study.database.read(truncateWriteAheadLog);
  }

  function scheduleCycle(): Promise<void> {
    // A listener that throws must not reject the chain, which would skip every later cycle.
    if (!isCycleQueued) lastCycle = lastCycle.then(runQueuedCycle).catch(() => undefined);
    isCycleQueued = true;
    return lastCycle;
  }

  /** Cancels the running cycle, saves the action and schedules a new cycle, without waiting for the network. */
  async function applyUserAction(saveAction: () => Promise<void>): Promise<void> {
    generation += 1;
    try {
      await saveAction();
      await study.database.read(truncateWriteAheadLog);
      const { isEnabled, lastSyncAt } = await study.database.read(readSyncSettings);
      const phase = isEnabled ? "syncing" : "off";
      status.setState({ phase, lastSyncAt, unsyncedItemCount: 0, rejectedFileCount: 0 });
    } finally {
      void scheduleCycle();
    }
  }

  return {
    service: cloudFolder.service,
    status,
    run: scheduleCycle,
    hasPendingUploads: () => study.database.read(hasPendingUploads),
    setEnabled: (isEnabled) =>
      applyUserAction(() => study.database.write((sql) => saveSyncEnabled(sql, isEnabled))),
    resolveErase: (keepNewWork) =>
      applyUserAction(() => loadErasureModule().resolvePendingMarkers(study, keepNewWork)),
    eraseEverything: () => applyUserAction(() => loadErasureModule().eraseLocalData(study)),

    async connect() {
      if (await cloudFolder.connect?.()) void scheduleCycle();
    },

    async joinNewAccount() {
      const account = await cloudFolder.account();
      await applyUserAction(() => study.database.write((sql) => linkNewAccount(sql, account)));
    },
  };
}
