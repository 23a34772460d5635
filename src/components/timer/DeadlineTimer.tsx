import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, Pressable } from "react-native";
import { playTimeWarningHaptic } from "@/device/haptics";
import { useClockValue } from "@/hooks/use-clock";
import { useSettings } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { MINUTE_MS } from "@/rules/calendar";
import { secondsLeft } from "@/rules/deadlines";
import type { ToneName } from "@/theme";
import { IconButton } from "../kit";
import { CountdownRing } from "./CountdownRing";

/** Ascending. A hidden timer reappears at the last of them. */
const WARNING_MINUTES = [1, 5];

interface CountdownProps {
  deadline: number;
  durationMs: number;
  tone: ToneName;
}

/** The only component that renders every second. */
function LiveCountdown({ deadline, durationMs, tone }: CountdownProps) {
  const seconds = useClockValue((now) => secondsLeft(deadline, durationMs, now));
  return <CountdownRing label="Time left" seconds={seconds} durationMs={durationMs} tone={tone} />;
}

/** Counts down to `deadline`, warns near the end, and can be hidden by a tap until five minutes remain. */
export function DeadlineTimer({
  deadline,
  durationMs,
  tone,
  onExpire,
}: CountdownProps & { onExpire(): void }) {
  const [isHidden, setIsHidden] = useState(useSettings().hideTimer);
  const thresholdMinutes = useClockValue(
    (now) =>
      [0, ...WARNING_MINUTES].find((minutes) => secondsLeft(deadline, durationMs, now) <= minutes * 60) ??
      null,
  );
  const isExpired = thresholdMinutes === 0;
  // A section no longer than a threshold starts inside it, which is no cause for a warning.
  const warningMinutes =
    thresholdMinutes !== null && thresholdMinutes * MINUTE_MS < durationMs ? thresholdMinutes : null;
  const handleExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    if (isExpired) handleExpiry();
    else if (warningMinutes) {
      playTimeWarningHaptic();
      AccessibilityInfo.announceForAccessibility(`Under ${formatCount(warningMinutes, "minute")} left`);
    }
  }, [isExpired, warningMinutes]);

  const countdown = (
    <LiveCountdown
      deadline={deadline}
      durationMs={durationMs}
      tone={warningMinutes === null ? tone : "notice"}
    />
  );
  if (thresholdMinutes !== null) return countdown;
  if (isHidden) return <IconButton icon="eye-off" label="Show timer" onPress={() => setIsHidden(false)} />;
  return (
    <Pressable
      role="button"
      accessibilityHint="Hides the timer until five minutes remain"
      onPress={() => setIsHidden(true)}
    >
      {countdown}
    </Pressable>
  );
}
