import { eraseWork, eraseWorkExcept, queueAllAfresh, type KeptWork } from "@/storage/erase";
import { findProfile } from "@/storage/plans";
import { refreshStandings } from "@/storage/standings";
import { listSyncFiles } from "@/storage/sync-files";
import { addMarker, settleMarkers } from "@/storage/sync-markers";
import { putChanges } from "@/storage/sync-rows";
import { readSyncSettings, saveLastSync } from "@/storage/sync-settings";
import { command, quietCommand, type Study, type Turn } from "@/study/study";
import { markerName } from "./file-names";
import { refreshScreens } from "./refresh-screens";
import { findStranded, fingerprintWork, type Stranded } from "./stranded";

/** With sync off, or before any account, the cloud may hold a sibling's work: only this device is cleared. */
export const eraseHere = command(async ({ sql, newId }) => {
  const { isEnabled, account } = await readSyncSettings(sql);
  if (isEnabled && account !== null) {
    const had = await fingerprintWork(sql);
    await addMarker(sql, {
      account,
      name: markerName(newId()),
      itemHashes: had,
      isApplied: true,
      isUploaded: false,
    });
  }
  await eraseWork(sql);
  await saveLastSync(sql, null);
});

async function keepOnly({ sql, now, deviceId }: Turn, kept: KeptWork): Promise<void> {
  await eraseWorkExcept(sql, kept);
  await refreshStandings(sql, kept.seenQuestionIds);
  const profile = await findProfile(sql);
  if (!profile) return;
  // The kept work needs a level and a date, but they must give way to any onboarding since the deletion.
  const row = { ...profile, createdAt: now, updatedAt: Number.MIN_SAFE_INTEGER, deviceId };
  await putChanges(sql, [{ table: "profiles", row }]);
}

/** Carries out other devices' deletions here. */
async function settle(turn: Turn, account: string, kept: Stranded["work"] | null): Promise<void> {
  if (kept === null) await eraseWork(turn.sql);
  else {
    if (kept !== "all") await keepOnly(turn, kept);
    await queueAllAfresh(turn.sql);
  }
  await settleMarkers(turn.sql, account);
}

export const settleAsAnswered = command(async (turn, keepNewWork: boolean) => {
  const { account } = await readSyncSettings(turn.sql);
  if (account === null) return;
  const stranded = await findStranded(turn, account);
  if (stranded) await settle(turn, account, keepNewWork ? stranded.work : null);
});

/** Null when there is no deletion to carry out. */
const settleUnasked = quietCommand(async (turn, account: string) => {
  const stranded = await findStranded(turn, account);
  if (!stranded) return null;
  const isUnrelated = stranded.work === "all";
  // Work that has never been in this folder can't be what the student meant to delete.
  const isNewcomer = isUnrelated && !(await listSyncFiles(turn.sql)).some((file) => file.isUploaded);
  const toAskAbout = isNewcomer ? 0 : stranded.answers;
  if (toAskAbout === 0) await settle(turn, account, isUnrelated ? "all" : null);
  return toAskAbout;
});

/** Carries out the deletions that need no question, or resolves to the number of answers to ask about. */
export async function meetErasures(study: Study, account: string): Promise<number> {
  const toAskAbout = await settleUnasked(study, account);
  if (toAskAbout === 0) await refreshScreens(study);
  return toAskAbout ?? 0;
}
