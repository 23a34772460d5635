import { getTotalMinutes, questionIdsOf } from "@/catalog/catalog";
import type { TestForm } from "@/catalog/types";
import { applyExtraTime } from "@/rules/deadlines";
import { isTimed, type ExamLevel } from "@/rules/exam";
import { lastFinishedByForm } from "@/storage/attempts";
import type { Attempt } from "@/storage/schema";
import { unseenAmong } from "@/storage/sightings";
import { readAccess, type Shortfall } from "./access";
import { ownOpenAttempts, ownOpenTest } from "./own-attempts";
import { showQuestion } from "./questions";
import { startClock } from "./sections";
import { readSettings } from "./settings";
import { command, view, type UseCaseContext } from "./study";

export type Obstacle =
  { kind: "locked" } | { kind: "limit"; shortfall: Shortfall } | { kind: "otherTestOpen"; attempt: Attempt };

export type StartOutcome = { kind: "open"; attemptId: string } | Obstacle;

export async function beginAttempt(
  context: UseCaseContext,
  parts: Pick<Attempt, "kind" | "level" | "formId" | "sections">,
  extraTime = false,
): Promise<StartOutcome> {
  const attempt: Attempt = {
    ...parts,
    extraTime,
    id: context.newId(),
    deviceId: context.deviceId,
    updatedAt: 0,
    state: "in_progress",
    startedAt: context.now,
    finishedAt: null,
    startedWithPass: (await readAccess(context)).hasPass,
    currentSection: 0,
    position: 0,
    sectionDeadlines: [],
    lastSectionEndedAt: null,
    breakEndsAt: null,
  };
  // The attempt is stored with its first question or section, so a refused one leaves nothing behind.
  const shortfall = await (isTimed(attempt.kind)
    ? startClock(context, attempt)
    : showQuestion(context, attempt, 0));
  return shortfall ? { kind: "limit", shortfall } : { kind: "open", attemptId: attempt.id };
}

async function obstacleTo(
  context: UseCaseContext,
  form: TestForm,
  unseen: string[],
): Promise<Obstacle | null> {
  const { hasPass, allowance } = await readAccess(context);
  if (!form.free && !hasPass) return { kind: "locked" };
  const otherTest = isTimed(form.kind) && (await ownOpenTest(context));
  if (otherTest) return { kind: "otherTestOpen", attempt: otherTest };
  if (hasPass || form.kind === "diagnostic") return null;
  // A timed test must fit whole; a drill needs room only for its first question.
  const needed = isTimed(form.kind) ? unseen.length : Number(unseen[0] === questionIdsOf(form)[0]);
  return needed > allowance.leftToday ? { kind: "limit", shortfall: { needed, allowance } } : null;
}

async function readStartConditions(context: UseCaseContext, formId: string) {
  const form = context.catalog.form(formId);
  if (!form) throw new Error(`formId "${formId}" is not in the catalog.`);
  const open = (await ownOpenAttempts(context)).find((attempt) => attempt.formId === formId);
  const unseen = await unseenAmong(context.sql, questionIdsOf(form));
  return {
    form,
    openAttemptId: open?.id,
    newQuestions: unseen.length,
    obstacle: open ? null : await obstacleTo(context, form, unseen),
  };
}

/** What starting a form would do, so that the student can be told beforehand. */
export const loadBriefing = view(async (context, formId: string) => ({
  ...(await readStartConditions(context, formId)),
  lastAttemptId: (await lastFinishedByForm(context.sql)).get(formId),
}));

export const startForm = command(async (context, formId: string): Promise<StartOutcome> => {
  const { form, openAttemptId, obstacle } = await readStartConditions(context, formId);
  if (openAttemptId) return { kind: "open", attemptId: openAttemptId };
  if (obstacle) return obstacle;
  const extraTime = isTimed(form.kind) && (await readSettings(context)).extraTime;
  const sections =
    form.kind === "diagnostic"
      ? [
          {
            section: null,
            questionIds: questionIdsOf(form),
            minutes: getTotalMinutes(form),
          },
        ]
      : form.sections.map((section) => ({
          ...section,
          minutes: applyExtraTime(section.minutes, extraTime),
        }));
  return beginAttempt(context, { kind: form.kind, level: form.level, formId, sections }, extraTime);
});

export const startAdaptive = command(async (context, level: ExamLevel): Promise<StartOutcome> => {
  const open = (await ownOpenAttempts(context)).find(
    (attempt) => attempt.kind === "adaptive" && attempt.level === level,
  );
  return open
    ? { kind: "open", attemptId: open.id }
    : beginAttempt(context, { kind: "adaptive", level, formId: null, sections: [] });
});
