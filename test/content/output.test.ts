import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createCatalog } from "@/catalog/catalog";
import { getContentCounts } from "@/catalog/content-counts";
import { packShard } from "@/catalog/shard-packing";
import { compileBank } from "../../tools/content/compile";
import { exportBank } from "../../tools/content/export-bank";
import { plainSpans } from "../../tools/content/plain-text";
import { getFirst, loadFiles, loadQuestion, replaceText, type SourceFiles } from "./support/harness";
import { CARD_FILE, LESSON_BODY, LESSON_FILE, LESSON_PATH, MATH_FILE, MATH_PATH, READING_FILE, READING_PATH, SAMPLE_FILES } from "./support/samples";

function compileCatalog(files: SourceFiles) {
  const { index, shards } = compileBank(loadFiles(files));
  const packedShards = new Map([...shards].map(([id, shard]) => [id, packShard(shard)]));
  return createCatalog({ index, getPackedShard: (shardId) => packedShards.get(shardId) });
}

const catalog = compileCatalog(SAMPLE_FILES);

void describe("choice order", () => {
  const loadChoiceNumbers = (text: string) => loadQuestion(text).choices.map((choice) => Number(plainSpans(choice.spans).replace(/\D/g, "")));

  void test("numeric choices are sorted", () => assert.deepEqual(loadChoiceNumbers(MATH_FILE), [9, 27, 45, 48, 144]));

  void test("order: written keeps the source order", () => {
    assert.deepEqual(loadChoiceNumbers(replaceText(MATH_FILE, "difficulty: 3", "difficulty: 3, order: written")), [27, 48, 9, 45, 144]);
  });

  void test("the key and notes follow their choices", () => {
    const question = catalog.question("m-9001");
    assert.equal(question?.correctIndex, 3);
    assert.deepEqual(question.notes[0], ["This is a quarter of the sale price."]);
  });
});

void describe("compiled lessons", () => {
  void test("are ordered strategy, skills in teaching order, then writing", () => {
    const createLesson = (field: string) => replaceText(LESSON_FILE, "skill: fractions", field);
    const lessons = compileCatalog({
      "lessons/angles-1.md": createLesson("skill: angles"),
      "lessons/fractions-1.md": LESSON_FILE,
      "lessons/strategy-10.md": createLesson("group: strategy"),
      "lessons/strategy-2.md": createLesson("group: strategy"),
      "lessons/writing-1.md": createLesson("group: writing"),
    }).lessons("middle");
    assert.deepEqual(lessons.map(({ id, groupId }) => [id, groupId]), [
      ["lesson-strategy-2", "strategy"], ["lesson-strategy-10", "strategy"], ["lesson-fractions-1", "numbers"], ["lesson-angles-1", "geometry"], ["lesson-writing-1", "writing"],
    ]);
  });

  void test("take at most 10 minutes", () => {
    const longLesson = replaceText(LESSON_FILE, LESSON_BODY, "word ".repeat(2000));
    assert.equal(compileCatalog({ [LESSON_PATH]: longLesson }).lesson("lesson-fractions-1")?.minutes, 10);
  });

  void test("include each example's answer", () => {
    const { examples } = catalog.lessonText("lesson-fractions-1");
    assert.deepEqual(examples.map((example) => plainSpans(example.answer)), ["`12` feet", "the numerator"]);
  });

  void test("include the recap", () => {
    assert.match(JSON.stringify(catalog.lessonText("lesson-fractions-1").recap), /Divide by the bottom number/);
  });
});

void describe("compiled cards and prompts", () => {
  const getCardIds = (cards: { id: string }[]) => cards.map((card) => card.id);

  void test("a deck is the level's words in written order, then the roots", () => {
    assert.deepEqual(getCardIds(catalog.getFlashcards("middle")), ["middle-linger", "middle-abrupt", "root-mis-"]);
    assert.deepEqual(getCardIds(catalog.getFlashcards("upper")), ["root-mis-"]);
  });

  void test("a card links to the synonym question for its word", () => {
    assert.deepEqual(getFirst(catalog.getFlashcards("middle")), {
      id: "middle-linger", kind: "word", term: "linger", category: "verb", definition: "to be slow to leave", example: "We lingered after the show.", questionId: "m-9002",
    });
  });

  void test("a card does not link to a question of the other level", () => {
    const files = { ...SAMPLE_FILES, "upper/words/1.md": replaceText(CARD_FILE, "middle", "upper") };
    assert.equal(getFirst(compileCatalog(files).getFlashcards("upper")).questionId, null);
  });

  void test("a prompt pair has its id, free flag and prompts", () => {
    assert.deepEqual(getFirst(catalog.getPromptPairs("middle")), {
      id: "m-w01", free: true,
      prompts: [{ kind: "story", text: "The note would not lie flat." }, { kind: "personal", text: "What did you change your mind about this year?" }],
    });
  });

  void test("both shards exist without source files", () => {
    const questionCatalog = compileCatalog({ [MATH_PATH]: MATH_FILE });
    assert.deepEqual(questionCatalog.getFlashcards("upper"), []);
    assert.deepEqual(questionCatalog.getPromptPairs("upper"), []);
  });
});

void describe("a retired question", () => {
  const retiredMathFiles = { [MATH_PATH]: replaceText(MATH_FILE, "difficulty: 3", "difficulty: 3, retired: true") };

  void test("is left out of the question count", () => {
    const files = { [READING_PATH]: replaceText(READING_FILE, "difficulty: 2", "difficulty: 2, retired: true") };
    assert.equal(getContentCounts(compileCatalog(files), "middle").questionCount, 3);
  });

  void test("leaves no empty form behind", () => assert.deepEqual(compileCatalog(retiredMathFiles).forms("middle"), []));

  void test("can still be opened for stored answers", () => assert.equal(compileCatalog(retiredMathFiles).question("m-9001")?.correctIndex, 3));

  void test("is left out of the export", () => assert.deepEqual(exportBank(loadFiles(retiredMathFiles), { blind: false }).questions, []));
});

void describe("the export", () => {
  const bank = loadFiles({ [MATH_PATH]: MATH_FILE, [LESSON_PATH]: LESSON_FILE });
  const fullExport = exportBank(bank, { blind: false });
  const blindExport = exportBank(bank, { blind: true });

  void test("gives a lesson its topicId", () => assert.equal(getFirst(fullExport.lessons).topicId, "numbers"));

  const solutionPatterns = {
    "a key": /correctIndex/,
    "a step": /One fourth/,
    "a note": /a second time/,
    "an example's step": /One third/,
    "an example's answer": /`12` feet/,
    "a recap": /Divide by the bottom/,
  };
  for (const [description, pattern] of Object.entries(solutionPatterns)) {
    void test(`includes ${description} unless it is blind`, () => {
      assert.match(JSON.stringify(fullExport), pattern);
      assert.doesNotMatch(JSON.stringify(blindExport), pattern);
    });
  }
});
