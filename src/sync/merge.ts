import { chunked } from "@/rules/collections";
import { addRowCopies, deleteRowCopies, listSyncFiles, putSyncFile } from "@/storage/sync-files";
import {
  enqueueRows,
  findChanges,
  getChangeKey,
  getRowRef,
  putChanges,
  type Change,
} from "@/storage/sync-rows";
import { quietCommand, rescore, type Study, type UseCaseContext } from "@/study/study";
import type { BatchStore, StoredBatch } from "./batch-store";
import { createConflictCopy } from "./conflict-copies";
import { reconcileDrafts, recordConflictingDrafts } from "./draft-conflicts";
import { compareVersions } from "./precedence";

/** Limits how long a user action can wait behind sync in the database queue. */
const MAX_ROWS_PER_TRANSACTION = 150;

interface MergeResult {
  /** The changes written to the database, including conflict copies. */
  storedChanges: Change[];
  /** The remote changes that are newer than or equal to the local version. */
  currentChanges: Change[];
}

async function mergeChanges(context: UseCaseContext, remoteChanges: Change[]): Promise<MergeResult> {
  const { sql, catalog } = context;
  const localChanges = await findChanges(sql, remoteChanges.map(getRowRef));
  const localByKey = new Map(localChanges.map((change) => [getChangeKey(change), change]));
  const storedChanges: Change[] = [];
  const currentChanges: Change[] = [];
  const conflictCopies: Change[] = [];
  for (const remote of remoteChanges) {
    const key = getChangeKey(remote);
    const local = localByKey.get(key);
    const order = local ? compareVersions(remote, local) : 1;
    if (local)
      conflictCopies.push(
        ...(order > 0 ? createConflictCopy(local, remote) : createConflictCopy(remote, local)),
      );
    if (order >= 0) currentChanges.push(remote);
    if (order > 0) {
      storedChanges.push(remote);
      localByKey.set(key, remote);
    }
  }

  await putChanges(sql, storedChanges);
  await deleteRowCopies(sql, storedChanges.map(getRowRef));
  const questionIds = storedChanges.flatMap(({ table, row }) =>
    table === "responses" ? row.questionId : [],
  );
  if (questionIds.length > 0) await rescore(sql, catalog, [...new Set(questionIds)]);
  if (conflictCopies.length > 0) {
    const storedCopies = (await mergeChanges(context, conflictCopies)).storedChanges;
    await enqueueRows(sql, storedCopies.map(getRowRef));
    storedChanges.push(...storedCopies);
  }
  return { storedChanges, currentChanges };
}

/** Merges one chunk of `batch` in one transaction. Returns whether student data changed. */
const mergeChunk = quietCommand(
  async (context, batch: StoredBatch, chunk: Change[], isLastChunk: boolean) => {
    const { name, size, uploaded, deviceId } = batch;
    const hasRecordedDrafts = await recordConflictingDrafts(context, chunk);
    const { storedChanges, currentChanges } = await mergeChanges(context, chunk);
    await reconcileDrafts(context, storedChanges);
    const isOwn = deviceId === context.deviceId;
    await putSyncFile(context.sql, { name, size, isOwn, isUploaded: uploaded, isApplied: isLastChunk });
    await addRowCopies(context.sql, name, currentChanges.map(getRowRef));
    return hasRecordedDrafts || storedChanges.length > 0;
  },
);

/** Merges every batch that is not applied yet. Returns the number of files that are not downloaded yet. */
export async function mergeNewBatches(
  study: Study,
  store: BatchStore,
  onDataChanged: () => void,
): Promise<number> {
  const files = await study.database.read(listSyncFiles);
  const appliedNames = new Set(files.filter((file) => file.isApplied).map((file) => file.name));
  return store.pull(appliedNames, async (batch) => {
    const chunks = chunked(batch.changes, MAX_ROWS_PER_TRANSACTION);
    for (const chunk of chunks) {
      if (await mergeChunk(study, batch, chunk, chunk === chunks.at(-1))) onDataChanged();
    }
  });
}
