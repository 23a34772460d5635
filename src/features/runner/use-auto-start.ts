import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "@/hooks/services";
import { useClockValue } from "@/hooks/use-clock";
import { BREAK_MS, INTERSTITIAL_MS, secondsLeft, waitsForTap } from "@/rules/deadlines";
import type { Attempt } from "@/storage/schema";

/**
 * Counts down to the next section while the screen is focused, in the foreground and not `isPaused`. Returns null
 * when the section waits for a tap.
 */
export function useAutoStart(
  { lastSectionEndedAt, breakEndsAt }: Attempt,
  isPaused: boolean,
  onDue: () => void,
) {
  const { clock } = useServices().study;
  const [visibleSince, setVisibleSince] = useState(() =>
    AppState.currentState === "background" ? null : clock.now(),
  );
  useFocusEffect(
    useCallback(() => {
      if (isPaused) return;
      setVisibleSince(AppState.currentState === "background" ? null : clock.now());
      const subscription = AppState.addEventListener("change", (state) =>
        setVisibleSince(state === "active" ? clock.now() : null),
      );
      return () => {
        subscription.remove();
        setVisibleSince(null);
      };
    }, [clock, isPaused]),
  );

  const isCounting =
    visibleSince !== null && !waitsForTap(breakEndsAt ?? lastSectionEndedAt ?? 0, visibleSince);
  const startsAt = isCounting ? Math.max(visibleSince + INTERSTITIAL_MS, breakEndsAt ?? 0) : null;
  const isBreak = startsAt !== null && startsAt === breakEndsAt;
  const durationMs = isBreak ? BREAK_MS : INTERSTITIAL_MS;
  const seconds = useClockValue((now) => (startsAt === null ? null : secondsLeft(startsAt, durationMs, now)));

  const startSection = useEffectEvent(onDue);
  useEffect(() => {
    if (seconds === 0) startSection();
  }, [seconds]);

  return seconds === null ? null : { seconds, durationMs, isBreak };
}
