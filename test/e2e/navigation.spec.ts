import { SECOND_MS } from "@/rules/calendar";
import { repeatOutcome, type AppDriver } from "./support/app-driver";
import { exitRunner, launchDiagnostic, launchMiniTest } from "./support/attempts";
import { expect, test } from "./support/fixtures";
import { getBounds } from "./support/layout";

/** Opens a drill's lesson from its first explanation, and returns through "Practice this". */
async function resumeDrillThroughLesson(app: AppDriver) {
  await app.launchAsNewStudent("middle");
  await app.startDrill("Fractions 1");
  await app.checkAnswer("wrong");
  await app
    .getButton(/Lesson · /)
    .first()
    .click();
  await app.tapButton("Practice this");
  await app.tapButton("Resume");
}

test("navigation: an answer given after resuming a drill through its lesson is kept", async ({ app }) => {
  await resumeDrillThroughLesson(app);
  await app.tapButton("Next");
  const { correctIndex } = await app.chooseAnswer("right");
  await exitRunner(app, "Save for later");
  await app.tapButton("Resume");

  await expect(app.getChoices().nth(correctIndex)).toBeChecked();
});

test("navigation: finishing a drill that was resumed through its lesson leads back to Practice", async ({
  app,
}) => {
  await resumeDrillThroughLesson(app);
  await exitRunner(app, "Finish now");
  await app.tapButton("Done");

  await expect(app.getHeading("Practice")).toBeVisible();
});

test("navigation: the next section does not start behind the abandon dialog", async ({ app, page }) => {
  await launchMiniTest(app);
  await app.endSection();
  await app.tapButton("Abandon");
  await page.clock.runFor(12 * SECOND_MS);
  await app.waitForDatabase();
  await app.tapButton("Keep going");

  await expect(app.getButton("Start now")).toBeVisible();
});

test("navigation: buying the pass between sections removes the limit notice", async ({ app }) => {
  await launchMiniTest(app);
  await app.endSection();
  await app.tapButton("Go back");
  await app.startDrill("Fractions 1");
  await app.practiceQuestions(repeatOutcome("right", 3));
  await app.waitForQuestion(4);
  await exitRunner(app, "Save for later");
  await app.tapButton("Resume");
  await app.tapButton("Start now");
  await app.tapButton("See the pass");
  await app.tapButton(/^Buy for/);
  await app.tapButton("Continue");

  await expect(app.getButton("Start now")).toBeVisible();
  await expect(app.getGroup("Free limit")).toHaveCount(0);
});

test("navigation: a finished test's briefing links to its score report", async ({ app }) => {
  await app.launch({ sampleResponseCount: 200 });
  await app.openTab("Practice");
  await app.tapButton(/^Full Test 1,/);
  await app.tapButton(/^Your last result/);

  await expect(app.getHeading("Score report")).toBeVisible();
});

test("ruling 19: the diagnostic can be retaken for free", async ({ app }) => {
  await launchDiagnostic(app);
  await app.endSection();
  await app.tapButton("See my plan");
  await app.openTab("Practice");
  await app.tapButton(/^Diagnostic/);
  await app.tapButton("Start diagnostic");
  await app.endSection();
  await app.tapButton("See my plan");

  await expect(app.getText("150 of 150 left")).toBeVisible();
});

test("journal: a narrow detail pane puts the passage above the question", async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.launch({ sampleResponseCount: 200 });
  await app.openTab("Journal");
  await app.selectOption("Inference and craft");
  await app
    .getButton(/^Inference and craft · /)
    .first()
    .click();

  const passage = await getBounds(page.getByRole("region", { name: "Passage" }));
  const question = await getBounds(page.getByRole("region", { name: "Question" }));
  expect(question.top).toBeGreaterThanOrEqual(passage.bottom - 1);
});
