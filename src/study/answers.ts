import { SECOND_MS } from "@/rules/calendar";
import { isInTime } from "@/rules/deadlines";
import { checksEachQuestion, isTimed } from "@/rules/exam";
import { judge } from "@/rules/scoring";
import { findAttempt, savePosition } from "@/storage/attempts";
import { deleteDrafts, draftsOf, putDrafts } from "@/storage/drafts";
import { idsWithInk, putInk } from "@/storage/drawings";
import { putWork, queueForSync } from "@/storage/outbox";
import { findResponse } from "@/storage/responses";
import type { Attempt, Draft, Response } from "@/storage/schema";
import { refreshStandings, standingsOf } from "@/storage/standings";
import { admitQuestions } from "./access";
import { answerId, attemptAt, currentDeadline, freshDraft } from "./own-attempts";
import { quietCommand, type UseCaseContext } from "./study";

/** Stores those drafts that were marked in time and whose question is still open. */
export async function acceptDrafts(
  { sql }: UseCaseContext,
  attempt: Attempt,
  drafts: Draft[],
): Promise<Draft[]> {
  const deadline = isTimed(attempt.kind) ? (currentDeadline(attempt) ?? -Infinity) : Infinity;
  const shown = checksEachQuestion(attempt.kind) ? await draftsOf(sql, attempt.id) : drafts;
  const accepted = drafts.filter(
    (draft) =>
      draft.sectionIndex === attempt.currentSection &&
      isInTime(draft.markedAt, deadline) &&
      shown.some(({ id }) => id === draft.id),
  );
  await putDrafts(sql, accepted);
  return accepted;
}

/** `position` is where the student now is, which is where the attempt resumes. */
export const keepDraft = quietCommand(async (context, draft: Draft, position: number) => {
  const attempt = await attemptAt(context, draft);
  if (!attempt || (await acceptDrafts(context, attempt, [draft])).length === 0) return;
  if (position !== attempt.position) await savePosition(context.sql, attempt.id, position);
  if (attempt.kind === "diagnostic") await admitQuestions(context, attempt, [draft.questionId]);
});

export const keepInk = quietCommand(
  async ({ sql, now }, attemptId: string, questionId: string, ink: string | null) => {
    // A save that was being retried must not outlive "Delete all my data".
    if (!(await findAttempt(sql, attemptId))) return;
    const id = answerId(attemptId, questionId);
    await putInk(sql, id, ink, now);
    if (ink !== null && (await findResponse(sql, id))) await queueForSync(sql, "drawings", [id]);
  },
);

/** Turns these positions of the open section into immutable responses. One with no draft was never reached. */
export async function recordResponses(
  context: UseCaseContext,
  attempt: Attempt,
  positions: number[],
  at: number,
): Promise<void> {
  const { sql, catalog, clock } = context;
  const drafts = new Map((await draftsOf(sql, attempt.id)).map((draft) => [draft.position, draft]));
  const closing = positions.map((position) => drafts.get(position) ?? freshDraft(attempt, position, at));
  const questionIds = closing.map((draft) => draft.questionId);
  const earlier = await standingsOf(sql, questionIds);
  const answeredOn = clock.dayAt(at);

  const responses = closing.map(({ viewedMs, markedAt, ...marks }): Response => {
    const facts = catalog.facts(marks.questionId);
    if (!facts) throw new Error(`This version of the app has no question ${marks.questionId}.`);
    const standing = earlier.get(facts.id);
    return {
      ...marks,
      level: facts.level,
      topicId: facts.topicId,
      correct: judge(marks.choice, facts.correctIndex),
      reached: drafts.has(marks.position),
      isRedo: standing !== undefined,
      timeSpentSec: Math.round(viewedMs / SECOND_MS),
      // A redo comes after what it redoes, whatever the clock says.
      answeredAt: Math.max(at, (standing?.lastAt ?? 0) + 1),
      answeredOn,
    };
  });

  await putWork(sql, "responses", responses);
  await queueForSync(
    sql,
    "drawings",
    await idsWithInk(
      sql,
      responses.map((response) => response.id),
    ),
  );
  await deleteDrafts(sql, attempt.id);
  await refreshStandings(sql, questionIds);
}
