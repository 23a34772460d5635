import type { List, ListItem, Nodes, Paragraph, PhrasingContent, RootContent, TableCell } from "mdast";
import { toString } from "mdast-util-to-string";
import remarkFrontmatter from "remark-frontmatter";
import remarkGfm from "remark-gfm";
import remarkParse from "remark-parse";
import { unified } from "unified";
import { parse as parseYaml } from "yaml";
import type { z } from "zod";
import type { Block, Span } from "@/catalog/rich-text";
import { parseFigure } from "../figures";
import { messageOf, SourceError } from "../problem";
import { parseTex } from "./tex";

const processor = unified().use(remarkParse).use(remarkGfm).use(remarkFrontmatter);

export const parseMarkdown = (text: string): RootContent[] => processor.parse(text).children;

export const lineOf = (node: Nodes): number => node.position?.start.line ?? 1;

function readAt<Value>(node: Nodes, subject: string, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    throw new SourceError(lineOf(node), `${subject}: ${messageOf(error).split("\n")[0]}`);
  }
}

export function parseFields<Fields>(node: Nodes, subject: string, yaml: string, schema: z.ZodType<Fields>): Fields {
  return readAt(node, subject, () => {
    const result = schema.safeParse(parseYaml(yaml));
    if (result.success) return result.data;
    throw new Error(result.error.issues.map((issue) => [...issue.path, issue.message].join(": ")).join("; "));
  });
}

/** `before` is the text that precedes this piece, so a quote after italics or math closes. */
const curlQuotes = (text: string, before: string): string =>
  (before.slice(-1).padStart(1) + text)
    .replace(/(?<=[\s([—‘])"(?=\S|$)(?<!—"$)/g, "“")
    .replace(/"/g, "”")
    .replace(/(?<=[\s([—“])'(?!(?:tis|twas|em|til)\b|\d0s)/gi, "‘")
    .replace(/'/g, "’")
    .slice(1);

export function spansOf(nodes: PhrasingContent[]): Span[] {
  return nodes.map((node, at): Span => {
    const text = curlQuotes(toString(node).replace(/\s+/g, " "), toString(nodes[at - 1]));
    if (node.type === "text") return text;
    if (node.type === "break") return " ";
    if (node.type === "inlineCode") {
      const tex = node.value.trim();
      return { kind: "math", tex, nodes: readAt(node, `math \`${tex}\``, () => parseTex(tex)) };
    }
    if (node.type !== "emphasis" && node.type !== "strong") {
      throw new SourceError(lineOf(node), `the app cannot show Markdown of the kind "${node.type}"`);
    }
    if (node.children.some((child) => child.type !== "text")) {
      throw new SourceError(lineOf(node), "bold and italic text can hold only plain words");
    }
    return { kind: node.type === "strong" ? "bold" : "italic", text };
  });
}

export function parsePlainText(parent: Paragraph | TableCell): string {
  const markup = parent.children.find((child) => child.type !== "text");
  if (markup) throw new SourceError(lineOf(markup), `expected plain text, but found Markdown of the kind "${markup.type}"`);
  return curlQuotes(toString(parent).replace(/\s+/g, " ").trim(), "");
}

/** The text of a list item or quote that is one paragraph and nothing more. */
export function soleParagraph(parent: Pick<ListItem, "children"> & Nodes): Span[] {
  const [paragraph, extra] = parent.children;
  if (paragraph?.type !== "paragraph" || extra) throw new SourceError(lineOf(extra ?? parent), "expected one line of text here");
  return spansOf(paragraph.children);
}

export const itemsOf = (list: List): Span[][] => list.children.map(soleParagraph);

const stanzasOf = (verse: string): Block[] =>
  verse.trim().split(/\n\s*\n/).map((stanza) => ({
    kind: "stanza",
    lines: stanza.split("\n").map((line) => [curlQuotes(line.trim(), "")]),
  }));

export function blocksOf(nodes: RootContent[]): Block[] {
  return nodes.flatMap((node): Block | Block[] => {
    if (node.type === "paragraph" || node.type === "heading") return { kind: node.type, spans: spansOf(node.children) };
    if (node.type === "blockquote") return { kind: "tip", spans: soleParagraph(node) };
    if (node.type === "list") return { kind: "list", ordered: node.ordered === true, items: itemsOf(node) };
    if (node.type === "table") {
      const ragged = node.children.find((row) => row.children.length !== node.align?.length);
      if (ragged) throw new SourceError(lineOf(ragged), "this row has more or fewer cells than the table's header");
      return { kind: "table", rows: node.children.map((row) => row.children.map((cell) => spansOf(cell.children))) };
    }
    if (node.type !== "code") throw new SourceError(lineOf(node), `the app cannot show Markdown of the kind "${node.type}"`);
    if (node.lang === "verse") return stanzasOf(node.value);
    if (node.lang === "figure") return { kind: "figure", figure: readAt(node, "figure", () => parseFigure(node.value)) };
    throw new SourceError(lineOf(node), "a fenced or indented block here must be a figure or verse");
  });
}

/** Splits a file at its `##` headings into what comes before them and what each one heads. */
export function splitAtHeadings(nodes: RootContent[]) {
  const lead: RootContent[] = [];
  const parts: { title: string; line: number; nodes: RootContent[] }[] = [];
  for (const node of nodes) {
    if (node.type === "heading" && node.depth === 2) parts.push({ title: toString(node).trim(), line: lineOf(node), nodes: [] });
    else (parts.at(-1)?.nodes ?? lead).push(node);
  }
  return { lead, parts };
}

export type HeadedPart = ReturnType<typeof splitAtHeadings>["parts"][number];
