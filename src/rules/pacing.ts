import { groupBy, sumOf } from "./collections";
import type { Outcome } from "./scoring";

/** A question is a time sink when it takes more than this multiple of the section's pace. */
const TIME_SINK_PACE_MULTIPLE = 2;
/** The first question of a passage includes the time spent reading it. */
const PASSAGE_TIME_SINK_PACE_MULTIPLE = 4;
/** A wrong answer is rushed when it takes less than this fraction of the section's pace. */
const RUSHED_PACE_FRACTION = 1 / 4;

const MAX_RECOMMENDATIONS = 3;

export interface TimedAnswer<SkillId = string> {
  skillId: SkillId;
  outcome: Outcome | "unreached";
  seconds: number;
  paceSeconds: number;
  startsPassage: boolean;
}

export type Recommendation<SkillId = string> = { pointsAtStake: number } & (
  | { kind: "moveOn"; timeSinkCount: number; unreachedCount: number }
  | { kind: "slowDown"; rushedCount: number }
  | { kind: "practiceSkill"; skillId: SkillId; missCount: number }
);

export function isTimeSink({ seconds, paceSeconds, startsPassage }: TimedAnswer<unknown>): boolean {
  return seconds > paceSeconds * (startsPassage ? PASSAGE_TIME_SINK_PACE_MULTIPLE : TIME_SINK_PACE_MULTIPLE);
}

export function isRushedMiss({ outcome, seconds, paceSeconds }: TimedAnswer<unknown>): boolean {
  return outcome === "wrong" && seconds < paceSeconds * RUSHED_PACE_FRACTION;
}

/** The points gained had the answer been right: 1, plus the quarter-point penalty for a wrong answer. */
function getPointsLost({ outcome }: TimedAnswer<unknown>): number {
  if (outcome === "right") return 0;
  return outcome === "wrong" ? 1.25 : 1;
}

/** At most three recommendations, ordered by the points lost on the questions that each concerns. */
export function rankRecommendations<SkillId>(
  answers: readonly TimedAnswer<SkillId>[],
): Recommendation<SkillId>[] {
  const timeSinks = answers.filter(isTimeSink);
  const unreached = answers.filter((answer) => answer.outcome === "unreached");
  const rushed = answers.filter(isRushedMiss);
  const misses = answers.filter(({ outcome }) => outcome === "wrong" || outcome === "blank");

  const recommendations: Recommendation<SkillId>[] = [
    {
      kind: "moveOn",
      timeSinkCount: timeSinks.length,
      unreachedCount: unreached.length,
      pointsAtStake: sumOf([...timeSinks, ...unreached], getPointsLost),
    },
    { kind: "slowDown", rushedCount: rushed.length, pointsAtStake: sumOf(rushed, getPointsLost) },
  ];
  for (const [skillId, skillMisses] of groupBy(misses, (answer) => answer.skillId)) {
    const pointsAtStake = sumOf(skillMisses, getPointsLost);
    recommendations.push({ kind: "practiceSkill", skillId, missCount: skillMisses.length, pointsAtStake });
  }
  return recommendations
    .filter((recommendation) => recommendation.pointsAtStake > 0)
    .sort((a, b) => b.pointsAtStake - a.pointsAtStake)
    .slice(0, MAX_RECOMMENDATIONS);
}
