import { BREAK_MS, deadlineFrom, isInTime } from "@/rules/deadlines";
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
import { command, view, type Study, type Turn } from "./study";

export async function startClock(turn: Turn, attempt: Attempt): Promise<Shortfall | null> {
  const section = attempt.sections[attempt.currentSection];
  if (!section || !isBetweenSections(attempt)) return null;
  const shortfall = await admitQuestions(turn, attempt, section.questionIds);
  if (shortfall) return shortfall;
  const sectionDeadlines = [...attempt.sectionDeadlines, deadlineFrom(turn.now, section.minutes)];
  await changeAttempt(turn, attempt, { sectionDeadlines, breakEndsAt: null });
  return null;
}

export const startSection = command(async (turn, target: SectionTarget) => {
  const attempt = await attemptAt(turn, target);
  return attempt ? startClock(turn, attempt) : null;
});

export const takeBreak = command(async (turn, target: SectionTarget) => {
  const attempt = await attemptAt(turn, target);
  if (attempt?.breakEndsAt === null && isBetweenSections(attempt))
    await changeAttempt(turn, attempt, { breakEndsAt: turn.now + BREAK_MS });
});

/** `unsaved` carries drafts whose own write failed, so that closing cannot lose them. */
export const closeSection = command(async (turn, target: SectionTarget, unsaved: Draft[] = []) => {
  const attempt = await attemptAt(turn, target);
  if (!attempt || isBetweenSections(attempt) || checksEachQuestion(attempt.kind)) return;
  const questionIds = currentQuestionIds(attempt);
  const endedAt = Math.min(turn.now, currentDeadline(attempt) ?? Infinity);
  await acceptDrafts(turn, attempt, unsaved);
  // Review shows the diagnostic's unreached questions too.
  if (attempt.kind === "diagnostic") await admitQuestions(turn, attempt, questionIds);
  await recordResponses(turn, attempt, [...questionIds.keys()], endedAt);
  if (attempt.currentSection === attempt.sections.length - 1) await finishAttempt(turn, attempt, endedAt);
  else
    await changeAttempt(turn, attempt, {
      currentSection: attempt.currentSection + 1,
      position: 0,
      lastSectionEndedAt: endedAt,
    });
});

/** The timed section whose clock is running on this device, if any. */
export const loadRunningSection = view(async (turn) => {
  const attempt = await ownOpenTest(turn);
  const deadline = attempt && currentDeadline(attempt);
  if (!attempt || deadline === undefined) return null;
  return {
    ...sectionTargetOf(attempt),
    deadline,
    section: attempt.sections[attempt.currentSection]?.section ?? null,
  };
});

export async function closeOverdueSection(study: Study): Promise<void> {
  const running = await loadRunningSection(study);
  if (running && !isInTime(study.clock.now(), running.deadline)) await closeSection(study, running);
}
