import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { seededChance, shuffled } from "@/rules/chance";
import { loadSoundBank } from "./bank";
import { formatBlindExample } from "./example-solve";
import { readLedger, writeLedger } from "./ledgers";
import { isExampleSolved, isSolved } from "./rules/ledgers";
import { blindSheet, compareAnswers } from "./second-solve";
import { liveQuestions } from "./source";

const HIDDEN_SAMPLE_SIZE = 100;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { answers: { type: "string" }, "hide-passages": { type: "string" } },
});
const { answers, "hide-passages": sampleSeed } = values;
const bank = loadSoundBank(positionals.length > 0 ? positionals : undefined);
const questions = liveQuestions(bank.questionFiles);
const examples = bank.lessons.flatMap((lesson) => lesson.examples);

if (answers) {
  const { agreed, disputes } = compareAnswers(questions, examples, readFileSync(answers, "utf8"));
  // Answers given without the passage measure guessing; they confirm no key.
  if (!sampleSeed) writeLedger("solves", { ...readLedger("solves"), ...agreed });
  console.log([...disputes, `${Object.keys(agreed).length} agree with the key, ${disputes.length} do not.`].join("\n"));
} else if (sampleSeed) {
  // One question a passage, so that no question hints at another's answer.
  const reading = shuffled(questions.filter((question) => question.passage), seededChance(sampleSeed));
  const sample = [...new Map(reading.map((question) => [question.passage, question])).values()];
  console.log(blindSheet(sample.slice(0, HIDDEN_SAMPLE_SIZE), { hidePassages: true }));
} else {
  const solves = readLedger("solves");
  const questionSheet = blindSheet(questions.filter((question) => !isSolved(question, solves)));
  const exampleSheets = examples.filter((example) => !isExampleSolved(example, solves)).map(formatBlindExample);
  console.log([questionSheet, ...exampleSheets].join("\n\n").trim());
}
