import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/kit";
import { DeadlineTimer } from "@/components/timer/DeadlineTimer";
import { useClockValue } from "@/hooks/use-clock";
import { formatMinutesAndSeconds } from "@/lib/format-time";
import { MINUTE_MS, SECOND_MS } from "@/rules/calendar";
import { sumOf } from "@/rules/collections";
import type { ToneName } from "@/theme";
import { useRunnerSession } from "./runner-session";

export function SectionTimer({
  deadline,
  minutes,
  tone,
}: {
  deadline: number;
  minutes: number;
  tone: ToneName;
}) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <DeadlineTimer
      deadline={deadline}
      durationMs={minutes * MINUTE_MS}
      tone={tone}
      onExpire={useRunnerSession().endSection}
    />
  );
}

export function ElapsedTime({ suggestedMinutes }: { suggestedMinutes: number }) {
  const session = useRunnerSession();
  const seconds = useClockValue((now) => {
    const drafts = Object.values(session.store.getState().drafts);
    const elapsedMs = sumOf(drafts, (draft) => session.getViewedMs(now, draft.position));
    return Math.floor(elapsedMs / SECOND_MS);
  });
  return (
    <View accessible role="timer" style={styles.elapsed}>
      <AppText type="label" soft>
        {formatMinutesAndSeconds(seconds)}
      </AppText>
      <AppText type="caption" soft>
        of about {suggestedMinutes} min
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ elapsed: { alignItems: "flex-end" } });
