import { MINUTE_MS, SECOND_MS } from "./calendar";

export const INTERSTITIAL_MS = 10 * SECOND_MS;
export const BREAK_MS = 10 * MINUTE_MS;
export const EXTRA_TIME_FACTOR = 1.5;

const LONG_ABSENCE_MS = 10 * MINUTE_MS;

export const applyExtraTime = (duration: number, extraTime: boolean): number =>
  duration * (extraTime ? EXTRA_TIME_FACTOR : 1);

export const deadlineFrom = (startedAt: number, minutes: number): number => startedAt + minutes * MINUTE_MS;

export const isInTime = (at: number, deadline: number): boolean => at < deadline;

/** Never more than the section's length, even with the clock set back. */
export const secondsLeft = (deadline: number, lengthMs: number, now: number): number =>
  Math.ceil(Math.min(Math.max(deadline - now, 0), lengthMs) / SECOND_MS);

/** After a long absence the next section waits for a tap, so that it costs one section at most. */
export const waitsForTap = (lastEndedAt: number, now: number): boolean => now - lastEndedAt > LONG_ABSENCE_MS;
