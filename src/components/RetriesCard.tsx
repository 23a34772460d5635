import { useLauncher } from "@/hooks/use-launcher";
import { formatCount } from "@/lib/format-text";
import { StepCard } from "./StepCard";

export function RetriesCard({ dueCount }: { dueCount: number }) {
  const { retryDueQuestions } = useLauncher();
  return (
    <StepCard
      overline="Due today"
      title={formatCount(dueCount, "retry", "retries")}
      detail="Always free"
      icon="refresh"
      action="Retry"
      onPress={retryDueQuestions}
    />
  );
}
