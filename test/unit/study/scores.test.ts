import { formatQuarters, penaltyScore, tallyOf, withoutWildGuesses } from "@/rules/scoring";
import { keepInk } from "@/study/answers";
import { loadInk, loadRunnerData } from "@/study/attempt-view";
import { loadPractice } from "@/study/practice";
import { loadProgress } from "@/study/progress";
import { startRedo } from "@/study/redo";
import type { Study } from "@/study/study";
import { createFixtureCatalog, getQuestionId, WRONG_CHOICE } from "../../fixtures/catalog";
import {
  answerQuestions,
  BLANK,
  checkOpenQuestion,
  getAttemptId,
  loadDrafts,
  loadJournalPage,
  loadResponses,
  insertUnknownResponse,
  repeatAnswer,
  RIGHT,
  runDrill,
  runRedo,
  runSection,
  runTest,
  startAttempt,
  WRONG,
} from "./support/attempts";
import { createTestStudy, restartStudy, type TestStudy } from "./support/test-study";

const DRILL_ID = "middle-fractions-1";
const QUESTION_ID = getQuestionId(DRILL_ID, 0);

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy({ hasPass: true });
});

const loadTopics = async (source: Study) => (await loadProgress(source, "middle", 10)).topics;

describe("penalty scores", () => {
  test("ruling 2: choice A is an answer, not a blank", async () => {
    const attemptId = await runDrill(study, DRILL_ID, [{ choice: 0 }]);
    expect(await loadResponses(study, attemptId)).toMatchObject([{ choice: 0, correct: false }]);
  });

  test("ruling 3: two Quant sections score 5.00 and −0.50 separately", async () => {
    const attemptId = await runTest(study, "middle-test-1", [repeatAnswer(RIGHT, 5), [], [], [WRONG, WRONG]]);
    const responses = await loadResponses(study, attemptId);
    const scores = [0, 1, 2, 3].map((index) =>
      penaltyScore(tallyOf(responses.filter(({ sectionIndex }) => sectionIndex === index))),
    );
    expect(scores).toEqual(["5.00", "0.00", "0.00", "−0.50"]);
  });

  test.each([
    { right: 0, wrong: 3, blank: 17, expectedScore: "−0.75" },
    { right: 1, wrong: 4, blank: 15, expectedScore: "0.00" },
    { right: 12, wrong: 4, blank: 4, expectedScore: "11.00" },
  ])(
    "ruling 3: $right right and $wrong wrong of 20 score $expectedScore",
    async ({ expectedScore, ...expectedTally }) => {
      const answers = [
        ...repeatAnswer(RIGHT, expectedTally.right),
        ...repeatAnswer(WRONG, expectedTally.wrong),
      ];
      await runTest(study, "middle-mini-2", [answers]);
      const tallies = (await loadProgress(study, "middle", 10)).tests.map(({ tally }) => tally);
      expect(tallies).toEqual([expectedTally]);
      expect(tallies.map(penaltyScore)).toEqual([expectedScore]);
    },
  );

  test("ruling 5: 12 right and 4 wrong with 0, 0, 1 and 2 ruled out score 11.75 with 3 fewer wild guesses", async () => {
    const misses = [[], [], [0], [0, 3]].map((eliminated) => ({ ...WRONG, eliminated }));
    const attemptId = await runTest(study, "middle-mini-2", [[...repeatAnswer(RIGHT, 12), ...misses]]);
    expect(withoutWildGuesses(await loadResponses(study, attemptId))).toEqual({
      wildGuesses: 3,
      quarters: 47,
    });
    expect(formatQuarters(47)).toBe("11.75");
  });

  test("ruling 5: there is no what-if score without a wild guess", async () => {
    const attemptId = await runTest(study, "middle-mini-2", [
      [RIGHT, BLANK, { ...WRONG, eliminated: [0, 3] }],
    ]);
    expect(withoutWildGuesses(await loadResponses(study, attemptId))).toBeNull();
  });
});

