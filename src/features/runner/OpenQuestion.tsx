import { StyleSheet } from "react-native";
import { AppText, Column, Row, Tag, useAnnouncement } from "@/components/kit";
import { Stem } from "@/components/question/Stem";
import { formatQuestionNumber } from "@/components/ResumeCard";
import { HARDEST } from "@/rules/adaptive";
import { CHOICE_LETTERS } from "@/rules/exam";
import { space } from "@/theme";
import { ChoiceRow } from "./ChoiceRow";
import { FlagToggle } from "./FlagToggle";
import { PrerenderedContent } from "./PrerenderedContent";
import { useRunnerSession, useRunnerState } from "./runner-session";

function QuestionHeading() {
  const { attempt } = useRunnerSession();
  const position = useRunnerState((state) => state.position);
  const heading = formatQuestionNumber(attempt, position);
  useAnnouncement(heading);
  return (
    <AppText type="label" role="heading" soft style={styles.heading}>
      {heading}
    </AppText>
  );
}

function DifficultyTag() {
  const { difficulty, section } = useRunnerState((state) => state.question);
  return <Tag label={`Difficulty ${difficulty} of ${HARDEST}`} tone={section} />;
}

export function OpenQuestion({ isRedo }: { isRedo: boolean }) {
  const { kind } = useRunnerSession().attempt;
  return (
    <>
      <Row style={styles.top}>
        <QuestionHeading />
        {isRedo && <Tag label="Redo" icon="refresh" />}
        {kind === "adaptive" && <DifficultyTag />}
        <FlagToggle />
      </Row>
      <PrerenderedContent renderContent={(question) => <Stem question={question} />} />
      <Column gap="sm" role="radiogroup" aria-label="Answer choices">
        {CHOICE_LETTERS.map((letter, index) => (
          <ChoiceRow key={letter} index={index} />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ top: { marginBottom: -space.md }, heading: { flex: 1 } });
