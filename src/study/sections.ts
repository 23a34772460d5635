import { BREAK_MS, deadlineFrom } from "@/rules/deadlines";
import { checksEachQuestion } from "@/rules/exam";
import type { Attempt, Draft } from "@/storage/schema";
import { admitQuestions, type Shortfall } from "./access";
import { acceptDrafts, recordResponses } from "./answers";
import { finishAttempt } from "./finish";
import {
  attemptAt,
  changeAttempt,
  currentDeadline,
  currentQuestionIds,
  isBetweenSections,
  ownOpenTest,
  sectionTargetOf,
  type SectionTarget,
} from "./own-attempts";
import { command, view, type UseCaseContext } from "./study";

export async function startClock(context: UseCaseContext, attempt: Attempt): Promise<Shortfall | null> {
  const section = attempt.sections[attempt.currentSection];
  if (!section || !isBetweenSections(attempt)) return null;
  const shortfall = await admitQuestions(context, attempt, section.questionIds);
  if (shortfall) return shortfall;
  const sectionDeadlines = [...attempt.sectionDeadlines, deadlineFrom(context.now, section.minutes)];
  await changeAttempt(context, attempt, { sectionDeadlines, breakEndsAt: null });
  return null;
}

export const startSection = command(async (context, target: SectionTarget) => {
  const attempt = await attemptAt(context, target);
  return attempt ? startClock(context, attempt) : null;
});

export const takeBreak = command(async (context, target: SectionTarget) => {
  const attempt = await attemptAt(context, target);
  if (attempt?.breakEndsAt === null && isBetweenSections(attempt))
    await changeAttempt(context, attempt, { breakEndsAt: context.now + BREAK_MS });
});

/** `unsaved` carries drafts whose own write failed, so that closing cannot lose them. */
export const closeSection = command(async (context, target: SectionTarget, unsaved: Draft[] = []) => {
  const attempt = await attemptAt(context, target);
  if (!attempt || isBetweenSections(attempt) || checksEachQuestion(attempt.kind)) return;
  const questionIds = currentQuestionIds(attempt);
  const endedAt = Math.min(context.now, currentDeadline(attempt) ?? Infinity);
  await acceptDrafts(context, attempt, unsaved);
  // Review shows the diagnostic's unreached questions too.
  if (attempt.kind === "diagnostic") await admitQuestions(context, attempt, questionIds);
  await recordResponses(context, attempt, [...questionIds.keys()], endedAt);
  if (attempt.currentSection === attempt.sections.length - 1) await finishAttempt(context, attempt, endedAt);
  else
    await changeAttempt(context, attempt, {
      currentSection: attempt.currentSection + 1,
      position: 0,
      lastSectionEndedAt: endedAt,
    });
});

/** The timed section whose clock is running on this device, if any. */
export const loadRunningSection = view(async (context) => {
  const attempt = await ownOpenTest(context);
  const deadline = attempt && currentDeadline(attempt);
  if (!attempt || deadline === undefined) return null;
  return {
    ...sectionTargetOf(attempt),
    deadline,
    section: attempt.sections[attempt.currentSection]?.section ?? null,
  };
});
