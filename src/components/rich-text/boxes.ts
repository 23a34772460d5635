import { estimateWidth, type Run } from "./runs";

/**
 * Lengths are in ems of the paragraph's font. `above` and `below` are measured from the axis:
 * the middle of a line of text, where fraction bars sit. `width` is an estimate.
 */
interface Extent {
  above: number;
  below: number;
  width: number;
}

export interface BoxRow extends Extent {
  boxes: Box[];
}

export type TextBox = Extent & Run & { kind: "text"; size: number };

export type Box =
  | TextBox
  | (Extent & { kind: "fraction"; top: BoxRow; bottom: BoxRow; overhang: number })
  | (Extent & { kind: "script" | "bar"; body: BoxRow })
  | (Extent & { kind: "root"; body: BoxRow; index?: BoxRow })
  | (Extent & { kind: "bracket"; shape: BracketShape; closing: boolean });

export type BracketShape = "(" | "[" | "{" | "|";

export const RADICAL_WIDTH = 0.65;
export const SIDE_GAP = 0.07;
const FRACTION_GAP = 0.1;

export function rowOf(boxes: Box[]): BoxRow {
  const row = { boxes, above: 0, below: 0, width: 0 };
  for (const box of boxes) {
    row.above = Math.max(row.above, box.above);
    row.below = Math.max(row.below, box.below);
    row.width += box.width;
  }
  return row;
}

export const isText = (box: Box): box is TextBox => box.kind === "text";

export function textBox(text: string, size: number, font?: Run["font"]): TextBox {
  const width = estimateWidth(text) * size;
  return { kind: "text", text, font, size, above: size / 2, below: size / 2, width };
}

export function fractionBox(top: BoxRow, bottom: BoxRow): Box {
  // The main bar of a nested fraction must be plainly the longest.
  const overhang = [...top.boxes, ...bottom.boxes].some((box) => box.kind === "fraction") ? 0.28 : 0.13;
  return {
    kind: "fraction",
    top,
    bottom,
    overhang,
    above: top.above + top.below + FRACTION_GAP,
    below: bottom.above + bottom.below + FRACTION_GAP,
    width: Math.max(top.width, bottom.width) + 2 * (overhang + SIDE_GAP),
  };
}

/** A negative `rise` makes a subscript. */
export function scriptBox(body: BoxRow, rise: number): Box {
  return {
    kind: "script",
    body,
    above: body.above + rise,
    below: body.below - rise,
    width: body.width + SIDE_GAP,
  };
}

export function barBox(body: BoxRow): Box {
  return { kind: "bar", body, above: body.above + 0.1, below: body.below, width: body.width };
}

export function rootBox(body: BoxRow, index?: BoxRow): Box {
  const width = body.width + RADICAL_WIDTH + 3 * SIDE_GAP;
  return { kind: "root", body, index, above: body.above + 0.17, below: body.below, width };
}

export function bracketBox(shape: BracketShape, closing: boolean, body: BoxRow): Box {
  return { kind: "bracket", shape, closing, above: body.above + 0.04, below: body.below + 0.04, width: 0.44 };
}
