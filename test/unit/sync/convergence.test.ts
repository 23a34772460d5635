import * as fc from "fast-check";
import { DAY_MS, SECOND_MS } from "@/rules/calendar";
import { abandonAttempt } from "@/study/finish";
import { ownOpenAttempts, sectionTargetOf } from "@/study/own-attempts";
import { view } from "@/study/study";
import { getOriginalId } from "@/sync/conflict-copies";
import { isMarkerName } from "@/sync/file-names";
import {
  createHarness,
  getStatus,
  readRows,
  readSnapshot,
  START_TIME,
  syncInOrder,
  type Device,
  type Harness,
} from "./support/devices";
import { historyArbitrary, WORK_ACTIONS, type HistoryStep } from "./support/history-steps";

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + HISTORY_COUNT * 5000;
const MAX_SYNC_ITERATIONS = 15;

interface Simulation {
  harness: Harness;
  devices: Record<HistoryStep["deviceName"], Device>;
  /** For each item ever created, whether it must exist at the end. */
  expectations: Map<string, "present" | "absent" | "optional">;
}

/** Identifies answers, essays and card reviews by content, so that a conflict copy matches its original. */
async function readItemKeys({ connection }: Device) {
  const queryKeys = async (statement: string) =>
    (await connection.query(statement, [])).map(([id, ...content]) =>
      [getOriginalId(String(id)), ...content].join(" "),
    );
  const recorded = [
    ...(await queryKeys("select attemptId, questionId, choice from responses where choice is not null")),
    ...(await queryKeys("select id, body from essays")),
    ...(await queryKeys("select id from cardReviews")),
  ];
  const drafts = await queryKeys("select attemptId, questionId, choice from drafts where choice is not null");
  return { recorded, all: [...recorded, ...drafts] };
}

/** Omits `position` from open tests: `savePosition` stores it locally and does not sync it. */
async function readSharedState(device: Device) {
  const attempts = (await readRows(device, "attempts")).map((attempt) =>
    attempt.state === "in_progress" && attempt.kind === "mini"
      ? { ...attempt, position: undefined }
      : attempt,
  );
  return { ...(await readSnapshot(device)), attempts };
}

/** The student discards this device's items, which may still exist on another device. */
async function markItemsOptional({ expectations }: Simulation, device: Device) {
  for (const key of (await readItemKeys(device)).all) {
    if (expectations.get(key) === "present") expectations.set(key, "optional");
  }
}

async function syncAndResolve(
  simulation: Simulation,
  device: Device,
  decision: "keep" | "discard" | "postpone",
) {
  await device.sync.run();
  if (getStatus(device).phase !== "erasedElsewhere" || decision === "postpone") return;
  if (decision === "discard") await markItemsOptional(simulation, device);
  await device.sync.resolveErase(decision === "keep");
  await device.sync.run();
}

/** Fails every SQL statement and cloud request after the first `statementCount` statements. */
async function killDuringSync(device: Device, statementCount: number) {
  let remainingCount = statementCount;
  device.connection.failWhen = () => (remainingCount -= 1) < 0;
  device.cloudFolder.beforeCall = () => {
    if (remainingCount < 0) throw new Error("The process was killed.");
  };
  await device.sync.run();
  device.cloudFolder.beforeCall = () => {};
}

