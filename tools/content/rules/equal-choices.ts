import { ALGEBRA_SAMPLES, evaluate, orNoValue, sameValue } from "../math/evaluate";
import { expressionOfSpans } from "../math/expression";
import { isMath, plainSpans } from "../plain-text";
import type { SourceChoice, SourceQuestion } from "../source";

/** The words around a choice's numbers, so that 3 feet and 3 inches differ. */
export const unitOf = ({ spans }: SourceChoice): string =>
  spans
    .flatMap((span) => (isMath(span) ? span.nodes.map((node) => (node.kind === "words" ? node.text : "")) : plainSpans([span])))
    .join(" ")
    .replace(/\bfoot\b/, "feet")
    .replace(/e?s?\b|[^a-z]/gi, "");

function valuesOf({ spans }: SourceChoice): unknown[] | null {
  const values = orNoValue(() => evaluate(expressionOfSpans(spans), ALGEBRA_SAMPLES));
  // Two false statements are still different statements.
  return values?.flat().some((value) => typeof value === "boolean") ? null : values;
}

export function equalChoiceFaults({ choices }: Pick<SourceQuestion, "choices">): string[] {
  const facts = choices.map((choice) => ({ text: plainSpans(choice.spans), unit: unitOf(choice), values: valuesOf(choice) }));
  return facts.flatMap((a, at) =>
    facts
      .slice(at + 1)
      .filter((b) => a.text.toLowerCase() === b.text.toLowerCase() || (a.values && a.unit === b.unit && sameValue(a.values, b.values)))
      .map((b) => `${a.text} and ${b.text} are the same`),
  );
}
