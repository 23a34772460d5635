import { StyleSheet, View } from "react-native";
import { spokenSpans } from "@/catalog/spoken";
import type { Question } from "@/catalog/types";
import { joinWithDots } from "@/lib/format-text";
import { CHOICE_LETTERS } from "@/rules/exam";
import type { Marks } from "@/rules/marks";
import { space, usePalette } from "@/theme";
import { AppText, Grid, Icon } from "../kit";
import { SpanLine } from "../rich-text/SpanLine";
import { ChoiceContent, getChoiceStyle } from "./ChoiceContent";
import { OUTCOME_STYLES } from "./outcome-styles";

export function GradedChoices({
  question,
  marks,
  columns,
}: {
  question: Question;
  marks: Marks;
  columns: number;
}) {
  const palette = usePalette();
  return (
    <View role="list" aria-label="Answer choices">
      <Grid gap="sm" columns={columns}>
        {question.choices.map((spans, index) => {
          const isKey = index === question.correctIndex;
          const ruledOut = marks.eliminated.includes(index);
          const tone = isKey ? "right" : index === marks.choice ? "wrong" : undefined;
          const status = joinWithDots(
            index === marks.choice && "Your answer",
            isKey && "Correct",
            ruledOut && "Ruled out",
          );
          return (
            <View
              key={index}
              accessible
              role="listitem"
              aria-label={`${CHOICE_LETTERS[index]}, ${spokenSpans(spans)}. ${status}`}
              style={[getChoiceStyle(palette, tone), styles.choice, !tone && { borderColor: palette.line }]}
            >
              <ChoiceContent index={index} tone={tone}>
                <SpanLine spans={spans} struck={ruledOut} color={tone ? undefined : palette.inkSoft} />
                {tone && (
                  <AppText type="caption" color={palette.tones[tone].text}>
                    {status}
                  </AppText>
                )}
              </ChoiceContent>
              {tone && <Icon name={OUTCOME_STYLES[tone].icon} size={24} color={palette.tones[tone].text} />}
            </View>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, paddingRight: space.md } });
