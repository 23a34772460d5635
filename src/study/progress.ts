import { shiftDay } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { summarizeGuessing } from "@/rules/guessing";
import { finishedAttempts } from "@/storage/attempts";
import { questionsByDay } from "@/storage/responses";
import {
  countFirstTriesByEliminated,
  firstTriesByTopic,
  firstTriesByWeek,
  listMissedEliminations,
  standingTotals,
} from "@/storage/standings";
import { readTestHistory } from "./attempt-view";
import { readAdherence } from "./plan-view";
import { quietCommand, type UseCaseContext } from "./study";

export const CHART_WEEK_COUNT = 8;

async function readGuessingSummary({ sql, catalog }: UseCaseContext, level: ExamLevel) {
  const keyEliminatedCount = (await listMissedEliminations(sql, level)).filter(({ questionId, eliminated }) =>
    eliminated.includes(catalog.facts(questionId)?.correctIndex ?? -1),
  ).length;
  return summarizeGuessing(await countFirstTriesByEliminated(sql, level), keyEliminatedCount);
}

/** A command, because reading the plan's adherence stores a week that has just started. */
export const loadProgress = quietCommand(async (context, level: ExamLevel, testLimit: number) => {
  const { sql, today } = context;
  const firstDay = shiftDay(today, 1 - CHART_WEEK_COUNT * 7);
  const countsByDay = await questionsByDay(sql, level, firstDay, today);
  const tests = await readTestHistory(context, level, testLimit + 1);
  const [diagnostic] = await finishedAttempts(sql, level, ["diagnostic"], 1);
  return {
    today,
    totals: await standingTotals(sql, level),
    topics: await firstTriesByTopic(sql, level),
    weeks: await firstTriesByWeek(sql, level, firstDay, today),
    /** Questions answered on each day of the charted weeks, ending today. */
    dailyCounts: Array.from(
      { length: CHART_WEEK_COUNT * 7 },
      (_, index) => countsByDay.get(shiftDay(firstDay, index)) ?? 0,
    ),
    adherence: await readAdherence(context, level),
    guessing: await readGuessingSummary(context, level),
    tests: tests.slice(0, testLimit),
    hasMoreTests: tests.length > testLimit,
    diagnosticId: diagnostic?.id,
  };
});

export type StudyProgress = Awaited<ReturnType<typeof loadProgress>>;
