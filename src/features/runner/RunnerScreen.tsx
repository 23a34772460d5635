import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { QueryFallbackPage } from "@/components/kit";
import { PendingSaveGate } from "@/components/PendingSaveGate";
import type { RouteProps } from "@/hooks/navigation";
import { isTimed } from "@/rules/exam";
import { isBetweenSections } from "@/study/own-attempts";
import { Interstitial } from "./Interstitial";
import { OpenSection } from "./OpenSection";
import { useRunnerData } from "./queries";

function AttemptRunner({ navigation, route }: RouteProps<"Runner">) {
  const { attemptId } = route.params;
  const isFocused = useIsFocused();
  const query = useRunnerData(attemptId);
  const data = query.data;
  const state = data?.attempt.state;
  const hasResults = !!data?.responses.length && (state === "finished" || !isTimed(data.attempt.kind));

  useEffect(() => {
    // These actions apply to the top of the stack, so they wait until this screen is there.
    if (!isFocused || !state || state === "in_progress") return;
    if (hasResults) navigation.replace("Results", { attemptId });
    else navigation.goBack();
  }, [isFocused, state, hasResults, navigation, attemptId]);

  if (!data || state !== "in_progress") return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const { attempt } = data;
  return isBetweenSections(attempt) ? (
    <Interstitial key={attempt.currentSection} attempt={attempt} />
  ) : (
    <OpenSection key={attempt.currentSection} data={data} />
  );
}

export function RunnerScreen(props: RouteProps<"Runner">) {
  return (
    <PendingSaveGate>
      <AttemptRunner key={props.route.params.attemptId} {...props} />
    </PendingSaveGate>
  );
}
