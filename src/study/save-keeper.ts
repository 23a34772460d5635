import { createStore } from "zustand/vanilla";

const RETRY_MS = 2000;

type Save = () => Promise<unknown>;

/** Holds work whose write failed and tries it again until it lands. It outlives every screen. */
export function createSaveKeeper() {
  const latest = new Map<string, Save>();
  const failedKeys = new Set<string>();
  const status = createStore(() => ({ hasUnsaved: false }));

  async function attempt(key: string, save: Save) {
    if (latest.get(key) !== save) return;
    const saved = await save().then(
      () => true,
      () => false,
    );
    if (latest.get(key) !== save) return;
    if (saved) {
      latest.delete(key);
      failedKeys.delete(key);
    } else {
      failedKeys.add(key);
      setTimeout(() => void attempt(key, save), RETRY_MS);
    }
    const hasUnsaved = failedKeys.size > 0;
    if (hasUnsaved !== status.getState().hasUnsaved) status.setState({ hasUnsaved });
  }

  return {
    status,
    /** A later save under the same key replaces one that is waiting to be retried. */
    keep(key: string, save: Save) {
      latest.set(key, save);
      void attempt(key, save);
    },
  };
}

export type SaveKeeper = ReturnType<typeof createSaveKeeper>;
