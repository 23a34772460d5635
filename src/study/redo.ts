import { REVIEW_SIZE } from "@/catalog/syllabus";
import type { TopicId } from "@/catalog/topics";
import { checksEachQuestion, type ExamLevel } from "@/rules/exam";
import { reviewRef } from "@/rules/plan";
import { seenInReviewOrder, unseenAmong } from "@/storage/sightings";
import { stopAttempt } from "./finish";
import { currentQuestionIds, ownOpenAttempts } from "./own-attempts";
import { beginAttempt, type StartOutcome } from "./start";
import { command, view, type Turn } from "./study";

/** Seen questions, misses first, less those that an unfinished test has yet to ask. */
async function readRedoable(turn: Turn, level: ExamLevel) {
  const unfinished = (await ownOpenAttempts(turn)).filter((attempt) => !checksEachQuestion(attempt.kind));
  const underway = new Set(unfinished.flatMap(currentQuestionIds));
  return (await seenInReviewOrder(turn.sql)).flatMap((seen) => {
    const facts = turn.catalog.facts(seen.questionId);
    const isPending = seen.lastRight === null && underway.has(seen.questionId);
    return facts?.level === level && !isPending ? { ...seen, topicId: facts.topicId } : [];
  });
}

export const loadRedoable = view(readRedoable);

export type RedoOutcome = StartOutcome | { kind: "nothingSeen" };

async function beginRedo(turn: Turn, wanted: string[], formId: string | null): Promise<RedoOutcome> {
  const unseen = await unseenAmong(turn.sql, wanted);
  const questions = [...new Set(wanted)]
    .filter((id) => !unseen.includes(id))
    .flatMap((id) => turn.catalog.facts(id) ?? []);
  if (!questions[0]) return { kind: "nothingSeen" };
  const questionIds = questions.map((question) => question.id);
  const { level } = questions[0];

  const open = (await ownOpenAttempts(turn)).find(
    (attempt) => attempt.kind === "redo" && attempt.level === level && attempt.formId === formId,
  );
  if (open && (formId !== null || currentQuestionIds(open).join() === questionIds.join()))
    return { kind: "open", attemptId: open.id };
  if (open) await stopAttempt(turn, open);
  return beginAttempt(turn, {
    kind: "redo",
    level,
    formId,
    sections: [{ section: null, questionIds, minutes: 0 }],
  });
}

export const startRedo = command((turn, questionIds: string[]) => beginRedo(turn, questionIds, null));

export const startTopicReview = command(async (turn, level: ExamLevel, topicId: TopicId) => {
  const due = (await readRedoable(turn, level))
    .filter((seen) => seen.topicId === topicId)
    .slice(0, REVIEW_SIZE);
  return beginRedo(
    turn,
    due.map((seen) => seen.questionId),
    reviewRef(topicId),
  );
});
