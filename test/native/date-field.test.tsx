import { fireEvent, fireEventAsync, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NativeDateField } from "@/device/NativeDateField";
import type { Day } from "@/rules/calendar";

const { open: openAndroidDialog } = jest.requireMock<{ open: jest.Mock }>(
  "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker",
);

// The real icon sets state when its font loads, after a test has ended.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

const onChange = jest.fn();

/** `dateTime` has no UTC offset, so it is parsed in the local time zone. */
const parseLocalTime = (dateTime: string) => new Date(dateTime).getTime();

const EXPECTED_RANGE = {
  minimumDate: parseLocalTime("2027-01-07T12:00"),
  maximumDate: parseLocalTime("2032-01-07T12:00"),
};

const BOUNDARY_TIMES = ["00:00", "23:59"];

function renderDateField(value: Day | null) {
  render(
    <NativeDateField
      label="Test date"
      value={value}
      defaultDay="2027-03-04"
      minimumDay="2027-01-07"
      maximumDay="2032-01-07"
      onChange={onChange}
    />,
  );
}

const pressButton = (name: string) => fireEventAsync.press(screen.getByRole("button", { name }));

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === "ios") {
  test("shows no calendar while the value is null", () => {
    renderDateField(null);
    expect(screen.queryByLabelText("Test date")).toBeNull();
  });

  test("the button selects the default day", async () => {
    renderDateField(null);
    await pressButton("Pick a date");
    expect(onChange.mock.calls).toEqual([["2027-03-04"]]);
  });

  test("the inline calendar receives the value and the range", () => {
    renderDateField("2027-04-10");
    expect(screen.getByLabelText("Test date").props).toMatchObject({
      displayIOS: "inline",
      date: parseLocalTime("2027-04-10T12:00"),
      ...EXPECTED_RANGE,
    });
  });

  test.each(BOUNDARY_TIMES)("a selection at %s reports the local day", (time) => {
    renderDateField("2027-04-10");
    fireEvent(screen.getByLabelText("Test date"), "change", {
      nativeEvent: { timestamp: parseLocalTime(`2027-03-14T${time}`) },
    });
    expect(onChange.mock.calls).toEqual([["2027-03-14"]]);
  });
}

if (Platform.OS === "android") {
  test("the dialog opens on the default day while the value is null", async () => {
    renderDateField(null);
    await pressButton("Pick a date");
    expect(openAndroidDialog).toHaveBeenCalledWith(
      expect.objectContaining({ value: parseLocalTime("2027-03-04T12:00") }),
    );
  });

  test("the dialog receives the value and the range", async () => {
    renderDateField("2027-04-10");
    await pressButton("April 10, 2027");
    expect(openAndroidDialog).toHaveBeenCalledWith(
      expect.objectContaining({ value: parseLocalTime("2027-04-10T12:00"), ...EXPECTED_RANGE }),
    );
  });

  test.each(BOUNDARY_TIMES)("a selection at %s reports the local day", async (time) => {
    const timestamp = parseLocalTime(`2027-03-14T${time}`);
    openAndroidDialog.mockResolvedValueOnce({ action: "dateSetAction", timestamp });
    renderDateField(null);
    await pressButton("Pick a date");
    expect(onChange.mock.calls).toEqual([["2027-03-14"]]);
  });

  test("a dismissed dialog does not change the value", async () => {
    renderDateField(null);
    await pressButton("Pick a date");
    expect(onChange).not.toHaveBeenCalled();
  });
}
