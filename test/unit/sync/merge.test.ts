import { DAY_MS, MINUTE_MS } from "@/rules/calendar";
import { purchases } from "@/storage/schema";
import { setMistakeCause } from "@/study/journal";
import { finishLesson } from "@/study/lessons";
import { rebuildThisWeek } from "@/study/plan-upkeep";
import { changeGoal } from "@/study/profile";
import { closeSection } from "@/study/sections";
import { loadSettings, updateSettings } from "@/study/settings";
import { command } from "@/study/study";
import {
  answerQuestion,
  completeDrill,
  completeOnboarding,
  markChoice,
  saveEssayDraft,
  startAttempt,
} from "./support/actions";
import { getDrillId, LESSON_IDS, MINI_TEST_ID } from "./support/catalog";
import {
  createHarness,
  listNonEmptyTables,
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

test("ruling 35: batches applied twice and in reverse order give the same rows", async () => {
  const attemptId = await startAttempt(phone.study, getDrillId(0));
  for (const choice of [0, 1, 2]) {
    await answerQuestion(phone.study, attemptId, { choice, ink: "ink" });
    await phone.sync.run();
  }
  const files = harness.cloud.files();
  for (const [name, text] of [...files].reverse()) {
    files.delete(name);
    files.set(name, text).set(name.replace(".json", "-copy.json"), text);
  }
  await tablet.sync.run();
  expect(await readSnapshot(tablet)).toEqual(await readSnapshot(phone));
});

test("ruling 35: responses and drawings from two offline devices are merged by union", async () => {
  await completeDrill(phone.study, 0, { ink: "phone" });
  await completeDrill(tablet.study, 0, { ink: "tablet" });
  await syncInOrder(phone, tablet, phone);
  expect(await readRows(phone, "responses")).toHaveLength(20);
  expect(await readRows(phone, "drawings")).toHaveLength(20);
  expect(await readSnapshot(tablet)).toEqual(await readSnapshot(phone));
});

test("ruling 35: ink is stored in separate files", async () => {
  await completeDrill(phone.study, 0, { ink: "stroke-data" });
  await phone.sync.run();
  const filesWithInk = [...harness.cloud.files()].filter(([, text]) => text.includes("stroke-data"));
  expect(filesWithInk).toEqual([
    [expect.stringMatching(/^ink\./), expect.not.stringContaining('"responses"')],
  ]);
});

test("ruling 35: the earliest sighting wins", async () => {
  phone.clock.time += DAY_MS;
  await startAttempt(phone.study, getDrillId(0));
  await startAttempt(tablet.study, getDrillId(0));
  await syncInOrder(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await readRows(device, "sightings")).toMatchObject([{ firstSeenAt: START_TIME }]);
  }
});

test("ruling 35: a device cannot close an attempt that another device started", async () => {
  const attemptId = await startAttempt(phone.study, MINI_TEST_ID);
  await syncInOrder(phone, tablet);
  tablet.clock.time += DAY_MS;
  await closeSection(tablet.study, { attemptId, sectionIndex: 0 });
  expect(await readRows(tablet, "attempts")).toMatchObject([
    { state: "in_progress", currentSection: 0, deviceId: phone.study.deviceId },
  ]);
});

test("ruling 35: the entitlement is not synced", async () => {
  await tablet.study.database.write((sql) => sql.delete(purchases));
  await completeDrill(phone.study);
  await syncInOrder(phone, tablet);
  expect(await listNonEmptyTables(tablet)).not.toContain("purchases");
});

test.each(["drafts", "essayDrafts"])("ruling 35: %s stay local", async (tableName) => {
  await markChoice(phone.study, await startAttempt(phone.study, MINI_TEST_ID), 0, 2);
  await saveEssayDraft(phone.study, "Unfinished");
  await syncInOrder(phone, tablet);
  expect(await listNonEmptyTables(phone)).toContain(tableName);
  expect(await listNonEmptyTables(tablet)).not.toContain(tableName);
});

test("ruling 36: May 8 set on the tablet replaces May 1 set on a phone whose clock is a year fast", async () => {
  await completeOnboarding(phone.study);
  phone.clock.time += 365 * DAY_MS;
  await changeGoal(phone.study, { testDate: "2026-05-01" });
  await syncInOrder(phone, tablet);
  await changeGoal(tablet.study, { testDate: "2026-05-08" });
  await syncInOrder(tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await readRows(device, "profiles")).toMatchObject([{ testDate: "2026-05-08" }]);
  }
});

test("ruling 36: the higher device id wins when updatedAt is equal", async () => {
  await updateSettings(phone.study, { textScale: 2 });
  await updateSettings(tablet.study, { textScale: 1.5 });
  await syncInOrder(tablet, phone, tablet);
  for (const device of [phone, tablet]) {
    expect(await readRows(device, "settings")).toMatchObject([{ value: 1.5, deviceId: "id-2" }]);
  }
});

test("ruling 36: the earliest onboarding wins", async () => {
  await completeOnboarding(phone.study, "2026-05-01");
  tablet.clock.time += DAY_MS;
  await completeOnboarding(tablet.study, "2026-09-01");
  await syncInOrder(tablet, phone, tablet);
  expect(await readRows(tablet, "profiles")).toMatchObject([{ testDate: "2026-05-01" }]);
  expect(await readRows(tablet, "plans")).toMatchObject([{ startDate: "2026-03-02" }]);
});

test("ruling 36: a later onboarding does not overwrite an edited test date", async () => {
  await completeOnboarding(phone.study);
  await changeGoal(phone.study, { testDate: "2026-05-01" });
  tablet.clock.time += DAY_MS;
  await completeOnboarding(tablet.study, "2026-09-01");
  await syncInOrder(phone, tablet, phone);
  expect(await readRows(phone, "profiles")).toMatchObject([{ testDate: "2026-05-01" }]);
});

test("ruling 36: a later plan rebuild does not overwrite a completed plan item", async () => {
  await completeOnboarding(phone.study);
  await finishLesson(phone.study, "middle", LESSON_IDS[0]);
  tablet.clock.time += MINUTE_MS;
  await completeOnboarding(tablet.study);
  await command(rebuildThisWeek)(tablet.study, "middle");
  await syncInOrder(tablet, phone, tablet);
  const completedItems = (await readRows(tablet, "planItems")).filter((item) => item.done);
  expect(completedItems).toMatchObject([{ refId: LESSON_IDS[0] }]);
});

test("edits to different settings on two devices are both kept", async () => {
  await updateSettings(phone.study, { hideTimer: true });
  await updateSettings(tablet.study, { textScale: 1.5 });
  await syncInOrder(phone, tablet, phone);
  expect(await loadSettings(phone.study)).toMatchObject({ hideTimer: true, textScale: 1.5 });
});

test("the removal of a mistake tag reaches the other device", async () => {
  await setMistakeCause(phone.study, "question", "careless");
  await syncInOrder(phone, tablet);
  await setMistakeCause(tablet.study, "question", null);
  await syncInOrder(tablet, phone);
  expect(await readRows(phone, "mistakeTags")).toMatchObject([{ cause: null }]);
});
