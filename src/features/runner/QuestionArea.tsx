import { useEffect, useRef } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";
import { useTwoColumnExplanation } from "@/components/question/pane-hooks";
import { QuestionPanes } from "@/components/question/QuestionPanes";
import { WorkedAnswer } from "@/components/question/WorkedAnswer";
import { formatQuestionNumber } from "@/components/ResumeCard";
import { useSettings } from "@/hooks/use-study";
import type { Response } from "@/storage/schema";
import { useBreakpoints } from "@/theme";
import { HintNote } from "./HintNote";
import { OpenQuestion } from "./OpenQuestion";
import { PadDock } from "./PadDock";
import { useRunnerSession, useRunnerState } from "./runner-session";

/** Renders again only when the passage or section changes. Its leaves subscribe to the question themselves. */
export function QuestionArea({ checkedResponse, isRedo }: { checkedResponse?: Response; isRedo: boolean }) {
  const { attempt, store } = useRunnerSession();
  const passageId = useRunnerState((state) => state.question.passageId);
  const section = useRunnerState((state) => state.question.section);
  const checkedQuestion = useRunnerState((state) => checkedResponse && state.question);
  const { height, isTablet } = useBreakpoints();
  const { showHints } = useSettings();
  const hasTwoColumns = useTwoColumnExplanation(passageId);
  const scrollRef = useRef<ScrollView>(null);
  const scrolledResponseId = useRef<string>(null);

  useEffect(() => {
    const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0, animated: false });
    scrollToTop();
    return store.subscribe((state, previous) => state.position !== previous.position && scrollToTop());
  }, [store]);

  /** Scrolls once per response, leaving the graded choices visible above the explanation. */
  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent) {
    if (!checkedResponse || scrolledResponseId.current === checkedResponse.id) return;
    scrolledResponseId.current = checkedResponse.id;
    const topOffset = height * (passageId && !isTablet ? 0.2 : 0.45);
    scrollRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - topOffset) });
  }

  return (
    <QuestionPanes
      attemptId={attempt.id}
      passageId={passageId}
      scrollRef={scrollRef}
      hint={showHints && !checkedResponse && <HintNote />}
      dock={!checkedResponse && <PadDock section={section} />}
    >
      {checkedResponse && checkedQuestion ? (
        <WorkedAnswer
          question={checkedQuestion}
          response={checkedResponse}
          heading={formatQuestionNumber(attempt, checkedResponse.position)}
          hasTwoColumns={hasTwoColumns}
          onExplanationLayout={scrollToExplanation}
        />
      ) : (
        <OpenQuestion isRedo={isRedo} />
      )}
    </QuestionPanes>
  );
}
