import { syllable } from "syllable";
import { sumOf } from "@/rules/collections";
import { linesOf, plainBlocks, plainSpans, wordsOf } from "../plain-text";
import { problemAt, type Problem } from "../problem";
import { liveQuestions, type QuestionFile, type SourceQuestion } from "../source";
import { drawableFaults } from "./drawable";
import { faultsWhere } from "./shape";

const GRADE_RANGE = { middle: [5, 9], upper: [8, 13] } as const;

function fleschKincaidGrade(text: string): number {
  const words = wordsOf(text);
  const sentences = text.match(/[.!?]+[”’]?(?=\s+[“‘]?[A-Z]|\s*$)/g)?.length ?? 1;
  return 0.39 * (words.length / sentences) + 11.8 * (sumOf(words, syllable) / words.length) - 15.59;
}

export function passageProblems(file: QuestionFile): Problem[] {
  const { passage, level } = file;
  if (!passage) return [];
  const text = plainBlocks(passage.body);
  const length = wordsOf(text).length;
  const isPoem = passage.genre === "poem";
  const shortest = isPoem ? 60 : 250;
  const count = liveQuestions([file]).length;
  const faults = faultsWhere(
    [length < shortest || length > 350, `has ${length} words, and needs ${shortest} to 350`],
    [count < 4 || count > 6, `has ${count} questions, and needs 4 to 6`],
    [passage.body.some((block) => block.kind !== (isPoem ? "stanza" : "paragraph")), "a poem is one verse block; other passages hold only paragraphs"],
  );
  const problems = [...faults, ...drawableFaults(passage.body)].map((fault) => problemAt(passage, "passages", fault));
  const grade = Math.round(fleschKincaidGrade(text));
  const [lowest, highest] = GRADE_RANGE[level];
  if (isPoem || (grade >= lowest && grade <= highest)) return problems;
  return [...problems, { ...problemAt(passage, "passages", `reads at grade ${grade}; aim for ${lowest} to ${highest}`), warning: true }];
}

const comparable = (text: string) => ` ${wordsOf(text.toLowerCase()).join(" ")} `;

/** A reading question points only at words, paragraphs and lines that its passage has. */
export function citationFaults({ passage, stem, steps, choices }: SourceQuestion): string[] {
  if (!passage) return [];
  const stemText = plainBlocks(stem);
  const stepsText = steps.map(plainSpans).join(" ");
  const partsNamed = (unit = "") => (/line/i.test(unit) ? linesOf(passage.body).map(plainSpans) : passage.body.map((block) => plainBlocks([block])));
  const citationsIn = (text: string) => [...text.matchAll(/\b(paragraph|stanza|line)(s?) (\d+)/gi)];
  const missing = citationsIn([stemText, stepsText, ...choices.map((choice) => plainSpans(choice.note))].join(" ")).filter(
    ([, unit, , at]) => Number(at) > partsNamed(unit).length || /paragraph/i.test(unit ?? "") === (passage.genre === "poem"),
  );
  const [cited, ...others] = citationsIn(stemText);
  const only = cited && !cited[2] && others.length === 0 ? cited : undefined;
  const scope = (only && partsNamed(only[1])[Number(only[3]) - 1]) ?? `${passage.title} ${plainBlocks(passage.body)}`;
  const quotes = [...stemText.matchAll(/“([^”]+)”/g)].flatMap(([, quote = ""]) => quote.split(/…|\. ?\. ?\./));
  return [
    ...faultsWhere([!/\b(paragraph|stanza|line)s?\b/i.test(stepsText), "the steps must cite a paragraph, stanza or line"]),
    ...missing.map(([citation]) => `the passage has no ${citation}`),
    ...quotes.filter((quote) => !comparable(scope).includes(comparable(quote))).map((quote) => `“${quote}” is not in ${only?.[0] ?? "the passage"}`),
  ];
}
