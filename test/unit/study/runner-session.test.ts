import { MINUTE_MS, SECOND_MS } from "@/rules/calendar";
import { hintFor } from "@/rules/coaching";
import { UNMARKED } from "@/rules/marks";
import { penaltyScore, tallyOf } from "@/rules/scoring";
import { loadInk } from "@/study/attempt-view";
import { closeSection, startSection } from "@/study/sections";
import { CORRECT_CHOICE, getQuestionId, WRONG_CHOICE } from "../../fixtures/catalog";
import {
  loadAttemptRow,
  loadDrafts,
  loadJournalPage,
  loadOpenDraft,
  loadResponses,
  startAttempt,
} from "./support/attempts";
import { flushSaves, openRunner } from "./support/runner";
import { createTestStudy, restartStudy, type TestStudy } from "./support/test-study";

const FIRST_QUESTION_ID = getQuestionId("middle-test-1", 0);

let study: TestStudy;
let attemptId: string;
let session: Awaited<ReturnType<typeof openRunner>>["session"];

// The 25-question Quant section runs from 10:00 to 10:30.
beforeEach(async () => {
  jest.useFakeTimers();
  study = await createTestStudy({ hasPass: true });
  attemptId = await startAttempt(study, "middle-test-1");
  ({ session } = await openRunner(study, attemptId));
});

afterEach(() => jest.clearAllTimers());

const chooseAnswer = (choice: number) => session.markQuestion({ type: "choose", choice });
const toggleElimination = (choice: number) => session.markQuestion({ type: "toggleRuleOut", choice });

describe("drafts", () => {
  test("ruling 1: with key C, tapping B then C gives one response, +1 and no journal entry", async () => {
    chooseAnswer(WRONG_CHOICE);
    chooseAnswer(CORRECT_CHOICE);
    session.endSection();
    const responses = await loadResponses(study, attemptId);
    expect(responses.filter(({ questionId }) => questionId === FIRST_QUESTION_ID)).toMatchObject([
      { choice: CORRECT_CHOICE },
    ]);
    expect(penaltyScore(tallyOf(responses))).toBe("1.00");
    expect((await loadJournalPage(study)).entries.map((entry) => entry.questionId)).not.toContain(
      FIRST_QUESTION_ID,
    );
  });

  test("ruling 1: every tap and the position survive a kill", async () => {
    session.goToQuestion(4);
    chooseAnswer(WRONG_CHOICE);
    toggleElimination(3);
    session.markQuestion({ type: "toggleFlag" });
    await flushSaves();
    const reopened = await openRunner(await restartStudy(study), attemptId);
    expect(reopened.session.store.getState()).toMatchObject({
      position: 4,
      drafts: { 4: { choice: WRONG_CHOICE, eliminated: [3], flagged: true } },
    });
  });

  test("ruling 1: a draft, its response and its drawing share one id", async () => {
    session.saveInk(FIRST_QUESTION_ID, "ink");
    const draft = await loadOpenDraft(study, attemptId);
    session.endSection();
    expect((await loadResponses(study, attemptId))[0]?.id).toBe(draft.id);
    expect(await loadInk(study, draft.id)).toBe("ink");
  });

  test("ruling 1: a kill at any statement of the close leaves 0 or 25 responses, never 13", async () => {
    for (let position = 0; position < 13; position++) {
      session.goToQuestion(position);
      chooseAnswer(CORRECT_CHOICE);
    }
    await flushSaves();

    const observedStates = new Set<string>();
    for (let statementLimit = 0, isClosed = false; !isClosed; statementLimit++) {
      const copy = await restartStudy(study);
      let statementCount = 0;
      copy.connection.failWhen = () => statementCount++ >= statementLimit;
      const [result] = await Promise.allSettled([closeSection(copy, { attemptId, sectionIndex: 0 })]);
      isClosed = result.status === "fulfilled";
      const restarted = await restartStudy(copy);
      const responses = await loadResponses(restarted, attemptId);
      const drafts = await loadDrafts(restarted, attemptId);
      observedStates.add(`${responses.length} responses, ${drafts.length} drafts`);
    }
    expect([...observedStates]).toEqual(["0 responses, 13 drafts", "25 responses, 0 drafts"]);
  });

  test("ruling 2: ruling out the chosen answer clears it", async () => {
    chooseAnswer(0);
    toggleElimination(0);
    expect(await loadDrafts(study, attemptId)).toMatchObject([{ choice: null, eliminated: [0] }]);
  });

  test("ruling 2: choosing a ruled-out answer restores it", async () => {
    toggleElimination(0);
    toggleElimination(3);
    chooseAnswer(0);
    expect(await loadDrafts(study, attemptId)).toMatchObject([{ choice: 0, eliminated: [3] }]);
  });
});

