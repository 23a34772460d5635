import { AppText, ListRow, RaisedButton, RowGroup, TitledGroup } from "@/components/kit";
import { useAppNavigation } from "@/hooks/navigation";
import { joinWithDots } from "@/lib/format-text";
import { EXTRA_TIME_LABEL, formatShortDay } from "@/lib/format-time";
import { penaltyScore, questionCount } from "@/rules/scoring";
import type { StudyProgress } from "@/study/progress";

export function TestHistory({
  tests,
  diagnosticId,
  onShowMore,
}: Pick<StudyProgress, "tests" | "diagnosticId"> & { onShowMore?: () => void }) {
  const navigation = useAppNavigation();
  const openResults = (attemptId: string) => navigation.navigate("Results", { attemptId });
  return (
    <TitledGroup title="Tests taken" note="Scores are after the penalty">
      <RowGroup label="Test history">
        {tests.length === 0 && (
          <ListRow
            icon="timer"
            title="No test yet"
            detail="Try a mini test in Practice"
            onPress={() => navigation.navigate("Tabs", { screen: "Practice" })}
          />
        )}
        {tests.map(({ id, title, day, tally, isRetake, extraTime }) => (
          <ListRow
            key={id}
            icon="timer"
            title={title}
            detail={joinWithDots(
              formatShortDay(day),
              `${tally.right} of ${questionCount(tally)} right`,
              isRetake && "Retake",
              extraTime && EXTRA_TIME_LABEL,
            )}
            trailing={<AppText type="heading">{penaltyScore(tally)}</AppText>}
            onPress={() => openResults(id)}
          />
        ))}
        {!!diagnosticId && (
          <ListRow
            icon="compass"
            title="Diagnostic"
            detail="Where you began"
            onPress={() => openResults(diagnosticId)}
          />
        )}
      </RowGroup>
      {onShowMore && <RaisedButton secondary compact label="Show earlier tests" onPress={onShowMore} />}
    </TitledGroup>
  );
}
