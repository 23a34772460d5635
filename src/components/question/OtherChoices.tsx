import { useState } from "react";
import type { Question } from "@/catalog/types";
import { CHOICE_LETTERS } from "@/rules/exam";
import { AppText, Panel, RaisedButton } from "../kit";
import { SpanLine } from "../rich-text/SpanLine";

/** The mistake behind each wrong choice that the student did not pick. */
export function OtherChoices({ question, chosen }: { question: Question; chosen: number | null }) {
  const [open, setOpen] = useState(false);
  if (!open)
    return (
      <RaisedButton
        secondary
        compact
        icon="help-circle"
        label="Why not the others?"
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Panel label="The other choices">
      <AppText type="overline" soft>
        The other choices
      </AppText>
      {question.notes.map(
        (note, index) =>
          note.length > 0 &&
          index !== chosen && <SpanLine key={index} spans={note} marker={CHOICE_LETTERS[index]} />,
      )}
    </Panel>
  );
}
