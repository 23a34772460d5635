import type { Database } from "@/storage/database";
import {
  deleteSyncFile,
  enqueueRowsOfFile,
  invalidateSyncFile,
  listSyncFiles,
  updateSyncFile,
} from "@/storage/sync-files";
import { hasQueuedRows } from "@/storage/sync-rows";
import type { BatchStore } from "./batch-store";
import type { CloudSession } from "./cloud-session";
import { BATCH_KINDS, isBatchOfKind } from "./file-names";
import { isFileComplete, TARGET_BATCH_BYTES } from "./file-sizes";
import { writeWithoutNotifying } from "./transactions";

/** The number of small batches of one kind at which a device compacts them. */
export const COMPACTION_THRESHOLD = 24;

/** The number of cycles to wait for a missing file that may still appear in the listing. */
const MAX_MISSING_CYCLES = 4;

/** Joins the local file records with the cloud listing. */
async function listFileStates(database: Database, store: BatchStore) {
  const listedByName = new Map((await store.status()).current.map((file) => [file.name, file]));
  return (await database.read(listSyncFiles)).map((file) => {
    const listedFile = listedByName.get(file.name);
    const isComplete = isFileComplete(listedFile, file.size);
    return {
      ...file,
      isListed: listedFile !== undefined,
      isComplete,
      isConfirmed: isComplete && listedFile?.uploaded === true,
    };
  });
}

/** Enqueues the rows whose only file is missing or truncated. A missing file never deletes a row. */
export async function recoverMissingFiles(
  database: Database,
  store: BatchStore,
  hasPendingDownloads: boolean,
): Promise<void> {
  for (const file of await listFileStates(database, store)) {
    if (file.isComplete || (file.isSuperseded && file.isListed)) continue;
    // A listing can lag behind an upload, and a pending download may be the compacted replacement of this file.
    const shouldWait =
      !file.isSuperseded &&
      (!file.isUploaded || hasPendingDownloads) &&
      file.missingCount < MAX_MISSING_CYCLES;
    await writeWithoutNotifying(database, (sql) => {
      if (shouldWait) return updateSyncFile(sql, file.id, { missingCount: file.missingCount + 1 });
      return file.isListed ? invalidateSyncFile(sql, file.id) : deleteSyncFile(sql, file.id);
    });
  }
}

/** Enqueues the rows of this device's small files. Skipped when the outbox is empty, so an idle sync uploads nothing. */
export async function scheduleCompaction(database: Database): Promise<void> {
  if (!(await database.read(hasQueuedRows))) return;
  const ownFiles = (await database.read(listSyncFiles)).filter(
    (file) => file.isOwn && file.isUploaded && !file.isSuperseded,
  );
  for (const kind of BATCH_KINDS) {
    const smallFiles = ownFiles.filter(
      (file) => isBatchOfKind(file.name, kind) && file.size < TARGET_BATCH_BYTES[kind] / 2,
    );
    if (smallFiles.length < COMPACTION_THRESHOLD) continue;
    for (const file of smallFiles)
      await writeWithoutNotifying(database, (sql) => enqueueRowsOfFile(sql, file.id));
  }
}

/** Records which files the listing confirms. Returns whether every written row is in the cloud. */
export async function confirmUploads(database: Database, store: BatchStore): Promise<boolean> {
  const files = await listFileStates(database, store);
  for (const file of files) {
    if (!file.isConfirmed || (file.isUploaded && file.missingCount === 0)) continue;
    await writeWithoutNotifying(database, (sql) =>
      updateSyncFile(sql, file.id, { isUploaded: true, missingCount: 0 }),
    );
  }
  return files.every((file) => file.isConfirmed || file.isSuperseded);
}

/** Call only after `confirmUploads` returns true: until then a superseded file may be a row's only cloud copy. */
export async function removeSupersededFiles(database: Database, session: CloudSession): Promise<void> {
  const files = (await database.read(listSyncFiles)).filter(
    (file) => file.isOwn && file.isApplied && file.isSuperseded,
  );
  await session.removeFiles(files, (file) =>
    writeWithoutNotifying(database, (sql) => deleteSyncFile(sql, file.id)),
  );
}
