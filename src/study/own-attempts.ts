import { isTimed } from "@/rules/exam";
import { UNMARKED } from "@/rules/marks";
import { editStamp } from "@/rules/stamps";
import { findAttempt, openAttempts } from "@/storage/attempts";
import { putWork } from "@/storage/outbox";
import type { Attempt, Draft } from "@/storage/schema";
import type { UseCaseContext } from "./study";

/** Commands name what they act on, so that a repeated or late one does nothing. */
export interface SectionTarget {
  attemptId: string;
  sectionIndex: number;
}

export const sectionTargetOf = (attempt: Attempt): SectionTarget => ({
  attemptId: attempt.id,
  sectionIndex: attempt.currentSection,
});

export const currentQuestionIds = (attempt: Attempt): string[] =>
  attempt.sections[attempt.currentSection]?.questionIds ?? [];

/** Undefined when untimed, and between sections. */
export const currentDeadline = (attempt: Attempt): number | undefined =>
  attempt.sectionDeadlines[attempt.currentSection];

export const isBetweenSections = (attempt: Attempt): boolean =>
  isTimed(attempt.kind) && currentDeadline(attempt) === undefined;

export const answerId = (attemptId: string, questionId: string): string => `${attemptId}:${questionId}`;

export function freshDraft(attempt: Attempt, position: number, now: number): Draft {
  const questionId = currentQuestionIds(attempt)[position];
  if (!questionId) throw new Error(`The section has no question ${position + 1}.`);
  return {
    ...UNMARKED,
    ...sectionTargetOf(attempt),
    id: answerId(attempt.id, questionId),
    questionId,
    position,
    viewedMs: 0,
    markedAt: now,
  };
}

export async function ownOpenAttempts({ sql, deviceId }: UseCaseContext): Promise<Attempt[]> {
  return (await openAttempts(sql)).filter((attempt) => attempt.deviceId === deviceId);
}

export async function ownOpenTest(context: UseCaseContext): Promise<Attempt | undefined> {
  return (await ownOpenAttempts(context)).find((attempt) => isTimed(attempt.kind));
}

/** The attempt, if this device has it open at the named section. */
export async function attemptAt(
  { sql, deviceId }: UseCaseContext,
  { attemptId, sectionIndex }: SectionTarget,
): Promise<Attempt | undefined> {
  const attempt = await findAttempt(sql, attemptId);
  const isCurrent =
    attempt?.state === "in_progress" &&
    attempt.deviceId === deviceId &&
    attempt.currentSection === sectionIndex;
  return isCurrent ? attempt : undefined;
}

export async function changeAttempt(
  { sql, now }: UseCaseContext,
  attempt: Attempt,
  change: Partial<Attempt>,
): Promise<Attempt> {
  const changed = { ...attempt, ...change, updatedAt: editStamp(now, attempt) };
  await putWork(sql, "attempts", [changed]);
  return changed;
}
