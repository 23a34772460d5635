import { useState } from "react";
import { StyleSheet } from "react-native";
import { questionIdsOf } from "@/catalog/catalog";
import { SKILLS, TOPICS, topicsIn } from "@/catalog/topics";
import type { TestForm } from "@/catalog/types";
import { SECTION_CHIPS } from "@/components/chip-options";
import { AppText, Chips, Column, Grid, Panel, TitledGroup } from "@/components/kit";
import { useAppNavigation } from "@/hooks/navigation";
import { formatAccuracy, formatCount, joinWithDots } from "@/lib/format-text";
import { getTopicAccuracy } from "@/rules/accuracy";
import type { SectionKind } from "@/rules/exam";
import { questionCount, type Tally } from "@/rules/scoring";
import type { PracticeData } from "@/study/practice";
import { space, useBreakpoints, usePalette } from "@/theme";

function DrillTile({
  drill,
  section,
  lastTally,
}: {
  drill: TestForm;
  section: SectionKind;
  lastTally?: Tally;
}) {
  const navigation = useAppNavigation();
  const detail = lastTally
    ? `${lastTally.right} of ${questionCount(lastTally)} right`
    : formatCount(questionIdsOf(drill).length, "question");
  return (
    <Panel
      tone={section}
      tinted={!!lastTally}
      label={`${drill.title} drill, ${detail}`}
      style={styles.tile}
      onPress={() => navigation.navigate("Briefing", { formId: drill.id })}
    >
      <AppText type="label">{drill.title}</AppText>
      <AppText type="small" soft>
        {detail}
      </AppText>
    </Panel>
  );
}

export function DrillGrid({
  drills,
  topics,
  lastTallies,
}: { drills: TestForm[] } & Pick<PracticeData, "topics" | "lastTallies">) {
  const [section, setSection] = useState<SectionKind>("quant");
  const { isTablet, isExtraWide } = useBreakpoints();
  const { tones } = usePalette();
  return (
    <TitledGroup title="Drills" note="One skill at a time, with no clock">
      <Chips label="Section" options={SECTION_CHIPS} value={section} onChange={setSection} />
      {topicsIn(section).map((topicId) => {
        const accuracy = getTopicAccuracy(topics, [topicId]);
        return (
          <Column key={topicId} gap="sm">
            <AppText type="overline" color={tones[section].text}>
              {joinWithDots(
                TOPICS[topicId].name,
                accuracy.answered > 0 && `${formatAccuracy(accuracy)} right`,
              )}
            </AppText>
            <Grid gap="sm" columns={isExtraWide ? 4 : isTablet ? 3 : 2}>
              {drills
                .filter(({ skillId }) => skillId && SKILLS[skillId].topicId === topicId)
                .map((drill) => (
                  <DrillTile
                    key={drill.id}
                    drill={drill}
                    section={section}
                    lastTally={lastTallies[drill.id]}
                  />
                ))}
            </Grid>
          </Column>
        );
      })}
    </TitledGroup>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: "space-between", gap: space.xs, padding: space.md },
});
