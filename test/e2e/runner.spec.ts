import type { Locator } from "@playwright/test";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/rules/calendar";
import { repeatOutcome, type AppDriver } from "./support/app-driver";
import {
  exitRunner,
  jumpToQuestion,
  launchDiagnostic,
  launchFullTest,
  launchMiniTest,
  restartApp,
} from "./support/attempts";
import { fixClockAt, pauseTimers, returnFromBackgroundAt, returnFromBackgroundOn } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { createFinger, createStylus, dragPointer, getPointIn, startDrag } from "./support/gestures";
import {
  drawLine,
  expectStrokeCount,
  expectStrokeWidths,
  getSavedDrawing,
  getScratchPad,
  readStrokeBounds,
} from "./support/ink";
import { getBounds } from "./support/layout";
import { LANDSCAPE_TABLET_VIEWPORT, PORTRAIT_TABLET_VIEWPORT } from "./support/viewports";

const readScrollOffset = ({ page }: AppDriver, regionName: string) =>
  page.getByRole("region", { name: regionName }).evaluate((region) => region.firstElementChild?.scrollTop);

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
  await expect(app.getGroup("Accuracy: 50%")).toBeVisible();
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

test("ruling 30: dots in four corners stay visible and round in Review after a rotation", async ({
  app,
  page,
}) => {
  await page.setViewportSize(PORTRAIT_TABLET_VIEWPORT);
  await launchDiagnostic(app);
  const { width, height } = await getBounds(getScratchPad(app));
  for (const x of [8, width - 8]) for (const y of [8, height - 8]) await app.drawStroke([[x, y]]);
  await page.setViewportSize(LANDSCAPE_TABLET_VIEWPORT);
  await app.endSection();
  await app.tapButton("Review answers");

  await expectStrokeCount(getSavedDrawing(app), 4);
  // The parent is the view that clips the drawing.
  const frame = await getBounds(getSavedDrawing(app).locator(".."));
  for (const dot of await readStrokeBounds(getSavedDrawing(app))) {
    const margins = [
      dot.left - frame.left,
      dot.top - frame.top,
      frame.right - dot.right,
      frame.bottom - dot.bottom,
    ];
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    expect(dot.width / dot.height).toBeCloseTo(1, 1);
  }
});

test("ruling 30: ink appears under the pointer at the bottom of a tall pad", async ({ app, page }) => {
  await page.setViewportSize(PORTRAIT_TABLET_VIEWPORT);
  await launchDiagnostic(app);
  const { x, y } = await getPointIn(getScratchPad(app), 0.5, 0.98);
  await page.mouse.click(x, y);

  await expect.poll(() => readStrokeBounds(getScratchPad(app))).toMatchObject([{ y: expect.closeTo(y, -1) }]);
});

test.describe(() => {
  test.use({ hasTouch: true });

  test("ruling 31: a tap draws a dot", async ({ app }) => {
    await launchDiagnostic(app);
    await getScratchPad(app).tap();

    await expectStrokeCount(getScratchPad(app), 1);
    const [dot] = await readStrokeBounds(getScratchPad(app));
    expect(dot?.width).toBeGreaterThan(3);
    expect(dot?.height).toBeGreaterThan(3);
  });

  test("ruling 31: more stylus pressure draws a thicker line", async ({ app, page, context }) => {
    await launchDiagnostic(app);
    const pad = getScratchPad(app);
    const session = await context.newCDPSession(page);
    const [from, to] = [await getPointIn(pad, 0.1, 0.5), await getPointIn(pad, 0.7, 0.5)];
    for (const pressure of [0.1, 1]) await dragPointer(createStylus(session, pressure), from, to);

    await expectStrokeCount(pad, 2);
    const [lightHeight = NaN, firmHeight = NaN] = (await readStrokeBounds(pad)).map(({ height }) => height);
    expect(firmHeight / lightHeight).toBeGreaterThan(1.5);
  });

  test("ruling 31: a palm that lands during a stylus stroke draws nothing", async ({
    app,
    page,
    context,
  }) => {
    await launchDiagnostic(app);
    const pad = getScratchPad(app);
    const session = await context.newCDPSession(page);
    const stylus = createStylus(session);
    const [from, to] = [await getPointIn(pad, 0.1, 0.2), await getPointIn(pad, 0.5, 0.2)];
    const [palmFrom, palmTo] = [await getPointIn(pad, 0.6, 0.8), await getPointIn(pad, 0.8, 0.8)];
    await startDrag(stylus, from, to);
    await dragPointer(createFinger(session), palmFrom, palmTo);
    await stylus.release(to);

    await expectStrokeWidths(pad, [to.x - from.x]);
  });

  test("ruling 31: a palm that lands before the stylus draws nothing", async ({ app, page, context }) => {
    await launchDiagnostic(app);
    const pad = getScratchPad(app);
    const session = await context.newCDPSession(page);
    const palm = createFinger(session);
    const [from, to] = [await getPointIn(pad, 0.1, 0.2), await getPointIn(pad, 0.5, 0.2)];
    const palmPoint = await getPointIn(pad, 0.7, 0.8);
    await palm.press(palmPoint);
    await dragPointer(createStylus(session), from, to);
    await palm.release(palmPoint);

    await expectStrokeWidths(pad, [to.x - from.x]);
  });

  test("ruling 31: scrolling from a choice selects nothing", async ({ app, page, context }) => {
    await launchDiagnostic(app);
    await app.tapButton("Make the pad taller");
    const from = await getPointIn(app.getChoices().first(), 0.5, 0.5);
    const initialOffset = await readScrollOffset(app, "Question");
    await dragPointer(createFinger(await context.newCDPSession(page)), from, { ...from, y: from.y - 80 });

    await expect.poll(() => readScrollOffset(app, "Question")).not.toBe(initialOffset);
    await app.tapButton("All questions");
    await expect(app.getButton("Question 1, blank, current")).toBeVisible();
  });
});

