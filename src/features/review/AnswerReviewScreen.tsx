import { useState } from "react";
import { StyleSheet } from "react-native";
import { SECTION_NAMES } from "@/catalog/topics";
import {
  Chips,
  Column,
  Page,
  IllustratedMessage,
  RaisedButton,
  Row,
  QueryFallbackPage,
} from "@/components/kit";
import { PastAnswer } from "@/components/question/PastAnswer";
import type { RouteProps } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useResults } from "@/hooks/use-study";
import { joinWithDots } from "@/lib/format-text";
import type { Attempt, Response } from "@/storage/schema";
import { getAttemptTitle } from "@/study/attempt-view";
import { space, useBreakpoints } from "@/theme";
import { QuestionNumberStrip } from "./QuestionNumberStrip";

const MIN_HEIGHT_FOR_NUMBER_STRIP = 480;

const FILTERS = {
  All: () => true,
  Wrong: (response: Response) => response.correct === false,
  Blank: (response: Response) => response.correct === null,
  Flagged: (response: Response) => response.flagged,
};
type FilterName = keyof typeof FILTERS;

function formatHeading({ sections }: Attempt, { sectionIndex, position }: Response): string {
  const section = sections.length > 1 && sections[sectionIndex]?.section;
  return joinWithDots(
    section && `${sectionIndex + 1}. ${SECTION_NAMES[section]}`,
    `Question ${position + 1}`,
  );
}

export function AnswerReviewScreen({ navigation, route }: RouteProps<"Review">) {
  const catalog = useCatalog();
  const { height } = useBreakpoints();
  const query = useResults(route.params.attemptId);
  const [filter, setFilter] = useState<FilterName>("All");
  // Route params are restored after a restart.
  const selectResponse = (responseId?: string) => navigation.setParams({ responseId });
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;

  const { attempt, responses } = query.data;
  const filtered = responses.filter(FILTERS[filter]);
  const index = Math.max(
    0,
    filtered.findIndex((response) => response.id === route.params.responseId),
  );
  const [previous, current, next] = [filtered[index - 1], filtered[index], filtered[index + 1]];
  const options = (Object.keys(FILTERS) as FilterName[]).map((name) => ({
    value: name,
    label: `${name} ${responses.filter(FILTERS[name]).length}`,
  }));

  return (
    <Page
      width="full"
      body="fixed"
      title={`Review: ${getAttemptTitle(catalog, attempt)}`}
      onBack={navigation.goBack}
      footer={
        <Row>
          <RaisedButton
            secondary
            compact
            grow
            label="Previous"
            disabled={!previous}
            onPress={() => selectResponse(previous?.id)}
          />
          <RaisedButton
            compact
            grow
            label={next ? "Next" : "Done"}
            onPress={next ? () => selectResponse(next.id) : navigation.goBack}
          />
        </Row>
      }
    >
      <Column style={styles.filters}>
        <Chips label="Show" options={options} value={filter} onChange={setFilter} />
      </Column>
      {current ? (
        <>
          {height >= MIN_HEIGHT_FOR_NUMBER_STRIP && (
            <QuestionNumberStrip responses={filtered} currentIndex={index} onSelect={selectResponse} />
          )}
          <PastAnswer response={current} heading={formatHeading(attempt, current)} />
        </>
      ) : (
        <IllustratedMessage
          pose="rest"
          title={`No ${filter.toLowerCase()} answers here`}
          text="Choose All to see every question."
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ filters: { paddingLeft: space.lg } });
