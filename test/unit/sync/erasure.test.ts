import { DAY_MS } from "@/rules/calendar";
import { purchases } from "@/storage/schema";
import { loadAccess } from "@/study/access";
import {
  completeDrill,
  completeOnboarding,
  finishEssayDraft,
  loadDrafts,
  markChoice,
  populateSyncedTables,
  saveEssayDraft,
  startAttempt,
} from "./support/actions";
import { MINI_TEST_ID } from "./support/catalog";
import {
  createHarness,
  getStatus,
  listNonEmptyTables,
  readRows,
  readSnapshot,
  syncInOrder,
  type Device,
  type Harness,
} from "./support/devices";

const TABLES_RETAINED_AFTER_ERASE = ["deviceMetadata", "eraseMarkers", "purchases"];
const ONLY_A_MARKER = [expect.stringMatching(/^erased\./)];

let harness: Harness;
let phone: Device;
let tablet: Device;

beforeEach(async () => {
  harness = createHarness();
  phone = await harness.createDevice();
  tablet = await harness.createDevice();
});

afterEach(() => harness.closeConnections());

async function eraseAndSync(device: Device) {
  await device.sync.eraseEverything();
  await device.sync.run();
}

test.each([
  ["correct", 0],
  ["a year slow", -365 * DAY_MS],
  ["a year fast", 365 * DAY_MS],
])(
  "ruling 38: 300 deleted responses stay deleted and the tablet asks about its 10 (clock %s)",
  async (_description, clockOffset) => {
    for (let index = 0; index < 30; index++) await completeDrill(phone.study, index);
    await syncInOrder(phone, tablet);
    await eraseAndSync(phone);
    tablet.clock.time += DAY_MS + clockOffset;
    const attemptId = await completeDrill(tablet.study, 30);
    tablet.clock.time += DAY_MS;
    await tablet.sync.run();
    expect(getStatus(tablet)).toMatchObject({ phase: "erasedElsewhere", unsyncedItemCount: 10 });
    expect(harness.listFileNames()).toEqual(ONLY_A_MARKER);

    await tablet.sync.resolveErase(true);
    await syncInOrder(tablet, phone);
    for (const device of [phone, tablet]) {
      expect(await readRows(device, "responses")).toMatchObject(Array(10).fill({ attemptId }));
    }
  },
);

test("ruling 38: the free allowance starts again", async () => {
  await phone.study.database.write((sql) => sql.delete(purchases));
  const initialAllowance = (await loadAccess(phone.study)).allowance;
  await completeDrill(phone.study);
  expect((await loadAccess(phone.study)).allowance).not.toEqual(initialAllowance);
  await eraseAndSync(phone);
  expect((await loadAccess(phone.study)).allowance).toEqual(initialAllowance);
});

test("ruling 38: a download in progress does not restore deleted rows", async () => {
  await completeDrill(phone.study);
  tablet.cloudFolder.beforeCall = async (call) => {
    if (call === "read") await tablet.sync.eraseEverything();
  };
  await syncInOrder(phone, tablet, tablet);
  expect(await listNonEmptyTables(tablet)).toEqual(TABLES_RETAINED_AFTER_ERASE);
});

