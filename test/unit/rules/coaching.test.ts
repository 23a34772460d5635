import { guessWorth, hintFor } from "@/rules/coaching";

test.each([
  [0, 0],
  [1, 1 / 16],
  [2, 1 / 6],
  [3, 3 / 8],
])("ruling 4: with %i wrong choices ruled out, a guess is worth %d", (eliminatedCount, expectedPoints) => {
  expect(guessWorth(eliminatedCount)).toBe(expectedPoints);
});

test.each([
  { choice: null, eliminated: [], viewedMs: 90_000, expectedHint: null },
  { choice: null, eliminated: [], viewedMs: 90_001, expectedHint: "skip" },
  { choice: 0, eliminated: [], viewedMs: 120_000, expectedHint: null },
  { choice: null, eliminated: [1], viewedMs: 120_000, expectedHint: null },
  { choice: null, eliminated: [0, 1], viewedMs: 0, expectedHint: "guess" },
  { choice: null, eliminated: [0, 1, 2], viewedMs: 120_000, expectedHint: "guess" },
  { choice: null, eliminated: [0, 1, 2, 3, 4], viewedMs: 0, expectedHint: null },
])(
  "ruling 6: choice $choice with $eliminated ruled out after $viewedMs ms gives the hint $expectedHint",
  ({ choice, eliminated, viewedMs, expectedHint }) => {
    expect(hintFor({ choice, eliminated, flagged: false }, viewedMs)).toBe(expectedHint);
  },
);
