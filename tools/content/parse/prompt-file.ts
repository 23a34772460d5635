import type { ListItem, RootContent, Yaml } from "mdast";
import { toString } from "mdast-util-to-string";
import { z } from "zod";
import type { EssayPrompt } from "@/catalog/types";
import { EXAM_LEVELS, type ExamLevel } from "@/rules/exam";
import { SourceError } from "../problem";
import type { PromptFile, SourcePromptPair } from "../source";
import { lineOf, parseFields, parsePlainText, splitAtHeadings, type HeadedPart } from "./markdown";

const PROMPT_KINDS: EssayPrompt["kind"][] = ["story", "personal", "general"];

const frontSchema = z.strictObject({
  prompts: z.enum(EXAM_LEVELS),
  words: z.array(z.string()).default([]),
});

const labelsSchema = z.strictObject({ free: z.boolean() });

function parsePrompt(item: ListItem): EssayPrompt {
  const [paragraph, extraNode] = item.children;
  const itemText = paragraph?.type === "paragraph" && !extraNode ? parsePlainText(paragraph) : "";
  const kind = PROMPT_KINDS.find((name) => itemText.startsWith(`${name}: `));
  if (!kind) throw new SourceError(lineOf(item), `a prompt is one line, "- kind: text", where kind is one of ${PROMPT_KINDS.join(", ")}`);
  return { kind, text: itemText.slice(`${kind}: `.length) };
}

function parsePromptPair(file: string, level: ExamLevel, { title: id, line, nodes }: HeadedPart): SourcePromptPair {
  if (!new RegExp(`^${level[0]}-w\\d{2}$`).test(id)) {
    throw new SourceError(line, `"${id}" is not a prompt id of this level, such as ${level[0]}-w01`);
  }
  const labels = nodes[0]?.type === "paragraph" ? nodes[0] : null;
  const [list, extraNode] = labels ? nodes.slice(1) : nodes;
  if (list?.type !== "list" || extraNode) {
    throw new SourceError(line, 'a prompt pair is an optional "free: true" line followed by a bullet list');
  }
  const free = labels ? parseFields(labels, "labels", toString(labels), labelsSchema).free : false;
  return { file, line, id, free, prompts: list.children.map(parsePrompt) };
}

export function parsePromptFile(file: string, front: Yaml, nodes: RootContent[]): Omit<PromptFile, "text"> {
  const { prompts: level, words } = parseFields(front, "front matter", front.value, frontSchema);
  const { lead, parts } = splitAtHeadings(nodes);
  if (lead.length > 0 || parts.length === 0) {
    throw new SourceError(lineOf(lead[0] ?? front), `expected a heading such as "## ${level[0]}-w01" after the front matter`);
  }
  return { file, line: 1, words, level, pairs: parts.map((part) => parsePromptPair(file, level, part)) };
}
