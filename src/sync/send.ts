import { sumOf } from "@/rules/collections";
import type { Database, Sql } from "@/storage/database";
import { addCopies, forgetCopies, putSyncFile } from "@/storage/sync-files";
import {
  addressOf,
  findChanges,
  outboxAfter,
  pathAt,
  pathOf,
  unqueue,
  type Change,
} from "@/storage/sync-rows";
import { escortOf, type BatchStore } from "./batch-store";

const ENTRIES_PER_TURN = 100;

/** Bounds the memory that a long backlog takes. */
const LOAD_SIZE = 4_000_000;

async function takePage(sql: Sql, afterSequence: number) {
  const entries = await outboxAfter(sql, afterSequence, ENTRIES_PER_TURN);
  const lastSequence = entries.at(-1)?.sequence;
  if (lastSequence === undefined) return null;
  const changes = await findChanges(sql, entries);
  const found = new Set(changes.map(pathOf));
  const clearedInk = entries.filter((entry) => !found.has(pathAt(entry)));
  await unqueue(sql, clearedInk, lastSequence);
  await forgetCopies(sql, clearedInk);
  return { lastSequence, changes: [...changes, ...(await findChanges(sql, changes.flatMap(escortOf)))] };
}

/** The latest version of each row at the head of the outbox. */
async function takeLoad(database: Database) {
  const changes = new Map<string, Change>();
  let [lastSequence, size] = [0, 0];
  while (size < LOAD_SIZE) {
    const page = await database.write((sql) => takePage(sql, lastSequence), { quiet: true });
    if (!page) return { changes: [...changes.values()], lastSequence, isLast: true };
    for (const change of page.changes) changes.set(pathOf(change), change);
    lastSequence = page.lastSequence;
    size += sumOf(page.changes, (change) => JSON.stringify(change).length);
  }
  return { changes: [...changes.values()], lastSequence, isLast: false };
}

/** A row leaves the outbox in the same transaction that records the file which holds it. */
export async function sendWork(database: Database, store: BatchStore): Promise<void> {
  while (true) {
    const load = await takeLoad(database);
    await store.push(load.changes, ({ name, size, changes }) => {
      const sent = changes.map(addressOf);
      const record = async (sql: Sql) => {
        await putSyncFile(sql, { name, size, isOwn: true, isApplied: true, isUploaded: false });
        await forgetCopies(sql, sent);
        await addCopies(sql, name, sent);
        await unqueue(sql, sent, load.lastSequence);
      };
      return database.write(record, { quiet: true });
    });
    if (load.isLast) return;
  }
}
