import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { formatBlindExample, getExampleDigest, getExampleTicket } from "../../tools/content/example-solve";
import { findSolveProblems } from "../../tools/content/rules/ledgers";
import { blindSheet, compareAnswers, solveDigest } from "../../tools/content/second-solve";
import { liveQuestions, type SourceExample } from "../../tools/content/source";
import { assertProblem, getFirst, loadFiles, loadQuestion, replaceText } from "./support/harness";
import { LESSON_FILE, LESSON_PATH, MATH_FILE, MATH_PATH, READING_FILE, READING_PATH, SAMPLE_FILES } from "./support/samples";

// Pinned, because a change to the ticket or digest would void every recorded solve.
const MATH_TICKET = "m-9001/c0b";
const MATH_DIGEST = "7863767bdcf1";

const loadExamples = (text: string) => getFirst(loadFiles({ [LESSON_PATH]: text }).lessons).examples;

void describe("the blind sheet", () => {
  void test("shows only a question's ticket, stem and choices", () => {
    assert.deepEqual(blindSheet([loadQuestion(MATH_FILE)]).split("\n"), [
      `## ${MATH_TICKET}`,
      "Ines pays `\\$36` for a helmet that is marked `25\\%` off. What was the price before the sale?",
      "A) `\\$9`", "B) `\\$27`", "C) `\\$45`", "D) `\\$48`", "E) `\\$144`",
    ]);
  });

  void test("shows only an example's ticket and problem", () => {
    assert.deepEqual(loadExamples(LESSON_FILE).flatMap((example) => formatBlindExample(example).split("\n")), [
      "## lesson-fractions-1.1/85b",
      "What is `\\frac{2}{3}` of `18` feet?",
      "(Answer with one value in TeX. Keep a percent sign; omit other units.)",
      "## lesson-fractions-1.2/b89",
      "Which part of a fraction is on top?",
      "A) the denominator",
      "B) the numerator",
    ]);
  });

  void test("does not depend on an example's answer", () => {
    const edited = replaceText(LESSON_FILE, "Answer: the numerator", "Answer: the denominator");
    assert.deepEqual(loadExamples(edited).map(formatBlindExample), loadExamples(LESSON_FILE).map(formatBlindExample));
  });

  void test("prints a passage once for all its questions", () => {
    const questions = liveQuestions(loadFiles({ [READING_PATH]: READING_FILE }).questionFiles);
    assert.equal(blindSheet(questions).match(/\[1\] Every spring/g)?.length, 1);
  });

  void test("omits the passage with hidePassages", () => {
    assert.doesNotMatch(blindSheet([loadQuestion(READING_FILE)], { hidePassages: true }), /Every spring/);
  });
});

void describe("a question's response", () => {
  const compareWithMathQuestion = (answers: string) => compareAnswers([loadQuestion(MATH_FILE)], [], answers);

  void test("is recorded when it is the key", () => {
    assert.deepEqual(compareWithMathQuestion(`${MATH_TICKET} D\n`), { agreed: { "m-9001": MATH_DIGEST }, disputes: [] });
  });

  void test("is read despite a byte order mark and CRLF", () => {
    assert.deepEqual(compareWithMathQuestion(`\uFEFF${MATH_TICKET} D\r\n`).agreed, { "m-9001": MATH_DIGEST });
  });

  const disputedAnswers = {
    "another letter": `${MATH_TICKET} A`,
    "no letter": MATH_TICKET,
    "a doubt": `${MATH_TICKET} D C also fits`,
    "a stale ticket": "m-9001/000 D",
    "two conflicting lines": `${MATH_TICKET} A\n${MATH_TICKET} D`,
  };
  for (const [description, answers] of Object.entries(disputedAnswers)) {
    void test(`is disputed with ${description}`, () => {
      const { agreed, disputes } = compareWithMathQuestion(answers);
      assert.deepEqual(agreed, {});
      assert.equal(disputes.length, 1);
    });
  }
});

