import { problemAt, type Problem } from "../problem";
import type { SourceCard } from "../source";
import { drawableFaults } from "./drawable";
import { faultsWhere } from "./shape";

const CATEGORIES = { word: ["noun", "verb", "adjective", "adverb"], root: ["root", "prefix", "suffix"] };

/** Regular English inflections: a pattern for the term's ending, and the endings that can replace it. */
const INFLECTIONS: [ending: RegExp, replacements: string[]][] = [
  [/$/, ["", "s", "es", "ed", "en", "er", "est", "ing", "ly"]],
  [/e$/, ["ed", "en", "er", "est", "ing", "y"]],
  [/y$/, ["ies", "ied", "ier", "iest", "ily"]],
  [/ie$/, ["ying"]],
  [/c$/, ["cked", "cking", "cally"]],
  [/fe?$/, ["ves"]],
  [/[^aeiouy]$/, ["$&$&ed", "$&$&en", "$&$&er", "$&$&est", "$&$&ing"]],
];

function containsTerm(sentence: string, term: string): boolean {
  const normalizeWords = (text: string) => ` ${text.toLowerCase()} `.replace(/\P{L}+/gu, " ");
  const forms = INFLECTIONS.flatMap(([ending, replacements]) => replacements.map((replacement) => term.replace(ending, replacement)));
  return forms.some((form) => normalizeWords(sentence).includes(normalizeWords(form)));
}

export function findCardProblems(card: SourceCard): Problem[] {
  const { id, kind, term, category, definition, example } = card;
  return [
    ...faultsWhere(
      [term !== term.toLowerCase(), "the term must be lowercase"],
      [!CATEGORIES[kind].includes(category), `the kind "${category}" is not one of ${CATEGORIES[kind].join(", ")}`],
      [kind === "word" && !containsTerm(example, term), `the example does not contain "${term}" or a regular inflection of it`],
    ),
    ...drawableFaults([], [[term], [definition], [example]]),
  ].map((fault) => problemAt(card, "cards", `${id}: ${fault}`));
}
