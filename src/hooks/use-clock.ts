import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Day } from "@/rules/calendar";
import { useServices } from "./services";

/** For values that change at most once a day. */
export const SLOW_POLL_INTERVAL_MS = 5000;

/** Polls the clock every `intervalMs`, and renders only when `select` returns a new value. */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
  intervalMs = 250,
): Value {
  const { clock } = useServices().study;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, intervalMs);
      const appState = AppState.addEventListener("change", onChange);
      return () => {
        clearInterval(timer);
        appState.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

export const useToday = (): Day => useClockValue(useServices().study.clock.dayAt, SLOW_POLL_INTERVAL_MS);

/** Runs at mount and each time the app enters the foreground. */
export function useOnForeground(action: () => void) {
  const runAction = useEffectEvent(action);
  useEffect(() => {
    runAction();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && runAction());
    return () => subscription.remove();
  }, []);
}
