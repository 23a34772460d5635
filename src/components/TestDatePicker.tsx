import { useServices } from "@/hooks/services";
import { formatCount } from "@/lib/format-text";
import { daysBetween, shiftDay, type Day } from "@/rules/calendar";
import { weeksIn, WEEKS_WITHOUT_DATE } from "@/rules/plan-calendar";
import { Callout, Panel } from "./kit";

const MAX_YEARS_AHEAD = 5;
const MAX_DAYS_AHEAD = MAX_YEARS_AHEAD * 366;

/** Returns an error message, or null when `day` is a valid test date. */
export function validateTestDate(day: Day, today: Day): string | null {
  const days = daysBetween(today, day);
  if (days < 0) return "That date has passed. Pick today or a later day.";
  return days <= MAX_DAYS_AHEAD ? null : `Pick a date within the next ${MAX_YEARS_AHEAD} years.`;
}

export function TestDatePicker({
  value,
  today,
  onChange,
}: {
  value: Day | null;
  today: Day;
  onChange(day: Day | null): void;
}) {
  const { DateField } = useServices();
  const errorMessage = value && validateTestDate(value, today);
  const days = value ? daysBetween(today, value) : null;
  return (
    <Panel>
      <DateField
        label="Test date"
        value={value}
        defaultDay={shiftDay(today, WEEKS_WITHOUT_DATE * 7)}
        minimumDay={today}
        maximumDay={shiftDay(today, MAX_DAYS_AHEAD)}
        onChange={onChange}
      />
      {errorMessage ? (
        <Callout announce tone="notice" icon="alert-circle" title={errorMessage} />
      ) : (
        <Callout
          announce
          icon="calendar"
          title={
            days === null
              ? `With no date, your plan runs ${WEEKS_WITHOUT_DATE} weeks`
              : `${formatCount(days, "day")}, ${formatCount(weeksIn(days), "week")}`
          }
        />
      )}
    </Panel>
  );
}
