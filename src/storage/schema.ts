import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Day } from "@/rules/calendar";
import type { AttemptKind, ExamLevel, SectionKind } from "@/rules/exam";
import type { Task } from "@/rules/plan";
import type { MistakeCause } from "@/rules/retries";

// Times are milliseconds since the epoch. Synced rows can arrive in any order, so they hold no foreign keys.
const level = () => text().$type<ExamLevel>().notNull();
const day = () => text().$type<Day>();
const flag = () => integer({ mode: "boolean" });
const stamp = () => ({ updatedAt: integer().notNull(), deviceId: text().notNull() });

/** A draft, its response and their drawing share one id. */
const answer = () => ({
  id: text().primaryKey(),
  attemptId: text().notNull(),
  questionId: text().notNull(),
  sectionIndex: integer().notNull(),
  position: integer().notNull(),
  choice: integer(),
  eliminated: text({ mode: "json" }).$type<number[]>().notNull(),
  flagged: flag().notNull(),
});

export const profiles = sqliteTable("profiles", {
  id: text().primaryKey(),
  level: level(),
  testDate: day(),
  createdAt: integer().notNull(),
  ...stamp(),
});

export const plans = sqliteTable("plans", {
  level: level().primaryKey(),
  startDate: day().notNull(),
  weeksWithoutDate: integer().notNull(),
  ...stamp(),
});

/** Only weeks that have started are stored; later ones are worked out when shown. */
export const planItems = sqliteTable("planItems", {
  id: text().primaryKey(),
  level: level(),
  weekStart: day().notNull(),
  slot: text().notNull(),
  type: text().$type<Task["type"]>().notNull(),
  refId: text().notNull(),
  isRepeat: flag().notNull(),
  done: flag().notNull(),
  /** Left out by a rebuild. The row stays, because sync never reads absence as deletion. */
  dropped: flag().notNull(),
  ...stamp(),
});

export interface AttemptSection {
  /** Null where questions of several sections are mixed. */
  section: SectionKind | null;
  questionIds: string[];
  minutes: number;
}

export const attempts = sqliteTable(
  "attempts",
  {
    id: text().primaryKey(),
    kind: text().$type<AttemptKind>().notNull(),
    level: level(),
    /** A form or a topic review; null for adaptive practice and other redos. */
    formId: text(),
    state: text().$type<"in_progress" | "finished" | "abandoned">().notNull(),
    startedAt: integer().notNull(),
    finishedAt: integer(),
    startedWithPass: flag().notNull(),
    extraTime: flag().notNull(),
    currentSection: integer().notNull(),
    position: integer().notNull(),
    lastSectionEndedAt: integer(),
    breakEndsAt: integer(),
    /** Only the starting device changes an attempt, so `deviceId` is also its owner. */
    ...stamp(),
    /** One for each timed section that has started. */
    sectionDeadlines: text({ mode: "json" }).$type<number[]>().notNull(),
    sections: text({ mode: "json" }).$type<AttemptSection[]>().notNull(),
  },
  (table) => [
    index("attemptsByForm").on(table.state, table.formId, table.finishedAt),
    index("attemptsByKind").on(table.kind, table.level, table.state, table.finishedAt),
  ],
);

/** A question has a draft from when it is first shown until it closes. Drafts never leave the device. */
export const drafts = sqliteTable("drafts", {
  ...answer(),
  viewedMs: integer().notNull(),
  markedAt: integer().notNull(),
});

export const responses = sqliteTable(
  "responses",
  {
    ...answer(),
    level: level(),
    /** With `correct`, copied from the catalog, and copied again when its keys change. */
    topicId: text().notNull(),
    correct: flag(),
    reached: flag().notNull(),
    isRedo: flag().notNull(),
    timeSpentSec: integer().notNull(),
    answeredAt: integer().notNull(),
    answeredOn: day().notNull(),
  },
  (table) => [
    index("responsesByAttempt").on(table.attemptId, table.correct),
    index("responsesByQuestion").on(table.questionId),
    index("responsesByDay").on(table.level, table.reached, table.answeredOn),
  ],
);

export type MissKind = "wrong" | "blank" | "unreached";

/** One row a question, derived from its responses, so that screens read no more rows than the bank has. */
export const standings = sqliteTable("standings", {
  questionId: text().primaryKey(),
  level: level(),
  topicId: text().notNull(),
  /** Null when the question was not reached the first time. */
  firstTryRight: flag(),
  firstAttemptId: text().notNull(),
  firstOn: day().notNull(),
  lastAt: integer().notNull(),
  lastRight: flag().notNull(),
  timesReached: integer().notNull(),
  missId: text(),
  missKind: text().$type<MissKind>(),
  missAt: integer(),
  missOn: day(),
  /** Correct answers given on or after their due date since the last miss. */
  passedRetryCount: integer().notNull(),
  /** Null when the question was never missed, or has passed every retry. */
  retryDueOn: day(),
  firstEliminated: text({ mode: "json" }).$type<number[]>().notNull(),
  firstChoice: integer(),
});

