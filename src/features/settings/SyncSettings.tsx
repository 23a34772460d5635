import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";
import { Callout, ListRow, RowGroup, SwitchRow, TitledGroup } from "@/components/kit";
import { SyncPrompt } from "@/components/SyncPrompt";
import { useServices } from "@/hooks/services";
import { useStudyMutation } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { formatDayAndTime } from "@/lib/format-time";
import type { SyncStatus } from "@/sync/sync";

const PHASE_LABELS: Record<SyncStatus["phase"], string> = {
  deviceOnly: "On this device only",
  off: "On this device only",
  syncing: "Syncing…",
  waiting: "Waiting for the cloud",
  upToDate: "Up to date",
  accountChanged: "Paused",
  erasedElsewhere: "Paused",
};

export function SyncSettings() {
  const { sync } = useServices();
  const { phase, lastSyncAt, rejectedFileCount, canConnect } = useStore(sync.status);
  const setEnabled = useStudyMutation((_study, isEnabled: boolean) => sync.setEnabled(isEnabled));
  const connection = useMutation({ mutationFn: sync.connect });
  const isEnabled = phase !== "off";
  return (
    <TitledGroup title="Sync" note={`Between your own devices, through your ${sync.service}`}>
      <SyncPrompt />
      <RowGroup label="Sync">
        <ListRow
          icon={
            phase === "upToDate"
              ? "cloud-done"
              : phase === "syncing" || phase === "waiting"
                ? "cloud"
                : "cloud-offline"
          }
          title={PHASE_LABELS[phase]}
          detail={lastSyncAt === null ? "Not synced yet" : `Last sync ${formatDayAndTime(lastSyncAt)}`}
        />
        {isEnabled && canConnect && (
          <ListRow
            icon="link"
            title={`Connect ${sync.service}`}
            detail="Optional"
            onPress={() => connection.mutate()}
          />
        )}
        {isEnabled && !canConnect && <ListRow icon="sync" title="Sync now" onPress={() => void sync.run()} />}
        <SwitchRow
          icon="people"
          title="Use sync"
          detail="Turn it off if siblings share one account"
          value={isEnabled}
          onChange={setEnabled}
        />
      </RowGroup>
      {connection.isError && (
        <Callout
          announce
          tone="notice"
          icon="alert-circle"
          text={`${sync.service} couldn’t be connected. Check your connection and try again.`}
        />
      )}
      {rejectedFileCount > 0 && (
        <Callout
          tone="notice"
          text={`${formatCount(rejectedFileCount, "file")} in the cloud couldn’t be read. Updating Quarterpoint may help. Your work here is safe.`}
        />
      )}
    </TitledGroup>
  );
}