describe("redo", () => {
  async function missSixAndRedo(): Promise<void> {
    await runDrill(study, DRILL_ID, [...repeatAnswer(RIGHT, 4), ...repeatAnswer(WRONG, 6)]);
    await runRedo(
      study,
      [4, 5, 6, 7, 8, 9].map((position) => getQuestionId(DRILL_ID, position)),
      RIGHT,
    );
  }

  test("ruling 7: 4 of 10 followed by 6 right redos is still 40%, with 6 fixed", async () => {
    await missSixAndRedo();
    expect(await loadProgress(study, "middle", 10)).toMatchObject({
      topics: [{ topicId: "numbers", right: 4, answered: 10 }],
      totals: { fixed: 6, toFix: 0 },
    });
  });

  test("ruling 7: a redo does not change the original score", async () => {
    await missSixAndRedo();
    expect((await loadPractice(study, "middle")).lastTallies[DRILL_ID]).toEqual({
      right: 4,
      wrong: 6,
      blank: 0,
    });
  });

  test("ruling 7: a question missed twice has one journal entry", async () => {
    await runDrill(study, DRILL_ID, [WRONG]);
    await runRedo(study, [QUESTION_ID], BLANK);
    expect((await loadJournalPage(study)).entries).toMatchObject([
      { questionId: QUESTION_ID, kind: "blank", isFixed: false },
    ]);
  });

  test("ruling 7: a right redo with the clock set back is not the first try", async () => {
    await runDrill(study, DRILL_ID, [WRONG]);
    study.clock.advanceDays(-30);
    await runRedo(study, [QUESTION_ID], RIGHT);
    expect(await loadProgress(study, "middle", 10)).toMatchObject({
      topics: [{ right: 0, answered: 1 }],
      totals: { fixed: 1 },
    });
  });

  test("ruling 7: a redo has an empty pad, and the original drawing is kept", async () => {
    const drillId = await startAttempt(study, DRILL_ID);
    await keepInk(study, drillId, QUESTION_ID, "original ink");
    const { id: responseId } = await checkOpenQuestion(study, drillId, WRONG);
    const redoId = getAttemptId(await startRedo(study, [QUESTION_ID]));
    expect((await loadRunnerData(study, redoId)).ink.size).toBe(0);
    await keepInk(study, redoId, QUESTION_ID, "redo ink");
    await answerQuestions(study, redoId, [RIGHT]);
    expect(await loadInk(study, responseId)).toBe("original ink");
  });

  test("ruling 7: repeating a redo that was left on its explanation asks the question again", async () => {
    await runDrill(study, DRILL_ID, [WRONG]);
    await checkOpenQuestion(study, getAttemptId(await startRedo(study, [QUESTION_ID])), WRONG);
    const attemptId = getAttemptId(await startRedo(study, [QUESTION_ID]));
    expect(await loadDrafts(study, attemptId)).toMatchObject([{ questionId: QUESTION_ID, choice: null }]);
  });
});

describe("a section with 7 right, 2 wrong, 1 skipped and 15 not reached", () => {
  let attemptId: string;

  beforeEach(async () => {
    attemptId = await startAttempt(study, "middle-test-1");
    await runSection(study, attemptId, [...repeatAnswer(RIGHT, 7), WRONG, WRONG, BLANK]);
  });

  test("ruling 8: the tally is 7/2/16 and the score is 6.50", async () => {
    const tally = tallyOf(await loadResponses(study, attemptId));
    expect(tally).toEqual({ right: 7, wrong: 2, blank: 16 });
    expect(penaltyScore(tally)).toBe("6.50");
  });

  test("ruling 8: the journal lists 15 of its 18 entries as not reached", async () => {
    const { entries, counts } = await loadJournalPage(study);
    expect(counts).toEqual({ open: 18, wrong: 2, blank: 16, cleared: 0 });
    expect(entries.filter((entry) => entry.kind === "unreached")).toHaveLength(15);
  });

  test("ruling 8: topic accuracy is 7 of 10", async () => {
    expect(await loadTopics(study)).toEqual([{ topicId: "numbers", right: 7, answered: 10 }]);
  });
});

describe("catalog updates", () => {
  test("ruling 10: a corrected key rescores old answers, and a blank stays blank", async () => {
    await runTest(study, "middle-mini-2", [[WRONG, WRONG, RIGHT, BLANK]]);
    const correctedKeys = Object.fromEntries(
      [0, 1, 2, 3].map((position) => [getQuestionId("middle-mini-2", position), WRONG_CHOICE]),
    );
    const updated = await restartStudy(study, createFixtureCatalog(correctedKeys));
    expect(await loadProgress(updated, "middle", 10)).toMatchObject({
      tests: [{ tally: { right: 2, wrong: 1, blank: 17 } }],
      topics: [{ right: 2, answered: 4 }],
    });
  });

  test("ruling 10: a corrected key removes the journal entry", async () => {
    await runDrill(study, DRILL_ID, [WRONG]);
    const updated = await restartStudy(study, createFixtureCatalog({ [QUESTION_ID]: WRONG_CHOICE }));
    expect((await loadJournalPage(updated)).counts).toEqual({ open: 0, wrong: 0, blank: 0, cleared: 0 });
  });

  test("ruling 10: an open attempt keeps its questions after they are retired from their form", async () => {
    const attemptId = await startAttempt(study, "middle-mini-2");
    const updated = await restartStudy(study, { ...study.catalog, form: () => undefined });
    await runSection(updated, attemptId, [RIGHT]);
    expect(tallyOf(await loadResponses(updated, attemptId))).toEqual({ right: 1, wrong: 0, blank: 19 });
  });

  test("ruling 10: a response to an unknown id is counted by its stored result, also after a rescore", async () => {
    await insertUnknownResponse(study, "newer-question", true);
    const updated = await restartStudy(study, createFixtureCatalog({ [QUESTION_ID]: WRONG_CHOICE }));
    expect(await loadTopics(updated)).toEqual([{ topicId: "numbers", right: 1, answered: 1 }]);
  });
});
