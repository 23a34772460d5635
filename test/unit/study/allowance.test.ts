import { fitsTomorrow } from "@/rules/allowance";
import { tallyOf } from "@/rules/scoring";
import { abandonAttempt } from "@/study/finish";
import { moveOnFrom } from "@/study/questions";
import { loadRedoable, startRedo } from "@/study/redo";
import { startSection } from "@/study/sections";
import { loadBriefing, startAdaptive, startForm } from "@/study/start";
import { getQuestionId } from "../../fixtures/catalog";
import {
  answerQuestions,
  checkOpenQuestion,
  getAttemptId,
  loadAttemptRow,
  loadOpenDraft,
  loadResponses,
  repeatAnswer,
  RIGHT,
  runDrill,
  runRedo,
  runSection,
  runTest,
  startAttempt,
  WRONG,
} from "./support/attempts";
import {
  createTestStudy,
  grantPass,
  insertFreeSightings,
  loadAllowance,
  restartStudy,
  type TestStudy,
} from "./support/test-study";

const DRILL_ID = "middle-fractions-1";
const MINI_TEST_ID = "middle-mini-1";
const TODAY = "2027-03-01";
const LAST_MONTH = "2027-02-01";

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy();
});

describe("untimed questions", () => {
  test("ruling 16: with 9 used, the 10th question survives a kill, can be checked, and Next reaches the limit", async () => {
    await insertFreeSightings(study, 9, TODAY);
    const attemptId = await startAttempt(study, DRILL_ID);
    expect((await loadAllowance(study)).leftToday).toBe(0);

    study = await restartStudy(study);
    expect(await startForm(study, DRILL_ID)).toEqual({ kind: "open", attemptId });
    await checkOpenQuestion(study, attemptId, WRONG);
    expect(await loadResponses(study, attemptId)).toMatchObject([{ questionId: getQuestionId(DRILL_ID, 0) }]);
    expect(await moveOnFrom(study, attemptId, 0)).toEqual({
      needed: 1,
      allowance: { leftToday: 0, leftInAll: 140 },
    });
  });

  test("ruling 16: with 3 left, a 6-question passage is announced, scored out of 3 and resumed at the 4th", async () => {
    const formId = "middle-main-idea-1";
    await insertFreeSightings(study, 7, TODAY);
    expect(await loadBriefing(study, formId)).toMatchObject({ newQuestions: 6, obstacle: null });

    const attemptId = await runDrill(study, formId, [RIGHT, RIGHT, WRONG]);
    expect(tallyOf(await loadResponses(study, attemptId))).toEqual({ right: 2, wrong: 1, blank: 0 });

    study.clock.advanceDays(1);
    expect(await moveOnFrom(study, attemptId, 2)).toBeNull();
    expect((await loadOpenDraft(study, attemptId)).questionId).toBe(getQuestionId(formId, 3));
  });

  test("ruling 16: questions withheld by a limit are not blanks when the drill is stopped", async () => {
    await insertFreeSightings(study, 9, TODAY);
    const attemptId = await runDrill(study, DRILL_ID, [RIGHT]);
    await abandonAttempt(study, { attemptId, sectionIndex: 0 });
    expect(tallyOf(await loadResponses(study, attemptId))).toEqual({ right: 1, wrong: 0, blank: 0 });
  });

  test("ruling 16: adaptive practice stops after 10 new questions", async () => {
    const attemptId = getAttemptId(await startAdaptive(study, "middle"));
    expect(await answerQuestions(study, attemptId, repeatAnswer(RIGHT, 10))).toEqual({
      needed: 1,
      allowance: { leftToday: 0, leftInAll: 140 },
    });
  });

  test("ruling 16: a redo cannot open an unseen question", async () => {
    expect(await startRedo(study, [getQuestionId("middle-test-1", 0)])).toEqual({ kind: "nothingSeen" });
  });

  test("ruling 16: at both limits, a redo and a repeated drill are free", async () => {
    await insertFreeSightings(study, 140, LAST_MONTH);
    await runDrill(study, DRILL_ID);
    await runRedo(study, [getQuestionId(DRILL_ID, 0)], RIGHT);
    const attemptId = await runDrill(study, DRILL_ID);
    expect((await loadAttemptRow(study, attemptId)).state).toBe("finished");
  });
});

