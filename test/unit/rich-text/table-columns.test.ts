import type { Span } from "@/catalog/rich-text";
import { isTextColumn } from "@/components/rich-text/table-columns";
import { math } from "./math-builders";

const rows: Span[][][] = [
  [["Trail"], ["Surface"], ["Length"]],
  [["Ridge"], ["Loose gravel"], [math("12"), " miles"]],
];

test("a column of phrases is a text column", () => {
  expect(isTextColumn(rows, 1)).toBe(true);
});

test("a column of numbers with units is not a text column", () => {
  expect(isTextColumn(rows, 2)).toBe(false);
});
