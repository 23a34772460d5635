import { CHOICE_LETTERS } from "@/rules/exam";
import { formatExampleKey, getExampleDigest, getExampleTicket, matchesExampleAnswer } from "./example-solve";
import type { Ledger } from "./ledgers";
import { digest, formatForSolver, linesOf, plainSpans } from "./plain-text";
import { keyIndexOf, type IdentifiedSource, type SourceExample, type SourcePassage, type SourceQuestion } from "./source";

function passageSheet({ title, body, genre }: SourcePassage): string {
  let number = 0;
  const blocks = body.map((block) => linesOf([block]).map((line) => `[${++number}] ${plainSpans(line)}`).join("\n"));
  return `# ${title} (numbered by ${genre === "poem" ? "line" : "paragraph"})\n\n${blocks.join("\n\n")}`;
}

function questionSheet({ stem, choices }: SourceQuestion): string {
  return [...stem.map(formatForSolver), ...choices.map((choice, at) => `${CHOICE_LETTERS[at]}) ${plainSpans(choice.spans)}`)].join("\n");
}

const seenDigest = (question: SourceQuestion) => digest([question.passage && passageSheet(question.passage), questionSheet(question)], 12);

/** Covers all that a student sees and the key, so that editing either voids the record. */
export const solveDigest = (question: SourceQuestion): string => digest([seenDigest(question), keyIndexOf(question)], 12);

/** Ties an answer to the wording that was solved. */
const ticketOf = (question: SourceQuestion) => `${question.id}/${seenDigest(question).slice(0, 3)}`;

/** What a student sees, with no key, steps or notes. */
export function blindSheet(questions: SourceQuestion[], { hidePassages = false } = {}): string {
  return questions
    .flatMap((question, at) => {
      const { passage } = question;
      const opensPassage = passage && !hidePassages && passage !== questions[at - 1]?.passage;
      return [...(opensPassage ? [passageSheet(passage)] : []), `## ${ticketOf(question)}\n${questionSheet(question)}`];
    })
    .join("\n\n");
}

/** A question or a lesson example, reduced to what judging a solver's response needs. */
interface SolveTarget {
  source: IdentifiedSource;
  ticket: string;
  ledgerDigest: string;
  key: string;
  isAgreement: (response: string) => boolean;
}

function createQuestionTarget(question: SourceQuestion): SolveTarget {
  const key = CHOICE_LETTERS[keyIndexOf(question)] ?? "";
  return { source: question, ticket: ticketOf(question), ledgerDigest: solveDigest(question), key, isAgreement: (response) => response === key };
}

const createExampleTarget = (example: SourceExample): SolveTarget => ({
  source: example,
  ticket: getExampleTicket(example),
  ledgerDigest: getExampleDigest(example),
  key: formatExampleKey(example),
  isAgreement: (response) => !response.includes(" | ") && matchesExampleAnswer(example, response),
});

/**
 * Each line of `answers` is a ticket and a response. A doubt counts as a disagreement: any text after a
 * question's letter, or after " | " for an example.
 */
export function compareAnswers(questions: SourceQuestion[], examples: SourceExample[], answers: string) {
  const targets = [...questions.map(createQuestionTarget), ...examples.map(createExampleTarget)];
  const targetsByTicket = new Map(targets.map((target) => [target.ticket, target]));
  const agreed: Ledger = {};
  const disputes: string[] = [];
  const disputedIds = new Set<string>();
  for (const answerLine of answers.split("\n").filter((text) => text.trim())) {
    const [ticket = "", ...responseWords] = answerLine.trim().split(/\s+/);
    const response = responseWords.join(" ");
    const target = targetsByTicket.get(ticket);
    if (!target) {
      disputes.push(`${ticket} matches no question or example as it now stands`);
      continue;
    }
    const { file, line, id } = target.source;
    if (target.isAgreement(response)) {
      agreed[id] = target.ledgerDigest;
    } else {
      disputedIds.add(id);
      disputes.push(`${file}:${line} second-solve ${id}: key ${target.key}, solver ${response}`);
    }
  }
  // When a ticket is answered more than once, one disagreement overrides any agreement.
  for (const id of disputedIds) delete agreed[id];
  return { agreed, disputes };
}
