import { rankRecommendations, isRushedMiss, isTimeSink, type TimedAnswer } from "@/rules/pacing";

const createAnswer = (changes: Partial<TimedAnswer>): TimedAnswer => ({
  skillId: "fractions",
  outcome: "right",
  seconds: 72,
  paceSeconds: 72,
  startsPassage: false,
  ...changes,
});

test.each([
  [{ seconds: 144 }, false],
  [{ seconds: 145 }, true],
  [{ seconds: 61, paceSeconds: 30 }, true],
  [{ seconds: 240, paceSeconds: 60, startsPassage: true }, false],
  [{ seconds: 241, paceSeconds: 60, startsPassage: true }, true],
])("pacing: isTimeSink of %j is %s", (changes, expected) => {
  expect(isTimeSink(createAnswer(changes))).toBe(expected);
});

test.each([
  [{ outcome: "wrong", seconds: 17 }, true],
  [{ outcome: "wrong", seconds: 18 }, false],
  [{ outcome: "right", seconds: 1 }, false],
  [{ outcome: "blank", seconds: 1 }, false],
  [{ outcome: "unreached", seconds: 0 }, false],
] as const)("pacing: isRushedMiss of %j is %s", (changes, expected) => {
  expect(isRushedMiss(createAnswer(changes))).toBe(expected);
});

test("pacing: the three recommendations with the most points lost are kept", () => {
  const answers = [
    createAnswer({ skillId: "angles", outcome: "wrong", seconds: 5 }),
    createAnswer({ skillId: "ratios", outcome: "wrong", seconds: 5 }),
    createAnswer({ outcome: "wrong", seconds: 5 }),
    createAnswer({ outcome: "blank", seconds: 200 }),
    createAnswer({ outcome: "right", seconds: 200 }),
    createAnswer({ outcome: "unreached", seconds: 0 }),
  ];
  expect(rankRecommendations(answers)).toEqual([
    { kind: "slowDown", rushedCount: 3, pointsAtStake: 3.75 },
    { kind: "practiceSkill", skillId: "fractions", missCount: 2, pointsAtStake: 2.25 },
    { kind: "moveOn", timeSinkCount: 2, unreachedCount: 1, pointsAtStake: 2 },
  ]);
});

test("pacing: a test without a lost point has no recommendation", () => {
  expect(rankRecommendations([createAnswer({ seconds: 500 }), createAnswer({ seconds: 1 })])).toEqual([]);
});
