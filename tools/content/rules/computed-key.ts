import { checkSource, readsTheQuestion, testsEachChoice } from "../math/check-source";
import { ALGEBRA_SAMPLES, boundarySamples, describeValue, evaluate, numberOf, orNoValue, sameValue, type Sample } from "../math/evaluate";
import { expressionOf, expressionOfSpans, isComparison, splitAt } from "../math/expression";
import { isMath, plainSpans } from "../plain-text";
import { messageOf } from "../problem";
import type { SourceChoice, SourceQuestion } from "../source";

type CheckedQuestion = Pick<SourceQuestion, "stem" | "choices" | "check">;

function samplesFor({ choices }: CheckedQuestion): Sample[] {
  const comparisons = choices.flatMap((choice) => choice.spans.filter(isMath)).filter((span) => span.nodes.some(isComparison));
  const sides = comparisons.flatMap((span) => splitAt(span.nodes, isComparison));
  const boundaries = sides.flatMap((side) => orNoValue(() => numberOf(expressionOf(side))) ?? []);
  return comparisons.length > 0 ? [...ALGEBRA_SAMPLES, ...boundarySamples(boundaries)] : ALGEBRA_SAMPLES;
}

function judge(question: CheckedQuestion, check: string): { passes: (choice: SourceChoice) => boolean; result: string } {
  const samples = samplesFor(question);
  if (testsEachChoice(check)) {
    return {
      passes: (choice) => evaluate(checkSource(question, check, choice.spans), samples).every((value) => value === true),
      result: "the condition",
    };
  }
  const expected = evaluate(checkSource(question, check, []), samples);
  return {
    passes: (choice) => sameValue(expected, orNoValue(() => evaluate(expressionOfSpans(choice.spans), samples))),
    result: `the check's value, ${describeValue(expected[0])},`,
  };
}

/** Matches `choice == 48` and `48 == choice`. */
function comparesChoiceToLiteral(check: string): boolean {
  const sides = check.split("==").map((side) => side.trim());
  return sides.length === 2 && sides.includes("choice") && sides.some((side) => /^("[^"]*"|[\d\s./()-]+)$/.test(side));
}

export function computedKeyFaults(question: CheckedQuestion): string[] {
  const { check, choices } = question;
  if (check === null) return [];
  const restatesKey = !testsEachChoice(check) || comparesChoiceToLiteral(check);
  if (!readsTheQuestion(check) && restatesKey) return ["the check reads nothing from the question, so it only restates the key"];
  try {
    const { passes, result } = judge(question, check);
    return choices
      .filter((choice) => passes(choice) !== choice.isKey)
      .map((choice) => `${result} ${choice.isKey ? "does not fit the key" : "fits the wrong choice"} ${plainSpans(choice.spans)}`);
  } catch (error) {
    return [`the check cannot be evaluated: ${messageOf(error)}`];
  }
}
