import type { Span } from "@/catalog/rich-text";
import { Column } from "../kit";
import { SpanLine } from "../rich-text/SpanLine";

export function Steps({ steps }: { steps: Span[][] }) {
  return (
    <Column gap="md">
      {steps.map((spans, index) => (
        <SpanLine key={index} spans={spans} marker={`${index + 1}.`} />
      ))}
    </Column>
  );
}