test("ruling 32: ink drawn just before Next stays with its question", async ({ app, page }) => {
  await launchDiagnostic(app);
  await pauseTimers(app);
  await app.drawStroke();
  await page.clock.runFor(500);
  await app.tapButton("Next");
  await page.clock.resume();
  await app.waitForQuestion(2);
  await expectStrokeCount(getScratchPad(app), 0);

  await page.clock.runFor(2 * SECOND_MS);
  await restartApp(app);
  await app.drawStroke([[40, 40]]);
  await expectStrokeCount(getScratchPad(app), 1);
  await app.tapButton("Previous question");
  await expectStrokeWidths(getScratchPad(app), [100]);
});

test("ruling 32: a reload in mid-stroke keeps all ink older than 2 seconds", async ({ app, page }) => {
  await launchDiagnostic(app);
  const { x, y } = await getPointIn(getScratchPad(app), 0.1, 0.5);
  await pauseTimers(app);
  await page.mouse.move(x, y);
  await page.mouse.down();
  // 50 pt a second for 5 seconds, without a pause that would let a debounced save run.
  for (let distance = 25; distance <= 250; distance += 25) {
    await page.clock.runFor(500);
    await page.mouse.move(x + distance, y);
  }
  await restartApp(app);
  await page.clock.resume();

  await expectStrokeCount(getScratchPad(app), 1);
  const [stroke] = await readStrokeBounds(getScratchPad(app));
  expect(stroke?.width).toBeGreaterThanOrEqual(150);
});

test("ruling 32: the eraser removes only the stroke that it touches", async ({ app }) => {
  await launchDiagnostic(app);
  await drawLine(app, { y: 30, width: 100 });
  await drawLine(app, { y: 90, width: 200 });
  await app.selectOption("Eraser");
  await drawLine(app, { y: 30, width: 20 });

  await expectStrokeWidths(getScratchPad(app), [200]);
});

test("ruling 32: Undo reverts a clear, and then the last stroke", async ({ app }) => {
  await launchDiagnostic(app);
  await drawLine(app, { y: 30, width: 100 });
  await drawLine(app, { y: 90, width: 200 });
  await app.tapButton("Clear pad");
  await expectStrokeCount(getScratchPad(app), 0);

  await app.tapButton("Undo");
  await expectStrokeWidths(getScratchPad(app), [100, 200]);
  await app.tapButton("Undo");
  await expectStrokeWidths(getScratchPad(app), [100]);
});

test("ruling 32: clearing the pad deletes its saved ink", async ({ app, page }) => {
  await launchDiagnostic(app);
  await app.drawStroke();
  await page.clock.runFor(2 * SECOND_MS);
  await app.tapButton("Clear pad");
  await page.clock.runFor(2 * SECOND_MS);
  await restartApp(app);

  await expect(app.getButton("Clear pad")).toBeDisabled();
});

test("runner: the navigator shows answers and flags, and opens a question", async ({ app, page }) => {
  const flag = page.getByRole("checkbox", { name: "Flag" });
  await launchMiniTest(app);
  await flag.click();
  await app.answerQuestions(["blank", "right", "blank"]);
  await app.tapButton("All questions");

  await expect(app.getButton("Question 2, answered")).toBeVisible();
  await expect(app.getButton("Question 3, blank, current")).toBeVisible();
  await app.tapButton("Question 1, blank, flagged");
  await app.waitForQuestion(1);
  await expect(flag).toBeChecked();
});

test("runner: a passage keeps its scroll position until the next passage", async ({ app }) => {
  await launchFullTest(app);
  await app.startNextSection();
  await app.getText("Tap a sentence to highlight it.").scrollIntoViewIfNeeded();
  const scrollOffset = await readScrollOffset(app, "Passage");
  expect(scrollOffset).toBeGreaterThan(0);

  await app.tapButton("Next");
  await app.waitForQuestion(2);
  expect(await readScrollOffset(app, "Passage")).toBe(scrollOffset);

  await jumpToQuestion(app, 40);
  await expect.poll(() => readScrollOffset(app, "Passage")).toBe(0);
});
