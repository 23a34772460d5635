import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/kit";
import type { TabParams } from "@/hooks/navigation";

type AccessibleName = string | RegExp;

/** The longest chain after a press: write, refetch, navigate, load the next screen, load its child queries. */
const RENDER_PASS_COUNT = 5;

/** `act` defers rendering until it exits, so each step of an update chain needs its own call. */
export async function flushUpdates(): Promise<void> {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Moves the clock by `durationMs`. Timers run only for the last second, which is enough for every poll. */
export async function advanceClock(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs - 1000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await flushUpdates();
}

/** Presses the first enabled control that has `role` and `name` and is not on a covered screen. */
export async function pressControl(role: string, name: AccessibleName): Promise<void> {
  // A quicker press would be ignored as the second half of a double tap.
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  const [control] = screen.queryAllByRole(role, { name, disabled: false });
  if (!control) throw new Error(`No enabled control has role "${role}" and name ${name}.`);
  fireEvent.press(control);
  await flushUpdates();
}

export const pressButton = (name: AccessibleName) => pressControl("button", name);

export const selectOption = (name: AccessibleName) => pressControl("radio", name);

export const openTab = (name: keyof TabParams) => pressControl("tab", name);

export async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await flushUpdates();
}

export async function typeText(label: AccessibleName, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export const queryHeading = (name: AccessibleName) => screen.queryByRole("heading", { name });
