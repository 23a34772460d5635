import { useState } from "react";
import { Dialog, RaisedButton } from "@/components/kit";
import { useStudyMutation } from "@/hooks/use-study";
import { abandonAttempt } from "@/study/finish";
import type { SectionTarget } from "@/study/own-attempts";

/** For use between sections, where no clock runs and leaving needs no confirmation. */
export function AbandonButton({ target }: { target: SectionTarget }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const abandonTest = useStudyMutation(abandonAttempt);
  return (
    <>
      <RaisedButton secondary compact tone="wrong" label="Abandon" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Abandon this test?"
          text="It gets no score, and your mistakes so far stay in your journal."
          onClose={() => setIsConfirming(false)}
          actions={<RaisedButton tone="wrong" label="Abandon test" onPress={() => abandonTest(target)} />}
        />
      )}
    </>
  );
}
