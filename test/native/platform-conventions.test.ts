import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { pressAndroidBack, pressButton, pressControl, queryHeading, selectOption } from "./support/controls";
import { openBriefing } from "./support/flows";
import { launchApp, launchAsNewStudent, registerAppTestHooks, setDiskFull } from "./support/launch-app";

registerAppTestHooks();

const getAnnouncements = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

test("a switch has a label that native code reads", async () => {
  await launchAsNewStudent();
  await pressButton("Settings");
  expect(screen.getByLabelText("Hints")).toHaveProp("accessibilityLabel", "Hints");
});

test("practice announces the question number, the hint and the result", async () => {
  await launchAsNewStudent();
  await openBriefing("Fractions 1");
  await pressButton("Start drill");
  await pressControl("checkbox", "Rule out D");
  await pressControl("checkbox", "Rule out E");
  await pressButton("Leave blank");
  for (const pattern of [/^Question 1\b/, /^Worth a guess/, /^The answer is [A-E]$/])
    expect(getAnnouncements()).toContainEqual(expect.stringMatching(pattern));
});

test("a failed save is announced", async () => {
  await launchAsNewStudent();
  await pressButton("Settings");
  setDiskFull(true);
  await selectOption("Largest");
  expect(getAnnouncements().at(-1)).toMatch(/^Not saved/);
});

if (Platform.OS === "android") {
  test("the back button returns to the previous onboarding step", async () => {
    await launchApp();
    await pressButton("Get started");
    await pressAndroidBack();
    expect(queryHeading("Welcome to Quarterpoint")).toBeOnTheScreen();
  });
}
