import { createStore, type StoreApi } from "zustand/vanilla";
import type { Sql } from "@/storage/database";
import { queueAllAfresh } from "@/storage/erase";
import { listSyncFiles } from "@/storage/sync-files";
import { listMarkers } from "@/storage/sync-markers";
import { hasQueuedRows } from "@/storage/sync-rows";
import { readSyncSettings, saveLastSync, saveSyncAccount, saveSyncSwitch } from "@/storage/sync-settings";
import type { Study } from "@/study/study";
import type { CloudFolder } from "./cloud/cloud-folder";
import { eraseHere, meetErasures, settleAsAnswered } from "./erasure";
import { guardDatabase, guardFolder } from "./guards";
import { loadRound } from "./lazy-round";
import type { Rejects } from "./folder-visit";
import type { RoundOutcome } from "./round";

export interface SyncStatus {
  phase: "deviceOnly" | "off" | "syncing" | "waiting" | "upToDate" | "accountChanged" | "erasedElsewhere";
  lastSyncAt: number | null;
  /** Files that could not be used. */
  rejectedFileCount: number;
  /** In "erasedElsewhere": responses made here that the deleting device never had. */
  unsyncedItemCount: number;
  /** The folder can be connected, and has no account yet. */
  canConnect: boolean;
}

export interface Sync {
  service: CloudFolder["service"];
  status: StoreApi<SyncStatus>;
  /** Pulls, merges and pushes. Never rejects; calls that overlap share one more round. */
  run(): Promise<void>;
  hasPendingUploads(): Promise<boolean>;
  setEnabled(on: boolean): Promise<void>;
  connect(): Promise<void>;
  /** The student's yes in "accountChanged". */
  joinNewAccount(): Promise<void>;
  /** The student's answer in "erasedElsewhere". */
  resolveErase(keepNewWork: boolean): Promise<void>;
  /** "Delete all my data". Resolves once this device is clear; the cloud follows now or at the next connection. */
  eraseEverything(): Promise<void>;
}

async function hasPendingUploads(sql: Sql): Promise<boolean> {
  const { account } = await readSyncSettings(sql);
  return (
    (await hasQueuedRows(sql)) ||
    (await listSyncFiles(sql)).some((file) => !file.isUploaded && !file.isSpent) ||
    (account !== null && (await listMarkers(sql, account)).some((marker) => !marker.isUploaded))
  );
}

export function createSync(study: Study, folder: CloudFolder): Sync {
  const { database, clock } = study;
  const status = createStore<SyncStatus>(() => ({
    phase: "deviceOnly",
    lastSyncAt: null,
    rejectedFileCount: 0,
    unsyncedItemCount: 0,
    canConnect: false,
  }));
  const rejects: Rejects = new Map();
  let choicesMade = 0;
  let lastRound = Promise.resolve();
  let isRoundQueued = false;

  async function attemptRound(ensureCurrent: () => void): Promise<RoundOutcome> {
    const guarded = { ...study, database: guardDatabase(database, ensureCurrent) };
    const settings = await guarded.database.read(readSyncSettings);
    status.setState({ lastSyncAt: settings.lastSyncAt });
    if (!settings.isEnabled) return { phase: "off" };

    const account = await folder.account();
    status.setState({ canConnect: account === null && folder.connect !== undefined });
    if (account === null) return { phase: "deviceOnly" };
    if (settings.account === null)
      await database.write((sql) => saveSyncAccount(sql, account), { quiet: true });
    else if (settings.account !== account) return { phase: "accountChanged" };

    // A question that is still open needs no connection to be asked again.
    const unsyncedItemCount = await meetErasures(guarded, account);
    if (unsyncedItemCount > 0) return { phase: "erasedElsewhere", unsyncedItemCount };

    status.setState({ phase: "syncing", unsyncedItemCount: 0 });
    const guardedFolder = guardFolder(folder, async () => {
      const isSameAccount = (await folder.account()) === account;
      ensureCurrent();
      if (isSameAccount) return;
      void run();
      throw new Error("The cloud account has changed.");
    });
    const outcome = await loadRound().runRound(guarded, guardedFolder, account, rejects);
    if (outcome.phase !== "upToDate") return outcome;
    const lastSyncAt = clock.now();
    await guarded.database.write((sql) => saveLastSync(sql, lastSyncAt), { quiet: true });
    return { ...outcome, lastSyncAt };
  }

  async function takeRound() {
    isRoundQueued = false;
    const choicesAtStart = choicesMade;
    const isCurrent = () => choicesMade === choicesAtStart;
    const outcome = await attemptRound(() => {
      if (!isCurrent()) throw new Error("A choice of the student's has overtaken this round.");
    }).catch((): RoundOutcome => ({ phase: "deviceOnly" }));
    if (isCurrent()) status.setState({ unsyncedItemCount: 0, ...outcome });
  }

  function run() {
    // A status listener that throws must not end every later round.
    if (!isRoundQueued) lastRound = lastRound.then(takeRound).catch(() => undefined);
    isRoundQueued = true;
    return lastRound;
  }

  /** A choice ends the round under way and starts another, without waiting on the network for either. */
  async function choose(save: () => Promise<void>) {
    choicesMade += 1;
    try {
      await save();
      const { isEnabled, lastSyncAt } = await database.read(readSyncSettings);
      status.setState({
        phase: isEnabled ? "syncing" : "off",
        lastSyncAt,
        unsyncedItemCount: 0,
        rejectedFileCount: 0,
      });
    } finally {
      void run();
    }
  }

  return {
    service: folder.service,
    status,
    run,
    hasPendingUploads: () => database.read(hasPendingUploads),
    setEnabled: (on) => choose(() => database.write((sql) => saveSyncSwitch(sql, on))),
    resolveErase: (keepNewWork) => choose(() => settleAsAnswered(study, keepNewWork)),
    eraseEverything: () => choose(() => eraseHere(study)),

    async connect() {
      if (await folder.connect?.()) void run();
    },

    async joinNewAccount() {
      const account = await folder.account();
      const join = async (sql: Sql) => {
        if (account === null || account === (await readSyncSettings(sql)).account) return;
        await saveSyncAccount(sql, account);
        await saveLastSync(sql, null);
        await queueAllAfresh(sql);
      };
      await choose(() => database.write(join));
    },
  };
}
