import { SYMBOL_GLYPHS } from "@/catalog/rich-text";
import type { Size } from "./boxes";
import { textWidth, type Font } from "./text-width";
import { plus, type Vector } from "./vector";

const LABEL_SIZE = 15;
/** Still 12 pt when a full-width figure shrinks to 280 pt. */
export const SMALL_SIZE = 14;

export interface TextStyle {
  size?: number;
  /** Sets the text as words in this font. Without it, the text is set as math. */
  words?: "regular" | "bold";
  wrapAt?: number;
}

/** `at` is the middle of the run's baseline. */
export interface Run {
  text: string;
  font: Font;
  size: number;
  at: Vector;
}

interface Piece extends Size {
  runs: Run[];
  /** Fraction bars and radical signs. */
  rules: Vector[][];
}

/** Text laid out about its own center. */
export interface Lettering extends Piece {
  text: string;
}

function combine(size: Size, parts: [Piece, Vector][], rules: Vector[][] = []): Piece {
  return {
    ...size,
    runs: parts.flatMap(([piece, by]) => piece.runs.map((run) => ({ ...run, at: plus(run.at, by) }))),
    rules: [
      ...rules,
      ...parts.flatMap(([piece, by]) => piece.rules.map((rule) => rule.map((at) => plus(at, by)))),
    ],
  };
}

const total = (pieces: Piece[], side: keyof Size, gap = 0) =>
  pieces.reduce((sum, piece) => sum + piece[side] + gap, 0);

function row(pieces: Piece[]): Piece {
  const width = total(pieces, "width");
  return combine(
    { width, height: Math.max(0, ...pieces.map(({ height }) => height)) },
    pieces.map((piece, index) => [
      piece,
      [total(pieces.slice(0, index), "width") + (piece.width - width) / 2, 0],
    ]),
  );
}

const LINE_GAP = 4;

function column(pieces: Piece[]): Piece {
  const height = total(pieces, "height", LINE_GAP) - LINE_GAP;
  return combine(
    { width: Math.max(...pieces.map(({ width }) => width)), height },
    pieces.map((piece, index) => [
      piece,
      [0, (height - piece.height) / 2 - total(pieces.slice(0, index), "height", LINE_GAP)],
    ]),
  );
}

function glyphs(text: string, font: Font, size: number): Piece {
  const runs: Run[] = text.trim() ? [{ text, font, size, at: [0, -0.35 * size] }] : [];
  return { width: textWidth(text, size, font), height: 0.9 * size, runs, rules: [] };
}

function fraction(token: string): Piece {
  const stack = column(token.split("/").map((part) => formula(part, SMALL_SIZE)));
  const reach = stack.width / 2 + 1;
  return combine(
    { width: stack.width + 4, height: stack.height },
    [[stack, [0, 0]]],
    [
      [
        [-reach, 0],
        [reach, 0],
      ],
    ],
  );
}

function radical(token: string, size: number): Piece {
  const body = formula(token.slice(1), size);
  const width = body.width + 11;
  const sign: Vector[] = [
    [1, -0.5],
    [2.8, 0.6],
    [5.3, -6],
    [9, 8.5],
    [width, 8.5],
  ];
  return combine({ width, height: 17 }, [[body, [4.5, 0]]], [sign.map(([x, y]) => [x - width / 2, y])]);
}

const FRACTION = String.raw`\b(?:\d+[a-z]?|[a-z])/\d+\b|\b\d+/[a-z]\b`;
const RADICAL = String.raw`√(?:\d+|[a-z])`;
const SYMBOL = `[${SYMBOL_GLYPHS}]`;
const MATH_TOKEN = new RegExp(`(${FRACTION}|${RADICAL}|${SYMBOL}|[A-Za-z][A-Za-z'’]*| )`);
const isA = (pattern: string, token: string) => new RegExp(`^(?:${pattern})$`).test(token);

function formula(text: string, size: number): Piece {
  const tokens = text.split(MATH_TOKEN).filter(Boolean);
  return row(
    tokens.flatMap((token, index) => {
      const before = tokens.slice(0, index).join("");
      const isInMixedNumber = token === " " && /\d$/.test(before) && isA(FRACTION, tokens[index + 1] ?? "");
      if (isInMixedNumber) return [];
      if (isA(FRACTION, token)) return fraction(token);
      if (isA(RADICAL, token)) return radical(token, size);
      if (isA(SYMBOL, token)) return glyphs(token, "symbols", size);
      const isUnit = isA("[mgLsh]", token) && /(?:[\d)π?]|(?:^|[^A-Za-z])[a-z]|sq) $/.test(before);
      return glyphs(token, isA("[A-Za-z]", token) && !isUnit ? "italic" : "regular", size);
    }),
  );
}

function phrase(text: string, font: Font, size: number): Piece {
  const parts = text.split(new RegExp(`( ?)(${SYMBOL})( ?)`)).filter(Boolean);
  return row(parts.map((part) => glyphs(part, isA(SYMBOL, part) ? "symbols" : font, size)));
}

function wrap(text: string, fits: (line: string) => boolean): string[] {
  return text.split(" ").reduce<string[]>((lines, word) => {
    const longer = `${lines.at(-1)} ${word}`;
    return lines.length > 0 && fits(longer) ? [...lines.slice(0, -1), longer] : [...lines, word];
  }, []);
}

/** Swaps the keyboard's hyphen and apostrophe for a minus sign and a prime, except inside words. */
const withMathSigns = (text: string) =>
  text.replace(/[\w-]*-[A-Za-z]{2}|-/g, (match) => (match === "-" ? "−" : match)).replace(/'(?![a-z])/g, "′");

export function typeset(
  typed: string,
  { size = LABEL_SIZE, words, wrapAt = Infinity }: TextStyle = {},
): Lettering {
  const text = words ? typed : withMathSigns(typed);
  const lines = wrap(text, (line) => textWidth(line, size, words) <= wrapAt);
  return { ...column(lines.map((line) => (words ? phrase(line, words, size) : formula(line, size)))), text };
}

export const stacked = (lines: Lettering[]): Lettering => ({
  ...column(lines),
  text: lines.map(({ text }) => text).join(" "),
});
