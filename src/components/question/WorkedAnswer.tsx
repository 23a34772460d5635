import { StyleSheet, type LayoutChangeEvent } from "react-native";
import { SKILLS } from "@/catalog/topics";
import type { Question } from "@/catalog/types";
import { useSavedInk } from "@/hooks/use-study";
import { formatMinutesAndSeconds } from "@/lib/format-time";
import { joinWithDots } from "@/lib/format-text";
import type { Response } from "@/storage/schema";
import { space, usePalette } from "@/theme";
import { AppText, Callout, Column, Grid, Panel, Row, Tag } from "../kit";
import { SpanLine } from "../rich-text/SpanLine";
import { InkPreview } from "../scratch-pad/InkPreview";
import { SkillLessons } from "../SkillLessons";
import { GradedChoices } from "./GradedChoices";
import { OtherChoices } from "./OtherChoices";
import { getOutcomeStyle } from "./outcome-styles";
import { Stem } from "./Stem";
import { Steps } from "./Steps";

interface WorkedAnswerProps {
  question: Question;
  response: Response;
  heading: string;
  /** Whether there is room for the working beside the steps. */
  hasTwoColumns: boolean;
  onExplanationLayout?: (event: LayoutChangeEvent) => void;
}

export function WorkedAnswer({
  question,
  response,
  heading,
  hasTwoColumns,
  onExplanationLayout,
}: WorkedAnswerProps) {
  const { text: sectionColor } = usePalette().tones[question.section];
  const { data: ink } = useSavedInk(response.id);
  const mistake = response.choice !== null && !response.correct && question.notes[response.choice];
  return (
    <>
      <Row style={styles.heading}>
        <Column grow>
          <AppText type="label" role="heading" color={sectionColor}>
            {heading}
          </AppText>
          <AppText type="caption" soft>
            {joinWithDots(
              SKILLS[question.skillId].name,
              response.reached && `Time ${formatMinutesAndSeconds(response.timeSpentSec)}`,
            )}
          </AppText>
        </Column>
        {response.flagged && <Tag label="Flagged" icon="flag" tone="notice" />}
        <Tag {...getOutcomeStyle(response)} />
      </Row>
      <Stem question={question} />
      {/* Short choices share rows on a tablet, so that the steps fit on the same screen. */}
      <GradedChoices
        question={question}
        marks={response}
        columns={hasTwoColumns && !question.passageId ? 2 : 1}
      />
      <Column gap="md" onLayout={onExplanationLayout}>
        {mistake && (
          <Callout tone="wrong" icon="search" title="Where your answer went wrong">
            <SpanLine spans={mistake} />
          </Callout>
        )}
        <Grid columns={hasTwoColumns && ink ? 2 : 1}>
          <Panel tone={question.section} label="Step by step" style={styles.cell}>
            <AppText type="overline" color={sectionColor}>
              Step by step
            </AppText>
            <Steps steps={question.steps} />
          </Panel>
          {!!ink && (
            <Panel style={styles.cell}>
              <AppText type="overline" soft>
                Your working
              </AppText>
              <InkPreview ink={ink} />
            </Panel>
          )}
        </Grid>
        <OtherChoices key={response.id} question={question} chosen={response.choice} />
        <SkillLessons level={question.level} skillId={question.skillId} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md }, cell: { flexGrow: 1 } });
