import { MINUTE_MS } from "@/rules/calendar";
import type { AppDriver } from "./support/app-driver";
import { downloadPdf } from "./support/downloads";
import { expect, test } from "./support/fixtures";

const getEditor = (app: AppDriver) => app.page.getByRole("textbox", { name: "Write here" });

async function openWriting(app: AppDriver) {
  await app.launchAsNewStudent("middle");
  await app.openTab("Practice");
  await app.tapButton(/^Writing sample/);
}

async function startEssay(app: AppDriver, text: string) {
  await openWriting(app);
  await app.tapButton("Pair 1");
  await app.selectOption("Story starter");
  await app.tapButton("Start the clock");
  await getEditor(app).fill(text);
}

async function finishEssay(app: AppDriver) {
  await app.tapButton("Finish");
  await app.tapButton("Finish writing");
}

test("writing: two of the twenty pairs are free", async ({ app }) => {
  await openWriting(app);

  await expect(app.getButton(/^Pair \d+$/)).toHaveCount(2);
  await expect(app.getButton(/^Pair \d+, locked$/)).toHaveCount(18);
});

test("writing: the text, word count and deadline survive a reload", async ({ app, page }) => {
  await startEssay(app, "It was a well-known fact—nobody knew.");
  await page.clock.fastForward(10 * MINUTE_MS);
  await app.waitForDatabase();
  await page.reload();

  await expect(getEditor(app)).toHaveValue("It was a well-known fact—nobody knew.");
  await expect(app.getHeading("7 words")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/^(15:00|14:\d\d)$/);
});

test("writing: the essay is submitted after 25 minutes", async ({ app, page }) => {
  await startEssay(app, "Time ran out in the middle of a");
  await page.clock.fastForward(25 * MINUTE_MS);

  await expect(app.getGroup("Your writing")).toContainText("Time ran out in the middle of a");
});

test("writing: checklist ticks are kept", async ({ app, page }) => {
  await startEssay(app, "The end.");
  await finishEssay(app);
  await page.getByRole("checkbox", { name: "The ending settles the problem." }).click();
  await app.tapButton("Go back");
  await app.tapButton(/2 words$/);

  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/The ending settles the problem/]);
});

test("writing: typed markup stays text on screen and in the PDF", async ({ app }) => {
  const text = `<b>Tom & "Jo"</b> said '); DROP TABLE essays; --`;
  await startEssay(app, text);
  await finishEssay(app);

  await expect(app.getGroup("Your writing")).toContainText(text);
  expect((await downloadPdf(app, "Share PDF")).text).toContain(text);
});

test("writing: a blank essay is discarded", async ({ app }) => {
  await startEssay(app, "  ");
  await finishEssay(app);

  await expect(app.getButton("Pair 1")).toBeVisible();
  await expect(app.getHeading("What you’ve written")).toHaveCount(0);
});
