import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import type { Question } from "@/catalog/types";
import type { ScratchPadHandle } from "@/components/scratch-pad/ScratchPad";
import type { Services } from "@/hooks/services";
import { isInTime } from "@/rules/deadlines";
import { checksEachQuestion } from "@/rules/exam";
import { applyMark, UNMARKED, type MarkAction, type Marks } from "@/rules/marks";
import type { Draft } from "@/storage/schema";
import { keepDraft, keepInk } from "@/study/answers";
import type { RunnerData } from "@/study/attempt-view";
import {
  answerId,
  currentDeadline,
  currentQuestionIds,
  freshDraft,
  sectionTargetOf,
} from "@/study/own-attempts";
import { checkQuestion } from "@/study/questions";
import { closeSection } from "@/study/sections";

interface RunnerState {
  position: number;
  question: Question;
  nextPassageId: string | null;
  /** Keyed by position. Holds each question that has been displayed and is still open. */
  drafts: Record<number, Draft>;
}

const indexByPosition = (drafts: Draft[]) =>
  Object.fromEntries(drafts.map((draft) => [draft.position, draft]));

/** In-memory state of the open section or practice question. Each action saves its own change. */
export function createRunnerSession({ study, saves }: Pick<Services, "study" | "saves">, data: RunnerData) {
  const { attempt } = data;
  const questionIds = currentQuestionIds(attempt);
  const deadline = currentDeadline(attempt) ?? Infinity;

  function loadQuestion(position: number): Question {
    const question = study.catalog.question(questionIds[position] ?? "");
    if (!question) throw new Error(`questionId "${questionIds[position]}" is not in the catalog.`);
    return question;
  }

  /** Null outside the section, and always in practice, where a question must be admitted before it is rendered. */
  function getAdjacentPosition(position: number, offset: -1 | 1): number | null {
    return !checksEachQuestion(attempt.kind) && questionIds[position + offset] ? position + offset : null;
  }

  function getQuestionState(position: number) {
    const nextPosition = getAdjacentPosition(position, 1);
    const nextFacts = nextPosition === null ? null : study.catalog.facts(questionIds[nextPosition] ?? "");
    return {
      position,
      question: loadQuestion(position),
      nextPassageId: nextFacts?.passageId ?? null,
    };
  }

  const store = createStore<RunnerState>(() => ({
    ...getQuestionState(attempt.position),
    drafts: indexByPosition(data.drafts),
  }));
  const inkByAnswerId = new Map<string, string | null>(data.ink);
  let pad: ScratchPadHandle | null = null;
  /** Null while the screen is unfocused or the app is in the background. */
  let visibleSince: number | null = null;
  let isClosed = false;

  const isOpen = (now: number) => !isClosed && isInTime(now, deadline);
  const getPosition = () => store.getState().position;

  /** Total foreground time on the question at `position`. */
  function getViewedMs(now: number, position = getPosition()): number {
    const savedMs = store.getState().drafts[position]?.viewedMs ?? 0;
    if (position !== getPosition() || visibleSince === null) return savedMs;
    return savedMs + Math.max(0, Math.min(now, deadline) - visibleSince);
  }

  /** Moves the elapsed time into a copy of the current draft. Empty when the question is already checked. */
  function takeTimedDrafts(now: number): Draft[] {
    const draft = store.getState().drafts[getPosition()];
    const timedDrafts = draft ? [{ ...draft, viewedMs: Math.round(getViewedMs(now)) }] : [];
    if (visibleSince !== null) visibleSince = now;
    return timedDrafts;
  }

  function saveDrafts(changedDrafts: Draft[], position = getPosition()) {
    store.setState((state) => ({
      ...(position !== state.position && getQuestionState(position)),
      drafts: { ...state.drafts, ...indexByPosition(changedDrafts) },
    }));
    for (const draft of changedDrafts) saves.keep(draft.id, () => keepDraft(study, draft, getPosition()));
  }

  function goToQuestion(position: number) {
    const now = study.clock.now();
    if (!isOpen(now) || !questionIds[position]) return;
    const newDrafts = store.getState().drafts[position] ? [] : [freshDraft(attempt, position, now)];
    saveDrafts([...takeTimedDrafts(now), ...newDrafts], position);
  }

  /** Saves pending ink and time, and returns every draft for the command that closes them. */
  function flushDrafts(): Draft[] {
    pad?.flush();
    saveDrafts(takeTimedDrafts(study.clock.now()));
    return Object.values(store.getState().drafts);
  }

  function closeSession(submitDrafts: (drafts: Draft[]) => Promise<unknown>) {
    if (isClosed) return;
    const drafts = flushDrafts();
    isClosed = true;
    saves.keep(`close ${attempt.id}`, () => submitDrafts(drafts));
  }

  return {
    attempt,
    questionIds,
    store,
    loadQuestion,
    getPosition,
    getAdjacentPosition,
    getViewedMs,
    goToQuestion,
    flushDrafts,
    attachPad(handle: ScratchPadHandle | null) {
      pad = handle;
    },
    /** Does nothing unless `position` is current, so that a late press cannot mark the next question. */
    markQuestion(action: MarkAction, position = getPosition()) {
      const now = study.clock.now();
      if (isOpen(now) && position === getPosition())
        saveDrafts(takeTimedDrafts(now).map((draft) => ({ ...applyMark(draft, action), markedAt: now })));
    },
    setVisible(isVisible: boolean) {
      goToQuestion(getPosition());
      visibleSince = isVisible ? study.clock.now() : null;
    },
    getInk: (questionId: string) => inkByAnswerId.get(answerId(attempt.id, questionId)) ?? null,
    saveInk(questionId: string, ink: string | null) {
      const id = answerId(attempt.id, questionId);
      inkByAnswerId.set(id, ink);
      saves.keep(`ink ${id}`, () => keepInk(study, attempt.id, questionId, ink));
    },
    endSection: () => closeSession((drafts) => closeSection(study, sectionTargetOf(attempt), drafts)),
    checkAnswer: () =>
      closeSession((drafts) => Promise.all(drafts.map((draft) => checkQuestion(study, draft)))),
  };
}

type RunnerSession = ReturnType<typeof createRunnerSession>;

export const RunnerSessionContext = createContext<RunnerSession | null>(null);

export function useRunnerSession(): RunnerSession {
  const session = useContext(RunnerSessionContext);
  if (!session) throw new Error("useRunnerSession was called outside RunnerSessionContext.");
  return session;
}

export const useRunnerState = <Value>(select: (state: RunnerState) => Value): Value =>
  useStore(useRunnerSession().store, select);

export const useMarks = <Value>(position: number, select: (marks: Marks) => Value): Value =>
  useRunnerState((state) => select(state.drafts[position] ?? UNMARKED));
