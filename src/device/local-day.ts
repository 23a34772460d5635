import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import type { Day } from "@/rules/calendar";

let dayFormat: Intl.DateTimeFormat | null = null;

// The time zone can change while the app is in the background.
AppState.addEventListener("change", () => (dayFormat = null));

export function getLocalDay(timestamp: number): Day {
  dayFormat ??= new Intl.DateTimeFormat("en-US", {
    timeZone: getCalendars()[0].timeZone ?? undefined,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
  return dayFormat.format(timestamp).replace(/(\d\d)\/(\d\d)\/(\d+)/, "$3-$1-$2");
}
