import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { assertProblem, checkFile, replaceText, testSample } from "./support/harness";
import { ANALOGY_FILE, FIGURE_BLOCK, MATH_FILE, POEM_FILE, READING_FILE, SECOND_PARAGRAPH, SYNONYM_FILE } from "./support/samples";

const CHECK = "n1 / (1 - n2)";

/** The first of `choices` is the key. */
function createMathFile(stem: string, [key, ...distractors]: string[], check: string): string {
  const choiceLines = [`- [x] \`${key}\``, ...distractors.map((choice) => `- [ ] \`${choice}\`\n  - A mistake.`)];
  const header = "---\nlevel: upper\n---\n\n## u-9001\n\nskill: equations, difficulty: 3";
  return [header, stem, choiceLines.join("\n"), "1. First.\n2. Second.", "```check\n" + check + "\n```"].join("\n\n");
}

void describe("shape", () => {
  testSample(MATH_FILE, [
    ["four choices", "- [ ] `\\$9`\n  - This is a quarter of the sale price.\n", "", /shape .*has 4 choices, and needs 5/],
    ["no key", "[x]", "[ ]", /shape .*has 0 choices marked/],
    ["two keys", "[ ]", "[x]", /shape .*has 2 choices marked/],
    ["a wrong choice without a note", "  - This is a quarter of the sale price.\n", "", /shape .*has no note/],
    ["a note on the key", "`\\$48`\n", "`\\$48`\n  - Right.\n", /shape .*the key takes no note/],
    ["a single step", "\n2. One", " One", /shape .*at least two steps/],
    ["a choice letter in a step", "She pays", "In choice B she pays", /shape .*no choice letters/],
    ['"none of the above"', "`\\$144`", "none of the above", /shape .*none of the above/],
    ["a skill of the other level", "percents", "quadratics", /shape .*not tested at this level/],
    ["a reading skill without a passage", "percents", "tone", /shape .*file with a passage/],
    ["sorted choices that reveal the key", "What was the price before the sale?", "Which is greatest?", /shape .*order: shuffled/],
    ["a glyph that the fonts lack", "helmet", "helmet ★", /shape .*the fonts have no "★"/],
    ["TeX outside backticks", "helmet", "\\frac helmet", /shape .*shown as typed/],
  ]);
});

void describe("equal-choices", () => {
  testSample(MATH_FILE, [
    ["equal text", "`\\$9`", "`\\$27`", /equal-choices .*are the same/],
    ["equal values", "`\\$9`", "`\\frac{54}{2}`", /equal-choices .*are the same/],
  ]);
});

void describe("computed-key", () => {
  testSample(MATH_FILE, [
    ["a key that differs from the check", "`\\$48`", "`\\$50`", /computed-key .*48, does not fit the key/],
    ["a check that selects a wrong choice", CHECK, "n1 * (1 + n2)", /computed-key .*fits the wrong choice/],
    ["a stem edited without its key", "`\\$36`", "`\\$30`", /computed-key .*40, does not fit the key/],
    ["a reference to a missing span", CHECK, "n1 / n3", /computed-key .*has no n3/],
    ["false arithmetic in a step", "3 = 12", "3 = 13", /computed-key .*is not true/],
  ]);

  for (const check of ["48", "4 * 12", "choice == 48", "48 == choice"]) {
    void test(`rejects the check ${check}, which restates the key`, async () => {
      assertProblem(await checkFile(replaceText(MATH_FILE, CHECK, check)), /computed-key .*only restates the key/);
    });
  }
});

void describe("computed-key with a condition", () => {
  testSample(createMathFile("Which is prime?", ["23", "21", "25", "27", "33"], "isPrime(choice)"), [
    ["a second choice that meets it", "`27`", "`29`", /computed-key .*fits the wrong choice `29`/],
  ]);
});

void describe("computed-key with algebra", () => {
  testSample(createMathFile("Simplify `2(x + 3)`.", ["2x + 6", "2x + 3", "x + 6", "6x", "2x + 5"], "n1"), [
    ["a key that is not equivalent", "2x + 6", "2x + 7", /computed-key .*does not fit the key/],
  ]);
});

