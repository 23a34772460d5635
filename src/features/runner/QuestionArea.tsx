import { useAnnouncement } from "@/components/kit";
import { Pager } from "@/components/Pager";
import { QuestionPanes } from "@/components/question/QuestionPanes";
import { formatQuestionNumber } from "@/components/ResumeCard";
import type { Response } from "@/storage/schema";
import { PadDock } from "./PadDock";
import { QuestionPage } from "./QuestionPage";
import { useRunnerSession, useRunnerState } from "./runner-session";

interface QuestionAreaProps {
  checkedResponse?: Response;
  isRedo: boolean;
}

function QuestionPager(props: QuestionAreaProps) {
  const { attempt, getAdjacentPosition } = useRunnerSession();
  const position = useRunnerState((state) => state.position);
  useAnnouncement(formatQuestionNumber(attempt, position));
  return (
    <Pager
      currentKey={position}
      previousKey={getAdjacentPosition(position, -1)}
      nextKey={getAdjacentPosition(position, 1)}
      renderPage={(pagePosition) => <QuestionPage position={pagePosition} {...props} />}
    />
  );
}

/** Renders again only when a passage or the section changes. */
export function QuestionArea(props: QuestionAreaProps) {
  const { attempt } = useRunnerSession();
  const passageId = useRunnerState((state) => state.question.passageId);
  const nextPassageId = useRunnerState((state) => state.nextPassageId);
  const section = useRunnerState((state) => state.question.section);
  return (
    <QuestionPanes
      attemptId={attempt.id}
      passageId={passageId}
      nextPassageId={nextPassageId}
      dock={!props.checkedResponse && <PadDock section={section} />}
    >
      {/* In practice each question has its own session, whose pages must not outlive it. */}
      <QuestionPager key={attempt.position} {...props} />
    </QuestionPanes>
  );
}
