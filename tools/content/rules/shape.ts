import { sectionOfSkill, SKILLS } from "@/catalog/topics";
import { CHOICE_LETTERS } from "@/rules/exam";
import { numericRanks } from "../choice-order";
import { plainBlocks, plainSpans } from "../plain-text";
import type { SourceQuestion } from "../source";
import { drawableFaults } from "./drawable";

const NAMES_A_LETTER = /\b(?:[Cc]hoices?|[Oo]ptions?|[Aa]nswer) \(?[A-E]\b|(?<!\w)\([A-E]\)/;
const ASKS_FOR_AN_EXTREME = /\bwhich\b[^.?]*\b(?:is|has) (?:the )?(?:greatest|least|largest|smallest)(?: value)?\?/i;

/** Lists the message of each entry whose condition holds. */
export const faultsWhere = (...entries: [isFault: unknown, message: string][]): string[] =>
  entries.flatMap(([isFault, message]) => (isFault ? message : []));

export function shapeFaults(question: SourceQuestion): string[] {
  const { choices, steps, skill, level, passage } = question;
  const { topicId, onlyAt = level } = SKILLS[skill];
  const stem = plainBlocks(question.stem);
  const keys = choices.filter((choice) => choice.isKey);
  const explanations = [...steps, ...choices.map((choice) => choice.note)];
  return [
    ...faultsWhere(
      [choices.length !== CHOICE_LETTERS.length, `has ${choices.length} choices, and needs 5`],
      [keys.length !== 1, `has ${keys.length} choices marked [x], and needs 1`],
      [keys.some((key) => key.note.length > 0), "the key takes no note; the steps explain it"],
      [steps.length < 2, "needs at least two steps"],
      [explanations.some((line) => NAMES_A_LETTER.test(plainSpans(line))), "steps and notes name no choice letters, since choices are reordered"],
      [choices.some((choice) => /\b(all|none) of (the above|these)\b/i.test(plainSpans(choice.spans))), 'has an "all" or "none of the above" choice'],
      [onlyAt !== level, `${skill} is not tested at this level`],
      [(sectionOfSkill(skill) === "reading") !== (passage !== null), "reading skills, and only they, belong in a file with a passage"],
      [topicId === "synonyms" && !/^[A-Z-]+$/.test(stem), "a synonym's stem is one word in capitals"],
      [topicId === "analogies" && !/^\S.* is to .+ as(?: .+ is to)?$/.test(stem), 'an analogy\'s stem reads "A is to B as"'],
      [numericRanks(question) && ASKS_FOR_AN_EXTREME.test(stem), 'sorted choices would give the answer away; add "order: shuffled"'],
    ),
    ...choices.filter((choice) => !choice.isKey && choice.note.length === 0).map((choice) => `the wrong choice ${plainSpans(choice.spans)} has no note`),
    ...drawableFaults(question.stem, [...explanations, ...choices.map((choice) => choice.spans)]),
  ];
}
