import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "@/hooks/services";
import { useClockValue } from "@/hooks/use-clock";
import { BREAK_MS, INTERSTITIAL_MS, secondsLeft, waitsForTap } from "@/rules/deadlines";
import type { Attempt } from "@/storage/schema";

/** Counts down to the next section, but only while the student is there to see it. Null when it waits for a tap. */
export function useAutoStart({ lastSectionEndedAt, breakEndsAt }: Attempt, onDue: () => void) {
  const { clock } = useServices().study;
  const [foregroundSince, setForegroundSince] = useState(() =>
    AppState.currentState === "background" ? null : clock.now(),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      setForegroundSince(state === "active" ? clock.now() : null),
    );
    return () => subscription.remove();
  }, [clock]);

  const isCounting =
    foregroundSince !== null && !waitsForTap(breakEndsAt ?? lastSectionEndedAt ?? 0, foregroundSince);
  const startsAt = isCounting ? Math.max(foregroundSince + INTERSTITIAL_MS, breakEndsAt ?? 0) : null;
  const isBreak = startsAt !== null && startsAt === breakEndsAt;
  const durationMs = isBreak ? BREAK_MS : INTERSTITIAL_MS;
  const seconds = useClockValue((now) => (startsAt === null ? null : secondsLeft(startsAt, durationMs, now)));

  const start = useEffectEvent(onDue);
  useEffect(() => {
    if (seconds === 0) start();
  }, [seconds]);

  return seconds === null ? null : { seconds, durationMs, isBreak };
}
