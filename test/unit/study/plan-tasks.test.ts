import { TOPIC_IDS } from "@/catalog/topics";
import { BAND_NAMES, bandOf } from "@/rules/accuracy";
import { accuracyOnTopic } from "@/study/bands";
import { loadHome } from "@/study/home";
import { finishLesson } from "@/study/lessons";
import { loadProgress } from "@/study/progress";
import { startTopicReview } from "@/study/redo";
import { getQuestionId } from "../../fixtures/catalog";
import {
  BLANK,
  completePractice,
  getAttemptId,
  loadQuestionIds,
  loadResponses,
  repeatAnswer,
  RIGHT,
  runDrill,
  runTest,
  WRONG,
} from "./support/attempts";
import { loadSlotTasks, loadTask } from "./support/plans";
import { createTestStudy, grantPass, insertFreeSightings, type TestStudy } from "./support/test-study";

const LAST_MONTH = "2027-02-01";

/** Numbers 1 of 3, Algebra 2 of 3, and every other topic 3 of 3. */
const DIAGNOSTIC_ANSWERS = [RIGHT, WRONG, BLANK, RIGHT, RIGHT, WRONG, ...repeatAnswer(RIGHT, 18)];

let study: TestStudy;

// The plan has 12 weeks.
beforeEach(async () => {
  study = await createTestStudy({ testDate: "2027-05-24" });
});

const runDiagnostic = (answers = DIAGNOSTIC_ANSWERS) => runTest(study, "middle-diagnostic", [answers]);
const loadAdherence = async () => (await loadProgress(study, "middle", 10)).adherence;

async function runNumbersReview(): Promise<void> {
  await completePractice(study, getAttemptId(await startTopicReview(study, "middle", "numbers")));
}

async function loadWeakTopicIds() {
  const { tasks } = await loadHome(study, "middle");
  return TOPIC_IDS.filter(
    (topicId) => tasks.filter((task) => task.activity.topicId === topicId).length === 2,
  );
}

describe("bands", () => {
  test("ruling 22: 1, 2 and 3 right of 3 are Start here, Keep building and Good start", async () => {
    const responses = await loadResponses(study, await runDiagnostic());
    const bands = (["numbers", "algebra", "geometry"] as const).map((topicId) =>
      bandOf(accuracyOnTopic(responses, topicId)),
    );
    expect(bands.map((band) => band && BAND_NAMES[band])).toEqual([
      "Start here",
      "Keep building",
      "Good start",
    ]);
  });

  test("ruling 22: without the diagnostic every topic has one task", async () => {
    const { tasks, pendingDiagnosticId } = await loadHome(study, "middle");
    expect(tasks.map((task) => task.activity.topicId)).toEqual(TOPIC_IDS);
    expect(pendingDiagnosticId).toBe("middle-diagnostic");
  });

  test("ruling 22: the diagnostic gives only its weak topic two tasks", async () => {
    await runDiagnostic();
    expect(await loadWeakTopicIds()).toEqual(["numbers"]);
  });

  test("ruling 22: a late diagnostic keeps the week's completed tasks", async () => {
    await finishLesson(study, "middle", "lesson-fractions");
    await runDiagnostic();
    expect(await loadTask(study, "numbers-1")).toMatchObject({ refId: "lesson-fractions", done: true });
    expect(await loadTask(study, "numbers-2")).toMatchObject({ refId: "middle-fractions-1", done: false });
  });

  test("ruling 22: recent first tries change the bands when the next week starts", async () => {
    await grantPass(study);
    await runDiagnostic();
    // Numbers becomes 2 of 4, and Algebra 2 of 5.
    await runDrill(study, "middle-fractions-1", [RIGHT]);
    await runDrill(study, "middle-equations-1", [WRONG, WRONG]);
    expect(await loadWeakTopicIds()).toEqual(["numbers"]);
    study.clock.advanceDays(7);
    expect(await loadWeakTopicIds()).toEqual(["algebra"]);
  });
});

