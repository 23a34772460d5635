import { chunked } from "@/rules/collections";
import { queueForSync } from "@/storage/outbox";
import { addCopies, forgetCopies, listSyncFiles, putSyncFile } from "@/storage/sync-files";
import { addressOf, findChanges, pathOf, putChanges, type Change } from "@/storage/sync-rows";
import { quietCommand, rescore, type Study, type Turn } from "@/study/study";
import type { BatchStore, StoredBatch } from "./batch-store";
import { compareVersions } from "./precedence";
import { refreshScreens } from "./refresh-screens";
import { closeOvertakenDrafts, reopenQuestions, spareFor } from "./twins";

/** A tap waits behind one turn at most. */
const ROWS_PER_TURN = 150;

/** `stored` won over what was here; `latest` adds those that were here already. */
async function keepWinners(turn: Turn, incoming: Change[]): Promise<{ stored: Change[]; latest: Change[] }> {
  const { sql, catalog } = turn;
  const held = new Map((await findChanges(sql, incoming.map(addressOf))).map((ours) => [pathOf(ours), ours]));
  const stored: Change[] = [];
  const latest: Change[] = [];
  const spares: Change[] = [];
  for (const theirs of incoming) {
    const ours = held.get(pathOf(theirs));
    const lead = ours ? compareVersions(theirs, ours) : 1;
    if (ours) spares.push(...(lead > 0 ? spareFor(ours, theirs) : spareFor(theirs, ours)));
    if (lead >= 0) latest.push(theirs);
    if (lead > 0) {
      stored.push(theirs);
      held.set(pathOf(theirs), theirs);
    }
  }

  await putChanges(sql, stored);
  await forgetCopies(sql, stored.map(addressOf));
  const answered = stored.flatMap(({ table, row }) => (table === "responses" ? row.questionId : []));
  if (answered.length > 0) await rescore(sql, catalog, [...new Set(answered)]);
  if (spares.length > 0) {
    const made = (await keepWinners(turn, spares)).stored.map(addressOf);
    for (const { tableName, rowKey } of made) await queueForSync(sql, tableName, [rowKey]);
    stored.push(...spares);
  }
  return { stored, latest };
}

/** Resolves to whether anything changed. */
const mergePart = quietCommand(async (turn, batch: StoredBatch, part: Change[], isLast: boolean) => {
  const { name, size, uploaded, deviceId } = batch;
  const closedDrafts = await closeOvertakenDrafts(turn, part);
  const { stored, latest } = await keepWinners(turn, part);
  await reopenQuestions(turn, stored);
  const isOwn = deviceId === turn.deviceId;
  await putSyncFile(turn.sql, { name, size, isOwn, isUploaded: uploaded, isApplied: isLast });
  await addCopies(turn.sql, name, latest.map(addressOf));
  return closedDrafts || stored.length > 0;
});

/** Merges every batch that is new here. Resolves to how many have yet to be downloaded. */
export async function receiveWork(study: Study, store: BatchStore): Promise<number> {
  const files = await study.database.read(listSyncFiles);
  const applied = new Set(files.flatMap((file) => (file.isApplied ? file.name : [])));
  let hasChanged = false;
  try {
    return await store.pull(applied, async (batch) => {
      const parts = chunked(batch.changes, ROWS_PER_TURN);
      for (const part of parts) {
        if (await mergePart(study, batch, part, part === parts.at(-1))) hasChanged = true;
      }
    });
  } finally {
    if (hasChanged) await refreshScreens(study);
  }
}
