import { readFileSync } from "node:fs";
import { create, type Font } from "fontkit";
import { SYMBOL_GLYPHS, type RichText, type Span } from "@/catalog/rich-text";
import { figureFaults, figureTexts } from "../figures";
import { isMath, linesOf, plainSpans } from "../plain-text";

const nunito = create(readFileSync(require.resolve("@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf"))) as Font;

const isDrawable = (glyph: string) => SYMBOL_GLYPHS.includes(glyph) || nunito.hasGlyphForCodePoint(glyph.codePointAt(0) ?? 0);

/** What would reach the screen as a missing glyph, raw markup or a misleading figure. */
export function drawableFaults(blocks: RichText, extraLines: Span[][] = []): string[] {
  const spans = [...linesOf(blocks), ...extraLines].flat();
  const figures = blocks.flatMap((block) => (block.kind === "figure" ? block.figure : []));
  const prose = plainSpans(spans.filter((span) => !isMath(span)));
  const drawn = prose + JSON.stringify(spans.filter(isMath).map((span) => span.nodes)) + figures.flatMap(figureTexts).join("");
  const markup = /\\[a-zA-Z]+|[`^]|\*\*/.exec(prose);
  return [
    ...[...new Set(drawn)].filter((glyph) => !isDrawable(glyph)).map((glyph) => `the fonts have no "${glyph}" (U+${glyph.codePointAt(0)?.toString(16)})`),
    ...(markup ? [`"${markup[0]}" would be shown as typed; TeX goes between a pair of backticks`] : []),
    ...figures.flatMap(figureFaults).map((fault) => `figure: ${fault}`),
  ];
}
