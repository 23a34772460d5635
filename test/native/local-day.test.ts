import type { AppStateStatus } from "react-native";

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Pacific/Kiritimati" }] }));

/** Evaluates the module again, as a launch does. */
function loadLocalDayModule() {
  jest.resetModules();
  const { AppState } = jest.requireActual<typeof import("react-native")>("react-native");
  const { getLocalDay } = jest.requireActual<typeof import("@/device/local-day")>("@/device/local-day");
  const setAppState = (state: AppStateStatus) =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  return { getLocalDay, setAppState };
}

test("at launch, the day changes at the engine's local midnight", () => {
  const { getLocalDay } = loadLocalDayModule();
  const midnight = new Date(2027, 0, 8).getTime();
  expect([getLocalDay(midnight - 1), getLocalDay(midnight)]).toEqual(["2027-01-07", "2027-01-08"]);
});

test("after a return to the foreground, the day changes at midnight in the device's time zone", () => {
  const { getLocalDay, setAppState } = loadLocalDayModule();
  setAppState("active");
  const midnight = Date.parse("2027-01-08T00:00:00+14:00");
  expect([getLocalDay(midnight - 1), getLocalDay(midnight)]).toEqual(["2027-01-07", "2027-01-08"]);
});
