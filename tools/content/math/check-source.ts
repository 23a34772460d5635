import type { Span } from "@/catalog/rich-text";
import { figureValues } from "../figures";
import { isMath, linesOf } from "../plain-text";
import type { SourceQuestion } from "../source";
import { expressionOf, expressionOfSpans, isComparison, printedNumbers, splitAt } from "./expression";

const SPAN_REFERENCE = /\b(n\d+|choice)(?:\.(left|right|\d+))?\b/g;
const FIGURE_REFERENCE = /\bf(\d+)\b/g;
const TABLE_REFERENCE = /\b(cell|col|row)\((\d+)(?:,\s*(\d+))?\)/g;

export const readsTheQuestion = (check: string): boolean => /\b[nf]\d+\b|\b(cell|col|row)\(/.test(check);
export const testsEachChoice = (check: string): boolean => /\bchoice\b/.test(check);

function found<Value>(value: Value | undefined, reference: string): Value {
  if (value === undefined) throw new Error(`the question has no ${reference}`);
  return value;
}

function partOf(spans: Span[], part: string | undefined, reference: string): string {
  if (!part) return expressionOfSpans(spans);
  const nodes = spans.filter(isMath).flatMap((span) => span.nodes);
  if (part !== "left" && part !== "right") return found(printedNumbers(nodes)[Number(part) - 1], reference);
  const sides = splitAt(nodes, isComparison);
  return expressionOf(found(sides.length > 1 ? sides.at(part === "left" ? 0 : -1) : undefined, reference));
}

/** Replaces each reference in a check with the mathjs source of what the question shows there. */
export function checkSource({ stem }: Pick<SourceQuestion, "stem">, check: string, choice: Span[]): string {
  const formulas = linesOf(stem.filter((block) => block.kind !== "table")).flat().filter(isMath);
  const values = stem.flatMap((block) => (block.kind === "figure" ? figureValues(block.figure) : []));
  const rows = stem.find((block) => block.kind === "table")?.rows ?? [];

  return check
    .replace(FIGURE_REFERENCE, (reference, at: string) => `(${found(values[Number(at) - 1], reference)})`)
    .replace(SPAN_REFERENCE, (reference, name: string, part?: string) => {
      const spans = name === "choice" ? choice : [found(formulas[Number(name.slice(1)) - 1], name)];
      return `(${partOf(spans, part, reference)})`;
    })
    .replace(TABLE_REFERENCE, (reference, kind: string, first: string, second?: string) => {
      const cellSource = (cell?: Span[]) => expressionOfSpans(found(cell, reference));
      if (kind === "cell") return cellSource(rows[Number(first)]?.[Number(second) - 1]);
      const cells = kind === "row" ? rows[Number(first)]?.slice(1) : rows.slice(1).map((row) => row[Number(first) - 1]);
      return `[${found(cells, reference).map(cellSource).join(", ")}]`;
    });
}