describe("time on a question", () => {
  function getHint() {
    const { drafts, position } = session.store.getState();
    return hintFor(drafts[position] ?? UNMARKED, session.getViewedMs(study.clock.now()));
  }

  test.each([
    { secondVisitSeconds: 41, expectedHint: "skip" },
    { secondVisitSeconds: 40, expectedHint: null },
  ])(
    "ruling 6: after 50 s, 10 minutes away and $secondVisitSeconds s, the hint is $expectedHint",
    async ({ secondVisitSeconds, expectedHint }) => {
      study.clock.advanceMs(50 * SECOND_MS);
      session.setVisible(false);
      study.clock.advanceMs(10 * MINUTE_MS);
      session.setVisible(true);
      study.clock.advanceMs(secondVisitSeconds * SECOND_MS);
      await flushSaves();
      expect(getHint()).toBe(expectedHint);
    },
  );

  test("ruling 6: a response stores the sum of its question's visits", async () => {
    study.clock.advanceMs(20 * SECOND_MS);
    session.goToQuestion(1);
    study.clock.advanceMs(7 * SECOND_MS);
    session.goToQuestion(0);
    study.clock.advanceMs(15 * SECOND_MS);
    session.endSection();
    const responses = await loadResponses(study, attemptId);
    expect(responses.slice(0, 3).map((response) => response.timeSpentSec)).toEqual([35, 7, 0]);
  });

  test("ruling 6: time saved on backgrounding survives a kill", async () => {
    study.clock.advanceMs(50 * SECOND_MS);
    session.setVisible(false);
    await flushSaves();
    study.clock.advanceMs(10 * MINUTE_MS);
    const reopened = await openRunner(await restartStudy(study), attemptId);
    expect(reopened.session.getViewedMs(study.clock.now())).toBe(50 * SECOND_MS);
  });

  test("ruling 6: time after the deadline is not counted", async () => {
    study.clock.advanceMs(45 * MINUTE_MS);
    session.endSection();
    expect((await loadResponses(study, attemptId))[0]?.timeSpentSec).toBe(1800);
  });
});

describe("the deadline", () => {
  test.each([
    { time: "10:29:59.900", expectedChoice: CORRECT_CHOICE },
    { time: "10:30:00.000", expectedChoice: null },
  ])("ruling 12: a tap at $time stores the choice $expectedChoice", async ({ time, expectedChoice }) => {
    study.clock.setTime(`2027-03-01T${time}Z`);
    chooseAnswer(CORRECT_CHOICE);
    study.clock.advanceMs(SECOND_MS);
    session.endSection();
    expect((await loadResponses(study, attemptId))[0]?.choice).toBe(expectedChoice);
  });

  test("ruling 12: a closed section accepts no tap after the clock is set back", async () => {
    study.clock.setTime("2027-03-01T10:30:00Z");
    await closeSection(study, { attemptId, sectionIndex: 0 });
    study.clock.setTime("2027-03-01T10:05:00Z");
    chooseAnswer(CORRECT_CHOICE);
    session.endSection();
    expect((await loadResponses(study, attemptId))[0]?.choice).toBeNull();
    expect(await loadDrafts(study, attemptId)).toEqual([]);
  });

  test("ruling 9: End section as the timer fires closes one section", async () => {
    study.clock.setTime("2027-03-01T10:30:00Z");
    session.endSection();
    session.endSection();
    await closeSection(study, { attemptId, sectionIndex: 0 });
    expect(await loadAttemptRow(study, attemptId)).toMatchObject({ currentSection: 1, state: "in_progress" });
    expect(await loadResponses(study, attemptId)).toHaveLength(25);
  });

  test("ruling 9: presses held across the deadline change nothing in the next section", async () => {
    study.clock.setTime("2027-03-01T10:30:00Z");
    await closeSection(study, { attemptId, sectionIndex: 0 });
    await startSection(study, { attemptId, sectionIndex: 1 });
    chooseAnswer(CORRECT_CHOICE);
    session.goToQuestion(1);
    session.endSection();
    expect(await loadAttemptRow(study, attemptId)).toMatchObject({ currentSection: 1, position: 0 });
    expect(await loadDrafts(study, attemptId)).toEqual([]);
  });
});
