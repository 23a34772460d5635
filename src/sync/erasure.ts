import { eraseWork, type RetainedKeys } from "@/storage/erase";
import { findProfile } from "@/storage/plans";
import { refreshStandings } from "@/storage/standings";
import { enqueueAllRows, listSyncFiles } from "@/storage/sync-files";
import { addMarker, listMarkers, readItemHashes, setMarkersApplied } from "@/storage/sync-markers";
import { putChanges } from "@/storage/sync-rows";
import { readSyncSettings, saveLastSyncAt } from "@/storage/sync-settings";
import { ownOpenAttempts } from "@/study/own-attempts";
import { command, quietCommand, type UseCaseContext } from "@/study/study";
import { createMissingDraft } from "./draft-conflicts";
import { formatMarkerName } from "./file-names";
import { splitHashes } from "./hash";
import { computeItemHashes, findUnsyncedWork, type UnsyncedWork } from "./unsynced-work";

/**
 * Erases the local data and stores a marker for upload. With sync disabled or no linked account it stores
 * no marker, because the cloud data may belong to a sibling.
 */
export const eraseLocalData = command(async ({ sql, newId }) => {
  const { isEnabled, account } = await readSyncSettings(sql);
  if (isEnabled && account !== null) {
    const itemHashes = await computeItemHashes(sql);
    const name = formatMarkerName(newId());
    await addMarker(sql, { account, name, itemHashes, isApplied: true, isUploaded: false });
  }
  await eraseWork(sql);
  await saveLastSyncAt(sql, null);
});

/** Returns null when `account` has no unapplied marker. */
async function compareWithPendingMarkers(
  context: UseCaseContext,
  account: string,
): Promise<UnsyncedWork | null> {
  const pendingMarkers = (await listMarkers(context.sql, account)).filter((marker) => !marker.isApplied);
  if (pendingMarkers.length === 0) return null;
  let itemHashes = "";
  for (const marker of pendingMarkers) itemHashes += await readItemHashes(context.sql, marker);
  return findUnsyncedWork(context, new Set(splitHashes(itemHashes)));
}

async function eraseAllExcept(context: UseCaseContext, retainedKeys: RetainedKeys): Promise<void> {
  const { sql, now, deviceId } = context;
  const profile = await findProfile(sql);
  await eraseWork(sql, retainedKeys);
  await refreshStandings(sql, retainedKeys.sightings ?? []);
  for (const attempt of await ownOpenAttempts(context)) await createMissingDraft(context, attempt);
  if (!profile) return;
  // The retained work needs a profile. The minimum `updatedAt` lets any onboarding after the deletion win.
  const row = { ...profile, createdAt: now, updatedAt: Number.MIN_SAFE_INTEGER, deviceId };
  await putChanges(sql, [{ table: "profiles", row }]);
}

async function applyMarkers(
  context: UseCaseContext,
  account: string,
  { retainedKeys }: UnsyncedWork,
  keepNewWork: boolean,
) {
  if (keepNewWork) {
    if (retainedKeys !== "all") await eraseAllExcept(context, retainedKeys);
    await enqueueAllRows(context.sql);
  } else {
    await eraseWork(context.sql);
  }
  await setMarkersApplied(context.sql, account);
}

/** Applies the pending markers with the student's decision. */
export const resolvePendingMarkers = command(async (context, keepNewWork: boolean) => {
  const { account } = await readSyncSettings(context.sql);
  if (account === null) return;
  const unsyncedWork = await compareWithPendingMarkers(context, account);
  if (unsyncedWork) await applyMarkers(context, account, unsyncedWork, keepNewWork);
});

/**
 * Applies the pending markers unless the student must decide first. Returns the number of unsynced items
 * that need a decision, or 0 when no marker remains pending.
 */
export const tryApplyPendingMarkers = quietCommand(
  async (context, account: string, onDataChanged: () => void) => {
    const unsyncedWork = await compareWithPendingMarkers(context, account);
    if (!unsyncedWork) return 0;
    const isDisjoint = unsyncedWork.retainedKeys === "all";
    // Data that has never been in this account cannot be the target of the deletion.
    const isFirstSync = isDisjoint && !(await listSyncFiles(context.sql)).some((file) => file.isUploaded);
    if (unsyncedWork.itemCount > 0 && !isFirstSync) return unsyncedWork.itemCount;
    await applyMarkers(context, account, unsyncedWork, isDisjoint);
    if (!isDisjoint) onDataChanged();
    return 0;
  },
);
