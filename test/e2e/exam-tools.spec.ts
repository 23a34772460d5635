import { MINUTE_MS, SECOND_MS } from "@/rules/calendar";
import { REMINDER_KEY } from "../../dev/browser-reminders";
import type { AppDriver } from "./support/app-driver";
import { downloadPdf } from "./support/downloads";
import { expect, test } from "./support/fixtures";

const HIGHLIGHT_COLOR = "rgb(255, 232, 138)";

async function launchWithSwitch(app: AppDriver, name: string, checked: boolean) {
  await app.launchAsNewStudent("upper");
  await app.tapButton("Settings");
  await app.page.getByRole("switch", { name }).click();
  await expect(app.page.getByRole("switch", { name })).toBeChecked({ checked });
  await app.tapButton("Go back");
}

test("exam tools: extra time multiplies a section by 1.5, and both reports say so", async ({ app, page }) => {
  await launchWithSwitch(app, "Extra time", true);
  await app.buyPass();
  await app.startTest("Full Test 1");
  await expect(page.getByRole("timer")).toHaveText(/^(45:00|44:\d\d)$/);
  for (let count = 0; count < 3; count++) await app.startNextSection();
  await app.endSection();

  await expect(app.getText("Extra time (1.5×)")).toBeVisible();
  await app.tapButton("Done");
  await app.openTab("Progress");
  await app.tapButton("Report");
  await expect(page.getByRole("img", { name: /^Progress report/ })).toContainText("Extra time (1.5×)");
});

test("exam tools: a hidden timer reappears with five minutes left", async ({ app, page }) => {
  await launchWithSwitch(app, "Hide the timer", true);
  await app.buyPass();
  await app.startTest("Full Test 1");
  await page.clock.fastForward(24 * MINUTE_MS);
  await expect(app.getButton("Show timer")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveCount(0);

  await page.clock.fastForward(MINUTE_MS);

  await expect(page.getByRole("timer")).toHaveText(/^(5:00|4:\d\d)$/);
});

test("exam tools: a highlighted sentence survives the next question and a reload", async ({ app, page }) => {
  await app.launchAsNewStudent("middle");
  await app.startDrill("Inference 1", "Reading");
  const sentence = app.getText(/^Moths were batting at the lamp over Gate Two\.\s*$/);
  await app.waitForDatabase();
  await sentence.click({ position: { x: 10, y: 10 } });
  await app.practiceQuestions(["right"]);
  await app.waitForQuestion(2);
  await page.reload();

  await expect(sentence).toHaveCSS("background-color", HIGHLIGHT_COLOR);
  await sentence.click({ position: { x: 10, y: 10 } });
  await expect(sentence).not.toHaveCSS("background-color", HIGHLIGHT_COLOR);
});

test("exam tools: the skip hint appears after 90 seconds in the foreground", async ({ app, page }) => {
  await app.launchAsNewStudent("upper");
  await app.startDrill("Sequences");
  await page.clock.fastForward(50 * SECOND_MS);
  await app.spendTimeInBackground(10 * MINUTE_MS);
  await page.clock.runFor(2 * SECOND_MS);
  await expect(app.getText("It’s fine to skip")).toHaveCount(0);

  await page.clock.fastForward(41 * SECOND_MS);

  await expect(app.getText("It’s fine to skip")).toBeVisible();
});

test("exam tools: hints can be switched off", async ({ app }) => {
  await launchWithSwitch(app, "Hints", false);
  await app.startDrill("Sequences");
  await app.ruleOutWrongChoices(2);

  await expect(app.page.getByRole("radio", { name: /ruled out$/ })).toHaveCount(2);
  await expect(app.getText("Worth a guess")).toHaveCount(0);
});

test("exam tools: the text size setting enlarges questions", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.tapButton("Settings");
  await app.selectOption("Largest");
  await app.tapButton("Go back");
  await app.startDrill("Inference 1", "Reading");

  await expect(app.getText(/^Moths were batting/)).toHaveCSS("font-size", "22.1px");
});

test("exam tools: a full test's answer sheet is one page with 150 rows", async ({ app }) => {
  await app.launchAsNewStudent("upper");
  await app.openTab("Practice");
  await app.tapButton(/^Full Test 1,/);

  const { pageCount, text } = await downloadPdf(app, "Printable answer sheet");

  expect(pageCount).toBe(1);
  expect(text.match(/\d+ ?A ?B ?C ?D ?E/g)).toHaveLength(150);
});

test("reminder: it is scheduled for a running section and cancelled when the test is abandoned", async ({
  app,
  page,
}) => {
  const getReminder = () => page.evaluate((key) => localStorage.getItem(key), REMINDER_KEY);
  await app.launchAsNewStudent("upper");
  await app.startTest("Mini Test 1");
  await expect.poll(getReminder).toContain("Time is up for Quantitative");

  await app.tapButton("Exit");
  await app.tapButton("Abandon test");

  await expect.poll(getReminder).toBeNull();
  await expect(app.getHeading("Practice")).toBeVisible();
});
