import { findAttempt } from "@/storage/attempts";
import { findEditableRow, putEditableRow } from "@/storage/editable-rows";
import { quietCommand, view } from "./study";

const getHighlightId = (attemptId: string, passageId: string) => `${attemptId}:${passageId}`;

export const loadHighlights = view(async ({ sql }, attemptId: string, passageId: string) => {
  const row = await findEditableRow(sql, "highlights", getHighlightId(attemptId, passageId));
  return row?.sentenceIndexes ?? [];
});

export const saveHighlights = quietCommand(
  async (context, attemptId: string, passageId: string, sentenceIndexes: number[]) => {
    // A retried save must not recreate a row after "Delete all my data".
    if (!(await findAttempt(context.sql, attemptId))) return;
    await putEditableRow(context, "highlights", {
      id: getHighlightId(attemptId, passageId),
      attemptId,
      sentenceIndexes,
    });
  },
);
