import { keepDraft } from "@/study/answers";
import { loadJournalEntry, setMistakeCause, startRetries, startSimilarQuestion } from "@/study/journal";
import { CORRECT_CHOICE, getQuestionId } from "../../fixtures/catalog";
import {
  answerQuestions,
  checkOpenQuestion,
  completePractice,
  getAttemptId,
  insertUnknownResponse,
  loadJournalPage,
  loadOpenDraft,
  loadQuestionIds,
  repeatAnswer,
  RIGHT,
  runDrill,
  runRedo,
  runTest,
  WRONG,
} from "./support/attempts";
import {
  createTestStudy,
  grantPass,
  insertFreeSightings,
  loadAllowance,
  type TestStudy,
} from "./support/test-study";

const DRILL_ID = "middle-fractions-1";
const QUESTION_ID = getQuestionId(DRILL_ID, 0);

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy();
});

const loadEntry = async () => (await loadJournalEntry(study, QUESTION_ID))?.entry;
const loadDueCount = async () => (await loadJournalPage(study)).dueRetryCount;
const openRetries = async () => getAttemptId(await startRetries(study, "middle"));

describe("a question missed on March 1", () => {
  beforeEach(() => runDrill(study, DRILL_ID, [WRONG]));

  async function retryAfterDays(dayCount: number, answer = RIGHT): Promise<void> {
    study.clock.advanceDays(dayCount);
    await completePractice(study, await openRetries(), answer);
  }

  test("retries: it is not due on the same day", async () => {
    expect(await loadDueCount()).toBe(0);
    expect(await startRetries(study, "middle")).toEqual({ kind: "nothingSeen" });
  });

  test("retries: it is due after 1, 3 and 7 days, and is then cleared", async () => {
    const dueDays = [(await loadEntry())?.retryDueOn];
    for (const dayCount of [1, 3, 7]) {
      await retryAfterDays(dayCount);
      dueDays.push((await loadEntry())?.retryDueOn);
    }
    expect(dueDays).toEqual(["2027-03-02", "2027-03-05", "2027-03-12", null]);
  });

  test("retries: a cleared entry stays viewable with its original response", async () => {
    for (const dayCount of [1, 3, 7]) await retryAfterDays(dayCount);
    expect(await loadJournalPage(study, "cleared")).toMatchObject({
      counts: { open: 0, cleared: 1 },
      entries: [{ questionId: QUESTION_ID }],
    });
    expect((await loadJournalEntry(study, QUESTION_ID))?.response).toMatchObject({
      correct: false,
      answeredOn: "2027-03-01",
    });
  });

  test("retries: the next interval starts on the day of a late retry", async () => {
    await retryAfterDays(20);
    expect(await loadEntry()).toMatchObject({ passedRetryCount: 1, retryDueOn: "2027-03-24" });
  });

  test("retries: an early right redo marks it Fixed but does not advance it", async () => {
    await runRedo(study, [QUESTION_ID], RIGHT);
    expect(await loadEntry()).toMatchObject({ isFixed: true, passedRetryCount: 0, retryDueOn: "2027-03-02" });
  });

  test("retries: two right answers on one day pass one retry", async () => {
    await retryAfterDays(1);
    await runRedo(study, [QUESTION_ID], RIGHT);
    expect(await loadEntry()).toMatchObject({ passedRetryCount: 1, retryDueOn: "2027-03-05" });
  });

  test("retries: a new miss restarts the schedule", async () => {
    await retryAfterDays(1);
    await retryAfterDays(3);
    await retryAfterDays(7, WRONG);
    expect(await loadEntry()).toMatchObject({
      isFixed: false,
      passedRetryCount: 0,
      retryDueOn: "2027-03-13",
    });
  });

  test("retries: a retry is free at the total cap", async () => {
    await insertFreeSightings(study, 150, "2027-02-01");
    await retryAfterDays(1);
    expect((await loadEntry())?.passedRetryCount).toBe(1);
  });

  test("retries: its cause survives a retry and can be removed", async () => {
    await setMistakeCause(study, QUESTION_ID, "misread");
    await retryAfterDays(1);
    expect((await loadEntry())?.cause).toBe("misread");
    await setMistakeCause(study, QUESTION_ID, null);
    expect((await loadEntry())?.cause).toBeNull();
  });
});

