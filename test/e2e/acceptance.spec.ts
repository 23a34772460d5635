import { DAY_MS, MINUTE_MS } from "@/rules/calendar";
import { repeatOutcome, type AppDriver } from "./support/app-driver";
import { downloadFile, downloadPdf } from "./support/downloads";
import { expect, test } from "./support/fixtures";
import { expectSideBySide, getInkPaths } from "./support/layout";
import { LANDSCAPE_TABLET_VIEWPORT, PORTRAIT_TABLET_VIEWPORT } from "./support/viewports";

/** Takes the 20-question test with 3 right, 1 wrong and 1 blank in each section. Ends on the score report. */
async function takeShortTest(app: AppDriver) {
  await app.startTest("Short Test");
  for (let sectionIndex = 0; sectionIndex < 4; sectionIndex++) {
    if (sectionIndex > 0) await app.startNextSection();
    await app.answerQuestions(["right", "right", "right", "blank", "wrong"]);
  }
  await app.ruleOutWrongChoices(2);
  await app.endSection();
  await expect(app.getHeading("Score report")).toBeVisible();
}

test("check 1: the first run ends in an 8-week plan and shows no score", async ({ app }) => {
  await app.launch();
  await app.completeOnboarding("upper", "2027-03-04");
  await app.tapButton("Start diagnostic");
  await app.answerQuestions([...repeatOutcome("right", 18), ...repeatOutcome("wrong", 6)]);
  await app.tapButton("Finish");
  await app.tapButton("Finish diagnostic");

  await expect(app.getGroup("Algebra: Good start")).toBeVisible();
  await expect(app.getGroup("Synonyms: Start here")).toBeVisible();
  await expect(app.getText(/\d/)).toHaveCount(0);
  await app.tapButton("See my plan");
  await expect(app.getText("56 days to go")).toBeVisible();
  await expect(app.getText("Week 1 of 8")).toBeVisible();
  await app.tapButton("All weeks");
  await expect(app.getButton(/^Week \d/)).toHaveCount(8);
});

test("check 2: 12 right, 4 wrong and 4 blank score 11.00", async ({ app }) => {
  await app.launchAsNewStudent("upper", { hasShortTest: true });
  await app.buyPass();
  await takeShortTest(app);

  await expect(app.getGroup("Number right")).toHaveText("12Number right");
  await expect(app.getGroup("Score after penalty")).toHaveText("11.00Score after penalty");
  await expect(app.getGroup(/3 right, 1 wrong, 1 blank, score 2.75$/)).toHaveCount(4);
  await expect(app.getText("With 3 fewer wild guesses: 11.75")).toBeVisible();
});

test("check 3: a full test runs Quant, Reading, Verbal, Quant, each with its own countdown", async ({
  app,
  page,
}) => {
  await app.launchAsNewStudent("middle");
  await app.buyPass();
  await app.startTest("Full Test 1");

  const expectedSections = [
    { title: "Quantitative · 1 of 4", questionCount: 25, time: /^(30:00|29:\d\d)$/ },
    { title: "Reading · 2 of 4", questionCount: 40, time: /^(40:00|39:\d\d)$/ },
    { title: "Verbal · 3 of 4", questionCount: 60, time: /^(30:00|29:\d\d)$/ },
    { title: "Quantitative · 4 of 4", questionCount: 25, time: /^(30:00|29:\d\d)$/ },
  ];
  for (const [index, { title, questionCount, time }] of expectedSections.entries()) {
    if (index > 0) await app.startNextSection();
    await expect(app.getHeading(title)).toBeVisible();
    await expect(app.getHeading(`Question 1 of ${questionCount}`)).toBeVisible();
    await expect(page.getByRole("timer")).toHaveText(time);
    await page.clock.fastForward(3 * MINUTE_MS);
    await expect(page.getByRole("timer")).not.toHaveText(time);
  }
});

test("check 4: a section that expires in the background is submitted, and the next begins", async ({
  app,
  page,
}) => {
  await app.launchAsNewStudent("upper");
  await app.buyPass();
  await app.startTest("Full Test 1");
  await page.clock.fastForward(29 * MINUTE_MS);
  await expect(page.getByRole("timer")).toHaveText(/^(1:00|0:\d\d)$/);

  await app.spendTimeInBackground(2 * MINUTE_MS);

  await expect(app.getHeading("Quantitative is submitted")).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(app.getHeading("Reading · 2 of 4")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/^(40:00|39:\d\d)$/);
});

