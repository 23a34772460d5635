import { daysBetween, shiftDay, type Day } from "@/rules/calendar";
import { groupBy } from "@/rules/collections";
import type { Outcome } from "@/rules/scoring";

const RETRY_INTERVAL_DAYS = [1, 3, 7];

export interface LoggedResponse {
  questionId: string;
  outcome: Outcome | "unreached";
  source: "diagnostic" | "practice" | "retries" | "test";
  day: Day;
}

interface LoggedTest {
  title: string;
  rightCount: number;
  questionCount: number;
  score: string;
}

/** The state of one question's journal entry, or none if the question was never missed. */
function getJournalEntry(responses: LoggedResponse[]) {
  const missIndex = responses.findLastIndex(({ outcome }) => outcome !== "right");
  const miss = responses[missIndex];
  if (!miss) return [];
  const pendingIntervals = [...RETRY_INTERVAL_DAYS];
  const getNextDueDay = (day: Day) => {
    const intervalDays = pendingIntervals.shift();
    return intervalDays ? shiftDay(day, intervalDays) : null;
  };
  let dueDay = getNextDueDay(miss.day);
  for (const { day } of responses.slice(missIndex + 1))
    if (dueDay && day >= dueDay) dueDay = getNextDueDay(day);
  return { isWrong: miss.outcome === "wrong", isFixed: missIndex < responses.length - 1, dueDay };
}

/** The test's own record of a student's work. It derives the expected counts without the app's rules or storage. */
export class StudyLog {
  readonly responses: LoggedResponse[] = [];
  readonly tests: LoggedTest[] = [];

  constructor(public today: Day) {}

  addResponse(response: Omit<LoggedResponse, "day">): void {
    this.responses.push({ ...response, day: this.today });
  }

  getProgressCounts() {
    const reached = this.responses.filter(({ outcome }) => outcome !== "unreached");
    const firstTries = this.getFirstResponses().filter((response) => reached.includes(response));
    const rightCount = firstTries.filter(({ outcome }) => outcome === "right").length;
    return {
      questionCount: reached.length,
      accuracyPercent: Math.round((100 * rightCount) / firstTries.length),
      activeDayCount: new Set(reached.map(({ day }) => day)).size,
      weekQuestionCount: reached.filter(({ day }) => daysBetween(day, this.today) < 7).length,
    };
  }

  getJournalCounts() {
    const entries = this.getResponsesByQuestion().flatMap(getJournalEntry);
    const openEntries = entries.filter(({ dueDay }) => dueDay);
    const dueCount = entries.filter(({ dueDay }) => dueDay && dueDay <= this.today).length;
    const retriedTodayCount = this.responses.filter(
      ({ source, day }) => source === "retries" && day === this.today,
    ).length;
    return {
      wrongCount: openEntries.filter(({ isWrong }) => isWrong).length,
      blankCount: openEntries.filter(({ isWrong }) => !isWrong).length,
      clearedCount: entries.length - openEntries.length,
      fixedCount: entries.filter(({ isFixed }) => isFixed).length,
      dueRetryCount: Math.min(dueCount, 10 - retriedTodayCount),
    };
  }

  /** Valid for a student who never had the pass. */
  getFreeAllowance() {
    const charged = this.getFirstResponses().filter(({ source }) => source !== "diagnostic");
    const totalCount = 150 - charged.length;
    return {
      totalCount,
      todayCount: Math.min(totalCount, 10 - charged.filter(({ day }) => day === this.today).length),
    };
  }

  private getResponsesByQuestion(): LoggedResponse[][] {
    return [...groupBy(this.responses, ({ questionId }) => questionId).values()];
  }

  private getFirstResponses(): LoggedResponse[] {
    return this.getResponsesByQuestion().flatMap((responses) => responses.slice(0, 1));
  }
}
