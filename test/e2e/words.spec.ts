import { previewText } from "@/catalog/spoken";
import { DAY_MS } from "@/rules/calendar";
import type { AppDriver } from "./support/app-driver";
import { getFormQuestions } from "./support/bank";
import { expect, test } from "./support/fixtures";

async function openWords(app: AppDriver) {
  await app.openTab("Practice");
  await app.tapButton(/^Words Flip/);
}

async function rateCard(app: AppDriver, rating: string) {
  await app.tapButton("Flip card");
  await app.tapButton(rating);
}

const searchFor = (app: AppDriver, text: string) => app.page.getByLabel(/^Search \d+ cards$/).fill(text);

test("words: a forgotten card repeats in the same session", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await openWords(app);
  await app.tapButton("Study 10 cards");
  await rateCard(app, "Again");
  await expect(app.getText("10 left")).toBeVisible();
  for (let count = 0; count < 10; count++) await rateCard(app, "Good");

  await expect(app.getHeading("10 cards done")).toBeVisible();
});

test("words: a card rated Good comes due three days later", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await openWords(app);
  await app.tapButton("Study 10 cards");
  await rateCard(app, "Good");
  await app.tapButton("Go back");
  await app.selectOption("Started");
  await expect(app.getText("Due Jan 10")).toBeVisible();

  await app.spendTimeInBackground(3 * DAY_MS);

  await expect(app.getGroup("Due")).toHaveText("1Due");
});

test("words: a card beyond the first 50 is locked until the pass is bought", async ({ app }) => {
  const testWord = getFormQuestions("upper-test-5").findLast((question) => question.topicId === "synonyms");
  const term = previewText(testWord?.stem ?? []).toLowerCase();
  await app.launchAsNewStudent("upper");
  await openWords(app);
  await searchFor(app, ` ${term.toUpperCase()} `);
  await app.tapButton(`${term}, locked`);
  await app.tapButton(/^Buy for/);
  await app.tapButton("Continue");

  await expect(app.getGroup(term)).toBeVisible();
});

test("words: a missed synonym becomes the next card, for free", async ({ app }) => {
  await app.launchAsNewStudent("upper");
  await app.startDrill("Second meanings 2", "Verbal");
  const term = previewText((await app.checkAnswer("wrong")).stem).toLowerCase();
  await app.tapButton("Exit");
  await app.tapButton("Save for later");
  await openWords(app);
  await app.tapButton("Study 10 cards");

  await expect(app.getButton(new RegExp(`^${term} `))).toBeVisible();
});
