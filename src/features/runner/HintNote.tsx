import { memo } from "react";
import { Callout } from "@/components/kit";
import { useClockValue } from "@/hooks/use-clock";
import { guessWorth, hintFor } from "@/rules/coaching";
import { useMarks, useRunnerSession } from "./runner-session";

export const HintNote = memo(function HintNote({ startsPassage }: { startsPassage: boolean }) {
  const session = useRunnerSession();
  const marks = useMarks((current) => current);
  const hint = useClockValue((now) => hintFor(marks, session.getViewedMs(now)), 1000);
  if (!hint) return null;
  if (hint === "guess") {
    const ruledOut = marks.eliminated.length;
    const text = `With ${ruledOut} wrong choices ruled out, a guess earns ${guessWorth(ruledOut).toFixed(2)} points on average.`;
    return <Callout announce tone="notice" icon="bulb" title="Worth a guess" text={text} />;
  }
  const lead = startsPassage ? "Take the time you need to read. After that, if" : "If";
  return (
    <Callout
      announce
      tone="notice"
      icon="bulb"
      title="It’s fine to skip"
      text={`${lead} you can’t rule out any choice, a guess gains nothing on average, and a blank saves time.`}
    />
  );
});
