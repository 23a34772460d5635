import type { RootContent, TableRow, Yaml } from "mdast";
import { z } from "zod";
import { SourceError } from "../problem";
import { DECK_IDS, type CardFile, type DeckId, type SourceCard } from "../source";
import { lineOf, parseFields, parsePlainText } from "./markdown";

const COLUMN_NAMES = ["Term", "Kind", "Definition", "Example"];

const frontSchema = z.strictObject({
  cards: z.enum(DECK_IDS),
  words: z.array(z.string()).default([]),
});

const parseCells = (row: TableRow): string[] => row.children.map(parsePlainText);

function parseCard(file: string, deckId: DeckId, row: TableRow): SourceCard {
  const line = lineOf(row);
  const [term, category, definition, example, ...extraCells] = parseCells(row);
  if (!term || !category || !definition || !example || extraCells.length > 0) {
    throw new SourceError(line, `a card has exactly four non-empty cells: ${COLUMN_NAMES.join(", ")}`);
  }
  const fields = { file, line, term, category, definition, example };
  return deckId === "roots"
    ? { ...fields, id: `root-${term}`, kind: "root" }
    : { ...fields, id: `${deckId}-${term}`, kind: "word" };
}

export function parseCardFile(file: string, front: Yaml, nodes: RootContent[]): Omit<CardFile, "text"> {
  const { cards: deckId, words } = parseFields(front, "front matter", front.value, frontSchema);
  const [table, extraNode] = nodes;
  if (table?.type !== "table") throw new SourceError(lineOf(table ?? front), "expected a table of cards after the front matter");
  if (extraNode) throw new SourceError(lineOf(extraNode), "a card file holds one table and nothing after it");
  const [header, ...rows] = table.children;
  if (!header || parseCells(header).join() !== COLUMN_NAMES.join()) {
    throw new SourceError(lineOf(table), `the table header must be ${COLUMN_NAMES.join(", ")}`);
  }
  if (rows.length === 0) throw new SourceError(lineOf(table), "the table has no cards");
  return { file, line: 1, words, deckId, cards: rows.map((row) => parseCard(file, deckId, row)) };
}
