import type { Span } from "@/catalog/rich-text";
import { fewestRuns } from "@/components/rich-text/runs";
import { typeset, unbreakablePieces } from "@/components/rich-text/typeset";
import { math, over, within } from "./math-builders";

const pieces = (spans: Span[], fontScale?: number) =>
  unbreakablePieces(typeset(spans, fontScale)).map(({ boxes }) =>
    boxes
      .map((box) => (box.kind === "text" ? box.text : `<${box.kind}>`))
      .join("")
      .replace(/\s/g, " ")
      .trim(),
  );

test("a short formula stays whole with the punctuation touching it", () => {
  expect(pieces(["Is (", math("x =", over("1", "2")), ")? Yes"])).toEqual(["Is", "(x = <fraction>)?", "Yes"]);
});

test("a long formula wraps after its signs, also inside brackets", () => {
  const formula = math(within("(", over("1", "2"), "+ 10,000 + 20,000"), "= 30,000.5");
  expect(pieces([formula])).toEqual(["<bracket><fraction> +", "10,000 +", "20,000<bracket> =", "30,000.5"]);
});

test("large text lets a shorter formula wrap", () => {
  const formula = math("300 + 400 = 700");
  expect(pieces([formula])).toHaveLength(1);
  expect(pieces([formula], 2)).toHaveLength(3);
});

test("runs split only where the font changes", () => {
  expect(fewestRuns([{ text: "In " }, { text: "a △" }, { text: "∠B", font: "italic" }])).toEqual([
    { text: "In a " },
    { text: "△∠", font: "symbols" },
    { text: "B", font: "italic" },
  ]);
});
