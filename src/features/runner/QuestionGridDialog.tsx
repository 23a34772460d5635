import { StyleSheet } from "react-native";
import { Dialog, RaisedButton, Row, Tag } from "@/components/kit";
import { QuestionNumberButton } from "@/components/question/QuestionNumberButton";
import { formatCount } from "@/lib/format-text";
import { UNMARKED } from "@/rules/marks";
import { space } from "@/theme";
import { useRunnerSession, useRunnerState } from "./runner-session";

interface QuestionGridDialogProps {
  /** Asks before ending. It is the same dialog, since iOS cannot swap one modal for another in a single step. */
  isEnding: boolean;
  onEnd(): void;
  onClose(): void;
}

export function QuestionGridDialog({ isEnding, onEnd, onClose }: QuestionGridDialogProps) {
  const session = useRunnerSession();
  const { drafts, position } = useRunnerState((state) => state);
  const allMarks = session.questionIds.map((_, index) => drafts[index] ?? UNMARKED);
  const blankCount = allMarks.filter((marks) => marks.choice === null).length;
  const flagCount = allMarks.filter((marks) => marks.flagged).length;
  const isDiagnostic = session.attempt.kind === "diagnostic";
  const endLabel = isDiagnostic ? "Finish diagnostic" : "End section";

  if (isEnding) {
    return (
      <Dialog
        title={isDiagnostic ? "Finish the diagnostic?" : "End this section?"}
        text={`You have ${formatCount(blankCount, "blank")} and ${formatCount(flagCount, "flag")}. You can’t come back to these questions.`}
        onClose={onClose}
        actions={
          <>
            <RaisedButton label={endLabel} onPress={session.endSection} />
            <RaisedButton secondary label="Keep working" onPress={onClose} />
          </>
        }
      />
    );
  }
  return (
    <Dialog
      alignBottom
      title="All questions"
      onClose={onClose}
      actions={<RaisedButton secondary label={endLabel} onPress={onEnd} />}
    >
      <Row wrap>
        <Tag label={`${allMarks.length - blankCount} answered`} tone="brand" icon="ellipse" />
        <Tag label={`${blankCount} blank`} />
        <Tag label={`${flagCount} flagged`} tone="notice" icon="flag" />
      </Row>
      <Row wrap style={styles.keys}>
        {allMarks.map(({ choice, flagged }, index) => (
          <QuestionNumberButton
            key={index}
            number={index + 1}
            state={`${choice === null ? "blank" : "answered"}${flagged ? ", flagged" : ""}`}
            tone={choice === null ? undefined : "brand"}
            badge={flagged ? { icon: "flag", tone: "notice" } : undefined}
            current={index === position}
            onPress={() => {
              session.goToQuestion(index);
              onClose();
            }}
          />
        ))}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ keys: { paddingRight: space.sm } });
