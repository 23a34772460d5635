import { SECOND_MS } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import type { JournalStatus } from "@/storage/journal";
import { putWork } from "@/storage/outbox";
import type { Draft, Response } from "@/storage/schema";
import { keepDraft } from "@/study/answers";
import { loadResults } from "@/study/attempt-view";
import { loadJournal } from "@/study/journal";
import { currentQuestionIds, freshDraft, sectionTargetOf } from "@/study/own-attempts";
import { checkQuestion, moveOnFrom } from "@/study/questions";
import { startRedo, type RedoOutcome } from "@/study/redo";
import { closeSection, startSection } from "@/study/sections";
import { command, rescore, type Study } from "@/study/study";
import { CORRECT_CHOICE, WRONG_CHOICE } from "../../../fixtures/catalog";
import { loadAttemptRow, loadDrafts, startAttempt } from "../../sync/support/actions";

export { loadAttemptRow, loadDrafts, startAttempt };

export interface AnswerInput {
  choice: number | null;
  eliminated?: number[];
  seconds?: number;
}

export const RIGHT: AnswerInput = { choice: CORRECT_CHOICE };
export const WRONG: AnswerInput = { choice: WRONG_CHOICE };
export const BLANK: AnswerInput = { choice: null };

export const repeatAnswer = (answer: AnswerInput, length: number): AnswerInput[] =>
  Array.from({ length }, () => answer);

const applyAnswer = (draft: Draft, { choice, eliminated = [], seconds = 0 }: AnswerInput): Draft => ({
  ...draft,
  choice,
  eliminated,
  viewedMs: seconds * SECOND_MS,
});

export function getAttemptId(outcome: RedoOutcome): string {
  if (outcome.kind !== "open") throw new Error(`Expected outcome.kind "open", received "${outcome.kind}".`);
  return outcome.attemptId;
}

export const loadResponses = async (study: Study, attemptId: string) =>
  (await loadResults(study, attemptId)).responses;

export const loadQuestionIds = async (study: Study, attemptId: string) =>
  currentQuestionIds(await loadAttemptRow(study, attemptId));

export const loadJournalPage = (study: Study, status: JournalStatus = "open", level: ExamLevel = "middle") =>
  loadJournal(study, { level, topicId: null, status }, 1000);

export async function loadOpenDraft(study: Study, attemptId: string): Promise<Draft> {
  const [draft] = await loadDrafts(study, attemptId);
  if (!draft) throw new Error(`Attempt "${attemptId}" has no open question.`);
  return draft;
}

export async function checkOpenQuestion(
  study: Study,
  attemptId: string,
  answer: AnswerInput,
): Promise<Draft> {
  const draft = applyAnswer(await loadOpenDraft(study, attemptId), answer);
  await checkQuestion(study, draft);
  return draft;
}

/** Checks each answer of an untimed attempt and advances. Resolves to the shortfall of the last advance. */
export async function answerQuestions(study: Study, attemptId: string, answers: AnswerInput[]) {
  let shortfall = null;
  for (const answer of answers) {
    const { position } = await checkOpenQuestion(study, attemptId, answer);
    shortfall = await moveOnFrom(study, attemptId, position);
  }
  return shortfall;
}

/** Gives `answer` to every remaining question of a drill or redo. */
export async function completePractice(study: Study, attemptId: string, answer = RIGHT): Promise<void> {
  const attempt = await loadAttemptRow(study, attemptId);
  const remainingCount = currentQuestionIds(attempt).length - attempt.position;
  await answerQuestions(study, attemptId, repeatAnswer(answer, remainingCount));
}

export async function runDrill(
  study: Study,
  formId: string,
  answers = repeatAnswer(RIGHT, 10),
): Promise<string> {
  const attemptId = await startAttempt(study, formId);
  await answerQuestions(study, attemptId, answers);
  return attemptId;
}

export async function runRedo(study: Study, questionIds: string[], answer: AnswerInput): Promise<void> {
  await completePractice(study, getAttemptId(await startRedo(study, questionIds)), answer);
}

/** Saves `answers` as drafts of the first questions of the open section. */
export async function saveAnswers(study: Study, attemptId: string, answers: AnswerInput[]): Promise<void> {
  const attempt = await loadAttemptRow(study, attemptId);
  for (const [position, answer] of answers.entries())
    await keepDraft(study, applyAnswer(freshDraft(attempt, position, study.clock.now()), answer), position);
}

/** Starts the current section if needed, saves `answers` and closes it. */
export async function runSection(
  study: Study,
  attemptId: string,
  answers: AnswerInput[] = [],
): Promise<void> {
  const target = sectionTargetOf(await loadAttemptRow(study, attemptId));
  await startSection(study, target);
  await saveAnswers(study, attemptId, answers);
  await closeSection(study, target);
}

/** Completes a timed test or the diagnostic. Questions beyond `answersBySection` are not reached. */
export async function runTest(
  study: Study,
  formId: string,
  answersBySection: AnswerInput[][] = [],
): Promise<string> {
  const attemptId = await startAttempt(study, formId);
  const { sections } = await loadAttemptRow(study, attemptId);
  for (const sectionIndex of sections.keys())
    await runSection(study, attemptId, answersBySection[sectionIndex]);
  return attemptId;
}

/** Stores a response as sync does when it arrives from a newer app. */
export const insertUnknownResponse = command(
  async ({ sql, catalog, now, today }, questionId: string, correct: boolean) => {
    const response: Response = {
      id: `remote:${questionId}`,
      attemptId: "remote",
      questionId,
      sectionIndex: 0,
      position: 0,
      choice: 4,
      eliminated: [],
      flagged: false,
      level: "middle",
      topicId: "numbers",
      correct,
      reached: true,
      isRedo: false,
      timeSpentSec: 10,
      answeredAt: now,
      answeredOn: today,
    };
    await putWork(sql, "responses", [response]);
    await rescore(sql, catalog, [questionId]);
  },
);
