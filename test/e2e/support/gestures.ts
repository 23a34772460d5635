import type { CDPSession, Locator } from "@playwright/test";
import type { AppDriver } from "./app-driver";
import { pauseTimers } from "./clock";
import { getBounds } from "./layout";

type Point = Record<"x" | "y", number>;

const MOVE_COUNT = 8;
const TIMER_STEP_MS = 15;

/** The window coordinates of a point in `target`. The fractions run from 0 at its top-left corner to 1. */
export async function getPointIn(target: Locator, xFraction: number, yFraction: number): Promise<Point> {
  // Waits until `target` is scrolled into view, stable and uncovered.
  await target.hover();
  const { x, y, width, height } = await getBounds(target);
  return { x: x + width * xFraction, y: y + height * yFraction };
}

/**
 * Taps one point twice, exactly `intervalMs` of app time apart on any machine. At 0 both taps precede the database's
 * reply; at a longer interval the second tap hits whichever control has replaced the button.
 */
export async function doubleTapButton(app: AppDriver, name: string, intervalMs: number): Promise<void> {
  const { clock, mouse } = app.page;
  // Off center, because the center of a footer is the gap between two buttons.
  const { x, y } = await getPointIn(app.getButton(name), 0.3, 0.5);
  await pauseTimers(app);
  await mouse.click(x, y);
  for (let elapsedMs = 0; elapsedMs < intervalMs; elapsedMs += TIMER_STEP_MS) {
    await app.waitForDatabase();
    await clock.runFor(TIMER_STEP_MS);
  }
  await mouse.click(x, y);
  await app.waitForDatabase();
  await clock.runFor(TIMER_STEP_MS);
  await clock.resume();
}

const interpolatePoints = (from: Point, to: Point): Point[] =>
  Array.from({ length: MOVE_COUNT }, (_, index) => ({
    x: from.x + ((to.x - from.x) * (index + 1)) / MOVE_COUNT,
    y: from.y + ((to.y - from.y) * (index + 1)) / MOVE_COUNT,
  }));

/** A finger or a stylus. Playwright's own input API has neither touch drags nor pen events. */
interface Pointer {
  press(point: Point): Promise<unknown>;
  move(point: Point): Promise<unknown>;
  release(point: Point): Promise<unknown>;
}

export const createFinger = (session: CDPSession): Pointer => ({
  press: (point) => session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point] }),
  move: (point) => session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] }),
  release: () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
});

/** `pressure` is between 0 and 1. */
export function createStylus(session: CDPSession, pressure = 0.5): Pointer {
  const pen = { pointerType: "pen", button: "left", clickCount: 1 } as const;
  const contact = { ...pen, buttons: 1, force: pressure };
  return {
    press: (point) =>
      session.send("Input.dispatchMouseEvent", { type: "mousePressed", ...contact, ...point }),
    move: (point) => session.send("Input.dispatchMouseEvent", { type: "mouseMoved", ...contact, ...point }),
    release: (point) => session.send("Input.dispatchMouseEvent", { type: "mouseReleased", ...pen, ...point }),
  };
}

/** Leaves `pointer` pressed at `to`. */
export async function startDrag(pointer: Pointer, from: Point, to: Point): Promise<void> {
  await pointer.press(from);
  for (const point of interpolatePoints(from, to)) await pointer.move(point);
}

export async function dragPointer(pointer: Pointer, from: Point, to: Point): Promise<void> {
  await startDrag(pointer, from, to);
  await pointer.release(to);
}
