import { expect } from "@playwright/test";
import type { AppDriver } from "./app-driver";
import { fixClockAt } from "./clock";

/** Opens the untimed diagnostic, whose first questions have the scratch pad open. */
export async function launchDiagnostic(app: AppDriver): Promise<void> {
  await app.launch();
  await app.completeOnboarding("middle");
  await app.tapButton("Start diagnostic");
  await app.waitForQuestion(1);
}

/** Starts sections of 3, 4 and 3 questions and 4, 4 and 2 minutes, with the clock fixed at START_TIME. */
export async function launchMiniTest(app: AppDriver): Promise<void> {
  await app.launchAsNewStudent("middle");
  await fixClockAt(app, 0);
  await app.startTest("Mini Test 1");
}

/** Buys the pass and starts a full test, with the clock fixed at START_TIME. */
export async function launchFullTest(app: AppDriver): Promise<void> {
  await app.launchAsNewStudent("upper");
  await fixClockAt(app, 0);
  await app.buyPass();
  await app.startTest("Full Test 1");
}

/** From the first interstitial of the mini test, leaves the other sections blank. Ends on the score report. */
export async function finishMiniTest(app: AppDriver): Promise<void> {
  await app.tapButton("Start now");
  await app.startNextSection();
  await app.endSection();
  await expect(app.getHeading("Score report")).toBeVisible();
}

export async function exitRunner(app: AppDriver, dialogAction: string): Promise<void> {
  await app.tapButton("Exit");
  await app.tapButton(dialogAction);
}

export async function jumpToQuestion(app: AppDriver, questionNumber: number): Promise<void> {
  await app.tapButton("All questions");
  await app.tapButton(new RegExp(`^Question ${questionNumber},`));
  await app.waitForQuestion(questionNumber);
}

/** Simulates a process kill after the writes already started: the app gets no background event to save on. */
export async function restartApp(app: AppDriver): Promise<void> {
  await app.waitForDatabase();
  await app.page.evaluate(
    () => void Object.defineProperty(document, "visibilityState", { value: "visible" }),
  );
  await app.page.reload();
}
