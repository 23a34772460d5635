import { areEquivalent } from "./math/equivalence";
import { orNoValue } from "./math/evaluate";
import { parseTex } from "./parse/tex";
import { digest, formatForSolver, isMath, plainSpans } from "./plain-text";
import { getAnswerIndex, type SourceExample } from "./source";

const VALUE_INSTRUCTION = "(Answer with one value in TeX. Keep a percent sign; omit other units.)";

const getOptionLetter = (index: number): string => String.fromCharCode("A".charCodeAt(0) + index);

function formatProblem({ problem, options }: SourceExample): string {
  if (options.length === 0) return [...problem.map(formatForSolver), VALUE_INSTRUCTION].join("\n");
  const optionLines = options.map((option, index) => `${getOptionLetter(index)}) ${plainSpans(option)}`);
  return [...problem.slice(0, -1).map(formatForSolver), ...optionLines].join("\n");
}

/** Depends on the problem alone, so it ties a response to the wording without revealing the answer. */
export const getExampleTicket = (example: SourceExample): string => `${example.id}/${digest(formatProblem(example), 3)}`;

/** Covers the problem and the answer, so that editing either voids the record. */
export const getExampleDigest = (example: SourceExample): string => digest([formatProblem(example), plainSpans(example.answer)], 12);

/** The problem under its ticket, with no steps, answer or check. */
export const formatBlindExample = (example: SourceExample): string => `## ${getExampleTicket(example)}\n${formatProblem(example)}`;

export const formatExampleKey = (example: SourceExample): string =>
  example.options.length > 0 ? getOptionLetter(getAnswerIndex(example)) : plainSpans(example.answer);

/** `response` is an option's letter, or TeX with optional backticks. */
export function matchesExampleAnswer(example: SourceExample, response: string): boolean {
  if (example.options.length > 0) return response === formatExampleKey(example);
  const expectedNodes = example.answer.find(isMath)?.nodes;
  const responseNodes = orNoValue(() => parseTex(response.replaceAll("`", "")));
  return expectedNodes !== undefined && responseNodes !== null && areEquivalent(expectedNodes, responseNodes);
}
