import { StyleSheet } from "react-native";
import { AppText, Icon, Row, useAnnouncement } from "@/components/kit";
import { useClockValue } from "@/hooks/use-clock";
import { SECOND_MS } from "@/rules/calendar";
import { guessWorth, hintFor } from "@/rules/coaching";
import { corner, space, usePalette } from "@/theme";
import { useMarks, useRunnerSession, useRunnerState } from "./runner-session";

export function HintNote() {
  const session = useRunnerSession();
  const { wash, text: color } = usePalette().tones.notice;
  const startsPassage = useRunnerState((state) => state.startsPassage);
  const marks = useMarks((current) => current);
  const hint = useClockValue((now) => hintFor(marks, session.getViewedMs(now)), SECOND_MS);
  const skipText = startsPassage
    ? "Done reading and still stuck? It’s fine to skip."
    : "It’s fine to skip. A blank saves time.";
  const message =
    hint === "guess"
      ? `Worth a guess: +${guessWorth(marks.eliminated.length).toFixed(2)} points on average`
      : skipText;
  useAnnouncement(hint ? message : null);
  if (!hint) return null;
  return (
    <Row role="alert" style={[styles.hint, { backgroundColor: wash }]}>
      <Icon name="bulb" size={18} color={color} />
      <AppText type="label" color={color} style={styles.text}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: {
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.md,
  },
  text: { flex: 1 },
});
