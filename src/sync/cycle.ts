import { listMarkers } from "@/storage/sync-markers";
import { hasQueuedRows } from "@/storage/sync-rows";
import type { Study } from "@/study/study";
import { createBatchStore } from "./batch-store";
import { createCloudSession, type RejectionCache } from "./cloud-session";
import type { CloudFolder } from "./cloud/cloud-folder";
import { tryApplyPendingMarkers } from "./erasure";
import {
  confirmUploads,
  recoverMissingFiles,
  removeSupersededFiles,
  scheduleCompaction,
} from "./file-maintenance";
import { computeEpoch } from "./file-names";
import { downloadMarkers, uploadMarkers } from "./markers";
import { mergeNewBatches } from "./merge";
import type { SyncStatus } from "./sync";
import { uploadOutbox } from "./upload";

export type CycleResult = Pick<SyncStatus, "phase"> & Partial<SyncStatus>;

interface CycleOptions {
  study: Study;
  cloudFolder: CloudFolder;
  account: string;
  rejectionCache: RejectionCache;
  /** Called for each change to student data. The cycle itself notifies no database listener. */
  onDataChanged(): void;
}

/** Runs one pull, merge and push. It can be interrupted between any two steps; the next cycle resumes. */
export async function runSyncCycle(options: CycleOptions): Promise<CycleResult> {
  const { study, cloudFolder, account, rejectionCache, onDataChanged } = options;
  const { database } = study;
  const session = createCloudSession(cloudFolder, rejectionCache);

  // Markers are applied first, so that deleted rows are not uploaded again.
  if ((await downloadMarkers(database, session, account)) > 0) return { phase: "waiting" };
  const hasRejectedMarker = session.getRejectedCount() > 0;
  const unsyncedItemCount = await tryApplyPendingMarkers(study, account, onDataChanged);
  if (unsyncedItemCount > 0) return { phase: "erasedElsewhere", unsyncedItemCount };

  const markers = await database.read((sql) => listMarkers(sql, account));
  const store = createBatchStore(session, computeEpoch(markers.map((marker) => marker.name)), study);
  const files = await store.status();
  // In a full account the first marker upload fails, so it is repeated after the erased files are removed.
  await uploadMarkers(database, session, account).catch(() => undefined);
  const pendingRemovalCount = await session.removeFiles(files.erased);
  const areMarkersUploaded = await uploadMarkers(database, session, account);

  const pendingBatchCount = await mergeNewBatches(study, store, onDataChanged);
  const hasPendingDownloads = pendingBatchCount > 0 || (files.laterEpoch.length > 0 && !hasRejectedMarker);
  await recoverMissingFiles(database, store, hasPendingDownloads || hasRejectedMarker);
  await scheduleCompaction(database);
  await uploadOutbox(database, store);
  const areBatchesUploaded = await confirmUploads(database, store);
  if (areBatchesUploaded) await removeSupersededFiles(database, session);

  const isUpToDate =
    areMarkersUploaded &&
    areBatchesUploaded &&
    pendingRemovalCount === 0 &&
    !hasPendingDownloads &&
    !(await database.read(hasQueuedRows));
  return {
    phase: isUpToDate ? "upToDate" : "waiting",
    rejectedFileCount: session.getRejectedCount() + files.unsupported.length,
  };
}
