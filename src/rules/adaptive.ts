import type { Accuracy } from "./accuracy";
import { weightedPick, type Chance } from "./chance";
import { groupBy } from "./collections";
import type { Outcome } from "./scoring";

const START = 3;
const EASIEST = 1;
export const HARDEST = 5;

export function difficultyAfter(outcomes: readonly Outcome[]): number {
  let difficulty = START;
  let streak = 0;
  for (const outcome of outcomes) {
    streak = outcome === "right" ? streak + 1 : 0;
    if (outcome === "wrong") difficulty = Math.max(EASIEST, difficulty - 1);
    if (streak === 2) {
      difficulty = Math.min(HARDEST, difficulty + 1);
      streak = 0;
    }
  }
  return difficulty;
}

interface Candidate {
  topicId: string;
  passageId: string | null;
  difficulty: number;
}

interface PickRequest {
  difficulty: number;
  openPassageId: string | null;
  accuracyOf: (topicId: string) => Accuracy;
  chance: Chance;
}

/** The share missed, smoothed so that an untried topic counts as half, and squared to lean on weak topics. */
const needOf = ({ right, answered }: Accuracy) => ((answered - right + 1) / (answered + 2)) ** 2;

export function pickAdaptive<Question extends Candidate>(
  candidates: readonly Question[],
  { difficulty, openPassageId, accuracyOf, chance }: PickRequest,
): Question | undefined {
  const byDistance = groupBy(candidates, (question) => Math.abs(question.difficulty - difficulty));
  const nearest = byDistance.get(Math.min(...byDistance.keys())) ?? [];
  const onOpenPassage = nearest.find(
    (question) => question.passageId !== null && question.passageId === openPassageId,
  );
  if (onOpenPassage) return onOpenPassage;
  const topics = [...groupBy(nearest, (question) => question.topicId)];
  const [, ofTopic = []] = weightedPick(topics, ([topicId]) => needOf(accuracyOf(topicId)), chance) ?? [];
  return weightedPick(ofTopic, () => 1, chance);
}
