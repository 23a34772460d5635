import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/rules/calendar";
import { seededChance } from "@/rules/chance";
import type { AppDriver } from "./support/app-driver";
import {
  exitRunner,
  finishMiniTest,
  launchDiagnostic,
  launchFullTest,
  launchMiniTest,
  restartApp,
} from "./support/attempts";
import { catalog } from "./support/bank";
import { fixClockAt, returnFromBackgroundAt, returnFromBackgroundOn } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { getPointIn } from "./support/gestures";
import {
  drawLine,
  expectStrokeCount,
  expectStrokeWidths,
  getScratchPad,
  readStrokeBounds,
} from "./support/ink";
import { RandomSectionDriver } from "./support/random-section-driver";
import { LANDSCAPE_TABLET_VIEWPORT } from "./support/viewports";

const ACTIONS_PER_SECTION = 12;
const RELOAD_PROBABILITY = 0.2;

const getSaveError = ({ page }: AppDriver) => page.getByText("Not saved", { exact: true });

/** Answers the mini test's first section with 2 right and 1 wrong. Only the first answer reaches the database. */
async function answerWhileWritesFail(app: AppDriver) {
  await launchMiniTest(app);
  await app.chooseAnswer("right");
  await app.waitForDatabase();
  await app.setDevOptions({ databaseFault: "write" });
  await app.tapButton("Next");
  await app.answerQuestions(["right", "wrong"]);
  await expect(getSaveError(app)).toBeVisible();
}

async function restoreWrites(app: AppDriver) {
  await app.setDevOptions({ databaseFault: "none" });
  await expect(getSaveError(app)).toBeHidden();
}

/** Starts a horizontal stroke, resizes the window, and moves the pointer 2 pt further before releasing it. */
async function resizeInMidStroke(app: AppDriver) {
  const { page } = app;
  const pad = getScratchPad(app);
  const { x, y } = await getPointIn(pad, 0.1, 0.5);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 8 });
  await page.setViewportSize(LANDSCAPE_TABLET_VIEWPORT);
  // The ink is rescaled once the pad has handled its new layout.
  await expect.poll(async () => (await readStrokeBounds(pad)).at(-1)?.width).toBeGreaterThan(120);
  await page.mouse.move(x + 102, y, { steps: 2 });
  await page.mouse.up();
}

test("faults: reloads at seeded random moments of a full test lose no answer and no time", async ({
  app,
  page,
}) => {
  test.slow();
  const random = seededChance("reloads");
  const expectedTallies: string[] = [];
  let elapsedMinutes = 0;
  await launchFullTest(app);

  for (const [index, { questionIds, minutes }] of catalog.form("upper-test-1")?.sections.entries() ?? []) {
    if (index > 0) await app.tapButton("Start now");
    await app.waitForQuestion(1);
    const section = new RandomSectionDriver(app, questionIds, random);
    for (let minute = 1; minute <= ACTIONS_PER_SECTION; minute++) {
      await fixClockAt(app, ++elapsedMinutes * MINUTE_MS);
      await section.performRandomAction();
      if (random() > RELOAD_PROBABILITY) continue;
      await restartApp(app);
      await section.expectRecordedState();
      await expect(page.getByRole("timer")).toHaveText(`${minutes - minute}:00`);
    }
    expectedTallies.push(section.describeExpectedTally());
    await app.endSection();
    await restartApp(app);
  }

  const rows = app.getGroup("Scores by section").getByRole("group");
  await expect(app.getHeading("Score report")).toBeVisible();
  await expect(rows).toHaveCount(expectedTallies.length);
  for (const [index, tally] of expectedTallies.entries())
    await expect(rows.nth(index)).toHaveAccessibleName(new RegExp(`: ${tally},`));
});

