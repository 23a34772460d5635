import { screen } from "@testing-library/react-native";
import { openTab, pressButton, selectOption, typeText } from "./support/controls";
import { launchAsNewStudent, registerAppTestHooks } from "./support/launch-app";

registerAppTestHooks();

test("a refetched draft does not replace the text in the native field", async () => {
  await launchAsNewStudent();
  await openTab("Practice");
  await pressButton(/^Writing sample/);
  await pressButton("Pair 1");
  await selectOption("Personal question");
  await pressButton("Start the clock");
  await typeText("Write here", "One afternoon");
  // Hiding the timer writes a setting, which refetches every query.
  await pressButton(/^Time left/);
  expect(screen.getByLabelText("Write here")).toHaveProp("defaultValue", "");
});
