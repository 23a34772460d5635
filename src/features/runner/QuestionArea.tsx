import { useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useTwoColumnExplanation, useScrollReset } from "@/components/question/pane-hooks";
import { QuestionPanes } from "@/components/question/QuestionPanes";
import { WorkedAnswer } from "@/components/question/WorkedAnswer";
import { formatQuestionNumber } from "@/components/ResumeCard";
import { useCatalog } from "@/hooks/services";
import { useSettings } from "@/hooks/use-study";
import type { Response } from "@/storage/schema";
import { useBreakpoints } from "@/theme";
import { HintNote } from "./HintNote";
import { OpenQuestion } from "./OpenQuestion";
import { PadDock } from "./PadDock";
import { useRunnerSession, useRunnerState } from "./runner-session";

export function QuestionArea({ checkedResponse, isRedo }: { checkedResponse?: Response; isRedo: boolean }) {
  const { attempt, questionIds } = useRunnerSession();
  const position = useRunnerState((state) => state.position);
  const catalog = useCatalog();
  const question = catalog.question(questionIds[position] ?? "");
  if (!question) throw new Error(`questionId "${questionIds[position]}" is not in the catalog.`);
  const { height, isTablet } = useBreakpoints();
  const hasTwoColumns = useTwoColumnExplanation(question.passageId);
  const scrollRef = useScrollReset(question.id);
  const scrolledResponseId = useRef<string>(null);
  const { showHints } = useSettings();
  const startsPassage =
    question.passageId !== null &&
    question.passageId !== catalog.facts(questionIds[position - 1] ?? "")?.passageId;
  const heading = formatQuestionNumber(attempt, position);

  /** Scrolls once per response, leaving the graded choices visible above the explanation. */
  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent) {
    if (!checkedResponse || scrolledResponseId.current === checkedResponse.id) return;
    scrolledResponseId.current = checkedResponse.id;
    const topOffset = height * (question?.passageId && !isTablet ? 0.2 : 0.45);
    scrollRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - topOffset) });
  }

  return (
    <QuestionPanes
      attemptId={attempt.id}
      passageId={question.passageId}
      scrollRef={scrollRef}
      hint={showHints && !checkedResponse && <HintNote startsPassage={startsPassage} />}
      dock={!checkedResponse && <PadDock questionId={question.id} section={question.section} />}
    >
      {checkedResponse ? (
        <WorkedAnswer
          question={question}
          response={checkedResponse}
          heading={heading}
          hasTwoColumns={hasTwoColumns}
          onExplanationLayout={scrollToExplanation}
        />
      ) : (
        <OpenQuestion question={question} heading={heading} isRedo={isRedo} />
      )}
    </QuestionPanes>
  );
}
