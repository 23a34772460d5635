import { MetricTile, Grid, IllustratedMessage, RaisedButton } from "@/components/kit";
import { useLauncher } from "@/hooks/use-launcher";
import { tallyOf } from "@/rules/scoring";
import type { Response } from "@/storage/schema";

export function PracticeSummary({ responses }: { responses: Response[] }) {
  const { redoQuestions } = useLauncher();
  const { right, wrong, blank } = tallyOf(responses);
  const missed = responses.filter((response) => !response.correct).map((response) => response.questionId);
  return (
    <>
      <IllustratedMessage
        pose={right >= missed.length ? "cheer" : "read"}
        title={`${right} of ${responses.length} right`}
        text={
          missed.length > 0
            ? "What you missed is in your journal. Redoing it is how it sticks."
            : "Every one right. Well done!"
        }
      />
      <Grid columns={3} gap="sm">
        <MetricTile tone="right" value={String(right)} label="Right" />
        <MetricTile tone="wrong" value={String(wrong)} label="Wrong" />
        <MetricTile value={String(blank)} label="Blank" />
      </Grid>
      {missed.length > 0 && (
        <RaisedButton
          secondary
          icon="refresh"
          label="Redo the ones I missed"
          onPress={() => redoQuestions(missed)}
        />
      )}
    </>
  );
}
