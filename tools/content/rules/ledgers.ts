import { orderDigest } from "../choice-order";
import { getExampleDigest } from "../example-solve";
import { ledgerFile, type Ledger } from "../ledgers";
import { problemAt, type Problem } from "../problem";
import { solveDigest } from "../second-solve";
import { liveQuestions, type SourceExample, type SourceQuestion, type Sources } from "../source";

/** Stored answers hold an id and a choice's position, so neither may change once released. */
export function lockProblems(questions: SourceQuestion[], lock: Ledger): Problem[] {
  const present = new Set(questions.map((question) => question.id));
  const removed = Object.keys(lock).filter((id) => !present.has(id));
  const changed = questions.filter((question) => lock[question.id] !== orderDigest(question));
  return [
    ...removed.map((id) => problemAt({ file: ledgerFile("lock"), line: 1 }, "lock", `${id} was released; keep it, with "retired: true"`)),
    ...changed.map((question) =>
      problemAt(
        question,
        "lock",
        question.id in lock
          ? `${question.id}: released choices cannot change; retire it and add a new id`
          : `${question.id}: not locked yet; run "npm run content:lock" once it is final`,
      ),
    ),
  ];
}

export const isSolved = (question: SourceQuestion, solves: Ledger): boolean => solves[question.id] === solveDigest(question);

export const isExampleSolved = (example: SourceExample, solves: Ledger): boolean => solves[example.id] === getExampleDigest(example);

export function findSolveProblems({ questionFiles, lessons }: Sources, solves: Ledger): Problem[] {
  const unsolved = [
    ...liveQuestions(questionFiles).filter((question) => !isSolved(question, solves)),
    ...lessons.flatMap((lesson) => lesson.examples).filter((example) => !isExampleSolved(example, solves)),
  ];
  return unsolved.map((item) => problemAt(item, "second-solve", `${item.id}: no second solve agrees with it as it now stands`));
}
