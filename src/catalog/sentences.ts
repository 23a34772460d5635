import type { Span } from "./rich-text";

const SENTENCE_END = /[.!?]+[”’)]*\s+(?=[“‘(]?[A-Z])/g;
const ABBREVIATION_AT_END = /\b(Mr|Mrs|Ms|Dr|St|Mt|Capt|Prof|[A-HJ-Z])\.\s+$/;

/** Splits a paragraph into sentences, each with its trailing space. Styled spans are never split. */
export function splitSentences(spans: Span[]): Span[][] {
  const sentences: Span[][] = [];
  let current: Span[] = [];
  for (const span of spans) {
    if (typeof span !== "string") {
      current.push(span);
      continue;
    }
    let start = 0;
    for (const match of span.matchAll(SENTENCE_END)) {
      const end = match.index + match[0].length;
      if (ABBREVIATION_AT_END.test(span.slice(start, end))) continue;
      sentences.push([...current, span.slice(start, end)]);
      current = [];
      start = end;
    }
    current.push(span.slice(start));
  }
  return [...sentences, current];
}
