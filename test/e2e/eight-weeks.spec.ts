import { formatCount } from "@/lib/format-text";
import { shiftDay } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import type { AppDriver } from "./support/app-driver";
import { exitRunner, restartApp } from "./support/attempts";
import { expect, test } from "./support/fixtures";
import { PlanStudent } from "./support/plan-student";
import { readPlanTasks } from "./support/plan-tasks";

const START_DAY = "2027-02-04";
const DAYLIGHT_SAVING_START = { day: "2027-03-14", weekIndex: 5 };
const TEST_DAY = "2027-04-01";
const WEEK_COUNT = 8;
const FULL_TEST_TITLES = ["Full Test 1", "Full Test 2", "Full Test 3", "Full Test 4"];

test.describe.configure({ timeout: 900_000 });

async function expectHomeToMatch(student: PlanStudent, hasPass: boolean) {
  const { app, log } = student;
  const doneFlags = student.getWeekTasks().map((task) => task.isDone);
  await expect.poll(async () => (await readPlanTasks(app)).map((task) => task.isDone)).toEqual(doneFlags);
  await expect(app.getText(/^\d+ of \d+ done$/)).toHaveText(
    `${doneFlags.filter(Boolean).length} of ${doneFlags.length} done`,
  );

  const { dueRetryCount } = log.getJournalCounts();
  const retriesCard = app.getGroup(/^Due today/);
  if (dueRetryCount === 0) await expect(retriesCard).toBeHidden();
  else
    await expect(retriesCard).toHaveAccessibleName(
      `Due today: ${formatCount(dueRetryCount, "retry", "retries")}`,
    );

  const { todayCount, totalCount } = log.getFreeAllowance();
  await expect(app.getText(/^\d+ of \d+ left$/)).toHaveText(
    hasPass ? [] : [`${todayCount} of 10 left`, `${totalCount} of 150 left`],
  );
}

async function expectJournalToMatch({ app, log }: PlanStudent) {
  const { wrongCount, blankCount, clearedCount } = log.getJournalCounts();
  await expect(app.page.getByRole("radiogroup", { name: "Show" }).getByRole("radio")).toHaveText([
    `All ${wrongCount + blankCount}`,
    `Wrong ${wrongCount}`,
    `Blank ${blankCount}`,
    `Cleared ${clearedCount}`,
  ]);
}

async function expectProgressToMatch({ app, log, tasksByWeek }: PlanStudent) {
  const { questionCount, accuracyPercent, activeDayCount } = log.getProgressCounts();
  const metrics = {
    Questions: questionCount,
    "Right first try": `${accuracyPercent}%`,
    "Misses fixed": log.getJournalCounts().fixedCount,
  };
  for (const [label, value] of Object.entries(metrics))
    await expect(app.getGroup(new RegExp(`^${label}:`))).toHaveAccessibleName(`${label}: ${value}`);

  const tasks = tasksByWeek.flat();
  await expect(app.getText(/tasks done$/)).toHaveText(
    `${tasks.filter((task) => task.isDone).length} of ${tasks.length} tasks done`,
  );
  await expect(app.getGroup("Plan adherence")).toContainText(
    `You practiced on ${formatCount(activeDayCount, "day")}`,
  );

  const testRows = app.getGroup("Test history").getByRole("button", { name: /\d right/ });
  await expect(testRows).toHaveText(
    log.tests
      .map(({ title, rightCount, questionCount, score }, index) => {
        const isRetake = log.tests.slice(0, index).some((earlier) => earlier.title === title);
        return new RegExp(
          `${title}.* ${rightCount} of ${questionCount} right${isRetake ? " · Retake" : ""}${score}$`,
        );
      })
      .reverse(),
  );
}

async function expectReportToMatch({ app, log }: PlanStudent, remainingDayCount: number) {
  const testSummaries = log.tests
    .slice(-3)
    .reverse()
    .map(({ title, rightCount, score }) => `${title}: ${rightCount} right, ${score} after penalty`);
  const expectedSummary = [
    `${formatCount(remainingDayCount, "day")} to test`,
    `${log.getProgressCounts().weekQuestionCount} questions this week`,
    testSummaries.join(". ") || "No test yet",
  ].join(". ");
  await expect(app.page.getByRole("img", { name: "Progress report" })).toHaveAccessibleName(
    new RegExp(`Level. ${expectedSummary}. Strongest`),
  );
}

async function expectScreensToMatch(student: PlanStudent, hasPass: boolean, remainingDayCount: number) {
  const { app } = student;
  await expectHomeToMatch(student, hasPass);
  await app.openTab("Journal");
  await expectJournalToMatch(student);
  await app.openTab("Progress");
  await expectProgressToMatch(student);
  await app.tapButton("Report");
  await expectReportToMatch(student, remainingDayCount);
  await app.tapButton("Go back");
  await app.openTab("Home");
}

