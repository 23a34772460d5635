import type { Catalog } from "@/catalog/catalog";
import { activityOf } from "@/catalog/syllabus";
import { checksEachQuestion, isTimed, type ExamLevel } from "@/rules/exam";
import { RETRIES_FORM_ID, SIMILAR_QUESTION_FORM_ID } from "@/rules/retries";
import { findAttempt, finishedAttempts, openAttempts } from "@/storage/attempts";
import { draftsOf } from "@/storage/drafts";
import { inkByResponse } from "@/storage/drawings";
import { responsesOf, talliesByAttempt } from "@/storage/responses";
import type { Attempt } from "@/storage/schema";
import { standingsOf } from "@/storage/standings";
import { answerId, currentQuestionIds } from "./own-attempts";
import { view, type UseCaseContext } from "./study";

const KIND_TITLES = {
  full: "Full test",
  mini: "Mini test",
  drill: "Drill",
  diagnostic: "Diagnostic",
  adaptive: "Adaptive Practice",
  redo: "Redo",
};

export function getAttemptTitle(
  catalog: Catalog,
  { kind, formId }: Pick<Attempt, "kind" | "formId">,
): string {
  if (formId === RETRIES_FORM_ID) return "Retries";
  if (formId === SIMILAR_QUESTION_FORM_ID) return "Similar question";
  return activityOf(catalog, formId ?? "")?.title ?? KIND_TITLES[kind];
}

export async function readResults({ sql }: UseCaseContext, attemptId: string) {
  const attempt = await findAttempt(sql, attemptId);
  if (!attempt) throw new Error(`attemptId "${attemptId}" is not in the database.`);
  return { attempt, responses: await responsesOf(sql, attemptId) };
}

export const loadResults = view(readResults);
export type AttemptResults = Awaited<ReturnType<typeof readResults>>;

/** All that the runner needs to show an attempt exactly as it was left. */
export const loadRunnerData = view(async (context, attemptId: string) => {
  const results = await readResults(context, attemptId);
  const questionIds = currentQuestionIds(results.attempt);
  const { kind, position } = results.attempt;
  return {
    ...results,
    drafts: await draftsOf(context.sql, attemptId),
    ink: await inkByResponse(
      context.sql,
      questionIds.map((questionId) => answerId(attemptId, questionId)),
    ),
    isRedo:
      checksEachQuestion(kind) &&
      (await standingsOf(context.sql, questionIds.slice(position, position + 1))).size > 0,
  };
});
export type RunnerData = Awaited<ReturnType<typeof loadRunnerData>>;

export const loadInk = view(
  async ({ sql }, responseId: string) => (await inkByResponse(sql, [responseId])).get(responseId) ?? null,
);

/** In-progress attempts at `level`, preceded by timed tests of either level, whose clocks keep running. */
export async function readUnfinishedAttempts({ sql, deviceId }: UseCaseContext, level: ExamLevel) {
  const attempts = (await openAttempts(sql))
    .filter((attempt) => attempt.level === level || isTimed(attempt.kind))
    .sort((a, b) => Number(isTimed(b.kind)) - Number(isTimed(a.kind)));
  return {
    local: attempts.filter((attempt) => attempt.deviceId === deviceId),
    remote: attempts.filter((attempt) => attempt.deviceId !== deviceId),
  };
}

/** Finished timed tests, newest first. */
export async function readTestHistory(
  { sql, catalog, clock }: UseCaseContext,
  level: ExamLevel,
  limit: number,
) {
  const tests = await finishedAttempts(sql, level, ["full", "mini"], limit);
  const tallyFor = await talliesByAttempt(
    sql,
    tests.map((test) => test.id),
  );
  return tests.map((test) => ({
    ...test,
    title: getAttemptTitle(catalog, test),
    day: clock.dayAt(test.finishedAt),
    tally: tallyFor(test.id),
  }));
}
export type TakenTest = Awaited<ReturnType<typeof readTestHistory>>[number];
