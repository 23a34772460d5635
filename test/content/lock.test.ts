import assert from "node:assert/strict";
import { test } from "node:test";
import { plainSpans } from "../../tools/content/plain-text";
import { extendLock, findLockProblems } from "../../tools/content/rules/ledgers";
import { liveQuestions } from "../../tools/content/source";
import { assertProblem, getFirst, loadFiles, replaceText, type SourceFiles } from "./support/harness";
import { CARD_FILE, LESSON_PATH, MATH_FILE, MATH_PATH, SAMPLE_FILES, SYNONYM_FILE } from "./support/samples";

const lock = extendLock(loadFiles(SAMPLE_FILES), {});
const CHANGED_CHOICE = { [MATH_PATH]: replaceText(MATH_FILE, "$144", "$150") };

const checkLock = (changedFiles: SourceFiles) => findLockProblems(loadFiles({ ...SAMPLE_FILES, ...changedFiles }, lock), lock);

void test("accepts an unchanged bank", () => assert.deepEqual(checkLock({}), []));

void test("accepts a retired question", () => {
  assert.deepEqual(checkLock({ [MATH_PATH]: replaceText(MATH_FILE, "difficulty: 3", "difficulty: 3, retired: true") }), []);
});

void test("accepts an edited definition", () => {
  assert.deepEqual(checkLock({ "middle/words/1.md": replaceText(CARD_FILE, "sudden", "quick") }), []);
});

void test("rejects a changed choice", () => {
  assertProblem(checkLock(CHANGED_CHOICE), /lock m-9001: released choices cannot change/);
});

void test("locking again keeps the entry of a changed question", () => {
  assert.deepEqual(extendLock(loadFiles(CHANGED_CHOICE), lock), lock);
});

const IDS_BY_PATH = {
  [MATH_PATH]: "m-9001",
  [LESSON_PATH]: "lesson-fractions-1",
  "middle/words/1.md": "middle-linger",
  "roots/1.md": "root-mis-",
  "middle/prompts.md": "m-w01",
};

for (const [removedPath, id] of Object.entries(IDS_BY_PATH)) {
  void test(`rejects the removal of ${id}`, () => {
    const files = Object.fromEntries(Object.entries(SAMPLE_FILES).filter(([filePath]) => filePath !== removedPath));
    assertProblem(findLockProblems(loadFiles(files, lock), lock), new RegExp(`lock ${id} was released`));
  });

  void test(`requires ${id} to be locked`, () => {
    assertProblem(findLockProblems(loadFiles(SAMPLE_FILES), {}), new RegExp(`lock ${id}: not locked yet`));
  });
}

void test("correcting a key keeps the locked choice order", () => {
  const loadChoiceTexts = (text: string) =>
    getFirst(liveQuestions(loadFiles({ "sample.md": text }, lock).questionFiles)).choices.map((choice) => plainSpans(choice.spans));
  const corrected = replaceText(SYNONYM_FILE, "[x] remain\n- [ ] mix", "[ ] remain\n- [x] mix");
  assert.deepEqual(loadChoiceTexts(corrected), loadChoiceTexts(SYNONYM_FILE));
});
