import { summarizeGuessing } from "@/rules/guessing";

test.each([
  { eliminatedCount: 2, right: 9, wrong: 0, blank: 0, keyEliminatedCount: 0, expected: null },
  { eliminatedCount: 2, right: 3, wrong: 7, blank: 2, keyEliminatedCount: 0, expected: "keepGuessing" },
  { eliminatedCount: 2, right: 3, wrong: 7, blank: 3, keyEliminatedCount: 0, expected: "guessMore" },
  { eliminatedCount: 2, right: 2, wrong: 8, blank: 3, keyEliminatedCount: 0, expected: null },
  { eliminatedCount: 2, right: 3, wrong: 7, blank: 0, keyEliminatedCount: 2, expected: "keepGuessing" },
  { eliminatedCount: 2, right: 3, wrong: 7, blank: 0, keyEliminatedCount: 3, expected: "eliminateCarefully" },
  { eliminatedCount: 1, right: 0, wrong: 9, blank: 0, keyEliminatedCount: 9, expected: null },
  { eliminatedCount: 0, right: 5, wrong: 9, blank: 0, keyEliminatedCount: 0, expected: null },
  { eliminatedCount: 0, right: 5, wrong: 10, blank: 0, keyEliminatedCount: 0, expected: "eliminateMore" },
])(
  "guessing: $right right, $wrong wrong, $blank blank with $eliminatedCount ruled out and $keyEliminatedCount keys ruled out advises $expected",
  ({ keyEliminatedCount, expected, ...tally }) => {
    expect(summarizeGuessing([tally], keyEliminatedCount).advice).toBe(expected);
  },
);

test("guessing: without answers there are four empty rows and no advice", () => {
  expect(summarizeGuessing([], 0)).toMatchObject({
    rows: [0, 1, 2, 3].map((eliminatedCount) => ({ eliminatedCount, answerCount: 0, netQuarters: 0 })),
    advice: null,
  });
});
