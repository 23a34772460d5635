import { hasFullTest } from "./plan-calendar";

export interface Task {
  type: "lesson" | "drill" | "test";
  refId: string;
}

export interface PlannedTask extends Task {
  /** Names the task's place in its week, the same on every device. */
  slot: string;
  /** A review of a topic, or a retake of a test. */
  isRepeat: boolean;
  done: boolean;
}

export interface Syllabus {
  /** Each topic's tasks in teaching order: a skill's lessons, then its drills. */
  topics: { topicId: string; tasks: Task[] }[];
  fullTestIds: string[];
}

export interface PlanRequest {
  syllabus: Syllabus;
  weakTopicIds: ReadonlySet<string>;
  /** Ticked in earlier weeks, so not planned again. What was missed comes around again. */
  credited: ReadonlySet<string>;
  /** Finished at any time, so ticked wherever it is planned. */
  finished: ReadonlySet<string>;
  totalWeeks: number;
}

const REVIEW_PREFIX = "review-";

export const reviewRef = (topicId: string): string => REVIEW_PREFIX + topicId;

/** Moves the tasks in `refIds` behind the other tasks of their topic, or behind the other tests. */
export function deferTasks({ topics, fullTestIds }: Syllabus, refIds: ReadonlySet<string>): Syllabus {
  const compareRefIds = (a: string, b: string) => Number(refIds.has(a)) - Number(refIds.has(b));
  return {
    topics: topics.map(({ topicId, tasks }) => ({
      topicId,
      tasks: [...tasks].sort((a, b) => compareRefIds(a.refId, b.refId)),
    })),
    fullTestIds: [...fullTestIds].sort(compareRefIds),
  };
}

/** The tasks of each week from `firstWeek` to `lastWeek`. */
export function planWeeks(request: PlanRequest, firstWeek: number, lastWeek: number): PlannedTask[][] {
  const { syllabus, weakTopicIds, credited, finished, totalWeeks } = request;
  const queues = syllabus.topics.map(({ topicId, tasks }) => ({
    topicId,
    fresh: tasks.filter((task) => !credited.has(task.refId)),
  }));
  const freshTests = syllabus.fullTestIds
    .filter((id) => !credited.has(id))
    .map((refId): Task => ({ type: "test", refId }));
  const place = (slot: string, fresh: Task | undefined, repeat: Task): PlannedTask =>
    fresh
      ? { ...fresh, slot, isRepeat: false, done: finished.has(fresh.refId) }
      : { ...repeat, slot, isRepeat: true, done: false };

  return Array.from({ length: lastWeek - firstWeek + 1 }, (_, offset) => {
    const week = firstWeek + offset;
    const tasks = queues.flatMap(({ topicId, fresh }) =>
      (weakTopicIds.has(topicId) ? [1, 2] : [1]).map((turn) =>
        place(`${topicId}-${turn}`, fresh.shift(), { type: "drill", refId: reviewRef(topicId) }),
      ),
    );
    const retakeId = syllabus.fullTestIds[(Math.ceil(week / 2) - 1) % syllabus.fullTestIds.length];
    if (retakeId && hasFullTest(week, totalWeeks))
      tasks.push(place("test", freshTests.shift(), { type: "test", refId: retakeId }));
    return tasks;
  });
}

/** Done out of due, leaving out tasks for which nothing is open to the student. */
export function adherenceOf(tasks: readonly { done: boolean; isPossible: boolean }[]) {
  return {
    done: tasks.filter((task) => task.done).length,
    due: tasks.filter((task) => task.done || task.isPossible).length,
  };
}
