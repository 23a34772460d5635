import { LEVEL_FACTS } from "@/catalog/topics";
import { AppText, Column, GradientBanner, PencilIllustration, Row, Tag } from "@/components/kit";
import { useStudentProfile } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { formatFullDay } from "@/lib/format-time";
import type { PlanCalendar } from "@/rules/plan-calendar";
import { usePalette } from "@/theme";

function getHeadline({ stage, daysLeft }: PlanCalendar): string {
  if (stage === "testDay") return "Test day";
  if (stage === "datePassed") return "Test date passed";
  if (stage === "weeksUsed") return "Plan finished";
  return daysLeft === null ? "Your study plan" : `${formatCount(daysLeft, "day")} to go`;
}

export function CountdownBanner({ calendar }: { calendar: PlanCalendar }) {
  const { onBanner } = usePalette();
  const { level, testDate } = useStudentProfile();
  return (
    <GradientBanner>
      <Row>
        <Column grow>
          <AppText type="display" color={onBanner}>
            {getHeadline(calendar)}
          </AppText>
          <AppText color={onBanner}>{testDate ? formatFullDay(testDate) : "No test date yet"}</AppText>
        </Column>
        <PencilIllustration pose={calendar.stage === "testDay" ? "cheer" : "wave"} size={76} />
      </Row>
      <Row wrap>
        <Tag tone="banner" icon="school" label={LEVEL_FACTS[level].name} />
        <Tag tone="banner" icon="calendar" label={`Week ${calendar.week} of ${calendar.totalWeeks}`} />
      </Row>
    </GradientBanner>
  );
}
