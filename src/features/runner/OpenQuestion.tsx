import { StyleSheet } from "react-native";
import type { Question } from "@/catalog/types";
import { AppText, Column, Row, Tag } from "@/components/kit";
import { Stem } from "@/components/question/Stem";
import { HARDEST } from "@/rules/adaptive";
import { space } from "@/theme";
import { ChoiceRow } from "./ChoiceRow";
import { FlagToggle } from "./FlagToggle";
import { useRunnerSession } from "./runner-session";

interface OpenQuestionProps {
  question: Question;
  position: number;
  heading: string;
  isRedo: boolean;
}

export function OpenQuestion({ question, position, heading, isRedo }: OpenQuestionProps) {
  const { kind } = useRunnerSession().attempt;
  return (
    <>
      <Row style={styles.top}>
        <AppText type="label" role="heading" soft style={styles.heading}>
          {heading}
        </AppText>
        {isRedo && <Tag label="Redo" icon="refresh" />}
        {kind === "adaptive" && (
          <Tag label={`Difficulty ${question.difficulty} of ${HARDEST}`} tone={question.section} />
        )}
        <FlagToggle position={position} />
      </Row>
      <Stem question={question} />
      <Column gap="sm" role="radiogroup" aria-label="Answer choices">
        {question.choices.map((spans, index) => (
          <ChoiceRow key={index} position={position} index={index} spans={spans} />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ top: { marginBottom: -space.md }, heading: { flex: 1 } });
