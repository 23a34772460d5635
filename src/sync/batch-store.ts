import { groupBy, sumOf } from "@/rules/collections";
import { formatRowRef, getChangeKey, type Change, type RowRef } from "@/storage/sync-rows";
import type { Study } from "@/study/study";
import type { CloudSession } from "./cloud-session";
import type { CloudFile } from "./cloud/cloud-folder";
import { decodeBatch, encodeBatch, type Batch } from "./file-format";
import {
  BATCH_KINDS,
  classifyFile,
  formatBatchName,
  isBatchOfKind,
  type BatchKind,
  type Epoch,
  type FileCategory,
} from "./file-names";
import { getByteLength, TARGET_BATCH_BYTES } from "./file-sizes";

export interface StoredBatch extends Batch {
  name: string;
  size: number;
  uploaded: boolean;
}

/** Called once per batch, so that an interrupted cycle keeps its progress. */
type BatchCallback = (batch: StoredBatch) => Promise<void>;

/** The service-independent interface to the synced rows in the cloud. */
export interface BatchStore {
  push(changes: Change[], onWritten: BatchCallback): Promise<void>;
  /** `since` is the set of applied file names. Returns the number of files that are not downloaded yet. */
  pull(since: ReadonlySet<string>, onDownloaded: BatchCallback): Promise<number>;
  /** Returns the listed files by category. */
  status(): Promise<Record<FileCategory, CloudFile[]>>;
}

/** The rows that must precede `change` in its batch, so that no device stores a response without its attempt. */
export const getDependencies = (change: Change): RowRef[] =>
  change.table === "responses" ? [{ tableName: "attempts", rowKey: change.row.attemptId }] : [];

export const getTotalBytes = (changes: Change[]): number =>
  sumOf(changes, (change) => getByteLength(JSON.stringify(change)));

const getBatchKind = (change: Change): BatchKind => (change.table === "drawings" ? "ink" : "work");

function splitIntoBatches(changes: Change[], targetBytes: number): Change[][] {
  const changesByKey = new Map(changes.map((change) => [getChangeKey(change), change]));
  const batches: Change[][] = [];
  let batch = new Set<Change>();
  let batchBytes = 0;
  for (const change of changes) {
    const dependencies = getDependencies(change).flatMap((ref) => changesByKey.get(formatRowRef(ref)) ?? []);
    const group = [...dependencies, change];
    batchBytes += getTotalBytes(group.filter((member) => !batch.has(member)));
    if (batchBytes > targetBytes && batch.size > 0) {
      batches.push([...batch]);
      batch = new Set();
      batchBytes = getTotalBytes(group);
    }
    for (const member of group) batch.add(member);
  }
  return batch.size > 0 ? [...batches, [...batch]] : batches;
}

export function createBatchStore(
  session: CloudSession,
  epoch: Epoch,
  { deviceId, newId }: Pick<Study, "deviceId" | "newId">,
): BatchStore {
  async function listFilesByCategory() {
    const files: Record<FileCategory, CloudFile[]> = {
      marker: [],
      current: [],
      erased: [],
      laterEpoch: [],
      unsupported: [],
    };
    for (const file of await session.listFiles()) files[classifyFile(file.name, epoch)].push(file);
    return files;
  }

  return {
    status: listFilesByCategory,

    async push(allChanges, onWritten) {
      const changesByKind = groupBy(allChanges, getBatchKind);
      for (const kind of BATCH_KINDS) {
        for (const changes of splitIntoBatches(changesByKind.get(kind) ?? [], TARGET_BATCH_BYTES[kind])) {
          const name = formatBatchName(kind, epoch, newId());
          const text = encodeBatch({ deviceId, changes });
          await session.writeFile(name, text);
          await onWritten({ name, size: getByteLength(text), uploaded: false, deviceId, changes });
        }
      }
    },

    async pull(since, onDownloaded) {
      const newFiles = (await listFilesByCategory()).current.filter((file) => !since.has(file.name));
      const isInk = (file: CloudFile) => isBatchOfKind(file.name, "ink");
      // Ink is downloaded last because it is large and no score depends on it.
      const orderedFiles = [...newFiles.filter((file) => !isInk(file)), ...newFiles.filter(isInk)];
      return session.downloadFiles(orderedFiles, decodeBatch, (file, batch) =>
        onDownloaded({ ...file, ...batch }),
      );
    },
  };
}
