import type { Block, MathNode, RichText, Span } from "./rich-text";

export const CLOSING_BRACKET = { "(": ")", "[": "]", "{": "}", "|": "|" } as const;

const BRACKET_NAMES = { "(": "parenthesis", "[": "bracket", "{": "brace" } as const;

// prettier-ignore
const SIGN_NAMES: Record<string, string> = {
  "+": "plus", "−": "minus", "×": "times", "⋅": "times", "÷": "divided by", "/": "over", "±": "plus or minus",
  "=": "equals", "≠": "is not equal to", "≈": "is about", "<": "is less than", ">": "is greater than",
  "≤": "is less than or equal to", "≥": "is greater than or equal to", ":": "to", "→": "goes to",
  "≅": "is congruent to", "∼": "is similar to", "∥": "is parallel to", "⊥": "is perpendicular to",
  "%": "percent", "°": "degrees", "¢": "cents", "π": "pi", "…": "and so on", "!": "factorial", "?": "what",
  "∠": "angle", "△": "triangle", "▽": "down triangle", "◯": "circle", "∪": "union", "∩": "intersection",
  "∗": "asterisk", "⋆": "star", "⋄": "diamond", "⊕": "circled plus", "⊗": "circled times", "⊙": "circled dot",
  "♠": "spade", "♣": "club", "♡": "heart", "♢": "diamond",
};

// prettier-ignore
const ORDINALS: Record<string, string> = {
  3: "third", 4: "fourth", 5: "fifth", 6: "sixth", 7: "seventh", 8: "eighth", 9: "ninth", 10: "tenth",
};
const POWER_NAMES: Record<string, string> = { 2: "squared", 3: "cubed" };
const ROOT_NAMES: Record<string, string> = { ...ORDINALS, 2: "square", 3: "cube" };
const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

const isSymbol = (node: MathNode | undefined, text: string) => node?.kind === "symbol" && node.text === text;

/** One number, letter or sign, whose end needs no marking. */
const isAtom = (nodes: MathNode[]) => nodes.length === 1 && nodes.every((node) => "text" in node);

const isDigits = (nodes: MathNode[]) => /^\d+$/.test(plainMath(nodes));

const isCommonFraction = (node: MathNode | undefined) =>
  node?.kind === "fraction" && isDigits(node.top) && isDigits(node.bottom);

const spokenToEnd = (nodes: MathNode[], name: string) =>
  isAtom(nodes) ? spokenMath(nodes) : `${spokenMath(nodes)}, end ${name},`;

function spokenFraction(top: MathNode[], bottom: MathNode[]): string {
  const numerator = spokenMath(top);
  const denominator = spokenMath(bottom);
  if (!isAtom(top) || !isAtom(bottom)) return `the fraction ${numerator}, over ${denominator}, end fraction,`;
  if (isDigits(top) && isDigits(bottom)) {
    if (denominator === "2") return numerator === "1" ? "1 half" : `${numerator} halves`;
    const part = ORDINALS[denominator];
    if (part) return numerator === "1" ? `1 ${part}` : `${numerator} ${part}s`;
  }
  return `${numerator} over ${denominator}`;
}

function spokenNode(node: MathNode, position: number, nodes: MathNode[]): string {
  const previous = nodes[position - 1];
  const following = nodes[position + 1];
  switch (node.kind) {
    case "number":
      if (!isSymbol(previous, "$")) return node.text;
      return node.text === "1" ? "1 dollar" : `${node.text} dollars`;
    case "variable":
      return isSymbol(previous, "$") ? `${node.text} dollars` : node.text;
    case "words":
      return node.text;
    case "symbol":
      if (node.text === "$")
        return following?.kind === "number" || following?.kind === "variable" ? "" : "dollars";
      return node.text === "−" ? "negative" : (SIGN_NAMES[node.text] ?? node.text);
    case "operator":
    case "relation":
      return SIGN_NAMES[node.text] ?? node.text;
    case "fraction": {
      const fraction = spokenFraction(node.top, node.bottom);
      if (previous?.kind !== "number") return fraction;
      return `${isCommonFraction(node) ? "and" : "times"} ${fraction}`;
    }
    case "power":
      return POWER_NAMES[plainMath(node.body)] ?? `to the power of ${spokenToEnd(node.body, "power")}`;
    case "subscript":
      return `sub ${spokenToEnd(node.body, "sub")}`;
    case "root": {
      const index = node.index ? spokenMath(node.index) : "2";
      return `the ${ROOT_NAMES[index] ?? `${index}th`} root of ${spokenToEnd(node.body, "root")}`;
    }
    case "bar": {
      if (!isDigits(node.body)) return `segment ${spokenMath(node.body)}`;
      const digits = plainMath(node.body);
      // "0.16 repeating" would not say whether the 1 repeats too.
      const followsPoint = previous && plainMath([previous]).endsWith(".");
      return followsPoint ? `${digits} repeating` : `followed by ${digits} repeating`;
    }
    case "brackets": {
      if (node.open === "|") return `the absolute value of ${spokenToEnd(node.body, "absolute value")}`;
      const name = BRACKET_NAMES[node.open];
      return `open ${name} ${spokenMath(node.body)} close ${name}`;
    }
  }
}

