import { sectionOfSkill, SKILLS } from "@/catalog/topics";
import { groupBy } from "@/rules/collections";
import { plainBlocks, plainSpans, wordsOf } from "../plain-text";
import { problemAt, type Problem } from "../problem";
import type { IdentifiedSource, SourceQuestion } from "../source";

const ALIKE_TRIPLES = 0.6;
const MOST_ALIKE_STEMS = 0.05;
const MOST_USES_OF_A_SENTENCE = 3;

/** Masks names and numbers but keeps each formula's shape, so a template with new numbers matches its source. */
function stemTriples({ stem }: SourceQuestion): Set<string> {
  const masked = plainBlocks(stem).replace(/\d[\d,.]*/g, "0").replace(/\b[A-Z][a-z]+\b/g, "N");
  const tokens = masked.match(/\\?[a-zA-Z]+|[0+\-=<>^(|]/g) ?? [];
  return new Set(tokens.slice(2).map((_, at) => tokens.slice(at, at + 3).join(" ")));
}

function alikeStems(questions: SourceQuestion[]): Problem[] {
  const stems = questions.filter(({ skill }) => sectionOfSkill(skill) === "quant").map((question) => ({ question, triples: [...stemTriples(question)] }));
  const users = groupBy(stems.flatMap(({ question, triples }) => triples.map((triple) => ({ question, triple }))), (use) => use.triple);
  const alike = stems.flatMap(({ question, triples }) => {
    const shared = groupBy(triples.flatMap((triple) => users.get(triple) ?? []), (use) => use.question);
    const [twin] = [...shared].find(([other, uses]) => other !== question && uses.length >= ALIKE_TRIPLES * triples.length) ?? [];
    return twin ? problemAt(question, "clones", `${question.id}: the stem reads like that of ${twin.id}`) : [];
  });
  return alike.length >= MOST_ALIKE_STEMS * stems.length ? alike : [];
}

/** Reports each use of a text beyond the first `allowed`. */
function repeats(questions: SourceQuestion[], allowed: number, textsOf: (question: SourceQuestion) => string[]): Problem[] {
  const uses = questions.flatMap((question) => textsOf(question).map((text) => ({ question, text })));
  return [...groupBy(uses, (use) => use.text)].flatMap(([text, group]) =>
    group.slice(allowed).map(({ question }) => problemAt(question, "clones", `${question.id}: ${text.slice(0, 90)} is also in ${group[0]?.question.id}`)),
  );
}

/** An analogy's stem pair and key pair, in either order. */
function testedPairs({ skill, level, stem, choices }: SourceQuestion): string[] {
  if (SKILLS[skill].topicId !== "analogies") return [];
  const whole = `${plainBlocks(stem)} ${plainSpans(choices.find((choice) => choice.isKey)?.spans ?? [])}`;
  return whole.toLowerCase().split(" as ").map((pair) => `the ${level} pair "${pair.split(" is to ").sort().join(", ")}"`);
}

const stemWord = ({ skill, stem }: SourceQuestion): string[] => (SKILLS[skill].topicId === "synonyms" ? [`the word ${plainBlocks(stem)}`] : []);

const wholeQuestion = ({ passage, stem, choices }: SourceQuestion): string[] =>
  passage ? [] : [`the question "${plainBlocks(stem)} ${choices.map((choice) => plainSpans(choice.spans)).sort().join(" ")}"`];

const sentences = ({ steps, choices }: SourceQuestion): string[] =>
  [...steps, ...choices.map((choice) => choice.note)].map(plainSpans).filter((text) => wordsOf(text).length > 0).map((text) => `the stock text "${text}"`);

export const cloneProblems = (questions: SourceQuestion[]): Problem[] => [
  ...alikeStems(questions),
  ...[stemWord, testedPairs, wholeQuestion].flatMap((textsOf) => repeats(questions, 1, textsOf)),
  ...repeats(questions, MOST_USES_OF_A_SENTENCE, sentences),
];

export const duplicateIdProblems = (items: IdentifiedSource[]): Problem[] =>
  [...groupBy(items, (item) => item.id).values()].flatMap(([first, ...others]) =>
    others.map((item) => problemAt(item, "shape", `${item.id} is already used at ${first?.file}:${first?.line}`)),
  );
