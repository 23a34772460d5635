import { TOPIC_IDS, TOPICS } from "@/catalog/topics";
import { getTopicAccuracy, rankTopics } from "@/rules/accuracy";
import { daysBetween, shiftDay } from "@/rules/calendar";
import { sumOf } from "@/rules/collections";
import type { ExamLevel } from "@/rules/exam";
import { findProfile } from "@/storage/plans";
import { questionsByDay } from "@/storage/responses";
import { firstTriesByTopic } from "@/storage/standings";
import { readTestHistory } from "./attempt-view";
import { readNextSteps } from "./pacing";
import { view } from "./study";

const REPORTED_TEST_COUNT = 3;

export const loadReport = view(async (context, level: ExamLevel) => {
  const { sql, today } = context;
  const testDate = (await findProfile(sql))?.testDate ?? null;
  const tests = await readTestHistory(context, level, REPORTED_TEST_COUNT);
  const firstTries = await firstTriesByTopic(sql, level);
  const dailyCounts = [...(await questionsByDay(sql, level, shiftDay(today, -6), today)).values()];
  const [nextStep = null] = tests[0] ? await readNextSteps(context, tests[0].id) : [];
  return {
    level,
    today,
    testDate,
    daysToTest: testDate === null ? null : daysBetween(today, testDate),
    tests,
    ...rankTopics(TOPIC_IDS.map((id) => ({ ...TOPICS[id], ...getTopicAccuracy(firstTries, [id]) }))),
    weekQuestionCount: sumOf(dailyCounts, (count) => count),
    weekActiveDayCount: dailyCounts.length,
    nextStep,
  };
});

export type ParentReport = Awaited<ReturnType<typeof loadReport>>;
