import { openRunner, useAppNavigation } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { isTimed } from "@/rules/exam";
import type { Attempt } from "@/storage/schema";
import { getAttemptTitle } from "@/study/attempt-view";
import { currentQuestionIds, isBetweenSections } from "@/study/own-attempts";
import { StepCard } from "./StepCard";

export const formatQuestionNumber = (attempt: Attempt, position: number): string =>
  `Question ${position + 1}${attempt.kind === "adaptive" ? "" : ` of ${currentQuestionIds(attempt).length}`}`;

export function describePosition(attempt: Attempt): string {
  if (!isTimed(attempt.kind)) return formatQuestionNumber(attempt, attempt.position);
  const section = `Section ${attempt.currentSection + 1} of ${attempt.sections.length}`;
  return isBetweenSections(attempt) ? `${section} is next` : `${section}, clock running`;
}

export function ResumeCard({ attempt }: { attempt: Attempt }) {
  const navigation = useAppNavigation();
  return (
    <StepCard
      overline="Unfinished"
      title={getAttemptTitle(useCatalog(), attempt)}
      detail={describePosition(attempt)}
      icon={isTimed(attempt.kind) ? "timer" : "play"}
      tone="notice"
      action="Resume"
      onPress={() => openRunner(navigation, attempt.id)}
    />
  );
}
