import { checksEachQuestion } from "@/rules/exam";
import { draftsOf, putDrafts } from "@/storage/drafts";
import { idsWithInk } from "@/storage/drawings";
import { findResponse } from "@/storage/responses";
import type { Attempt } from "@/storage/schema";
import { changeEssayDraftId } from "@/storage/sync-drafts";
import type { Change } from "@/storage/sync-rows";
import { recordResponses } from "@/study/answers";
import { currentQuestionIds, freshDraft, ownOpenAttempts } from "@/study/own-attempts";
import type { UseCaseContext } from "@/study/study";
import { compareTuples, getAttemptProgress } from "./precedence";

// After a backup restore, another device with the same id can advance an attempt or finish an essay for
// which this device still has drafts.

function closesDrafts({ table, row }: Change, attempt: Attempt, draftIds: string[]): boolean {
  if (table === "responses") return draftIds.includes(row.id);
  if (table !== "attempts" || row.id !== attempt.id) return false;
  return compareTuples(getAttemptProgress(row), getAttemptProgress(attempt)) > 0;
}

/**
 * Records, as responses, the drafts with a choice or ink whose questions `remoteChanges` close.
 * Call it before merging. Returns whether any attempt was affected.
 */
export async function recordConflictingDrafts(
  context: UseCaseContext,
  remoteChanges: Change[],
): Promise<boolean> {
  let hasChanged = false;
  for (const attempt of await ownOpenAttempts(context)) {
    const drafts = await draftsOf(context.sql, attempt.id);
    const draftIds = drafts.map((draft) => draft.id);
    if (!remoteChanges.some((change) => closesDrafts(change, attempt, draftIds))) continue;
    const draftIdsWithInk = await idsWithInk(context.sql, draftIds);
    const positions = drafts
      .filter((draft) => draft.choice !== null || draftIdsWithInk.includes(draft.id))
      .map((draft) => draft.position);
    await recordResponses(context, attempt, positions, context.now);
    hasChanged = true;
  }
  return hasChanged;
}

/** Drafts are not synced, so the open question of a practice attempt needs a new one. */
export async function createMissingDraft({ sql, now }: UseCaseContext, attempt: Attempt): Promise<void> {
  if (attempt.state !== "in_progress" || !checksEachQuestion(attempt.kind)) return;
  if (!currentQuestionIds(attempt)[attempt.position]) return;
  const draft = freshDraft(attempt, attempt.position, now);
  if ((await draftsOf(sql, attempt.id)).length > 0 || (await findResponse(sql, draft.id))) return;
  await putDrafts(sql, [draft]);
}

/** Makes local drafts consistent with `storedChanges`. Call it after merging. */
export async function reconcileDrafts(context: UseCaseContext, storedChanges: Change[]): Promise<void> {
  for (const { table, row } of storedChanges) {
    if (table === "attempts" && row.deviceId === context.deviceId) await createMissingDraft(context, row);
    // Finishing a draft under its old id would overwrite the downloaded essay.
    if (table === "essays") await changeEssayDraftId(context.sql, row.id, context.newId());
  }
}
