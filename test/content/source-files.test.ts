import assert from "node:assert/strict";
import path from "node:path";
import { describe, test } from "node:test";
import { loadBank } from "../../tools/content/bank";
import { compileBank } from "../../tools/content/compile";
import { assertProblem, getFirst, loadFiles, replaceText } from "./support/harness";
import { CARD_FILE, LESSON_FILE, MATH_FILE, PROMPT_FILE, READING_FILE, SAMPLE_FILES } from "./support/samples";

void describe("a broken file reports its name, line and cause", () => {
  const cases: [description: string, contents: string | Uint8Array, line: number, cause: RegExp][] = [
    ["an empty file", "", 1, /front matter/],
    ["malformed YAML", replaceText(MATH_FILE, "[Ines]", "[Ines"), 1, /front matter/],
    ["an id of the other level", replaceText(MATH_FILE, "m-9001", "u-9001"), 6, /not an id of this level/],
    ["an unknown skill", replaceText(MATH_FILE, "percents", "juggling"), 8, /labels: skill/],
    ["a difficulty out of range", replaceText(MATH_FILE, "difficulty: 3", "difficulty: 6"), 8, /labels: difficulty/],
    ["malformed TeX", replaceText(MATH_FILE, "\\$36", "\\frac{1"), 10, /math `\\frac\{1`/],
    ["unsupported TeX", replaceText(MATH_FILE, "\\$36", "\\infty"), 10, /cannot draw \\infty/],
    ["a link", replaceText(MATH_FILE, "helmet", "[helmet](page)"), 10, /kind "link"/],
    ["a choice without a checkbox", replaceText(MATH_FILE, "- [x]", "-"), 14, /a choice starts with/],
    ["an example without an answer line", replaceText(LESSON_FILE, "Answer: `12`", "Result: `12`"), 18, /"Answer:" line/],
    ["a card with a missing cell", replaceText(CARD_FILE, "| adjective ", ""), 8, /four non-empty cells/],
    ["a prompt without a kind", replaceText(PROMPT_FILE, "- story: Nobody", "- Nobody"), 14, /kind: text/],
    ["Latin-1", Buffer.from(replaceText(MATH_FILE, "helmet", "café"), "latin1"), 10, /not UTF-8/],
    ["UTF-16", Buffer.from(MATH_FILE, "utf16le"), 1, /not UTF-8/],
    ["more than 1 MB", MATH_FILE + "\n".repeat(1_000_000), 1, /over 1 MB/],
  ];
  for (const [description, contents, expectedLine, expectedCause] of cases) {
    void test(description, () => {
      const { file, line, message } = getFirst(loadFiles({ "broken.md": contents }).problems);
      assert.equal(`${path.basename(file)}:${line}`, `broken.md:${expectedLine}`);
      assert.match(message, expectedCause);
    });
  }
});

void test("a missing path is reported", () => {
  assertProblem(loadBank(["missing.md"], {}).problems, /no such file/);
});

void test("every broken question in a file is reported", () => {
  const { problems } = loadFiles({ "broken.md": READING_FILE.replaceAll("difficulty: 2", "difficulty: 9") });
  assert.equal(problems.length, 4);
});

void test("an id used in two files is reported", () => {
  assertProblem(loadFiles({ "a.md": MATH_FILE, "b.md": MATH_FILE }).problems, /m-9001 is already used at .*a\.md:6/);
});

void describe("the compiled bank is unchanged by", () => {
  void test("an uppercase file extension", () => {
    const files = Object.fromEntries(Object.entries(SAMPLE_FILES).map(([filePath, text]) => [filePath.replace(".md", ".MD"), text]));
    assert.deepEqual(compileBank(loadFiles(files)), compileBank(loadFiles(SAMPLE_FILES)));
  });

  const transforms: Record<string, (text: string) => string> = {
    "a byte order mark": (text) => `\uFEFF${text}`,
    "CRLF line endings": (text) => text.replaceAll("\n", "\r\n"),
    "CR line endings": (text) => text.replaceAll("\n", "\r"),
    "no final newline": (text) => text.trimEnd(),
    "trailing whitespace": (text) => text.replaceAll("\n", " \t \n"),
    "non-breaking spaces": (text) => text.replaceAll(" ", "\u00A0"),
  };
  for (const [description, transform] of Object.entries(transforms)) {
    void test(description, () => {
      const files = Object.fromEntries(Object.entries(SAMPLE_FILES).map(([filePath, text]) => [filePath, transform(text)]));
      assert.deepEqual(compileBank(loadFiles(files)), compileBank(loadFiles(SAMPLE_FILES)));
    });
  }
});
