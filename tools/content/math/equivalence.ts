import { isDeepStrictEqual } from "node:util";
import type { MathNode } from "@/catalog/rich-text";
import { ALGEBRA_SAMPLES, evaluate, orNoValue, sameValue } from "./evaluate";
import { expressionOf, isComparison, splitAt } from "./expression";

/** Reduces `x = 5` to `5`, and returns any other math unchanged. */
function stripAssignment(nodes: MathNode[]): MathNode[] {
  const [variable, sign, ...value] = nodes;
  return variable?.kind === "variable" && sign?.kind === "relation" && sign.text === "=" ? value : nodes;
}

function haveSameValue(first: MathNode[], second: MathNode[]): boolean {
  const evaluateNodes = (nodes: MathNode[]) => orNoValue(() => evaluate(expressionOf(nodes), ALGEBRA_SAMPLES));
  const firstValues = evaluateNodes(first);
  // Math with no value, such as an angle's name, is compared as written.
  return firstValues ? sameValue(firstValues, evaluateNodes(second)) : isDeepStrictEqual(first, second);
}

/** Compares side by side, because two different equations both evaluate to false at almost every sample. */
function haveSameSides(first: MathNode[], second: MathNode[]): boolean {
  const secondSides = splitAt(second, isComparison);
  return (
    isDeepStrictEqual(first.filter(isComparison), second.filter(isComparison)) &&
    splitAt(first, isComparison).every((side, index) => haveSameValue(side, secondSides[index] ?? []))
  );
}

/** Whether two answers are numerically or algebraically equal. One of them may omit a leading `x =`. */
export const areEquivalent = (first: MathNode[], second: MathNode[]): boolean =>
  haveSameSides(first, second) || haveSameSides(stripAssignment(first), second) || haveSameSides(first, stripAssignment(second));
