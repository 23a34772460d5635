export interface Accuracy {
  right: number;
  answered: number;
}

export type Band = "start" | "build" | "good";

export const BAND_NAMES: Record<Band, string> = {
  start: "Start here",
  build: "Keep building",
  good: "Good start",
};

const ANSWERS_TO_RANK = 3;
const MOST_RANKED = 3;

export const shareRight = ({ right, answered }: Accuracy): number => (answered > 0 ? right / answered : 0);

export const combined = (parts: readonly Accuracy[]): Accuracy =>
  parts.reduce((sum, part) => ({ right: sum.right + part.right, answered: sum.answered + part.answered }), {
    right: 0,
    answered: 0,
  });

export function bandOf(accuracy: Accuracy): Band | null {
  if (accuracy.answered === 0) return null;
  const share = shareRight(accuracy);
  return share < 0.5 ? "start" : share < 0.8 ? "build" : "good";
}

/**
 * Splits the topics that have enough answers at the median, so that none is in both lists. A topic at 0% is never
 * strongest, and one at 100% is never weakest.
 */
export function rankTopics<Topic extends Accuracy>(topics: readonly Topic[]) {
  const ranked = topics
    .filter((topic) => topic.answered >= ANSWERS_TO_RANK)
    .sort((a, b) => shareRight(b) - shareRight(a) || b.answered - a.answered);
  const middle = ranked[Math.floor(ranked.length / 2)];
  const split = (middle && bandOf(middle) === "start" ? Math.floor : Math.ceil)(ranked.length / 2);
  return {
    strongest: ranked
      .slice(0, split)
      .filter((topic) => topic.right > 0)
      .slice(0, MOST_RANKED),
    weakest: ranked
      .slice(split)
      .filter((topic) => topic.right < topic.answered)
      .reverse()
      .slice(0, MOST_RANKED),
  };
}

/** Sums the `rows` whose `topicId` is in `topicIds`. */
export const getTopicAccuracy = (
  rows: readonly (Accuracy & { topicId: string })[],
  topicIds: readonly string[],
): Accuracy => combined(rows.filter((row) => topicIds.includes(row.topicId)));
