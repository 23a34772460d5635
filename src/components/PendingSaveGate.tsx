import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useAppNavigation } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { IllustratedMessage, Page } from "./kit";

/**
 * Delays mounting an editor while earlier saves are being retried. It would load stale rows, and its next save would
 * overwrite the pending work.
 */
export function PendingSaveGate({ children }: { children: ReactNode }) {
  const navigation = useAppNavigation();
  const hasUnsaved = useStore(useServices().saves.status, (status) => status.hasUnsaved);
  const [isBlocked, setIsBlocked] = useState(hasUnsaved);
  if (isBlocked && !hasUnsaved) setIsBlocked(false);
  if (!isBlocked) return children;
  return (
    <Page body="centered" onBack={navigation.goBack}>
      <IllustratedMessage
        pose="think"
        title="Still saving your work"
        text="This opens as soon as it is saved."
      />
    </Page>
  );
}