void describe("an example's response", () => {
  const isAgreed = (example: SourceExample, response: string) =>
    example.id in compareAnswers([], [example], `${getExampleTicket(example)} ${response}`).agreed;

  const valueCases: [answer: string, response: string, expected: boolean][] = [
    ["12", "12", true], ["12", "`12.0`", true], ["12", "13", false], ["12", "", false], ["12", "\\frac{", false],
    ["12", "12 | the wording is unclear", false],
    ["\\frac{3}{4}", "0.75", true], ["1\\frac{1}{2}", "3/2", true], ["\\frac{1}{3}", "0.33", false],
    ["\\$1,250", "1250", true], ["25\\%", "25%", true], ["25\\%", "25", false],
    ["2x + 6", "2(x + 3)", true], ["2x + 6", "2x + 3", false],
    ["x = 5", "5", true], ["5", "x = 5", true], ["x = 5", "x = 6", false], ["x = 5", "y = 5", false],
    ["2x + 3 = 11", "2x + 3 = 12", false],
    ["x > 3", "x > 6/2", true], ["x > 3", "x \\ge 3", false],
    ["(2, -3)", "(2,-3)", true], ["(2, -3)", "(-3, 2)", false],
    ["\\angle B", "\\angle B", true], ["\\angle B", "\\angle C", false],
  ];
  for (const [answer, response, expected] of valueCases) {
    void test(`"${response}" ${expected ? "agrees" : "disagrees"} with ${answer}`, () => {
      const example = getFirst(loadExamples(replaceText(LESSON_FILE, "Answer: `12`", `Answer: \`${answer}\``)));
      assert.equal(isAgreed(example, response), expected);
    });
  }

  for (const [response, expected] of Object.entries({ B: true, A: false, "B | A also fits": false })) {
    void test(`"${response}" ${expected ? "agrees" : "disagrees"} with the second option`, () => {
      assert.equal(isAgreed(getFirst(loadExamples(LESSON_FILE).slice(1)), response), expected);
    });
  }
});

void describe("second-solve", () => {
  const bank = loadFiles(SAMPLE_FILES);
  const solves = Object.fromEntries([
    ...liveQuestions(bank.questionFiles).map((question) => [question.id, solveDigest(question)] as const),
    ...getFirst(bank.lessons).examples.map((example) => [example.id, getExampleDigest(example)] as const),
  ]);
  const checkEdit = (filePath: keyof typeof SAMPLE_FILES, search: string, replacement: string) =>
    findSolveProblems(loadFiles({ [filePath]: replaceText(SAMPLE_FILES[filePath], search, replacement) }), solves);

  void test("accepts a solved bank", () => assert.deepEqual(findSolveProblems(bank, solves), []));

  void test("rejects an unsolved question", () => assertProblem(findSolveProblems(bank, {}), /second-solve m-9001/));

  void test("rejects an unsolved example", () => assertProblem(findSolveProblems(bank, {}), /second-solve lesson-fractions-1\.2/));

  void test("editing a step keeps the solve", () => assert.deepEqual(checkEdit(MATH_PATH, "She pays", "Ines pays"), []));

  const edits: [description: string, filePath: keyof typeof SAMPLE_FILES, search: string, replacement: string, expected: RegExp][] = [
    ["a stem", MATH_PATH, "helmet", "jacket", /m-9001/],
    ["a choice", MATH_PATH, "$144", "$150", /m-9001/],
    ["a key", MATH_PATH, "[x] `\\$48`\n- [ ]", "[ ] `\\$48`\n- [x]", /m-9001/],
    ["a passage", READING_PATH, "Every spring", "Every fall", /m-9014/],
    ["an example's problem", LESSON_PATH, "`18` feet", "`18` yards", /lesson-fractions-1\.1/],
    ["an example's answer", LESSON_PATH, "Answer: `12`", "Answer: `13`", /lesson-fractions-1\.1/],
  ];
  for (const [description, filePath, search, replacement, expected] of edits) {
    void test(`editing ${description} voids the solve`, () => assertProblem(checkEdit(filePath, search, replacement), expected));
  }
});
