import { seededChance } from "@/rules/chance";

const HALF_LENGTH = 5;
export const FINGERPRINT_LENGTH = 2 * HALF_LENGTH;

const half = (text: string) =>
  Math.floor(seededChance(text)() * 36 ** HALF_LENGTH)
    .toString(36)
    .padStart(HALF_LENGTH, "0");

/** About 50 bits, the same on every device. It is part of the file format. */
export const fingerprint = (text: string): string => half(text) + half([...text].reverse().join(""));

export const splitFingerprints = (joined: string): string[] =>
  joined.match(new RegExp(`.{${FINGERPRINT_LENGTH}}`, "g")) ?? [];
