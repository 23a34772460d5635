import type { Span } from "@/catalog/rich-text";
import { NO_BREAK_SPACE, WORD_JOINER } from "@/components/rich-text/runs";
import { typeset, unbreakablePieces } from "@/components/rich-text/typeset";
import { math, over, within } from "./math-builders";

const getPieceTexts = (spans: Span[]) =>
  unbreakablePieces(typeset(spans)).map(({ boxes }) =>
    boxes
      .map((box) => (box.kind === "text" ? box.text : `<${box.kind}>`))
      .join("")
      .replaceAll(NO_BREAK_SPACE, " ")
      .trim(),
  );

test("a long equation with short sides wraps only after its relations", () => {
  const formula = math("100 + 200 + 300 = 300 + 300 = 600");
  expect(getPieceTexts([formula])).toEqual(["100 + 200 + 300 =", "300 + 300 =", "600"]);
});

test("a long formula does not wrap inside a short bracketed group", () => {
  const formula = math("10,000 + 20,000 −", within("(", "1 − 8"));
  expect(getPieceTexts([formula])).toEqual(["10,000 +", "20,000 −", "(1 − 8)"]);
});

test("a hyphen after a variable is joined to the next word", () => {
  expect(getPieceTexts([math("x"), "-axis"])).toEqual([`x-${WORD_JOINER}axis`]);
});

test("a no-break space separates a negative sign from a fraction bar", () => {
  expect(getPieceTexts([math("-", over("2", "5"))])).toEqual(["− <fraction>"]);
});
