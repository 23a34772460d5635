import { checksEachQuestion } from "@/rules/exam";
import { draftsOf, putDrafts } from "@/storage/drafts";
import type { Attempt, Draft } from "@/storage/schema";
import { admitQuestions, type Shortfall } from "./access";
import { nextAdaptiveId } from "./adaptive-pick";
import { acceptDrafts, recordResponses } from "./answers";
import { finishAttempt } from "./finish";
import { attemptAt, changeAttempt, currentQuestionIds, freshDraft } from "./own-attempts";
import { command, type Turn } from "./study";

/** Opens a practice question, charging for it if it is new, or finishes the attempt when none is left. */
export async function showQuestion(
  turn: Turn,
  attempt: Attempt,
  position: number,
): Promise<Shortfall | null> {
  const isAdaptive = attempt.kind === "adaptive";
  const asked = currentQuestionIds(attempt);
  const questionId = isAdaptive ? await nextAdaptiveId(turn, attempt) : asked[position];
  if (!questionId) {
    await finishAttempt(turn, attempt, turn.now);
    return null;
  }
  const shortfall = await admitQuestions(turn, attempt, [questionId]);
  if (shortfall) return shortfall;
  const sections = isAdaptive
    ? [{ section: null, minutes: 0, questionIds: [...asked, questionId] }]
    : attempt.sections;
  const moved = await changeAttempt(turn, attempt, { position, sections });
  await putDrafts(turn.sql, [freshDraft(moved, position, turn.now)]);
  return null;
}

/** Closes one practice question, as marked in `draft`. */
export const checkQuestion = command(async (turn, draft: Draft) => {
  const attempt = await attemptAt(turn, draft);
  if (!attempt || !checksEachQuestion(attempt.kind)) return;
  if ((await acceptDrafts(turn, attempt, [draft])).length > 0)
    await recordResponses(turn, attempt, [draft.position], turn.now);
});

/** Moves on from a checked question. At a limit the attempt stays open, to go on tomorrow or with the pass. */
export const moveOnFrom = command(async (turn, attemptId: string, position: number) => {
  const attempt = await attemptAt(turn, { attemptId, sectionIndex: 0 });
  if (attempt?.position !== position || !checksEachQuestion(attempt.kind)) return null;
  const isChecked = (await draftsOf(turn.sql, attemptId)).length === 0;
  return isChecked ? showQuestion(turn, attempt, position + 1) : null;
});
