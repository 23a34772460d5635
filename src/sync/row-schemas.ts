import * as z from "zod/mini";
import { CHOICE_LETTERS, EXAM_LEVELS, SECTION_KINDS } from "@/rules/exam";
import { MISTAKE_CAUSES } from "@/rules/retries";
import type { SyncedRow, SyncedTableName } from "@/storage/outbox";

/** About 3,000 years in milliseconds, which is within the range of `Date`. */
const MAX_TIMESTAMP = 1e14;

export const idSchema = z.string().check(z.minLength(1), z.maxLength(300));
const timestamp = z.number().check(z.gte(-MAX_TIMESTAMP), z.lte(MAX_TIMESTAMP));
const index = z.int().check(z.gte(0));
const choiceIndex = index.check(z.lt(CHOICE_LETTERS.length));
const day = z.iso.date();
const level = z.enum(EXAM_LEVELS);
const versionFields = { updatedAt: z.number(), deviceId: idSchema };

/** Objects are strict: an unknown field would otherwise be stripped, then lost when the row is uploaded again. */
export const ROW_SCHEMAS: { [Name in SyncedTableName]: z.ZodMiniType<SyncedRow<Name>> } = {
  profiles: z.strictObject({
    id: z.literal("student"),
    level,
    testDate: z.nullable(day),
    createdAt: timestamp,
    ...versionFields,
  }),
  plans: z.strictObject({
    level,
    startDate: day,
    weeksWithoutDate: z.int().check(z.gte(1)),
    ...versionFields,
  }),
  planItems: z.strictObject({
    id: idSchema,
    level,
    weekStart: day,
    slot: idSchema,
    type: z.enum(["lesson", "drill", "test"]),
    refId: idSchema,
    isRepeat: z.boolean(),
    done: z.boolean(),
    dropped: z.boolean(),
    ...versionFields,
  }),
  attempts: z.strictObject({
    id: idSchema,
    kind: z.enum(["full", "mini", "drill", "diagnostic", "adaptive", "redo"]),
    level,
    formId: z.nullable(idSchema),
    state: z.enum(["in_progress", "finished", "abandoned"]),
    startedAt: timestamp,
    finishedAt: z.nullable(timestamp),
    startedWithPass: z.boolean(),
    extraTime: z.boolean(),
    currentSection: index,
    position: index,
    lastSectionEndedAt: z.nullable(timestamp),
    breakEndsAt: z.nullable(timestamp),
    ...versionFields,
    sectionDeadlines: z.array(timestamp),
    sections: z.array(
      z.strictObject({
        section: z.nullable(z.enum(SECTION_KINDS)),
        questionIds: z.array(idSchema),
        minutes: z.number().check(z.gte(0)),
      }),
    ),
  }),
  responses: z.strictObject({
    id: idSchema,
    attemptId: idSchema,
    questionId: idSchema,
    sectionIndex: index,
    position: index,
    choice: z.nullable(choiceIndex),
    eliminated: z.array(choiceIndex),
    flagged: z.boolean(),
    level,
    topicId: idSchema,
    correct: z.nullable(z.boolean()),
    reached: z.boolean(),
    isRedo: z.boolean(),
    timeSpentSec: z.number(),
    answeredAt: timestamp,
    answeredOn: day,
  }),
  drawings: z.strictObject({ responseId: idSchema, updatedAt: timestamp, ink: z.string() }),
  sightings: z.strictObject({
    questionId: idSchema,
    kind: z.enum(["free", "paid", "diagnostic"]),
    firstSeenOn: day,
    firstSeenAt: timestamp,
  }),
  lessonsDone: z.strictObject({ lessonId: idSchema, doneAt: timestamp }),
  mistakeTags: z.strictObject({
    questionId: idSchema,
    cause: z.nullable(z.enum(MISTAKE_CAUSES)),
    ...versionFields,
  }),
  settings: z.strictObject({
    name: idSchema,
    value: z.union([z.boolean(), z.number(), z.string()]),
    ...versionFields,
  }),
  highlights: z.strictObject({
    id: idSchema,
    attemptId: idSchema,
    sentenceIndexes: z.array(index),
    ...versionFields,
  }),
  cardReviews: z.strictObject({
    id: idSchema,
    cardId: idSchema,
    rating: z.int().check(z.gte(1), z.lte(4)),
    reviewedAt: timestamp,
    reviewedOn: day,
  }),
  essays: z.strictObject({
    id: idSchema,
    level,
    promptPairId: idSchema,
    promptIndex: index,
    body: z.string(),
    startedAt: timestamp,
    deadline: timestamp,
    extraTime: z.boolean(),
    finishedAt: timestamp,
  }),
  essayChecklists: z.strictObject({ essayId: idSchema, checkedItemIds: z.array(idSchema), ...versionFields }),
};
