import type { Locator } from "@playwright/test";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/rules/calendar";
import { repeatOutcome, type AppDriver } from "./support/app-driver";
import { exitRunner, launchFullTest, launchMiniTest, restartApp } from "./support/attempts";
import { fixClockAt, returnFromBackgroundAt, returnFromBackgroundOn } from "./support/clock";
import { expect, test } from "./support/fixtures";

/** The fraction of the ring that is still drawn. */
async function readRingFraction(timer: Locator): Promise<number> {
  const arc = timer.locator("path[stroke-dasharray]");
  const readLength = async (name: string) => parseFloat((await arc.getAttribute(name)) ?? "0");
  return 1 - (await readLength("stroke-dashoffset")) / (await readLength("stroke-dasharray"));
}

async function launchAfterTestDate(app: AppDriver) {
  await app.launch();
  await app.completeOnboarding("middle", "2027-01-21");
  await app.tapButton("Later");
  await expect(app.getText("14 days to go")).toBeVisible();
  await returnFromBackgroundOn(app, "2027-01-22");
  await expect(app.getText("Test date passed")).toBeVisible();
}

async function switchLevel(app: AppDriver, levelName: string) {
  await app.openTab("Home");
  await app.tapButton("Settings");
  await app.selectOption(levelName);
  await app.tapButton("Go back");
  await expect(app.getText(levelName)).toBeVisible();
}

test("ruling 9: a press held across the deadline does not start the next section", async ({ app, page }) => {
  await launchMiniTest(app);
  await app.getButton("Next").hover();
  await page.mouse.down();
  await fixClockAt(app, 4 * MINUTE_MS);
  await app.getButton("Start now").hover();
  await page.mouse.up();

  await app.tapButton("Go back");
  await expect(app.getText("Section 2 of 3 is next")).toBeVisible();
});

