import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/hooks/services";

const DEBOUNCE_MS = 1500;
/** iCloud transfers files in the background and reports no completion, so a waiting sync polls. */
const WAITING_RETRY_MS = 30_000;

/**
 * Syncs at launch, on foreground, on reconnection and after a change. While `isPaused`, nothing starts, so that a
 * drill is uploaded as one batch and a sign-in prompt cannot interrupt a timed section.
 */
export function useSyncTriggers(isPaused: boolean) {
  const { sync, study } = useServices();
  useEffect(() => {
    if (isPaused) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isActive = true;

    function scheduleSync(delayMs = DEBOUNCE_MS) {
      clearTimeout(timer);
      if (isActive) timer = setTimeout(() => void sync.run(), delayMs);
    }

    async function scheduleUpload() {
      if (await sync.hasPendingUploads().catch(() => false)) scheduleSync();
    }

    scheduleSync();
    const appState = AppState.addEventListener("change", (state) => state === "active" && scheduleSync());
    const network = addNetworkStateListener(({ isConnected }) => isConnected && scheduleSync());
    const unsubscribeFromDatabase = study.database.onChange(() => void scheduleUpload());
    const unsubscribeFromStatus = sync.status.subscribe(
      ({ phase }, previous) =>
        phase === "waiting" && previous.phase !== "waiting" && scheduleSync(WAITING_RETRY_MS),
    );
    return () => {
      isActive = false;
      clearTimeout(timer);
      appState.remove();
      network.remove();
      unsubscribeFromDatabase();
      unsubscribeFromStatus();
    };
  }, [sync, study, isPaused]);
}
