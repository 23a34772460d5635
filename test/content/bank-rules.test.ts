import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { STRATEGY_LESSON_IDS } from "@/catalog/topics";
import type { Problem } from "../../tools/content/problem";
import { findCoverageProblems } from "../../tools/content/rules/coverage";
import { formProblems } from "../../tools/content/rules/forms";
import type { LessonFile, SourceQuestion, Sources } from "../../tools/content/source";
import { createCompleteBank } from "./support/complete-bank";
import { assertProblem, getFirst } from "./support/harness";

type Mutation = (bank: Sources) => unknown;

const findFile = (bank: Sources, pathPart: string) => getFirst(bank.questionFiles.filter(({ file }) => file.includes(pathPart)));

const removeFiles = (pattern: RegExp): Mutation => (bank) => {
  bank.questionFiles = bank.questionFiles.filter(({ file }) => !pattern.test(file));
};

/** Generated ids are `<level>/<directory>/<file name>/<index>`. */
const editQuestions = (idPattern: RegExp, changes: Partial<SourceQuestion>): Mutation => (bank) => {
  for (const question of bank.questionFiles.flatMap((file) => file.questions)) {
    if (idPattern.test(question.id)) Object.assign(question, changes);
  }
};

const editLessons = (isTarget: (lesson: LessonFile, index: number) => boolean, changes: Partial<LessonFile>): Mutation => (bank) => {
  for (const lesson of bank.lessons.filter(isTarget)) Object.assign(lesson, changes);
};

function testBankRule(findProblems: (bank: Sources) => Problem[], faults: [description: string, mutate: Mutation, expected: RegExp][]) {
  void test("accepts a complete bank", () => assert.deepEqual(findProblems(createCompleteBank()), []));
  for (const [description, mutate, expected] of faults) {
    void test(`rejects ${description}`, () => {
      const bank = createCompleteBank();
      mutate(bank);
      assertProblem(findProblems(bank), expected);
    });
  }
}

void describe("forms", () => {
  testBankRule((bank) => formProblems(bank.questionFiles), [
    ["a missing section", removeFiles(/test-1\/quant-2/), /forms middle-test-1: has quant 25 in 30, reading 40 in 40, verbal 60 in 30, and needs/],
    ["a short section", editQuestions(/test-1\/quant-1\/0$/, { retired: true }), /has quant 24 in 29/],
    ["another topic mix", editQuestions(/test-1\/quant-1\/0$/, { skill: "graphs" }), /has 21 questions on numbers, and needs 22/],
    ["falling difficulty", editQuestions(/test-1\/synonyms\/0$/, { difficulty: 2 }), /synonyms\/1 is easier/],
    ["a section without difficulty 5", editQuestions(/test-1\/analogies/, { difficulty: 4 }), /must end at difficulty 5/],
    ["a missing genre", removeFiles(/test-1\/reading-3/), /has no science passage/],
    ["six passages", removeFiles(/test-1\/reading-[78]/), /has 6 passages/],
    ["an uneven diagnostic", removeFiles(/diagnostic\/synonyms/), /diagnostic: has 0 questions on synonyms/],
    ["a short mini test", removeFiles(/mini-2\/reading-1/), /mini-2: has 25 questions, and needs 30/],
    ["a short drill", editQuestions(/pool\/ratios-1\/[012]$/, { retired: true }), /ratios-1: has 7 questions/],
    ["a file in no form", (bank) => Object.assign(findFile(bank, "pool/ratios-1"), { file: "content/middle/pool/other.md" }), /in no test or drill/],
  ]);
});

void describe("coverage", () => {
  const isPacingLesson = (lesson: LessonFile) => lesson.id === STRATEGY_LESSON_IDS.pacing;
  testBankRule(findCoverageProblems, [
    ["1,349 live questions", editQuestions(/pool\/ratios-1\/0$/, { retired: true }), /coverage has 1349 questions, and needs at least 1350/],
    ["59 passages", removeFiles(/(test-1|diagnostic)\/reading/), /has 59 passages/],
    ["no diagnostic", removeFiles(/diagnostic/), /has 0 diagnostics/],
    ["four full tests", removeFiles(/upper\/test-5/), /has 4 full tests/],
    ["three mini tests", removeFiles(/upper\/mini-4/), /has 3 mini tests/],
    ["a skill without a drill", removeFiles(/upper\/pool\/triangles/), /has no drill for triangles/],
    ["a pool topic without a difficulty", editQuestions(/pool\/(graphs|averages|probability)-1\/[89]$/, { difficulty: 4 }), /no data question of difficulty 5/],
    ["77 lessons", (bank) => bank.lessons.pop(), /has 77 lessons,/],
    ["24 lessons with a figure", editLessons((_, index) => index >= 24, { body: [] }), /has 24 lessons with a figure/],
    ["a skill taught at only one level", editLessons((lesson) => lesson.skillId === "tone", { levels: ["upper"] }), /has no lesson for tone/],
    ["a topic without a free lesson", editLessons((lesson) => lesson.groupId === "data", { free: false }), /has no free lesson in data/],
    ["a missing strategy lesson", editLessons(isPacingLesson, { id: "lesson-other" }), /must exist and be free/],
    ["a paid strategy lesson", editLessons(isPacingLesson, { free: false }), /must exist and be free/],
    ["499 word cards", (bank) => getFirst(bank.cardFiles).cards.pop(), /has 499 word cards/],
    ["a synonym stem without a card", (bank) => getFirst(bank.cardFiles).cards.shift(), /has no card for "linger"/],
    ["79 root cards", (bank) => bank.cardFiles.at(-1)?.cards.pop(), /has 79 root cards/],
    ["19 prompt pairs", (bank) => getFirst(bank.promptFiles).pairs.pop(), /has 19 prompt pairs/],
    ["one free prompt pair", (bank) => getFirst(bank.promptFiles).pairs.shift(), /has 1 free prompt pairs/],
  ]);
});