describe("the free mini test of 3, 4 and 3 questions", () => {
  test("ruling 16: all questions of a section are charged when it starts", async () => {
    const attemptId = await startAttempt(study, MINI_TEST_ID);
    expect((await loadAllowance(study)).leftToday).toBe(7);
    await runSection(study, attemptId);
    await startSection(study, { attemptId, sectionIndex: 1 });
    expect((await loadAllowance(study)).leftToday).toBe(3);
  });

  test("ruling 16: with 9 left it does not start, and nothing is charged", async () => {
    await insertFreeSightings(study, 1, TODAY);
    expect(await startForm(study, MINI_TEST_ID)).toMatchObject({ kind: "limit", shortfall: { needed: 10 } });
    expect(await loadAllowance(study)).toEqual({ leftToday: 9, leftInAll: 149 });
  });

  test("ruling 16: a section that no longer fits today starts tomorrow", async () => {
    const attemptId = await startAttempt(study, MINI_TEST_ID);
    await runSection(study, attemptId);
    await runDrill(study, DRILL_ID, repeatAnswer(RIGHT, 4));
    expect(await startSection(study, { attemptId, sectionIndex: 1 })).toMatchObject({
      needed: 4,
      allowance: { leftToday: 2 },
    });
    study.clock.advanceDays(1);
    expect(await startSection(study, { attemptId, sectionIndex: 1 })).toBeNull();
  });

  test("ruling 16: other practice cannot spend the last free questions that its later sections need", async () => {
    await insertFreeSightings(study, 140, LAST_MONTH);
    await runSection(study, await startAttempt(study, MINI_TEST_ID));
    expect((await startForm(study, DRILL_ID)).kind).toBe("limit");
    expect((await startAdaptive(study, "middle")).kind).toBe("limit");
  });

  test("ruling 16: it can be finished after another device has reached the total cap", async () => {
    const attemptId = await startAttempt(study, MINI_TEST_ID);
    await insertFreeSightings(study, 150, LAST_MONTH);
    for (let sectionIndex = 0; sectionIndex < 3; sectionIndex++) await runSection(study, attemptId);
    expect((await loadAttemptRow(study, attemptId)).state).toBe("finished");
  });

  test("ruling 16: abandoning it charges only the sections that started", async () => {
    const attemptId = await startAttempt(study, MINI_TEST_ID);
    await abandonAttempt(study, { attemptId, sectionIndex: 0 });
    expect(await loadAllowance(study)).toEqual({ leftToday: 7, leftInAll: 147 });
  });
});

test("ruling 17: after 40 free and 600 paid questions and expiry, 110 are left and all 640 are redoable", async () => {
  for (const skillId of ["fractions", "equations", "angles", "averages"]) {
    await runDrill(study, `middle-${skillId}-1`);
    study.clock.advanceDays(1);
  }
  await grantPass(study);
  for (const number of [1, 2, 3, 4]) await runTest(study, `middle-test-${number}`);
  study.clock.advanceDays(365);
  expect(await loadAllowance(study)).toEqual({ leftToday: 10, leftInAll: 110 });
  expect(await loadRedoable(study, "middle")).toHaveLength(640);
});

describe("days and totals", () => {
  test("ruling 18: 10 questions at 23:50 in Los Angeles leave 10 more at 00:00", async () => {
    study = await createTestStudy({ timeZone: "America/Los_Angeles", isoTime: "2027-03-01T23:50:00-08:00" });
    await runDrill(study, DRILL_ID);
    study.clock.setTime("2027-03-01T23:59:59-08:00");
    expect((await loadAllowance(study)).leftToday).toBe(0);
    study.clock.setTime("2027-03-02T00:00:00-08:00");
    expect(await loadAllowance(study)).toEqual({ leftToday: 10, leftInAll: 140 });
  });

  test("ruling 18: the day of a sighting is not recomputed in a new time zone", async () => {
    const isoTime = "2027-03-01T23:50:00-08:00";
    study = await createTestStudy({ timeZone: "America/Los_Angeles", isoTime });
    await runDrill(study, DRILL_ID);
    const { clock } = await createTestStudy({ timeZone: "America/New_York", isoTime });
    expect((await loadAllowance({ ...study, clock })).leftToday).toBe(10);
  });

  test.each([
    { usedCount: 146, day: LAST_MONTH, expected: { leftToday: 4, leftInAll: 4 } },
    { usedCount: 10, day: "2028-03-01", expected: { leftToday: 10, leftInAll: 140 } },
    { usedCount: 155, day: LAST_MONTH, expected: { leftToday: 0, leftInAll: 0 } },
  ])(
    "ruling 18: $usedCount sightings dated $day leave $expected.leftToday today",
    async ({ usedCount, day, expected }) => {
      await insertFreeSightings(study, usedCount, day);
      expect(await loadAllowance(study)).toEqual(expected);
    },
  );

  test.each([
    ["a drill", () => startForm(study, DRILL_ID)],
    ["the mini test", () => startForm(study, MINI_TEST_ID)],
    ["adaptive practice", () => startAdaptive(study, "middle")],
  ])("ruling 18: at the total cap %s is refused and stores no attempt", async (_, start) => {
    await insertFreeSightings(study, 150, LAST_MONTH);
    expect((await start()).kind).toBe("limit");
    expect(await study.connection.query("select id from attempts", [])).toEqual([]);
  });

  test.each([
    { usedCount: 10, expected: true },
    { usedCount: 150, expected: false },
  ])("ruling 18: with $usedCount used, fitsTomorrow is $expected", async ({ usedCount, expected }) => {
    await insertFreeSightings(study, usedCount, TODAY);
    expect(fitsTomorrow(await loadAllowance(study), 1)).toBe(expected);
  });
});
