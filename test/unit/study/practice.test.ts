import { keepDraft, keepInk } from "@/study/answers";
import { loadRunnerData } from "@/study/attempt-view";
import { abandonAttempt } from "@/study/finish";
import { loadPractice } from "@/study/practice";
import { checkQuestion, moveOnFrom } from "@/study/questions";
import { loadRedoable, startRedo, startTopicReview } from "@/study/redo";
import { loadRunningSection } from "@/study/sections";
import { startAdaptive, startForm } from "@/study/start";
import { CORRECT_CHOICE, getQuestionId, WRONG_CHOICE } from "../../fixtures/catalog";
import {
  checkOpenQuestion,
  getAttemptId,
  loadAttemptRow,
  loadOpenDraft,
  loadResponses,
  repeatAnswer,
  RIGHT,
  runDrill,
  runSection,
  saveAnswers,
  startAttempt,
  WRONG,
} from "./support/attempts";
import { createTestStudy, loadAllowance, restartStudy, type TestStudy } from "./support/test-study";

const DRILL_ID = "middle-fractions-1";
const SEEN_QUESTION_ID = getQuestionId("middle-angles-1", 0);

let study: TestStudy;

describe("every kind of attempt", () => {
  const UNTIMED_STARTS = [
    ["the diagnostic", () => startForm(study, "middle-diagnostic")],
    ["a drill", () => startForm(study, DRILL_ID)],
    ["adaptive practice", () => startAdaptive(study, "middle")],
    ["a redo", () => startRedo(study, [SEEN_QUESTION_ID])],
  ] as const;

  beforeEach(async () => {
    study = await createTestStudy({ hasPass: true });
    const attemptId = await runDrill(study, "middle-angles-1", [WRONG]);
    await abandonAttempt(study, { attemptId, sectionIndex: 0 });
  });

  test.each([...UNTIMED_STARTS, ["a full test", () => startForm(study, "middle-test-1")] as const])(
    "ruling 9: starting %s twice creates one attempt",
    async (_, start) => {
      const [first, second] = await Promise.all([start(), start()]);
      expect(second).toEqual(first);
      expect((await loadPractice(study, "middle")).unfinished.local).toHaveLength(1);
    },
  );

  test.each(UNTIMED_STARTS)(
    "ruling 14: %s has no deadline and resumes a week after a kill",
    async (_, start) => {
      const attemptId = getAttemptId(await start());
      const draft = { ...(await loadOpenDraft(study, attemptId)), choice: CORRECT_CHOICE };
      await keepDraft(study, draft, 0);
      study.clock.advanceDays(7);
      study = await restartStudy(study);
      expect(await start()).toEqual({ kind: "open", attemptId });
      expect((await loadRunnerData(study, attemptId)).drafts).toEqual([draft]);
      expect(await loadRunningSection(study)).toBeNull();
    },
  );
});

describe("untimed attempts", () => {
  beforeEach(async () => {
    study = await createTestStudy();
  });

  test("ruling 14: the diagnostic accepts an answer after its suggested 24 minutes", async () => {
    const attemptId = await startAttempt(study, "middle-diagnostic");
    expect((await loadAttemptRow(study, attemptId)).sections).toMatchObject([{ minutes: 24 }]);
    study.clock.advanceDays(1);
    await runSection(study, attemptId, [RIGHT]);
    expect((await loadResponses(study, attemptId))[0]?.correct).toBe(true);
  });

  test("ruling 9: a second Check does not change the response", async () => {
    const attemptId = await startAttempt(study, DRILL_ID);
    const draft = await checkOpenQuestion(study, attemptId, WRONG);
    await checkQuestion(study, { ...draft, choice: CORRECT_CHOICE });
    expect(await loadResponses(study, attemptId)).toMatchObject([{ choice: WRONG_CHOICE }]);
  });

  test("ruling 9: a double tap on Next advances and charges once", async () => {
    const attemptId = await startAttempt(study, DRILL_ID);
    await checkOpenQuestion(study, attemptId, RIGHT);
    await Promise.all([moveOnFrom(study, attemptId, 0), moveOnFrom(study, attemptId, 0)]);
    expect((await loadAttemptRow(study, attemptId)).position).toBe(1);
    expect((await loadAllowance(study)).leftToday).toBe(8);
  });

  test("ruling 13: stopping a drill does not record an untouched question as a blank", async () => {
    const attemptId = await runDrill(study, DRILL_ID, [RIGHT]);
    await abandonAttempt(study, { attemptId, sectionIndex: 0 });
    expect(await loadResponses(study, attemptId)).toHaveLength(1);
    expect((await loadAttemptRow(study, attemptId)).state).toBe("abandoned");
  });

  test("ruling 13: stopping a drill records a question that has only ink", async () => {
    const attemptId = await startAttempt(study, DRILL_ID);
    await keepInk(study, attemptId, getQuestionId(DRILL_ID, 0), "ink");
    await abandonAttempt(study, { attemptId, sectionIndex: 0 });
    expect(await loadResponses(study, attemptId)).toMatchObject([{ choice: null, reached: true }]);
  });

  test("ruling 24: stopping a drill after its last question is checked finishes it", async () => {
    const attemptId = await runDrill(study, DRILL_ID, repeatAnswer(RIGHT, 9));
    await checkOpenQuestion(study, attemptId, WRONG);
    await abandonAttempt(study, { attemptId, sectionIndex: 0 });
    expect((await loadPractice(study, "middle")).lastTallies[DRILL_ID]).toEqual({
      right: 9,
      wrong: 1,
      blank: 0,
    });
  });
});

describe.each(["middle-mini-1", "middle-diagnostic"])("while %s is running", (formId) => {
  let attemptId: string;

  beforeEach(async () => {
    study = await createTestStudy();
    attemptId = await startAttempt(study, formId);
    await saveAnswers(study, attemptId, [WRONG]);
  });

  test("ruling 16: its seen questions are not listed for redo or topic review", async () => {
    expect(await loadRedoable(study, "middle")).toEqual([]);
    expect(await startTopicReview(study, "middle", "numbers")).toEqual({ kind: "nothingSeen" });
  });

  test("ruling 16: its seen questions cannot be redone by id", async () => {
    expect(await startRedo(study, [getQuestionId(formId, 0)])).toEqual({ kind: "nothingSeen" });
  });

  test("ruling 16: its seen questions are not listed for redo on another device", async () => {
    expect(await loadRedoable({ ...study, deviceId: "tablet" }, "middle")).toEqual([]);
  });

  test("ruling 16: its questions can be redone once their section closes", async () => {
    await runSection(study, attemptId);
    expect((await startRedo(study, [getQuestionId(formId, 0)])).kind).toBe("open");
  });
});
