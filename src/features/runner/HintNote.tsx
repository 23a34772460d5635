import { StyleSheet } from "react-native";
import { isFirstOfPassage } from "@/catalog/catalog";
import type { Question } from "@/catalog/types";
import { AppText, Icon, Row, useAnnouncement } from "@/components/kit";
import { useIsActivePage } from "@/components/Pager";
import { useCatalog } from "@/hooks/services";
import { useClockValue } from "@/hooks/use-clock";
import { SECOND_MS } from "@/rules/calendar";
import { guessWorth, hintFor } from "@/rules/coaching";
import { corner, space, usePalette } from "@/theme";
import { useMarks, useRunnerSession } from "./runner-session";

export function HintNote({ question, position }: { question: Question; position: number }) {
  const session = useRunnerSession();
  const { wash, text: color } = usePalette().tones.notice;
  const startsPassage = isFirstOfPassage(useCatalog(), question, session.questionIds[position - 1]);
  const marks = useMarks(position, (current) => current);
  const hint = useClockValue((now) => hintFor(marks, session.getViewedMs(now, position)), SECOND_MS);
  const skipText = startsPassage
    ? "Done reading and still stuck? It’s fine to skip."
    : "It’s fine to skip. A blank saves time.";
  const message =
    hint === "guess"
      ? `Worth a guess: +${guessWorth(marks.eliminated.length).toFixed(2)} points on average`
      : skipText;
  useAnnouncement(useIsActivePage() && hint ? message : null);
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
