import { AppText, Chips, IllustratedMessage, Panel, QueryFallback, RaisedButton } from "@/components/kit";
import { PastAnswer } from "@/components/question/PastAnswer";
import { useStartWithinAllowance } from "@/components/use-start-within-allowance";
import { useToday } from "@/hooks/use-clock";
import { useStudyMutation, useStudyQuery } from "@/hooks/use-study";
import { joinWithDots } from "@/lib/format-text";
import { formatShortDay } from "@/lib/format-time";
import { MISTAKE_CAUSES } from "@/rules/retries";
import { loadJournalEntry, setMistakeCause, startSimilarQuestion } from "@/study/journal";
import { CAUSE_LABELS, describeRetry } from "./entry-labels";

const CAUSE_CHIPS = MISTAKE_CAUSES.map((cause) => ({ value: cause, label: CAUSE_LABELS[cause] }));

export function MistakeDetail({ questionId, reservedWidth }: { questionId: string; reservedWidth?: number }) {
  const today = useToday();
  const query = useStudyQuery("journalEntry", loadJournalEntry, [questionId]);
  const saveCause = useStudyMutation(setMistakeCause);
  const similarQuestion = useStartWithinAllowance(startSimilarQuestion);
  if (query.data === undefined) return <QueryFallback query={query} />;
  if (query.data === null)
    return <IllustratedMessage pose="rest" title="This is no longer in your journal" />;
  const { entry, response } = query.data;
  return (
    <PastAnswer
      response={response}
      reservedWidth={reservedWidth}
      heading={joinWithDots(formatShortDay(entry.missedOn), describeRetry(entry, today))}
    >
      <Panel>
        <AppText type="overline" soft>
          What happened?
        </AppText>
        <Chips
          wrap
          label="What happened?"
          options={CAUSE_CHIPS}
          value={entry.cause}
          onChange={(cause) => saveCause(questionId, cause === entry.cause ? null : cause)}
        />
      </Panel>
      {similarQuestion.limitOffer ?? (
        <RaisedButton
          icon="shuffle"
          label="Try a similar question"
          onPress={() => similarQuestion.startPractice(questionId)}
        />
      )}
    </PastAnswer>
  );
}
