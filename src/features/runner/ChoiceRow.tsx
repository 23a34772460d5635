import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { Span } from "@/catalog/rich-text";
import { spokenSpans } from "@/catalog/spoken";
import { Icon } from "@/components/kit";
import { ChoiceContent, getChoiceStyle } from "@/components/question/ChoiceContent";
import { SpanLine } from "@/components/rich-text/SpanLine";
import { CHOICE_LETTERS } from "@/rules/exam";
import { usePalette } from "@/theme";
import { playChoiceHaptic } from "@/device/haptics";
import { useMarks, useRunnerSession } from "./runner-session";

const RuleOutToggle = memo(function RuleOutToggle({ index, ruledOut }: { index: number; ruledOut: boolean }) {
  const session = useRunnerSession();
  return (
    <Pressable
      role="checkbox"
      aria-label={`Rule out ${CHOICE_LETTERS[index]}`}
      aria-checked={ruledOut}
      onPress={() => session.markQuestion({ type: "toggleRuleOut", choice: index })}
      style={({ pressed }) => [styles.ruleOut, pressed && styles.pressed]}
    >
      <Icon name={ruledOut ? "arrow-undo" : "remove-circle-outline"} size={22} />
    </Pressable>
  );
});

export const ChoiceRow = memo(function ChoiceRow({ index, spans }: { index: number; spans: Span[] }) {
  const session = useRunnerSession();
  const palette = usePalette();
  const state = useMarks(({ choice, eliminated }) =>
    choice === index ? "chosen" : eliminated.includes(index) ? "ruledOut" : "open",
  );
  const tone = state === "chosen" ? "brand" : undefined;
  const ruledOut = state === "ruledOut";
  function choose() {
    session.markQuestion({ type: "choose", choice: index });
    playChoiceHaptic();
  }
  return (
    <View
      style={[
        getChoiceStyle(palette, tone),
        ruledOut && { backgroundColor: palette.page, borderColor: palette.line },
      ]}
    >
      <Pressable
        role="radio"
        aria-label={`${CHOICE_LETTERS[index]}, ${spokenSpans(spans)}${ruledOut ? ", ruled out" : ""}`}
        aria-checked={state === "chosen"}
        onPress={choose}
        style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
      >
        <ChoiceContent index={index} tone={tone}>
          <SpanLine spans={spans} struck={ruledOut} color={ruledOut ? palette.inkFaint : undefined} />
        </ChoiceContent>
      </Pressable>
      <RuleOutToggle index={index} ruledOut={ruledOut} />
    </View>
  );
});

const styles = StyleSheet.create({
  choice: { flex: 1, alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  ruleOut: { width: 46, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
