/** Returns a number from 0 up to, but not including, 1. */
export type Chance = () => number;

/** The same seed gives the same numbers on every device: FNV-1a into Mulberry32. */
export function seededChance(seed: string): Chance {
  let state = 0x811c9dc5;
  for (let at = 0; at < seed.length; at++) state = Math.imul(state ^ seed.charCodeAt(at), 0x01000193);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function shuffled<Item>(items: readonly Item[], chance: Chance): Item[] {
  return items
    .map((item) => ({ item, rank: chance() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

export function weightedPick<Item>(
  items: readonly Item[],
  weightOf: (item: Item) => number,
  chance: Chance,
): Item | undefined {
  let remaining = chance() * items.reduce((total, item) => total + weightOf(item), 0);
  return items.find((item) => (remaining -= weightOf(item)) < 0) ?? items.at(-1);
}
