import type { Span } from "@/catalog/rich-text";
import { rowOf } from "./boxes";
import { typeset, unbreakablePieces } from "./typeset";

/** Each column's width in ems: `least` holds its widest word or formula, `full` its widest cell unwrapped. */
export function columnWidths(rows: Span[][][]): { least: number; full: number }[] {
  return (rows[0] ?? []).map((_, column) => {
    const cells = rows.map((row) => typeset(row[column] ?? []));
    return {
      least: Math.max(1, ...cells.flatMap(unbreakablePieces).map((piece) => piece.width)),
      full: Math.max(1, ...cells.map((cell) => rowOf(cell).width)),
    };
  });
}

const hasWords = (span: Span) => (typeof span === "string" ? /[a-z]/i.test(span) : span.kind !== "math");

/** Whether the column holds row names or phrases, as opposed to values such as "12" or "12 feet". */
export function isTextColumn(rows: Span[][][], columnIndex: number): boolean {
  const bodyCells = rows.slice(1).map((row) => row[columnIndex] ?? []);
  if (columnIndex === 0) return bodyCells.some((cell) => cell.some(hasWords));
  return bodyCells.every(([firstSpan = ""]) => hasWords(firstSpan));
}