test("faults: a reload while a section closes leaves it fully open or fully closed", async ({
  app,
  page,
}) => {
  await launchMiniTest(app);
  await app.answerQuestions(["right", "right", "wrong"]);
  await app.waitForDatabase();
  await app.endSection();
  await page.reload();

  await expect(app.getButton("Start now").or(app.getButton("All questions"))).toBeVisible();
  if (await app.getButton("All questions").isVisible()) await app.endSection();
  await finishMiniTest(app);
  await expect(app.getGroup(/^1\. Quantitative: 2 right, 1 wrong, 0 blank/)).toBeVisible();
});

test("faults: “Not saved” lasts across retries and screens while writes fail", async ({ app, page }) => {
  await answerWhileWritesFail(app);
  await exitRunner(app, "Leave, the clock runs on");
  await app.openTab("Lessons");
  await page.clock.runFor(MINUTE_MS);

  await expect(getSaveError(app)).toBeVisible();
});

test("faults: answers and ink made while writes fail are saved after recovery", async ({ app, page }) => {
  await answerWhileWritesFail(app);
  await drawLine(app, { y: 30, width: 100 });
  await page.clock.runFor(2 * SECOND_MS);
  await app.waitForDatabase();
  await restoreWrites(app);
  await restartApp(app);

  await expectStrokeWidths(getScratchPad(app), [100]);
  await app.endSection();
  await finishMiniTest(app);
  await expect(app.getGroup(/^1\. Quantitative: 2 right, 1 wrong, 0 blank/)).toBeVisible();
});

for (const location of ["inside", "outside"]) {
  test(`faults: unsaved answers count when the deadline passes ${location} the runner`, async ({
    app,
    page,
  }) => {
    await answerWhileWritesFail(app);
    if (location === "outside") await exitRunner(app, "Leave, the clock runs on");
    await returnFromBackgroundAt(app, 5 * MINUTE_MS);
    await page.clock.runFor(5 * SECOND_MS);
    await restoreWrites(app);
    await restartApp(app);

    if (location === "outside") await app.tapButton("Resume");
    await finishMiniTest(app);
    await expect(app.getGroup(/^1\. Quantitative: 2 right, 1 wrong, 0 blank/)).toBeVisible();
  });
}

test("faults: an answer checked while writes fail is graded after recovery", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.startDrill("Fractions 1");
  await app.setDevOptions({ databaseFault: "write" });
  await app.chooseAnswer("right");
  await app.tapButton("Check");
  await expect(getSaveError(app)).toBeVisible();
  await restoreWrites(app);

  await expect(app.getText("That’s right!")).toBeVisible();
});

test("faults: a failed Start says so, and works when tried again", async ({ app }) => {
  await app.launch();
  await app.completeOnboarding("middle");
  await app.setDevOptions({ databaseFault: "write" });
  await app.tapButton("Start diagnostic");
  await expect(app.getText("Your last change didn’t go through")).toBeVisible();

  await app.setDevOptions({ databaseFault: "none" });
  await app.tapButton("Start diagnostic");
  await app.waitForQuestion(1);
  await expect(getSaveError(app)).toBeHidden();
});

test("faults: a database that won’t open offers Retry and keeps its data", async ({ app }) => {
  await launchDiagnostic(app);
  await app.getChoices().first().click();
  await app.setDevOptions({ databaseFault: "open" });
  await restartApp(app);
  await app.tapButton("Retry");
  await expect(app.getHeading("Your work couldn’t be opened")).toBeVisible();

  await app.setDevOptions({ databaseFault: "none" });
  await app.tapButton("Retry");
  await expect(app.getChoices().first()).toBeChecked();
});

test("faults: a screen that throws leads back to Home, and its work is kept", async ({ app }) => {
  await launchDiagnostic(app);
  await app.getChoices().first().click();
  await app.setDevOptions({ hasContentFault: true });
  await restartApp(app);
  await expect(app.getHeading("This screen hit a problem")).toBeVisible();
  await app.tapButton("Back to Home");
  await expect(app.getHeading("This week")).toBeVisible();

  await app.setDevOptions({ hasContentFault: false });
  await restartApp(app);
  await app.tapButton("Resume");
  await expect(app.getChoices().first()).toBeChecked();
});

