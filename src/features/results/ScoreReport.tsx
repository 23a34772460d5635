import { LEVEL_FACTS } from "@/catalog/topics";
import {
  AppText,
  Callout,
  Column,
  MetricTile,
  GradientBanner,
  Grid,
  ListRow,
  RowGroup,
  PencilIllustration,
  Row,
  TitledGroup,
} from "@/components/kit";
import { TopicMeters } from "@/components/TopicMeters";
import { useAppNavigation } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { EXTRA_TIME_LABEL, formatFullDay } from "@/lib/format-time";
import { formatCount, joinWithDots } from "@/lib/format-text";
import { formatQuarters, penaltyScore, tallyOf, withoutWildGuesses } from "@/rules/scoring";
import type { AttemptResults } from "@/study/attempt-view";
import { accuracyOnTopic } from "@/study/bands";
import { usePalette } from "@/theme";
import { SectionTable } from "./SectionTable";

export function ScoreReport({ title, attempt, responses }: AttemptResults & { title: string }) {
  const { onBanner } = usePalette();
  const navigation = useAppNavigation();
  const { clock } = useServices().study;
  const tally = tallyOf(responses);
  const whatIf = withoutWildGuesses(responses);
  const unreached = responses.filter((response) => !response.reached).length;
  return (
    <>
      <GradientBanner>
        <Row>
          <Column grow>
            <AppText type="title" color={onBanner}>
              {title}
            </AppText>
            <AppText type="small" color={onBanner}>
              {joinWithDots(
                LEVEL_FACTS[attempt.level].name,
                formatFullDay(clock.dayAt(attempt.finishedAt ?? attempt.startedAt)),
                attempt.extraTime && EXTRA_TIME_LABEL,
              )}
            </AppText>
          </Column>
          <PencilIllustration pose="cheer" size={72} />
        </Row>
      </GradientBanner>
      <Column gap="sm">
        <Grid columns={2}>
          <MetricTile large value={String(tally.right)} label="Number right" />
          <MetricTile large value={penaltyScore(tally)} label="Score after penalty" />
        </Grid>
        <AppText
          type="label"
          soft
          center
        >{`${tally.right} right − ¼ × ${tally.wrong} wrong = ${penaltyScore(tally)} out of ${responses.length}`}</AppText>
      </Column>
      <SectionTable attempt={attempt} responses={responses} />
      {whatIf && (
        <Callout
          tone="notice"
          icon="bulb"
          title={`With ${formatCount(whatIf.wildGuesses, "fewer wild guess", "fewer wild guesses")}: ${formatQuarters(whatIf.quarters)}`}
          text="A wild guess is a wrong answer with fewer than two choices ruled out. Ruling out two first puts the odds on your side."
        />
      )}
      {unreached > 0 && (
        <Callout
          icon="time"
          title={`${formatCount(unreached, "question")} not reached`}
          text="They count as blanks. Skipping a slow question leaves time for the ones after it."
        />
      )}
      <RowGroup>
        <ListRow
          icon="speedometer"
          title="Pacing and next steps"
          detail="See where your time went"
          onPress={() => navigation.navigate("Pacing", { attemptId: attempt.id })}
        />
      </RowGroup>
      <TitledGroup title="By topic" note="The test is built so that 50–60% right is typical.">
        <TopicMeters getAccuracy={(topicId) => accuracyOnTopic(responses, topicId)} />
      </TitledGroup>
    </>
  );
}
