import { questionIdsOf } from "@/catalog/catalog";
import { SECTION_NAMES } from "@/catalog/topics";
import type { TestForm } from "@/catalog/types";
import { Callout, MetricTile, Grid, ListRow, RowGroup, SECTION_ICONS, Tag } from "@/components/kit";
import { ExtraTimeSwitch } from "@/components/ExtraTimeSwitch";
import { ShareButton } from "@/components/ShareButton";
import { useServices } from "@/hooks/services";
import { useSettings } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { applyExtraTime } from "@/rules/deadlines";
import { buildAnswerSheetSvg } from "./answer-sheet";

export function TestRules({ form, newQuestions }: { form: TestForm; newQuestions: number }) {
  const { documentSharing } = useServices();
  const { extraTime } = useSettings();
  return (
    <>
      {newQuestions < questionIdsOf(form).length && (
        <Callout
          icon="refresh"
          title="You have seen some of these questions"
          text="Your score may run higher than on a fresh test."
        />
      )}
      <RowGroup label="Sections">
        {form.sections.map(({ section, questionIds, minutes }, index) => (
          <ListRow
            key={index}
            icon={SECTION_ICONS[section]}
            tone={section}
            title={SECTION_NAMES[section]}
            detail={formatCount(questionIds.length, "question")}
            trailing={<Tag icon="timer" tone={section} label={`${applyExtraTime(minutes, extraTime)} min`} />}
          />
        ))}
      </RowGroup>
      <Grid columns={3} gap="sm">
        <MetricTile tone="right" value="+1" label="Right" />
        <MetricTile tone="wrong" value="−¼" label="Wrong" />
        <MetricTile value="0" label="Blank" />
      </Grid>
      <Callout
        tone="notice"
        icon="lock-closed"
        title="You can’t go back to a section"
        text="Each has its own clock, which runs even if you leave the app. No calculator. Guess when you can rule out two choices."
      />
      <RowGroup>
        <ExtraTimeSwitch />
      </RowGroup>
      <ShareButton
        secondary
        icon="print"
        label="Printable answer sheet"
        fileName="Quarterpoint-answer-sheet"
        onShare={(target) => documentSharing.shareSvgPdf(buildAnswerSheetSvg(form, extraTime), target)}
      />
    </>
  );
}
