import { Grid, ListRow, Page, QueryFallbackPage, RowGroup, TitledGroup, TwoColumns } from "@/components/kit";
import { describePosition, ResumeCard } from "@/components/ResumeCard";
import { openRunner, useAppNavigation } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import { getAttemptTitle } from "@/study/attempt-view";
import { loadPractice, type PracticeData } from "@/study/practice";
import { useBreakpoints } from "@/theme";
import { AdaptiveCard } from "./AdaptiveCard";
import { DrillGrid } from "./DrillGrid";
import { TestCard } from "./TestCard";

function UnfinishedAttempts({ local: [latest, ...older], remote }: PracticeData["unfinished"]) {
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  return (
    <>
      {latest && <ResumeCard attempt={latest} />}
      {older.length + remote.length > 0 && (
        <RowGroup label="Also unfinished">
          {older.map((attempt) => (
            <ListRow
              key={attempt.id}
              icon="play"
              tone="notice"
              title={getAttemptTitle(catalog, attempt)}
              detail={describePosition(attempt)}
              onPress={() => openRunner(navigation, attempt.id)}
            />
          ))}
          {remote.map((attempt) => (
            <ListRow
              key={attempt.id}
              icon="tablet-portrait"
              title={getAttemptTitle(catalog, attempt)}
              detail="In progress on another device"
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function PracticeScreen() {
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { level } = useStudentProfile();
  const { isTablet, isExtraWide } = useBreakpoints();
  const query = useStudyQuery("practice", loadPractice, [level]);
  if (!query.data) return <QueryFallbackPage query={query} />;
  const { hasPass, unfinished, topics, lastTallies } = query.data;

  const renderTests = (kind: "full" | "mini") => (
    <Grid gap="sm" columns={isExtraWide ? 3 : isTablet ? 2 : 1}>
      {catalog.forms(level, kind).map((form) => (
        <TestCard
          key={form.id}
          form={form}
          lastTally={lastTallies[form.id]}
          isLocked={!form.free && !hasPass}
        />
      ))}
    </Grid>
  );

  return (
    <Page width="wide" title="Practice">
      <UnfinishedAttempts {...unfinished} />
      <TwoColumns
        main={<AdaptiveCard />}
        side={
          <RowGroup>
            <ListRow
              icon="albums"
              tone="verbal"
              title="Words"
              detail="Flip cards for the Verbal section"
              onPress={() => navigation.navigate("Words")}
            />
            <ListRow
              icon="create"
              tone="reading"
              title="Writing sample"
              detail="25 minutes, not scored"
              onPress={() => navigation.navigate("Writing")}
            />
          </RowGroup>
        }
      />
      <TitledGroup title="Full tests" note="Real length, timing and scoring">
        {renderTests("full")}
      </TitledGroup>
      <TitledGroup title="Mini tests" note="The same rules in less time">
        {renderTests("mini")}
      </TitledGroup>
      <DrillGrid drills={catalog.forms(level, "drill")} topics={topics} lastTallies={lastTallies} />
      <RowGroup>
        <ListRow
          icon="refresh"
          title="Redo questions you’ve seen"
          detail="Always free"
          onPress={() => navigation.navigate("SeenQuestions")}
        />
        {catalog.forms(level, "diagnostic").map((form) => (
          <ListRow
            key={form.id}
            icon="compass"
            title="Diagnostic"
            detail="Free to take again. It updates your plan."
            onPress={() => navigation.navigate("Briefing", { formId: form.id })}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
