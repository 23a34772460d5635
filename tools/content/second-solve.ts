import { CHOICE_LETTERS } from "@/rules/exam";
import type { Ledger } from "./ledgers";
import { digest, linesOf, plainBlocks, plainSpans } from "./plain-text";
import { keyIndexOf, type SourcePassage, type SourceQuestion } from "./source";

function passageSheet({ title, body, genre }: SourcePassage): string {
  let number = 0;
  const blocks = body.map((block) => linesOf([block]).map((line) => `[${++number}] ${plainSpans(line)}`).join("\n"));
  return `# ${title} (numbered by ${genre === "poem" ? "line" : "paragraph"})\n\n${blocks.join("\n\n")}`;
}

function questionSheet({ stem, choices }: SourceQuestion): string {
  // The drawing's own data goes with its description, so that a solver can see them disagree.
  const shown = stem.map((block) => (block.kind === "figure" ? `[figure: ${JSON.stringify(block.figure)}]` : plainBlocks([block])));
  return [...shown, ...choices.map((choice, at) => `${CHOICE_LETTERS[at]}) ${plainSpans(choice.spans)}`)].join("\n");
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

/** Each line is a ticket and a letter. Anything after the letter is a doubt, and counts as a disagreement. */
export function compareAnswers(questions: SourceQuestion[], answers: string) {
  const byTicket = new Map(questions.map((question) => [ticketOf(question), question]));
  const agreed: Ledger = {};
  const disputes: string[] = [];
  for (const line of answers.split("\n").filter((text) => text.trim())) {
    const [ticket = "", letter, ...doubt] = line.trim().split(/\s+/);
    const question = byTicket.get(ticket);
    const key = question && CHOICE_LETTERS[keyIndexOf(question)];
    if (!question) disputes.push(`${ticket} matches no question as it now stands`);
    else if (letter === key && doubt.length === 0) agreed[question.id] = solveDigest(question);
    else disputes.push(`${question.file}:${question.line} second-solve ${question.id}: key ${key}, solver ${[letter, ...doubt].join(" ")}`);
  }
  return { agreed, disputes };
}
