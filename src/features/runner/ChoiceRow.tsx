import { memo, useCallback, useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { spokenSpans } from "@/catalog/spoken";
import { Icon } from "@/components/kit";
import { ChoiceContent, getChoiceStyle } from "@/components/question/ChoiceContent";
import { SpanLine } from "@/components/rich-text/SpanLine";
import { playChoiceHaptic } from "@/device/haptics";
import { CHOICE_LETTERS } from "@/rules/exam";
import { usePalette } from "@/theme";
import { PrerenderedContent } from "./PrerenderedContent";
import { useMarks, useRunnerSession, useRunnerState } from "./runner-session";

interface ChoiceProps {
  index: number;
  isChosen: boolean;
  isRuledOut: boolean;
}

const ChoiceText = memo(function ChoiceText({ index, isRuledOut }: Omit<ChoiceProps, "isChosen">) {
  const { inkFaint } = usePalette();
  return (
    <PrerenderedContent
      renderContent={({ choices }) => (
        <SpanLine
          spans={choices[index] ?? []}
          struck={isRuledOut}
          color={isRuledOut ? inkFaint : undefined}
        />
      )}
    />
  );
});

/** Memoized so that a new question renders only the text, not the letter and the views around it. */
const LetteredChoice = memo(function LetteredChoice({ index, isChosen, isRuledOut }: ChoiceProps) {
  return (
    <ChoiceContent index={index} tone={isChosen ? "brand" : undefined}>
      <ChoiceText index={index} isRuledOut={isRuledOut} />
    </ChoiceContent>
  );
});

function ChoiceButton(props: ChoiceProps) {
  const { index, isChosen, isRuledOut } = props;
  const session = useRunnerSession();
  const spans = useRunnerState((state) => state.question.choices[index]);
  const spokenText = useMemo(() => spokenSpans(spans ?? []), [spans]);
  const chooseAnswer = useCallback(() => {
    session.markQuestion({ type: "choose", choice: index });
    playChoiceHaptic();
  }, [session, index]);
  return (
    <Pressable
      role="radio"
      aria-label={`${CHOICE_LETTERS[index]}, ${spokenText}${isRuledOut ? ", ruled out" : ""}`}
      aria-checked={isChosen}
      onPress={chooseAnswer}
      style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
    >
      <LetteredChoice {...props} />
    </Pressable>
  );
}

const RuleOutToggle = memo(function RuleOutToggle({ index, isRuledOut }: Omit<ChoiceProps, "isChosen">) {
  const session = useRunnerSession();
  return (
    <Pressable
      role="checkbox"
      aria-label={`Rule out ${CHOICE_LETTERS[index]}`}
      aria-checked={isRuledOut}
      onPress={() => session.markQuestion({ type: "toggleRuleOut", choice: index })}
      style={({ pressed }) => [styles.ruleOut, pressed && styles.pressed]}
    >
      <Icon name={isRuledOut ? "arrow-undo" : "remove-circle-outline"} size={22} />
    </Pressable>
  );
});

export function ChoiceRow({ index }: { index: number }) {
  const palette = usePalette();
  const isChosen = useMarks((marks) => marks.choice === index);
  const isRuledOut = useMarks((marks) => marks.eliminated.includes(index));
  return (
    <View
      style={[
        getChoiceStyle(palette, isChosen ? "brand" : undefined),
        isRuledOut && { backgroundColor: palette.page, borderColor: palette.line },
      ]}
    >
      <ChoiceButton index={index} isChosen={isChosen} isRuledOut={isRuledOut} />
      <RuleOutToggle index={index} isRuledOut={isRuledOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  ruleOut: { width: 46, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
