import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { REVIEW_SIZE } from "@/catalog/syllabus";
import type { TopicId } from "@/catalog/topics";
import { TOPIC_CHIPS } from "@/components/chip-options";
import {
  Chips,
  Column,
  IllustratedMessage,
  Page,
  QueryFallbackPage,
  RaisedButton,
  Tag,
} from "@/components/kit";
import { OUTCOME_STYLES } from "@/components/question/outcome-styles";
import { QuestionPreviewRow } from "@/components/question/QuestionPreviewRow";
import { RetriesCard } from "@/components/RetriesCard";
import { useAppNavigation } from "@/hooks/navigation";
import { useToday } from "@/hooks/use-clock";
import { useLauncher } from "@/hooks/use-launcher";
import { useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import { joinWithDots } from "@/lib/format-text";
import type { JournalStatus } from "@/storage/journal";
import { loadJournal } from "@/study/journal";
import { space, TAB_RAIL_WIDTH, useBreakpoints, usePalette } from "@/theme";
import { CAUSE_LABELS, describeRetry } from "./entry-labels";
import { MistakeDetail } from "./MistakeDetail";

const PAGE_SIZE = 30;
const LIST_PANE_WIDTH = 400;
const STATUS_LABELS: Record<JournalStatus, string> = {
  open: "All",
  wrong: "Wrong",
  blank: "Blank",
  cleared: "Cleared",
};

function EmptyJournalMessage({ isFiltered, clearedCount }: { isFiltered: boolean; clearedCount: number }) {
  if (isFiltered)
    return <IllustratedMessage pose="think" title="Nothing matches" text="Try another filter." />;
  if (clearedCount > 0)
    return (
      <IllustratedMessage
        pose="cheer"
        title="Every mistake is cleared"
        text="You can still look at them under Cleared."
      />
    );
  return (
    <IllustratedMessage
      pose="rest"
      title="No mistakes yet"
      text="Questions you miss wait here, and come back after 1, 3 and 7 days until you know them."
    />
  );
}

export function JournalScreen() {
  const navigation = useAppNavigation();
  const { level } = useStudentProfile();
  const { redoQuestions } = useLauncher();
  const { isWide } = useBreakpoints();
  const { line } = usePalette();
  const today = useToday();
  const [status, setStatus] = useState<JournalStatus>("open");
  const [topicId, setTopicId] = useState<TopicId | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [selectedIdByLevel, setSelectedIdByLevel] = useState<Record<string, string>>({});
  const selectedId = selectedIdByLevel[level];
  const query = useStudyQuery("journal", loadJournal, [{ level, topicId, status }, limit], {
    keepPrevious: true,
  });
  if (!query.data) return <QueryFallbackPage query={query} />;

  const { counts, entries, dueRetryCount } = query.data;
  const isFiltered = topicId !== null || status !== "open";
  const hasEntries = isFiltered || counts.open + counts.cleared > 0;
  const emptyMessage = <EmptyJournalMessage isFiltered={isFiltered} clearedCount={counts.cleared} />;
  if (!hasEntries)
    return (
      <Page width="wide" body="centered" title="Error journal">
        {emptyMessage}
      </Page>
    );

  const statusChips = (Object.keys(STATUS_LABELS) as JournalStatus[]).map((value) => ({
    value,
    label: `${STATUS_LABELS[value]} ${counts[value]}`,
  }));
  const firstIds = entries.slice(0, REVIEW_SIZE).map((entry) => entry.questionId);
  return (
    <Page width="full" body="fixed" title="Error journal">
      <View style={styles.panes}>
        <View style={isWide ? styles.listPane : styles.fill}>
          <FlatList
            data={entries}
            extraData={selectedId}
            initialNumToRender={6}
            windowSize={5}
            contentContainerStyle={styles.list}
            keyExtractor={(entry) => entry.questionId}
            onEndReached={() => entries.length === limit && setLimit(limit + PAGE_SIZE)}
            ListEmptyComponent={emptyMessage}
            ListHeaderComponent={
              <Column gap="sm" style={styles.header}>
                {dueRetryCount > 0 && <RetriesCard dueCount={dueRetryCount} />}
                <Chips label="Show" options={statusChips} value={status} onChange={setStatus} />
                <Chips label="Topic" options={TOPIC_CHIPS} value={topicId} onChange={setTopicId} />
                {entries.length > 0 && (
                  <RaisedButton
                    secondary
                    compact
                    icon="refresh"
                    label={`Redo ${entries.length > REVIEW_SIZE ? `the first ${REVIEW_SIZE}` : "these"}, always free`}
                    onPress={() => redoQuestions(firstIds)}
                  />
                )}
              </Column>
            }
            renderItem={({ item: entry }) => (
              <QuestionPreviewRow
                questionId={entry.questionId}
                day={entry.missedOn}
                tag={
                  entry.isFixed ? (
                    <Tag {...OUTCOME_STYLES.right} label="Fixed" />
                  ) : (
                    <Tag {...OUTCOME_STYLES[entry.kind]} />
                  )
                }
                footnote={joinWithDots(describeRetry(entry, today), entry.cause && CAUSE_LABELS[entry.cause])}
                isSelected={isWide && entry.questionId === selectedId}
                onPress={() =>
                  isWide
                    ? setSelectedIdByLevel({ [level]: entry.questionId })
                    : navigation.navigate("Mistake", { questionId: entry.questionId })
                }
              />
            )}
          />
        </View>
        {isWide && (
          <View style={[styles.detailPane, { borderColor: line }]}>
            {selectedId ? (
              <MistakeDetail
                key={selectedId}
                questionId={selectedId}
                reservedWidth={LIST_PANE_WIDTH + TAB_RAIL_WIDTH}
              />
            ) : (
              <IllustratedMessage
                pose="read"
                title="Pick an entry"
                text="Its worked answer and your working will show here."
              />
            )}
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: LIST_PANE_WIDTH },
  detailPane: { flex: 1, justifyContent: "center", borderLeftWidth: 1 },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingBottom: space.md },
});
