import { useState } from "react";
import type { PromptPair } from "@/catalog/types";
import { Dialog, RadioCards, RaisedButton } from "@/components/kit";
import { PROMPT_KIND_LABELS } from "./essay-text";

export function PromptPicker({
  pair,
  onStart,
  onClose,
}: {
  pair: PromptPair;
  onStart(promptIndex: number): void;
  onClose(): void;
}) {
  const [promptIndex, setPromptIndex] = useState<number | null>(null);
  const options = pair.prompts.map(({ kind, text }, index) => ({
    value: index,
    title: PROMPT_KIND_LABELS[kind],
    detail: text,
  }));
  return (
    <Dialog
      title="Choose one prompt"
      onClose={onClose}
      actions={
        <RaisedButton
          label="Start the clock"
          disabled={promptIndex === null}
          onPress={() => promptIndex !== null && onStart(promptIndex)}
        />
      }
    >
      <RadioCards label="Prompt" options={options} value={promptIndex} onChange={setPromptIndex} />
    </Dialog>
  );
}
