import type { MathNode, Span } from "@/catalog/rich-text";
import { isMath, plainSpans } from "../plain-text";

/** Turns displayed math into mathjs source, so that what is checked is what the student sees. */

const OPERATORS: Record<string, string> = { "+": "+", "−": "-", "×": "*", "⋅": "*", "÷": "/", "/": "/" };
const COMPARISONS: Record<string, string> = { "=": "==", "≠": "!=", "<": "<", ">": ">", "≤": "<=", "≥": ">=" };



const signOf = (node: MathNode | undefined): string => (node && "text" in node && node.kind !== "number" ? node.text : "");
const isWhole = (nodes: MathNode[]): boolean => nodes.length === 1 && nodes[0]?.kind === "number" && !nodes[0].text.includes(".");
const digitsOf = (text: string): string => text.replaceAll(",", "");

export function splitAt(nodes: MathNode[], isDivider: (node: MathNode) => boolean): MathNode[][] {
  const parts: MathNode[][] = [[]];
  for (const node of nodes) {
    if (isDivider(node)) parts.push([]);
    else parts.at(-1)?.push(node);
  }
  return parts;
}

export const isComma = (node: MathNode): boolean => signOf(node) === ",";
export const isComparison = (node: MathNode): boolean => node.kind === "relation" && node.text !== ":";

function factorOf(node: MathNode): string {
  if (node.kind === "number") return digitsOf(node.text);
  if (node.kind === "variable") return node.text;
  if (node.kind === "fraction") return `((${expressionOf(node.top)})/(${expressionOf(node.bottom)}))`;
  if (node.kind === "root") return `nthRoot(${expressionOf(node.body)}, ${node.index ? expressionOf(node.index) : 2})`;
  if (node.kind === "brackets") return `${node.open === "|" ? "abs" : ""}(${expressionOf(node.body)})`;
  if (signOf(node) === "π") return "pi";
  if (signOf(node) === "◯") return "circle";
  if (signOf(node) === "△") return "triangle";
  throw new Error(`"${signOf(node) || node.kind}" has no value`);
}

/** What `node` makes of the factor before it, or null when it starts a factor of its own. */
function withSuffix(factor: string, before: MathNode | undefined, node: MathNode): string | null {
  if (node.kind === "power") return `(${factor}^(${expressionOf(node.body)}))`;
  if (node.kind === "subscript") return `${factor}_${expressionOf(node.body).replace(/\W/g, "")}`;
  if (signOf(node) === "%") return `(${factor}/100)`;
  if (signOf(node) === "!") return `(${factor}!)`;
  if (signOf(node) === "°") return factor;
  if (before?.kind !== "number") return null;
  if (node.kind === "fraction" && [[before], node.top, node.bottom].every(isWhole)) return `(${factor}+${factorOf(node)})`;
  if (node.kind === "bar" && node.body[0]?.kind === "number") {
    const repeating = node.body[0].text;
    const places = before.text.split(".")[1]?.length ?? 0;
    return `(${factor}0+${repeating}/${"9".repeat(repeating.length)}${"0".repeat(places)})`;
  }
  return null;
}

/** Factors set side by side bind more tightly than any written operator. */
function productOf(nodes: MathNode[]): string {
  const factors: string[] = [];
  nodes.forEach((node, at) => {
    const last = factors.at(-1);
    const joined = last === undefined ? null : withSuffix(last, nodes[at - 1], node);
    if (joined) factors[factors.length - 1] = joined;
    else factors.push(factorOf(node));
  });
  return factors.length > 0 ? `(${factors.join("*")})` : "";
}

/** Drops dollar signs, spaces and units, the power in "cm²" included. */
const withoutUnits = (nodes: MathNode[]): MathNode[] =>
  nodes.filter((node, at) => node.kind !== "words" && signOf(node) !== "$" && !(node.kind === "power" && nodes[at - 1]?.kind === "words"));

function joinParts(nodes: MathNode[], isDivider: (node: MathNode) => boolean, signs: Record<string, string>, partOf: (nodes: MathNode[]) => string) {
  const dividers = nodes.filter(isDivider).map((node) => {
    const sign = signs[signOf(node)];
    if (!sign) throw new Error(`"${signOf(node)}" has no value`);
    return sign;
  });
  return splitAt(nodes, isDivider).map((part, at) => `${partOf(part)} ${dividers[at] ?? ""}`).join(" ").trim();
}

export function expressionOf(shown: MathNode[]): string {
  const nodes = withoutUnits(shown);
  if (nodes.length === 0 || nodes.at(-1)?.kind === "operator") throw new Error("the math is incomplete");
  if (nodes.some(isComma)) {
    const items = splitAt(nodes, isComma).filter((item) => item.length > 0 && !"…?".includes(signOf(item[0]) || " "));
    return `[${items.map(expressionOf).join(", ")}]`;
  }
  if (nodes.some(isComparison)) return joinParts(nodes, isComparison, COMPARISONS, expressionOf);
  const terms = splitAt(nodes, (node) => signOf(node) === ":").map((term) =>
    joinParts(term, (node) => node.kind === "operator" || signOf(node) in OPERATORS, OPERATORS, productOf),
  );
  if (terms.length <= 2) return terms.map((term) => `(${term})`).join("/");
  return `([${terms.join(", ")}]/(${terms.at(-1)}))`;
}

/** A choice or a table cell: its one formula, a list of its formulas, or its words. */
export function expressionOfSpans(spans: Span[]): string {
  const formulas = spans.filter(isMath).map((span) => expressionOf(span.nodes));
  if (formulas.length > 0) return formulas.length > 1 ? `[${formulas.join(", ")}]` : `(${formulas[0]})`;
  const text = plainSpans(spans).trim();
  const [, digits, percent] = /^\$?(\d[\d,]*(?:\.\d+)?)(%?)$/.exec(text) ?? [];
  return digits ? `(${digitsOf(digits)}${percent ? "/100" : ""})` : JSON.stringify(text);
}

/** Every number printed in the math, left to right and top to bottom, with its negative sign. */
export function printedNumbers(nodes: MathNode[]): string[] {
  return nodes.flatMap((node, at) => {
    const before = nodes[at - 1];
    if (node.kind === "number") return `${before?.kind === "symbol" && before.text === "−" ? "-" : ""}${digitsOf(node.text)}`;
    if (node.kind === "fraction") return [...printedNumbers(node.top), ...printedNumbers(node.bottom)];
    return "body" in node ? printedNumbers(node.body) : [];
  });
}
