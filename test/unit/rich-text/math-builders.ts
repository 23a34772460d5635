import type { MathNode, MathSpan } from "@/catalog/rich-text";

/** A node, or space-separated tokens in which "-" is a negative sign and "−" is subtraction. */
type Part = MathNode | string | Part[];

function token(text: string): MathNode {
  if (/^\d/.test(text)) return { kind: "number", text };
  if (/^[a-z]$/i.test(text)) return { kind: "variable", text };
  if ("+−×÷⋅±⊕".includes(text)) return { kind: "operator", text };
  if ("=≠<>≤≥≈≅∥⊥:".includes(text)) return { kind: "relation", text };
  return { kind: "symbol", text: text === "-" ? "−" : text };
}

function nodesOf(part: Part): MathNode[] {
  if (typeof part === "string") return part.split(" ").map(token);
  return Array.isArray(part) ? part.flatMap(nodesOf) : [part];
}

export const math = (...parts: Part[]): MathSpan => ({ kind: "math", tex: "", nodes: nodesOf(parts) });
export const words = (text: string): MathNode => ({ kind: "words", text });
export const over = (top: Part, bottom: Part): MathNode => ({
  kind: "fraction",
  top: nodesOf(top),
  bottom: nodesOf(bottom),
});
export const power = (...body: Part[]): MathNode => ({ kind: "power", body: nodesOf(body) });
export const sub = (...body: Part[]): MathNode => ({ kind: "subscript", body: nodesOf(body) });
export const bar = (...body: Part[]): MathNode => ({ kind: "bar", body: nodesOf(body) });
export const root = (body: Part, index?: Part): MathNode => ({
  kind: "root",
  body: nodesOf(body),
  index: index ? nodesOf(index) : undefined,
});
export const within = (open: "(" | "[" | "{" | "|", ...body: Part[]): MathNode => ({
  kind: "brackets",
  open,
  body: nodesOf(body),
});
