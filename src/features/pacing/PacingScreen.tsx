import { useState } from "react";
import { SECTION_NAMES } from "@/catalog/topics";
import {
  AppText,
  Callout,
  Chips,
  ListRow,
  Page,
  Panel,
  QueryFallbackPage,
  RaisedButton,
  Row,
  RowGroup,
  Tag,
  TitledGroup,
} from "@/components/kit";
import { OUTCOME_STYLES } from "@/components/question/outcome-styles";
import { useAppNavigation, type RouteProps } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useLauncher } from "@/hooks/use-launcher";
import { useResults, useStudyQuery } from "@/hooks/use-study";
import { formatMinutesAndSeconds } from "@/lib/format-time";
import { sumOf } from "@/rules/collections";
import { isRushedMiss, isTimeSink } from "@/rules/pacing";
import { getPacedAnswers, loadNextSteps, type PacedAnswer } from "@/study/pacing";
import { PacingChart } from "./PacingChart";

function QuestionLinks({
  title,
  note,
  attemptId,
  answers,
}: {
  title: string;
  note: string;
  attemptId: string;
  answers: PacedAnswer[];
}) {
  const navigation = useAppNavigation();
  return (
    <Panel label={title}>
      <TitledGroup title={title} note={answers.length > 0 ? note : "None in this section."}>
        {answers.length > 0 && (
          <Row wrap>
            {answers.map(({ responseId, position, seconds }) => (
              <RaisedButton
                key={responseId}
                secondary
                compact
                label={`Q${position + 1} · ${formatMinutesAndSeconds(seconds)}`}
                onPress={() => navigation.navigate("Review", { attemptId, responseId })}
              />
            ))}
          </Row>
        )}
      </TitledGroup>
    </Panel>
  );
}

function NextStepList({ attemptId }: { attemptId: string }) {
  const { openActivity } = useLauncher();
  const { data: steps } = useStudyQuery("nextSteps", loadNextSteps, [attemptId]);
  if (!steps) return null;
  return (
    <TitledGroup title="Next steps" note="For the whole test, most points first">
      {steps.length === 0 ? (
        <Callout
          tone="right"
          icon="checkmark-circle"
          text="You lost no points, so there is nothing to fix."
        />
      ) : (
        <RowGroup label="Next steps">
          {steps.map(({ title, reason, activity }) => (
            <ListRow
              key={title}
              icon={activity.kind === "lesson" ? "school" : "barbell"}
              title={title}
              detail={reason}
              onPress={() => openActivity(activity)}
            />
          ))}
        </RowGroup>
      )}
    </TitledGroup>
  );
}

export function PacingScreen({
  navigation,
  route: {
    params: { attemptId },
  },
}: RouteProps<"Pacing">) {
  const catalog = useCatalog();
  const query = useResults(attemptId);
  const [sectionIndex, setSectionIndex] = useState(0);
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;

  const sectionChips = query.data.attempt.sections.flatMap(({ section }, index) =>
    section ? { value: index, tone: section, label: `${index + 1}. ${SECTION_NAMES[section]}` } : [],
  );
  const answers = getPacedAnswers(catalog, query.data).filter(
    (answer) => answer.sectionIndex === sectionIndex,
  );
  const reached = answers.filter((answer) => answer.outcome !== "unreached");
  const paceSeconds = answers[0]?.paceSeconds;
  const averageSeconds = Math.round(sumOf(reached, (answer) => answer.seconds) / Math.max(1, reached.length));
  const summary = `The dashed line is the pace: ${paceSeconds} seconds a question. Your average was ${averageSeconds}.`;
  return (
    <Page title="Pacing" onBack={navigation.goBack}>
      <Chips label="Section" options={sectionChips} value={sectionIndex} onChange={setSectionIndex} />
      {paceSeconds !== undefined && (
        <Panel label="Time per question">
          <AppText type="heading" role="heading">
            Time per question
          </AppText>
          <PacingChart
            answers={answers}
            paceSeconds={paceSeconds}
            summary={`Bar chart of time per question. ${summary}`}
          />
          <Row wrap gap="xs">
            {Object.entries(OUTCOME_STYLES).map(([outcome, style]) => (
              <Tag
                key={outcome}
                {...style}
                label={`${answers.filter((answer) => answer.outcome === outcome).length} ${outcome === "blank" ? "skipped" : style.label.toLowerCase()}`}
              />
            ))}
          </Row>
          <AppText type="small" soft>
            {summary}
          </AppText>
        </Panel>
      )}
      <QuestionLinks
        title="Time sinks"
        note="These took far longer than the pace."
        attemptId={attemptId}
        answers={answers.filter(isTimeSink)}
      />
      <QuestionLinks
        title="Rushed misses"
        note="These were very quick, and wrong."
        attemptId={attemptId}
        answers={answers.filter(isRushedMiss)}
      />
      <NextStepList attemptId={attemptId} />
    </Page>
  );
}
