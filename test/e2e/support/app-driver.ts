import { expect, type Locator, type Page } from "@playwright/test";
import { LEVEL_FACTS } from "@/catalog/topics";
import type { Question } from "@/catalog/types";
import type { TabParams } from "@/hooks/navigation";
import { CHOICE_LETTERS, type ExamLevel } from "@/rules/exam";
import type { Outcome } from "@/rules/scoring";
import { DEV_OPTIONS_KEY, type DevOptions } from "../../../dev/dev-options";
import type { LocalStoreMode } from "../../../dev/local-pass-store";
import { identifyQuestion } from "./bank";

/** 10:00 on a Thursday in New York. */
export const START_TIME = new Date("2027-01-07T10:00:00-05:00");

/** Drives the app through its screens, locating controls by role and label. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole("heading", { name, exact: true });
  }

  getGroup(name: string | RegExp): Locator {
    return this.page.getByRole("group", { name, exact: true });
  }

  /** Excludes text on covered screens and inactive tabs, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getChoices(): Locator {
    return this.page.getByRole("radiogroup", { name: "Answer choices" }).getByRole("radio");
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole("radio", { name }).click();
  }

  async openTab(name: keyof TabParams): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  /** Opens the app with a fake clock that runs from `time`. */
  async launch(options: Partial<DevOptions> = {}, time = START_TIME): Promise<void> {
    await this.page.clock.install({ time });
    await this.open(options);
  }

  /** `options` are applied once and survive reloads. */
  async open(options: Partial<DevOptions>): Promise<void> {
    await this.page.addInitScript(
      ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      [DEV_OPTIONS_KEY, JSON.stringify(options)] as const,
    );
    await this.page.goto("/");
  }

  async setDevOptions(changes: Partial<DevOptions>): Promise<void> {
    await this.page.evaluate(
      ([key, values]) =>
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? "{}"), ...values }),
        ),
      [DEV_OPTIONS_KEY, changes] as const,
    );
  }

  async tapDrawerButton(name: string): Promise<void> {
    await this.tapButton("Developer drawer");
    await this.tapButton(name);
    await this.tapButton("Developer drawer");
  }

  async setStoreMode(mode: LocalStoreMode): Promise<void> {
    await this.tapButton("Developer drawer");
    await this.page.getByLabel("Store mode").selectOption(mode);
    await this.tapButton("Developer drawer");
  }

  /** Resolves once no SQL statement is in flight, so that every write already started has been committed. */
  async waitForDatabase(): Promise<void> {
    await expect(this.page.locator("html")).toHaveAttribute("data-pending-statements", "0");
  }

  /** Ends on the diagnostic's intro. */
  async completeOnboarding(level: ExamLevel, testDate?: string): Promise<void> {
    await this.tapButton("Get started");
    await this.selectOption(LEVEL_FACTS[level].name);
    await this.tapButton("Continue");
    if (testDate) await this.page.getByLabel("Test date").fill(testDate);
    await this.tapButton(testDate ? "Continue" : "No date yet");
    await expect(this.getButton("Start diagnostic")).toBeVisible();
  }

  /** Launches as a new student who postpones the diagnostic. Ends on Home. */
  async launchAsNewStudent(level: ExamLevel, options: Partial<DevOptions> = {}): Promise<void> {
    await this.launch(options);
    await this.completeOnboarding(level);
    await this.tapButton("Later");
    await expect(this.getHeading("This week")).toBeVisible();
  }

  /** Starts and ends on Home. */
  async buyPass(): Promise<void> {
    await this.tapButton(/^Quarterpoint Pass/);
    await this.tapButton(/^Buy for/);
    await this.tapButton("Continue");
    await expect(this.getButton("Pass active")).toBeVisible();
  }

  async startTest(title: string): Promise<void> {
    await this.openTab("Practice");
    await this.tapButton(new RegExp(`^${title},`));
    await this.tapButton("Start test");
    await this.waitForQuestion(1);
  }

  async startDrill(title: string, section = "Quantitative"): Promise<void> {
    await this.openTab("Practice");
    await this.selectOption(section);
    await this.tapButton(new RegExp(`^${title} drill`));
    await this.tapButton("Start drill");
    await this.waitForQuestion(1);
  }

  async waitForQuestion(questionNumber: number): Promise<void> {
    await expect(this.getHeading(new RegExp(`^Question ${questionNumber}\\b`))).toBeVisible();
  }

  async readQuestion(): Promise<Question> {
    await this.getChoices().first().waitFor();
    const labels = await this.getChoices().evaluateAll((choices) =>
      choices.map((choice) => choice.ariaLabel ?? ""),
    );
    const spokenChoices = labels.map((label) => label.replace(/^[A-E], |, ruled out$/g, ""));
    return identifyQuestion(
      spokenChoices,
      await this.page.getByRole("region", { name: "Question" }).ariaSnapshot(),
    );
  }

  /** The wrong answer is always the choice after the key. */
  async chooseAnswer(outcome: Outcome): Promise<Question> {
    const question = await this.readQuestion();
    const choiceIndex = (question.correctIndex + Number(outcome === "wrong")) % CHOICE_LETTERS.length;
    if (outcome !== "blank") await this.getChoices().nth(choiceIndex).click();
    return question;
  }

  async ruleOutChoice(choiceIndex: number): Promise<void> {
    await this.page.getByRole("checkbox", { name: `Rule out ${CHOICE_LETTERS[choiceIndex]}` }).click();
  }

  /** Rules out up to three choices, never the key or the one that `chooseAnswer("wrong")` picks. */
  async ruleOutWrongChoices(count: number): Promise<void> {
    const { correctIndex } = await this.readQuestion();
    for (let offset = 2; offset < 2 + count; offset++)
      await this.ruleOutChoice((correctIndex + offset) % CHOICE_LETTERS.length);
  }

  /** In a test or the diagnostic, answers consecutive questions and stays on the last of them. */
  async answerQuestions(outcomes: Outcome[]): Promise<void> {
    for (const [index, outcome] of outcomes.entries()) {
      if (index > 0) await this.tapButton("Next");
      await this.chooseAnswer(outcome);
    }
  }

  /** In untimed practice, answers the open question and shows its explanation. */
  async checkAnswer(outcome: Outcome): Promise<Question> {
    const question = await this.chooseAnswer(outcome);
    await this.tapButton(outcome === "blank" ? "Leave blank" : "Check");
    await expect(this.getGroup("Step by step")).toBeVisible();
    // Skips the footer's double-tap guard.
    await this.page.clock.fastForward(300);
    return question;
  }

  /** In untimed practice, answers consecutive questions and moves on after each. */
  async practiceQuestions(outcomes: Outcome[]): Promise<void> {
    for (const outcome of outcomes) {
      await this.checkAnswer(outcome);
      await this.tapButton(/^(Next|See results)$/);
    }
  }

  async endSection(): Promise<void> {
    await this.tapButton("All questions");
    await this.tapButton(/^(End section|Finish diagnostic)$/);
    await expect(this.getButton("Keep working")).toBeVisible();
    await this.tapButton(/^(End section|Finish diagnostic)$/);
  }

  async startNextSection(): Promise<void> {
    await this.endSection();
    await this.tapButton("Start now");
    await this.waitForQuestion(1);
  }

  /** Draws one stroke through `points`, which are offsets from the pad's top-left corner. */
  async drawStroke(
    points: [x: number, y: number][] = [
      [40, 30],
      [90, 90],
      [140, 30],
    ],
  ): Promise<void> {
    const pad = this.page.getByRole("img", { name: "Scratch pad" });
    await pad.hover({ position: { x: 5, y: 5 } });
    const origin = await pad.evaluate((element) => element.getBoundingClientRect().toJSON());
    for (const [index, [x, y]] of points.entries()) {
      await this.page.mouse.move(origin.x + x, origin.y + y, { steps: index === 0 ? 1 : 4 });
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  /** React Native for Web derives AppState from the document's visibility. */
  async setAppState(state: "active" | "background"): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      state === "active" ? "visible" : "hidden",
    );
  }

  async spendTimeInBackground(durationMs: number): Promise<void> {
    await this.setAppState("background");
    await this.page.clock.setSystemTime((await this.page.evaluate(() => Date.now())) + durationMs);
    await this.setAppState("active");
  }
}

export const repeatOutcome = (outcome: Outcome, count: number): Outcome[] =>
  Array<Outcome>(count).fill(outcome);
