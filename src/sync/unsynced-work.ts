import { checksEachQuestion } from "@/rules/exam";
import type { Sql } from "@/storage/database";
import { readWorkItems, type RetainedKeys, type WorkItems } from "@/storage/erase";
import { currentQuestionIds, ownOpenAttempts } from "@/study/own-attempts";
import type { UseCaseContext } from "@/study/study";
import { getOriginalId } from "./conflict-copies";
import { MAX_FILE_BYTES } from "./file-sizes";
import { HASH_LENGTH, hashText } from "./hash";

/** Keeps a marker under `MAX_FILE_BYTES`. Other devices treat items beyond the limit as unsynced. */
const MAX_HASH_COUNT = MAX_FILE_BYTES / HASH_LENGTH - 10;

type Item<Name extends keyof WorkItems> = WorkItems[Name][number];

// The hashed strings are part of the marker format. A conflict copy has the same hash as the row it preserves.
const hashId = ({ id }: { id: string }) => hashText(id);
const hashProfile = ({ id, createdAt }: Item<"profiles">) => hashText(`${id} ${createdAt}`);
const hashLesson = ({ lessonId, doneAt }: Item<"lessonsDone">) => hashText(`${lessonId} ${doneAt}`);
const hashTag = ({ questionId, updatedAt }: Item<"mistakeTags">) => hashText(`${questionId} ${updatedAt}`);
const hashEssay = ({ id, body }: Item<"essays">) => hashText(`${getOriginalId(id)} ${body}`);
const hashAnswer = ({ attemptId, questionId, choice }: Item<"responses">) =>
  hashText(`${getOriginalId(attemptId)} ${questionId} ${choice}`);

const hashItems = (items: WorkItems): string[] => [
  ...items.profiles.map(hashProfile),
  ...items.attempts.map(hashId),
  ...items.lessonsDone.map(hashLesson),
  ...items.essays.map(hashEssay),
  ...items.mistakeTags.map(hashTag),
  ...items.responses.map(hashAnswer),
  ...items.cardReviews.map(hashId),
];

const getIds = (rows: { id: string }[]) => rows.map((row) => row.id);

/** Returns the content of an erase marker, which identifies the deleted items without comparing clocks. */
export const computeItemHashes = async (sql: Sql): Promise<string> =>
  hashItems(await readWorkItems(sql))
    .slice(0, MAX_HASH_COUNT)
    .join("");

export interface UnsyncedWork {
  /** Answers, essays and card reviews, including drafts that have a choice or text. */
  itemCount: number;
  /** The rows to retain if the student keeps the work; "all" when no local item is in `deletedHashes`. */
  retainedKeys: RetainedKeys | "all";
}

/** Finds the local work that is not in `deletedHashes`, which the deleting device therefore never had. */
export async function findUnsyncedWork(
  context: UseCaseContext,
  deletedHashes: ReadonlySet<string>,
): Promise<UnsyncedWork> {
  const items = await readWorkItems(context.sql);
  const excludeDeleted = <Row>(rows: Row[], hashRow: (row: Row) => string) =>
    rows.filter((row) => !deletedHashes.has(hashRow(row)));
  const isDisjoint = !hashItems(items).some((hash) => deletedHashes.has(hash));

  // Another device's responses are left for that device to keep or discard. Essays and card reviews
  // have no device id, so all of them are included.
  const ownAttempts = items.attempts.filter((attempt) => attempt.deviceId === context.deviceId);
  const ownAttemptIds = new Set(getIds(ownAttempts));
  const responses = excludeDeleted(items.responses, hashAnswer).filter(
    (response) => isDisjoint || ownAttemptIds.has(getOriginalId(response.attemptId)),
  );
  const markedDrafts = excludeDeleted(items.drafts, hashAnswer).filter((draft) => draft.choice !== null);
  const essays = excludeDeleted(items.essays, hashEssay);
  const essayDrafts = excludeDeleted(items.essayDrafts, hashEssay).filter((draft) => draft.body !== "");
  const cardReviews = excludeDeleted(items.cardReviews, hashId);
  const itemCount =
    responses.length + markedDrafts.length + essays.length + essayDrafts.length + cardReviews.length;
  if (isDisjoint) return { itemCount, retainedKeys: "all" };

  const attemptIds = new Set([
    ...[...responses, ...markedDrafts].flatMap(({ attemptId }) => [attemptId, getOriginalId(attemptId)]),
    ...getIds(excludeDeleted(ownAttempts, hashId)),
  ]);
  const drafts = excludeDeleted(items.drafts, hashAnswer).filter((draft) => attemptIds.has(draft.attemptId));
  const answers = [...responses, ...drafts];
  const questionIds = new Set(answers.map((answer) => answer.questionId));
  const openTests = (await ownOpenAttempts(context)).filter(
    ({ id, kind }) => attemptIds.has(id) && !checksEachQuestion(kind),
  );
  return {
    itemCount,
    retainedKeys: {
      attempts: [...attemptIds],
      responses: getIds(responses),
      drafts: getIds(drafts),
      drawings: getIds(answers),
      sightings: [...questionIds, ...openTests.flatMap(currentQuestionIds)],
      lessonsDone: excludeDeleted(items.lessonsDone, hashLesson).map((lesson) => lesson.lessonId),
      mistakeTags: excludeDeleted(items.mistakeTags, hashTag)
        .map((tag) => tag.questionId)
        .filter((questionId) => questionIds.has(questionId)),
      highlights: getIds(items.highlights.filter((highlight) => attemptIds.has(highlight.attemptId))),
      cardReviews: getIds(cardReviews),
      essays: getIds(essays),
      essayChecklists: getIds(essays),
      essayDrafts: getIds(essayDrafts),
    },
  };
}
