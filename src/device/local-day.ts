import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { dayOf, type Day } from "@/rules/calendar";

/** Null until the app's state first changes. Until then `Date` has the current time zone, and Intl is slow to load. */
let dayFormat: Intl.DateTimeFormat | null = null;

// Hermes keeps the time zone that it read at launch, and the device's can change while the app is in the background.
AppState.addEventListener("change", () => {
  dayFormat = new Intl.DateTimeFormat("en-US", {
    timeZone: getCalendars()[0].timeZone ?? undefined,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
});

export function getLocalDay(timestamp: number): Day {
  if (!dayFormat) return dayOf(new Date(timestamp));
  return dayFormat.format(timestamp).replace(/(\d\d)\/(\d\d)\/(\d+)/, "$3-$1-$2");
}
