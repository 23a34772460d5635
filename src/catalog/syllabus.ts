import type { ExamLevel } from "@/rules/exam";
import { reviewRef, type Syllabus, type Task } from "@/rules/plan";
import { getTotalMinutes, type Catalog } from "./catalog";
import { SKILL_IDS, SKILLS, TOPIC_IDS, TOPICS, type SkillId, type TopicId } from "./topics";

export const REVIEW_SIZE = 10;

export const lessonsOfSkill = (catalog: Catalog, level: ExamLevel, skillId: SkillId) =>
  catalog.lessons(level).filter((lesson) => lesson.skillId === skillId);

export const drillsOfSkill = (catalog: Catalog, level: ExamLevel, skillId: SkillId | null) =>
  catalog.forms(level, "drill").filter((drill) => drill.skillId === skillId);

/** Each skill's lessons and first drill come before any second drill, so that a short plan covers more skills. */
function getTopicTasks(catalog: Catalog, level: ExamLevel, topicId: TopicId): Task[] {
  return SKILL_IDS.filter((skillId) => SKILLS[skillId].topicId === topicId)
    .flatMap((skillId) => [
      ...lessonsOfSkill(catalog, level, skillId).map(({ id }) => ({
        roundIndex: 0,
        type: "lesson" as const,
        refId: id,
      })),
      ...drillsOfSkill(catalog, level, skillId).map(({ id }, roundIndex) => ({
        roundIndex,
        type: "drill" as const,
        refId: id,
      })),
    ])
    .sort((a, b) => a.roundIndex - b.roundIndex)
    .map(({ type, refId }) => ({ type, refId }));
}

export const syllabusOf = (catalog: Catalog, level: ExamLevel): Syllabus => ({
  topics: TOPIC_IDS.map((topicId) => ({ topicId, tasks: getTopicTasks(catalog, level, topicId) })),
  fullTestIds: catalog.forms(level, "full").map((form) => form.id),
});

export interface Activity {
  id: string;
  kind: "lesson" | "form" | "review";
  title: string;
  topicId: TopicId | null;
  minutes: number;
  free: boolean;
}

/** What a plan's reference points at: a lesson, a form, or the review of a topic. */
export function activityOf(catalog: Catalog, id: string): Activity | undefined {
  const lesson = catalog.lesson(id);
  if (lesson) return { ...lesson, kind: "lesson", topicId: lesson.skillId && SKILLS[lesson.skillId].topicId };
  const form = catalog.form(id);
  if (form) {
    const minutes = getTotalMinutes(form);
    return {
      id,
      kind: "form",
      title: form.title,
      topicId: form.skillId && SKILLS[form.skillId].topicId,
      minutes,
      free: form.free,
    };
  }
  const topicId = TOPIC_IDS.find((topic) => reviewRef(topic) === id);
  return (
    topicId && {
      id,
      kind: "review",
      title: `${TOPICS[topicId].name} review`,
      topicId,
      minutes: REVIEW_SIZE,
      free: true,
    }
  );
}

/** What completes a locked task for free, best first. */
export function freeAlternativeIds(catalog: Catalog, level: ExamLevel, { type, refId }: Task): string[] {
  if (type === "test") return catalog.forms(level, "mini").flatMap((mini) => (mini.free ? mini.id : []));
  const skillId = (catalog.lesson(refId) ?? catalog.form(refId))?.skillId;
  if (!skillId) return [];
  const drillIds = type === "lesson" ? drillsOfSkill(catalog, level, skillId).map((drill) => drill.id) : [];
  return [...drillIds, reviewRef(SKILLS[skillId].topicId)];
}
