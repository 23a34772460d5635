import { questionIdsOf } from "@/catalog/catalog";
import { combined } from "@/rules/accuracy";
import { difficultyAfter, pickAdaptive } from "@/rules/adaptive";
import { outcomeOf } from "@/rules/scoring";
import { responsesOf } from "@/storage/responses";
import type { Attempt } from "@/storage/schema";
import { unseenAmong } from "@/storage/sightings";
import { firstTriesByTopic } from "@/storage/standings";
import { currentQuestionIds } from "./own-attempts";
import type { UseCaseContext } from "./study";

/** Draws only on the drills' pool, so that tests stay fresh, and repeats seen questions only once it is dry. */
export async function nextAdaptiveId(
  { sql, catalog, chance }: UseCaseContext,
  attempt: Attempt,
): Promise<string | undefined> {
  const asked = currentQuestionIds(attempt);
  const pool = catalog
    .forms(attempt.level, "drill")
    .flatMap(questionIdsOf)
    .filter((id) => !asked.includes(id));
  const unseen = await unseenAmong(sql, pool);
  const topics = await firstTriesByTopic(sql, attempt.level);
  const candidates = (unseen.length > 0 ? unseen : pool).flatMap((id) => catalog.facts(id) ?? []);
  return pickAdaptive(candidates, {
    difficulty: difficultyAfter((await responsesOf(sql, attempt.id)).map(outcomeOf)),
    openPassageId: catalog.facts(asked.at(-1) ?? "")?.passageId ?? null,
    accuracyOf: (topicId) => combined(topics.filter((topic) => topic.topicId === topicId)),
    chance,
  })?.id;
}
