import type { Code, ListItem, RootContent } from "mdast";
import { toString } from "mdast-util-to-string";
import { z } from "zod";
import { SKILL_IDS } from "@/catalog/topics";
import { SourceError } from "../problem";
import type { SourceChoice, SourceQuestion } from "../source";
import { blocksOf, itemsOf, lineOf, parseFields, spansOf, type HeadedPart } from "./markdown";

const labelsSchema = z.strictObject({
  skill: z.enum(SKILL_IDS),
  difficulty: z.int().min(1).max(5),
  order: z.enum(["written", "shuffled"]).optional(),
  retired: z.boolean().default(false),
});

const exceptionsSchema = z.record(z.string(), z.string().min(15, "give the reason in a few words"));

function parseChoice(item: ListItem): SourceChoice {
  const [text, notes, extra] = item.children;
  if (text?.type !== "paragraph" || typeof item.checked !== "boolean") {
    throw new SourceError(lineOf(item), 'a choice starts with "- [ ]" or "- [x]", and its note is indented beneath it');
  }
  if (extra || (notes && (notes.type !== "list" || notes.children.length > 1))) {
    throw new SourceError(lineOf(item), "a choice holds one line and at most one indented note");
  }
  return { spans: spansOf(text.children), note: notes ? itemsOf(notes).flat() : [], isKey: item.checked };
}

function closingBlocks(nodes: RootContent[]) {
  const blocks: { check?: Code; thesaurus?: Code } = {};
  for (const node of nodes) {
    if (node.type !== "code" || (node.lang !== "check" && node.lang !== "thesaurus") || blocks[node.lang]) {
      throw new SourceError(lineOf(node), "only one check or thesaurus block may follow the steps");
    }
    blocks[node.lang] = node;
  }
  return blocks;
}

export function parseQuestion(
  { title: id, line, nodes }: HeadedPart,
  context: Pick<SourceQuestion, "file" | "level" | "passage">,
): SourceQuestion {
  if (!new RegExp(`^${context.level[0]}-\\d{4}$`).test(id)) {
    throw new SourceError(line, `"${id}" is not an id of this level, such as ${context.level[0]}-0014`);
  }
  const [labels, ...rest] = nodes;
  if (labels?.type !== "paragraph" || !toString(labels).includes("skill:")) {
    throw new SourceError(line, 'a question starts with a line such as "skill: fractions, difficulty: 3"');
  }
  const choicesAt = rest.findIndex((node) => node.type === "list" && node.children.some((item) => typeof item.checked === "boolean"));
  const [choices, steps, ...closing] = choicesAt < 0 ? [] : rest.slice(choicesAt);
  if (choices?.type !== "list") throw new SourceError(line, 'no choices found; each starts with "- [ ]" or "- [x]"');
  if (choicesAt === 0) throw new SourceError(line, "no stem found between the labels and the choices");
  if (steps?.type !== "list" || !steps.ordered) throw new SourceError(lineOf(steps ?? choices), "numbered steps must follow the choices");
  const { check, thesaurus } = closingBlocks(closing);
  return {
    ...context,
    ...parseFields(labels, "labels", `{${toString(labels)}}`, labelsSchema),
    id,
    line,
    stem: blocksOf(rest.slice(0, choicesAt)),
    choices: choices.children.map(parseChoice),
    steps: itemsOf(steps),
    check: check?.value.trim() ?? null,
    exceptions: thesaurus ? parseFields(thesaurus, "thesaurus", thesaurus.value, exceptionsSchema) : {},
  };
}