/** Without "times", a factor after a root, power or fraction would sound like part of it. */
function isFactorAfterStack(node: MathNode, previous: MathNode | undefined): boolean {
  const isFactor = node.kind === "variable" || node.kind === "root" || isSymbol(node, "π");
  return (
    isFactor && (previous?.kind === "root" || previous?.kind === "power" || previous?.kind === "fraction")
  );
}

const isRootAfterNumber = (node: MathNode, previous: MathNode | undefined) =>
  node.kind === "root" && previous?.kind === "number";

function spokenMath(nodes: MathNode[]): string {
  return nodes
    .map((node, index) => {
      const previous = nodes[index - 1];
      const isImplicitProduct = isFactorAfterStack(node, previous) || isRootAfterNumber(node, previous);
      return (isImplicitProduct ? "times " : "") + spokenNode(node, index, nodes);
    })
    .join(" ")
    .replace(/\s+/g, " ")
    .replace(/ ?\. (?=\d+ repeating)/g, ".")
    .replace(/,? ,/g, ",")
    .replace(/^ |[ ,]+$/g, "");
}

const plainOperand = (nodes: MathNode[]) => (isAtom(nodes) ? plainMath(nodes) : `(${plainMath(nodes)})`);

const raised = (nodes: MathNode[]) =>
  plainMath(nodes).replace(/\d/g, (digit) => SUPERSCRIPTS.charAt(Number(digit)));

function plainNode(node: MathNode, position: number, nodes: MathNode[]): string {
  const following = nodes[position + 1];
  const closed = (text: string) => (following && isFactorAfterStack(following, node) ? `(${text})` : text);
  switch (node.kind) {
    case "operator":
    case "relation":
      return ` ${node.text} `;
    case "fraction": {
      const fraction = closed(`${plainOperand(node.top)}/${plainOperand(node.bottom)}`);
      return nodes[position - 1]?.kind === "number" ? ` ${fraction}` : fraction;
    }
    case "power":
      return isDigits(node.body) ? raised(node.body) : `^${closed(plainOperand(node.body))}`;
    case "subscript":
      return `_${plainOperand(node.body)}`;
    case "root":
      return closed(`${raised(node.index ?? [])}√${plainOperand(node.body)}`);
    case "bar":
      return isDigits(node.body) ? `${plainMath(node.body).repeat(3)}…` : plainMath(node.body);
    case "brackets":
      return node.open + plainMath(node.body) + CLOSING_BRACKET[node.open];
    default:
      return node.text;
  }
}

function plainMath(nodes: MathNode[]): string {
  return nodes.map(plainNode).join("");
}

function joinSpans(spans: Span[], writeMath: (nodes: MathNode[]) => string): string {
  return spans
    .map((span) =>
      typeof span === "string" ? span : span.kind === "math" ? writeMath(span.nodes) : span.text,
    )
    .join("");
}

/** A paragraph as a screen reader should say it. */
export const spokenSpans = (spans: Span[]): string => joinSpans(spans, spokenMath);

function proseOf(block: Block): Span[][] {
  if (block.kind === "stanza") return block.lines;
  if (block.kind === "list") return block.items;
  return "spans" in block ? [block.spans] : [];
}

/** One plain line for a list row. Figures and tables are left out. */
export function previewText(blocks: RichText): string {
  const lines = blocks.flatMap(proseOf).map((spans) => joinSpans(spans, plainMath));
  return lines.join(" ").replace(/\s+/g, " ").trim();
}
