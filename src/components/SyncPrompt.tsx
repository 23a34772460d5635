import { useStore } from "zustand";
import { useServices } from "@/hooks/services";
import { useStudyMutation } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { AppText, Panel, RaisedButton } from "./kit";

/** Renders only while sync is paused for a decision by the student. */
export function SyncPrompt() {
  const { sync } = useServices();
  const phase = useStore(sync.status, (status) => status.phase);
  const unsyncedItemCount = useStore(sync.status, (status) => status.unsyncedItemCount);
  const submitDecision = useStudyMutation((_study, decide: () => Promise<void>) => decide());

  if (phase === "accountChanged") {
    return (
      <Panel tone="notice" label="Sync is paused">
        <AppText type="heading" role="heading">
          This is a different {sync.service} account
        </AppText>
        <AppText soft>
          If it is yours, sync will add the work on this device to it. If it is someone else’s, turn sync off.
        </AppText>
        <RaisedButton label="Sync with this account" onPress={() => submitDecision(sync.joinNewAccount)} />
        <RaisedButton
          secondary
          label="Turn sync off"
          onPress={() => submitDecision(() => sync.setEnabled(false))}
        />
      </Panel>
    );
  }
  if (phase !== "erasedElsewhere") return null;
  return (
    <Panel tone="notice" label="Sync is paused">
      <AppText type="heading" role="heading">
        Your data was deleted on another device
      </AppText>
      <AppText soft>
        This device has {formatCount(unsyncedItemCount, "piece of work", "pieces of work")} that the other one
        never had. Everything older will be deleted here too.
      </AppText>
      <RaisedButton label="Keep the new work" onPress={() => submitDecision(() => sync.resolveErase(true))} />
      <RaisedButton
        secondary
        tone="wrong"
        label="Delete it too"
        onPress={() => submitDecision(() => sync.resolveErase(false))}
      />
    </Panel>
  );
}
