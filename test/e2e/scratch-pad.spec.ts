import { SECOND_MS } from "@/rules/calendar";
import { launchDiagnostic, restartApp } from "./support/attempts";
import { pauseTimers } from "./support/clock";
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
import { getBounds, readScrollOffset } from "./support/layout";
import { LANDSCAPE_TABLET_VIEWPORT, PORTRAIT_TABLET_VIEWPORT } from "./support/viewports";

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
