import { draftsOf } from "@/storage/drafts";
import { findAttempt } from "@/storage/attempts";
import { putRows } from "@/storage/batches";
import { putEditableRow } from "@/storage/editable-rows";
import { putWork } from "@/storage/outbox";
import { essayDrafts, type Attempt } from "@/storage/schema";
import { keepDraft, keepInk } from "@/study/answers";
import { saveHighlights } from "@/study/highlights";
import { setMistakeCause } from "@/study/journal";
import { finishLesson } from "@/study/lessons";
import { freshDraft } from "@/study/own-attempts";
import { enroll } from "@/study/profile";
import { checkQuestion, moveOnFrom } from "@/study/questions";
import { updateSettings } from "@/study/settings";
import { startForm } from "@/study/start";
import { command, view, type Study } from "@/study/study";
import { DRILL_LENGTH, getDrillId, LESSON_IDS } from "./catalog";

export const completeOnboarding = (study: Study, testDate: string | null = null) =>
  enroll(study, { level: "middle", testDate });

export async function startAttempt(study: Study, formId: string): Promise<string> {
  const outcome = await startForm(study, formId);
  if (outcome.kind !== "open") throw new Error(`startForm("${formId}") returned "${outcome.kind}".`);
  return outcome.attemptId;
}

export const loadAttemptRow = view(async ({ sql }, attemptId: string): Promise<Attempt> => {
  const attempt = await findAttempt(sql, attemptId);
  if (!attempt) throw new Error(`Attempt "${attemptId}" does not exist.`);
  return attempt;
});

export const loadDrafts = view(({ sql }, attemptId: string) => draftsOf(sql, attemptId));

interface AnswerOptions {
  choice?: number;
  ink?: string;
}

/** Answers the open question of a drill, if there is one, and advances to the next. */
export async function answerQuestion(
  study: Study,
  attemptId: string,
  { choice = 0, ink }: AnswerOptions = {},
) {
  const [draft] = await loadDrafts(study, attemptId);
  if (draft && ink) await keepInk(study, attemptId, draft.questionId, ink);
  if (draft) await checkQuestion(study, { ...draft, choice });
  await moveOnFrom(study, attemptId, (await loadAttemptRow(study, attemptId)).position);
}

export async function completeDrill(
  study: Study,
  drillIndex = 0,
  options: AnswerOptions = {},
): Promise<string> {
  const attemptId = await startAttempt(study, getDrillId(drillIndex));
  for (let index = 0; index < DRILL_LENGTH; index++) await answerQuestion(study, attemptId, options);
  return attemptId;
}

/** Saves a choice as a draft in the open section of a timed test. */
export async function markChoice(study: Study, attemptId: string, position: number, choice: number) {
  const draft = freshDraft(await loadAttemptRow(study, attemptId), position, study.clock.now());
  await keepDraft(study, { ...draft, choice }, position);
}

export const reviewCard = command(({ sql, now, today, newId }, rating: number = 3) =>
  putWork(sql, "cardReviews", [{ id: newId(), cardId: "card", rating, reviewedAt: now, reviewedOn: today }]),
);

/** Updates the open essay draft, or creates one. */
export const saveEssayDraft = command(async ({ sql, now, newId }, body: string) => {
  const [draft] = await sql.select().from(essayDrafts);
  const defaults = { level: "middle", promptPairId: "pair", promptIndex: 0, extraTime: false } as const;
  await putRows(sql, essayDrafts, [
    { ...defaults, id: newId(), startedAt: now, deadline: now, ...draft, body },
  ]);
});

export const finishEssayDraft = command(async ({ sql, now }) => {
  const essays = (await sql.select().from(essayDrafts)).map((draft) => ({ ...draft, finishedAt: now }));
  await putWork(sql, "essays", essays);
  await sql.delete(essayDrafts);
  return essays.map((essay) => essay.id);
});

export const saveChecklist = command((context, essayId: string, checkedItemIds: string[]) =>
  putEditableRow(context, "essayChecklists", { essayId, checkedItemIds }),
);

export async function writeEssay(study: Study, body: string): Promise<void> {
  await saveEssayDraft(study, body);
  for (const essayId of await finishEssayDraft(study)) await saveChecklist(study, essayId, ["opening"]);
}

/** Writes at least one row to every synced table. */
export async function populateSyncedTables(study: Study, drillIndex = 0): Promise<void> {
  await completeOnboarding(study, "2026-06-13");
  const attemptId = await completeDrill(study, drillIndex, { choice: 1, ink: "ink" });
  await finishLesson(study, "middle", LESSON_IDS[0]);
  await setMistakeCause(study, `${getDrillId(drillIndex)}-s0-q0`, "careless");
  await updateSettings(study, { hideTimer: true, textScale: 1.25 });
  await saveHighlights(study, attemptId, "passage", [0, 2]);
  await reviewCard(study);
  await writeEssay(study, 'She said, "¼ is enough." 🙂\nThe end.');
}
