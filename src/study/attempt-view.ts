import type { Catalog } from "@/catalog/catalog";
import { activityOf } from "@/catalog/syllabus";
import { isTimed, type ExamLevel } from "@/rules/exam";
import { findAttempt, finishedAttempts, openAttempts } from "@/storage/attempts";
import { draftsOf } from "@/storage/drafts";
import { inkByResponse } from "@/storage/drawings";
import { responsesOf, talliesByAttempt } from "@/storage/responses";
import type { Attempt } from "@/storage/schema";
import { answerId, currentQuestionIds } from "./own-attempts";
import { view, type Turn } from "./study";

const KIND_TITLES = {
  full: "Full test",
  mini: "Mini test",
  drill: "Drill",
  diagnostic: "Diagnostic",
  adaptive: "Adaptive Practice",
  redo: "Redo",
};

export const attemptTitle = (catalog: Catalog, { kind, formId }: Pick<Attempt, "kind" | "formId">): string =>
  activityOf(catalog, formId ?? "")?.title ?? KIND_TITLES[kind];

async function readResults({ sql }: Turn, attemptId: string) {
  const attempt = await findAttempt(sql, attemptId);
  if (!attempt) throw new Error("This test is no longer on this device.");
  return { attempt, responses: await responsesOf(sql, attemptId) };
}

export const loadResults = view(readResults);
export type AttemptResults = Awaited<ReturnType<typeof readResults>>;

/** All that the runner needs to show an attempt exactly as it was left. */
export const loadSitting = view(async (turn, attemptId: string) => {
  const results = await readResults(turn, attemptId);
  const answerIds = currentQuestionIds(results.attempt).map((questionId) => answerId(attemptId, questionId));
  return {
    ...results,
    drafts: await draftsOf(turn.sql, attemptId),
    ink: await inkByResponse(turn.sql, answerIds),
  };
});
export type Sitting = Awaited<ReturnType<typeof loadSitting>>;

export const loadInk = view(
  async ({ sql }, responseId: string) => (await inkByResponse(sql, [responseId])).get(responseId) ?? null,
);

/** Unfinished work at this level, after any timed test: its clock matters whatever the level. */
export const loadUnfinished = view(async ({ sql, deviceId }, level: ExamLevel) => {
  const open = (await openAttempts(sql))
    .filter((attempt) => attempt.level === level || isTimed(attempt.kind))
    .sort((a, b) => Number(isTimed(b.kind)) - Number(isTimed(a.kind)));
  return {
    here: open.filter((attempt) => attempt.deviceId === deviceId),
    elsewhere: open.filter((attempt) => attempt.deviceId !== deviceId),
  };
});

/** Finished timed tests, newest first. */
export async function readTestHistory({ sql, catalog, clock }: Turn, level: ExamLevel, limit: number) {
  const tests = await finishedAttempts(sql, level, ["full", "mini"], limit);
  const tallyFor = await talliesByAttempt(
    sql,
    tests.map((test) => test.id),
  );
  return tests.map((test) => ({
    ...test,
    title: attemptTitle(catalog, test),
    day: clock.dayAt(test.finishedAt),
    tally: tallyFor(test.id),
  }));
}
export type TakenTest = Awaited<ReturnType<typeof readTestHistory>>[number];
