import { orderDigest } from "../choice-order";
import { getExampleDigest } from "../example-solve";
import { ledgerFile, type Ledger } from "../ledgers";
import { problemAt, type Problem } from "../problem";
import { solveDigest } from "../second-solve";
import { getStudyItems, liveQuestions, type SourceExample, type SourceQuestion, type Sources } from "../source";

/** The lock value of a lesson, card or prompt pair: only its id is fixed, and its text may change. */
const RELEASED = "released";

const getLockEntries = (sources: Sources) => [
  ...sources.questionFiles.flatMap((file) => file.questions).map((item) => ({ item, value: orderDigest(item) })),
  ...getStudyItems(sources).map((item) => ({ item, value: RELEASED })),
];

/** Returns `lock` with an entry for each new id. Existing entries are never overwritten. */
export const extendLock = (sources: Sources, lock: Ledger): Ledger => ({
  ...Object.fromEntries(getLockEntries(sources).map(({ item, value }) => [item.id, value])),
  ...lock,
});

/** Stored data holds ids and choice indexes, so neither may change once released. */
export function findLockProblems(sources: Sources, lock: Ledger): Problem[] {
  const entries = getLockEntries(sources);
  const presentIds = new Set(entries.map(({ item }) => item.id));
  const removedIds = Object.keys(lock).filter((id) => !presentIds.has(id));
  const removalProblems = removedIds.map((id) =>
    problemAt({ file: ledgerFile("lock"), line: 1 }, "lock", `${id} was released and cannot be removed; restore it (a question can take "retired: true")`),
  );
  const changeProblems = entries.filter(({ item, value }) => lock[item.id] !== value).map(({ item }) => {
    const cause = item.id in lock ? "released choices cannot change; retire it and add a new id" : 'not locked yet; run "npm run content:lock" once it is final';
    return problemAt(item, "lock", `${item.id}: ${cause}`);
  });
  return [...removalProblems, ...changeProblems];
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
