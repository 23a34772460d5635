import { useEffect, useEffectEvent } from "react";
import { Page, IllustratedMessage, RaisedButton, Row } from "@/components/kit";
import { LimitOffer } from "@/components/LimitOffer";
import { useAppNavigation } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useAccess } from "@/hooks/use-study";
import { tallyOf } from "@/rules/scoring";
import type { Shortfall } from "@/study/access";
import { getAttemptTitle, type RunnerData } from "@/study/attempt-view";

interface LimitReachedProps {
  data: RunnerData;
  shortfall: Shortfall;
  /** Called once the pass or a new day makes room to go on. */
  onAllowanceAvailable(): void;
}

export function LimitReached({
  data: { attempt, responses },
  shortfall,
  onAllowanceAvailable,
}: LimitReachedProps) {
  const navigation = useAppNavigation();
  const { data: access, isFetching } = useAccess();
  const isAllowanceAvailable = !isFetching && !!access && (access.hasPass || access.allowance.leftToday > 0);
  const goToNext = useEffectEvent(onAllowanceAvailable);
  useEffect(() => {
    if (isAllowanceAvailable) goToNext();
  }, [isAllowanceAvailable]);

  return (
    <Page
      width="narrow"
      title={getAttemptTitle(useCatalog(), attempt)}
      onBack={navigation.goBack}
      footer={
        <Row>
          <RaisedButton
            secondary
            grow
            label="Review answers"
            onPress={() => navigation.navigate("Review", { attemptId: attempt.id })}
          />
          <RaisedButton secondary grow label="Done" onPress={navigation.goBack} />
        </Row>
      }
    >
      <IllustratedMessage
        pose="rest"
        title={`${tallyOf(responses).right} of ${responses.length} right`}
        text="Your answers are saved, and so is your place."
      />
      <LimitOffer shortfall={shortfall} />
    </Page>
  );
}
