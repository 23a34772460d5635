import { drillsOfSkill } from "@/catalog/syllabus";
import type { SkillId } from "@/catalog/topics";
import type { ExamLevel } from "@/rules/exam";
import { lastFinishedByForm } from "@/storage/attempts";
import { view, type UseCaseContext } from "./study";

/** The skill's first unfinished drill, or its first drill when all are finished. Null when it has none. */
export async function readNextDrillId(
  { sql, catalog }: UseCaseContext,
  level: ExamLevel,
  skillId: SkillId | null,
) {
  const attemptIdsByForm = await lastFinishedByForm(sql);
  const drillIds = drillsOfSkill(catalog, level, skillId).map((drill) => drill.id);
  return drillIds.find((id) => !attemptIdsByForm.has(id)) ?? drillIds[0] ?? null;
}

export const loadNextDrillId = view(readNextDrillId);
