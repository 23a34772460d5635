import { TOPIC_IDS, type TopicId } from "@/catalog/topics";
import { bandOf, combined, type Accuracy } from "@/rules/accuracy";
import { shiftDay } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { tallyOf } from "@/rules/scoring";
import { finishedAttempts } from "@/storage/attempts";
import { responsesOf } from "@/storage/responses";
import type { Response } from "@/storage/schema";
import { firstTriesByTopic } from "@/storage/standings";
import type { UseCaseContext } from "./study";

const RECENT_DAYS = 28;

export function accuracyOnTopic(responses: Response[], topicId: TopicId): Accuracy {
  const reached = responses.filter((response) => response.topicId === topicId && response.reached);
  return { right: tallyOf(reached).right, answered: reached.length };
}

/** Judged from the latest diagnostic plus recent first tries. */
export async function readWeakTopics({ sql, today }: UseCaseContext, level: ExamLevel): Promise<Set<string>> {
  const [diagnostic] = await finishedAttempts(sql, level, ["diagnostic"], 1);
  const diagnosed = diagnostic ? await responsesOf(sql, diagnostic.id) : [];
  const recent = await firstTriesByTopic(sql, level, {
    since: shiftDay(today, -RECENT_DAYS),
    exceptAttemptId: diagnostic?.id,
  });
  const isWeak = (topicId: TopicId) =>
    bandOf(
      combined([accuracyOnTopic(diagnosed, topicId), ...recent.filter((topic) => topic.topicId === topicId)]),
    ) === "start";
  return new Set(TOPIC_IDS.filter(isWeak));
}
