import type { ReactNode } from "react";
import { useCatalog } from "@/hooks/services";
import { useLauncher } from "@/hooks/use-launcher";
import type { Response } from "@/storage/schema";
import { IllustratedMessage, RaisedButton } from "../kit";
import { useTwoColumnExplanation, useScrollReset } from "./pane-hooks";
import { QuestionPanes } from "./QuestionPanes";
import { QuestionScrollView } from "./QuestionScrollView";
import { WorkedAnswer } from "./WorkedAnswer";

interface PastAnswerProps {
  response: Response;
  heading: string;
  /** Window width used by sibling panes. */
  reservedWidth?: number;
  children?: ReactNode;
}

/** A closed question with its passage, worked answer and a way to redo it. */
export function PastAnswer({ response, heading, reservedWidth, children }: PastAnswerProps) {
  const question = useCatalog().question(response.questionId);
  const { redoQuestions } = useLauncher();
  const hasTwoColumns = useTwoColumnExplanation(question?.passageId, reservedWidth);
  const scrollRef = useScrollReset(response.id);
  if (!question)
    return (
      <IllustratedMessage
        pose="think"
        title="Update to see this question"
        text="You answered it on a device that has a newer Quarterpoint."
      />
    );
  return (
    <QuestionPanes
      reservedWidth={reservedWidth}
      attemptId={response.attemptId}
      passageId={question.passageId}
    >
      <QuestionScrollView ref={scrollRef}>
        <WorkedAnswer
          question={question}
          response={response}
          heading={heading}
          hasTwoColumns={hasTwoColumns}
        />
        {children}
        <RaisedButton
          secondary
          icon="refresh"
          label="Redo this question"
          onPress={() => redoQuestions([question.id])}
        />
      </QuestionScrollView>
    </QuestionPanes>
  );
}
