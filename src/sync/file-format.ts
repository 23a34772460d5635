import * as z from "zod/mini";
import { CHOICE_LETTERS, EXAM_LEVELS, SECTION_KINDS } from "@/rules/exam";
import type { Change } from "@/storage/sync-rows";
import { FORMAT } from "./file-names";
import { FINGERPRINT_LENGTH } from "./fingerprint";

/** Thousands of years, and still within what a `Date` can hold. */
const FARTHEST_TIME = 1e14;

const id = z.string().check(z.minLength(1), z.maxLength(300));
const time = z.number().check(z.gte(-FARTHEST_TIME), z.lte(FARTHEST_TIME));
const count = z.int().check(z.gte(0));
const choice = count.check(z.lt(CHOICE_LETTERS.length));
const day = z.iso.date();
const flag = z.boolean();
const level = z.enum(EXAM_LEVELS);
const stamp = { updatedAt: z.number(), deviceId: id };

// Strict, because a field that was dropped here would be lost for good once the row is sent again.
const rowOf = <Table extends Change["table"], Shape extends z.core.$ZodShape>(table: Table, shape: Shape) =>
  z.strictObject({ table: z.literal(table), row: z.strictObject(shape) });

const change = z.discriminatedUnion("table", [
  rowOf("profiles", {
    id: z.literal("student"),
    level,
    testDate: z.nullable(day),
    createdAt: time,
    ...stamp,
  }),
  rowOf("plans", { level, startDate: day, weeksWithoutDate: count.check(z.gte(1)), ...stamp }),
  rowOf("planItems", {
    id,
    level,
    weekStart: day,
    slot: id,
    type: z.enum(["lesson", "drill", "test"]),
    refId: id,
    isRepeat: flag,
    done: flag,
    dropped: flag,
    ...stamp,
  }),
  rowOf("attempts", {
    id,
    kind: z.enum(["full", "mini", "drill", "diagnostic", "adaptive", "redo"]),
    level,
    formId: z.nullable(id),
    state: z.enum(["in_progress", "finished", "abandoned"]),
    startedAt: time,
    finishedAt: z.nullable(time),
    startedWithPass: flag,
    extraTime: flag,
    currentSection: count,
    position: count,
    lastSectionEndedAt: z.nullable(time),
    breakEndsAt: z.nullable(time),
    ...stamp,
    sectionDeadlines: z.array(time),
    sections: z.array(
      z.strictObject({
        section: z.nullable(z.enum(SECTION_KINDS)),
        questionIds: z.array(id),
        minutes: z.number().check(z.gte(0)),
      }),
    ),
  }),
  rowOf("responses", {
    id,
    attemptId: id,
    questionId: id,
    sectionIndex: count,
    position: count,
    choice: z.nullable(choice),
    eliminated: z.array(choice),
    flagged: flag,
    level,
    topicId: id,
    correct: z.nullable(flag),
    reached: flag,
    isRedo: flag,
    timeSpentSec: z.number(),
    answeredAt: time,
    answeredOn: day,
  }),
  rowOf("drawings", { responseId: id, updatedAt: time, ink: z.string() }),
  rowOf("sightings", {
    questionId: id,
    kind: z.enum(["free", "paid", "diagnostic"]),
    firstSeenOn: day,
    firstSeenAt: time,
  }),
  rowOf("lessonsDone", { lessonId: id, doneAt: time }),
]);

const batchFile = z.strictObject({
  format: z.literal(FORMAT),
  deviceId: id,
  changes: z.array(change).check(z.minLength(1)),
});

/** Markers are written again by any device that finds one missing, so their text never changes. */
const MARKER_FORMAT = 1;

const markerFile = z.strictObject({
  format: z.literal(MARKER_FORMAT),
  had: z.string().check(z.refine((had) => had.length % FINGERPRINT_LENGTH === 0 && !/[^a-z0-9]/.test(had))),
});

export interface Batch {
  deviceId: string;
  changes: Change[];
}

function decode<Value>(schema: z.ZodMiniType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export const encodeBatch = ({ deviceId, changes }: Batch): string =>
  JSON.stringify({ format: FORMAT, deviceId, changes });

/** Null unless the whole file is sound. */
export const decodeBatch = (text: string): Batch | null => decode(batchFile, text);

export const encodeMarker = (had: string): string => JSON.stringify({ format: MARKER_FORMAT, had });

export const decodeMarker = (text: string): { had: string } | null => decode(markerFile, text);
