import type { Database, Sql } from "@/storage/database";
import {
  forgetSyncFile,
  giveUpOnFile,
  listSyncFiles,
  queueRowsOfFile,
  updateSyncFile,
} from "@/storage/sync-files";
import { hasQueuedRows } from "@/storage/sync-rows";
import type { BatchStore } from "./batch-store";
import { BATCH_KINDS, FULL_SIZE, isOfKind } from "./file-names";
import { isWhole, type FolderVisit } from "./folder-visit";

/** How many small batches of one kind a device leaves before it folds them. */
export const FOLD_AT = 24;

/** How many rounds a missing file is waited for, when there is reason to wait. */
export const PATIENCE = 4;

const quietly = (database: Database, work: (sql: Sql) => Promise<void>) =>
  database.write(work, { quiet: true });

/** The files that this device knows, beside what the folder shows of them. */
async function compareFiles(database: Database, store: BatchStore) {
  const listing = new Map((await store.status()).current.map((file) => [file.name, file]));
  return (await database.read(listSyncFiles)).map((file) => {
    const listed = listing.get(file.name);
    const isIntact = isWhole(listed, file.size);
    return {
      ...file,
      isListed: listed !== undefined,
      isIntact,
      isSafe: isIntact && listed?.uploaded === true,
    };
  });
}

/** Absence is not deletion: rows whose only file has gone, or was cut off, are queued again. */
export async function replaceLostFiles(
  database: Database,
  store: BatchStore,
  isMoreComing: boolean,
): Promise<void> {
  for (const file of await compareFiles(database, store)) {
    if (file.isIntact || (file.isSpent && file.isListed)) continue;
    // Listings lag behind uploads, and a file that is on its way may be the fold of this one.
    const mayTurnUp = !file.isSpent && (!file.isUploaded || isMoreComing) && file.missingCount < PATIENCE;
    await quietly(database, (sql) => {
      if (mayTurnUp) return updateSyncFile(sql, file.id, { missingCount: file.missingCount + 1 });
      return file.isListed ? giveUpOnFile(sql, file.id) : forgetSyncFile(sql, file.id);
    });
  }
}

/** Folding rides along with a push, so an idle round writes nothing. */
export async function foldSmallFiles(database: Database): Promise<void> {
  if (!(await database.read(hasQueuedRows))) return;
  const own = (await database.read(listSyncFiles)).filter(
    (file) => file.isOwn && file.isUploaded && !file.isSpent,
  );
  for (const kind of BATCH_KINDS) {
    const small = own.filter((file) => isOfKind(file.name, kind) && file.size < FULL_SIZE[kind] / 2);
    if (small.length < FOLD_AT) continue;
    for (const file of small) await quietly(database, (sql) => queueRowsOfFile(sql, file.id));
  }
}

/** Resolves to whether every row that was sent is in the cloud. */
export async function confirmUploads(database: Database, store: BatchStore): Promise<boolean> {
  const files = await compareFiles(database, store);
  for (const file of files) {
    if (!file.isSafe || (file.isUploaded && file.missingCount === 0)) continue;
    await quietly(database, (sql) => updateSyncFile(sql, file.id, { isUploaded: true, missingCount: 0 }));
  }
  return files.every((file) => file.isSafe || file.isSpent);
}

/** Only for when uploads are confirmed: until then a spent file may hold the cloud's only copy of a row. */
export async function removeSpentFiles(database: Database, visit: FolderVisit): Promise<void> {
  const spent = (await database.read(listSyncFiles)).filter(
    (file) => file.isOwn && file.isApplied && file.isSpent,
  );
  await visit.remove(spent, (file) => quietly(database, (sql) => forgetSyncFile(sql, file.id)));
}
