import { getTotalMinutes, questionIdsOf } from "@/catalog/catalog";
import type { TestForm } from "@/catalog/types";
import { ListRow, IllustratedMessage, RowGroup } from "@/components/kit";

export function DiagnosticIntro({ form }: { form: TestForm }) {
  return (
    <>
      <IllustratedMessage
        pose="think"
        title="Find your starting point"
        text="A short diagnostic shows which topics to work on first."
      />
      <RowGroup>
        <ListRow
          icon="time"
          tone="quant"
          title={`${questionIdsOf(form).length} questions, about ${getTotalMinutes(form)} minutes`}
          detail="There is no cut-off, and you can take a break."
        />
        <ListRow
          icon="compass"
          tone="reading"
          title="Free, and not a score"
          detail="It only shapes your study plan."
        />
        <ListRow
          icon="happy"
          tone="verbal"
          title="About half right is normal"
          detail="If you don’t know one, skip it."
        />
      </RowGroup>
    </>
  );
}
