import { memo, useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { Span } from "@/catalog/rich-text";
import { spokenSpans } from "@/catalog/spoken";
import { Icon } from "@/components/kit";
import { usePageFocusProps } from "@/components/Pager";
import { ChoiceContent, getChoiceStyle } from "@/components/question/ChoiceContent";
import { SpanLine } from "@/components/rich-text/SpanLine";
import { playChoiceHaptic } from "@/device/haptics";
import { CHOICE_LETTERS } from "@/rules/exam";
import { usePalette } from "@/theme";
import { useMarks, useRunnerSession } from "./runner-session";

const RuleOutToggle = memo(function RuleOutToggle({
  position,
  index,
  isRuledOut,
}: {
  position: number;
  index: number;
  isRuledOut: boolean;
}) {
  const session = useRunnerSession();
  return (
    <Pressable
      role="checkbox"
      {...usePageFocusProps()}
      aria-label={`Rule out ${CHOICE_LETTERS[index]}`}
      aria-checked={isRuledOut}
      onPress={() => session.markQuestion({ type: "toggleRuleOut", choice: index }, position)}
      style={({ pressed }) => [styles.ruleOut, pressed && styles.pressed]}
    >
      <Icon name={isRuledOut ? "arrow-undo" : "remove-circle-outline"} size={22} />
    </Pressable>
  );
});

export function ChoiceRow({ position, index, spans }: { position: number; index: number; spans: Span[] }) {
  const session = useRunnerSession();
  const palette = usePalette();
  const isChosen = useMarks(position, (marks) => marks.choice === index);
  const isRuledOut = useMarks(position, (marks) => marks.eliminated.includes(index));
  const spokenText = useMemo(() => spokenSpans(spans), [spans]);
  function chooseAnswer() {
    session.markQuestion({ type: "choose", choice: index }, position);
    playChoiceHaptic();
  }
  return (
    <View
      style={[
        getChoiceStyle(palette, isChosen ? "brand" : undefined),
        isRuledOut && { backgroundColor: palette.page, borderColor: palette.line },
      ]}
    >
      <Pressable
        role="radio"
        {...usePageFocusProps()}
        aria-label={`${CHOICE_LETTERS[index]}, ${spokenText}${isRuledOut ? ", ruled out" : ""}`}
        aria-checked={isChosen}
        onPress={chooseAnswer}
        style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
      >
        <ChoiceContent index={index} tone={isChosen ? "brand" : undefined}>
          <SpanLine spans={spans} struck={isRuledOut} color={isRuledOut ? palette.inkFaint : undefined} />
        </ChoiceContent>
      </Pressable>
      <RuleOutToggle position={position} index={index} isRuledOut={isRuledOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  ruleOut: { width: 46, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
