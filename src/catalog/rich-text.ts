import type { Figure } from "./figure";

export type MathNode =
  /** Digits with their decimal point and thousands commas: "1,250.5". */
  | { kind: "number"; text: string }
  /** One letter, set in italics. */
  | { kind: "variable"; text: string }
  /** A binary operator, spaced on both sides: + − × ÷ ⋅ ± and made-up ones such as ⊕. */
  | { kind: "operator"; text: string }
  /** Spaced on both sides, and where a long formula may wrap: = ≠ < > ≤ ≥ ≈ ≅ ∼ ∥ ⊥ → : */
  | { kind: "relation"; text: string }
  /** Set tight against its neighbors: a negative sign, $ % ° π ∠ △ ◯ … ! ? and the list comma. */
  | { kind: "symbol"; text: string }
  /** Upright words and explicit spaces. */
  | { kind: "words"; text: string }
  | { kind: "fraction"; top: MathNode[]; bottom: MathNode[] }
  /** Raised or lowered after the node before it. */
  | { kind: "power" | "subscript"; body: MathNode[] }
  | { kind: "root"; body: MathNode[]; index?: MathNode[] }
  /** A bar over repeating digits or a segment's name. */
  | { kind: "bar"; body: MathNode[] }
  | { kind: "brackets"; open: "(" | "[" | "{" | "|"; body: MathNode[] };

export interface MathSpan {
  kind: "math";
  tex: string;
  nodes: MathNode[];
}

export type Span = string | { kind: "italic" | "bold"; text: string } | MathSpan;

export type Block =
  | { kind: "paragraph" | "heading" | "tip"; spans: Span[] }
  | { kind: "stanza"; lines: Span[][] }
  | { kind: "list"; ordered: boolean; items: Span[][] }
  /** The first row is the header. */
  | { kind: "table"; rows: Span[][][] }
  | { kind: "figure"; figure: Figure };

export type RichText = Block[];

/** The characters that are set in the symbols font, because Nunito lacks them. */
export const SYMBOL_GLYPHS = "∠△⊥∥≅∼→⋅∗⊕⊗⊙⋄⋆▽◯♠♣♡♢∪∩";
