import { checksEachQuestion } from "@/rules/exam";
import { draftsOf } from "@/storage/drafts";
import { idsWithInk } from "@/storage/drawings";
import { responsesOf } from "@/storage/responses";
import type { Attempt, Draft } from "@/storage/schema";
import { acceptDrafts, recordResponses } from "./answers";
import { attemptAt, changeAttempt, currentQuestionIds, type SectionTarget } from "./own-attempts";
import { rebuildThisWeek, tickPlan } from "./plan-upkeep";
import { command, type UseCaseContext } from "./study";

export async function finishAttempt(
  context: UseCaseContext,
  attempt: Attempt,
  finishedAt: number,
): Promise<void> {
  if (attempt.formId) await tickPlan(context, attempt.level, attempt.formId);
  await changeAttempt(context, attempt, { state: "finished", finishedAt });
  if (attempt.kind === "diagnostic") await rebuildThisWeek(context, attempt.level);
}

/** Whether `attempt` is untimed practice in which every question has a response. */
export async function isFullyChecked({ sql }: UseCaseContext, attempt: Attempt): Promise<boolean> {
  if (!checksEachQuestion(attempt.kind)) return false;
  return (await responsesOf(sql, attempt.id)).length === currentQuestionIds(attempt).length;
}

/** Ends an attempt and keeps its work. Adaptive practice has no last question, so this is how it finishes. */
export async function stopAttempt(context: UseCaseContext, attempt: Attempt): Promise<void> {
  const drafts = await draftsOf(context.sql, attempt.id);
  const inked = await idsWithInk(
    context.sql,
    drafts.map((draft) => draft.id),
  );
  // A practice question that was only glanced at is not a blank.
  const worked = drafts.filter(
    (draft) => !checksEachQuestion(attempt.kind) || draft.choice !== null || inked.includes(draft.id),
  );
  await recordResponses(
    context,
    attempt,
    worked.map((draft) => draft.position),
    context.now,
  );
  const isFinished = attempt.kind === "adaptive" || (await isFullyChecked(context, attempt));
  if (isFinished) await finishAttempt(context, attempt, context.now);
  else await changeAttempt(context, attempt, { state: "abandoned", finishedAt: context.now });
}

export const abandonAttempt = command(async (context, target: SectionTarget, unsaved: Draft[] = []) => {
  const attempt = await attemptAt(context, target);
  if (!attempt) return;
  await acceptDrafts(context, attempt, unsaved);
  await stopAttempt(context, attempt);
});
