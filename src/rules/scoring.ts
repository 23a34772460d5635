import { RULED_OUT_TO_GUESS } from "./coaching";

export type Outcome = "right" | "wrong" | "blank";
export type Tally = Record<Outcome, number>;

interface Judged {
  /** Null for a blank, which is not the same as wrong. */
  correct: boolean | null;
}

export const judge = (choice: number | null, correctIndex: number): boolean | null =>
  choice === null ? null : choice === correctIndex;

export const outcomeOf = ({ correct }: Judged): Outcome =>
  correct === null ? "blank" : correct ? "right" : "wrong";

export function tallyOf(answers: readonly Judged[]): Tally {
  const tally = { right: 0, wrong: 0, blank: 0 };
  for (const answer of answers) tally[outcomeOf(answer)]++;
  return tally;
}

export const questionCount = ({ right, wrong, blank }: Tally): number => right + wrong + blank;

/** Scores are whole quarter points until they are shown. */
export const scoreInQuarters = ({ right, wrong }: Tally): number => 4 * right - wrong;

export const formatQuarters = (quarters: number): string =>
  `${quarters < 0 ? "−" : ""}${(Math.abs(quarters) / 4).toFixed(2)}`;

export const penaltyScore = (tally: Tally): string => formatQuarters(scoreInQuarters(tally));

/** The score had each wild guess been left blank, or null when there were none. */
export function withoutWildGuesses(answers: readonly (Judged & { eliminated: number[] })[]) {
  const wildGuesses = answers.filter(
    (answer) => answer.correct === false && answer.eliminated.length < RULED_OUT_TO_GUESS,
  ).length;
  return wildGuesses > 0 ? { wildGuesses, quarters: scoreInQuarters(tallyOf(answers)) + wildGuesses } : null;
}
