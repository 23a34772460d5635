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
