import type { Catalog } from "@/catalog/catalog";
import type { EssayPrompt } from "@/catalog/types";
import { applyExtraTime, deadlineFrom } from "@/rules/deadlines";
import { ESSAY_MINUTES } from "@/rules/essay";
import type { ExamLevel } from "@/rules/exam";
import { findEditableRow, putEditableRow } from "@/storage/editable-rows";
import {
  deleteEssayDraft,
  findEssay,
  findEssayDraft,
  insertEssayDraft,
  listEssays,
  updateEssayDraftBody,
} from "@/storage/essays";
import { putWork } from "@/storage/outbox";
import type { EssayDraft } from "@/storage/schema";
import { readAccess } from "./access";
import { readSettings } from "./settings";
import { command, quietCommand, view } from "./study";

export type PromptReference = Pick<EssayDraft, "level" | "promptPairId" | "promptIndex">;

/** Undefined for a prompt that only a newer version of the app has. */
export const findPrompt = (
  catalog: Catalog,
  { level, promptPairId, promptIndex }: PromptReference,
): EssayPrompt | undefined =>
  catalog.getPromptPairs(level).find((pair) => pair.id === promptPairId)?.prompts[promptIndex];

export const loadWriting = view(async (context, level: ExamLevel) => ({
  hasPass: (await readAccess(context)).hasPass,
  draft: await findEssayDraft(context.sql),
  essays: await listEssays(context.sql, level),
}));

export const loadEssay = view(async ({ sql }, essayId: string) => {
  const draft = await findEssayDraft(sql);
  return {
    draft: draft?.id === essayId ? draft : null,
    essay: (await findEssay(sql, essayId)) ?? null,
    checkedItemIds: (await findEditableRow(sql, "essayChecklists", essayId))?.checkedItemIds ?? [],
  };
});

/** Resolves to the id of the new or already open draft, or null when the prompt is locked. */
export const startEssay = command(async (context, reference: PromptReference) => {
  const { sql, now, catalog } = context;
  const openDraft = await findEssayDraft(sql);
  if (openDraft) return openDraft.id;
  const pair = catalog.getPromptPairs(reference.level).find(({ id }) => id === reference.promptPairId);
  if (!pair?.prompts[reference.promptIndex])
    throw new Error(`Prompt ${JSON.stringify(reference)} is not in the catalog.`);
  if (!pair.free && !(await readAccess(context)).hasPass) return null;
  const { extraTime } = await readSettings(context);
  const id = context.newId();
  await insertEssayDraft(sql, {
    ...reference,
    id,
    extraTime,
    body: "",
    startedAt: now,
    deadline: deadlineFrom(now, applyExtraTime(ESSAY_MINUTES, extraTime)),
  });
  return id;
});

export const saveEssayDraft = quietCommand(({ sql }, essayId: string, body: string) =>
  updateEssayDraftBody(sql, essayId, body),
);

/** Turns the draft into an immutable essay with `body`. A blank one is discarded. */
export const finishEssay = command(async ({ sql, now }, essayId: string, body: string) => {
  const draft = await findEssayDraft(sql);
  if (draft?.id !== essayId) return;
  if (body.trim() !== "")
    await putWork(sql, "essays", [{ ...draft, body, finishedAt: Math.min(now, draft.deadline) }]);
  await deleteEssayDraft(sql, essayId);
});

export const toggleChecklistItem = command(async (context, essayId: string, itemId: string) => {
  const currentIds = (await findEditableRow(context.sql, "essayChecklists", essayId))?.checkedItemIds ?? [];
  const checkedItemIds = currentIds.includes(itemId)
    ? currentIds.filter((id) => id !== itemId)
    : [...currentIds, itemId];
  await putEditableRow(context, "essayChecklists", { essayId, checkedItemIds });
});
