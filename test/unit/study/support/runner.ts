import { createRunnerSession } from "@/features/runner/runner-session";
import { loadRunnerData } from "@/study/attempt-view";
import { createSaveKeeper } from "@/study/save-keeper";
import type { Study } from "@/study/study";

/** Opens `attemptId` in the foreground, as the runner screen does. */
export async function openRunner(study: Study, attemptId: string) {
  const saves = createSaveKeeper();
  const session = createRunnerSession({ study, saves }, await loadRunnerData(study, attemptId));
  session.setVisible(true);
  await flushSaves();
  return { session, hasUnsaved: () => saves.status.getState().hasUnsaved };
}

/** Settles the queued writes without running a retry. Requires Jest's fake timers. */
export const flushSaves = (): Promise<void> => jest.advanceTimersByTimeAsync(0);

/** Runs one retry of every failed write. Requires Jest's fake timers. */
export const retrySaves = (): Promise<void> => jest.runOnlyPendingTimersAsync();
