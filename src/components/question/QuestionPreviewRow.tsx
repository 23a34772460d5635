import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { previewText } from "@/catalog/spoken";
import { TOPICS } from "@/catalog/topics";
import { useCatalog } from "@/hooks/services";
import { joinWithDots } from "@/lib/format-text";
import { formatShortDay } from "@/lib/format-time";
import type { Day } from "@/rules/calendar";
import { space, usePalette } from "@/theme";
import { AppText, Panel, Row } from "../kit";
import { runElements } from "../rich-text/run-elements";

interface QuestionPreviewRowProps {
  questionId: string;
  day: Day;
  tag: ReactNode;
  footnote?: string;
  isSelected?: boolean;
  onPress(): void;
}

/** Topic, date and the start of the stem. It never shows the key. */
export function QuestionPreviewRow({
  questionId,
  day,
  tag,
  footnote,
  isSelected,
  onPress,
}: QuestionPreviewRowProps) {
  const catalog = useCatalog();
  const { tones } = usePalette();
  const question = catalog.question(questionId);
  const passageTitle = question?.passageId && catalog.passage(question.passageId)?.title;
  const preview = question ? previewText(question.stem) : "Update Quarterpoint to see this question.";
  return (
    <Panel tone={isSelected ? "brand" : undefined} tinted style={styles.row} onPress={onPress}>
      <Row>
        <AppText type="caption" color={tones[question?.section ?? "brand"].text} style={styles.caption}>
          {joinWithDots(question && TOPICS[question.topicId].name, formatShortDay(day))}
        </AppText>
        {tag}
      </Row>
      <AppText numberOfLines={2}>
        {runElements([{ text: passageTitle ? `${passageTitle}: ${preview}` : preview }])}
      </AppText>
      {!!footnote && (
        <AppText type="caption" soft>
          {footnote}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md, marginBottom: space.sm },
  caption: { flex: 1 },
});
