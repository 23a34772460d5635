import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import type { Outcome } from "@/rules/scoring";
import { repeatOutcome, type AppDriver } from "./app-driver";
import { exitRunner } from "./attempts";
import { catalog, getFormQuestions } from "./bank";
import { returnFromBackgroundOn } from "./clock";
import { getTaskList, isSameActivity, readPlanTasks, type PlanActivity, type PlanTask } from "./plan-tasks";
import { StudyLog, type LoggedResponse } from "./study-log";

const WEAK_TOPIC_ID = "algebra";
/** The first questions of each test section. The others are not reached. */
const SECTION_OUTCOMES: Outcome[] = ["right", "wrong"];

/** Drives one student, logging each response and completed task. Every activity ends on Home. */
export class PlanStudent {
  readonly log: StudyLog;
  /** One list for each week so far. `isDone` is the test's own record, never read from the screen. */
  readonly tasksByWeek: PlanTask[][] = [];
  private readonly finishedActivities: PlanActivity[] = [];

  constructor(
    readonly app: AppDriver,
    private readonly level: ExamLevel,
    startDay: Day,
  ) {
    this.log = new StudyLog(startDay);
  }

  getWeekTasks(): PlanTask[] {
    return this.tasksByWeek.at(-1) ?? [];
  }

  async openAppOn(day: Day, time: string): Promise<void> {
    this.log.today = day;
    await returnFromBackgroundOn(this.app, day, time);
  }

  async takeDiagnostic(): Promise<void> {
    await this.app.tapButton("Start diagnostic");
    const outcomes = getFormQuestions(`${this.level}-diagnostic`).map(({ topicId }) =>
      topicId === WEAK_TOPIC_ID ? "blank" : "right",
    );
    await this.answerSection(outcomes, "diagnostic");
    await this.app.tapButton("See my plan");
  }

  /** A drill already finished as a free alternative is done from the start. A review is due again each week. */
  async recordNewWeek(): Promise<void> {
    const isFinished = (task: PlanTask) =>
      task.kind === "Drill" && this.finishedActivities.some((activity) => isSameActivity(task, activity));
    this.tasksByWeek.push(
      (await readPlanTasks(this.app)).map((task) => ({ ...task, isDone: isFinished(task) })),
    );
  }

  /** Completes the first pending task whose activity is of `kind`, if this week has one. */
  async completeNextTask(kind: "Lesson" | "Drill" | "Review" | "Timed test"): Promise<void> {
    const pendingTasks = this.getWeekTasks().filter((task) => !task.isDone);
    const activity = pendingTasks.find((task) => task.activity?.kind === kind)?.activity;
    if (!activity) return;
    await getTaskList(this.app)
      .getByRole("button", { name: activity.buttonName, exact: true })
      .first()
      .click();
    if (kind === "Lesson") await this.finishLesson();
    else if (kind === "Timed test") await this.finishTest(activity.title);
    else if (kind === "Drill") await this.finishDrill();
    else await this.finishPractice("practice", "right");
    this.finishedActivities.push(activity);
    for (const task of pendingTasks) task.isDone = isSameActivity(activity, task.activity);
  }

  async completeDueRetries(): Promise<void> {
    if (this.log.getJournalCounts().dueRetryCount === 0) return;
    await this.app.tapButton("Retry");
    await this.finishPractice("retries", "right");
  }

  /** Uses the rest of today's free questions in Adaptive Practice. */
  async exhaustDailyAllowance(): Promise<void> {
    const { app, log } = this;
    const { todayCount } = log.getFreeAllowance();
    if (todayCount === 0) return;
    await app.openTab("Practice");
    for (let index = 0; index < todayCount; index++) {
      await app.tapButton(index === 0 ? "Start practicing" : "Next");
      log.addResponse({
        questionId: (await app.checkAnswer("right")).id,
        outcome: "right",
        source: "practice",
      });
    }
    await exitRunner(app, "Finish now");
    await app.tapButton("Done");
    await app.openTab("Home");
  }

  private async finishLesson(): Promise<void> {
    await this.app.tapButton("Mark done");
    await this.app.tapButton("Done");
  }

  private async finishDrill(): Promise<void> {
    await this.app.tapButton("Start drill");
    await this.finishPractice("practice", "wrong");
  }

  /** Answers every question after the first correctly. */
  private async finishPractice(source: LoggedResponse["source"], firstOutcome: Outcome): Promise<void> {
    const { app } = this;
    const questionCount = Number((await app.getHeading(/^Question 1 of \d+$/).innerText()).split(" ").at(-1));
    for (const [index, outcome] of [firstOutcome, ...repeatOutcome("right", questionCount - 1)].entries()) {
      this.log.addResponse({ questionId: (await app.checkAnswer(outcome)).id, outcome, source });
      await app.tapButton(index < questionCount - 1 ? "Next" : "See results");
    }
    await app.tapButton("Done");
  }

  private async finishTest(title: string): Promise<void> {
    const form = catalog.forms(this.level).find((candidate) => candidate.title === title);
    if (!form) throw new Error(`No form of level "${this.level}" has the title "${title}".`);
    for (const [index, { questionIds }] of form.sections.entries()) {
      await this.app.tapButton(index === 0 ? "Start test" : "Start now");
      await this.answerSection(SECTION_OUTCOMES, "test");
      for (const questionId of questionIds.slice(SECTION_OUTCOMES.length))
        this.log.addResponse({ questionId, outcome: "unreached", source: "test" });
    }
    await this.app.tapButton("Done");
    // One right and one wrong answer score 0.75 in each section.
    const sectionCount = form.sections.length;
    const questionCount = form.sections.flatMap((section) => section.questionIds).length;
    this.log.tests.push({
      title,
      questionCount,
      rightCount: sectionCount,
      score: (0.75 * sectionCount).toFixed(2),
    });
  }

  private async answerSection(outcomes: Outcome[], source: LoggedResponse["source"]): Promise<void> {
    for (const [index, outcome] of outcomes.entries()) {
      if (index > 0) await this.app.tapButton("Next");
      await this.app.waitForQuestion(index + 1);
      this.log.addResponse({ questionId: (await this.app.chooseAnswer(outcome)).id, outcome, source });
    }
    await this.app.endSection();
  }
}
