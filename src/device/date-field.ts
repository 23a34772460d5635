import type { Day } from "@/rules/calendar";

export interface DateFieldProps {
  label: string;
  value: Day | null;
  /** Where the picker starts when `value` is null. */
  defaultDay: Day;
  minimumDay: Day;
  maximumDay: Day;
  onChange(day: Day | null): void;
}
