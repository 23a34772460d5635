import * as fc from "fast-check";
import { shiftDay } from "@/rules/calendar";
import { CARD_RATINGS, getCardSchedule, type RatedReview } from "@/rules/card-schedule";

const FIRST_DAY = "2027-03-01";
const { again, hard, good, easy } = CARD_RATINGS;

const createReviews = (entries: [dayIndex: number, rating: number][]): RatedReview[] =>
  entries.map(([dayIndex, rating], index) => ({
    id: `review-${index}`,
    rating,
    reviewedAt: index,
    reviewedOn: shiftDay(FIRST_DAY, dayIndex),
  }));

test("words: a card without reviews has no schedule", () => {
  expect(getCardSchedule([])).toBeNull();
});

// The initial stabilities 0.21, 1.29, 2.31 and 8.30 round to at least 1 day, and each interval exceeds the last.
test.each([
  ["Again", again, "2027-03-01"],
  ["Hard", hard, "2027-03-03"],
  ["Good", good, "2027-03-04"],
  ["Easy", easy, "2027-03-09"],
])("words: a new card rated %s (%i) on March 1 is due on %s", (_, rating, dueOn) => {
  expect(getCardSchedule(createReviews([[0, rating]]))).toEqual({ startedOn: FIRST_DAY, dueOn });
});

test("words: a second Good after 3 days gives an interval of 14 days", () => {
  // FSRS-6 with S = 2.3065, D = 2.118 and R = 0.881:
  // S × (1 + e^1.8722 × (11 − D) × S^−0.1666 × (e^(0.796 × (1 − R)) − 1)) = 13.8.
  expect(
    getCardSchedule(
      createReviews([
        [0, good],
        [3, good],
      ]),
    )?.dueOn,
  ).toBe("2027-03-18");
});

test("words: a forgotten card is due on the same day", () => {
  expect(
    getCardSchedule(
      createReviews([
        [0, easy],
        [8, again],
      ]),
    ),
  ).toEqual({ startedOn: FIRST_DAY, dueOn: "2027-03-09" });
});

test("words: every order of the same reviews gives one schedule, with tied and inconsistent timestamps", () => {
  const review = fc.record({
    id: fc.uuid(),
    rating: fc.constantFrom(again, hard, good, easy),
    reviewedAt: fc.nat(2),
    reviewedOn: fc.nat(5).map((dayIndex) => shiftDay(FIRST_DAY, dayIndex * 3)),
  });
  const orderings = fc
    .uniqueArray(review, { selector: ({ id }) => id, minLength: 2 })
    .chain((reviews) =>
      fc.tuple(fc.constant(reviews), fc.shuffledSubarray(reviews, { minLength: reviews.length })),
    );
  fc.assert(
    fc.property(orderings, ([reviews, shuffled]) => {
      expect(getCardSchedule(shuffled)).toEqual(getCardSchedule(reviews));
    }),
    { seed: 1 },
  );
});
