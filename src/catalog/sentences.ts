import type { Span } from "./rich-text";

const SENTENCE_END = /[.!?]+[”’)]*\s+(?=[“‘(]?[A-Z]|\d+:\d)/g;
const ABBREVIATION_AT_END = /\b(Mr|Mrs|Ms|Dr|St|Mt|Capt|Prof|[A-HJ-Z])\.\s+$/;

/** A formula counts as one character, so that no boundary falls inside it. */
function getSpanText(span: Span): string {
  if (typeof span === "string") return span;
  return span.kind === "math" ? "x" : span.text;
}

/** The parts of `spans` between the character offsets `start` and `end` of their joined text. */
function sliceSpans(spans: Span[], start: number, end: number): Span[] {
  const parts: Span[] = [];
  let offset = 0;
  for (const span of spans) {
    const spanText = getSpanText(span);
    const text = spanText.substring(start - offset, end - offset);
    offset += spanText.length;
    if (text === "") continue;
    if (typeof span === "string") parts.push(text);
    else parts.push(span.kind === "math" ? span : { ...span, text });
  }
  return parts;
}

/** Splits a paragraph into sentences, each with its trailing space. */
export function splitSentences(spans: Span[]): Span[][] {
  const text = spans.map(getSpanText).join("");
  const boundaries = [...text.matchAll(SENTENCE_END)]
    .map((match) => match.index + match[0].length)
    .filter((boundary) => !ABBREVIATION_AT_END.test(text.slice(0, boundary)));
  return [0, ...boundaries].map((start, index) => sliceSpans(spans, start, boundaries[index] ?? text.length));
}
