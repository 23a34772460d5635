import { checksEachQuestion } from "@/rules/exam";
import { draftsOf } from "@/storage/drafts";
import { idsWithInk } from "@/storage/drawings";
import type { Attempt, Draft } from "@/storage/schema";
import { acceptDrafts, recordResponses } from "./answers";
import { attemptAt, changeAttempt, type SectionTarget } from "./own-attempts";
import { rebuildThisWeek, tickPlan } from "./plan-upkeep";
import { command, type Turn } from "./study";

export async function finishAttempt(turn: Turn, attempt: Attempt, finishedAt: number): Promise<void> {
  if (attempt.formId) await tickPlan(turn, attempt.level, attempt.formId);
  await changeAttempt(turn, attempt, { state: "finished", finishedAt });
  if (attempt.kind === "diagnostic") await rebuildThisWeek(turn, attempt.level);
}

/** Ends an attempt early and keeps its work. Adaptive practice has no last question, so this is how it finishes. */
export async function stopAttempt(turn: Turn, attempt: Attempt): Promise<void> {
  const drafts = await draftsOf(turn.sql, attempt.id);
  const inked = await idsWithInk(
    turn.sql,
    drafts.map((draft) => draft.id),
  );
  // A practice question that was only glanced at is not a blank.
  const worked = drafts.filter(
    (draft) => !checksEachQuestion(attempt.kind) || draft.choice !== null || inked.includes(draft.id),
  );
  await recordResponses(
    turn,
    attempt,
    worked.map((draft) => draft.position),
    turn.now,
  );
  await changeAttempt(turn, attempt, {
    state: attempt.kind === "adaptive" ? "finished" : "abandoned",
    finishedAt: turn.now,
  });
}

export const abandonAttempt = command(async (turn, target: SectionTarget, unsaved: Draft[] = []) => {
  const attempt = await attemptAt(turn, target);
  if (!attempt) return;
  await acceptDrafts(turn, attempt, unsaved);
  await stopAttempt(turn, attempt);
});
