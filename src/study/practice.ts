import type { ExamLevel } from "@/rules/exam";
import { lastFinishedByForm } from "@/storage/attempts";
import { talliesByAttempt } from "@/storage/responses";
import { firstTriesByTopic } from "@/storage/standings";
import { readAccess } from "./access";
import { readUnfinishedAttempts } from "./attempt-view";
import { view } from "./study";

export const loadPractice = view(async (context, level: ExamLevel) => {
  const { sql } = context;
  const attemptIdsByForm = await lastFinishedByForm(sql);
  const getTally = await talliesByAttempt(sql, [...attemptIdsByForm.values()]);
  return {
    hasPass: (await readAccess(context)).hasPass,
    unfinished: await readUnfinishedAttempts(context, level),
    topics: await firstTriesByTopic(sql, level),
    /** The tally of each form's latest finished attempt, keyed by form id. */
    lastTallies: Object.fromEntries(
      [...attemptIdsByForm].map(([formId, attemptId]) => [formId, getTally(attemptId)]),
    ),
  };
});

export type PracticeData = Awaited<ReturnType<typeof loadPractice>>;
