import type { StackParams, TabParams } from "@/hooks/navigation";
import { openTab, pressButton, pressControl, selectOption, typeText } from "./controls";
import { buyPass, endSection, openBriefing, practiceQuestions } from "./flows";
import { launchApp, launchAsNewStudent, setDiskFull, type DeviceType } from "./launch-app";

/** Called on each screen or dialog, with text that it must display. */
type ScreenVisitor = (expectedText: string | RegExp) => void;

type RunTour = (deviceType: DeviceType, visit: ScreenVisitor) => Promise<void>;

const tourFirstRun: RunTour = async (deviceType, visit) => {
  await launchApp(deviceType);
  visit("Welcome to Quarterpoint");
  await pressButton("Get started");
  await selectOption("Middle Level");
  visit("Which level are you taking?");
  await pressButton("Continue");
  await pressButton("Pick a date");
  visit("When is your test?");
  await pressButton("No date yet");
  visit("Start diagnostic");
  await pressButton("Later");
  await openTab("Journal");
  visit("No mistakes yet");
  await openTab("Progress");
  visit("Take the diagnostic");
  await pressButton("Take the diagnostic");
  await pressButton("Start diagnostic");
  await selectOption(/^A,/);
  visit(/^Question 1\b/);
  await endSection();
  visit("See my plan");
  await pressButton("See my plan");
  visit("This week");
  await pressButton("All weeks");
  await pressButton(/^Week 2/);
  visit(/^Week 2/);
};

const tourFreePractice: RunTour = async (deviceType, visit) => {
  await launchAsNewStudent(deviceType);
  await openBriefing("Fractions 1");
  visit("Start drill");
  await pressButton("Start drill");
  await pressButton("Leave blank");
  visit("Step by step");
  await pressButton("Exit");
  visit("Take a break?");
  await pressButton("Finish now");
  visit("0 of 1 right");
  await pressButton("Done");
  visit("Start practicing");
  await pressButton("Start practicing");
  await practiceQuestions(9);
  visit("That’s all your free questions for today");
  await pressButton("See the pass");
  visit("Buy for $39.99");
  await pressButton("Go back");
  await pressButton("Redo seen questions");
  visit(/^Redo/);
};

const tourTimedTest: RunTour = async (deviceType, visit) => {
  await launchAsNewStudent(deviceType);
  await buyPass();
  await openBriefing("Full Test 1");
  visit("Printable answer sheet");
  await pressButton("Start test");
  await pressControl("checkbox", "Rule out D");
  await pressControl("checkbox", "Rule out E");
  visit(/^Worth a guess/);
  await pressButton("Exit");
  visit("Leave this test?");
  await pressButton("Keep working");
  await pressButton("All questions");
  visit("0 answered");
  await pressButton("End section");
  visit("End this section?");
  await pressButton("End section");
  visit("Quantitative is submitted");
  await pressButton("Start now");
  await selectOption(/^A,/);
  visit("Tap a sentence to highlight it.");
  await endSection();
  await pressButton("Take the 10-minute break");
  visit("Break time");
  await pressButton("Start now");
  await selectOption(/^A,/);
  visit("Verbal · 3 of 4");
  await endSection();
  await pressButton("Start now");
  await endSection();
  visit("Review answers");
  await pressButton("Review answers");
  visit("Step by step");
  await pressButton("Go back");
  await pressButton(/^Pacing/);
  visit(/^Pacing/);
  await pressButton("Go back");
  await pressButton("Done");
  await openTab("Progress");
  visit(/^Full Test 1/);
  await pressButton("Report");
  visit("Share image");
  await pressButton("Go back");
  await openTab("Journal");
  visit("Error journal");
  await pressButton(/Retry 1 of 3/);
  visit("Step by step");
};

const tourStudyTools: RunTour = async (deviceType, visit) => {
  await launchAsNewStudent(deviceType);
  await openTab("Lessons");
  visit("Read");
  await pressButton("Read");
  visit(/example/i);
  await pressButton("Go back");
  await openTab("Practice");
  await pressButton(/^Words/);
  visit("New today");
  await pressButton(/^Study/);
  await pressButton("Flip card");
  visit("How well did you know it?");
  await pressButton("Go back");
  await pressButton("Go back");
  await pressButton(/^Writing sample/);
  visit("Prompts");
  await pressButton("Pair 1");
  await selectOption("Personal question");
  visit("Choose one prompt");
  await pressButton("Start the clock");
  await typeText("Write here", "One afternoon changed my mind.");
  visit("5 words");
  await pressButton("Finish");
  visit("Finish writing?");
  await pressButton("Finish writing");
  visit("Check your work");
};

const tourSettings: RunTour = async (deviceType, visit) => {
  await launchAsNewStudent(deviceType);
  await pressButton("Settings");
  visit("Exam tools");
  for (const title of ["Test date", "Privacy", "About"]) {
    await pressButton(title);
    visit(title);
    await pressButton("Go back");
  }
  await pressButton("Delete all my data");
  visit("Delete all your data?");
  await pressButton("Delete everything");
  visit("Welcome to Quarterpoint");
};

const tourStorageErrors: RunTour = async (deviceType, visit) => {
  setDiskFull(true);
  await launchApp(deviceType);
  visit("Your work couldn’t be opened");
  setDiskFull(false);
  await pressButton("Retry");
  await pressButton("Get started");
  await selectOption("Middle Level");
  await pressButton("Continue");
  setDiskFull(true);
  await pressButton("No date yet");
  visit("Not saved");
};

interface ScreenTour {
  name: string;
  run: RunTour;
  /** The test of this tour fails unless it visits each of these. */
  routeNames: (keyof StackParams | keyof TabParams)[];
}

export const SCREEN_TOURS: ScreenTour[] = [
  { name: "first run", run: tourFirstRun, routeNames: ["Home", "Weeks"] },
  { name: "free practice", run: tourFreePractice, routeNames: ["Practice", "Pass", "SeenQuestions"] },
  {
    name: "timed test",
    run: tourTimedTest,
    routeNames: [
      "Briefing",
      "Runner",
      "Results",
      "Review",
      "Pacing",
      "Progress",
      "Report",
      "Journal",
      "Mistake",
    ],
  },
  {
    name: "study tools",
    run: tourStudyTools,
    routeNames: ["Lessons", "Lesson", "Words", "WordReview", "Writing", "EssayEditor", "Essay"],
  },
  { name: "settings", run: tourSettings, routeNames: ["Settings", "TestDate", "Privacy", "About"] },
  { name: "storage errors", run: tourStorageErrors, routeNames: [] },
];
