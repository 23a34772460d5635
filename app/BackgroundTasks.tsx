import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { SECTION_NAMES } from "@/catalog/topics";
import { useServices } from "@/hooks/services";
import { SLOW_POLL_INTERVAL_MS, useClockValue, useOnForeground } from "@/hooks/use-clock";
import { usePreferences } from "@/hooks/use-preferences";
import { SECOND_MS } from "@/rules/calendar";
import { isInTime } from "@/rules/deadlines";
import { loadAccess } from "@/study/access";
import { closeSection, loadRunningSection } from "@/study/sections";
import { useStore } from "zustand";
import { useSyncTriggers } from "./use-sync-triggers";

/** Query results depend on the local day and on pass expiry, which change without a database write. */
function useTimeInvalidation() {
  const { study } = useServices();
  const client = useQueryClient();
  const pass = useQuery({ queryKey: ["access"], queryFn: () => loadAccess(study) }).data?.pass;
  const today = useClockValue(study.clock.dayAt, SLOW_POLL_INTERVAL_MS);
  const isPassStale = useClockValue(
    (now) => !!pass && pass.kind !== "none" && isInTime(now, pass.expiresAt) !== (pass.kind === "active"),
    SLOW_POLL_INTERVAL_MS,
  );
  const previousDay = useRef(today);
  useEffect(() => {
    if (isPassStale || today !== previousDay.current) void client.invalidateQueries();
    previousDay.current = today;
  }, [client, today, isPassStale]);
}

/** Keeps the reminder in step with the running section, and submits a section that expires outside the runner. */
function useSectionDeadline(isRunnerOpen: boolean) {
  const { study, reminders, saves } = useServices();
  const { data: running } = useQuery({
    queryKey: ["runningSection"],
    queryFn: () => loadRunningSection(study),
  });
  const isExpired = useClockValue(
    (now) => !!running && !isInTime(now, running.deadline),
    SLOW_POLL_INTERVAL_MS,
  );
  const hasUnsaved = useStore(saves.status, (status) => status.hasUnsaved);

  useEffect(() => {
    if (running === undefined) return;
    const request = running
      ? reminders.schedule({
          at: running.deadline + SECOND_MS,
          title: `Time is up${running.section ? ` for ${SECTION_NAMES[running.section]}` : ""}`,
          body: "Your answers are saved. Open Quarterpoint to go on.",
        })
      : reminders.cancel();
    // The deadline is enforced by the database, so a failed reminder affects nothing else.
    request.catch(() => undefined);
  }, [reminders, running]);

  useEffect(() => {
    // Drafts that are still being retried must be stored before their section closes.
    if (running && isExpired && !isRunnerOpen && !hasUnsaved)
      saves.keep(`close ${running.attemptId}`, () => closeSection(study, running));
  }, [study, saves, running, isExpired, isRunnerOpen, hasUnsaved]);
}

/** App-wide effects. It is a leaf component so that its state changes render nothing else. */
export function BackgroundTasks() {
  const { passStore } = useServices();
  const routeName = usePreferences((preferences) => preferences.lastRoute?.name);
  useTimeInvalidation();
  useSectionDeadline(routeName === "Runner");
  useSyncTriggers(routeName === "Runner" || routeName === "EssayEditor" || routeName === "WordReview");
  // An unreachable store leaves the saved pass as it is; the Pass screen reports store errors.
  useOnForeground(() => void passStore.getEntitlement().catch(() => undefined));
  return null;
}
