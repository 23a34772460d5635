import { loadBank } from "./bank";
import { readLedger } from "./ledgers";
import { reportProblems } from "./problem";
import { balanceProblems, balanceSummary } from "./rules/balance";
import { cloneProblems } from "./rules/clones";
import { findCoverageProblems } from "./rules/coverage";
import { fileProblems } from "./rules/file-rules";
import { formProblems } from "./rules/forms";
import { findLockProblems, findSolveProblems } from "./rules/ledgers";
import { liveQuestions } from "./source";

async function checkContent(paths: string[]) {
  const isWholeBank = paths.length === 0;
  const bank = loadBank(isWholeBank ? undefined : paths);
  const { questionFiles, lessons } = bank;
  const questions = liveQuestions(questionFiles);
  const problems = [...bank.problems, ...(await fileProblems(bank))];
  if (isWholeBank) {
    problems.push(
      ...balanceProblems(questions),
      ...cloneProblems(questions),
      ...formProblems(questionFiles),
...findCoverageProblems(bank),
...findLockProblems(bank, readLedger("lock")),
      ...findSolveProblems(bank, readLedger("solves")),
    );
  }
  if (!reportProblems(problems)) process.exitCode = 1;
  const passages = questionFiles.filter((file) => file.passage).length;
  const cardCount = bank.cardFiles.flatMap((file) => file.cards).length;
  const promptPairCount = bank.promptFiles.flatMap((file) => file.pairs).length;
  for (const line of balanceSummary(questions)) console.log(line);
  console.log(`${questions.length} questions, ${passages} passages, ${lessons.length} lessons, ${cardCount} cards, ${promptPairCount} prompt pairs, ${problems.length} problems`);
}

void checkContent(process.argv.slice(2));
