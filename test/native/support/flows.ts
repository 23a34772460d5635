import { openTab, pressButton, selectOption } from "./controls";

/** Starts and ends on Home. */
export async function buyPass(): Promise<void> {
  await pressButton(/^Quarterpoint Pass/);
  await pressButton(/^Buy for/);
  await pressButton("Continue");
}

export async function openBriefing(title: string): Promise<void> {
  await openTab("Practice");
  await pressButton(new RegExp(`^${title}\\b`));
}

export async function endSection(): Promise<void> {
  await pressButton("All questions");
  await pressButton(/^(End section|Finish diagnostic)$/);
  await pressButton(/^(End section|Finish diagnostic)$/);
}

/** In untimed practice, chooses A for `questionCount` consecutive questions and moves on after each. */
export async function practiceQuestions(questionCount: number): Promise<void> {
  for (let index = 0; index < questionCount; index++) {
    await selectOption(/^A,/);
    await pressButton("Check");
    await pressButton(/^(Next|See results)$/);
  }
}
