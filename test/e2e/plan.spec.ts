import { DAY_MS } from "@/rules/calendar";
import { repeatOutcome } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

test("ruling 19: a locked lesson shows only its opening until the pass is bought", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app
    .getButton(/Lesson · .*, locked$/)
    .first()
    .click();
  await expect(app.getText("The rest of this lesson comes with the pass")).toBeVisible();
  await expect(app.getGroup("Example 1")).toHaveCount(0);

  await app.tapButton("See the pass");
  await app.tapButton(/^Buy for/);
  await app.tapButton("Continue");

  await expect(app.getGroup("Example 1")).toBeVisible();
});

test("lessons: an example's answer appears only after its last step", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.openTab("Lessons");
  await app.tapButton("Read");
  const example = app.getGroup("Example 1");
  await example.getByRole("button", { name: "Show the first step" }).click();
  await expect(example.getByText("Answer", { exact: true })).toHaveCount(0);

  const nextStepButton = example.getByRole("button", { name: "Show the next step" });
  while (await nextStepButton.isVisible()) await nextStepButton.click();

  await expect(example.getByText("Answer", { exact: true })).toBeVisible();
});

test("ruling 24: a lesson finished from the Lessons tab is checked off in the plan", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.openTab("Lessons");
  await app.tapButton("Read");
  await app.tapButton("Mark done");
  await app.tapButton("Done");
  await app.openTab("Home");

  await expect(app.getText("1 of 8 done")).toBeVisible();
});

test("ruling 26: the free alternative completes a locked task", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.tapButton("Free instead: Operations and estimation drill");
  await app.tapButton("Start drill");
  await app.practiceQuestions(repeatOutcome("right", 10));
  await app.tapButton("Done");

  await expect(app.getButton(/Lesson · .*, done$/)).toHaveCount(1);
});

test("ruling 8: questions that were never displayed are in the journal as not reached", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.startTest("Mini Test 1");
  await app.endSection();
  await app.tapButton("Go back");
  await app.openTab("Journal");

  await expect(app.getButton(/Not reached/)).toHaveCount(2);
  await expect(app.getButton(/ Blank /)).toHaveCount(1);
});

test("ruling 13: a test can be abandoned between sections", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.startTest("Mini Test 1");
  await app.spendTimeInBackground(DAY_MS);
  await app.tapButton("Abandon");
  await app.tapButton("Abandon test");

  await expect(app.getHeading("Practice")).toBeVisible();
  await expect(app.getButton("Resume")).toHaveCount(0);
});
