import type { MathNode } from "@/catalog/rich-text";

type SignKind = "operator" | "relation" | "symbol";

const signs = (kind: SignKind, table: Record<string, string>) =>
  Object.entries(table).flatMap(([tex, text]): [string, MathNode][] => [
    [tex, { kind, text }],
    [text, { kind, text }],
  ]);

/** Every sign that the app can draw, by its TeX name and as a typed character. */
export const TEX_SIGNS = new Map([
  ...signs("operator", {
    "+": "+", "-": "−", "\\times": "×", "\\div": "÷", "\\cdot": "⋅", "\\pm": "±", "*": "∗", "\\ast": "∗",
    "\\oplus": "⊕", "\\otimes": "⊗", "\\odot": "⊙", "\\diamond": "⋄", "\\star": "⋆", "\\bigtriangledown": "▽",
    "\\spadesuit": "♠", "\\clubsuit": "♣", "\\heartsuit": "♡", "\\diamondsuit": "♢", "\\#": "#", "\\cup": "∪", "\\cap": "∩",
  }),
  ...signs("relation", {
    "=": "=", "≠": "≠", "<": "<", ">": ">", "\\lt": "<", "\\gt": ">", "\\le": "≤", "\\leq": "≤", "\\ge": "≥", "\\geq": "≥",
    "\\approx": "≈", "\\cong": "≅", "\\sim": "∼", "\\parallel": "∥", "\\perp": "⊥", "\\to": "→", "\\rightarrow": "→", ":": ":",
  }),
  ...signs("symbol", {
    "\\$": "$", "\\%": "%", "\\circ": "°", "\\degree": "°", "\\pi": "π", "\\angle": "∠", "\\triangle": "△", "\\bigcirc": "◯",
    "\\ldots": "…", "\\@cdots": "…", "\\cdots": "…", "!": "!", "?": "?", ",": ",", "/": "/", "\\prime": "′",
  }),
]);