describe("task order", () => {
  test("ruling 24: fresh tests come first, then labelled retakes", async () => {
    const tests = await loadSlotTasks(study, "test");
    expect(tests.map(({ refId, isRepeat }) => [refId, isRepeat])).toEqual([
      ["middle-test-1", false],
      ["middle-test-2", false],
      ["middle-test-3", false],
      ["middle-test-4", false],
      ["middle-test-1", true],
      ["middle-test-2", true],
    ]);
  });

  test("ruling 24: a topic has its lesson, then its drills, then labelled reviews", async () => {
    const tasks = (await loadSlotTasks(study, "numbers-1")).slice(0, 5);
    expect(tasks.map((task) => task.activity.title)).toEqual([
      "lesson-fractions",
      "fractions-1",
      "fractions-2",
      "Numbers review",
      "Numbers review",
    ]);
  });

  test("ruling 24: a review asks misses first", async () => {
    await runDrill(study, "middle-fractions-1", [...repeatAnswer(RIGHT, 8), WRONG, BLANK]);
    const attemptId = getAttemptId(await startTopicReview(study, "middle", "numbers"));
    expect((await loadQuestionIds(study, attemptId)).slice(0, 3)).toEqual(
      [8, 9, 0].map((position) => getQuestionId("middle-fractions-1", position)),
    );
  });

  test("ruling 24: a drill finished ahead of its week is completed in that week", async () => {
    await runDrill(study, "middle-fractions-1");
    await finishLesson(study, "middle", "lesson-fractions");
    study.clock.advanceDays(7);
    expect(await loadTask(study, "numbers-1")).toMatchObject({ refId: "middle-fractions-1", done: true });
  });

  test("ruling 24: an unfinished task is planned again the next week", async () => {
    study.clock.advanceDays(7);
    expect(await loadTask(study, "numbers-1")).toMatchObject({ refId: "lesson-fractions", done: false });
  });
});

describe("locked tasks", () => {
  test("ruling 26: a locked lesson is completed by the drill of its skill", async () => {
    expect(await loadTask(study, "algebra-1")).toMatchObject({
      refId: "lesson-equations",
      locked: true,
      alternative: { id: "middle-equations-1" },
    });
    await runDrill(study, "middle-equations-1");
    expect(await loadTask(study, "algebra-1")).toMatchObject({ done: true, locked: false });
  });

  test("ruling 26: with the pass, a drill does not complete its lesson", async () => {
    await grantPass(study);
    await runDrill(study, "middle-equations-1");
    expect(await loadTask(study, "algebra-1")).toMatchObject({
      done: false,
      locked: false,
      alternative: null,
    });
  });

  test("ruling 26: a locked full test is completed by the free mini test", async () => {
    study.clock.advanceDays(7);
    expect(await loadTask(study, "test")).toMatchObject({
      locked: true,
      alternative: { id: "middle-mini-1" },
    });
    await runTest(study, "middle-mini-1");
    expect(await loadTask(study, "test")).toMatchObject({ done: true });
  });

  test("ruling 24: after a purchase, a test that the mini test completed is planned before any retake", async () => {
    study.clock.advanceDays(7);
    await runTest(study, "middle-mini-1");
    study.clock.advanceDays(7);
    await grantPass(study);
    const tests = (await loadSlotTasks(study, "test")).slice(1, 5);
    expect(tests.map(({ refId, isRepeat }) => [refId, isRepeat])).toEqual([
      ["middle-test-2", false],
      ["middle-test-3", false],
      ["middle-test-4", false],
      ["middle-test-1", false],
    ]);
  });

  describe("in a week with two Numbers drills", () => {
    beforeEach(async () => {
      await runDiagnostic();
      await finishLesson(study, "middle", "lesson-fractions");
      study.clock.advanceDays(7);
    });

    test("ruling 26: at the total cap a drill is locked, with the topic's review as its alternative", async () => {
      await insertFreeSightings(study, 141, LAST_MONTH);
      expect(await loadTask(study, "numbers-1")).toMatchObject({
        refId: "middle-fractions-1",
        locked: true,
        isPossible: true,
        alternative: { id: "review-numbers" },
      });
    });

    test("ruling 26: an alternative completes every locked task that offers it", async () => {
      await insertFreeSightings(study, 150, LAST_MONTH);
      await runNumbersReview();
      const { tasks } = await loadHome(study, "middle");
      expect(tasks.filter((task) => task.done).map((task) => task.refId)).toEqual([
        "middle-fractions-1",
        "middle-fractions-2",
      ]);
    });

    test("ruling 26: a review does not complete a drill that fits the allowance", async () => {
      await insertFreeSightings(study, 140, LAST_MONTH);
      await runNumbersReview();
      expect(await loadTask(study, "numbers-1")).toMatchObject({ done: false, locked: false });
    });
  });
});

describe("adherence", () => {
  test("ruling 26: tasks with nothing available are left out", async () => {
    // Only the four Quant topics have seen questions to review.
    await runDiagnostic(repeatAnswer(RIGHT, 12));
    await insertFreeSightings(study, 150, LAST_MONTH);
    await finishLesson(study, "middle", "lesson-fractions");
    expect(await loadAdherence()).toEqual({ done: 1, due: 4 });
    for (const topicId of ["algebra", "geometry", "data"] as const)
      await completePractice(study, getAttemptId(await startTopicReview(study, "middle", topicId)));
    expect(await loadAdherence()).toEqual({ done: 4, due: 4 });
  });

  test("ruling 26: a week in which the app was not opened is due", async () => {
    await finishLesson(study, "middle", "lesson-fractions");
    study.clock.advanceDays(14);
    expect(await loadAdherence()).toEqual({ done: 1, due: 8 + 9 + 8 });
  });
});
