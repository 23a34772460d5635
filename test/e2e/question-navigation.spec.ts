import {
  finishMiniTest,
  jumpToQuestion,
  launchFullTest,
  launchMiniTest,
  restartApp,
} from "./support/attempts";
import { expect, test } from "./support/fixtures";
import { readScrollOffset } from "./support/layout";

test("runner: the navigator shows answers and flags, and opens a question", async ({ app, page }) => {
  const flag = page.getByRole("checkbox", { name: "Flag" });
  await launchMiniTest(app);
  await flag.click();
  await app.answerQuestions(["blank", "right", "blank"]);
  await app.tapButton("All questions");

  await expect(app.getButton("Question 2, answered")).toBeVisible();
  await expect(app.getButton("Question 3, blank, current")).toBeVisible();
  await app.tapButton("Question 1, blank, flagged");
  await app.waitForQuestion(1);
  await expect(flag).toBeChecked();
});

test("runner: a passage keeps its scroll position until the next passage", async ({ app }) => {
  await launchFullTest(app);
  await app.startNextSection();
  await app.getText("Tap a sentence to highlight it.").scrollIntoViewIfNeeded();
  const scrollOffset = await readScrollOffset(app, "Passage");
  expect(scrollOffset).toBeGreaterThan(0);

  await app.tapButton("Next");
  await app.waitForQuestion(2);
  expect(await readScrollOffset(app, "Passage")).toBe(scrollOffset);

  await jumpToQuestion(app, 40);
  await expect.poll(() => readScrollOffset(app, "Passage")).toBe(0);
});

test("runner: the Tab key skips the questions that are mounted off screen", async ({ app, page }) => {
  await launchMiniTest(app);
  await app.tapButton("Next");
  await expect(page.getByText("Question 3 of 3")).toBeAttached();
  await page.getByRole("checkbox", { name: "Rule out E" }).focus();
  await page.keyboard.press("Tab");

  await expect(app.getButton("Close scratch pad")).toBeFocused();
});

test("runner: only the current question is on screen", async ({ app, page }) => {
  await launchMiniTest(app);
  await app.tapButton("Next");
  await expect(page.getByText("Question 3 of 3")).toBeAttached();

  await expect(page.getByText("Question 1 of 3")).not.toBeInViewport();
  await expect(page.getByText("Question 2 of 3")).toBeInViewport();
  await expect(page.getByText("Question 3 of 3")).not.toBeInViewport();
});

test("runner: the previous question reopens at its top", async ({ app, page }) => {
  await launchMiniTest(app);
  await app.tapButton("Make the pad taller");
  await app.getChoices().last().scrollIntoViewIfNeeded();
  expect(await readScrollOffset(app, "Question")).toBeGreaterThan(0);
  await app.tapButton("Next");
  await expect(page.getByText("Question 3 of 3")).toBeAttached();
  await app.tapButton("Previous question");

  await expect(app.getHeading("Question 1 of 3")).toBeInViewport();
});

test("review: a restart reopens the question that was being reviewed", async ({ app }) => {
  await launchMiniTest(app);
  await app.endSection();
  await finishMiniTest(app);
  await app.tapButton("Review answers");
  await app.tapButton("Next");
  await expect(app.getHeading("1. Quantitative · Question 2")).toBeVisible();
  await restartApp(app);

  await expect(app.getHeading("1. Quantitative · Question 2")).toBeVisible();
});
