import { SECTION_NAMES, TOPIC_IDS, TOPICS, type TopicId } from "@/catalog/topics";
import { SECTION_KINDS, type SectionKind } from "@/rules/exam";
import type { ChipOption } from "./kit";

export const SECTION_CHIPS = SECTION_KINDS.map((section): ChipOption<SectionKind> => ({
  value: section,
  label: SECTION_NAMES[section],
  tone: section,
}));

export const TOPIC_CHIPS: ChipOption<TopicId | null>[] = [
  { value: null, label: "All topics" },
  ...TOPIC_IDS.map((id) => ({ value: id, label: TOPICS[id].name, tone: TOPICS[id].section })),
];