/** Home's suggestion must open work that can be started, and not a lock or a limit. Returns without doing it. */
async function expectNextStepToOpen(app: AppDriver) {
  await app
    .getGroup(/^(Next step|Due today|All done for now|Good luck):/)
    .getByRole("button")
    .click();
  await expect(app.getButton(/^(Mark done|Start drill|Start test|Check|Study \d+ cards)$/)).toBeVisible();
  if (await app.getButton("Exit").isVisible()) await exitRunner(app, "Finish now");
  else await app.tapButton("Go back");
}

async function enrollStudent(app: AppDriver, level: ExamLevel): Promise<PlanStudent> {
  const student = new PlanStudent(app, level, START_DAY);
  await app.launch({}, new Date(`${START_DAY}T00:00:00-05:00`));
  await app.completeOnboarding(level, TEST_DAY);
  await student.takeDiagnostic();
  return student;
}

const hasFreeQuestions = ({ log }: PlanStudent) => log.getFreeAllowance().todayCount > 0;

/** A free student uses all ten questions on each study day, and so reaches the cap at the end of week 7. */
async function completeDailyPractice(student: PlanStudent, hasPass: boolean) {
  await student.completeNextTask(hasPass || hasFreeQuestions(student) ? "Drill" : "Review");
  if (!hasPass) await student.exhaustDailyAllowance();
}

/** Studies within an hour of midnight, where a wrong UTC offset would change the day. */
async function followPlan(student: PlanStudent, hasPass: boolean) {
  const { app } = student;
  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex++) {
    const remainingDayCount = (WEEK_COUNT - weekIndex) * 7;

    await test.step(`week ${weekIndex + 1}, first day`, async () => {
      await student.openAppOn(shiftDay(START_DAY, weekIndex * 7), "00:20");
      await expect(app.getText(`${remainingDayCount} days to go`)).toBeVisible();
      await expect(app.getText(`Week ${weekIndex + 1} of ${WEEK_COUNT}`)).toBeVisible();
      await student.recordNewWeek();
      expect(
        student.getWeekTasks().filter((task) => !task.activity),
        "locked tasks without a free alternative",
      ).toEqual([]);
      await student.completeNextTask("Lesson");
      await completeDailyPractice(student, hasPass);
      await expectHomeToMatch(student, hasPass);
    });

    if (weekIndex === DAYLIGHT_SAVING_START.weekIndex)
      await test.step("first day of daylight saving time", async () => {
        await student.openAppOn(DAYLIGHT_SAVING_START.day, "23:20");
        await expect(app.getText("18 days to go")).toBeVisible();
        await completeDailyPractice(student, hasPass);
        await expectHomeToMatch(student, hasPass);
      });

    await test.step(`week ${weekIndex + 1}, last day`, async () => {
      await student.openAppOn(shiftDay(START_DAY, weekIndex * 7 + 6), "23:20");
      await expect(app.getText(`${formatCount(remainingDayCount - 6, "day")} to go`)).toBeVisible();
      if (weekIndex % 2 === 1) await student.completeNextTask("Timed test");
      else await student.completeDueRetries();
      if (!hasPass && hasFreeQuestions(student)) await completeDailyPractice(student, hasPass);
      await expectScreensToMatch(student, hasPass, remainingDayCount - 6);
      await restartApp(app);
      await expectNextStepToOpen(app);
    });
  }

  await test.step("test day", async () => {
    await student.openAppOn(TEST_DAY, "00:20");
    await expect(app.getGroup(/^Good luck:/)).toBeVisible();
    await expectNextStepToOpen(app);
  });
}

const getPlannedTestTitles = ({ tasksByWeek }: PlanStudent) =>
  tasksByWeek.flat().flatMap(({ title }) => (title.startsWith("Full Test") ? title : []));

test("eight weeks: a free Middle student follows the plan past the 150 cap to test day", async ({ app }) => {
  const student = await enrollStudent(app, "middle");
  await followPlan(student, false);

  await expect(app.getText(/^0 of 150 left$/)).toBeVisible();
  const reviewedTasks = student
    .getWeekTasks()
    .filter((task) => task.isDone && task.activity?.kind === "Review");
  expect(reviewedTasks, "tasks of the last week completed after the cap").not.toEqual([]);
  expect(getPlannedTestTitles(student)).toEqual(FULL_TEST_TITLES);
  expect(student.log.tests.map(({ title }) => title)).toEqual(Array(4).fill("Mini Test 1"));
});

test("eight weeks: a paying Upper student takes four different full tests before test day", async ({
  app,
}) => {
  const student = await enrollStudent(app, "upper");
  await app.buyPass();
  await followPlan(student, true);

  expect(getPlannedTestTitles(student)).toEqual(FULL_TEST_TITLES);
  expect(student.log.tests.map(({ title }) => title)).toEqual(FULL_TEST_TITLES);
});
