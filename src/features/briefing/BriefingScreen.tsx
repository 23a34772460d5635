import { Callout, ListRow, Page, RaisedButton, RowGroup, QueryFallbackPage } from "@/components/kit";
import { LimitOffer } from "@/components/LimitOffer";
import { ResumeCard } from "@/components/ResumeCard";
import type { RouteProps } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { useStudyMutation, useStudyQuery } from "@/hooks/use-study";
import { isTimed } from "@/rules/exam";
import { loadBriefing, startForm, type Obstacle } from "@/study/start";
import { DiagnosticIntro } from "./DiagnosticIntro";
import { DrillIntro } from "./DrillIntro";
import { TestRules } from "./TestRules";

const START_LABELS = {
  diagnostic: "Start diagnostic",
  drill: "Start drill",
  full: "Start test",
  mini: "Start test",
};

function ObstacleNote({ obstacle }: { obstacle: Obstacle }) {
  if (obstacle.kind === "limit") return <LimitOffer shortfall={obstacle.shortfall} />;
  if (obstacle.kind === "locked")
    return <Callout tone="notice" icon="lock-closed" title="This test comes with the pass" />;
  return (
    <>
      <Callout
        tone="notice"
        title="One timed test at a time"
        text="Finish or abandon your open test before you start this one."
      />
      <ResumeCard attempt={obstacle.attempt} />
    </>
  );
}

export function BriefingScreen({ navigation, route }: RouteProps<"Briefing">) {
  const { reminders } = useServices();
  const query = useStudyQuery("briefing", loadBriefing, [route.params.formId]);
  // popTo returns to an open runner, as openRunner does, and otherwise replaces this screen.
  const openAttempt = useStudyMutation(startForm, (outcome) =>
    outcome.kind === "open"
      ? navigation.popTo("Runner", { attemptId: outcome.attemptId })
      : void query.refetch(),
  );
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const { form, obstacle, openAttemptId, lastAttemptId, newQuestions } = query.data;

  async function startAttempt() {
    // Asked before the clock starts, so that the system's prompt costs no test time.
    if (isTimed(form.kind)) await reminders.requestPermission().catch(() => undefined);
    openAttempt(form.id);
  }

  const startButton = (
    <RaisedButton
      label={openAttemptId ? "Resume" : START_LABELS[form.kind]}
      onPress={() => void startAttempt()}
    />
  );
  if (form.kind === "diagnostic") {
    return (
      <Page
        width="narrow"
        body="centered"
        footer={
          <>
            <RaisedButton secondary label="Later" onPress={navigation.goBack} />
            {startButton}
          </>
        }
      >
        <DiagnosticIntro form={form} />
      </Page>
    );
  }
  return (
    <Page
      width="narrow"
      title={form.title}
      onBack={navigation.goBack}
      footer={
        obstacle
          ? obstacle.kind === "locked" && (
              <RaisedButton label="See the pass" onPress={() => navigation.navigate("Pass")} />
            )
          : startButton
      }
    >
      {obstacle && <ObstacleNote obstacle={obstacle} />}
      {!!lastAttemptId && (
        <RowGroup>
          <ListRow
            icon="ribbon"
            title="Your last result"
            onPress={() => navigation.navigate("Results", { attemptId: lastAttemptId })}
          />
        </RowGroup>
      )}
      {form.kind === "drill" ? (
        <DrillIntro form={form} newQuestions={newQuestions} />
      ) : (
        <TestRules form={form} newQuestions={newQuestions} />
      )}
    </Page>
  );
}
