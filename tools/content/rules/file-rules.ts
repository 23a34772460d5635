import { problemAt, type Problem } from "../problem";
import { liveQuestions, type SourceQuestion, type Sources } from "../source";
import { findCardProblems } from "./cards";
import { computedKeyFaults } from "./computed-key";
import { equalChoiceFaults } from "./equal-choices";
import { equalityFaults } from "./equalities";
import { findLessonProblems } from "./lessons";
import { citationFaults, passageProblems } from "./passages";
import { findPromptProblems } from "./prompts";
import { shapeFaults } from "./shape";
import { spellingProblems } from "./spelling";
import { synonymFaults } from "./synonyms";

const QUESTION_RULES: Record<string, (question: SourceQuestion) => string[]> = {
  shape: shapeFaults,
  "equal-choices": equalChoiceFaults,
  "computed-key": (question) => [...computedKeyFaults(question), ...equalityFaults(question.steps)],
  synonyms: synonymFaults,
  citations: citationFaults,
};

const questionProblems = (question: SourceQuestion): Problem[] =>
  Object.entries(QUESTION_RULES).flatMap(([rule, faultsOf]) => faultsOf(question).map((fault) => problemAt(question, rule, `${question.id}: ${fault}`)));

/** The rules that need nothing beyond the file they judge. */
export async function fileProblems({ questionFiles, lessons, cardFiles, promptFiles }: Sources): Promise<Problem[]> {
  const problems = [
    ...liveQuestions(questionFiles).flatMap(questionProblems),
    ...questionFiles.flatMap(passageProblems),
    ...lessons.flatMap(findLessonProblems),
...cardFiles.flatMap((file) => file.cards).flatMap(findCardProblems),
...promptFiles.flatMap(findPromptProblems),
  ];
  for (const file of [...questionFiles, ...lessons, ...cardFiles, ...promptFiles]) problems.push(...(await spellingProblems(file)));
  return problems;
}