describe("when both devices have rows in every table", () => {
  beforeEach(async () => {
    await populateSyncedTables(phone.study);
    await syncInOrder(phone, tablet);
  });

  test("ruling 38: deletion clears the device, including drafts, settings and the outbox", async () => {
    await markChoice(phone.study, await startAttempt(phone.study, MINI_TEST_ID), 0, 1);
    await saveEssayDraft(phone.study, "Unfinished");
    phone.cloudFolder.failing = true;
    await eraseAndSync(phone);
    expect(await listNonEmptyTables(phone)).toEqual(TABLES_RETAINED_AFTER_ERASE);
  });

  test("ruling 38: the pass remains active", async () => {
    await eraseAndSync(phone);
    expect((await loadAccess(phone.study)).hasPass).toBe(true);
  });

  test("ruling 38: an offline deletion clears the cloud at the next connection", async () => {
    phone.cloudFolder.failing = true;
    await eraseAndSync(phone);
    phone = await harness.restartDevice(phone);
    expect(await phone.sync.hasPendingUploads()).toBe(true);

    phone.cloudFolder.failing = false;
    await phone.sync.run();
    expect(harness.listFileNames()).toEqual(ONLY_A_MARKER);
  });

  test("ruling 38: deletion succeeds in a full cloud account", async () => {
    phone.cloudFolder.beforeCall = (call) => {
      if (call === "write" && harness.listFileNames().length > 0) throw new Error("Storage quota exceeded.");
    };
    await eraseAndSync(phone);
    expect(harness.listFileNames()).toEqual(ONLY_A_MARKER);
  });

  test("ruling 38: a device without new work is erased without a prompt", async () => {
    await eraseAndSync(phone);
    const listener = jest.fn();
    tablet.study.database.onChange(listener);
    await tablet.sync.run();
    expect(await listNonEmptyTables(tablet)).toEqual(TABLES_RETAINED_AFTER_ERASE);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("ruling 38: discarding the new work erases the device", async () => {
    await eraseAndSync(phone);
    await completeDrill(tablet.study, 1);
    await tablet.sync.run();
    await tablet.sync.resolveErase(false);
    await tablet.sync.run();
    expect(await listNonEmptyTables(tablet)).toEqual(TABLES_RETAINED_AFTER_ERASE);
  });

  test("ruling 38: unsyncedItemCount includes answers, essays and card reviews", async () => {
    await eraseAndSync(phone);
    await populateSyncedTables(tablet.study, 1);
    await tablet.sync.run();
    expect(getStatus(tablet).unsyncedItemCount).toBe(10 + 1 + 1);
  });

  test("ruling 38: keeping the new work retains its dependent rows and no deleted row", async () => {
    await eraseAndSync(phone);
    await populateSyncedTables(tablet.study, 1);
    await tablet.sync.run();
    await tablet.sync.resolveErase(true);
    await syncInOrder(tablet, phone);

    const snapshot = await readSnapshot(phone);
    const rowCounts = Object.fromEntries(Object.entries(snapshot).map(([name, rows]) => [name, rows.length]));
    expect(rowCounts).toEqual({
      profiles: 1,
      plans: 0,
      planItems: 0,
      attempts: 1,
      responses: 10,
      drawings: 10,
      sightings: 10,
      standings: 10,
      lessonsDone: 0,
      mistakeTags: 1,
      settings: 0,
      highlights: 1,
      cardReviews: 1,
      essays: 1,
      essayChecklists: 1,
    });
    expect(await readSnapshot(tablet)).toEqual(snapshot);
  });

  test("ruling 38: an essay draft can be kept", async () => {
    await eraseAndSync(phone);
    await saveEssayDraft(tablet.study, "Unfinished");
    await tablet.sync.run();
    await tablet.sync.resolveErase(true);
    await finishEssayDraft(tablet.study);
    await syncInOrder(tablet, phone);
    expect(await readRows(phone, "essays")).toMatchObject([{ body: "Unfinished" }]);
  });

  test("ruling 38: a choice in an open test section can be kept", async () => {
    await eraseAndSync(phone);
    const attemptId = await startAttempt(tablet.study, MINI_TEST_ID);
    await markChoice(tablet.study, attemptId, 0, 2);
    await tablet.sync.run();
    await tablet.sync.resolveErase(true);
    await tablet.sync.run();
    expect(await loadDrafts(tablet.study, attemptId)).toMatchObject([{ choice: 2 }]);
  });

  test("ruling 38: an unanswered prompt is shown again after an offline restart", async () => {
    await eraseAndSync(phone);
    await completeDrill(tablet.study, 1);
    await tablet.sync.run();
    tablet = await harness.restartDevice(tablet);
    tablet.cloudFolder.failing = true;
    await tablet.sync.run();
    expect(getStatus(tablet)).toMatchObject({ phase: "erasedElsewhere", unsyncedItemCount: 10 });
  });

  test("ruling 38: an onboarding after the deletion wins over the retained profile", async () => {
    await eraseAndSync(phone);
    await completeOnboarding(phone.study, "2026-12-12");
    await completeDrill(tablet.study, 1);
    await tablet.sync.run();
    await tablet.sync.resolveErase(true);
    await syncInOrder(tablet, phone, tablet);
    expect(await readRows(tablet, "profiles")).toMatchObject([{ testDate: "2026-12-12" }]);
  });

  test("ruling 38: a device that first syncs after the deletion keeps its work without a prompt", async () => {
    await eraseAndSync(phone);
    const newDevice = await harness.createDevice();
    await completeDrill(newDevice.study);
    await syncInOrder(newDevice, phone);
    expect(await readRows(phone, "responses")).toHaveLength(10);
  });

  test("ruling 38: restoring an earlier backup does not restore deleted rows", async () => {
    const backup = phone.connection.export();
    await eraseAndSync(phone);
    const restoredDevice = await harness.createDevice(backup);
    await restoredDevice.sync.run();
    expect(await listNonEmptyTables(restoredDevice)).toEqual(TABLES_RETAINED_AFTER_ERASE);
    expect(harness.listFileNames()).toEqual(ONLY_A_MARKER);
  });

  test("with sync disabled, deletion does not affect a sibling's data in the same account", async () => {
    await phone.sync.setEnabled(false);
    await eraseAndSync(phone);
    await tablet.sync.run();
    expect(await readRows(phone, "responses")).toHaveLength(0);
    expect(await readRows(tablet, "responses")).toHaveLength(10);
  });
});

test("erasing truncates the write-ahead log after its transaction commits", async () => {
  const statements: string[] = [];
  phone.connection.failWhen = (statement) => {
    statements.push(statement);
    return false;
  };
  await phone.sync.eraseEverything();
  expect(statements[statements.indexOf("COMMIT") + 1]).toBe("PRAGMA wal_checkpoint(TRUNCATE)");
});
