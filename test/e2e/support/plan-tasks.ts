import type { Locator } from "@playwright/test";
import type { AppDriver } from "./app-driver";

const TASK_LABEL_PATTERN = /^(.+?),? (Lesson|Drill|Review|Timed test|Retake) · [^,]+(?:, (done|locked))?$/;
const ALTERNATIVE_LABEL_PATTERN = /^Free instead: (.+?)( drill)?$/;
/** Icon fonts use the private use area. */
const ICON_PATTERN = /\p{Private_Use}/gu;

export interface PlanActivity {
  title: string;
  /** As displayed: "Lesson", "Drill", "Review", "Timed test" or "Retake". */
  kind: string;
}

export interface PlanTask extends PlanActivity {
  isDone: boolean;
  /** What the student can do to complete the task: the task itself, or its free alternative. */
  activity: (PlanActivity & { buttonName: string }) | null;
}

export const getTaskList = (app: AppDriver): Locator => app.getGroup("This week’s tasks");

export const isSameActivity = (a: PlanActivity, b: PlanActivity | null): boolean =>
  a.title === b?.title && a.kind === b.kind;

/** Parses Home's task list, in which a locked task's free alternative follows its row. */
export async function readPlanTasks(app: AppDriver): Promise<PlanTask[]> {
  const labels = await getTaskList(app)
    .getByRole("button")
    .evaluateAll((buttons: HTMLElement[]) => buttons.map((button) => button.ariaLabel ?? button.innerText));
  const buttonNames = labels.map((label) => label.replace(ICON_PATTERN, "").replace(/\s+/g, " ").trim());
  return buttonNames.flatMap((buttonName, index) => {
    if (ALTERNATIVE_LABEL_PATTERN.test(buttonName)) return [];
    const [, title, kind, status] = TASK_LABEL_PATTERN.exec(buttonName) ?? [];
    if (!title || !kind) throw new Error(`buttonName "${buttonName}" does not match TASK_LABEL_PATTERN.`);
    const activity =
      status === "locked" ? parseAlternative(buttonNames[index + 1] ?? "") : { title, kind, buttonName };
    return { title, kind, isDone: status === "done", activity };
  });
}

function parseAlternative(buttonName: string): PlanTask["activity"] {
  const [, title, drillSuffix] = ALTERNATIVE_LABEL_PATTERN.exec(buttonName) ?? [];
  if (!title) return null;
  return {
    title,
    buttonName,
    kind: drillSuffix ? "Drill" : title.endsWith(" review") ? "Review" : "Timed test",
  };
}
