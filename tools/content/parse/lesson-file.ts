import path from "node:path";
import type { RootContent, Yaml } from "mdast";
import { z } from "zod";
import { SKILL_IDS, SKILLS, TOPIC_IDS } from "@/catalog/topics";
import type { WorkedExample } from "@/catalog/types";
import { EXAM_LEVELS } from "@/rules/exam";
import { plainBlocks, wordsOf } from "../plain-text";
import { SourceError } from "../problem";
import type { LessonFile } from "../source";
import { blocksOf, itemsOf, parseFields, splitAtHeadings, type HeadedPart } from "./markdown";

const WORDS_A_MINUTE = 120;

const frontSchema = z.strictObject({
  title: z.string().min(3).max(48),
  skill: z.enum(SKILL_IDS).optional(),
  strategyFor: z.enum(TOPIC_IDS).optional(),
  levels: z.array(z.enum(EXAM_LEVELS)).min(1),
  free: z.boolean().default(false),
  words: z.array(z.string()).default([]),
});

function parseExample({ title, line, nodes }: HeadedPart): WorkedExample {
  const steps = nodes.at(-1);
  if (title !== "Example") throw new SourceError(line, 'in a lesson, "##" starts only an Example; use "###" for a subheading');
  if (nodes.length < 2 || steps?.type !== "list" || !steps.ordered) {
    throw new SourceError(line, "an example is a problem followed by numbered steps");
  }
  return { problem: blocksOf(nodes.slice(0, -1)), steps: itemsOf(steps) };
}

export function parseLessonFile(file: string, front: Yaml, nodes: RootContent[]): Omit<LessonFile, "text"> {
  const { skill, strategyFor, ...fields } = parseFields(front, "front matter", front.value, frontSchema);
  const topicId = skill ? SKILLS[skill].topicId : strategyFor;
  if (!topicId || (skill && strategyFor)) throw new SourceError(1, "a lesson has either a skill or a strategyFor topic");
  const { lead, parts } = splitAtHeadings(nodes);
  const body = blocksOf(lead);
  const minutes = Math.ceil(wordsOf(plainBlocks(body)).length / WORDS_A_MINUTE) + parts.length;
  const id = `lesson-${path.basename(file, ".md")}`;
  return { ...fields, id, file, line: 1, topicId, skillId: skill ?? null, minutes, body, examples: parts.map(parseExample) };
}