void describe("computed-key with an inequality", () => {
  testSample(createMathFile("Solve `2x > 6`.", ["x > 3", "x < 3", "x > 4", "x > 12", "x < 4"], "n1"), [
    ["a key that differs only at the boundary", "x > 3", "x \\ge 3", /computed-key .*does not fit the key/],
  ]);
});

void describe("computed-key with a table", () => {
  const stem = "| Day | Laps |\n| --- | --- |\n| Monday | 4 |\n| Friday | 7 |\n\nHow many laps in all?";
  testSample(createMathFile(stem, ["11", "3", "4", "7", "28"], "sum(col(2))"), [
    ["a cell edited without its key", "| 7 |", "| 8 |", /computed-key .*12, does not fit the key/],
  ]);
});

void describe("a question with a figure", () => {
  testSample(createMathFile(`${FIGURE_BLOCK}\n\nWhat is the area?`, ["24", "10", "14", "28", "48"], "f1 * f2 / 2"), [
    ["a label that contradicts the drawing", "BC: 6 cm", "BC: 16 cm", /shape .*figure: /],
    ["labels edited without the key", "AB: 8 cm, BC: 6 cm", "AB: 4 cm, BC: 3 cm", /computed-key .*6, does not fit the key/],
  ]);
});

void describe("synonyms", () => {
  testSample(SYNONYM_FILE, [
    ["a lowercase stem", "LINGER", "linger", /shape .*one word in capitals/],
    ["a key that the thesaurus does not link", "remain", "purple", /synonyms .*does not link linger/],
    ["a wrong choice that the thesaurus links", "] hurry", "] loiter", /synonyms .*wrong choice loiter/],
    ["an exception without a reason", "to leave.\n", "to leave.\n\n```thesaurus\nhurry: no\n```\n", /shape .*give the reason/],
  ]);

  void test("accepts a linked wrong choice that has an exception", async () => {
    const exception = "\n```thesaurus\nloiter: linked only through a loose chain\n```\n";
    assert.deepEqual(await checkFile(replaceText(SYNONYM_FILE, "] hurry", "] loiter") + exception), []);
  });
});

void describe("analogies", () => {
  testSample(ANALOGY_FILE, [["a stem in another form", "Chisel is to sculptor as", "Chisel, sculptor", /shape .*A is to B as/]]);
});

void describe("passages and citations in prose", () => {
  testSample(READING_FILE, [
    ["a short passage", SECOND_PARAGRAPH, "It ends.", /passages has 13 words, and needs 250 to 350/],
    ["a long passage", SECOND_PARAGRAPH, `${SECOND_PARAGRAPH} ${SECOND_PARAGRAPH}`, /passages has 517 words/],
    ["three live questions", "difficulty: 2", "difficulty: 2, retired: true", /passages has 3 questions/],
    ["a list in a passage", "Every spring", "- Every spring", /passages .*only paragraphs/],
    ["a missing paragraph", "Reread paragraph 1", "Reread paragraph 3", /citations .*has no paragraph 3/],
    ["a line citation", "Reread paragraph 1", "Reread line 1", /citations .*has no line 1/],
    ["steps without a citation", "Reread paragraph 1", "Reread it", /citations .*must cite/],
    ["a quotation from another paragraph", "In paragraph 1", "In paragraph 2", /citations .*is not in paragraph 2/],
  ]);

  void test("reports a reading grade out of range as a warning", async () => {
    const problems = await checkFile(replaceText(READING_FILE, SECOND_PARAGRAPH, "The cat sat. ".repeat(85)));
    assert.deepEqual(problems.map(({ rule, warning }) => ({ rule, warning })), [{ rule: "passages", warning: true }]);
  });
});

void describe("passages and citations in verse", () => {
  testSample(POEM_FILE, [
    ["a poem under 60 words", "carries sand", "carries", /passages has 59 words/],
    ["a missing line", "Reread line 1", "Reread line 13", /citations .*has no line 13/],
  ]);
});

void describe("spelling", () => {
  testSample(MATH_FILE, [
    ["a misspelling", "helmet", "helmmet", /spelling "helmmet"/],
    ["a British spelling", "helmet", "colourful helmet", /spelling "colourful"/],
  ]);

  void test("accepts a word listed in the front matter", async () => {
    assert.deepEqual(await checkFile(MATH_FILE.replaceAll("Ines", "Zorblina")), []);
  });
});
