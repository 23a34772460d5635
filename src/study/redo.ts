import { REVIEW_SIZE } from "@/catalog/syllabus";
import type { TopicId } from "@/catalog/topics";
import { checksEachQuestion, type ExamLevel } from "@/rules/exam";
import { reviewRef } from "@/rules/plan";
import { openAttempts } from "@/storage/attempts";
import { seenInReviewOrder } from "@/storage/sightings";
import { isFullyChecked, stopAttempt } from "./finish";
import { currentQuestionIds, ownOpenAttempts } from "./own-attempts";
import { beginAttempt, type StartOutcome } from "./start";
import { command, view, type UseCaseContext } from "./study";

/** Seen questions, misses first, except the unanswered ones of a test section that is open on any device. */
async function readRedoableSightings({ sql }: UseCaseContext) {
  const openTests = (await openAttempts(sql)).filter((attempt) => !checksEachQuestion(attempt.kind));
  const openQuestionIds = new Set(openTests.flatMap(currentQuestionIds));
  return (await seenInReviewOrder(sql)).filter(
    ({ questionId, lastRight }) => lastRight !== null || !openQuestionIds.has(questionId),
  );
}

async function readRedoable(context: UseCaseContext, level: ExamLevel) {
  return (await readRedoableSightings(context)).flatMap((sighting) => {
    const facts = context.catalog.facts(sighting.questionId);
    return facts?.level === level ? { ...sighting, topicId: facts.topicId } : [];
  });
}

export const loadRedoable = view(readRedoable);

export type RedoOutcome = StartOutcome | { kind: "nothingSeen" };

export async function beginRedo(
  context: UseCaseContext,
  requestedIds: string[],
  formId: string | null,
): Promise<RedoOutcome> {
  const redoableIds = new Set((await readRedoableSightings(context)).map((sighting) => sighting.questionId));
  const questions = [...new Set(requestedIds)]
    .filter((id) => redoableIds.has(id))
    .flatMap((id) => context.catalog.facts(id) ?? []);
  if (!questions[0]) return { kind: "nothingSeen" };
  const questionIds = questions.map((question) => question.id);
  const { level } = questions[0];

  const open = (await ownOpenAttempts(context)).find(
    (attempt) => attempt.kind === "redo" && attempt.level === level && attempt.formId === formId,
  );
  if (open) {
    const isSameRequest = formId !== null || currentQuestionIds(open).join() === questionIds.join();
    if (isSameRequest && !(await isFullyChecked(context, open))) return { kind: "open", attemptId: open.id };
    await stopAttempt(context, open);
  }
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
