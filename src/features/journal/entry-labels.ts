import { formatShortDay } from "@/lib/format-time";
import type { Day } from "@/rules/calendar";
import { RETRY_INTERVAL_DAYS, type MistakeCause } from "@/rules/retries";
import type { JournalEntry } from "@/storage/journal";

export const CAUSE_LABELS: Record<MistakeCause, string> = {
  careless: "Careless",
  didNotKnow: "Didn’t know",
  misread: "Misread",
  outOfTime: "Ran out of time",
};

export function describeRetry({ retryDueOn, passedRetryCount }: JournalEntry, today: Day): string {
  if (retryDueOn === null) return "Cleared";
  return `Retry ${passedRetryCount + 1} of ${RETRY_INTERVAL_DAYS.length} due ${retryDueOn <= today ? "now" : formatShortDay(retryDueOn)}`;
}
