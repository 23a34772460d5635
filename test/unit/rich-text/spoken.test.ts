import { previewText, spokenSpans } from "@/catalog/spoken";
import { bar, math, over, power, root, sub, within, words } from "./math-builders";

test.each([
  ["5 1/4", "5 and 1 fourth", math("5", over("1", "4"))],
  ["3/2", "3 halves", math(over("3", "2"))],
  ["7/25", "7 over 25", math(over("7", "25"))],
  ["(1/2)x", "1 half times x", math(over("1", "2"), "x")],
  ["(x + 1)/2 + 3", "the fraction x plus 1, over 2, end fraction, plus 3", math(over("x + 1", "2"), "+ 3")],
  ["x²", "x squared", math("x", power("2"))],
  ["2^(n + 1) − 1", "2 to the power of n plus 1, end power, minus 1", math("2", power("n + 1"), "− 1")],
  ["a_n", "a sub n", math("a", sub("n"))],
  ["√(x + 1) + 2", "the square root of x plus 1, end root, plus 2", math(root("x + 1"), "+ 2")],
  ["7√2", "7 times the square root of 2", math("7", root("2"))],
  ["³√27", "the cube root of 27", math(root("27", "3"))],
  ["−3", "negative 3", math("- 3")],
  ["0.333…", "0.3 repeating", math("0.", bar("3"))],
  ["0.1666…", "0.1 followed by 6 repeating", math("0.1", bar("6"))],
  ["AB", "segment A B", math(bar("A B"))],
  ["$4 each", "4 dollars each", math("$ 4", words(" each"))],
  ["$1", "1 dollar", math("$ 1")],
  ["|x| < 2", "the absolute value of x is less than 2", math(within("|", "x"), "< 2")],
])("%s is spoken as %s", (preview, spoken, formula) => {
  expect(spokenSpans([formula])).toBe(spoken);
  expect(previewText([{ kind: "paragraph", spans: [formula] }])).toBe(preview);
});

test("a preview is one line without tables", () => {
  expect(
    previewText([
      { kind: "paragraph", spans: ["Which is ", { kind: "bold", text: "not" }, " true?"] },
      { kind: "table", rows: [[["Day"]]] },
      { kind: "list", ordered: true, items: [["One."], ["Two."]] },
    ]),
  ).toBe("Which is not true? One. Two.");
});
