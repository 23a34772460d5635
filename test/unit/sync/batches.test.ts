import { MINUTE_MS } from "@/rules/calendar";
import { updateSettings } from "@/study/settings";
import { COMPACTION_THRESHOLD } from "@/sync/file-maintenance";
import { completeDrill, populateSyncedTables, reviewCard } from "./support/actions";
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

let harness: Harness;
let phone: Device;
let tablet: Device;

beforeEach(async () => {
  harness = createHarness();
  phone = await harness.createDevice();
  tablet = await harness.createDevice();
});

afterEach(() => harness.closeConnections());

async function pushSmallBatches(device: Device, batchCount: number) {
  for (let index = 0; index < batchCount; index++) {
    await reviewCard(device.study);
    await device.sync.run();
  }
}

test("every synced table reaches a second device", async () => {
  await populateSyncedTables(phone.study);
  await syncInOrder(phone, tablet);

  const snapshot = await readSnapshot(tablet);
  expect(snapshot).toEqual(await readSnapshot(phone));
  expect(Object.values(snapshot)).not.toContainEqual([]);
  expect(getStatus(tablet)).toMatchObject({
    phase: "upToDate",
    lastSyncAt: START_TIME,
    rejectedFileCount: 0,
  });
});

test("ruling 34: a file written at 10:00 and visible at 10:30 is applied despite a pull at 10:10", async () => {
  await completeDrill(phone.study);
  await phone.sync.run();
  tablet.cloudFolder.arrival = "hidden";
  tablet.clock.time = START_TIME + 10 * MINUTE_MS;
  await tablet.sync.run();
  expect(await readRows(tablet, "responses")).toHaveLength(0);

  tablet.cloudFolder.arrival = "whole";
  tablet.clock.time = START_TIME + 30 * MINUTE_MS;
  await tablet.sync.run();
  expect(await readRows(tablet, "responses")).toHaveLength(10);
});

test("ruling 34: the phase is waiting until an undownloaded file has been retried", async () => {
  await completeDrill(phone.study);
  tablet.cloudFolder.arrival = "undownloaded";
  await syncInOrder(phone, tablet);
  expect(getStatus(tablet)).toMatchObject({ phase: "waiting", lastSyncAt: null });

  tablet.cloudFolder.arrival = "whole";
  await tablet.sync.run();
  expect(getStatus(tablet).phase).toBe("upToDate");
  expect(await readRows(tablet, "responses")).toHaveLength(10);
});

test("ruling 34: a drill is pushed as one batch", async () => {
  await completeDrill(phone.study);
  await phone.sync.run();
  expect(harness.listFileNames()).toHaveLength(1);
});

test("ruling 34: compaction replaces a device's small batches with one that has all their rows", async () => {
  await pushSmallBatches(phone, COMPACTION_THRESHOLD + 1);
  await tablet.sync.run();
  expect(harness.listFileNames()).toHaveLength(1);
  expect(await readRows(tablet, "cardReviews")).toHaveLength(COMPACTION_THRESHOLD + 1);
});

test("ruling 34: compaction removes the old batches only after the new file is uploaded", async () => {
  await pushSmallBatches(phone, COMPACTION_THRESHOLD);
  const oldNames = harness.listFileNames();
  phone.cloudFolder.holdUploads();
  await pushSmallBatches(phone, 1);
  expect(harness.listFileNames()).toEqual(oldNames);

  phone.cloudFolder.releaseUploads();
  await phone.sync.run();
  expect(harness.listFileNames()).toHaveLength(1);
});

test("compaction on one device causes no upload on another", async () => {
  await pushSmallBatches(phone, COMPACTION_THRESHOLD);
  await tablet.sync.run();
  await pushSmallBatches(phone, 1);
  await tablet.sync.run();
  expect(tablet.cloudFolder.calls.write).toBe(0);
});

test("an outbox larger than the upload buffer is split into files that another device accepts", async () => {
  for (let index = 0; index < 12; index++)
    await completeDrill(phone.study, index, { ink: "x".repeat(60_000) });
  await syncInOrder(phone, tablet);
  expect(await readRows(tablet, "drawings")).toHaveLength(120);
});

test("a row edited during its upload is uploaded again", async () => {
  await updateSettings(phone.study, { textScale: 1 });
  phone.cloudFolder.beforeCall = async (call) => {
    if (call === "write") await updateSettings(phone.study, { textScale: 2 });
  };
  await phone.sync.run();
  phone.cloudFolder.heal();
  await syncInOrder(phone, tablet);
  expect(await readRows(tablet, "settings")).toMatchObject([{ value: 2 }]);
});
