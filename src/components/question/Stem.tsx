import { memo } from "react";
import type { TopicId } from "@/catalog/topics";
import type { Question } from "@/catalog/types";
import { AppText, Column } from "../kit";
import { RichBlocks } from "../rich-text/RichBlocks";

const DIRECTIONS: Partial<Record<TopicId, string>> = {
  synonyms: "Choose the word closest in meaning to:",
  analogies: "Choose the answer that best completes the analogy.",
};

export const Stem = memo(function Stem({ question }: { question: Question }) {
  const directions = DIRECTIONS[question.topicId];
  return (
    <Column gap="xs">
      {!!directions && (
        <AppText type="small" soft>
          {directions}
        </AppText>
      )}
      <RichBlocks blocks={question.stem} type={directions ? "heading" : "passage"} />
    </Column>
  );
});