async function applyStep(simulation: Simulation, step: HistoryStep): Promise<void> {
  const { harness, devices, expectations } = simulation;
  const device = devices[step.deviceName];
  const files = harness.cloud.files();
  device.clock.time += SECOND_MS;
  switch (step.type) {
    case "work": {
      const previousKeys = (await readItemKeys(device)).all;
      await WORK_ACTIONS[step.action](device, step.variant);
      for (const key of (await readItemKeys(device)).all.filter((key) => !previousKeys.includes(key))) {
        // A device with a duplicated id can repeat an answer that was deleted elsewhere.
        expectations.set(key, (expectations.get(key) ?? "present") === "present" ? "present" : "optional");
      }
      return;
    }
    case "sync":
      harness.listFileNames().forEach((name, index) => {
        device.cloudFolder.show(name, step.fileMask & (1 << (index % 4)) ? step.arrival : "whole");
      });
      return syncAndResolve(simulation, device, step.eraseDecision);
    case "killDuringSync":
      await killDuringSync(device, step.statementCount);
      devices[step.deviceName] = await harness.restartDevice(device);
      return;
    case "skewClock":
      device.clock.time = START_TIME + step.offsetDays * DAY_MS;
      return;
    case "duplicateFile": {
      const [name, text] = [...files][step.fileIndex % files.size] ?? [];
      if (name && text && !isMarkerName(name)) files.set(name.replace(".json", "-copy.json"), text);
      return;
    }
    case "failRequest":
      return device.cloudFolder.failNext(step.call, step.timing);
    case "delayUploads":
      return step.isDelayed ? device.cloudFolder.holdUploads() : device.cloudFolder.releaseUploads();
    case "clearCloud":
      return files.clear();
    case "eraseEverything":
      await markItemsOptional(simulation, device);
      for (const key of (await readItemKeys(device)).recorded) expectations.set(key, "absent");
      await device.sync.eraseEverything();
      return device.sync.run();
    case "restoreBackup": {
      // Overwriting the only copy of an erase marker would cancel that deletion.
      const hasMarker = (await device.connection.query("select 1 from eraseMarkers", [])).length > 0;
      if (hasMarker || step.sourceName === step.deviceName) return;
      await markItemsOptional(simulation, device);
      devices[step.deviceName] = await harness.createDevice(devices[step.sourceName].connection.export());
    }
  }
}

/** Syncs until every device is up to date and one full iteration leaves the cloud unchanged. */
async function syncUntilStable(simulation: Simulation) {
  const devices = Object.values(simulation.devices);
  for (let iteration = 0; iteration < MAX_SYNC_ITERATIONS; iteration++) {
    const previousListing = simulation.harness.listFileNames().join();
    for (const device of devices) await syncAndResolve(simulation, device, "keep");
    const areUpToDate = devices.every((device) => getStatus(device).phase === "upToDate");
    if (areUpToDate && simulation.harness.listFileNames().join() === previousListing) return;
  }
  throw new Error(`Sync did not stabilize within ${MAX_SYNC_ITERATIONS} iterations.`);
}

async function checkHistory(harness: Harness, steps: HistoryStep[]) {
  const devices = {
    phone: await harness.createDevice(),
    tablet: await harness.createDevice(),
    secondPhone: await harness.createDevice(),
  };
  const simulation: Simulation = { harness, devices, expectations: new Map() };
  await syncInOrder(...Object.values(devices));
  for (const step of steps) await applyStep(simulation, step);

  for (const device of Object.values(devices)) device.cloudFolder.heal();
  await syncUntilStable(simulation);
  // Ending the open attempts turns the remaining drafts into responses.
  for (const { study } of Object.values(devices)) {
    for (const attempt of await view(ownOpenAttempts)(study))
      await abandonAttempt(study, sectionTargetOf(attempt));
  }
  await syncUntilStable(simulation);

  // A new device shows that the cloud alone contains the converged state.
  const newDevice = await harness.createDevice();
  await newDevice.sync.run();
  const expectedSnapshot = await readSharedState(newDevice);
  for (const device of Object.values(devices))
    expect(await readSharedState(device)).toEqual(expectedSnapshot);

  const finalKeys = (await readItemKeys(newDevice)).recorded;
  const { expectations } = simulation;
  expect({
    lost: [...expectations.keys()].filter(
      (key) => expectations.get(key) === "present" && !finalKeys.includes(key),
    ),
    unexpected: finalKeys.filter((key) => (expectations.get(key) ?? "absent") === "absent"),
    duplicated: finalKeys.filter((key, index) => finalKeys.indexOf(key) !== index),
  }).toEqual({ lost: [], unexpected: [], duplicated: [] });
}

test(
  "three devices converge with no item lost, duplicated or restored after deletion",
  async () => {
    const property = fc.asyncProperty(historyArbitrary, async (steps) => {
      const harness = createHarness();
      await checkHistory(harness, steps).finally(harness.closeConnections);
    });
    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, includeErrorInReport: true });
  },
  TIMEOUT_MS,
);
