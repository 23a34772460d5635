import { questionIdsOf } from "@/catalog/catalog";
import { activityOf, type Activity } from "@/catalog/syllabus";
import type { ExamLevel } from "@/rules/exam";
import { unseenAmong } from "@/storage/sightings";
import { firstTriesByTopic } from "@/storage/standings";
import type { Access } from "./access";
import type { UseCaseContext } from "./study";

/** The free forms of `level` that have more unseen questions than `remainingCount`. */
async function readOverLimitFormIds(
  { sql, catalog }: UseCaseContext,
  level: ExamLevel,
  remainingCount: number,
) {
  const forms = catalog
    .forms(level)
    .filter((form) => form.free && questionIdsOf(form).length > remainingCount);
  const unseenIds = new Set(await unseenAmong(sql, forms.flatMap(questionIdsOf)));
  return forms
    .filter((form) => questionIdsOf(form).filter((id) => unseenIds.has(id)).length > remainingCount)
    .map((form) => form.id);
}

/** Which plan activities the student can finish with their pass or their remaining total allowance. */
export async function readPlanAccess(
  context: UseCaseContext,
  level: ExamLevel,
  { hasPass, allowance }: Access,
) {
  const overLimitFormIds = hasPass ? [] : await readOverLimitFormIds(context, level, allowance.leftInAll);
  const answeredTopicIds = (await firstTriesByTopic(context.sql, level)).map((topic) => topic.topicId);

  const isLocked = (refId: string) =>
    !hasPass && (!activityOf(context.catalog, refId)?.free || overLimitFormIds.includes(refId));
  const canFinish = ({ id, kind, topicId }: Activity) =>
    kind === "review" ? answeredTopicIds.includes(topicId ?? "") : !isLocked(id);
  return { isLocked, canFinish };
}
