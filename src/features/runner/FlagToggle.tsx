import { Pressable, StyleSheet } from "react-native";
import { Tag } from "@/components/kit";
import { usePageFocusProps } from "@/components/Pager";
import { TOUCH_TARGET } from "@/theme";
import { playFlagHaptic } from "@/device/haptics";
import { useMarks, useRunnerSession } from "./runner-session";

export function FlagToggle({ position }: { position: number }) {
  const session = useRunnerSession();
  const flagged = useMarks(position, (marks) => marks.flagged);
  function toggleFlag() {
    session.markQuestion({ type: "toggleFlag" }, position);
    playFlagHaptic();
  }
  return (
    <Pressable
      role="checkbox"
      {...usePageFocusProps()}
      aria-label="Flag"
      aria-checked={flagged}
      onPress={toggleFlag}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {flagged ? <Tag label="Flagged" icon="flag" tone="notice" /> : <Tag label="Flag" icon="flag-outline" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
