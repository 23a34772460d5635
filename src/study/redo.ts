import { REVIEW_SIZE } from "@/catalog/syllabus";
import type { TopicId } from "@/catalog/topics";
import { checksEachQuestion, type ExamLevel } from "@/rules/exam";
import { reviewRef } from "@/rules/plan";
import { seenInReviewOrder, unseenAmong } from "@/storage/sightings";
import { stopAttempt } from "./finish";
import { currentQuestionIds, ownOpenAttempts } from "./own-attempts";
import { beginAttempt, type StartOutcome } from "./start";
import { command, view, type UseCaseContext } from "./study";

/** Seen questions, misses first, less those that an unfinished test has yet to ask. */
async function readRedoable(context: UseCaseContext, level: ExamLevel) {
  const unfinished = (await ownOpenAttempts(context)).filter((attempt) => !checksEachQuestion(attempt.kind));
  const underway = new Set(unfinished.flatMap(currentQuestionIds));
  return (await seenInReviewOrder(context.sql)).flatMap((seen) => {
    const facts = context.catalog.facts(seen.questionId);
    const isPending = seen.lastRight === null && underway.has(seen.questionId);
    return facts?.level === level && !isPending ? { ...seen, topicId: facts.topicId } : [];
  });
}

export const loadRedoable = view(readRedoable);

export type RedoOutcome = StartOutcome | { kind: "nothingSeen" };

export async function beginRedo(
  context: UseCaseContext,
  requestedIds: string[],
  formId: string | null,
): Promise<RedoOutcome> {
  const unseen = await unseenAmong(context.sql, requestedIds);
  const questions = [...new Set(requestedIds)]
    .filter((id) => !unseen.includes(id))
    .flatMap((id) => context.catalog.facts(id) ?? []);
  if (!questions[0]) return { kind: "nothingSeen" };
  const questionIds = questions.map((question) => question.id);
  const { level } = questions[0];

  const open = (await ownOpenAttempts(context)).find(
    (attempt) => attempt.kind === "redo" && attempt.level === level && attempt.formId === formId,
  );
  if (open && (formId !== null || currentQuestionIds(open).join() === questionIds.join()))
    return { kind: "open", attemptId: open.id };
  if (open) await stopAttempt(context, open);
  return beginAttempt(context, {
    kind: "redo",
    level,
    formId,
    sections: [{ section: null, questionIds, minutes: 0 }],
  });
}

export const startRedo = command((context, questionIds: string[]) => beginRedo(context, questionIds, null));

export const startTopicReview = command(async (context, level: ExamLevel, topicId: TopicId) => {
  const due = (await readRedoable(context, level))
    .filter((seen) => seen.topicId === topicId)
    .slice(0, REVIEW_SIZE);
  return beginRedo(
    context,
    due.map((seen) => seen.questionId),
    reviewRef(topicId),
  );
});
