import { StyleSheet } from "react-native";
import { AppText, DoubleTapGuard, Grid, Icon, RaisedButton, Row, useAnnouncement } from "@/components/kit";
import { getOutcomeStyle } from "@/components/question/outcome-styles";
import { useCatalog } from "@/hooks/services";
import { CHOICE_LETTERS } from "@/rules/exam";
import type { Response } from "@/storage/schema";
import { usePalette } from "@/theme";
import { useMarks, useRunnerSession } from "./runner-session";

function AnswerResult({ response }: { response: Response }) {
  const { tones, inkSoft } = usePalette();
  const { icon, tone } = getOutcomeStyle(response);
  const color = tone ? tones[tone].text : inkSoft;
  const key = CHOICE_LETTERS[useCatalog().facts(response.questionId)?.correctIndex ?? -1];
  const message = response.correct ? "That’s right!" : `The answer is ${key}`;
  useAnnouncement(message);
  return (
    <Row grow role="alert">
      <Icon name={icon} size={28} color={color} />
      <AppText type="strong" color={color} style={styles.words}>
        {message}
      </AppText>
    </Row>
  );
}

export function PracticeFooter({ checkedResponse, onNext }: { checkedResponse?: Response; onNext(): void }) {
  const session = useRunnerSession();
  const hasChoice = useMarks(session.attempt.position, (marks) => marks.choice !== null);
  const isLast =
    session.attempt.kind !== "adaptive" && session.attempt.position === session.questionIds.length - 1;
  function leaveBlank() {
    session.markQuestion({ type: "leaveBlank" });
    session.checkAnswer();
  }
  if (checkedResponse) {
    return (
      <DoubleTapGuard>
        <Row>
          <AnswerResult response={checkedResponse} />
          <RaisedButton compact grow label={isLast ? "See results" : "Next"} onPress={onNext} />
        </Row>
      </DoubleTapGuard>
    );
  }
  return (
    <Grid columns={2} gap="sm">
      <DoubleTapGuard>
        <RaisedButton secondary compact label="Leave blank" onPress={leaveBlank} />
      </DoubleTapGuard>
      <RaisedButton compact label="Check" disabled={!hasChoice} onPress={session.checkAnswer} />
    </Grid>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
