/** A calendar day as `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Days are counted in UTC, where none is shortened or lengthened by daylight saving.
const utcDay = (at: number): Day => new Date(at).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const shiftDay = (day: Day, days: number): Day => utcDay(Date.parse(day) + days * DAY_MS);

/** The day that a date falls on in its own time zone. */
export const dayOf = (date: Date): Day =>
  utcDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));

/** Noon on the device's clock, for date pickers and formatting. */
export const localNoon = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);
