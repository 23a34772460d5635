import { useState } from "react";
import { useStore } from "zustand";
import { Dialog, ListRow, RaisedButton, RowGroup } from "@/components/kit";
import { useServices } from "@/hooks/services";
import { resetPreferences } from "@/hooks/use-preferences";
import { useStudyMutation } from "@/hooks/use-study";

export function DeleteDataRow() {
  const { sync, documentSharing } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSyncOff = useStore(sync.status, (status) => status.phase === "off");
  const cloudText = isSyncOff
    ? `. Sync is off, so your ${sync.service} is left as it is`
    : `, and any copy it synced to your ${sync.service}`;
  // The reminder is cancelled by the root, which observes that no section is running.
  const deleteAllData = useStudyMutation(async () => {
    await documentSharing.deleteExports();
    await sync.eraseEverything();
    resetPreferences();
  });

  function confirmDeletion() {
    setIsConfirming(false);
    deleteAllData();
  }

  return (
    <>
      <RowGroup>
        <ListRow icon="trash" tone="wrong" title="Delete all my data" onPress={() => setIsConfirming(true)} />
      </RowGroup>
      {isConfirming && (
        <Dialog
          title="Delete all your data?"
          text={`This deletes your answers, drawings, writing, word cards, plan and settings from this device${cloudText}. It can’t be undone. If you have a pass, you keep it.`}
          onClose={() => setIsConfirming(false)}
          actions={
            <>
              <RaisedButton secondary label="Keep my data" onPress={() => setIsConfirming(false)} />
              <RaisedButton tone="wrong" label="Delete everything" onPress={confirmDeletion} />
            </>
          }
        />
      )}
    </>
  );
}
