import notifee, { AuthorizationStatus, type TimestampTrigger } from "@notifee/react-native";
import { fireEvent, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo, Platform } from "react-native";
import { MINUTE_MS, SECOND_MS } from "@/rules/calendar";
import {
  advanceClock,
  pressAndroidBack,
  pressButton,
  pressControl,
  queryHeading,
  selectOption,
} from "./support/controls";
import { buyPass, openBriefing } from "./support/flows";
import { launchAsNewStudent, registerAppTestHooks } from "./support/launch-app";

const SECTION_DURATION_MS = 30 * MINUTE_MS;

registerAppTestHooks();

async function startFullTest(authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  const settings = { ...(await notifee.getNotificationSettings()), authorizationStatus };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
  await launchAsNewStudent();
  await buyPass();
  await openBriefing("Full Test 1");
  await pressButton("Start test");
}

describe("haptics", () => {
  beforeEach(() => startFullTest());

  test("choosing an answer plays the selection haptic", async () => {
    await selectOption(/^B,/);
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test("flagging a question plays a light impact", async () => {
    await pressControl("checkbox", "Flag");
    expect(jest.mocked(Haptics.impactAsync).mock.calls).toEqual([[Haptics.ImpactFeedbackStyle.Light]]);
  });

  test("a warning plays once at five minutes and once at one minute", async () => {
    const deadline = Date.now() + SECTION_DURATION_MS;
    const warningCounts: number[] = [];
    for (const remainingSeconds of [301, 299, 61, 59, 1]) {
      await advanceClock(deadline - remainingSeconds * SECOND_MS - Date.now());
      warningCounts.push(jest.mocked(Haptics.notificationAsync).mock.calls.length);
    }
    expect(warningCounts).toEqual([0, 1, 1, 2, 2]);
  });

  test("a rejected haptic does not affect the choice", async () => {
    jest.mocked(Haptics.selectionAsync).mockRejectedValueOnce(new Error("No haptic engine"));
    await selectOption(/^B,/);
    expect(screen.getByRole("radio", { name: /^B,/ })).toBeChecked();
  });
});

describe("the notification permission", () => {
  test("when granted, a reminder is scheduled for the section's deadline", async () => {
    await startFullTest(AuthorizationStatus.AUTHORIZED);
    const [, trigger] = jest.mocked(notifee.createTriggerNotification).mock.lastCall ?? [];
    const { timestamp } = trigger as TimestampTrigger;
    expect((timestamp - Date.now()) / MINUTE_MS).toBeCloseTo(SECTION_DURATION_MS / MINUTE_MS, 1);
  });

  test("when refused, the section still ends at its deadline, with no reminder", async () => {
    await startFullTest(AuthorizationStatus.DENIED);
    await advanceClock(SECTION_DURATION_MS + SECOND_MS);
    expect(queryHeading("Quantitative is submitted")).toBeOnTheScreen();
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

if (Platform.OS === "android") {
  describe("the back button", () => {
    beforeEach(async () => {
      await startFullTest();
      await selectOption(/^B,/);
      await pressAndroidBack();
    });

    test("opens the exit dialog instead of leaving the test", () => {
      expect(queryHeading("Leave this test?")).toBeOnTheScreen();
    });

    test("closes the exit dialog when pressed again", () => {
      // While a Modal is open, Android sends the press to the Modal and not to BackHandler.
      fireEvent(screen.getByRole("heading", { name: "Leave this test?" }), "requestClose");
      expect(queryHeading("Leave this test?")).toBeNull();
      expect(queryHeading(/^Question 1\b/)).toBeOnTheScreen();
    });

    test("keeps the answer when the student leaves and resumes", async () => {
      await pressButton("Leave, the clock runs on");
      await pressButton("Resume");
      expect(screen.getByRole("radio", { name: /^B,/ })).toBeChecked();
    });
  });
}

describe("adjacent questions", () => {
  const listMountedHeadings = () =>
    screen
      .getAllByText(/^Question \d+ of \d+$/, { includeHiddenElements: true })
      .map((text) => text.props.children);

  test("a test mounts the previous and next questions, and no others", async () => {
    await startFullTest();
    await pressButton("Next");
    await pressButton("Next");
    expect(listMountedHeadings()).toEqual(["Question 2 of 25", "Question 3 of 25", "Question 4 of 25"]);
  });

  test("a screen reader reaches only the current question's choices", async () => {
    await startFullTest();
    await pressButton("Next");
    expect(screen.getAllByRole("radio", { name: /^[A-E],/ })).toHaveLength(5);
  });

  test("a screen reader announces the new question once after Next", async () => {
    await startFullTest();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await pressButton("Next");
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ["Question 2 of 25"],
    ]);
  });

  test("a press that arrives after Next does not mark the new question", async () => {
    await startFullTest();
    const previousChoice = screen.getByRole("radio", { name: /^B,/ });
    await pressButton("Next");
    fireEvent.press(previousChoice);
    expect(screen.getByRole("radio", { name: /^B,/ })).not.toBeChecked();
  });

  test("only the current question's controls are focusable", async () => {
    await startFullTest();
    await pressButton("Next");
    const flags = screen.getAllByLabelText("Flag", { includeHiddenElements: true });
    expect(flags.map((flag) => flag.props.accessible)).toEqual([false, true, false]);
  });

  test("a drill mounts only the question that was admitted", async () => {
    await launchAsNewStudent();
    await openBriefing("Fractions 1");
    await pressButton("Start drill");
    expect(listMountedHeadings()).toEqual([expect.stringMatching(/^Question 1 of/)]);
  });
});
