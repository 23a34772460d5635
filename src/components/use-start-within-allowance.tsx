import { useState } from "react";
import { openRunner, useAppNavigation } from "@/hooks/navigation";
import { useAccess, useStudyMutation } from "@/hooks/use-study";
import type { StartOutcome } from "@/study/start";
import type { Study } from "@/study/study";
import { LimitOffer } from "./LimitOffer";

/** Starts untimed practice. After a refusal, `limitOffer` is an element for as long as the allowance stays empty. */
export function useStartWithinAllowance<Args extends unknown[]>(
  startAttempt: (study: Study, ...args: Args) => Promise<StartOutcome>,
) {
  const navigation = useAppNavigation();
  const { data: access } = useAccess();
  const [wasRefused, setWasRefused] = useState(false);
  const startPractice = useStudyMutation(startAttempt, (outcome) => {
    setWasRefused(outcome.kind !== "open");
    if (outcome.kind === "open") openRunner(navigation, outcome.attemptId);
  });
  const isAtLimit = wasRefused && access && !access.hasPass && access.allowance.leftToday === 0;
  return {
    startPractice,
    limitOffer: isAtLimit ? <LimitOffer shortfall={{ needed: 1, allowance: access.allowance }} /> : null,
  };
}
