import { getWordCount } from "@/rules/essay";

test.each([
  ["", 0],
  [" \n\t ", 0],
  ["  One  two\n\nthree ", 3],
  ["I can’t, and I don't.", 5],
  ["A well-known ten-year-old", 3],
  ["Wait—stop–now--please", 4],
  ["Yes - no ... ! 🙂", 2],
  ["It cost $1,250.50 in 2027", 5],
  ["Él está aquí", 3],
  ["no\u00a0break", 2],
])("writing: %j has %i words", (text, expectedCount) => {
  expect(getWordCount(text)).toBe(expectedCount);
});
