import assert from "node:assert/strict";
import { describe, test } from "node:test";
import type { RichText } from "@/catalog/rich-text";
import { balanceProblems } from "../../tools/content/rules/balance";
import { cloneProblems } from "../../tools/content/rules/clones";
import type { SourceQuestion } from "../../tools/content/source";
import { createList } from "./support/complete-bank";
import { assertProblem, loadQuestion, replaceText } from "./support/harness";
import { ANALOGY_FILE, MATH_FILE, READING_FILE, SYNONYM_FILE } from "./support/samples";

const mathQuestion = loadQuestion(MATH_FILE);
const synonymQuestion = loadQuestion(SYNONYM_FILE);
const analogyQuestion = loadQuestion(ANALOGY_FILE);
const TABLE_STEM: RichText = [{ kind: "table", rows: [] }];

const createChoices = (keyIndex: number, keyText = "same") =>
  createList(5, (index) => ({ spans: [index === keyIndex ? keyText : "same"], note: [], isKey: index === keyIndex }));

/** 200 balanced copies of `base`, of which the first `changedCount` take `changes`. */
const createSection = (base: SourceQuestion, changedCount: number, changes: Partial<SourceQuestion>): SourceQuestion[] =>
  createList(200, (index) => ({ ...base, stem: TABLE_STEM, choices: createChoices(index % 5), ...(index < changedCount && changes) }));

const SHARE_LIMITS: [description: string, base: SourceQuestion, maxChangedCount: number, changes: Partial<SourceQuestion>, expected: RegExp][] = [
  ["key-position", mathQuestion, 13, { choices: createChoices(0) }, /key-position middle quant: key A 25.5%/],
  ["computed-key share", mathQuestion, 30, { check: null }, /computed-key .*84.5%/],
  ["figures", mathQuestion, 160, { stem: mathQuestion.stem }, /figures .*19.5%/],
  ["key-length, longest", synonymQuestion, 52, { choices: createChoices(0, "longest") }, /key-length .*key longest 26.5%/],
  ["key-length, shortest", synonymQuestion, 52, { choices: createChoices(0, "a") }, /key-length .*key shortest 26.5%/],
];

for (const [description, base, maxChangedCount, changes, expected] of SHARE_LIMITS) {
  void describe(description, () => {
    void test("accepts a share at the limit", () => {
      const problems = balanceProblems(createSection(base, maxChangedCount, changes));
      assert.deepEqual(problems.filter((problem) => description.startsWith(problem.rule)), []);
    });

    void test("rejects a share past the limit", () => {
      assertProblem(balanceProblems(createSection(base, maxChangedCount + 1, changes)), expected);
    });
  });
}

void test("shares are not enforced below 200 questions", () => {
  assert.deepEqual(balanceProblems(createList(199, () => mathQuestion)), []);
});

void describe("clones", () => {
  const readingQuestion = loadQuestion(READING_FILE);

  void test("accepts distinct questions", () => {
    const otherMathQuestion = loadQuestion(MATH_FILE.replace(/Ines pays.*/, "A tank holds `60` gallons. How many quarts fill it?"));
    assert.deepEqual(cloneProblems([mathQuestion, otherMathQuestion, synonymQuestion, analogyQuestion]), []);
  });

  void test("rejects a math stem with only a new name and number", () => {
    const clone = loadQuestion(replaceText(MATH_FILE, "Ines pays `\\$36`", "Omar pays `\\$60`"));
    assertProblem(cloneProblems([mathQuestion, clone]), /clones .*the stem reads like/);
  });

  void test("rejects a repeated synonym stem", () => {
    const clone = loadQuestion(replaceText(SYNONYM_FILE, "remain", "stay"));
    assertProblem(cloneProblems([synonymQuestion, clone]), /clones .*the word LINGER/);
  });

  void test("rejects an analogy pair repeated in reverse", () => {
    const clone = loadQuestion(replaceText(ANALOGY_FILE, "Chisel is to sculptor", "Sculptor is to chisel"));
    assertProblem(cloneProblems([analogyQuestion, clone]), /clones .*pair "chisel, sculptor"/);
  });

  void test("accepts a sentence used three times", () => {
    assert.deepEqual(cloneProblems(createList(3, () => readingQuestion)), []);
  });

  void test("rejects a sentence used four times", () => {
    assertProblem(cloneProblems(createList(4, () => readingQuestion)), /clones .*the stock text/);
  });
});
