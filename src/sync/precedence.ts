import { checksEachQuestion } from "@/rules/exam";
import { outranks } from "@/rules/stamps";
import type { Attempt } from "@/storage/schema";
import type { Change } from "@/storage/sync-rows";

const STATE_ORDER: Attempt["state"][] = ["in_progress", "abandoned", "finished"];

/** Fields that a device updates locally without creating a new version of the row. */
const LOCAL_FIELDS = new Set(["position", "correct", "topicId"]);

/** Returns a tuple that never decreases while an attempt advances, regardless of the clock. */
export const getAttemptProgress = (attempt: Attempt): number[] => [
  STATE_ORDER.indexOf(attempt.state),
  attempt.currentSection,
  attempt.sectionDeadlines.length,
  // In an open test the student can move backward, and `position` is local.
  attempt.state === "in_progress" && !checksEachQuestion(attempt.kind) ? 0 : attempt.position,
];

/** Returns a tuple that is compared before `updatedAt`. The higher tuple wins. */
function getPriority({ table, row }: Change): number[] {
  switch (table) {
    case "attempts":
      return getAttemptProgress(row);
    case "responses":
      return [Number(row.choice !== null), Number(row.reached), -row.answeredAt];
    case "drawings":
      return [row.updatedAt];
    case "sightings":
      return [-row.firstSeenAt];
    case "lessonsDone":
      return [-row.doneAt];
    case "cardReviews":
      return [-row.reviewedAt];
    case "essays":
      return [-row.finishedAt];
    // Last-write-wins tables.
    case "profiles":
    case "plans":
    case "planItems":
    case "mistakeTags":
    case "settings":
    case "highlights":
    case "essayChecklists":
      return [];
  }
}

/** Compares two tuples of equal length lexicographically. */
export const compareTuples = (a: number[], b: number[]): number =>
  a.map((value, index) => value - (b[index] ?? 0)).find((difference) => difference !== 0) ?? 0;

const compareStamps = ({ row: a }: Change, { row: b }: Change): number =>
  "deviceId" in a && "deviceId" in b ? Number(outranks(a, b)) - Number(outranks(b, a)) : 0;

function serializeCanonically({ table, row }: Change): string {
  const nestedFields = table === "attempts" ? row.sections.flatMap(Object.keys) : [];
  const fields = [...Object.keys(row), ...nestedFields].filter((field) => !LOCAL_FIELDS.has(field));
  // An array replacer selects the keys and fixes their order at every depth.
  return JSON.stringify(row, fields.sort());
}

function compareContent(a: Change, b: Change): number {
  const [textA, textB] = [serializeCanonically(a), serializeCanonically(b)];
  return Number(textA > textB) - Number(textA < textB);
}

/**
 * A total order on the versions of one row: positive when `a` wins, zero only when they are equal.
 * Keeping the maximum makes merging idempotent and commutative.
 */
export const compareVersions = (a: Change, b: Change): number =>
  compareTuples(getPriority(a), getPriority(b)) || compareStamps(a, b) || compareContent(a, b);
