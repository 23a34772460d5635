import type { RootContent } from "mdast";
import type { Span } from "@/catalog/rich-text";
import { SourceError } from "../problem";
import type { SourceExample } from "../source";
import { blocksOf, itemsOf, lineOf, spansOf, type HeadedPart } from "./markdown";

const ANSWER_PREFIX = "Answer: ";

function parseAnswer(node: RootContent | undefined, exampleLine: number): Span[] {
  const [firstSpan, ...otherSpans] = node?.type === "paragraph" ? spansOf(node.children) : [];
  if (typeof firstSpan !== "string" || !firstSpan.startsWith(ANSWER_PREFIX)) {
    throw new SourceError(node ? lineOf(node) : exampleLine, 'a blank line and an "Answer:" line must follow the steps of an example');
  }
  return [firstSpan.slice(ANSWER_PREFIX.length), ...otherSpans].filter((span) => span !== "");
}

function parseCheck([node, extraNode]: RootContent[]): string | null {
  if (!node) return null;
  if (node.type !== "code" || node.lang !== "check" || extraNode) {
    throw new SourceError(lineOf(extraNode ?? node), "only one check block may follow the answer");
  }
  return node.value.trim();
}

export function parseExample(file: string, id: string, { line, nodes }: HeadedPart): SourceExample {
  const stepsIndex = nodes.findLastIndex((node) => node.type === "list" && node.ordered);
  const steps = nodes[stepsIndex];
  if (stepsIndex < 1 || steps?.type !== "list") {
    throw new SourceError(line, "an example is a problem followed by numbered steps");
  }
  const problem = blocksOf(nodes.slice(0, stepsIndex));
  const lastBlock = problem.at(-1);
  return {
    file,
    line,
    id,
    problem,
    options: lastBlock?.kind === "list" && !lastBlock.ordered ? lastBlock.items : [],
    steps: itemsOf(steps),
    answer: parseAnswer(nodes[stepsIndex + 1], line),
    check: parseCheck(nodes.slice(stepsIndex + 2)),
  };
}
