import { MINUTE_MS } from "@/rules/calendar";
import { CARD_RATINGS } from "@/rules/card-schedule";
import { openDatabase } from "@/storage/database";
import { NewerDatabaseError } from "@/storage/migrate";
import { loadInk } from "@/study/attempt-view";
import { abandonAttempt } from "@/study/finish";
import { saveHighlights } from "@/study/highlights";
import { answerId } from "@/study/own-attempts";
import { saveCardReview } from "@/study/words";
import { connectToSqlJs } from "../../fakes/sqljs-connection";
import { CORRECT_CHOICE, getQuestionId, WRONG_CHOICE } from "../../fixtures/catalog";
import { loadDrafts, loadResponses, startAttempt } from "./support/attempts";
import { flushSaves, openRunner, retrySaves } from "./support/runner";
import { createTestStudy, deleteAllData, type TestStudy } from "./support/test-study";

const QUESTION_ID = getQuestionId("middle-test-1", 0);

let study: TestStudy;
let attemptId: string;
let runner: Awaited<ReturnType<typeof openRunner>>;

beforeEach(async () => {
  jest.useFakeTimers();
  study = await createTestStudy({ hasPass: true });
  attemptId = await startAttempt(study, "middle-test-1");
  runner = await openRunner(study, attemptId);
});

afterEach(() => jest.clearAllTimers());

function failStatements(pattern: RegExp): void {
  study.connection.failWhen = (statement) => pattern.test(statement);
}

async function restoreWrites(): Promise<void> {
  study.connection.failWhen = null;
  await retrySaves();
}

async function chooseAnswer(choice: number): Promise<void> {
  runner.session.markQuestion({ type: "choose", choice });
  await flushSaves();
}

const readTable = (tableName: string) => study.connection.query(`select * from ${tableName}`, []);

test("ruling 33: a failed write keeps the answer in memory and stays unsaved across retries", async () => {
  failStatements(/^insert/);
  await chooseAnswer(CORRECT_CHOICE);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(runner.hasUnsaved()).toBe(true);
  expect(runner.session.store.getState().drafts[0]?.choice).toBe(CORRECT_CHOICE);
});

test("ruling 33: a retry stores the latest answer and clears the unsaved status", async () => {
  failStatements(/^insert/);
  await chooseAnswer(WRONG_CHOICE);
  await chooseAnswer(CORRECT_CHOICE);
  await restoreWrites();
  expect(await loadDrafts(study, attemptId)).toMatchObject([{ choice: CORRECT_CHOICE }]);
  expect(runner.hasUnsaved()).toBe(false);
});

test("ruling 33: the retry of an older answer does not overwrite a newer one", async () => {
  failStatements(/^insert/);
  await chooseAnswer(WRONG_CHOICE);
  study.connection.failWhen = null;
  await chooseAnswer(CORRECT_CHOICE);
  await retrySaves();
  expect(await loadDrafts(study, attemptId)).toMatchObject([{ choice: CORRECT_CHOICE }]);
});

test("ruling 33: a failed ink write does not block the answer, and is stored after the section closes", async () => {
  failStatements(/^insert into "drawings"/);
  runner.session.saveInk(QUESTION_ID, "ink");
  await chooseAnswer(CORRECT_CHOICE);
  runner.session.endSection();
  expect((await loadResponses(study, attemptId))[0]?.choice).toBe(CORRECT_CHOICE);
  expect(runner.hasUnsaved()).toBe(true);
  await restoreWrites();
  expect(await loadInk(study, answerId(attemptId, QUESTION_ID))).toBe("ink");
});

test("ruling 33: an answer tapped in time counts when storage recovers after the deadline", async () => {
  failStatements(/^insert/);
  await chooseAnswer(CORRECT_CHOICE);
  study.clock.advanceMs(31 * MINUTE_MS);
  runner.session.endSection();
  await flushSaves();
  await restoreWrites();
  expect((await loadResponses(study, attemptId))[0]).toMatchObject({ choice: CORRECT_CHOICE, correct: true });
  expect(runner.hasUnsaved()).toBe(false);
});

test("ruling 33: closing a section stores an answer that is still waiting for its retry", async () => {
  failStatements(/^insert/);
  await chooseAnswer(CORRECT_CHOICE);
  study.connection.failWhen = null;
  runner.session.endSection();
  await retrySaves();
  expect((await loadResponses(study, attemptId))[0]?.choice).toBe(CORRECT_CHOICE);
  expect(await loadDrafts(study, attemptId)).toEqual([]);
});

test("ruling 33: abandoning stores an answer that is still waiting for its retry", async () => {
  failStatements(/^insert/);
  await chooseAnswer(WRONG_CHOICE);
  study.connection.failWhen = null;
  await abandonAttempt(study, { attemptId, sectionIndex: 0 }, runner.session.flushDrafts());
  expect(await loadResponses(study, attemptId)).toMatchObject([{ choice: WRONG_CHOICE }]);
});

test("ruling 33: a failed Check in a drill is retried and stores one response", async () => {
  const drillId = await startAttempt(study, "middle-fractions-1");
  runner = await openRunner(study, drillId);
  failStatements(/^insert into "responses"/);
  await chooseAnswer(CORRECT_CHOICE);
  runner.session.checkAnswer();
  await flushSaves();
  await restoreWrites();
  expect(await loadResponses(study, drillId)).toMatchObject([{ correct: true }]);
});

test("ruling 33: retries recover from a failed ROLLBACK", async () => {
  failStatements(/^(COMMIT|ROLLBACK)/);
  await chooseAnswer(CORRECT_CHOICE);
  await restoreWrites();
  await retrySaves();
  expect(runner.hasUnsaved()).toBe(false);
  expect(await loadDrafts(study, attemptId)).toMatchObject([{ choice: CORRECT_CHOICE }]);
});

test("ruling 33: writes retried after Delete all my data store nothing", async () => {
  failStatements(/^insert/);
  runner.session.saveInk(QUESTION_ID, "ink");
  await chooseAnswer(CORRECT_CHOICE);
  study.connection.failWhen = null;
  await deleteAllData(study);
  await retrySaves();
  await saveHighlights(study, attemptId, "passage", [1]);
  await saveCardReview(study, "review", "word-0", CARD_RATINGS.good);
  for (const tableName of ["drafts", "drawings", "highlights", "cardReviews", "outbox"])
    expect({ tableName, rows: await readTable(tableName) }).toEqual({ tableName, rows: [] });
});

test("ruling 33: a database that cannot be migrated keeps its rows", async () => {
  await study.connection.execute("PRAGMA user_version = 999");
  await expect(openDatabase(study.connection)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await readTable("attempts")).toHaveLength(1);
});

test("ruling 33: a file that cannot be opened is not recreated", async () => {
  const connection = await connectToSqlJs(new Uint8Array(4096).fill(7));
  await expect(openDatabase(connection)).rejects.toThrow("file is not a database");
  await expect(connection.query("select * from sqlite_master", [])).rejects.toThrow("file is not a database");
  connection.close();
});
