import { startDriveServer, type DriveServer } from "../fakes/drive-server";
import { AppDriver, repeatOutcome } from "./support/app-driver";
import { downloadFile } from "./support/downloads";
import { expect, test as base } from "./support/fixtures";
import { getInkPaths } from "./support/layout";

const test = base.extend<{ drive: DriveServer; secondApp: AppDriver }>({
  drive: async ({}, provide) => {
    const server = await startDriveServer({ pageSize: 2 });
    await provide(server);
    await server.close();
  },
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },
});

/** Starts and ends on Home. */
async function syncFromSettings(app: AppDriver, buttonName: RegExp | string = "Sync now") {
  await app.tapButton("Settings");
  const listing = app.page.waitForResponse(/spaces=appDataFolder/);
  await app.tapButton(buttonName);
  await listing;
  await expect(app.getText("Up to date")).toBeVisible();
  await app.tapButton("Go back");
}

async function launchConnected(app: AppDriver, drive: DriveServer) {
  await app.launchAsNewStudent("middle", { driveUrl: drive.url });
  await syncFromSettings(app, /^Connect Google Drive/);
}

/** Answers the first question of a drill wrong. Ends on Home. */
async function missOneQuestion(app: AppDriver, drillTitle: string) {
  await app.startDrill(drillTitle);
  await app.checkAnswer("wrong");
  await app.tapButton("Exit");
  await app.tapButton("Save for later");
  await app.openTab("Home");
}

test("check 10: a drill first opened offline appears on a second device, with its ink", async ({
  app,
  secondApp,
  drive,
  context,
}) => {
  await launchConnected(app, drive);
  await context.setOffline(true);
  await app.startDrill("Percents 1");
  await app.drawStroke();
  await app.practiceQuestions(["wrong", ...repeatOutcome("right", 9)]);
  await app.tapButton("Done");
  await expect(app.getButton("Percents 1 drill, 9 of 10 right")).toBeVisible();
  await expect(app.page.getByRole("alert")).toHaveCount(0);
  await app.openTab("Home");
  await app.tapButton("Settings");
  await expect(app.getText("On this device only")).toBeVisible();

  await context.setOffline(false);
  await expect(app.getText("Up to date")).toBeVisible();

  await launchConnected(secondApp, drive);
  await secondApp.openTab("Practice");
  await expect(secondApp.getButton("Percents 1 drill, 9 of 10 right")).toBeVisible();
  await secondApp.openTab("Journal");
  await secondApp.tapButton(/^Numbers/);
  await expect(getInkPaths(secondApp.page.getByRole("img", { name: "Your working" }))).toHaveCount(1);
});

test("sync: an unfinished drill shows as in progress on the other device", async ({
  app,
  secondApp,
  drive,
}) => {
  await launchConnected(app, drive);
  await missOneQuestion(app, "Sequences");
  await syncFromSettings(app);

  await launchConnected(secondApp, drive);
  await secondApp.openTab("Practice");
  await expect(secondApp.getText("In progress on another device")).toBeVisible();
  await expect(secondApp.getButton("Resume")).toHaveCount(0);
});

test("sync: after a deletion, the other device keeps only the work that the student chooses to", async ({
  app,
  secondApp,
  drive,
}) => {
  await launchConnected(app, drive);
  await missOneQuestion(app, "Sequences");
  await syncFromSettings(app);
  await launchConnected(secondApp, drive);
  await secondApp.page.context().setOffline(true);
  await missOneQuestion(secondApp, "Averages");

  await app.tapButton("Settings");
  await app.tapButton("Delete all my data");
  await app.tapButton("Delete everything");
  await expect(app.getButton("Get started")).toBeVisible();
  await expect.poll(() => drive.files("student").length).toBe(1);
  await secondApp.page.context().setOffline(false);
  await secondApp.tapButton("Keep the new work");

  await secondApp.openTab("Journal");
  await expect(secondApp.getButton(/Retry 1 of 3/)).toHaveText([/^Data/]);
});

test("sync: a different cloud account receives nothing until the student agrees", async ({ app, drive }) => {
  await launchConnected(app, drive);
  await app.setDevOptions({ driveAccount: "sibling" });
  await missOneQuestion(app, "Sequences");

  await expect(app.getHeading("This is a different Google Drive account")).toBeVisible();
  expect(drive.files("sibling")).toEqual([]);
  await app.tapButton("Sync with this account");
  await expect.poll(() => drive.files("sibling").length).toBeGreaterThan(0);
});

test("faults: a failing cloud changes only the status line", async ({ app, drive }) => {
  await launchConnected(app, drive);
  drive.fail({ answer: 403, reason: "storageQuotaExceeded", route: "create", times: Infinity });
  await missOneQuestion(app, "Sequences");

  await app.tapButton("Settings");
  await expect(app.getText("On this device only")).toBeVisible();
  await expect(app.page.getByRole("alert")).toHaveCount(0);
  drive.clearFaults();
  await app.tapButton("Sync now");
  await expect(app.getText("Up to date")).toBeVisible();
});

test("privacy: a whole journey requests only the app's own files and the cloud folder", async ({
  app,
  drive,
  context,
  serverUrl,
}) => {
  const requestedOrigins = new Set<string>();
  context.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));

  await launchConnected(app, drive);
  await app.buyPass();
  await app.startTest("Mini Test 1");
  await app.drawStroke();
  await app.chooseAnswer("wrong");
  await app.startNextSection();
  await app.startNextSection();
  await app.endSection();
  await app.tapButton("Done");
  for (const tab of ["Lessons", "Journal", "Progress"] as const) await app.openTab(tab);
  await app.tapButton("Report");
  await downloadFile(app, "Share PDF");
  await app.tapButton("Go back");
  await app.openTab("Home");
  await syncFromSettings(app);

  expect(requestedOrigins).toEqual(new Set([serverUrl, drive.url]));
});
