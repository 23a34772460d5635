import { RULED_OUT_TO_GUESS } from "./coaching";
import { sumOf } from "./collections";
import { questionCount, scoreInQuarters, type Tally } from "./scoring";

/** Eliminating three or four choices is reported as one row. */
export const MAX_REPORTED_ELIMINATED = 3;
const MIN_ADVICE_SAMPLE_SIZE = 10;

/** Above this share of eliminations that include the key, the student eliminates too readily. */
const MAX_KEY_ELIMINATED_SHARE = 0.2;
const MIN_MISSED_GUESS_COUNT = 3;

export type EliminationTally = Tally & { eliminatedCount: number };

export type GuessingAdvice = "eliminateCarefully" | "guessMore" | "keepGuessing" | "eliminateMore";

function sumTallies(tallies: readonly Tally[]): Tally {
  return {
    right: sumOf(tallies, (tally) => tally.right),
    wrong: sumOf(tallies, (tally) => tally.wrong),
    blank: sumOf(tallies, (tally) => tally.blank),
  };
}

export function summarizeGuessing(tallies: readonly EliminationTally[], keyEliminatedCount: number) {
  const sumWhere = (predicate: (eliminatedCount: number) => boolean) =>
    sumTallies(tallies.filter((tally) => predicate(tally.eliminatedCount)));

  const rows = Array.from({ length: MAX_REPORTED_ELIMINATED + 1 }, (_, eliminatedCount) => {
    const tally = sumWhere((count) => Math.min(count, MAX_REPORTED_ELIMINATED) === eliminatedCount);
    return { eliminatedCount, answerCount: tally.right + tally.wrong, netQuarters: scoreInQuarters(tally) };
  });
  const narrowed = sumWhere((count) => count >= RULED_OUT_TO_GUESS);
  const notNarrowed = sumWhere((count) => count < RULED_OUT_TO_GUESS);
  const eliminationCount = questionCount(sumWhere((count) => count > 0));

  function getAdvice(): GuessingAdvice | null {
    const eliminatesKeyOften = keyEliminatedCount > eliminationCount * MAX_KEY_ELIMINATED_SHARE;
    if (eliminationCount >= MIN_ADVICE_SAMPLE_SIZE && eliminatesKeyOften) return "eliminateCarefully";
    if (narrowed.right + narrowed.wrong >= MIN_ADVICE_SAMPLE_SIZE && scoreInQuarters(narrowed) > 0) {
      return narrowed.blank >= MIN_MISSED_GUESS_COUNT ? "guessMore" : "keepGuessing";
    }
    return notNarrowed.wrong >= MIN_ADVICE_SAMPLE_SIZE ? "eliminateMore" : null;
  }

  return {
    rows,
    missedGuessCount: narrowed.blank,
    eliminationCount,
    keyEliminatedCount,
    advice: getAdvice(),
  };
}

export type GuessingSummary = ReturnType<typeof summarizeGuessing>;
