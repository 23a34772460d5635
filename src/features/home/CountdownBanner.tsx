import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { LEVEL_FACTS } from "@/catalog/topics";
import { AppText, Column, GradientBanner, PencilIllustration, Row, Tag } from "@/components/kit";
import { useStudentProfile } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { formatFullDay } from "@/lib/format-time";
import type { PlanCalendar } from "@/rules/plan-calendar";
import { usePalette } from "@/theme";

const ILLUSTRATION_SIZE = 76;

function getHeadline({ stage, daysLeft }: PlanCalendar): string {
  if (stage === "testDay") return "Test day";
  if (stage === "datePassed") return "Test date passed";
  if (stage === "weeksUsed") return "Plan finished";
  return daysLeft === null ? "Your study plan" : `${formatCount(daysLeft, "day")} to go`;
}

export function CountdownBanner({ calendar }: { calendar: PlanCalendar }) {
  const { onBanner } = usePalette();
  const { level, testDate } = useStudentProfile();
  // The illustration is the first use of react-native-svg, so it is left out of the first frame.
  const hasMounted = useDeferredValue(true, false);
  return (
    <GradientBanner>
      <Row>
        <Column grow>
          <AppText type="display" color={onBanner}>
            {getHeadline(calendar)}
          </AppText>
          <AppText color={onBanner}>{testDate ? formatFullDay(testDate) : "No test date yet"}</AppText>
        </Column>
        <View style={styles.illustration}>
          {hasMounted && (
            <PencilIllustration
              pose={calendar.stage === "testDay" ? "cheer" : "wave"}
              size={ILLUSTRATION_SIZE}
            />
          )}
        </View>
      </Row>
      <Row wrap>
        <Tag tone="banner" icon="school" label={LEVEL_FACTS[level].name} />
        <Tag tone="banner" icon="calendar" label={`Week ${calendar.week} of ${calendar.totalWeeks}`} />
      </Row>
    </GradientBanner>
  );
}

const styles = StyleSheet.create({ illustration: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE } });
