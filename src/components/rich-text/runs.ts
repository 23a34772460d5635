import { SYMBOL_GLYPHS } from "@/catalog/rich-text";

/** A stretch of text in one font. Without `font` it takes its paragraph's. */
export interface Run {
  text: string;
  font?: "italic" | "bold" | "symbols";
}

export const NO_BREAK_SPACE = "\u00A0";
export const WORD_JOINER = "\u2060";

const SYMBOLS = new RegExp(`([${SYMBOL_GLYPHS}]+)`);

/** Gives symbols their font and joins neighbors that share one, since each run costs a Text. */
export function fewestRuns(parts: Run[]): Run[] {
  const runs: Run[] = [];
  for (const part of parts) {
    part.text.split(SYMBOLS).forEach((text, index) => {
      if (!text) return;
      const font = index % 2 ? "symbols" : part.font;
      const last = runs.at(-1);
      if (last && last.font === font) last.text += text;
      else runs.push({ text, font });
    });
  }
  return runs;
}

function glyphWidth(glyph: string): number {
  if (glyph === WORD_JOINER) return 0;
  if (" \u00A0.,:;!|'’ijI".includes(glyph)) return 0.27;
  if ("()[]{}/-°flrt".includes(glyph)) return 0.38;
  if ("%…—mwMW".includes(glyph) || SYMBOL_GLYPHS.includes(glyph)) return 0.95;
  return glyph >= "A" && glyph <= "Z" ? 0.72 : 0.6;
}

/** A slightly generous width in ems, so that layout needs no measuring pass. */
export function estimateWidth(text: string): number {
  let width = 0;
  for (const glyph of text) width += glyphWidth(glyph);
  return width;
}
