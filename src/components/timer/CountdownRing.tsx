import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { CountdownCircleTimer, type ColorFormat } from "react-native-countdown-circle-timer";
import { AppText } from "@/components/kit";
import { formatMinutesAndSeconds } from "@/lib/format-time";
import { SECOND_MS } from "@/rules/calendar";
import { usePalette, type ToneName } from "@/theme";

const RING_STEPS = 120;

// Left to play, the library counts frames and not wall time. So it stays paused, and is remounted at each step.
const Ring = memo(function Ring({ step, size, tone }: { step: number; size: number; tone: ToneName }) {
  const { tones, line } = usePalette();
  return (
    <CountdownCircleTimer
      key={step}
      duration={RING_STEPS}
      initialRemainingTime={step}
      size={size}
      strokeWidth={size / 13}
      colors={tones[tone].fill as ColorFormat}
      trailColor={line as ColorFormat}
    />
  );
});

interface CountdownRingProps {
  label: string;
  seconds: number;
  durationMs: number;
  tone: ToneName;
  large?: boolean;
}

export function CountdownRing({ label, seconds, durationMs, tone, large }: CountdownRingProps) {
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${formatMinutesAndSeconds(seconds)}`}
      style={styles.ring}
    >
      <Ring
        step={Math.ceil((RING_STEPS * seconds * SECOND_MS) / durationMs)}
        size={large ? 104 : 58}
        tone={tone}
      />
      <AppText type={large ? "title" : "label"} allowFontScaling={false} style={styles.digits}>
        {formatMinutesAndSeconds(seconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  digits: { position: "absolute" },
});
