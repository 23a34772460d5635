import { DAY_MS, SECOND_MS } from "@/rules/calendar";
import type { Outcome } from "@/rules/scoring";
import { repeatOutcome, type AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

/** Moves the clock only when told to, so that time on a question is exact. */
async function advanceFixedClock({ page }: AppDriver, seconds: number) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + seconds * SECOND_MS);
}

/** Quantitative: 150 s right, 5 s wrong, one not reached. Later sections are ended at their first question. */
async function takeUnevenMiniTest(app: AppDriver) {
  await app.launchAsNewStudent("middle");
  await advanceFixedClock(app, 0);
  await app.startTest("Mini Test 1");
  await advanceFixedClock(app, 150);
  await app.answerQuestions(["right", "wrong"]);
  await advanceFixedClock(app, 5);
  await app.startNextSection();
  await app.startNextSection();
  await app.endSection();
  await expect(app.getHeading("Score report")).toBeVisible();
}

async function finishDrillAfter(app: AppDriver, outcome: Outcome) {
  await app.checkAnswer(outcome);
  await app.tapButton("Exit");
  await app.tapButton("Finish now");
  await app.tapButton("Done");
}

/** Ends on the Journal tab. */
async function launchWithOneMiss(app: AppDriver) {
  await app.launchAsNewStudent("middle");
  await app.startDrill("Fractions 1");
  await finishDrillAfter(app, "wrong");
  await app.openTab("Journal");
}

test("pacing: the chart names time sinks and rushed misses", async ({ app }) => {
  await takeUnevenMiniTest(app);
  await app.tapButton(/^Pacing/);

  await expect(app.getGroup("Time per question")).toContainText(
    /1 right.*1 wrong.*0 skipped.*1 not reached.*72 seconds a question. Your average was 78/,
  );
  await expect(app.getGroup("Time sinks").getByRole("button")).toHaveText(["Q1 · 2:30"]);
  await expect(app.getGroup("Rushed misses").getByRole("button")).toHaveText(["Q2 · 0:05"]);
  await app.tapButton("Q2 · 0:05");
  await expect(app.getHeading("1. Quantitative · Question 2")).toBeVisible();
});

test("pacing: the top next step opens a free lesson", async ({ app }) => {
  await takeUnevenMiniTest(app);
  await app.tapButton(/^Pacing/);

  const steps = app.getGroup("Next steps").getByRole("button");
  await expect(steps).toHaveCount(3);
  await expect(steps.first()).toContainText(
    "1 question took far longer than the pace, and 6 questions were not reached.",
  );
  await steps.first().click();
  await expect(app.getButton("Mark done")).toBeVisible();
});

test("pacing: the top next step is on the parent's report", async ({ app, page }) => {
  await takeUnevenMiniTest(app);
  await app.tapButton("Done");
  await app.openTab("Progress");
  await app.tapButton("Report");

  await expect(page.getByRole("img", { name: /^Progress report/ })).toContainText(
    "Keep moving through each section",
  );
});

test("guessing: Progress counts net points by choices ruled out, and gives no early advice", async ({
  app,
}) => {
  await app.launchAsNewStudent("upper");
  await app.startDrill("Core words 1", "Verbal");
  for (const [ruledOutCount, outcome] of [
    [0, "wrong"],
    [2, "right"],
    [2, "wrong"],
    [3, "blank"],
  ] as const) {
    await app.ruleOutWrongChoices(ruledOutCount);
    await app.practiceQuestions([outcome]);
  }
  await app.ruleOutChoice((await app.readQuestion()).correctIndex);
  await finishDrillAfter(app, "wrong");
  await app.openTab("Progress");

  await expect(app.getGroup("0 choices ruled out: 1 answer, −0.25 net points")).toBeVisible();
  await expect(app.getGroup("2 choices ruled out: 2 answers, 0.75 net points")).toBeVisible();
  await expect(app.getGroup("Your guessing")).toContainText(
    /two or more ruled out: 1\.\s*Times you ruled out the right answer: 1 of 4\..*too early for advice/,
  );
});

test("guessing: ten narrowed answers are enough for advice", async ({ app }) => {
  await app.launchAsNewStudent("upper");
  await app.startDrill("Core words 1", "Verbal");
  for (const outcome of [...repeatOutcome("right", 4), ...repeatOutcome("wrong", 6)]) {
    await app.ruleOutWrongChoices(2);
    await app.practiceQuestions([outcome]);
  }
  await app.tapButton("Done");
  await app.openTab("Progress");

  await expect(app.getGroup("2 choices ruled out: 10 answers, 2.50 net points")).toBeVisible();
  await expect(app.getText("your answers earn points. Keep it up.")).toBeVisible();
});

test("retries: a miss comes due after 1, 3 and 7 days, and stays viewable once cleared", async ({ app }) => {
  await launchWithOneMiss(app);
  for (const [dayCount, expectedText] of [
    [1, "Retry 1 of 3 due Jan 8"],
    [3, "Retry 2 of 3 due Jan 11"],
    [7, "Retry 3 of 3 due Jan 18"],
  ] as const) {
    await expect(app.getText(expectedText)).toBeVisible();
    await expect(app.getButton("Retry")).toHaveCount(0);
    await app.spendTimeInBackground(dayCount * DAY_MS);
    await app.tapButton("Retry");
    await app.practiceQuestions(["right"]);
    await app.tapButton("Done");
  }

  await expect(app.getHeading("Every mistake is cleared")).toBeVisible();
  await app.selectOption("Cleared 1");
  await app.tapButton(/^Numbers/);
  await expect(app.getGroup("Step by step")).toBeVisible();
});

test("retries: at most ten are due in a day", async ({ app }) => {
  await app.launch({ sampleResponseCount: 200 });
  await expect(app.getGroup("Due today: 10 retries")).toBeVisible();
  await app.tapButton("Retry");
  await app.practiceQuestions(repeatOutcome("right", 10));
  await app.tapButton("Done");

  await expect(app.getGroup(/^Next step/)).toBeVisible();
  await app.spendTimeInBackground(DAY_MS);
  await expect(app.getGroup("Due today: 10 retries")).toBeVisible();
});

test("retries: a cause tag is kept", async ({ app, page }) => {
  await launchWithOneMiss(app);
  await app.tapButton(/^Numbers/);
  await app.selectOption("Misread");
  await expect(page.getByRole("radio", { name: "Misread" })).toBeChecked();
  await page.reload();
  await app.openTab("Journal");

  await expect(app.getButton(/^Numbers/)).toContainText("Misread");
});

test("retries: a similar question has the same skill and uses the allowance", async ({ app }) => {
  await launchWithOneMiss(app);
  await app.tapButton(/^Numbers/);
  await app.tapButton("Try a similar question");

  expect((await app.checkAnswer("right")).skillId).toBe("fractions");
  await app.tapButton("See results");
  await app.tapButton("Done");
  await app.tapButton("Go back");
  await app.openTab("Home");
  await expect(app.getButton("8 free today")).toBeVisible();
});

test("retries: an entry is one tap from its lesson, and one more from a drill", async ({ app }) => {
  await launchWithOneMiss(app);
  await app.tapButton(/^Numbers/);
  await app
    .getButton(/Lesson · /)
    .first()
    .click();
  await app.tapButton("Practice this");

  await expect(app.getButton("Start drill")).toBeVisible();
  await expect(app.getHeading(/^Fractions \d$/)).toBeVisible();
});
