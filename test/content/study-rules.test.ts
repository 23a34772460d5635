import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { checkFile, testSample } from "./support/harness";
import { CARD_FILE, LESSON_BODY, LESSON_FILE, LESSON_PATH, PROMPT_FILE, ROOT_FILE, VALUE_EXAMPLE } from "./support/samples";

void describe("lessons", () => {
  testSample(LESSON_FILE, [
    ["a title over 48 characters", "Parts of a whole", "a".repeat(49), /shape front matter: title/],
    ["both a skill and a group", "levels:", "group: strategy\nlevels:", /shape .*either "skill" or "group"/],
    ["neither a skill nor a group", "skill: fractions\n", "", /shape .*either "skill" or "group"/],
    ["a file name of another skill", "skill: fractions", "skill: ratios", /lessons .*must be ratios-N.md/],
    ["a level that lacks the skill", "skill: fractions", "skill: units", /lessons .*only at the middle level/],
    ["too few words", LESSON_BODY, "Short.", /lessons has \d\d words, and needs 350 to 800/],
    ["too many words", LESSON_BODY, "word ".repeat(800), /lessons has 8\d\d words/],
    ["a body that starts with a heading", LESSON_BODY, `### Parts\n\n${LESSON_BODY}`, /lessons .*start with a paragraph/],
    ["an unknown part", "## Example", "## Practice", /shape .*only an Example or the final Recap/],
    ["one example", VALUE_EXAMPLE, "", /lessons has 1 examples/],
    ["four examples", VALUE_EXAMPLE, VALUE_EXAMPLE.repeat(3), /lessons has 4 examples/],
    ["an example with one step", "\n2. Two thirds", " Two thirds", /lessons .*at least two steps/],
    ["a missing answer", "Answer: `12` feet\n", "", /shape .*"Answer:" line/],
    ["an answer outside backticks", "Answer: `12`", "Answer: 12", /lessons .*one math span/],
    ["an answer with two math spans", "Answer: `12`", "Answer: `12` or `6`", /lessons .*one math span/],
    ["an answer that is not an option", "Answer: the numerator", "Answer: numerator", /lessons .*exact text of an option/],
    ["equal options", "- the denominator", "- the numerator", /lessons .*are the same/],
    ["a numeric answer without a check", "```check\nn1 * n2\n```", "", /lessons .*needs a check/],
    ["an answer that differs from the check", "Answer: `12`", "Answer: `13`", /lessons .*12, does not fit/],
    ["a check that restates the answer", "n1 * n2", "12", /lessons .*only restates/],
    ["false arithmetic in the body", "2 = 3", "2 = 4", /lessons .*2 = 4` is not true/],
    ["false arithmetic in a step", "3 = 6", "3 = 5", /lessons .*3 = 5` is not true/],
    ["false arithmetic in the recap", "4 = 8", "4 = 9", /lessons .*4 = 9` is not true/],
    ["a missing recap", "## Recap", "### Recap", /shape .*must end with a "## Recap"/],
    ["a recap of three items", "- Divide", "- Read.\n- Divide", /lessons .*two items/],
    ["a glyph that the fonts lack", "Half of", "⅓ of", /lessons the fonts have no "⅓"/],
    ["a misspelling", "Half of", "Hallf of", /spelling "Hallf"/],
  ], LESSON_PATH);
});

void describe("word cards", () => {
  testSample(CARD_FILE, [
    ["an unknown deck", "cards: middle", "cards: lower", /shape front matter: cards/],
    ["another header", "Definition", "Meaning", /shape the table header/],
    ["an empty cell", "to be slow to leave", "", /shape .*four non-empty cells/],
    ["a fifth cell", "show. |", "show. | extra |", /shape .*four non-empty cells/],
    ["a row separated from the table", "| abrupt", "\n| abrupt", /shape .*nothing after it/],
    ["markup", "lingered", "*lingered*", /shape expected plain text/],
    ["a repeated term", "| abrupt |", "| linger |", /shape middle-linger is already used/],
    ["a capitalized term", "| abrupt |", "| Abrupt |", /cards .*lowercase/],
    ["a root's kind", "| verb |", "| prefix |", /cards .*"prefix" is not one of noun/],
    ["an example without the word", "lingered", "stayed", /cards .*does not contain "linger"/],
    ["the word only inside another word", "lingered", "malingered", /cards .*does not contain "linger"/],
    ["a glyph that the fonts lack", "show.", "show ★", /cards .*the fonts have no/],
    ["a misspelling", "sudden", "suddden", /spelling "suddden"/],
  ]);

  for (const [term, form] of Object.entries({ amble: "ambling", defy: "defied", vie: "vying", shun: "shunned", mimic: "mimicked" })) {
    void test(`accepts "${form}" as a form of "${term}"`, async () => {
      assert.deepEqual(await checkFile(`${CARD_FILE}| ${term} | verb | an action | It was ${form}. |\n`), []);
    });
  }
});

void describe("root cards", () => {
  testSample(ROOT_FILE, [["a word's kind", "| prefix |", "| verb |", /cards .*"verb" is not one of root/]]);
});

void describe("prompts", () => {
  testSample(PROMPT_FILE, [
    ["an id of the other level", "m-w01", "u-w01", /shape .*not a prompt id of this level/],
    ["a repeated id", "m-w02", "m-w01", /shape m-w01 is already used/],
    ["an unknown label", "free: true", "paid: true", /shape labels/],
    ["an unknown kind", "- story:", "- poem:", /shape a prompt is one line/],
    ["a kind of the other level", "- story:", "- general:", /prompts .*needs story \+ personal/],
    ["a single prompt", "- story: The note would not lie flat.\n", "", /prompts m-w01: has personal,/],
    ["a glyph that the fonts lack", "goat", "goat ★", /prompts .*the fonts have no/],
    ["a misspelling", "friend", "freind", /spelling "freind"/],
  ]);
});
