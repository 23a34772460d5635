import { checksEachQuestion } from "@/rules/exam";
import { draftsOf, putDrafts } from "@/storage/drafts";
import { idsWithInk } from "@/storage/drawings";
import { findResponse } from "@/storage/responses";
import type { Attempt, Response } from "@/storage/schema";
import type { Change } from "@/storage/sync-rows";
import { recordResponses } from "@/study/answers";
import { answerId, currentQuestionIds, freshDraft, ownOpenAttempts } from "@/study/own-attempts";
import type { Turn } from "@/study/study";
import { compareVersions, progressOf } from "./precedence";

// A backup restored onto a second device makes twins: two devices with one id, which can both go on with one attempt.

const SPARE_MARK = "~";

/** The attempt in which the answer was given. */
export const originalAttemptId = (attemptId: string): string => attemptId.split(SPARE_MARK)[0] ?? attemptId;

/** When twins chose differently on one question, the answer that gives way is kept as a redo of its own. */
export function spareFor(loser: Change, winner: Change): Change[] {
  if (loser.table !== "responses" || winner.table !== "responses") return [];
  const { attemptId, questionId, choice, level, answeredAt } = loser.row;
  if (choice === null || choice === winner.row.choice) return [];
  const id = [attemptId, questionId, choice].join(SPARE_MARK);
  const attempt: Attempt = {
    id,
    kind: "redo",
    level,
    formId: null,
    state: "finished",
    startedAt: answeredAt,
    finishedAt: answeredAt,
    startedWithPass: false,
    extraTime: false,
    currentSection: 0,
    position: 0,
    lastSectionEndedAt: null,
    breakEndsAt: null,
    updatedAt: 0,
    deviceId: SPARE_MARK,
    sectionDeadlines: [],
    sections: [{ section: null, questionIds: [questionId], minutes: 0 }],
  };
  const place = { id: answerId(id, questionId), attemptId: id, sectionIndex: 0, position: 0 };
  const response: Response = { ...loser.row, ...place, isRedo: true };
  return [
    { table: "attempts", row: attempt },
    { table: "responses", row: response },
  ];
}

/**
 * Where a twin has closed questions that are open here, what was marked or drawn here is recorded first.
 * Resolves to whether there were any.
 */
export async function closeOvertakenDrafts(turn: Turn, incoming: Change[]): Promise<boolean> {
  let hasClosed = false;
  for (const attempt of await ownOpenAttempts(turn)) {
    const drafts = await draftsOf(turn.sql, attempt.id);
    const draftIds = drafts.map((draft) => draft.id);
    const overtakes = (change: Change) =>
      change.table === "responses"
        ? draftIds.includes(change.row.id)
        : change.table === "attempts" &&
          change.row.id === attempt.id &&
          progressOf(change.row).join() !== progressOf(attempt).join() &&
          compareVersions(change, { table: "attempts", row: attempt }) > 0;
    if (!incoming.some(overtakes)) continue;
    const inked = await idsWithInk(turn.sql, draftIds);
    const worked = drafts.flatMap((draft) =>
      draft.choice !== null || inked.includes(draft.id) ? draft.position : [],
    );
    await recordResponses(turn, attempt, worked, turn.now);
    hasClosed = true;
  }
  return hasClosed;
}

/** Drafts don't travel, so a practice question that a twin left open needs one here. */
export async function reopenQuestions(turn: Turn, stored: Change[]): Promise<void> {
  const { sql, now, deviceId } = turn;
  for (const { table, row } of stored) {
    if (table !== "attempts" || row.deviceId !== deviceId || row.state !== "in_progress") continue;
    if (!checksEachQuestion(row.kind) || !currentQuestionIds(row)[row.position]) continue;
    const draft = freshDraft(row, row.position, now);
    const isShown = (await draftsOf(sql, row.id)).length > 0 || (await findResponse(sql, draft.id));
    if (!isShown) await putDrafts(sql, [draft]);
  }
}
