import type { Attempt, Response } from "@/storage/schema";
import type { Change } from "@/storage/sync-rows";
import { answerId } from "@/study/own-attempts";
import { hashText } from "./hash";

// Restoring a backup onto a second device duplicates the device id, open attempts and essay drafts, so two
// devices can write different append-only rows under one id. The losing row is kept as a conflict copy.
// Copy ids are deterministic, so every device that detects a conflict creates the same copy.

const ID_SEPARATOR = "~";

/** Returns the attempt or essay id that a conflict copy was derived from, or `id` itself for any other row. */
export const getOriginalId = (id: string): string => id.split(ID_SEPARATOR)[0] ?? id;

/** Wraps the response in a finished one-question redo attempt. */
function copyResponse(response: Response): Change[] {
  const { questionId, choice, level, answeredAt } = response;
  const attemptId = [response.attemptId, questionId, choice].join(ID_SEPARATOR);
  const attempt: Attempt = {
    id: attemptId,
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
    deviceId: "conflict-copy",
    sectionDeadlines: [],
    sections: [{ section: null, questionIds: [questionId], minutes: 0 }],
  };
  const id = answerId(attemptId, questionId);
  return [
    { table: "attempts", row: attempt },
    { table: "responses", row: { ...response, id, attemptId, sectionIndex: 0, position: 0, isRedo: true } },
  ];
}

/** Returns the rows that preserve `loser` when its choice or essay body differs from that of `winner`. */
export function createConflictCopy(loser: Change, winner: Change): Change[] {
  if (loser.table === "responses" && winner.table === "responses") {
    const { choice } = loser.row;
    return choice !== null && choice !== winner.row.choice ? copyResponse(loser.row) : [];
  }
  if (loser.table === "essays" && winner.table === "essays" && loser.row.body !== winner.row.body) {
    const id = [loser.row.id, hashText(loser.row.body)].join(ID_SEPARATOR);
    return [{ table: "essays", row: { ...loser.row, id } }];
  }
  return [];
}
