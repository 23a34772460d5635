import { loadHome } from "@/study/home";
import { finishLesson } from "@/study/lessons";
import { changeGoal } from "@/study/profile";
import { loadProgress } from "@/study/progress";
import { loadReport } from "@/study/report";
import { startForm } from "@/study/start";
import { loadJournalPage, RIGHT, runSection, runTest, startAttempt, WRONG } from "./support/attempts";
import { loadWeeks } from "./support/plans";
import { createTestStudy, grantPass, loadAllowance, type TestStudy } from "./support/test-study";

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy();
  await runTest(study, "middle-diagnostic", [[WRONG, WRONG, WRONG]]);
  await runTest(study, "middle-mini-1", [[RIGHT, WRONG]]);
});

const loadTaskCounts = async () => (await loadWeeks(study)).slice(0, 4).map((week) => week.tasks.length);

test("ruling 27: switching level and back deletes nothing", async () => {
  const loadViews = () =>
    Promise.all([
      loadHome(study, "middle"),
      loadProgress(study, "middle", 10),
      loadReport(study, "middle"),
      loadJournalPage(study),
    ]);
  const expectedViews = await loadViews();
  await changeGoal(study, { level: "upper" });
  await changeGoal(study, { level: "middle" });
  expect(await loadViews()).toEqual(expectedViews);
});

test("ruling 27: the plan, bands, progress and report are per level", async () => {
  await changeGoal(study, { level: "upper" });
  const home = await loadHome(study, "upper");
  expect(home.tasks).toHaveLength(8);
  expect(home.pendingDiagnosticId).toBe("upper-diagnostic");
  expect(await loadProgress(study, "upper", 10)).toMatchObject({ topics: [], tests: [] });
  expect(await loadReport(study, "upper")).toMatchObject({ tests: [], weakest: [], weekQuestionCount: 0 });
});

test("ruling 27: the allowance is shared", async () => {
  await changeGoal(study, { level: "upper" });
  expect(await loadAllowance(study)).toEqual({ leftToday: 0, leftInAll: 140 });
  expect((await startForm(study, "upper-fractions-1")).kind).toBe("limit");
});

test("ruling 27: the pass is shared", async () => {
  await grantPass(study);
  await changeGoal(study, { level: "upper" });
  expect((await startForm(study, "upper-test-1")).kind).toBe("open");
});

test("ruling 27: weeks spent at the other level are not due", async () => {
  await changeGoal(study, { level: "upper" });
  study.clock.advanceDays(21);
  await changeGoal(study, { level: "middle" });
  expect(await loadTaskCounts()).toEqual([9, 0, 0, 10]);
});

test("ruling 27: finishing a test of the inactive level does not make its past weeks due", async () => {
  await grantPass(study);
  const attemptId = await startAttempt(study, "middle-mini-2");
  await changeGoal(study, { level: "upper" });
  study.clock.advanceDays(21);
  await runSection(study, attemptId);
  await changeGoal(study, { level: "middle" });
  expect(await loadTaskCounts()).toEqual([9, 0, 0, 10]);
});

test("ruling 24: a lesson finished at the other level stays completed after its week ends", async () => {
  await changeGoal(study, { level: "upper" });
  await finishLesson(study, "upper", "lesson-fractions");
  await changeGoal(study, { level: "middle" });
  const loadFirstTask = async () => (await loadWeeks(study))[0]?.tasks[0];
  expect(await loadFirstTask()).toMatchObject({ refId: "lesson-fractions", done: true });
  study.clock.advanceDays(7);
  expect(await loadFirstTask()).toMatchObject({ refId: "lesson-fractions", done: true });
});
