import { computeEpoch, formatBatchName, formatMarkerName } from "@/sync/file-names";
import { MAX_FILE_BYTES } from "@/sync/file-sizes";
import { completeDrill } from "./support/actions";
import {
  createHarness,
  getStatus,
  readRows,
  readSnapshot,
  syncInOrder,
  type Device,
  type Harness,
} from "./support/devices";

const FILE_NAME = formatBatchName("work", computeEpoch([]), "other");
const REVIEW = { id: "review", cardId: "card", rating: 3, reviewedAt: 1, reviewedOn: "2026-03-02" };

/** The batch starts with a valid row, so that a partially applied file is detected. */
const createBatchText = (extraChanges: object[] = [], format = 1) =>
  JSON.stringify({
    format,
    deviceId: "other",
    changes: [{ table: "cardReviews", row: REVIEW }, ...extraChanges],
  });

const createInvalidRowText = (fields: object) =>
  createBatchText([{ table: "cardReviews", row: { ...REVIEW, id: "invalid", ...fields } }]);

let harness: Harness;
let phone: Device;
let tablet: Device;

beforeEach(async () => {
  harness = createHarness();
  phone = await harness.createDevice();
  tablet = await harness.createDevice();
});

afterEach(() => harness.closeConnections());

test.each([
  ["no content", ""],
  ["truncated JSON", createBatchText().slice(0, -5)],
  ["JSON null", "null"],
  ["an unknown table", createBatchText([{ table: "purchases", row: {} }])],
  ["an unknown field", createInvalidRowText({ extra: 1 })],
  ["a missing field", createInvalidRowText({ cardId: undefined })],
  ["an out-of-range value", createInvalidRowText({ rating: 5 })],
  ["an invalid date", createInvalidRowText({ reviewedOn: "2026-02-30" })],
  ["a newer format", createBatchText([], 2)],
  ["too many bytes", createBatchText().padEnd(MAX_FILE_BYTES + 1)],
])("ruling 34: a file with %s is rejected without affecting other files", async (_description, text) => {
  harness.cloud.files().set(FILE_NAME, text);
  await completeDrill(phone.study);
  const expectedSnapshot = await readSnapshot(phone);
  await syncInOrder(phone, tablet);

  expect(await readSnapshot(tablet)).toEqual(expectedSnapshot);
  expect(getStatus(tablet)).toMatchObject({ phase: "upToDate", rejectedFileCount: 1 });
  expect(harness.listFileNames()).toContain(FILE_NAME);
});

test.each([
  ["an oversized file", FILE_NAME, createBatchText().padEnd(MAX_FILE_BYTES + 1)],
  ["a file named with a newer format", FILE_NAME.replace(".v1.", ".v2."), createBatchText([], 2)],
  ["a file with an unknown name", "notes.txt", "text"],
])("%s is rejected without a download", async (_description, name, text) => {
  harness.cloud.files().set(name, text);
  await tablet.sync.run();
  expect(getStatus(tablet).rejectedFileCount).toBe(1);
  expect(tablet.cloudFolder.calls.read).toBe(0);
});

test("an unchanged rejected file is not downloaded again", async () => {
  harness.cloud.files().set(FILE_NAME, "{");
  await syncInOrder(tablet, tablet);
  expect(tablet.cloudFolder.calls.read).toBe(1);
  expect(getStatus(tablet).rejectedFileCount).toBe(1);
});

test("ruling 34: a rejected file is retried when it changes", async () => {
  harness.cloud.files().set(FILE_NAME, "{");
  await tablet.sync.run();
  harness.cloud.files().set(FILE_NAME, createBatchText());
  await tablet.sync.run();
  expect(await readRows(tablet, "cardReviews")).toEqual([REVIEW]);
  expect(getStatus(tablet).rejectedFileCount).toBe(0);
});

test("ruling 34: a rejected file is retried after the restart that an app update causes", async () => {
  harness.cloud.files().set(FILE_NAME, createBatchText([], 2));
  await tablet.sync.run();
  tablet = await harness.restartDevice(tablet);
  await tablet.sync.run();
  expect(tablet.cloudFolder.calls.read).toBe(2);
});

test("a malformed erase marker deletes nothing", async () => {
  await completeDrill(phone.study);
  await phone.sync.run();
  harness.cloud.files().set(formatMarkerName("other"), '{"format":1');
  await phone.sync.run();
  expect(await readRows(phone, "responses")).toHaveLength(10);
  expect(getStatus(phone).rejectedFileCount).toBe(1);
});
