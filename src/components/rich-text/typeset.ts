import type { MathNode, MathSpan, Span } from "@/catalog/rich-text";
import { CLOSING_BRACKET } from "@/catalog/spoken";
import {
  barBox,
  bracketBox,
  fractionBox,
  isText,
  rootBox,
  rowOf,
  scriptBox,
  textBox,
  type Box,
  type BoxRow,
  type BracketShape,
} from "./boxes";
import { NO_BREAK_SPACE, WORD_JOINER, type Run } from "./runs";

/** The widest formula, in ems, that is kept on one line: what fits a choice on a small phone. */
const SHORT_FORMULA = 11;
/** The widest bracketed group, in ems, that stays on one line when its formula wraps. */
const SHORT_GROUP = 6;
const SMALLEST_SIZE = 0.62;

function innerRow(nodes: MathNode[], size: number): BoxRow {
  return rowOf(setNodes(nodes, Math.max(size, SMALLEST_SIZE), NO_BREAK_SPACE));
}

/** Brackets stand beside their contents rather than holding them, so that a line can wrap inside. */
function enclose(shape: BracketShape, body: BoxRow, size: number): Box[] {
  if (body.above > 0.9 * size || body.below > 0.8 * size) {
    return [bracketBox(shape, false, body), ...body.boxes, bracketBox(shape, true, body)];
  }
  // Unicode lets a line break after a vertical bar.
  const glue = shape === "|" ? WORD_JOINER : "";
  return [textBox(shape + glue, size), ...body.boxes, textBox(CLOSING_BRACKET[shape] + glue, size)];
}

const isNegativeSign = (node: MathNode | undefined) => node?.kind === "symbol" && node.text === "−";

/** `space` is what follows a sign: an ordinary space where the formula may wrap. */
function setNodes(nodes: MathNode[], size: number, space: string, fontScale = 1): Box[] {
  const boxes: Box[] = [];
  nodes.forEach((node, position) => {
    switch (node.kind) {
      case "number":
      case "symbol":
      case "words":
        return boxes.push(textBox(node.text.replaceAll(" ", space), size));
      case "variable":
        return boxes.push(textBox(node.text, size, "italic"));
      case "operator":
      case "relation": {
        const before = position > 0 ? NO_BREAK_SPACE : "";
        const after = position < nodes.length - 1 ? space : "";
        return boxes.push(textBox(before + node.text + after, size));
      }
      case "fraction":
        // Without a gap, a negative sign reads as part of the fraction bar.
        if (isNegativeSign(nodes[position - 1])) boxes.push(textBox(NO_BREAK_SPACE, size));
        return boxes.push(fractionBox(innerRow(node.top, size * 0.9), innerRow(node.bottom, size * 0.9)));
      case "power": {
        const body = innerRow(node.body, size * 0.72);
        const baseTop = boxes.at(-1)?.above ?? size / 2;
        return boxes.push(scriptBox(body, Math.max(baseTop, body.below) - 0.17 * size));
      }
      case "subscript":
        return boxes.push(scriptBox(innerRow(node.body, size * 0.72), -0.3 * size));
      case "root":
        return boxes.push(
          rootBox(innerRow(node.body, size), node.index && innerRow(node.index, SMALLEST_SIZE)),
        );
      case "bar":
        return boxes.push(barBox(innerRow(node.body, size)));
      case "brackets": {
        // Unicode also lets a line break between ")" and "(".
        if (nodes[position - 1]?.kind === "brackets" && space === NO_BREAK_SPACE) {
          boxes.push(textBox(WORD_JOINER, size));
        }
        const unbrokenBody = innerRow(node.body, size);
        const isShortGroup = unbrokenBody.width * fontScale <= SHORT_GROUP;
        const body = isShortGroup ? unbrokenBody : rowOf(setNodes(node.body, size, space, fontScale));
        return boxes.push(...enclose(node.open, body, size));
      }
    }
  });
  return boxes;
}

/** Splits "a + b = c" into "a + b =" and "c". */
function splitAfterRelations(nodes: MathNode[]): MathNode[][] {
  const relationIndex = nodes.slice(0, -1).findIndex((node) => node.kind === "relation");
  if (relationIndex === -1) return [nodes];
  return [nodes.slice(0, relationIndex + 1), ...splitAfterRelations(nodes.slice(relationIndex + 1))];
}

/** A long formula wraps after its relations, and after operators only in a side that is itself too long. */
function typesetFormula(nodes: MathNode[], fontScale: number): Box[] {
  const unbrokenRow = innerRow(nodes, 1);
  if (unbrokenRow.width * fontScale <= SHORT_FORMULA) return unbrokenRow.boxes;
  const sides = splitAfterRelations(nodes);
  if (sides.length === 1) return setNodes(nodes, 1, " ", fontScale);
  return sides.flatMap((side, index) => [
    ...(index > 0 ? [textBox(" ", 1)] : []),
    ...typesetFormula(side, fontScale),
  ]);
}

/** Prevents a line break after the hyphen in "x-axis" or "-less", where the hyphen starts a span. */
const joinLeadingHyphen = (text: string) => text.replace(/^-/, `-${WORD_JOINER}`);

export const isMath = (span: Span) => typeof span !== "string" && span.kind === "math";

function createProseRun(span: Exclude<Span, MathSpan>): Run {
  return typeof span === "string"
    ? { text: joinLeadingHyphen(span) }
    : { text: joinLeadingHyphen(span.text), font: span.kind };
}

/** Turns a paragraph into boxes. A line may wrap at an ordinary space in a text box, and nowhere else. */
export function typeset(spans: Span[], fontScale = 1): Box[] {
  return spans.flatMap((span) => {
    if (isMath(span)) return typesetFormula(span.nodes, fontScale);
    const { text, font } = createProseRun(span);
    return textBox(text, 1, font);
  });
}

/** For a paragraph without stacked math. The platform wraps it, so its prose needs no width estimates. */
export function typesetRuns(spans: Span[]): Run[] {
  return spans.flatMap((span) =>
    isMath(span) ? typesetFormula(span.nodes, 1).filter(isText) : createProseRun(span),
  );
}

/** Groups boxes into the pieces that wrap as one: a word, or a formula with the punctuation touching it. */
export function unbreakablePieces(boxes: Box[]): BoxRow[] {
  const pieces: BoxRow[] = [];
  let piece: Box[] = [];
  for (const box of boxes) {
    if (box.kind !== "text") {
      piece.push(box);
      continue;
    }
    for (const word of box.text.match(/[^ ]* |[^ ]+/g) ?? []) {
      // The space stays with its word, as one that layout does not trim and a strike runs through.
      piece.push(textBox(word.replace(" ", NO_BREAK_SPACE), box.size, box.font));
      if (word.endsWith(" ")) {
        pieces.push(rowOf(piece));
        piece = [];
      }
    }
  }
  return piece.length > 0 ? [...pieces, rowOf(piece)] : pieces;
}
