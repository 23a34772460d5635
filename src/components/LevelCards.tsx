import { LEVEL_FACTS } from "@/catalog/topics";
import { EXAM_LEVELS, type ExamLevel } from "@/rules/exam";
import { RadioCards } from "./kit";

const LEVEL_OPTIONS = EXAM_LEVELS.map((level) => ({
  value: level,
  title: LEVEL_FACTS[level].name,
  detail: LEVEL_FACTS[level].grades,
}));

export function LevelCards({
  value,
  onChange,
}: {
  value: ExamLevel | null;
  onChange(level: ExamLevel): void;
}) {
  return <RadioCards label="Level" options={LEVEL_OPTIONS} value={value} onChange={onChange} />;
}
