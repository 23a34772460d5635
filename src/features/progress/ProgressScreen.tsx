import { useState } from "react";
import { SECTION_NAMES, TOPIC_IDS, topicsIn } from "@/catalog/topics";
import {
  AppText,
  Column,
  GradientBanner,
  Grid,
  IllustratedMessage,
  MetricTile,
  Page,
  QueryFallbackPage,
  RaisedButton,
  TitledGroup,
  TwoColumns,
} from "@/components/kit";
import { TopicMeters } from "@/components/TopicMeters";
import { useAppNavigation } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import { formatAccuracy, formatInteger } from "@/lib/format-text";
import { getTopicAccuracy } from "@/rules/accuracy";
import { SECTION_KINDS } from "@/rules/exam";
import { loadProgress } from "@/study/progress";
import { usePalette } from "@/theme";
import { AccuracyChart } from "./AccuracyChart";
import { AdherencePanel } from "./AdherencePanel";
import { GuessingPanel } from "./GuessingPanel";
import { TestHistory } from "./TestHistory";

const TESTS_PER_PAGE = 8;

function BannerMetric({ label, value }: { label: string; value: string }) {
  const { onBanner } = usePalette();
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText type="title" color={onBanner}>
        {value}
      </AppText>
      <AppText type="small" color={onBanner}>
        {label}
      </AppText>
    </Column>
  );
}

export function ProgressScreen() {
  const navigation = useAppNavigation();
  const { level } = useStudentProfile();
  const [diagnostic] = useCatalog().forms(level, "diagnostic");
  const [testLimit, setTestLimit] = useState(TESTS_PER_PAGE);
  const query = useStudyQuery("progress", loadProgress, [level, testLimit], { keepPrevious: true });
  if (!query.data) return <QueryFallbackPage query={query} />;
  const progress = query.data;
  const { totals, topics } = progress;

  if (totals.answered === 0) {
    return (
      <Page width="wide" body="centered" title="Progress">
        <IllustratedMessage
          pose="think"
          title="Start with the diagnostic"
          text="It shows where to begin. After that, your progress will grow here."
        >
          {diagnostic && (
            <RaisedButton
              label="Take the diagnostic"
              onPress={() => navigation.navigate("Briefing", { formId: diagnostic.id })}
            />
          )}
        </IllustratedMessage>
      </Page>
    );
  }
  return (
    <Page
      width="wide"
      title="Progress"
      actions={
        <RaisedButton
          secondary
          compact
          icon="document-text"
          label="Report"
          onPress={() => navigation.navigate("Report")}
        />
      }
    >
      <GradientBanner>
        <Grid columns={3} gap="sm">
          <BannerMetric label="Questions" value={formatInteger(totals.answered)} />
          <BannerMetric label="Right first try" value={formatAccuracy(getTopicAccuracy(topics, TOPIC_IDS))} />
          <BannerMetric label="Misses fixed" value={formatInteger(totals.fixed)} />
        </Grid>
      </GradientBanner>
      <Grid columns={3} gap="sm">
        {SECTION_KINDS.map((section) => (
          <MetricTile
            key={section}
            tone={section}
            label={SECTION_NAMES[section]}
            value={formatAccuracy(getTopicAccuracy(topics, topicsIn(section)))}
          />
        ))}
      </Grid>
      <TwoColumns
        main={
          <>
            <AccuracyChart {...progress} />
            <TitledGroup title="By topic" note="Weakest first">
              <TopicMeters getAccuracy={(topicId) => getTopicAccuracy(topics, [topicId])} />
            </TitledGroup>
            <GuessingPanel {...progress.guessing} />
          </>
        }
        side={
          <>
            <AdherencePanel {...progress} />
            <TestHistory
              {...progress}
              onShowMore={progress.hasMoreTests ? () => setTestLimit(testLimit + TESTS_PER_PAGE) : undefined}
            />
          </>
        }
      />
    </Page>
  );
}
