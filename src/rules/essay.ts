export const ESSAY_MINUTES = 25;

/** About 3,500 words: several times what anyone types in the time allowed. */
export const MAX_ESSAY_LENGTH = 20_000;

/** Counts runs of text that contain a letter or digit. Whitespace and dashes separate words; a hyphen does not. */
export function getWordCount(text: string): number {
  return text.split(/[\s—–]+|--/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}
