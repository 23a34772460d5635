import { MINUTE_MS, type Day } from "@/rules/calendar";
import { START_TIME, type AppDriver } from "./app-driver";

/**
 * Fixes the wall clock at `offsetMs` after START_TIME. Timers keep firing, so a countdown shows an exact value and
 * no deadline passes on a slow machine.
 */
export const fixClockAt = (app: AppDriver, offsetMs: number): Promise<void> =>
  app.page.clock.setFixedTime(START_TIME.getTime() + offsetMs);

/** Like `fixClockAt`, with the app in the background while the time changes. */
export async function returnFromBackgroundAt(app: AppDriver, offsetMs: number): Promise<void> {
  await app.setAppState("background");
  await fixClockAt(app, offsetMs);
  await app.setAppState("active");
}

/** `day` and `time` (HH:MM) are in the page's time zone. */
export async function returnFromBackgroundOn(app: AppDriver, day: Day, time = "10:00"): Promise<void> {
  await app.spendTimeInBackground(
    await app.page.evaluate((localTime) => Date.parse(localTime) - Date.now(), `${day}T${time}`),
  );
}

/** Stops the clock and all timers until `clock.resume()`. It skips a minute, because `pauseAt` rejects past times. */
export async function pauseTimers({ page }: AppDriver): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
}
