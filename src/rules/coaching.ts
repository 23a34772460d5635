import { CHOICE_LETTERS } from "./exam";
import type { Marks } from "./marks";

export const RULED_OUT_TO_GUESS = 2;
const SKIP_HINT_AFTER_MS = 90_000;

/** A guess's average worth in points, with this many wrong choices ruled out. */
export function guessWorth(ruledOut: number): number {
  const left = CHOICE_LETTERS.length - ruledOut;
  return (1 - (left - 1) / 4) / left;
}

export type PenaltyHint = "guess" | "skip";

export function hintFor({ choice, eliminated }: Marks, viewedMs: number): PenaltyHint | null {
  if (eliminated.length >= RULED_OUT_TO_GUESS)
    return eliminated.length < CHOICE_LETTERS.length ? "guess" : null;
  return eliminated.length === 0 && choice === null && viewedMs > SKIP_HINT_AFTER_MS ? "skip" : null;
}
