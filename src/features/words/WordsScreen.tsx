import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import {
  AppText,
  Callout,
  Chips,
  Column,
  Grid,
  IllustratedMessage,
  LockTag,
  MetricTile,
  Page,
  Panel,
  QueryFallbackPage,
  RaisedButton,
  Row,
  Tag,
  TextField,
} from "@/components/kit";
import { useAppNavigation, type RouteProps } from "@/hooks/navigation";
import { useToday } from "@/hooks/use-clock";
import { useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { formatShortDay } from "@/lib/format-time";
import type { Day } from "@/rules/calendar";
import { FREE_CARD_COUNT, getDailyEntries, getDueEntries, getNewEntries } from "@/rules/card-deck";
import { loadDeck, type DeckCard } from "@/study/words";
import { space } from "@/theme";
import { searchCards } from "./search-cards";

const FILTERS = {
  All: () => true,
  Started: (card: DeckCard) => card.schedule !== null,
  Missed: (card: DeckCard) => card.wasMissed,
  Roots: (card: DeckCard) => card.kind === "root",
};
type FilterName = keyof typeof FILTERS;
const FILTER_CHIPS = (Object.keys(FILTERS) as FilterName[]).map((name) => ({
  value: name,
  label: name,
  tone: "verbal" as const,
}));

function DeckRow({
  card: { term, category, definition, example, schedule, wasMissed, isLocked },
  today,
}: {
  card: DeckCard;
  today: Day;
}) {
  const navigation = useAppNavigation();
  return (
    <Panel
      label={isLocked ? `${term}, locked` : term}
      style={styles.row}
      onPress={isLocked ? () => navigation.navigate("Pass") : undefined}
    >
      <Row wrap>
        <AppText type="strong">{term}</AppText>
        <AppText type="small" soft style={styles.category}>
          {category}
        </AppText>
        {isLocked && <LockTag />}
        {wasMissed && <Tag tone="notice" label="Missed" />}
        {schedule && (
          <Tag
            tone="verbal"
            label={schedule.dueOn <= today ? "Due now" : `Due ${formatShortDay(schedule.dueOn)}`}
          />
        )}
      </Row>
      {!isLocked && (
        <>
          <AppText>{definition}</AppText>
          <AppText type="small" soft>
            {example}
          </AppText>
        </>
      )}
    </Panel>
  );
}

function DeckSummary({ cards, today }: { cards: DeckCard[]; today: Day }) {
  const navigation = useAppNavigation();
  const dueCount = getDueEntries(cards, today).length;
  const dailyCount = getDailyEntries(cards, today).length;
  const canStudy = dailyCount + getNewEntries(cards).length > 0;
  return (
    <>
      <Grid columns={3} gap="sm">
        <MetricTile tone="verbal" label="Due" value={String(dueCount)} />
        <MetricTile tone="verbal" label="New today" value={String(dailyCount - dueCount)} />
        <MetricTile tone="verbal" label="Started" value={String(cards.filter(FILTERS.Started).length)} />
      </Grid>
      {canStudy && (
        <RaisedButton
          tone="verbal"
          secondary={dailyCount === 0}
          label={dailyCount > 0 ? `Study ${formatCount(dailyCount, "card")}` : "Learn more words"}
          onPress={() => navigation.navigate("WordReview")}
        />
      )}
      {cards.some((card) => card.isLocked) && (
        <Callout
          tone="verbal"
          text={`The first ${FREE_CARD_COUNT} cards are free, and so is every word you miss in a question.`}
        />
      )}
    </>
  );
}

export function WordsScreen({ navigation }: RouteProps<"Words">) {
  const today = useToday();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<FilterName>("All");
  const query = useStudyQuery("deck", loadDeck, [useStudentProfile().level]);
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  return (
    <Page body="fixed" title="Words" onBack={navigation.goBack}>
      <TextField
        label={`Search ${query.data.length} cards`}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={100}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={searchCards(query.data.filter(FILTERS[filter]), searchText)}
        windowSize={5}
        tabIndex={0}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {searchText === "" && <DeckSummary cards={query.data} today={today} />}
            <Chips label="Show" options={FILTER_CHIPS} value={filter} onChange={setFilter} />
          </Column>
        }
        ListEmptyComponent={
          <IllustratedMessage pose="think" title="No cards match" text="Try another word or filter." />
        }
        renderItem={({ item }) => <DeckRow card={item} today={today} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.md },
  header: { paddingBottom: space.md },
  row: { gap: space.xs, paddingVertical: space.md, marginBottom: space.sm },
  category: { flexGrow: 1 },
});
