import { daysBetween, shiftDay, type Day } from "./calendar";

export const WEEKS_WITHOUT_DATE = 8;

export const weeksIn = (days: number): number => Math.max(1, Math.ceil(days / 7));

export const weekStartOf = (startDate: Day, week: number): Day => shiftDay(startDate, (week - 1) * 7);

export const weekOn = (startDate: Day, day: Day): number =>
  Math.max(1, Math.floor(daysBetween(startDate, day) / 7) + 1);

export const hasFullTest = (week: number, totalWeeks: number): boolean =>
  week % 2 === 0 || week === totalWeeks;

export interface PlanCalendar {
  startDate: Day;
  totalWeeks: number;
  /** Counted from 1, and never past the last. */
  week: number;
  daysLeft: number | null;
  stage: "underway" | "testDay" | "datePassed" | "weeksUsed";
}

export function planCalendar(
  plan: { startDate: Day; weeksWithoutDate: number },
  testDate: Day | null,
  today: Day,
): PlanCalendar {
  const { startDate } = plan;
  const totalWeeks = testDate ? weeksIn(daysBetween(startDate, testDate)) : plan.weeksWithoutDate;
  const week = weekOn(startDate, today);
  const daysLeft = testDate ? daysBetween(today, testDate) : null;
  const stageOf = (): PlanCalendar["stage"] => {
    if (daysLeft === null) return week > totalWeeks ? "weeksUsed" : "underway";
    return daysLeft > 0 ? "underway" : daysLeft === 0 ? "testDay" : "datePassed";
  };
  return { startDate, totalWeeks, week: Math.min(week, totalWeeks), daysLeft, stage: stageOf() };
}
