import { checksEachQuestion } from "@/rules/exam";
import { outranks } from "@/rules/stamps";
import type { Attempt } from "@/storage/schema";
import type { Change } from "@/storage/sync-rows";

const STATES: Attempt["state"][] = ["in_progress", "abandoned", "finished"];

/** These change on a device without making a new version of the row. */
const LOCAL_FIELDS = new Set(["position", "correct", "topicId"]);

/** How far an attempt has come. No change lowers this, whatever the clock says. */
export const progressOf = (attempt: Attempt): number[] => [
  STATES.indexOf(attempt.state),
  attempt.currentSection,
  attempt.sectionDeadlines.length,
  checksEachQuestion(attempt.kind) ? attempt.position : 0,
];

/** Compared from the left, before any stamp; higher wins. */
function meritsOf({ table, row }: Change): number[] {
  switch (table) {
    case "attempts":
      return progressOf(row);
    case "responses":
      return [Number(row.choice !== null), Number(row.reached), -row.answeredAt];
    case "drawings":
      return [row.updatedAt];
    case "sightings":
      return [-row.firstSeenAt];
    case "lessonsDone":
      return [-row.doneAt];
    default:
      return [];
  }
}

function byMerit(a: Change, b: Change): number {
  const theirs = meritsOf(b);
  return meritsOf(a).reduce((lead, merit, at) => lead || merit - (theirs[at] ?? 0), 0);
}

const byStamp = ({ row: a }: Change, { row: b }: Change): number =>
  "deviceId" in a && "deviceId" in b ? Number(outranks(a, b)) - Number(outranks(b, a)) : 0;

function byText(a: Change, b: Change): number {
  // A list of fields also fixes their order, at every depth.
  const nested = a.table === "attempts" ? a.row.sections.flatMap(Object.keys) : [];
  const fields = [...Object.keys(a.row), ...nested].filter((field) => !LOCAL_FIELDS.has(field)).sort();
  const [ours, theirs] = [JSON.stringify(a.row, fields), JSON.stringify(b.row, fields)];
  return Number(ours > theirs) - Number(ours < theirs);
}

/**
 * Orders two versions of one row: positive when the first wins, and zero only when they are the same.
 * Keeping the winner is what lets merges be repeated and reordered.
 */
export const compareVersions = (a: Change, b: Change): number =>
  byMerit(a, b) || byStamp(a, b) || byText(a, b);
