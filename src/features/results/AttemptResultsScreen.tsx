import { Page, RaisedButton, QueryFallbackPage } from "@/components/kit";
import type { RouteProps } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useResults } from "@/hooks/use-study";
import { isTimed } from "@/rules/exam";
import { getAttemptTitle } from "@/study/attempt-view";
import { PracticeSummary } from "./PracticeSummary";
import { ScoreReport } from "./ScoreReport";
import { TopicBands } from "./TopicBands";

export function AttemptResultsScreen({ navigation, route }: RouteProps<"Results">) {
  const catalog = useCatalog();
  const query = useResults(route.params.attemptId);
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const { attempt, responses } = query.data;
  const openReview = () => navigation.navigate("Review", route.params);

  if (attempt.kind === "diagnostic") {
    return (
      <Page
        footer={
          <>
            <RaisedButton secondary label="Review answers" onPress={openReview} />
            <RaisedButton label="See my plan" onPress={() => navigation.popTo("Tabs", { screen: "Home" })} />
          </>
        }
      >
        <TopicBands responses={responses} />
      </Page>
    );
  }
  const title = getAttemptTitle(catalog, attempt);
  return (
    <Page
      title={isTimed(attempt.kind) ? "Score report" : title}
      actions={<RaisedButton secondary compact label="Done" onPress={navigation.goBack} />}
      footer={<RaisedButton label="Review answers" onPress={openReview} />}
    >
      {isTimed(attempt.kind) ? (
        <ScoreReport title={title} attempt={attempt} responses={responses} />
      ) : (
        <PracticeSummary responses={responses} />
      )}
    </Page>
  );
}
