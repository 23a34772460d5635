import { bandOf } from "@/rules/accuracy";
import { pickAdaptive } from "@/rules/adaptive";
import { adherenceOf } from "@/rules/plan";

test.each([
  [0, 0, null],
  [49, 100, "start"],
  [50, 100, "build"],
  [79, 100, "build"],
  [80, 100, "good"],
])("ruling 22: %i right of %i is in the band %s", (right, answered, expectedBand) => {
  expect(bandOf({ right, answered })).toBe(expectedBand);
});

test("ruling 26: 6 due, 2 impossible and 4 done is 100%", () => {
  const tasks = [
    ...Array(4).fill({ done: true, isPossible: true }),
    ...Array(2).fill({ done: false, isPossible: false }),
  ];
  expect(adherenceOf(tasks)).toEqual({ done: 4, due: 4 });
});

// 1 of 8 right weighs 0.8² and 7 of 8 weighs 0.2², so the weak topic has 0.64 / 0.68 = 94.1% of the range.
test.each([
  [0.94, "weak"],
  [0.95, "strong"],
])("ruling 28: the random value %d picks the %s topic", (randomValue, expectedTopicId) => {
  const candidates = ["weak", "strong"].map((topicId) => ({ topicId, passageId: null, difficulty: 3 }));
  const picked = pickAdaptive(candidates, {
    difficulty: 3,
    openPassageId: null,
    accuracyOf: (topicId) => ({ right: topicId === "weak" ? 1 : 7, answered: 8 }),
    chance: () => randomValue,
  });
  expect(picked?.topicId).toBe(expectedTopicId);
});
