import { repeatOutcome, type AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

async function openPass(app: AppDriver) {
  await app.launchAsNewStudent("middle");
  await app.tapButton(/^Quarterpoint Pass/);
  await expect(app.getButton("Buy for $39.99")).toBeEnabled();
}

test("pass: a purchase that awaits approval unlocks only once it is approved", async ({ app }) => {
  await openPass(app);
  await app.setStoreMode("pending");
  await app.tapButton(/^Buy/);
  await expect(app.getText("Waiting for approval")).toBeVisible();
  await expect(app.getText("Pass active")).toHaveCount(0);

  await app.tapDrawerButton("Approve purchase");

  await expect(app.getText("Pass active")).toBeVisible();
  await expect(app.getText("Waiting for approval")).toHaveCount(0);
});

test("pass: a cancelled purchase changes nothing", async ({ app, page }) => {
  await openPass(app);
  await app.setStoreMode("cancelling");
  await app.tapButton(/^Buy/);

  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.tapButton("Go back");
  await expect(app.getButton("10 free today")).toBeVisible();
});

test("faults: a failing store shows its error and unlocks nothing until a retry succeeds", async ({
  app,
  page,
}) => {
  await openPass(app);
  await app.setStoreMode("failing");
  await app.tapButton(/^Buy/);
  await expect(page.getByRole("alert")).toContainText("reach the store");
  await expect(app.getText("Pass active")).toHaveCount(0);

  await app.setStoreMode("working");
  await app.tapButton("Retry");

  await expect(app.getText("Until January 7, 2028, 365 days from now.")).toBeVisible();
});

test("pass: a refund removes it", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.buyPass();
  await app.tapDrawerButton("Refund");

  await expect(app.getButton("10 free today")).toBeVisible();
});

test("pass: Restore says when there is none", async ({ app }) => {
  await openPass(app);
  await app.tapButton("Restore");

  await expect(app.getText("No pass found")).toBeVisible();
});

test("pass: buying at the offer resumes the practice", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.openTab("Practice");
  await app.tapButton("Start practicing");
  await app.practiceQuestions(repeatOutcome("right", 10));
  await app.tapButton("See the pass");
  await app.tapButton(/^Buy for/);
  await app.tapButton("Continue");

  await expect(app.getHeading("Question 11")).toBeVisible();
});

test("pass: it survives deleting all data", async ({ app }) => {
  await app.launch({ sampleResponseCount: 20 });
  await app.buyPass();
  await app.setStoreMode("failing");
  await app.tapButton("Settings");
  await app.tapButton("Delete all my data");
  await app.tapButton("Delete everything");
  await app.completeOnboarding("upper");
  await app.tapButton("Later");

  await expect(app.getButton("Pass active")).toBeVisible();
  await app.openTab("Journal");
  await expect(app.getHeading("No mistakes yet")).toBeVisible();
});
