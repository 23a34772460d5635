import path from "node:path";
import type { Span } from "@/catalog/rich-text";
import { SKILLS } from "@/catalog/topics";
import { numberOf, orNoValue } from "../math/evaluate";
import { expressionOfSpans } from "../math/expression";
import { isMath, linesOf, plainSpans } from "../plain-text";
import { problemAt, type Problem } from "../problem";
import { getAnswerIndex, type LessonFile, type SourceChoice, type SourceExample } from "../source";
import { computedKeyFaults } from "./computed-key";
import { drawableFaults } from "./drawable";
import { equalChoiceFaults } from "./equal-choices";
import { equalityFaults } from "./equalities";
import { faultsWhere } from "./shape";

const MIN_WORD_COUNT = 350;
const MAX_WORD_COUNT = 800;

const isPlainNumber = (spans: Span[]): boolean => orNoValue(() => numberOf(expressionOfSpans(spans))) !== null;

function findAnswerFaults(example: SourceExample): string[] {
  const { answer, options } = example;
  if (options.length > 0) {
    return faultsWhere([getAnswerIndex(example) < 0, `the answer "${plainSpans(answer)}" is not the exact text of an option in the bullet list that ends the problem`]);
  }
  const isOneLeadingMathSpan = answer.findLastIndex(isMath) === 0;
  return faultsWhere([!isOneLeadingMathSpan, "the answer must be one math span (units may follow), unless the problem ends with a bullet list of options"]);
}

/** Lets the question rules judge an example. Without options, the answer is the only choice. */
function getChoices(example: SourceExample): SourceChoice[] {
  if (example.options.length === 0) return [{ spans: example.answer, note: [], isKey: true }];
  return example.options.map((spans, index) => ({ spans, note: [], isKey: index === getAnswerIndex(example) }));
}

function findExampleFaults(example: SourceExample): string[] {
  const { problem, steps, answer, check } = example;
  const choices = getChoices(example);
  const answerFaults = findAnswerFaults(example);
  return [
    ...faultsWhere(
      [steps.length < 2, "an example needs at least two steps"],
      [check === null && isPlainNumber(answer), "an example with a numeric answer needs a check block"],
    ),
    ...(answerFaults.length > 0 ? answerFaults : computedKeyFaults({ stem: problem, choices, check })),
    ...equalChoiceFaults({ choices }),
    ...drawableFaults(problem, [...steps, answer]),
    ...equalityFaults(steps),
  ];
}

function findLessonFaults({ file, groupId, skillId, levels, wordCount, body, examples, recap }: LessonFile): string[] {
  const namePrefix = skillId ?? groupId;
  const onlyLevel = skillId && SKILLS[skillId].onlyAt;
  const [recapList] = recap;
  const isRecapValid = recap.length === 1 && recapList?.kind === "list" && !recapList.ordered && recapList.items.length === 2;
  return [
    ...faultsWhere(
      [!new RegExp(`^${namePrefix}-\\d+$`).test(path.parse(file).name), `the file name must be ${namePrefix}-N.md`],
      [onlyLevel && levels.some((level) => level !== onlyLevel), `${skillId} is tested only at the ${onlyLevel} level`],
      [wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT, `has ${wordCount} words, and needs ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT}`],
      [body[0]?.kind !== "paragraph", "the body must start with a paragraph, which is the lesson's preview"],
      [examples.length < 2 || examples.length > 3, `has ${examples.length} examples, and needs 2 or 3`],
      [!isRecapValid, "the recap must be one bullet list of two items"],
    ),
    ...drawableFaults([...body, ...recap]),
    ...equalityFaults(linesOf([...body, ...recap])),
  ];
}

export const findLessonProblems = (lesson: LessonFile): Problem[] => [
  ...findLessonFaults(lesson).map((fault) => problemAt(lesson, "lessons", fault)),
  ...lesson.examples.flatMap((example) => findExampleFaults(example).map((fault) => problemAt(example, "lessons", fault))),
];
