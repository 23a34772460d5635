import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { dayOf, type Day } from "@/rules/calendar";

let hasAppStateChanged = false;
let dayFormat: Intl.DateTimeFormat | null = null;

// Hermes keeps the time zone that it read at launch, and the device's can change while the app is in the background.
AppState.addEventListener("change", () => {
  hasAppStateChanged = true;
  dayFormat = null;
});

export function getLocalDay(timestamp: number): Day {
  // Intl is slow to load, and at launch Date has the same time zone.
  if (!hasAppStateChanged) return dayOf(new Date(timestamp));
  dayFormat ??= new Intl.DateTimeFormat("en-US", {
    timeZone: getCalendars()[0].timeZone ?? undefined,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
  return dayFormat.format(timestamp).replace(/(\d\d)\/(\d\d)\/(\d+)/, "$3-$1-$2");
}
