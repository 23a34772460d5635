import { linesOf } from "../plain-text";
import { problemAt, type Problem } from "../problem";
import { liveQuestions, type LessonFile, type SourceQuestion, type Sources } from "../source";
import { computedKeyFaults } from "./computed-key";
import { drawableFaults } from "./drawable";
import { equalChoiceFaults } from "./equal-choices";
import { equalityFaults } from "./equalities";
import { citationFaults, passageProblems } from "./passages";
import { faultsWhere, shapeFaults } from "./shape";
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

function lessonProblems(lesson: LessonFile): Problem[] {
  const steps = lesson.examples.flatMap((example) => example.steps);
  return [
    ...faultsWhere(
      [lesson.examples.length < 2, "a lesson needs at least two worked examples"],
      [lesson.examples.some((example) => example.steps.length < 2), "an example needs at least two steps"],
    ),
    ...drawableFaults([...lesson.body, ...lesson.examples.flatMap((example) => example.problem)], steps),
    ...equalityFaults([...linesOf(lesson.body), ...steps]),
  ].map((fault) => problemAt(lesson, "lessons", fault));
}

/** The rules that need nothing beyond the file they judge. */
export async function fileProblems({ questionFiles, lessons }: Sources): Promise<Problem[]> {
  const problems = [
    ...liveQuestions(questionFiles).flatMap(questionProblems),
    ...questionFiles.flatMap(passageProblems),
    ...lessons.flatMap(lessonProblems),
  ];
  for (const file of [...questionFiles, ...lessons]) problems.push(...(await spellingProblems(file)));
  return problems;
}
