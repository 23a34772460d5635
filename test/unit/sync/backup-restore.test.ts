import { MINUTE_MS } from "@/rules/calendar";
import { abandonAttempt } from "@/study/finish";
import { closeSection } from "@/study/sections";
import {
  answerQuestion,
  completeDrill,
  finishEssayDraft,
  markChoice,
  saveEssayDraft,
  startAttempt,
  writeEssay,
} from "./support/actions";
import { getDrillId, MINI_TEST_ID } from "./support/catalog";
import {
  createHarness,
  readRows,
  readSnapshot,
  syncInOrder,
  type Device,
  type Harness,
} from "./support/devices";

let harness: Harness;
let phone: Device;

beforeEach(async () => {
  harness = createHarness();
  phone = await harness.createDevice();
});

afterEach(() => harness.closeConnections());

/** Returns a second device with the phone's database and device id, and a clock one minute later. */
async function clonePhone(): Promise<Device> {
  const clone = await harness.createDevice(phone.connection.export());
  clone.clock.time += MINUTE_MS;
  return clone;
}

const readChoices = async (device: Device) =>
  (await readRows(device, "responses")).flatMap((row) => row.choice ?? []).sort();

const readEssayBodies = async (device: Device) =>
  (await readRows(device, "essays")).map((row) => row.body).sort();

test("two devices with the same id exchange their new work", async () => {
  await completeDrill(phone.study, 0);
  const clone = await clonePhone();
  await completeDrill(phone.study, 1);
  await completeDrill(clone.study, 2);
  await syncInOrder(phone, clone, phone);
  expect(clone.study.deviceId).toBe(phone.study.deviceId);
  expect(await readRows(phone, "responses")).toHaveLength(30);
  expect(await readSnapshot(clone)).toEqual(await readSnapshot(phone));
});

test.each([
  ["different choices for one question are both kept", 2, [1, 2]],
  ["the same choice for one question is stored once", 1, [1]],
])("%s", async (_title, cloneChoice, expectedChoices) => {
  const attemptId = await startAttempt(phone.study, getDrillId(0));
  const clone = await clonePhone();
  await answerQuestion(phone.study, attemptId, { choice: 1 });
  await answerQuestion(clone.study, attemptId, { choice: cloneChoice });
  await syncInOrder(phone, clone, phone);
  expect(await readChoices(phone)).toEqual(expectedChoices);
  expect(await readSnapshot(clone)).toEqual(await readSnapshot(phone));
});

test("a draft choice is kept when the other device closes the section", async () => {
  const attemptId = await startAttempt(phone.study, MINI_TEST_ID);
  const clone = await clonePhone();
  await markChoice(clone.study, attemptId, 1, 3);
  await closeSection(phone.study, { attemptId, sectionIndex: 0 });
  await syncInOrder(phone, clone, phone);
  expect(await readChoices(phone)).toEqual([3]);
});

test("a drill that the other device advanced can be continued", async () => {
  const attemptId = await startAttempt(phone.study, getDrillId(0));
  const clone = await clonePhone();
  await answerQuestion(phone.study, attemptId, { choice: 1 });
  await syncInOrder(phone, clone);
  await answerQuestion(clone.study, attemptId, { choice: 2 });
  expect(await readRows(clone, "responses")).toMatchObject([
    { position: 0, choice: 1 },
    { position: 1, choice: 2 },
  ]);
});

test("one essay draft finished differently on both devices yields two essays", async () => {
  await saveEssayDraft(phone.study, "Start");
  const clone = await clonePhone();
  await writeEssay(phone.study, "Start A");
  await writeEssay(clone.study, "Start B");
  await syncInOrder(phone, clone, phone);
  expect(await readEssayBodies(phone)).toEqual(["Start A", "Start B"]);
});

test("finishing an essay draft does not overwrite the version that the other device finished", async () => {
  await saveEssayDraft(phone.study, "Start");
  const clone = await clonePhone();
  await writeEssay(phone.study, "Start A");
  await saveEssayDraft(clone.study, "Start B");
  await syncInOrder(phone, clone);
  await finishEssayDraft(clone.study);
  expect(await readEssayBodies(clone)).toEqual(["Start A", "Start B"]);
});

test("a test abandoned on both devices at the same time but at different positions converges", async () => {
  const attemptId = await startAttempt(phone.study, MINI_TEST_ID);
  const clone = await harness.createDevice(phone.connection.export());
  await markChoice(clone.study, attemptId, 2, 0);
  for (const { study } of [phone, clone]) await abandonAttempt(study, { attemptId, sectionIndex: 0 });
  await syncInOrder(phone, clone, phone);
  expect(await readRows(clone, "attempts")).toEqual(await readRows(phone, "attempts"));
});
