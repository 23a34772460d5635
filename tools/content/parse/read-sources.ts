import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { messageOf, SourceError, type Problem } from "../problem";
import type { Sources } from "../source";
import { parseCardFile } from "./card-file";
import { parseLessonFile } from "./lesson-file";
import { parseMarkdown } from "./markdown";
import { parsePromptFile } from "./prompt-file";
import { parseQuestionFile } from "./question-file";

const MAX_FILE_BYTES = 1_000_000;

/** Expands folders into the Markdown files beneath them, in reading order. */
export function markdownFiles(paths: string[]): string[] {
  return paths.flatMap((entry) =>
    statSync(entry, { throwIfNoEntry: false })?.isDirectory()
      ? readdirSync(entry, { recursive: true, encoding: "utf8" })
          .filter((name) => name.toLowerCase().endsWith(".md"))
          .sort((a, b) => a.localeCompare(b, "en", { numeric: true }))
          .map((name) => path.join(entry, name))
      : entry,
  );
}

function readText(file: string): string {
  if (statSync(file).size > MAX_FILE_BYTES) throw new SourceError(1, "the file is over 1 MB; split it");
  const text = new TextDecoder().decode(readFileSync(file)).replace(/\r\n?/g, "\n");
  const damagedLine = text.split("\n").findIndex((line) => /[\uFFFD\0]/.test(line));
  if (damagedLine >= 0) throw new SourceError(damagedLine + 1, "the file is not UTF-8 text; save it as UTF-8");
  return text.normalize("NFC").replace(/\p{Zs}/gu, " ");
}

export function readSources(files: string[]): Sources & { problems: Problem[] } {
  const sources: Sources = { questionFiles: [], lessons: [], cardFiles: [], promptFiles: [] };
  const problems: Problem[] = [];
  for (const file of files) {
    const onError = (error: unknown) =>
      problems.push({ file, line: error instanceof SourceError ? error.line : 1, rule: "shape", message: messageOf(error) });
    try {
      const text = readText(file);
      const [front, ...nodes] = parseMarkdown(text);
      if (front?.type !== "yaml") throw new SourceError(1, 'the first line must open front matter with "---"');
      if (/^title:/m.test(front.value)) sources.lessons.push({ ...parseLessonFile(file, front, nodes), text });
      else if (/^cards:/m.test(front.value)) sources.cardFiles.push({ ...parseCardFile(file, front, nodes), text });
      else if (/^prompts:/m.test(front.value)) sources.promptFiles.push({ ...parsePromptFile(file, front, nodes), text });
      else sources.questionFiles.push({ ...parseQuestionFile(file, front, nodes, onError), text });
    } catch (error) {
      onError(error);
    }
  }
  return { ...sources, problems };
}
