import { EXTRA_LESSON_GROUPS, TOPICS, topicsIn, type LessonGroupId } from "@/catalog/topics";
import { SECTION_CHIPS } from "@/components/chip-options";
import type { ChipOption } from "@/components/kit";
import type { SectionKind } from "@/rules/exam";

type ExtraGroupId = keyof typeof EXTRA_LESSON_GROUPS;
export type LessonFilter = SectionKind | ExtraGroupId;

export const LESSON_CHIPS: ChipOption<LessonFilter>[] = [
  { value: "strategy", label: "Strategy" },
  ...SECTION_CHIPS,
  { value: "writing", label: "Writing" },
];

const isExtraGroup = (id: string): id is ExtraGroupId => id in EXTRA_LESSON_GROUPS;

export const getGroupIds = (filter: LessonFilter): LessonGroupId[] =>
  isExtraGroup(filter) ? [filter] : topicsIn(filter);

export const getGroupName = (groupId: LessonGroupId): string =>
  isExtraGroup(groupId) ? EXTRA_LESSON_GROUPS[groupId] : TOPICS[groupId].name;
