import { DAY_MS } from "@/rules/calendar";
import { putWork } from "@/storage/outbox";
import { command } from "@/study/study";
import { completeDrill, completeOnboarding } from "./support/actions";
import { DRILL_LENGTH } from "./support/catalog";
import { createHarness, readRows, type Device } from "./support/devices";

const DAY_COUNT = 365;
const DRILLS_PER_DAY = 2;
const INK = "x".repeat(2000);

const harness = createHarness();
let phone: Device;

beforeAll(async () => {
  phone = await harness.createDevice();
  await completeOnboarding(phone.study);
  await completeDrill(phone.study, 0, { ink: INK });
  const attempts = await readRows(phone, "attempts");
  const responses = await readRows(phone, "responses");

  // Copying the first drill's rows is much faster than answering each question.
  const copyDrill = command(async ({ sql, now, newId }) => {
    const attemptId = newId();
    const newResponses = responses.map((row) => ({ ...row, attemptId, id: newId(), questionId: newId() }));
    await putWork(
      sql,
      "attempts",
      attempts.map((row) => ({ ...row, id: attemptId })),
    );
    await putWork(sql, "responses", newResponses);
    await putWork(
      sql,
      "drawings",
      newResponses.map(({ id }) => ({ responseId: id, ink: INK, updatedAt: now })),
    );
  });
  for (let index = 1; index < DAY_COUNT * DRILLS_PER_DAY; index++) {
    phone.clock.time += DAY_MS / DRILLS_PER_DAY;
    await copyDrill(phone.study);
    await phone.sync.run();
  }
}, 300_000);

afterAll(() => harness.closeConnections());

test("a new device downloads a year of daily use in fewer than 200 requests", async () => {
  const tablet = await harness.createDevice();
  await tablet.sync.run();
  const expectedRowCount = DAY_COUNT * DRILLS_PER_DAY * DRILL_LENGTH;
  expect(await readRows(tablet, "responses")).toHaveLength(expectedRowCount);
  expect(await readRows(tablet, "drawings")).toHaveLength(expectedRowCount);
  expect(tablet.cloudFolder.calls.read).toBeLessThan(200);
});

test("an idle sync makes one listing and transfers no file", async () => {
  const { list, read, write, remove } = phone.cloudFolder.calls;
  phone = await harness.restartDevice(phone);
  await phone.sync.run();
  expect(phone.cloudFolder.calls).toMatchObject({ list: list + 1, read, write, remove });
});
