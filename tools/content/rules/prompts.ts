import type { EssayPrompt } from "@/catalog/types";
import type { ExamLevel } from "@/rules/exam";
import { problemAt, type Problem } from "../problem";
import type { PromptFile } from "../source";
import { drawableFaults } from "./drawable";
import { faultsWhere } from "./shape";

const EXPECTED_KINDS: Record<ExamLevel, EssayPrompt["kind"][]> = { middle: ["story", "personal"], upper: ["personal", "general"] };

function findPairFaults(prompts: EssayPrompt[], level: ExamLevel): string[] {
  const kinds = prompts.map((prompt) => prompt.kind).join(" + ");
  const expectedKinds = EXPECTED_KINDS[level].join(" + ");
  const lines = prompts.map((prompt) => [prompt.text]);
  return [...faultsWhere([kinds !== expectedKinds, `has ${kinds}, and needs ${expectedKinds}`]), ...drawableFaults([], lines)];
}

export const findPromptProblems = ({ level, pairs }: PromptFile): Problem[] =>
  pairs.flatMap((pair) => findPairFaults(pair.prompts, level).map((fault) => problemAt(pair, "prompts", `${pair.id}: ${fault}`)));
