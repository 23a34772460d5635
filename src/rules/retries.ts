/** Days from a miss to its first retry, and from each passed retry to the next. */
export const RETRY_INTERVAL_DAYS = [1, 3, 7] as const;

const MAX_RETRIES_PER_DAY = 10;

/** The `formId` of attempts that run the day's due retries. */
export const RETRIES_FORM_ID = "retries";

/** The `formId` of one-question drills started from a journal entry. */
export const SIMILAR_QUESTION_FORM_ID = "similar-question";

export const MISTAKE_CAUSES = ["careless", "didNotKnow", "misread", "outOfTime"] as const;
export type MistakeCause = (typeof MISTAKE_CAUSES)[number];

export const getRemainingRetryCount = (retriedTodayCount: number): number =>
  Math.max(0, MAX_RETRIES_PER_DAY - retriedTodayCount);
