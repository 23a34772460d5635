import { MINUTE_MS } from "@/rules/calendar";
import { exitRunner, launchMiniTest, restartApp } from "./support/attempts";
import { returnFromBackgroundAt } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { doubleTapButton } from "./support/gestures";

for (const intervalMs of [0, 150]) {
  const prefix = `faults: a double tap (${intervalMs} ms) on`;

  test(`${prefix} Start opens one attempt at an unanswered first question`, async ({ app }) => {
    await app.launchAsNewStudent("middle");
    await app.openTab("Practice");
    await app.tapButton(/^Fractions 1 drill/);
    await doubleTapButton(app, "Start drill", intervalMs);

    await expect(app.getButton("Check")).toBeVisible();
    await exitRunner(app, "Save for later");
    await expect(app.getGroup(/unfinished/i)).toHaveText([/Question 1 of 10/]);
  });

  test(`${prefix} Check stays on the explanation`, async ({ app }) => {
    await app.launchAsNewStudent("middle");
    await app.startDrill("Fractions 1");
    await app.chooseAnswer("right");
    await doubleTapButton(app, "Check", intervalMs);
    await restartApp(app);

    await expect(app.getText("That’s right!")).toBeVisible();
  });

  test(`${prefix} Next opens and charges one question`, async ({ app }) => {
    await app.launchAsNewStudent("middle");
    await app.startDrill("Fractions 1");
    await app.checkAnswer("right");
    await doubleTapButton(app, "Next", intervalMs);

    await app.waitForQuestion(2);
    await exitRunner(app, "Save for later");
    await app.openTab("Home");
    await expect(app.getButton("8 free today")).toBeVisible();
  });

  test(`${prefix} End section closes one section`, async ({ app }) => {
    await launchMiniTest(app);
    await app.tapButton("All questions");
    await app.tapButton("End section");
    await expect(app.getButton("Keep working")).toBeVisible();
    await doubleTapButton(app, "End section", intervalMs);

    await app.tapButton("Go back");
    await expect(app.getText("Section 2 of 3 is next")).toBeVisible();
  });

  test(`${prefix} Start now opens the next section at its first question`, async ({ app }) => {
    await launchMiniTest(app);
    // After a long absence the interstitial has no countdown that could start the section instead.
    await returnFromBackgroundAt(app, 30 * MINUTE_MS);
    await doubleTapButton(app, "Start now", intervalMs);

    await expect(app.getHeading("Reading · 2 of 3")).toBeVisible();
    await expect(app.getHeading(/^Question \d/)).toHaveText("Question 1 of 4");
  });

  test(`${prefix} a card rating rates one card and leaves the next unflipped`, async ({ app }) => {
    await app.launchAsNewStudent("middle");
    await app.openTab("Practice");
    await app.tapButton(/^Words Flip/);
    await app.tapButton("Study 10 cards");
    await app.tapButton("Flip card");
    await doubleTapButton(app, "Good", intervalMs);

    await expect(app.getText("9 left")).toBeVisible();
    await expect(app.getButton("Flip card")).toBeVisible();
  });
}
