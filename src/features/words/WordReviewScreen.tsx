import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import {
  AppText,
  Column,
  DoubleTapGuard,
  Grid,
  IllustratedMessage,
  Meter,
  Page,
  QueryFallbackPage,
  RaisedButton,
} from "@/components/kit";
import { playChoiceHaptic } from "@/device/haptics";
import type { RouteProps } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { useStudentProfile } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { getDailyEntries, getNewEntries, NEW_CARDS_PER_DAY } from "@/rules/card-deck";
import { CARD_RATINGS, type CardRating } from "@/rules/card-schedule";
import type { ExamLevel } from "@/rules/exam";
import type { Study } from "@/study/study";
import { loadDeck, saveCardReview, type DeckCard } from "@/study/words";
import { useBreakpoints } from "@/theme";
import { TwoSidedCard } from "./TwoSidedCard";

const RATING_BUTTONS = [
  { label: "Again", rating: CARD_RATINGS.again },
  { label: "Hard", rating: CARD_RATINGS.hard },
  { label: "Good", rating: CARD_RATINGS.good },
  { label: "Easy", rating: CARD_RATINGS.easy },
];

/** The day's cards, or an extra batch of new ones once those are finished. */
async function loadReviewQueue(study: Study, level: ExamLevel): Promise<DeckCard[]> {
  const cards = await loadDeck(study, level);
  const dailyCards = getDailyEntries(cards, study.clock.dayAt(study.clock.now()));
  return dailyCards.length > 0 ? dailyCards : getNewEntries(cards).slice(0, NEW_CARDS_PER_DAY);
}

function ReviewQueue({ cards, onExit }: { cards: DeckCard[]; onExit(): void }) {
  const { study, saves } = useServices();
  const { isTablet } = useBreakpoints();
  const [queue, setQueue] = useState(cards);
  const [isFlipped, setIsFlipped] = useState(false);
  const [card, ...laterCards] = queue;

  if (!card) {
    return (
      <Page
        width="narrow"
        body="centered"
        footer={<RaisedButton tone="verbal" label="Done" onPress={onExit} />}
      >
        <IllustratedMessage
          pose="cheer"
          title={cards.length > 0 ? `${formatCount(cards.length, "card")} done` : "No cards are due"}
          text="Each one comes back just before you would forget it."
        />
      </Page>
    );
  }

  const rateCard = (rating: CardRating) => {
    const reviewId = study.newId();
    saves.keep(reviewId, () => saveCardReview(study, reviewId, card.id, rating));
    playChoiceHaptic();
    setQueue(rating === CARD_RATINGS.again ? [...laterCards, card] : laterCards);
    setIsFlipped(false);
  };

  return (
    <Page
      width="narrow"
      body="centered"
      onBack={onExit}
      actions={
        <>
          <Column grow>
            <Meter
              thin
              tone="verbal"
              label="Cards done"
              value={cards.length - queue.length}
              max={cards.length}
            />
          </Column>
          <AppText type="label" soft>
            {queue.length} left
          </AppText>
        </>
      }
      footer={
        <DoubleTapGuard key={String(isFlipped)}>
          {isFlipped ? (
            <>
              <AppText type="small" soft center>
                How well did you know it?
              </AppText>
              <Grid columns={isTablet ? 4 : 2} gap="sm">
                {RATING_BUTTONS.map(({ label, rating }) => (
                  <RaisedButton
                    key={label}
                    compact
                    tone="verbal"
                    secondary={rating !== CARD_RATINGS.good}
                    label={label}
                    onPress={() => rateCard(rating)}
                  />
                ))}
              </Grid>
            </>
          ) : (
            <RaisedButton tone="verbal" label="Flip card" onPress={() => setIsFlipped(true)} />
          )}
        </DoubleTapGuard>
      }
    >
      <TwoSidedCard card={card} isFlipped={isFlipped} onFlip={() => setIsFlipped(!isFlipped)} />
    </Page>
  );
}

export function WordReviewScreen({ navigation }: RouteProps<"WordReview">) {
  const { study } = useServices();
  const { level } = useStudentProfile();
  // Loaded once per visit: the queue must not change as reviews are saved.
  const query = useQuery({
    queryKey: ["reviewQueue", level],
    queryFn: () => loadReviewQueue(study, level),
    staleTime: "static",
    gcTime: 0,
  });
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  return <ReviewQueue cards={query.data} onExit={navigation.goBack} />;
}