test("ruling 11: after three days away, Quant is closed and Reading waits for a tap", async ({
  app,
  page,
}) => {
  await launchFullTest(app);
  await returnFromBackgroundAt(app, 3 * DAY_MS);
  await expect(app.getHeading("Quantitative is submitted")).toBeVisible();

  await fixClockAt(app, 3 * DAY_MS + MINUTE_MS);
  await page.clock.runFor(SECOND_MS);
  await expect(app.getText("The clock waits until you start.")).toBeVisible();
  await app.tapButton("Start now");
  await expect(app.getHeading("Reading · 2 of 4")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText("40:00");
});

test("ruling 11: the break is offered after Reading only", async ({ app }) => {
  await launchFullTest(app);
  for (const section of ["Quantitative", "Reading", "Verbal"]) {
    await app.endSection();
    await expect(app.getHeading(`${section} is submitted`)).toBeVisible();
    await expect(app.getButton("Take the 10-minute break")).toBeVisible({ visible: section === "Reading" });
    await app.tapButton("Start now");
  }
});

test("ruling 11: the break lasts ten minutes across a reload and costs no test time", async ({
  app,
  page,
}) => {
  await launchFullTest(app);
  await app.startNextSection();
  await app.endSection();
  await app.tapButton("Take the 10-minute break");
  await expect(page.getByRole("timer")).toHaveText("10:00");

  await fixClockAt(app, 7 * MINUTE_MS);
  await restartApp(app);
  await expect(page.getByRole("timer")).toHaveText("3:00");

  await fixClockAt(app, 10 * MINUTE_MS);
  await expect(app.getHeading("Verbal · 3 of 4")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText("30:00");
});

test("ruling 12: after a 4-minute lock at 10:00, the ring and digits show 6:00", async ({ app, page }) => {
  const timer = page.getByRole("timer");
  await launchFullTest(app);
  await fixClockAt(app, 20 * MINUTE_MS);
  await expect(timer).toHaveText("10:00");

  await returnFromBackgroundAt(app, 24 * MINUTE_MS);

  await expect(timer).toHaveText("6:00");
  await expect.poll(() => readRingFraction(timer)).toBeCloseTo(6 / 30);
});

test("ruling 13: the clock runs on after leaving a test", async ({ app, page }) => {
  await launchMiniTest(app);
  await app.getChoices().first().click();
  await exitRunner(app, "Leave, the clock runs on");
  await fixClockAt(app, 3 * MINUTE_MS);
  await app.tapButton("Resume");

  await expect(page.getByRole("timer")).toHaveText("1:00");
  await expect(app.getChoices().first()).toBeChecked();
});

test("ruling 13: an abandoned test reaches the journal and accuracy, but has no score", async ({
  app,
  page,
}) => {
  await launchMiniTest(app);
  await app.answerQuestions(["right", "wrong"]);
  await exitRunner(app, "Abandon test");

  await app.openTab("Journal");
  await expect(page.getByRole("radio", { name: "All 1", exact: true })).toBeVisible();
  await app.openTab("Progress");
  await expect(app.getGroup("Right first try: 50%")).toBeVisible();
  await expect(app.getGroup("Test history")).toContainText("No test yet");
});

test("ruling 13: a second timed test cannot start while one is open", async ({ app }) => {
  await launchFullTest(app);
  await exitRunner(app, "Leave, the clock runs on");
  await app.tapButton(/^Mini Test 1,/);

  await expect(app.getText("One timed test at a time")).toBeVisible();
  await expect(app.getGroup("Unfinished: Full Test 1")).toBeVisible();
  await expect(app.getButton("Start test")).toHaveCount(0);
});

test("ruling 16: a reload on the tenth question keeps it, and the offer comes on Next", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.openTab("Practice");
  await app.tapButton("Start practicing");
  await app.practiceQuestions(repeatOutcome("blank", 9));
  const tenthQuestion = await app.readQuestion();

  await restartApp(app);

  expect((await app.checkAnswer("right")).id).toBe(tenthQuestion.id);
  await app.tapButton("Next");
  await expect(app.getHeading("That’s all your free questions for today")).toBeVisible();
});

test("ruling 16: with 3 left, a drill warns first, scores out of 3 and continues tomorrow", async ({
  app,
}) => {
  await launchMiniTest(app);
  // The first two sections charge 7 questions.
  await app.startNextSection();
  await exitRunner(app, "Abandon test");
  await app.selectOption("Reading");
  await app.tapButton(/^Details drill/);
  await expect(app.getText("You have 3 free questions left today")).toBeVisible();

  await app.tapButton("Start drill");
  await app.practiceQuestions(["right", "right", "wrong"]);
  await expect(app.getHeading("2 of 3 right")).toBeVisible();

  await app.tapButton("Done");
  await returnFromBackgroundAt(app, DAY_MS);
  await app.tapButton("Resume");
  // Practice resumes on the last explanation, so that nothing is charged before Next.
  await app.tapButton("Next");
  await expect(app.getHeading("Question 4 of 10")).toBeVisible();
});

test("ruling 25: practice stays open after the test date", async ({ app }) => {
  await launchAfterTestDate(app);
  await app.startDrill("Fractions 1");
  await app.checkAnswer("right");

  await expect(app.getText("That’s right!")).toBeVisible();
});

test("ruling 25: a new date continues the plan from its original start", async ({ app, page }) => {
  await launchAfterTestDate(app);
  await app.tapButton("Set date");
  await page.getByLabel("Test date", { exact: true }).fill("2027-04-01");
  await app.tapButton("Save date");

  await expect(app.getText("69 days to go")).toBeVisible();
  await expect(app.getText("Week 3 of 12")).toBeVisible();
});

test("ruling 25: with no date, the end of week 8 offers eight more", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.spendTimeInBackground(56 * DAY_MS);
  await expect(app.getText("Plan finished")).toBeVisible();
  await app.tapButton("Add weeks");

  await expect(app.getText("Week 9 of 16")).toBeVisible();
  await expect(app.getText("0 of 8 done")).toBeVisible();
});

test("ruling 27: each level keeps its own progress across a switch", async ({ app }) => {
  await launchMiniTest(app);
  await app.answerQuestions(["right", "wrong"]);
  await exitRunner(app, "Abandon test");

  await switchLevel(app, "Upper Level");
  await app.openTab("Progress");
  await expect(app.getHeading("Start with the diagnostic")).toBeVisible();

  await switchLevel(app, "Middle Level");
  await app.openTab("Progress");
  await expect(app.getGroup("Questions: 2")).toBeVisible();
});

test("ruling 27: both levels share the allowance and the pass", async ({ app }) => {
  await launchMiniTest(app);
  await exitRunner(app, "Abandon test");
  await switchLevel(app, "Upper Level");
  await expect(app.getText("147 of 150 left")).toBeVisible();

  await app.buyPass();
  await switchLevel(app, "Middle Level");
  await expect(app.getButton("Pass active")).toBeVisible();
});

test("runner: the countdown between sections is in view on a phone in landscape", async ({ app, page }) => {
  await launchMiniTest(app);
  await page.setViewportSize({ width: 844, height: 390 });
  await app.endSection();
  await expect(app.getButton("Start now")).toBeVisible();

  await expect(page.getByRole("timer")).toBeInViewport({ ratio: 1 });
});
