import { Activity, type ReactNode } from "react";
import type { Question } from "@/catalog/types";
import { useRunnerState } from "./runner-session";

/**
 * Shows part of the current question, and has React render the same part of the next one, hidden, in idle time.
 * Figures and stacked math are then ready before the tap on Next.
 */
export function PrerenderedContent({ renderContent }: { renderContent(question: Question): ReactNode }) {
  const question = useRunnerState((state) => state.question);
  const nextQuestion = useRunnerState((state) => state.nextQuestion);
  // Plain text is cheaper to update in place than to mount again.
  if (question.section !== "quant") return renderContent(question);
  return [
    <Activity key={question.id} mode="visible">
      {renderContent(question)}
    </Activity>,
    nextQuestion && (
      <Activity key={nextQuestion.id} mode="hidden">
        {renderContent(nextQuestion)}
      </Activity>
    ),
  ];
}
