import { StyleSheet } from "react-native";
import { AppText, Callout, Panel, Row, TitledGroup } from "@/components/kit";
import { formatCount } from "@/lib/format-text";
import { MAX_REPORTED_ELIMINATED, type GuessingAdvice, type GuessingSummary } from "@/rules/guessing";
import { formatQuarters } from "@/rules/scoring";

const ADVICE_TEXT: Record<GuessingAdvice, string> = {
  eliminateCarefully:
    "You often rule out the right answer. Only cross a choice out when you can say why it is wrong.",
  guessMore:
    "With two choices ruled out, your answers earn points. Next time, guess instead of leaving those blank.",
  keepGuessing: "With two choices ruled out, your answers earn points. Keep it up.",
  eliminateMore: "When you aren’t sure, try to rule out two choices before you answer.",
};

export function GuessingPanel({
  rows,
  missedGuessCount,
  eliminationCount,
  keyEliminatedCount,
  advice,
}: GuessingSummary) {
  return (
    <TitledGroup title="Your guessing" note="First tries, lucky guesses included">
      <Panel label="Your guessing">
        <Row aria-hidden>
          <AppText type="caption" soft style={styles.name}>
            Ruled out
          </AppText>
          <AppText type="caption" soft style={styles.cell}>
            Answers
          </AppText>
          <AppText type="caption" soft style={styles.cell}>
            Net points
          </AppText>
        </Row>
        {rows.map(({ eliminatedCount, answerCount, netQuarters }) => {
          const name =
            eliminatedCount === MAX_REPORTED_ELIMINATED
              ? `${eliminatedCount} or more`
              : formatCount(eliminatedCount, "choice");
          return (
            <Row
              key={name}
              accessible
              role="group"
              aria-label={`${name} ruled out: ${formatCount(answerCount, "answer")}, ${formatQuarters(netQuarters)} net points`}
            >
              <AppText type="label" style={styles.name}>
                {name}
              </AppText>
              <AppText style={styles.cell}>{answerCount}</AppText>
              <AppText type="label" style={styles.cell}>
                {formatQuarters(netQuarters)}
              </AppText>
            </Row>
          );
        })}
        <AppText type="small" soft>
          Blanks left with two or more ruled out: {missedGuessCount}.{"\n"}Times you ruled out the right
          answer: {keyEliminatedCount} of {eliminationCount}.
        </AppText>
        {advice ? (
          <Callout tone="notice" icon="bulb" text={ADVICE_TEXT[advice]} />
        ) : (
          <Callout text="It’s too early for advice. Keep practicing, and rule choices out as you go." />
        )}
      </Panel>
    </TitledGroup>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, cell: { flex: 1, textAlign: "right" } });
