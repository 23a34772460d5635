import { groupBy, sumOf } from "@/rules/collections";
import { pathAt, pathOf, type Change, type RowAddress } from "@/storage/sync-rows";
import type { Study } from "@/study/study";
import type { CloudFile } from "./cloud/cloud-folder";
import { decodeBatch, encodeBatch, type Batch } from "./file-format";
import {
  BATCH_KINDS,
  batchName,
  FULL_SIZE,
  isOfKind,
  roleOf,
  type BatchKind,
  type Era,
  type FileRole,
} from "./file-names";
import type { FolderVisit } from "./folder-visit";

export interface StoredBatch extends Batch {
  name: string;
  size: number;
  uploaded: boolean;
}

/** Batches are handed over one by one, so that a round that is cut short keeps its progress. */
type OnBatch = (batch: StoredBatch) => Promise<void>;

/** The student's work in the cloud, whichever service holds it. */
export interface BatchStore {
  push(changes: Change[], onSent: OnBatch): Promise<void>;
  /** `since` names the files already applied. Resolves to how many others have yet to be downloaded. */
  pull(since: ReadonlySet<string>, onArrival: OnBatch): Promise<number>;
  /** What the folder holds. */
  status(): Promise<Record<FileRole, CloudFile[]>>;
}

/** A response travels behind its attempt, so that no device has one without the other. */
export const escortOf = ({ table, row }: Change): RowAddress[] =>
  table === "responses" ? [{ tableName: "attempts", rowKey: row.attemptId }] : [];

function split(changes: Change[], fullSize: number): Change[][] {
  const entries = new Map(
    changes.map((change) => [pathOf(change), { change, size: JSON.stringify(change).length }]),
  );
  const batches: Set<Change>[] = [];
  let room = 0;
  for (const entry of entries.values()) {
    if (batches.some((batch) => batch.has(entry.change))) continue;
    const party = [...escortOf(entry.change).flatMap((address) => entries.get(pathAt(address)) ?? []), entry];
    const addedSize = () => sumOf(party, ({ change, size }) => (batches.at(-1)?.has(change) ? 0 : size));
    if (addedSize() > room) {
      batches.push(new Set());
      room = fullSize;
    }
    room -= addedSize();
    for (const { change } of party) batches.at(-1)?.add(change);
  }
  return batches.map((batch) => [...batch]);
}

const kindOf = (change: Change): BatchKind => (change.table === "drawings" ? "ink" : "work");

export function openBatchStore(
  visit: FolderVisit,
  era: Era,
  { deviceId, newId }: Pick<Study, "deviceId" | "newId">,
): BatchStore {
  async function status() {
    const files: Record<FileRole, CloudFile[]> = {
      marker: [],
      current: [],
      erased: [],
      early: [],
      unusable: [],
    };
    for (const file of await visit.list()) files[roleOf(file.name, era)].push(file);
    return files;
  }

  return {
    status,

    async push(all, onSent) {
      const byKind = groupBy(all, kindOf);
      for (const kind of BATCH_KINDS) {
        for (const changes of split(byKind.get(kind) ?? [], FULL_SIZE[kind])) {
          const name = batchName(kind, era, newId());
          const text = encodeBatch({ deviceId, changes });
          await visit.write(name, text);
          await onSent({ name, size: text.length, uploaded: false, deviceId, changes });
        }
      }
    },

    async pull(since, onArrival) {
      const inkLast = (file: CloudFile) => Number(isOfKind(file.name, "ink"));
      const fresh = (await status()).current
        .filter((file) => !since.has(file.name))
        .sort((a, b) => inkLast(a) - inkLast(b));
      return visit.download(fresh, decodeBatch, (file, batch) => onArrival({ ...file, ...batch }));
    },
  };
}