describe("with 20 due", () => {
  beforeEach(async () => {
    await grantPass(study);
    await runTest(study, "middle-mini-2");
    study.clock.advanceDays(1);
  });

  test("retries: ten are offered a day", async () => {
    expect(await loadDueCount()).toBe(10);
    const attemptId = await openRetries();
    await answerQuestions(study, attemptId, repeatAnswer(RIGHT, 4));
    expect(await loadDueCount()).toBe(6);
    await completePractice(study, attemptId);
    expect(await loadDueCount()).toBe(0);
    study.clock.advanceDays(1);
    expect(await loadDueCount()).toBe(10);
  });

  test("retries: today's unfinished retries resume", async () => {
    const attemptId = await openRetries();
    await answerQuestions(study, attemptId, [RIGHT]);
    expect(await openRetries()).toBe(attemptId);
  });

  test("retries: after yesterday's were left unfinished, one session holds today's ten", async () => {
    await answerQuestions(study, await openRetries(), repeatAnswer(RIGHT, 3));
    study.clock.advanceDays(1);
    expect(await loadDueCount()).toBe(10);
    await answerQuestions(study, await openRetries(), repeatAnswer(RIGHT, 10));
    expect(await loadDueCount()).toBe(0);
    expect(await startRetries(study, "middle")).toEqual({ kind: "nothingSeen" });
  });

  test("retries: yesterday's retries that are resumed today count toward today's ten", async () => {
    const attemptId = await openRetries();
    await answerQuestions(study, attemptId, repeatAnswer(RIGHT, 3));
    study.clock.advanceDays(1);
    await completePractice(study, attemptId);
    expect(await loadQuestionIds(study, await openRetries())).toHaveLength(3);
  });

  test("retries: a choice left unchecked yesterday is kept as one of today's ten", async () => {
    const draft = await loadOpenDraft(study, await openRetries());
    await keepDraft(study, { ...draft, choice: CORRECT_CHOICE }, 0);
    study.clock.advanceDays(1);
    expect(await loadQuestionIds(study, await openRetries())).toHaveLength(9);
    expect((await loadJournalEntry(study, draft.questionId))?.entry.passedRetryCount).toBe(1);
  });

  test("retries: misses that only a newer app can show do not use the day's ten", async () => {
    study.clock.advanceDays(-5);
    for (let index = 0; index < 10; index++) await insertUnknownResponse(study, `newer-${index}`, false);
    study.clock.advanceDays(5);
    expect(await loadDueCount()).toBe(10);
  });
});

describe("a similar question", () => {
  // Fractions, difficulty 3. The two drills have that difficulty at positions 2 and 7.
  const MISSED_ID = getQuestionId("middle-diagnostic", 2);

  beforeEach(() => runTest(study, "middle-diagnostic", [[RIGHT, RIGHT, WRONG]]));

  const openSimilarQuestion = async () => getAttemptId(await startSimilarQuestion(study, MISSED_ID));

  test("retries: it is an unseen question of the same skill at the nearest difficulty", async () => {
    const shownIds = [];
    for (let index = 0; index < 5; index++) {
      const attemptId = await openSimilarQuestion();
      shownIds.push(...(await loadQuestionIds(study, attemptId)));
      await completePractice(study, attemptId);
    }
    expect(shownIds).toEqual([
      getQuestionId("middle-fractions-1", 2),
      getQuestionId("middle-fractions-1", 7),
      getQuestionId("middle-fractions-2", 2),
      getQuestionId("middle-fractions-2", 7),
      getQuestionId("middle-fractions-1", 1),
    ]);
  });

  test("retries: a double tap charges the allowance once", async () => {
    await Promise.all([openSimilarQuestion(), openSimilarQuestion()]);
    expect(await loadAllowance(study)).toEqual({ leftToday: 9, leftInAll: 149 });
  });

  test("retries: one that was left on its explanation is followed by a new one", async () => {
    await checkOpenQuestion(study, await openSimilarQuestion(), RIGHT);
    expect((await loadOpenDraft(study, await openSimilarQuestion())).questionId).toBe(
      getQuestionId(DRILL_ID, 7),
    );
  });

  test("retries: it is refused at the daily limit", async () => {
    await insertFreeSightings(study, 10, "2027-03-01");
    expect(await startSimilarQuestion(study, MISSED_ID)).toMatchObject({
      kind: "limit",
      shortfall: { needed: 1 },
    });
  });

  test("retries: an unknown questionId is rejected", async () => {
    await expect(startSimilarQuestion(study, "missing")).rejects.toThrow('questionId "missing"');
  });
});
