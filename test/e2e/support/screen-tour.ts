import { expect } from "@playwright/test";
import { repeatOutcome, type AppDriver } from "./app-driver";

/** Called once for each screen or dialog, after it has loaded. */
export type ScreenVisitor = (screenName: string) => Promise<void>;

type Tour = (app: AppDriver, visit: ScreenVisitor) => Promise<void>;

const tourFirstRun: Tour = async (app, visit) => {
  await app.getButton("Get started").waitFor();
  await visit("welcome");
  await app.tapButton("Get started");
  await app.selectOption("Middle Level");
  await visit("level");
  await app.tapButton("Continue");
  await app.page.getByLabel("Test date").fill("2027-03-04");
  await visit("date");
  await app.tapButton("Continue");
  await app.getButton("Start diagnostic").waitFor();
  await visit("diagnostic-intro");
  await app.tapButton("Later");
  await app.openTab("Journal");
  await visit("journal-empty");
  await app.openTab("Progress");
  await visit("progress-empty");
  await app.tapButton("Take the diagnostic");
  await app.tapButton("Start diagnostic");
  await app.answerQuestions(["right", "wrong", "right", "right", "wrong", "right"]);
  await visit("diagnostic");
  await app.endSection();
  await app.getButton("See my plan").waitFor();
  await visit("bands");
  await app.tapButton("See my plan");
  await visit("home-free");
  await app.tapButton("All weeks");
  await app.tapButton(/^Week 2/);
  await visit("weeks");
  await app.tapButton("Go back");
  await app.startDrill("Fractions 1");
  await app.practiceQuestions([...repeatOutcome("right", 7), ...repeatOutcome("wrong", 3)]);
  await app.getHeading("7 of 10 right").waitFor();
  await visit("drill-results");
  await app.tapButton("Done");
  await app.tapButton(/^Percents 1 drill/);
  await visit("limit");
  await app.tapButton("See the pass");
  await visit("pass");
};

const tourTimedTest: Tour = async (app, visit) => {
  await app.buyPass();
  await app.openTab("Practice");
  await app.tapButton(/^Full Test 4,/);
  await visit("briefing");
  await app.tapButton("Start test");
  await app.answerQuestions(["right", "right", "wrong"]);
  await app.ruleOutWrongChoices(2);
  await app.drawStroke();
  await visit("runner-quant");
  await app.tapButton("All questions");
  await visit("navigator");
  await app.tapButton("Close");
  await app.tapButton("Exit");
  await visit("exit-dialog");
  await app.tapButton("Keep working");
  await app.startNextSection();
  await app.chooseAnswer("right");
  await visit("runner-reading");
  await app.endSection();
  await app.tapButton("Take the 10-minute break");
  await app.getHeading("Break time").waitFor();
  await visit("interstitial");
  await app.tapButton("Start now");
  await app.chooseAnswer("wrong");
  await visit("runner-verbal");
  await app.startNextSection();
  await app.endSection();
  await app.tapButton("Review answers");
  await app.selectOption("Wrong");
  await visit("review");
};

const tourTabs: Tour = async (app, visit) => {
  await visit("home");
  await app.openTab("Practice");
  await visit("practice");
  await app.tapButton(/^Redo questions you/);
  await visit("seen-questions");
  await app.tapButton("Go back");
  await app.tapButton("Start practicing");
  await app.checkAnswer("wrong");
  await visit("adaptive-checked");
  await app.tapButton("Exit");
  await app.tapButton("Save for later");
  await app.openTab("Lessons");
  await visit("lessons");
  await app.tapButton("Read");
  await visit("lesson");
  await app.tapButton("Go back");
  await app.openTab("Progress");
  await visit("progress");
  await app.tapButton(/^Full Test 1/);
  await visit("score-report");
  await app.tapButton(/^Pacing/);
  await visit("pacing");
  await app.tapButton("Go back");
  await app.tapButton("Done");
  await app.tapButton("Report");
  await visit("report");
  await app.tapButton("Go back");
  await app.openTab("Journal");
  await visit("journal");
  await app
    .getButton(/Retry 1 of 3/)
    .first()
    .click();
  await visit("mistake");
};

const tourToolsAndSettings: Tour = async (app, visit) => {
  await app.tapButton("Settings");
  await visit("settings");
  for (const name of ["Test date", "Privacy", "About"]) {
    await app.tapButton(new RegExp(`^${name}`));
    await visit(name.toLowerCase().replace(" ", "-"));
    await app.tapButton("Go back");
  }
  await app.tapButton("Delete all my data");
  await visit("delete-dialog");
  await app.tapButton("Keep my data");
  await app.tapButton("Go back");
  await app.openTab("Practice");
  await app.tapButton(/^Words/);
  await visit("words");
  await app.tapButton(/^Study/);
  await app.tapButton("Flip card");
  await visit("word-card");
  await app.tapButton("Go back");
  await app.tapButton("Go back");
  await app.tapButton(/^Writing sample/);
  await visit("writing");
  await app.tapButton("Pair 1");
  await app.selectOption("Personal question");
  await visit("prompt-picker");
  await app.tapButton("Start the clock");
  await app.page
    .getByRole("textbox", { name: "Write here" })
    .fill("For most of last year I was sure that I knew the answer.\n\nThen one afternoon changed my mind.");
  await visit("essay-editor");
  await app.tapButton("Finish");
  await app.tapButton("Finish writing");
  await app.getButton("Share PDF").waitFor();
  await visit("essay");
};

/** Together these visit every screen. A tour with `sampleResponseCount` starts on the sample student's Home. */
export const SCREEN_TOURS = [
  { name: "first run", sampleResponseCount: null, run: tourFirstRun },
  { name: "timed test", sampleResponseCount: 600, run: tourTimedTest },
  { name: "tabs", sampleResponseCount: 600, run: tourTabs },
  { name: "tools and settings", sampleResponseCount: 600, run: tourToolsAndSettings },
];

export async function waitUntilLoaded(app: AppDriver): Promise<void> {
  await expect(
    app.page.locator("#root").getByRole("button").or(app.page.getByRole("tab")).first(),
  ).toBeVisible();
  await expect(app.page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  // Lets entry transitions and onLayout callbacks finish.
  await app.page.clock.runFor(300);
}
