import { useState } from "react";
import { RaisedButton, Row } from "@/components/kit";
import { QuestionGridDialog } from "./QuestionGridDialog";
import { useRunnerSession, useRunnerState } from "./runner-session";

export function TestFooter() {
  const session = useRunnerSession();
  const [dialog, setDialog] = useState<"grid" | "end" | null>(null);
  const isFirst = useRunnerState((state) => state.position === 0);
  const isLast = useRunnerState((state) => state.position === session.questionIds.length - 1);
  const moveBy = (offset: number) => session.goToQuestion(session.getPosition() + offset);
  const goToNext = () => (isLast ? setDialog("end") : moveBy(1));
  function leaveBlank() {
    session.markQuestion({ type: "leaveBlank" });
    goToNext();
  }
  return (
    <Row>
      <RaisedButton
        secondary
        iconOnly
        icon="chevron-back"
        label="Previous question"
        disabled={isFirst}
        onPress={() => moveBy(-1)}
      />
      <RaisedButton
        secondary
        toolbar
        label={session.attempt.kind === "diagnostic" ? "Skip" : "Leave blank"}
        onPress={leaveBlank}
      />
      <RaisedButton secondary iconOnly icon="grid" label="All questions" onPress={() => setDialog("grid")} />
      <RaisedButton toolbar grow label={isLast ? "Finish" : "Next"} onPress={goToNext} />
      {dialog && (
        <QuestionGridDialog
          isEnding={dialog === "end"}
          onEnd={() => setDialog("end")}
          onClose={() => setDialog(null)}
        />
      )}
    </Row>
  );
}
