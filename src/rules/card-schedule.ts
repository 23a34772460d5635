import { createEmptyCard, fsrs, Rating, type Card, type Grade } from "ts-fsrs";
import { shiftDay, type Day } from "./calendar";

export const CARD_RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;
export type CardRating = Grade;

export interface RatedReview {
  id: string;
  rating: number;
  reviewedAt: number;
  reviewedOn: Day;
}

// Intervals are whole days and have no fuzz, so every device derives the same schedule from the same reviews.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

/** Orders by day first: FSRS rejects a review dated before the previous one, and clocks can be wrong. */
const compareReviews = (a: RatedReview, b: RatedReview) =>
  Date.parse(a.reviewedOn) - Date.parse(b.reviewedOn) ||
  a.reviewedAt - b.reviewedAt ||
  (a.id < b.id ? -1 : 1);

/** Replays one card's reviews, given in any order. Null for a card that has never been reviewed. */
export function getCardSchedule(reviews: readonly RatedReview[]): { startedOn: Day; dueOn: Day } | null {
  const ordered = [...reviews].sort(compareReviews);
  const [first] = ordered;
  const last = ordered.at(-1);
  if (!first || !last) return null;
  let card: Card = createEmptyCard(new Date(first.reviewedOn));
  for (const { reviewedOn, rating } of ordered)
    card = scheduler.next(card, new Date(reviewedOn), rating).card;
  // A forgotten card stays due until it is recalled.
  const intervalDays = last.rating === Rating.Again ? 0 : card.scheduled_days;
  return { startedOn: first.reviewedOn, dueOn: shiftDay(last.reviewedOn, intervalDays) };
}
