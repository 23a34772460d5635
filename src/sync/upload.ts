import type { Database, Sql } from "@/storage/database";
import { addRowCopies, deleteRowCopies, putSyncFile } from "@/storage/sync-files";
import {
  dequeueRows,
  findChanges,
  formatRowRef,
  getChangeKey,
  getRowRef,
  readOutbox,
  type Change,
} from "@/storage/sync-rows";
import { getDependencies, getTotalBytes, type BatchStore, type StoredBatch } from "./batch-store";
import { writeWithoutNotifying } from "./transactions";

const OUTBOX_PAGE_SIZE = 100;

/** Limits the memory used by a large outbox. */
const MAX_BUFFER_BYTES = 4_000_000;

async function loadOutboxPage(sql: Sql, afterSequence: number) {
  const entries = await readOutbox(sql, afterSequence, OUTBOX_PAGE_SIZE);
  const lastSequence = entries.at(-1)?.sequence;
  if (lastSequence === undefined) return null;
  const changes = await findChanges(sql, entries);
  const foundKeys = new Set(changes.map(getChangeKey));
  // A drawing can be cleared after it was enqueued.
  const staleEntries = entries.filter((entry) => !foundKeys.has(formatRowRef(entry)));
  await dequeueRows(sql, staleEntries, lastSequence);
  await deleteRowCopies(sql, staleEntries);
  const dependencies = await findChanges(sql, changes.flatMap(getDependencies));
  return { lastSequence, changes: [...changes, ...dependencies] };
}

/** Loads the latest version of the oldest enqueued rows, up to about `MAX_BUFFER_BYTES`. */
async function loadQueuedChanges(database: Database) {
  const changesByKey = new Map<string, Change>();
  let lastSequence = 0;
  let bufferBytes = 0;
  while (bufferBytes < MAX_BUFFER_BYTES) {
    const page = await writeWithoutNotifying(database, (sql) => loadOutboxPage(sql, lastSequence));
    if (!page) break;
    for (const change of page.changes) changesByKey.set(getChangeKey(change), change);
    lastSequence = page.lastSequence;
    bufferBytes += getTotalBytes(page.changes);
  }
  return { changes: [...changesByKey.values()], lastSequence, hasMore: bufferBytes >= MAX_BUFFER_BYTES };
}

async function recordWrittenBatch(sql: Sql, { name, size, changes }: StoredBatch, lastSequence: number) {
  const refs = changes.map(getRowRef);
  await putSyncFile(sql, { name, size, isOwn: true, isApplied: true, isUploaded: false });
  await deleteRowCopies(sql, refs);
  await addRowCopies(sql, name, refs);
  await dequeueRows(sql, refs, lastSequence);
}

/** A row leaves the outbox in the same transaction that records the file containing it. */
export async function uploadOutbox(database: Database, store: BatchStore): Promise<void> {
  while (true) {
    const { changes, lastSequence, hasMore } = await loadQueuedChanges(database);
    await store.push(changes, (batch) =>
      writeWithoutNotifying(database, (sql) => recordWrittenBatch(sql, batch, lastSequence)),
    );
    if (!hasMore) return;
  }
}
