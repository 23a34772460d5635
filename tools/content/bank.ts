import path from "node:path";
import { SKILL_IDS } from "@/catalog/topics";
import { orderedChoices } from "./choice-order";
import { CONTENT_ROOT, readLedger, type Ledger } from "./ledgers";
import { markdownFiles, readSources } from "./parse/read-sources";
import { problemAt, reportProblems, type Problem } from "./problem";
import { duplicateIdProblems } from "./rules/clones";
import { findPromptProblems } from "./rules/prompts";
import { shapeFaults } from "./rules/shape";
import { getStudyItems, type LessonFile, type QuestionFile, type Sources } from "./source";

export const shardIdOf = ({ file }: QuestionFile): string => file.replace(/\.md$/i, "").split(path.sep).slice(-3).join("-");

const LESSON_ORDER = ["strategy", ...SKILL_IDS, "writing"];

const getLessonRank = ({ skillId, groupId }: LessonFile): number => LESSON_ORDER.indexOf(skillId ?? groupId);

/** Reads content with its choices in the order that students see, and its lessons in teaching order. */
export function loadBank(paths = [CONTENT_ROOT], lock: Ledger = readLedger("lock")): Sources & { problems: Problem[] } {
  const bank = readSources(markdownFiles(paths));
  const questions = bank.questionFiles.flatMap((file) => file.questions);
  for (const question of questions) question.choices = orderedChoices(question, lock[question.id]);
  bank.lessons.sort((a, b) => getLessonRank(a) - getLessonRank(b));
  bank.problems.push(...duplicateIdProblems([...questions, ...getStudyItems(bank)]));
  return bank;
}

/** For commands that must not go on with a broken file: prints each cause and exits. */
export function loadSoundBank(paths?: string[]): Sources {
  const bank = loadBank(paths);
  const misshapen = bank.questionFiles
    .flatMap((file) => file.questions)
    .flatMap((question) => shapeFaults(question).map((fault) => problemAt(question, "shape", `${question.id}: ${fault}`)));
  const promptProblems = bank.promptFiles.flatMap(findPromptProblems);
  if (!reportProblems([...bank.problems, ...misshapen, ...promptProblems])) process.exit(1);
  return bank;
}
