import type { Span } from "@/catalog/rich-text";
import { splitSentences } from "@/catalog/sentences";

const createItalic = (text: string): Span => ({ kind: "italic", text });

test.each([
  [["One. ", "Two? ", "Three!"]],
  [["“Stop.” ", "“Why?” she asked. ", "(Nobody knew.) ", "He left."]],
  [["Dr. Lee met Mrs. Ortiz in St. Louis."]],
  [["Alfred E. Smith joined the U.S. Navy."]],
  [["So did I. ", "It cost 3.5 dollars."]],
  [["It was steady. ", "11:20, we scraped a ledge."]],
  [["Engine No. 9 left at 4 p.m. on Monday."]],
  [["No final punctuation"]],
])("exam tools: plain text splits into %j", (sentences) => {
  expect(splitSentences([sentences.join("")])).toEqual(sentences.map((sentence) => [sentence]));
});

test("exam tools: a styled word stays inside its sentence", () => {
  const title = createItalic("Endurance");
  expect(splitSentences(["The ", title, " sank. Nobody died."])).toEqual([
    ["The ", title, " sank. "],
    ["Nobody died."],
  ]);
});

test("exam tools: a sentence can end in a styled span", () => {
  const question = createItalic("How does it hide?");
  expect(splitSentences([question, " It changes color."])).toEqual([[question, " "], ["It changes color."]]);
});

test("exam tools: a sentence can start with a styled span", () => {
  const name = createItalic("Physarum");
  expect(splitSentences(["It lives on logs. ", name, " is its name."])).toEqual([
    ["It lives on logs. "],
    [name, " is its name."],
  ]);
});

test("exam tools: the sentences of a styled span keep their style", () => {
  expect(splitSentences([createItalic("No fever. Find out why.")])).toEqual([
    [createItalic("No fever. ")],
    [createItalic("Find out why.")],
  ]);
});

test("exam tools: a formula is never split", () => {
  const formula: Span = { kind: "math", tex: "3! A", nodes: [] };
  expect(splitSentences(["It is ", formula, ". Check it."])).toEqual([
    ["It is ", formula, ". "],
    ["Check it."],
  ]);
});
