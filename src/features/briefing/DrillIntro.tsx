import { questionIdsOf } from "@/catalog/catalog";
import type { TestForm } from "@/catalog/types";
import { Callout, ListRow, RowGroup, TitledGroup } from "@/components/kit";
import { SkillLessons } from "@/components/SkillLessons";
import { useAccess } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";

export function DrillIntro({ form, newQuestions }: { form: TestForm; newQuestions: number }) {
  const { data: access } = useAccess();
  const total = questionIdsOf(form).length;
  const tone = form.sections[0]?.section;
  const left = access && !access.hasPass ? access.allowance : null;
  return (
    <>
      {left && left.leftToday > 0 && left.leftToday < newQuestions && (
        <Callout
          tone="notice"
          icon="hourglass"
          title={`You have ${formatCount(left.leftToday, "free question")} left${left.leftInAll > left.leftToday ? " today" : ""}`}
          text={`This drill has ${newQuestions} new ones, so it will stop early and keep your place.`}
        />
      )}
      <RowGroup>
        <ListRow
          icon="barbell"
          tone={tone}
          title={`${total} questions, no clock`}
          detail={
            newQuestions < total
              ? `You have seen ${total - newQuestions} of them before.`
              : "All are new to you."
          }
        />
        <ListRow
          icon="checkmark-done"
          tone={tone}
          title="Check as you go"
          detail="See the steps after each question."
        />
      </RowGroup>
      {form.skillId && (
        <TitledGroup title="Want a refresher first?">
          <SkillLessons level={form.level} skillId={form.skillId} />
        </TitledGroup>
      )}
    </>
  );
}
