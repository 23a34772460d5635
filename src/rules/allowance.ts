export const FREE_A_DAY = 10;
export const FREE_IN_ALL = 150;

export interface Allowance {
  leftToday: number;
  leftInAll: number;
}

/** Takes counts of questions first seen as a free user. Two offline devices can overshoot either. */
export function allowanceAfter(seenToday: number, seenInAll: number): Allowance {
  const leftInAll = Math.max(0, FREE_IN_ALL - seenInAll);
  return { leftToday: Math.min(Math.max(0, FREE_A_DAY - seenToday), leftInAll), leftInAll };
}

/** Whether waiting for a new day would make room for this many new questions. */
export const fitsTomorrow = ({ leftInAll }: Allowance, newQuestions: number): boolean =>
  newQuestions <= Math.min(leftInAll, FREE_A_DAY);
