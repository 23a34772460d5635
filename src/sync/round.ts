import { listMarkers } from "@/storage/sync-markers";
import { hasQueuedRows } from "@/storage/sync-rows";
import type { Study } from "@/study/study";
import { openBatchStore } from "./batch-store";
import type { CloudFolder } from "./cloud/cloud-folder";
import { meetErasures } from "./erasure";
import { eraOf } from "./file-names";
import { visitFolder, type Rejects } from "./folder-visit";
import { receiveMarkers, sendMarkers } from "./markers";
import { receiveWork } from "./merge";
import { sendWork } from "./send";
import type { SyncStatus } from "./sync";
import { confirmUploads, foldSmallFiles, removeSpentFiles, replaceLostFiles } from "./upkeep";

export type RoundOutcome = Pick<SyncStatus, "phase"> & Partial<SyncStatus>;

/** One pull, merge and push. It can be cut short between any two steps, and the next one carries on. */
export async function runRound(
  study: Study,
  folder: CloudFolder,
  account: string,
  rejects: Rejects,
): Promise<RoundOutcome> {
  const { database } = study;
  const visit = visitFolder(folder, rejects);

  // Deletions come first: until they are carried out, nothing here is known to be wanted.
  if ((await receiveMarkers(database, visit, account)) > 0) return { phase: "waiting" };
  const hasUnusableMarker = visit.rejectedFileCount.size > 0;
  const unsyncedItemCount = await meetErasures(study, account);
  if (unsyncedItemCount > 0) return { phase: "erasedElsewhere", unsyncedItemCount };

  const markers = await database.read((sql) => listMarkers(sql, account));
  const store = openBatchStore(visit, eraOf(markers.map((marker) => marker.name)), study);
  const { erased, early, unusable } = await store.status();
  // A full account has no room for a marker until the erased files have gone.
  const [markersSent] = await Promise.allSettled([sendMarkers(database, visit, account)]);
  const unremoved = await visit.remove(erased);
  const areMarkersSafe =
    markersSent.status === "fulfilled" ? markersSent.value : await sendMarkers(database, visit, account);

  const isMoreComing = (await receiveWork(study, store)) > 0 || (early.length > 0 && !hasUnusableMarker);
  await replaceLostFiles(database, store, isMoreComing || hasUnusableMarker);
  await foldSmallFiles(database);
  await sendWork(database, store);
  const isWorkSafe = await confirmUploads(database, store);
  if (isWorkSafe) await removeSpentFiles(database, visit);

  const isDone =
    areMarkersSafe && isWorkSafe && unremoved === 0 && !isMoreComing && !(await database.read(hasQueuedRows));
  return {
    phase: isDone ? "upToDate" : "waiting",
    rejectedFileCount: visit.rejectedFileCount.size + unusable.length,
  };
}
