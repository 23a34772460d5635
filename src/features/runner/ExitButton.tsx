import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Dialog, IconButton, RaisedButton } from "@/components/kit";
import { useAppNavigation } from "@/hooks/navigation";
import { useStudyMutation } from "@/hooks/use-study";
import { isTimed, type AttemptKind } from "@/rules/exam";
import { abandonAttempt } from "@/study/finish";
import { sectionTargetOf } from "@/study/own-attempts";
import { useRunnerSession } from "./runner-session";

function getExitDialogText(kind: AttemptKind) {
  if (isTimed(kind)) {
    return {
      title: "Leave this test?",
      text: "The clock keeps running while you are away. If you abandon the test it gets no score, and your mistakes so far go to your journal.",
      leave: "Leave, the clock runs on",
      stop: "Abandon test",
    };
  }
  const stop = kind === "diagnostic" ? null : "Finish now";
  return {
    title: "Take a break?",
    text: `Your work is saved. You can pick up right here later${stop ? ", or finish now without the rest" : ""}.`,
    leave: "Save for later",
    stop,
  };
}

export function ExitButton() {
  const navigation = useAppNavigation();
  const session = useRunnerSession();
  const [step, setStep] = useState<"idle" | "confirming" | "leaving">("idle");
  const stopAttempt = useStudyMutation(abandonAttempt);
  const { title, text, leave, stop } = getExitDialogText(session.attempt.kind);

  // Android's back button asks the same question.
  usePreventRemove(step !== "leaving", () => setStep("confirming"));
  useEffect(() => {
    if (step === "leaving") navigation.goBack();
  }, [step, navigation]);

  return (
    <>
      <IconButton icon="close" label="Exit" onPress={() => setStep("confirming")} />
      {step === "confirming" && (
        <Dialog
          title={title}
          text={text}
          onClose={() => setStep("idle")}
          actions={
            <>
              <RaisedButton label="Keep working" onPress={() => setStep("idle")} />
              <RaisedButton secondary label={leave} onPress={() => setStep("leaving")} />
              {!!stop && (
                <RaisedButton
                  secondary
                  tone={isTimed(session.attempt.kind) ? "wrong" : "brand"}
                  label={stop}
                  onPress={() => stopAttempt(sectionTargetOf(session.attempt), session.flushDrafts())}
                />
              )}
            </>
          }
        />
      )}
    </>
  );
}
