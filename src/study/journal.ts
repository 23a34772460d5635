import { questionIdsOf } from "@/catalog/catalog";
import { drillsOfSkill } from "@/catalog/syllabus";
import type { ExamLevel } from "@/rules/exam";
import {
  getRemainingRetryCount,
  RETRIES_FORM_ID,
  SIMILAR_QUESTION_FORM_ID,
  type MistakeCause,
} from "@/rules/retries";
import { putEditableRow } from "@/storage/editable-rows";
import {
  countJournalEntries,
  countRetriesOnDay,
  findJournalEntry,
  listDueRetryIds,
  listJournalEntries,
  type JournalFilter,
} from "@/storage/journal";
import { findResponse } from "@/storage/responses";
import { unseenAmong } from "@/storage/sightings";
import { isFullyChecked, stopAttempt } from "./finish";
import { ownOpenAttempts } from "./own-attempts";
import { beginRedo } from "./redo";
import { beginAttempt } from "./start";
import { command, view, type UseCaseContext } from "./study";

export const loadJournal = view(async (context, filter: JournalFilter, limit: number) => ({
  counts: await countJournalEntries(context.sql, filter),
  entries: await listJournalEntries(context.sql, filter, limit),
  dueRetryCount: (await readDueRetryIds(context, filter.level)).length,
}));

/** Null when the question is not a miss, for example after its key was corrected. */
export const loadJournalEntry = view(async ({ sql }, questionId: string) => {
  const entry = await findJournalEntry(sql, questionId);
  const response = entry && (await findResponse(sql, entry.responseId));
  return entry && response ? { entry, response } : null;
});

export const setMistakeCause = command((context, questionId: string, cause: MistakeCause | null) =>
  putEditableRow(context, "mistakeTags", { questionId, cause }),
);

export async function readDueRetryIds(
  { sql, today, catalog }: UseCaseContext,
  level: ExamLevel,
): Promise<string[]> {
  const limit = getRemainingRetryCount(await countRetriesOnDay(sql, level, today));
  // The limit is applied after the filter, so that ids from a newer app cannot use it up.
  const dueIds = await listDueRetryIds(sql, level, today, Number.MAX_SAFE_INTEGER);
  const questionIds = dueIds.filter((id) => catalog.facts(id)).slice(0, limit);
  // Sorting by id keeps the questions of one passage together.
  return questionIds.sort();
}

/** Resumes today's retries. An attempt from another day is stopped, because its questions are out of date. */
export const startRetries = command(async (context, level: ExamLevel) => {
  const openAttempt = (await ownOpenAttempts(context)).find(
    (attempt) => attempt.formId === RETRIES_FORM_ID && attempt.level === level,
  );
  if (openAttempt && context.clock.dayAt(openAttempt.startedAt) !== context.today)
    await stopAttempt(context, openAttempt);
  return beginRedo(context, await readDueRetryIds(context, level), RETRIES_FORM_ID);
});

/** Starts a one-question drill of the same skill: unseen if possible, and at the nearest difficulty. */
export const startSimilarQuestion = command(async (context, questionId: string) => {
  const { sql, catalog } = context;
  const original = catalog.facts(questionId);
  if (!original) throw new Error(`questionId "${questionId}" is not in the catalog.`);
  const { level, skillId, difficulty } = original;
  const candidates = drillsOfSkill(catalog, level, skillId)
    .flatMap(questionIdsOf)
    .flatMap((id) => catalog.facts(id) ?? [])
    .filter((question) => question.skillId === skillId && question.id !== questionId)
    .sort((a, b) => Math.abs(a.difficulty - difficulty) - Math.abs(b.difficulty - difficulty));
  const candidateIds = candidates.map((question) => question.id);

  const openAttempt = (await ownOpenAttempts(context)).find(
    (attempt) => attempt.formId === SIMILAR_QUESTION_FORM_ID,
  );
  if (openAttempt) {
    const isCandidate = questionIdsOf(openAttempt).every((id) => candidateIds.includes(id));
    // Resuming avoids charging the allowance twice for a double tap.
    if (isCandidate && !(await isFullyChecked(context, openAttempt)))
      return { kind: "open" as const, attemptId: openAttempt.id };
    await stopAttempt(context, openAttempt);
  }

  const questionIds = [...(await unseenAmong(sql, candidateIds)), ...candidateIds, questionId].slice(0, 1);
  const sections = [{ section: null, questionIds, minutes: 0 }];
  return beginAttempt(context, { kind: "drill", level, formId: SIMILAR_QUESTION_FORM_ID, sections });
});
