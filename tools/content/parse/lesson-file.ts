import path from "node:path";
import type { RootContent, Yaml } from "mdast";
import { z } from "zod";
import { SKILL_IDS, SKILLS } from "@/catalog/topics";
import type { LessonText } from "@/catalog/types";
import { EXAM_LEVELS } from "@/rules/exam";
import { linesOf, plainSpans, wordsOf } from "../plain-text";
import { SourceError } from "../problem";
import type { LessonFile } from "../source";
import { parseExample } from "./lesson-example";
import { blocksOf, parseFields, splitAtHeadings } from "./markdown";

const WORDS_PER_MINUTE = 120;
const MAX_MINUTES = 10;

const frontSchema = z.strictObject({
  title: z.string().min(3).max(48),
  skill: z.enum(SKILL_IDS).optional(),
  group: z.enum(["strategy", "writing"]).optional(),
  levels: z.array(z.enum(EXAM_LEVELS)).min(1),
  free: z.boolean().default(false),
  words: z.array(z.string()).default([]),
});

/** Numbers and variables count as words; TeX commands and figures do not. */
function countWords({ body, examples, recap }: LessonText): number {
  const exampleLines = examples.flatMap(({ problem, steps, answer }) => [...linesOf(problem), ...steps, answer]);
  const text = [...linesOf([...body, ...recap]), ...exampleLines].map(plainSpans).join(" ");
  return wordsOf(text.replace(/\\[a-z]+/gi, " ")).length;
}

export function parseLessonFile(file: string, front: Yaml, nodes: RootContent[]): Omit<LessonFile, "text"> {
  const { skill, group, ...fields } = parseFields(front, "front matter", front.value, frontSchema);
  const groupId = skill ? SKILLS[skill].topicId : group;
  if (!groupId || (skill && group)) throw new SourceError(1, 'a lesson has either "skill" or "group" in its front matter');

  const { lead, parts } = splitAtHeadings(nodes);
  const exampleParts = parts.slice(0, -1);
  const recapPart = parts.at(-1);
  const unexpectedPart = exampleParts.find((part) => part.title !== "Example");
  if (unexpectedPart) throw new SourceError(unexpectedPart.line, '"##" starts only an Example or the final Recap; use "###" for a subheading');
  if (recapPart?.title !== "Recap") throw new SourceError(recapPart?.line ?? 1, 'a lesson must end with a "## Recap" part');

  const id = `lesson-${path.parse(file).name}`;
  const examples = exampleParts.map((part, index) => parseExample(file, `${id}.${index + 1}`, part));
  const lessonText = { body: blocksOf(lead), examples, recap: blocksOf(recapPart.nodes) };
  const wordCount = countWords(lessonText);
  // Each example adds a minute of working time.
  const minutes = Math.min(MAX_MINUTES, Math.ceil(wordCount / WORDS_PER_MINUTE) + examples.length);
  return { ...fields, ...lessonText, id, file, line: 1, groupId, skillId: skill ?? null, wordCount, minutes };
}
