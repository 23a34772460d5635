import { checksEachQuestion } from "@/rules/exam";
import { draftsOf, putDrafts } from "@/storage/drafts";
import type { Attempt, Draft } from "@/storage/schema";
import { admitQuestions, type Shortfall } from "./access";
import { nextAdaptiveId } from "./adaptive-pick";
import { acceptDrafts, recordResponses } from "./answers";
import { finishAttempt } from "./finish";
import { attemptAt, changeAttempt, currentQuestionIds, freshDraft } from "./own-attempts";
import { command, type UseCaseContext } from "./study";

/** Opens a practice question, charging for it if it is new, or finishes the attempt when none is left. */
export async function showQuestion(
  context: UseCaseContext,
  attempt: Attempt,
  position: number,
): Promise<Shortfall | null> {
  const isAdaptive = attempt.kind === "adaptive";
  const asked = currentQuestionIds(attempt);
  const questionId = isAdaptive ? await nextAdaptiveId(context, attempt) : asked[position];
  if (!questionId) {
    await finishAttempt(context, attempt, context.now);
    return null;
  }
  const shortfall = await admitQuestions(context, attempt, [questionId]);
  if (shortfall) return shortfall;
  const sections = isAdaptive
    ? [{ section: null, minutes: 0, questionIds: [...asked, questionId] }]
    : attempt.sections;
  const moved = await changeAttempt(context, attempt, { position, sections });
  await putDrafts(context.sql, [freshDraft(moved, position, context.now)]);
  return null;
}

/** Closes one practice question, as marked in `draft`. */
export const checkQuestion = command(async (context, draft: Draft) => {
  const attempt = await attemptAt(context, draft);
  if (!attempt || !checksEachQuestion(attempt.kind)) return;
  if ((await acceptDrafts(context, attempt, [draft])).length > 0)
    await recordResponses(context, attempt, [draft.position], context.now);
});

/** Moves on from a checked question. At a limit the attempt stays open, to go on tomorrow or with the pass. */
export const moveOnFrom = command(async (context, attemptId: string, position: number) => {
  const attempt = await attemptAt(context, { attemptId, sectionIndex: 0 });
  if (attempt?.position !== position || !checksEachQuestion(attempt.kind)) return null;
  const isChecked = (await draftsOf(context.sql, attemptId)).length === 0;
  return isChecked ? showQuestion(context, attempt, position + 1) : null;
});
