import type { RootContent, Yaml } from "mdast";
import { z } from "zod";
import { EXAM_LEVELS } from "@/rules/exam";
import { plainSpans } from "../plain-text";
import { SourceError } from "../problem";
import { GENRES, type QuestionFile, type SourcePassage } from "../source";
import { blocksOf, lineOf, parseFields, spansOf, splitAtHeadings } from "./markdown";
import { parseQuestion } from "./question";

const frontSchema = z.strictObject({
  level: z.enum(EXAM_LEVELS),
  genre: z.enum(GENRES).optional(),
  words: z.array(z.string()).default([]),
});

function parsePassage(file: string, [title, ...body]: RootContent[], genre?: SourcePassage["genre"]): SourcePassage | null {
  if (!title) return null;
  if (title.type !== "heading" || title.depth !== 1 || !genre) {
    throw new SourceError(lineOf(title), 'text before the first question is a passage: it needs a "# Title" and a genre');
  }
  return { file, line: lineOf(title), genre, title: plainSpans(spansOf(title.children)), body: blocksOf(body) };
}

/** A broken question goes to `onError`, so that one run reports every broken question in the file. */
export function parseQuestionFile(
  file: string,
  front: Yaml,
  nodes: RootContent[],
  onError: (error: unknown) => void,
): Omit<QuestionFile, "text"> {
  const { level, genre, words } = parseFields(front, "front matter", front.value, frontSchema);
  const { lead, parts } = splitAtHeadings(nodes);
  const passage = parsePassage(file, lead, genre);
  if (parts.length === 0) throw new SourceError(1, 'no questions found; each starts with a heading such as "## m-0014"');
  const questions = parts.flatMap((part) => {
    try {
      return parseQuestion(part, { file, level, passage });
    } catch (error) {
      onError(error);
      return [];
    }
  });
  return { file, line: 1, level, words, passage, questions };
}
