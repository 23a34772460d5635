import { StyleSheet } from "react-native";
import { SECTION_NAMES } from "@/catalog/topics";
import { AppText, Panel, Row } from "@/components/kit";
import { penaltyScore, tallyOf } from "@/rules/scoring";
import type { AttemptResults } from "@/study/attempt-view";
import { usePalette } from "@/theme";

export function SectionTable({ attempt, responses }: AttemptResults) {
  const { tones } = usePalette();
  return (
    <Panel label="Scores by section">
      <Row gap="xs" aria-hidden>
        <AppText type="caption" soft style={styles.name}>
          Section
        </AppText>
        {["Right", "Wrong", "Blank", "Score"].map((column) => (
          <AppText key={column} type="caption" soft style={styles.cell}>
            {column}
          </AppText>
        ))}
      </Row>
      {attempt.sections.map(({ section }, index) => {
        if (!section) return null;
        const tally = tallyOf(responses.filter((response) => response.sectionIndex === index));
        const name = `${index + 1}. ${SECTION_NAMES[section]}`;
        return (
          <Row
            key={index}
            gap="xs"
            accessible
            role="group"
            aria-label={`${name}: ${tally.right} right, ${tally.wrong} wrong, ${tally.blank} blank, score ${penaltyScore(tally)}`}
          >
            <AppText type="label" color={tones[section].text} style={styles.name}>
              {name}
            </AppText>
            {[tally.right, tally.wrong, tally.blank].map((count, column) => (
              <AppText key={column} style={styles.cell}>
                {count}
              </AppText>
            ))}
            <AppText type="label" style={styles.cell}>
              {penaltyScore(tally)}
            </AppText>
          </Row>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({ name: { flex: 2.3 }, cell: { flex: 1, textAlign: "right" } });
