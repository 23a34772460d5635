import type { MathNode, Span } from "@/catalog/rich-text";
import { ALGEBRA_SAMPLES, evaluate, hasVariables, orNoValue } from "../math/evaluate";
import { expressionOf, isComma, isComparison, splitAt } from "../math/expression";
import { isMath } from "../plain-text";

// A unit changes what a number means: 12 in = 1 ft.
const hasUnits = (nodes: MathNode[]): boolean => /"words","text":"\s*[^\s"]/.test(JSON.stringify(nodes));

/** Compares each pair of neighbors in a chain, so `x = 3 + 4 = 8` is caught despite its variable. */
function isFalse(chain: MathNode[]): boolean {
  const sides = splitAt(chain, isComparison);
  return chain.filter(isComparison).some((sign, at) => {
    const claim = [...(sides[at] ?? []), sign, ...(sides[at + 1] ?? [])];
    const source = hasUnits(claim) ? null : orNoValue(() => expressionOf(claim));
    return source !== null && !hasVariables(source) && orNoValue(() => evaluate(source, ALGEBRA_SAMPLES.slice(0, 1))[0]) === false;
  });
}

export const equalityFaults = (lines: Span[][]): string[] =>
  lines
    .flat()
    .filter(isMath)
    .filter((span) => splitAt(span.nodes, isComma).some(isFalse))
    .map((span) => `\`${span.tex}\` is not true`);
