import { STRATEGY_LESSON_IDS } from "@/catalog/topics";
import { loadResults } from "@/study/attempt-view";
import { getPacedAnswers, loadNextSteps } from "@/study/pacing";
import { loadProgress } from "@/study/progress";
import { loadReport } from "@/study/report";
import { updateSettings } from "@/study/settings";
import { CORRECT_CHOICE, getQuestionId } from "../../fixtures/catalog";
import { BLANK, repeatAnswer, RIGHT, runDrill, runRedo, runTest, WRONG } from "./support/attempts";
import { createTestStudy, type TestStudy } from "./support/test-study";

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy({ hasPass: true });
});

describe("pacing", () => {
  const MINI_TEST_ANSWERS = [
    [
      { ...WRONG, seconds: 145 },
      { ...WRONG, seconds: 17 },
      { ...RIGHT, seconds: 60 },
    ],
    [
      { ...RIGHT, seconds: 200 },
      { ...BLANK, seconds: 30 },
    ],
    repeatAnswer({ ...RIGHT, seconds: 20 }, 3),
  ];

  const runMiniTest = () => runTest(study, "middle-mini-1", MINI_TEST_ANSWERS);
  const loadPacedAnswers = async () =>
    getPacedAnswers(study.catalog, await loadResults(study, await runMiniTest()));

  test("pacing: each answer has its outcome, its time and its section's pace", async () => {
    expect(
      (await loadPacedAnswers()).map(
        ({ outcome, seconds, paceSeconds }) => `${outcome} ${seconds}/${paceSeconds}`,
      ),
    ).toEqual([
      "wrong 145/72",
      "wrong 17/72",
      "right 60/72",
      "right 200/60",
      "blank 30/60",
      "unreached 0/60",
      "unreached 0/60",
      "right 20/30",
      "right 20/30",
      "right 20/30",
    ]);
  });

  test("pacing: only the first question of a passage includes reading time", async () => {
    expect((await loadPacedAnswers()).filter((answer) => answer.startsPassage)).toMatchObject([
      { sectionIndex: 1, position: 0 },
    ]);
  });

  test("pacing: extra time makes the paces 108, 90 and 45 seconds", async () => {
    await updateSettings(study, { extraTime: true });
    expect([...new Set((await loadPacedAnswers()).map((answer) => answer.paceSeconds))]).toEqual([
      108, 90, 45,
    ]);
  });

  test("pacing: the three next steps are ordered by points lost and open a lesson or drill", async () => {
    // Time sink and unreached: 1.25 + 2. Fractions: 2 × 1.25. Rushed: 1.25. Main idea, at 1, is left out.
    expect(await loadNextSteps(study, await runMiniTest())).toMatchObject([
      {
        reason: "1 question took far longer than the pace, and 2 questions were not reached.",
        activity: { id: STRATEGY_LESSON_IDS.pacing },
      },
      { reason: "2 questions missed on this skill.", activity: { id: "middle-fractions-1" } },
      { reason: "1 very quick answer was wrong.", activity: { id: STRATEGY_LESSON_IDS.rulingOut } },
    ]);
  });

  test("pacing: a skill step opens the first unfinished drill", async () => {
    await runDrill(study, "middle-fractions-1");
    expect((await loadNextSteps(study, await runMiniTest()))[1]?.activity.id).toBe("middle-fractions-2");
  });

  test("pacing: the top step is on the parent's report", async () => {
    await runMiniTest();
    expect((await loadReport(study, "middle")).nextStep?.title).toBe("Keep moving through each section");
  });
});

describe("guessing", () => {
  const loadGuessing = async () => (await loadProgress(study, "middle", 10)).guessing;

  beforeEach(() =>
    runTest(study, "middle-mini-2", [
      [
        RIGHT,
        WRONG,
        BLANK,
        { choice: 0, eliminated: [CORRECT_CHOICE] },
        { ...RIGHT, eliminated: [0, 3] },
        { ...WRONG, eliminated: [0, 3] },
        { ...WRONG, eliminated: [0, CORRECT_CHOICE] },
        { ...BLANK, eliminated: [0, 3] },
        { ...RIGHT, eliminated: [0, 3, 4] },
        { ...RIGHT, eliminated: [0, 1, 3, 4] },
      ],
    ]),
  );

  test("guessing: net points, missed guesses and eliminated keys are counted from reached questions", async () => {
    expect(await loadGuessing()).toEqual({
      rows: [
        { eliminatedCount: 0, answerCount: 2, netQuarters: 3 },
        { eliminatedCount: 1, answerCount: 1, netQuarters: -1 },
        { eliminatedCount: 2, answerCount: 3, netQuarters: 2 },
        { eliminatedCount: 3, answerCount: 2, netQuarters: 8 },
      ],
      missedGuessCount: 1,
      eliminationCount: 7,
      keyEliminatedCount: 2,
      advice: null,
    });
  });

  test("guessing: a redo is not counted", async () => {
    const expectedSummary = await loadGuessing();
    await runRedo(study, [getQuestionId("middle-mini-2", 1)], { ...RIGHT, eliminated: [0, 1] });
    expect(await loadGuessing()).toEqual(expectedSummary);
  });
});
