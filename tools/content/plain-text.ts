import { createHash } from "node:crypto";
import type { Block, MathSpan, RichText, Span } from "@/catalog/rich-text";

export const isMath = (span: Span): span is MathSpan => typeof span !== "string" && span.kind === "math";

export const plainSpans = (spans: Span[]): string =>
  spans.map((span) => (typeof span === "string" ? span : isMath(span) ? `\`${span.tex}\`` : span.text)).join("");

function plainBlock(block: Block): string {
  if (block.kind === "figure") return `[figure: ${block.figure.description}]`;
  if (block.kind === "table") return `[table: ${block.rows.map((row) => row.map(plainSpans).join(" | ")).join("; ")}]`;
  return linesOf([block]).map(plainSpans).join("\n");
}

export const plainBlocks = (blocks: RichText): string => blocks.map(plainBlock).join("\n\n");

/** A figure's own data goes with its description, so that a solver can see them disagree. */
export const formatForSolver = (block: Block): string => (block.kind === "figure" ? `[figure: ${JSON.stringify(block.figure)}]` : plainBlock(block));

/** Every run of spans in the blocks: paragraphs, verse lines, list items and table cells. */
export function linesOf(blocks: RichText): Span[][] {
  return blocks.flatMap((block) => {
    switch (block.kind) {
      case "figure":
        return [];
      case "table":
        return block.rows.flat();
      case "list":
        return block.items;
      case "stanza":
        return block.lines;
      default:
        return [block.spans];
    }
  });
}

export const wordsOf = (text: string): string[] => text.match(/[\p{L}\d]+(?:[’'-][\p{L}\d]+)*/gu) ?? [];

export const digest = (value: unknown, length: number): string =>
  createHash("sha256").update(JSON.stringify(value)).digest("hex").slice(0, length);
