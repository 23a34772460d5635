import { sectionOfSkill } from "@/catalog/topics";
import { groupBy } from "@/rules/collections";
import { CHOICE_LETTERS } from "@/rules/exam";
import { plainSpans } from "../plain-text";
import { problemAt, type Problem } from "../problem";
import { keyIndexOf, type SourceQuestion } from "../source";

/** Smaller sets stray outside these shares by chance alone. */
const JUDGED_FROM = 200;

interface ShareRule {
  rule: string;
  subject: string;
  percent: [least: number, most: number];
  counts: (question: SourceQuestion) => boolean;
}

function keyStandsOut(question: SourceQuestion, direction: 1 | -1): boolean {
  const lengths = question.choices.map((choice) => plainSpans(choice.spans).length * direction);
  const [keyLength = 0] = lengths.splice(keyIndexOf(question), 1);
  return lengths.every((length) => length < keyLength);
}

const KEY_POSITIONS = CHOICE_LETTERS.map(
  (letter, at): ShareRule => ({ rule: "key-position", subject: `key ${letter}`, percent: [15, 25], counts: (question) => keyIndexOf(question) === at }),
);

const MATH_SHARES: ShareRule[] = [
  { rule: "computed-key", subject: "computed keys", percent: [85, 100], counts: (question) => question.check !== null },
  { rule: "figures", subject: "figure or table", percent: [20, 100], counts: ({ stem }) => stem.some(({ kind }) => kind === "figure" || kind === "table") },
];

const PROSE_SHARES: ShareRule[] = [
  { rule: "key-length", subject: "key longest", percent: [0, 26], counts: (question) => keyStandsOut(question, 1) },
  { rule: "key-length", subject: "key shortest", percent: [0, 26], counts: (question) => keyStandsOut(question, -1) },
];

function measure(questions: SourceQuestion[]) {
  return [...groupBy(questions, ({ level, skill }) => `${level} ${sectionOfSkill(skill)}`)].map(([name, group]) => ({
    name,
    group,
    shares: [...KEY_POSITIONS, ...(name.endsWith("quant") ? MATH_SHARES : PROSE_SHARES)].map(({ rule, subject, percent: [least, most], counts }) => {
      const share = (100 * group.filter(counts).length) / group.length;
      const isOutside = share < least || share > most;
      return { rule, isOutside, text: `${subject} ${share.toFixed(1)}%${isOutside ? ` (needs ${least}–${most}%)` : ""}` };
    }),
  }));
}

export const balanceSummary = (questions: SourceQuestion[]): string[] =>
  measure(questions).map(({ name, group, shares }) => `${name}, ${group.length} questions: ${shares.map((share) => share.text).join(", ")}`);

export const balanceProblems = (questions: SourceQuestion[]): Problem[] =>
  measure(questions).flatMap(({ name, group: [first, ...rest], shares }) =>
    first && rest.length + 1 >= JUDGED_FROM
      ? shares.filter((share) => share.isOutside).map((share) => problemAt(first, share.rule, `${name}: ${share.text}`))
      : [],
  );
