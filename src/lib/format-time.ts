import { format } from "date-fns/format";
import { localNoon, type Day } from "@/rules/calendar";
import { EXTRA_TIME_FACTOR } from "@/rules/deadlines";

export const EXTRA_TIME_LABEL = `Extra time (${EXTRA_TIME_FACTOR}×)`;

export const formatShortDay = (day: Day): string => format(localNoon(day), "MMM d");

export const formatFullDay = (day: Day): string => format(localNoon(day), "MMMM d, yyyy");

export const formatDayAndTime = (timestamp: number): string => format(timestamp, "MMM d 'at' h:mm a");

export const formatMinutesAndSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

export function formatApproximateDuration(exactMinutes: number): string {
  const minutes = Math.ceil(exactMinutes);
  if (minutes <= 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} hr${minutes % 60 > 0 ? ` ${minutes % 60} min` : ""}`;
}
