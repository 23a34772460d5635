import { questionIdsOf } from "@/catalog/catalog";
import type { Flashcard } from "@/catalog/types";
import { FREE_CARD_COUNT, interleaveRoots, type DeckEntry } from "@/rules/card-deck";
import { getCardSchedule, type CardRating } from "@/rules/card-schedule";
import { groupBy } from "@/rules/collections";
import type { ExamLevel } from "@/rules/exam";
import { listCardReviews } from "@/storage/card-reviews";
import { putWork } from "@/storage/outbox";
import { findProfile } from "@/storage/plans";
import { standingsOf } from "@/storage/standings";
import { readAccess } from "./access";
import { command, view } from "./study";

export type DeckCard = Flashcard & DeckEntry;

/** The level's cards in an order that is the same for every student, so that the first 50 are a fixed set. */
export const loadDeck = view(async (context, level: ExamLevel): Promise<DeckCard[]> => {
  const { sql, catalog } = context;
  const { hasPass } = await readAccess(context);
  const cards = catalog.getFlashcards(level);
  const reviewsByCard = groupBy(await listCardReviews(sql), (review) => review.cardId);
  const standings = await standingsOf(
    sql,
    cards.flatMap((card) => card.questionId ?? []),
  );
  const testQuestionIds = new Set(
    catalog
      .forms(level)
      .filter((form) => form.kind !== "drill")
      .flatMap(questionIdsOf),
  );
  const isTestWord = (card: Flashcard) => testQuestionIds.has(card.questionId ?? "");

  const words = cards
    .filter((card) => card.kind === "word")
    .sort((a, b) => Number(isTestWord(a)) - Number(isTestWord(b)));
  const roots = cards.filter((card) => card.kind === "root");
  return interleaveRoots(words, roots).map((card, index) => {
    const standing = standings.get(card.questionId ?? "");
    const schedule = getCardSchedule(reviewsByCard.get(card.id) ?? []);
    const wasMissed = !!standing?.missId && standing.timesReached > 0;
    const isFree = index < FREE_CARD_COUNT || wasMissed || schedule !== null;
    return {
      ...card,
      schedule,
      wasMissed,
      isInUntakenTest: isTestWord(card) && !standing,
      isLocked: !isFree && !hasPass,
    };
  });
});

/** Repeating a call with the same `reviewId` stores one review. */
export const saveCardReview = command(
  async ({ sql, now, today }, reviewId: string, cardId: string, rating: CardRating) => {
    // A retried save must not create a row after "Delete all my data".
    if (!(await findProfile(sql))) return;
    await putWork(sql, "cardReviews", [{ id: reviewId, cardId, rating, reviewedAt: now, reviewedOn: today }]);
  },
);