export const drawings = sqliteTable("drawings", {
  responseId: text().primaryKey(),
  updatedAt: integer().notNull(),
  ink: text().notNull(),
});

export const sightings = sqliteTable(
  "sightings",
  {
    questionId: text().primaryKey(),
    kind: text().$type<"free" | "paid" | "diagnostic">().notNull(),
    firstSeenOn: day().notNull(),
    firstSeenAt: integer().notNull(),
  },
  (table) => [index("sightingsByKind").on(table.kind, table.firstSeenOn)],
);

export const lessonsDone = sqliteTable("lessonsDone", {
  lessonId: text().primaryKey(),
  doneAt: integer().notNull(),
});

export const mistakeTags = sqliteTable("mistakeTags", {
  questionId: text().primaryKey(),
  /** Null after the student removes the tag, because sync never treats a missing row as a deletion. */
  cause: text().$type<MistakeCause>(),
  ...stamp(),
});

/** One row per setting, so that edits to different settings on two devices both survive. */
export const settings = sqliteTable("settings", {
  name: text().primaryKey(),
  value: text({ mode: "json" }).$type<boolean | number | string>().notNull(),
  ...stamp(),
});

/** The sentences highlighted in one passage during one attempt. */
export const highlights = sqliteTable("highlights", {
  id: text().primaryKey(),
  attemptId: text().notNull(),
  sentenceIndexes: text({ mode: "json" }).$type<number[]>().notNull(),
  ...stamp(),
});

/** Append-only. A card's schedule is derived by replaying its reviews. */
export const cardReviews = sqliteTable("cardReviews", {
  id: text().primaryKey(),
  cardId: text().notNull(),
  /** An FSRS grade, from 1 (again) to 4 (easy). */
  rating: integer().notNull(),
  reviewedAt: integer().notNull(),
  reviewedOn: day().notNull(),
});

const createEssayColumns = () => ({
  id: text().primaryKey(),
  level: level(),
  promptPairId: text().notNull(),
  promptIndex: integer().notNull(),
  body: text().notNull(),
  startedAt: integer().notNull(),
  deadline: integer().notNull(),
  extraTime: flag().notNull(),
});

/** Local only. Finishing moves the row to `essays` under the same id. */
export const essayDrafts = sqliteTable("essayDrafts", createEssayColumns());

/** Append-only. */
export const essays = sqliteTable("essays", { ...createEssayColumns(), finishedAt: integer().notNull() });

export const essayChecklists = sqliteTable("essayChecklists", {
  essayId: text().primaryKey(),
  checkedItemIds: text({ mode: "json" }).$type<string[]>().notNull(),
  ...stamp(),
});

export const purchases = sqliteTable("purchases", {
  transactionId: text().primaryKey(),
  productId: text().notNull(),
  purchasedAt: integer().notNull(),
});

/** The student's work: what sync carries, and what "Delete all my data" clears. */
export const syncedTables = {
  profiles,
  plans,
  planItems,
  attempts,
  responses,
  drawings,
  sightings,
  lessonsDone,
  mistakeTags,
  settings,
  highlights,
  cardReviews,
  essays,
  essayChecklists,
};

/** Names each synced row that has changed since the last push. */
export const outbox = sqliteTable("outbox", {
  sequence: integer().primaryKey({ autoIncrement: true }),
  tableName: text().$type<keyof typeof syncedTables>().notNull(),
  rowKey: text().notNull(),
});

export const deviceMetadata = sqliteTable("deviceMetadata", {
  name: text().primaryKey(),
  value: text().notNull(),
});

export type Profile = typeof profiles.$inferSelect;
export type StoredPlan = typeof plans.$inferSelect;
export type PlanItem = typeof planItems.$inferSelect;
export type Attempt = typeof attempts.$inferSelect;
export type Draft = typeof drafts.$inferSelect;
export type Response = typeof responses.$inferSelect;
export type Standing = typeof standings.$inferSelect;
export type Sighting = typeof sightings.$inferSelect;
export type CardReview = typeof cardReviews.$inferSelect;
export type EssayDraft = typeof essayDrafts.$inferSelect;
export type Essay = typeof essays.$inferSelect;
