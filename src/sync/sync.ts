import type { StoreApi } from "zustand/vanilla";
import type { CloudFolder } from "./cloud/cloud-folder";

export interface SyncStatus {
  phase: "deviceOnly" | "off" | "syncing" | "waiting" | "upToDate" | "accountChanged" | "erasedElsewhere";
  lastSyncAt: number | null;
  /** Files that could not be used. */
  setAside: number;
  /** In "erasedElsewhere": responses made here that the deleting device never had. */
  strandedAnswers: number;
  /** The folder can be connected, and has no account yet. */
  canConnect: boolean;
}

export interface Sync {
  service: CloudFolder["service"];
  status: StoreApi<SyncStatus>;
  /** Pulls, merges and pushes. Never rejects; calls that overlap share one more round. */
  run(): Promise<void>;
  hasUnsentWork(): Promise<boolean>;
  setEnabled(on: boolean): Promise<void>;
  connect(): Promise<void>;
  /** The student's yes in "accountChanged". */
  joinNewAccount(): Promise<void>;
  /** The student's answer in "erasedElsewhere". */
  resolveErase(keepNewWork: boolean): Promise<void>;
  /** "Delete all my data". Resolves once this device is clear; the cloud follows now or at the next connection. */
  eraseEverything(): Promise<void>;
}
