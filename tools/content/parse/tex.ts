import katex from "katex";
import type { MathNode } from "@/catalog/rich-text";
import { TEX_SIGNS } from "./tex-signs";

/** The fields we read of KaTeX's parse tree, which it does not type. Its version is pinned for that reason. */
interface KatexNode {
  type: string;
  text?: string;
  body?: KatexNode | KatexNode[];
  mathml?: KatexNode[];
  base?: KatexNode;
  sup?: KatexNode;
  sub?: KatexNode;
  numer?: KatexNode;
  denom?: KatexNode;
  hasBarLine?: boolean;
  index?: KatexNode;
  left?: string;
  right?: string;
}

const { __parse: parseWithKatex } = katex as unknown as { __parse(tex: string, options: object): KatexNode[] };

type Opener = Extract<MathNode, { kind: "brackets" }>["open"];
type Token = MathNode | { kind: "bracket"; text: string };

/** KaTeX drops the spaces that tell a thousands comma from a list's, so it travels as an unused sign. */
const THOUSANDS_MARK = "\\flat";
const CLOSERS: Record<Opener, string> = { "(": ")", "[": "]", "{": "}", "|": "|" };
const isOpener = (text: string): text is Opener => text in CLOSERS;
const listOf = (body: KatexNode["body"]): KatexNode[] => (body ? [body].flat() : []);
const textOf = (node: KatexNode): string =>
  node.type === "spacing" ? " " : (node.text?.replace(/^\\(?=\W)/, "") ?? listOf(node.body).map(textOf).join(""));

function signToken(tex: string): Token {
  const text = tex.replace(/^\\(?=[{}])/, "").replace(/^\\[lr]?vert$/, "|");
  if (/^[()[\]{}|]$/.test(text)) return { kind: "bracket", text };
  if (/^[\d.]$/.test(text)) return { kind: "number", text };
  if (text === THOUSANDS_MARK) return { kind: "number", text: "," };
  if (/^[a-zA-Z]$/.test(text)) return { kind: "variable", text };
  const sign = TEX_SIGNS.get(text);
  if (!sign) throw new Error(`the app cannot draw ${text}`);
  return sign;
}

function scriptTokens({ base, sub, sup }: KatexNode): Token[] {
  const tokens = listOf(base).flatMap(tokensOf);
  if (sub) tokens.push({ kind: "subscript", body: treeOf(sub) });
  if (!sup) return tokens;
  const body = treeOf(sup);
  // Degree and prime marks are raised in the font already.
  const isMark = body.every((node) => node.kind === "symbol" && "°′".includes(node.text));
  return [...tokens, ...(isMark ? body : [{ kind: "power", body } as const])];
}

function tokensOf(node: KatexNode): Token[] {
  switch (node.type) {
    case "atom":
    case "mathord":
    case "textord":
      return [signToken(node.text ?? "")];
    case "ordgroup":
    case "mclass":
      return listOf(node.body).flatMap(tokensOf);
    case "htmlmathml":
      return listOf(node.mathml).flatMap(tokensOf);
    case "kern":
    case "spacing":
      return [{ kind: "words", text: " " }];
    case "text":
      return [{ kind: "words", text: textOf(node) }];
    case "supsub":
      return scriptTokens(node);
    case "genfrac":
      if (!node.hasBarLine) break;
      return [{ kind: "fraction", top: treeOf(node.numer), bottom: treeOf(node.denom) }];
    case "sqrt":
      return [{ kind: "root", body: treeOf(node.body), ...(node.index && { index: treeOf(node.index) }) }];
    case "overline":
      return [{ kind: "bar", body: treeOf(node.body) }];
    case "leftright":
      return nestBrackets([signToken(node.left ?? ""), ...treeOf(node.body), signToken(node.right ?? "")]);
  }
  throw new Error(`the app cannot draw TeX of the kind "${node.type}"`);
}

const endsOperand = (node: MathNode | undefined): boolean =>
  node !== undefined &&
  node.kind !== "operator" &&
  node.kind !== "relation" &&
  !(node.kind === "symbol" && ",$".includes(node.text)) &&
  !(node.kind === "words" && node.text.endsWith(" "));

function append(row: MathNode[], node: MathNode) {
  const last = row.at(-1);
  // TeX spaces a list by rule; here the space is a node, and a long list wraps at it.
  if (last?.kind === "symbol" && last.text === "," && node.kind !== "words") row.push({ kind: "words", text: " " });
  if (node.kind === "number" && last?.kind === "number") row[row.length - 1] = { ...last, text: last.text + node.text };
  else if (node.kind === "operator" && !endsOperand(last)) row.push({ kind: "symbol", text: node.text });
  else row.push(node);
}

function nestBrackets(tokens: Token[]): MathNode[] {
  const top: MathNode[] = [];
  const unclosed: { kind: "brackets"; open: Opener; body: MathNode[] }[] = [];
  for (const token of tokens) {
    const inner = unclosed.at(-1);
    const row = inner?.body ?? top;
    if (token.kind !== "bracket") append(row, token);
    else if (inner && token.text === CLOSERS[inner.open] && (token.text !== "|" || endsOperand(row.at(-1)))) unclosed.pop();
    else if (isOpener(token.text)) {
      const brackets = { kind: "brackets" as const, open: token.text, body: [] };
      row.push(brackets);
      unclosed.push(brackets);
    } else throw new Error(`"${token.text}" closes no bracket`);
  }
  if (unclosed[0]) throw new Error(`"${unclosed[0].open}" is never closed`);
  return top;
}

const treeOf = (body: KatexNode["body"]): MathNode[] => nestBrackets(listOf(body).flatMap(tokensOf));

/** A comma set tight before three digits groups thousands; a list has a space after each comma. */
const THOUSANDS_COMMA = /(?<=\d)(?:\{,\}|,)(?=\d{3}(?!\d))/g;

export function parseTex(tex: string): MathNode[] {
  // In TeX a bare % would swallow the rest, and a bare $ would end the math.
  const escaped = tex.replace(/(?<!\\)[%$]/g, "\\$&").replace(THOUSANDS_COMMA, `{${THOUSANDS_MARK}}`);
  return treeOf(parseWithKatex(escaped, { strict: "ignore" }));
}
