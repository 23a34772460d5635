import { expect } from "@playwright/test";
import type { Chance } from "@/rules/chance";
import { CHOICE_LETTERS } from "@/rules/exam";
import { applyMark, UNMARKED, type MarkAction, type Marks } from "@/rules/marks";
import type { AppDriver } from "./app-driver";
import { jumpToQuestion } from "./attempts";
import { catalog } from "./bank";

/** Works on one open section at random, and records what the app must have saved. */
export class RandomSectionDriver {
  private readonly marksByPosition = new Map<number, Marks>();
  private position = 0;

  constructor(
    private readonly app: AppDriver,
    private readonly questionIds: string[],
    private readonly random: Chance,
  ) {}

  async performRandomAction(): Promise<void> {
    const { app } = this;
    const choice = this.getRandomIndex(CHOICE_LETTERS.length);
    const roll = this.random();
    if (roll < 0.4) {
      await app.getChoices().nth(choice).click();
      this.recordMark({ type: "choose", choice });
    } else if (roll < 0.55) {
      await app.ruleOutChoice(choice);
      this.recordMark({ type: "toggleRuleOut", choice });
    } else if (roll < 0.65) {
      await this.getFlag().click();
      this.recordMark({ type: "toggleFlag" });
    } else {
      this.position = this.getRandomIndex(this.questionIds.length);
      await jumpToQuestion(app, this.position + 1);
    }
  }

  /** Asserts the position, the marks of the open question, and the navigator's state for every question. */
  async expectRecordedState(): Promise<void> {
    const { app } = this;
    const { choice, eliminated, flagged } = this.getMarks(this.position);
    await app.waitForQuestion(this.position + 1);
    await expect(this.getFlag()).toBeChecked({ checked: flagged });
    for (const [index, letter] of CHOICE_LETTERS.entries()) {
      await expect(app.getChoices().nth(index)).toBeChecked({ checked: index === choice });
      await expect(app.page.getByRole("checkbox", { name: `Rule out ${letter}` })).toBeChecked({
        checked: eliminated.includes(index),
      });
    }
    await app.tapButton("All questions");
    await expect
      .poll(() =>
        app.getButton(/^Question \d+,/).evaluateAll((buttons) => buttons.map((button) => button.ariaLabel)),
      )
      .toEqual(this.questionIds.map((_, position) => this.getNavigatorLabel(position)));
    await app.tapButton("Close");
  }

  /** In the wording of the score report. */
  describeExpectedTally(): string {
    const results = this.questionIds.flatMap((questionId, position) => {
      const { choice } = this.getMarks(position);
      return choice === null ? [] : choice === catalog.facts(questionId)?.correctIndex;
    });
    const rightCount = results.filter(Boolean).length;
    return `${rightCount} right, ${results.length - rightCount} wrong, ${this.questionIds.length - results.length} blank`;
  }

  private getNavigatorLabel(position: number): string {
    const { choice, flagged } = this.getMarks(position);
    return [
      `Question ${position + 1}`,
      choice === null ? "blank" : "answered",
      flagged && "flagged",
      position === this.position && "current",
    ]
      .filter(Boolean)
      .join(", ");
  }

  private getRandomIndex(length: number): number {
    return Math.floor(this.random() * length);
  }

  private getFlag() {
    return this.app.page.getByRole("checkbox", { name: "Flag" });
  }

  private getMarks(position: number): Marks {
    return this.marksByPosition.get(position) ?? UNMARKED;
  }

  private recordMark(action: MarkAction): void {
    this.marksByPosition.set(this.position, applyMark(this.getMarks(this.position), action));
  }
}
