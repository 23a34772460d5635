import { Dialog, RaisedButton } from "@/components/kit";
import { useStudyMutation } from "@/hooks/use-study";
import { abandonAttempt } from "@/study/finish";
import type { SectionTarget } from "@/study/own-attempts";

/** For use between sections, where no clock runs and leaving needs no confirmation. */
export function AbandonDialog({ target, onClose }: { target: SectionTarget; onClose(): void }) {
  const abandonTest = useStudyMutation(abandonAttempt);
  return (
    <Dialog
      title="Abandon this test?"
      text="It gets no score, and your mistakes so far stay in your journal."
      onClose={onClose}
      actions={
        <>
          <RaisedButton label="Keep going" onPress={onClose} />
          <RaisedButton secondary tone="wrong" label="Abandon test" onPress={() => abandonTest(target)} />
        </>
      }
    />
  );
}
