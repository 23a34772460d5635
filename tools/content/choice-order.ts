import { seededChance, shuffled } from "@/rules/chance";
import { CHOICE_LETTERS } from "@/rules/exam";
import { numberOf, orNoValue } from "./math/evaluate";
import { expressionOfSpans } from "./math/expression";
import { digest, isMath, plainSpans } from "./plain-text";
import { unitOf } from "./rules/equal-choices";
import type { SourceChoice, SourceQuestion } from "./source";

/** Each run of this many ids holds every key position equally often: even, yet too long to count cards. */
const DECK_SIZE = 40;

const choiceDigest = (choice: SourceChoice): string => digest(plainSpans(choice.spans), 6);

/** A question's line in the lock file. */
export const orderDigest = (question: SourceQuestion): string => question.choices.map(choiceDigest).join(" ");

/** Each choice's value, when the choices are plain numbers of one unit and so stand in order. */
export function numericRanks({ choices, order }: SourceQuestion): number[] | null {
  const isSum = (choice: SourceChoice) => choice.spans.filter(isMath).some((span) => span.nodes.some((node) => node.kind === "operator"));
  if (order || choices.some(isSum) || new Set(choices.map(unitOf)).size > 1) return null;
  const values = choices.flatMap((choice) => orNoValue(() => numberOf(expressionOfSpans(choice.spans))) ?? []);
  return values.length === choices.length ? values : null;
}

function dealt({ id, level, choices }: SourceQuestion): SourceChoice[] {
  const serial = Number(id.slice(2));
  const deck = Array.from({ length: DECK_SIZE }, (_, at) => at % CHOICE_LETTERS.length);
  const keyAt = shuffled(deck, seededChance(`${level} deck ${Math.floor(serial / DECK_SIZE)}`))[serial % DECK_SIZE];
  const wrong = shuffled(choices.filter((choice) => !choice.isKey), seededChance(id));
  return [...wrong.slice(0, keyAt), ...choices.filter((choice) => choice.isKey), ...wrong.slice(keyAt)];
}

/** The choices as students see them. A locked order wins, so correcting a key moves nothing. */
export function orderedChoices(question: SourceQuestion, lockedOrder = ""): SourceChoice[] {
  const { choices } = question;
  const lockedRanks = choices.map((choice) => lockedOrder.split(" ").indexOf(choiceDigest(choice)));
  const ranks = lockedRanks.includes(-1) ? numericRanks(question) : lockedRanks;
  if (!ranks) return question.order === "written" ? choices : dealt(question);
  const rankOf = (choice: SourceChoice) => ranks[choices.indexOf(choice)] ?? 0;
  return [...choices].sort((a, b) => rankOf(a) - rankOf(b));
}
