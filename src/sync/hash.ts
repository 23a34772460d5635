import { seededChance } from "@/rules/chance";

const PART_LENGTH = 5;
export const HASH_LENGTH = 2 * PART_LENGTH;

const computeHashPart = (text: string) =>
  Math.floor(seededChance(text)() * 36 ** PART_LENGTH)
    .toString(36)
    .padStart(PART_LENGTH, "0");

/** A non-cryptographic hash of about 50 bits, in base 36. Its output is part of the file format. */
export const hashText = (text: string): string =>
  computeHashPart(text) + computeHashPart([...text].reverse().join(""));

export const splitHashes = (concatenatedHashes: string): string[] =>
  concatenatedHashes.match(new RegExp(`.{${HASH_LENGTH}}`, "g")) ?? [];
