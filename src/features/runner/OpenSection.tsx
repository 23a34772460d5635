import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import { DoubleTapGuard, Page } from "@/components/kit";
import { checksEachQuestion } from "@/rules/exam";
import type { Shortfall } from "@/study/access";
import type { RunnerData } from "@/study/attempt-view";
import { moveOnFrom } from "@/study/questions";
import { useServices } from "@/hooks/services";
import { useStudyMutation } from "@/hooks/use-study";
import { LimitReached } from "./LimitReached";
import { PracticeFooter } from "./PracticeFooter";
import { QuestionArea } from "./QuestionArea";
import { createRunnerSession, RunnerSessionContext } from "./runner-session";
import { RunnerBar } from "./RunnerBar";
import { TestFooter } from "./TestFooter";

export function OpenSection({ data }: { data: RunnerData }) {
  const services = useServices();
  const { attempt, responses } = data;
  const isPractice = checksEachQuestion(attempt.kind);
  const [session, setSession] = useState(() => createRunnerSession(services, data));
  const [shortfall, setShortfall] = useState<Shortfall | null>(null);
  const advanceQuestion = useStudyMutation(moveOnFrom, setShortfall);

  // In practice the database picks and charges for each question, so each gets its own session.
  if (isPractice && session.attempt.position !== attempt.position)
    setSession(createRunnerSession(services, data));
  const checkedResponse = isPractice
    ? responses.find((response) => response.position === attempt.position)
    : undefined;

  useFocusEffect(
    useCallback(() => {
      session.setVisible(AppState.currentState !== "background");
      const subscription = AppState.addEventListener("change", (state) =>
        session.setVisible(state === "active"),
      );
      return () => {
        subscription.remove();
        session.setVisible(false);
      };
    }, [session]),
  );

  const goToNext = () => advanceQuestion(attempt.id, attempt.position);
  if (shortfall) return <LimitReached data={data} shortfall={shortfall} onAllowanceAvailable={goToNext} />;
  return (
    <RunnerSessionContext value={session}>
      <Page
        width="full"
        body="fixed"
        footer={
          isPractice ? (
            <PracticeFooter checkedResponse={checkedResponse} onNext={goToNext} />
          ) : (
            <DoubleTapGuard>
              <TestFooter />
            </DoubleTapGuard>
          )
        }
      >
        <RunnerBar />
        <QuestionArea checkedResponse={checkedResponse} isRedo={data.isRedo} />
      </Page>
    </RunnerSessionContext>
  );
}