test("check 5: the tenth new question of a day leads to the offer, and redo still works", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.startDrill("Core words 1", "Verbal");
  await app.practiceQuestions(repeatOutcome("right", 8));
  await app.checkAnswer("wrong");
  await app.tapButton("Exit");
  await app.tapButton("Save for later");

  await app.startDrill("Fractions 1");
  await app.practiceQuestions(["right"]);

  await expect(app.getHeading("That’s all your free questions for today")).toBeVisible();
  await expect(app.getHeading("1 of 1 right")).toBeVisible();
  await expect(app.getButton("See the pass")).toBeVisible();
  await app.tapButton("Redo seen questions");
  await app.tapButton(/Missed/);
  await app.checkAnswer("right");
  await expect(app.getText("That’s right!")).toBeVisible();
});

test("check 6: after 150 new questions, a new day offers none", async ({ app }) => {
  await app.launch({ sampleResponseCount: 150, isSampleStudentFree: true });
  await expect(app.getText("0 of 150 left")).toBeVisible();
  await app.spendTimeInBackground(DAY_MS);
  await expect(app.getText("32 days to go")).toBeVisible();

  await app.openTab("Practice");
  await app.tapButton("Start practicing");
  await expect(app.getHeading("You’ve used all 150 free questions")).toBeVisible();
  await app.tapButton(/^Factors and primes drill/);
  await expect(app.getHeading("Factors and primes")).toBeVisible();
  await expect(app.getHeading("You’ve used all 150 free questions")).toBeVisible();
  await expect(app.getButton("Start drill")).toHaveCount(0);
  await expect(app.getText(/tomorrow/)).toHaveCount(0);
});

test("check 7: the pass unlocks full tests until it expires, and history stays", async ({ app }) => {
  await app.launchAsNewStudent("upper", { hasShortTest: true });
  await app.openTab("Practice");
  await expect(app.getButton(/^Full Test \d,.*locked$/)).toHaveCount(5);
  await app.openTab("Home");
  await app.buyPass();
  await takeShortTest(app);
  await app.tapButton("Done");
  await expect(app.getButton(/^Full Test \d,.*min$/)).toHaveCount(5);

  await app.spendTimeInBackground(366 * DAY_MS);

  await expect(app.getButton(/^Full Test \d,.*locked$/)).toHaveCount(5);
  await app.openTab("Progress");
  await app.tapButton(/^Short Test.*11\.00$/);
  await app.tapButton("Review answers");
  await expect(app.getGroup("Step by step")).toBeVisible();
});

for (const viewport of [LANDSCAPE_TABLET_VIEWPORT, PORTRAIT_TABLET_VIEWPORT]) {
  test.describe(() => {
    test.use({ viewport });

    test(`check 8: Review shows the drawing beside the steps at ${viewport.width} pt`, async ({
      app,
      page,
    }) => {
      await app.launch();
      await app.completeOnboarding("middle");
      await app.tapButton("Start diagnostic");
      await app.drawStroke();
      await app.chooseAnswer("wrong");
      await app.endSection();
      await app.tapButton("Review answers");

      const drawing = page.getByRole("img", { name: "Your working" });
      await expect(getInkPaths(drawing)).toHaveCount(1);
      await expectSideBySide(app.getGroup("Step by step"), drawing);
      await expect(app.getText("Where your answer went wrong")).toBeVisible();
    });

    test(`check 9: the passage is beside its question at ${viewport.width} pt`, async ({ app, page }) => {
      await app.launchAsNewStudent("upper");
      await app.startDrill("Details", "Reading");

      await expectSideBySide(
        page.getByRole("region", { name: "Passage" }),
        page.getByRole("region", { name: "Question" }),
      );
    });
  });
}

test("check 11: the report exports as a one-page PDF and a PNG", async ({ app }) => {
  await app.launch({ hasShortTest: true });
  await app.completeOnboarding("upper", "2027-03-04");
  await app.tapButton("Later");
  await app.buyPass();
  await takeShortTest(app);
  await app.tapButton("Done");
  await app.openTab("Progress");
  await app.tapButton("Report");

  const { pageCount, text } = await downloadPdf(app, "Share PDF");
  expect(pageCount).toBe(1);
  for (const field of [
    "Upper Level",
    "56 Days to test",
    "20 Questions this week",
    "Short Test",
    "11.00 of 20",
  ])
    expect(text).toContain(field);
  expect(text).toMatch(/Strongest topics [A-Za-z ]+ \d+%.*Weakest topics [A-Za-z ]+ \d+%/);

  const png = await downloadFile(app, "Share image");
  expect(png.toString("latin1", 1, 4)).toBe("PNG");
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 1224,
    height: 1584,
  });
});

test("check 12: ruling out two choices shows the guessing hint", async ({ app }) => {
  await app.launchAsNewStudent("middle");
  await app.startTest("Mini Test 1");

  await app.ruleOutChoice(0);
  await expect(app.getText("Worth a guess")).toHaveCount(0);
  await app.ruleOutChoice(1);
  await expect(app.getText("Worth a guess")).toBeInViewport();
});
