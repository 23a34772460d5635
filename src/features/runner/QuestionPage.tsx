import { memo, useMemo, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useIsActivePage } from "@/components/Pager";
import { useScrollReset, useTwoColumnExplanation } from "@/components/question/pane-hooks";
import { QuestionScrollView } from "@/components/question/QuestionScrollView";
import { WorkedAnswer } from "@/components/question/WorkedAnswer";
import { formatQuestionNumber } from "@/components/ResumeCard";
import { useSettings } from "@/hooks/use-study";
import type { Response } from "@/storage/schema";
import { useBreakpoints } from "@/theme";
import { HintNote } from "./HintNote";
import { OpenQuestion } from "./OpenQuestion";
import { useRunnerSession } from "./runner-session";

interface QuestionPageProps {
  position: number;
  checkedResponse?: Response;
  isRedo: boolean;
}

/** The question at `position`, or its worked answer once it is checked. */
export const QuestionPage = memo(function QuestionPage({
  position,
  checkedResponse,
  isRedo,
}: QuestionPageProps) {
  const { attempt, loadQuestion } = useRunnerSession();
  const question = useMemo(() => loadQuestion(position), [loadQuestion, position]);
  const heading = formatQuestionNumber(attempt, position);
  const { height, isTablet } = useBreakpoints();
  const { showHints } = useSettings();
  const hasTwoColumns = useTwoColumnExplanation(question.passageId);
  const scrollRef = useScrollReset(useIsActivePage());
  const hasScrolledRef = useRef(false);

  /** Scrolls once, leaving the graded choices visible above the explanation. */
  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const topOffset = height * (question.passageId && !isTablet ? 0.2 : 0.45);
    scrollRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - topOffset) });
  }

  return (
    <>
      <QuestionScrollView ref={scrollRef}>
        {checkedResponse ? (
          <WorkedAnswer
            question={question}
            response={checkedResponse}
            heading={heading}
            hasTwoColumns={hasTwoColumns}
            onExplanationLayout={scrollToExplanation}
          />
        ) : (
          <OpenQuestion question={question} position={position} heading={heading} isRedo={isRedo} />
        )}
      </QuestionScrollView>
      {showHints && !checkedResponse && <HintNote question={question} position={position} />}
    </>
  );
});