test("faults: resizing in mid-stroke keeps the stroke, and the pad still draws", async ({ app, page }) => {
  await launchDiagnostic(app);
  await resizeInMidStroke(app);
  await app.drawStroke();
  await page.clock.runFor(2 * SECOND_MS);
  await restartApp(app);

  await expectStrokeCount(getScratchPad(app), 2);
});

test("faults: resizing in mid-stroke draws no stray line", async ({ app }) => {
  await launchDiagnostic(app);
  await resizeInMidStroke(app);
  await expect(app.getButton("Undo")).toBeEnabled();

  const [stroke] = await readStrokeBounds(getScratchPad(app));
  expect(stroke?.height).toBeLessThan(10);
});

test("faults: with the clock set back, time left is capped and answers still count", async ({
  app,
  page,
}) => {
  await launchMiniTest(app);
  await fixClockAt(app, MINUTE_MS);
  await expect(page.getByRole("timer")).toHaveText("3:00");
  await returnFromBackgroundAt(app, -DAY_MS);
  await expect(page.getByRole("timer")).toHaveText("4:00");

  await app.answerQuestions(["right", "right", "wrong"]);
  await app.endSection();
  await finishMiniTest(app);
  await expect(app.getGroup(/^1\. Quantitative: 2 right, 1 wrong, 0 blank/)).toBeVisible();
});

test("faults: a section closed by a clock set forward stays closed once it is corrected", async ({ app }) => {
  await launchMiniTest(app);
  await app.chooseAnswer("right");
  await returnFromBackgroundAt(app, 365 * DAY_MS);
  await expect(app.getHeading("Quantitative is submitted")).toBeVisible();
  await returnFromBackgroundAt(app, MINUTE_MS);
  await restartApp(app);

  await expect(app.getHeading("Quantitative is submitted")).toBeVisible();
  await finishMiniTest(app);
  await expect(app.getGroup(/^1\. Quantitative: 1 right, 0 wrong, 2 blank/)).toBeVisible();
});

test("faults: the plan and the pass return when a clock set forward is corrected", async ({ app }) => {
  await app.launchAsNewStudent("upper");
  await app.buyPass();
  await returnFromBackgroundOn(app, "2029-01-07");
  await expect(app.getText("Plan finished")).toBeVisible();
  await expect(app.getButton("10 free today")).toBeVisible();

  await returnFromBackgroundOn(app, "2027-01-08");
  await expect(app.getText("Week 1 of 8")).toBeVisible();
  await expect(app.getButton("Pass active")).toBeVisible();
});

test.describe(() => {
  // Chromium allows one time zone override at a time, so the config's is removed.
  test.use({ timezoneId: async ({}, provide) => provide(undefined) });

  test("faults: a zone change moves the day, and each day keeps its own allowance", async ({
    app,
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    const setTimeZone = (timezoneId: string) => session.send("Emulation.setTimezoneOverride", { timezoneId });
    await setTimeZone("America/New_York");
    await launchMiniTest(app);
    await exitRunner(app, "Abandon test");
    await app.openTab("Home");
    await expect(app.getButton("7 free today")).toBeVisible();

    await setTimeZone("Pacific/Auckland");
    await returnFromBackgroundAt(app, MINUTE_MS);
    await expect(app.getButton("10 free today")).toBeVisible();

    await setTimeZone("America/Los_Angeles");
    await returnFromBackgroundAt(app, 2 * MINUTE_MS);
    await expect(app.getButton("7 free today")).toBeVisible();
  });

  test("faults: a zone change does not move a deadline", async ({ app, page, context }) => {
    await launchMiniTest(app);
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Kiritimati" });
    await returnFromBackgroundAt(app, MINUTE_MS);

    await expect(page.getByRole("timer")).toHaveText("3:00");
  });
});
