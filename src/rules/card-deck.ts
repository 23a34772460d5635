import type { Day } from "./calendar";

export const FREE_CARD_COUNT = 50;
export const NEW_CARDS_PER_DAY = 10;
const WORDS_PER_ROOT = 6;

export interface DeckEntry {
  schedule: { startedOn: Day; dueOn: Day } | null;
  /** The card's synonym question was answered wrong or left blank. */
  wasMissed: boolean;
  /** The card's word is a stem in a test that the student has not taken, so studying it would spoil that test. */
  isInUntakenTest: boolean;
  isLocked: boolean;
}

/** Inserts a root after every six words, keeping each list's order. Roots left over come last. */
export function interleaveRoots<Card>(words: readonly Card[], roots: readonly Card[]): Card[] {
  const cards = roots.flatMap((root, index) => [
    ...words.slice(index * WORDS_PER_ROOT, (index + 1) * WORDS_PER_ROOT),
    root,
  ]);
  return [...cards, ...words.slice(roots.length * WORDS_PER_ROOT)];
}

/** Oldest due date first. */
export function getDueEntries<Entry extends DeckEntry>(entries: readonly Entry[], today: Day): Entry[] {
  const getDueTime = (entry: Entry) => Date.parse(entry.schedule?.dueOn ?? today);
  return entries
    .filter(({ schedule }) => schedule && schedule.dueOn <= today)
    .sort((a, b) => getDueTime(a) - getDueTime(b));
}

/** Unlocked cards that have not been started: missed words first, and words of untaken tests last. */
export function getNewEntries<Entry extends DeckEntry>(entries: readonly Entry[]): Entry[] {
  const getPriority = ({ wasMissed, isInUntakenTest }: Entry) => Number(wasMissed) - Number(isInUntakenTest);
  return entries
    .filter(({ schedule, isLocked }) => !schedule && !isLocked)
    .sort((a, b) => getPriority(b) - getPriority(a));
}

/** Every due card, then the new cards that remain of the day's quota. */
export function getDailyEntries<Entry extends DeckEntry>(entries: readonly Entry[], today: Day): Entry[] {
  const startedTodayCount = entries.filter(({ schedule }) => schedule?.startedOn === today).length;
  return [
    ...getDueEntries(entries, today),
    ...getNewEntries(entries).slice(0, Math.max(0, NEW_CARDS_PER_DAY - startedTodayCount)),
  ];
}
