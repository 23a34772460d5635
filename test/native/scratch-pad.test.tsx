import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { AppState, DeviceEventEmitter } from "react-native";
import { PointerType, State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";
import { GridPage } from "@/components/scratch-pad/GridPage";
import { InkPreview } from "@/components/scratch-pad/InkPreview";
import { ScratchPad, type ScratchPadHandle } from "@/components/scratch-pad/ScratchPad";
import { inkPoint, PAGE, PEN_WIDTH, type Stroke } from "@/rules/ink";
import { decodeInk, encodeInk, MAX_INK_LENGTH } from "@/rules/ink-codec";
import { darkPalette, lightPalette, PaletteContext } from "@/theme";

// The real icon sets state when its font loads, after a test has ended.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

const { STYLUS, TOUCH } = PointerType;
const onSave = jest.fn<void, [string | null]>();
const padRef = createRef<ScratchPadHandle>();

const dot = (x: number, y: number): Stroke => ({ points: [inkPoint(x, y)], width: PEN_WIDTH, color: "blue" });
const passTime = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const press = (name: string) => fireEvent.press(screen.getByLabelText(name));
const resize = (width: number, height: number, name = "Scratch pad") =>
  fireEvent(screen.getByRole("img", { name }), "layout", { nativeEvent: { layout: { width, height } } });

function open(initialInk: string | null = null) {
  render(<ScratchPad pageId="first" ref={padRef} initialInk={initialInk} onSave={onSave} />);
  resize(PAGE.width, 1000);
}

function emit(event: object) {
  const { handlerTag } = getByGestureTestId("scratch-pad");
  act(() => DeviceEventEmitter.emit("onGestureHandlerEvent", { handlerTag, ...event }));
}

const touchEvent =
  (eventType: number) =>
  (x: number, y: number, id = 0, pointerType: PointerType = TOUCH) =>
    emit({ eventType, pointerType, changedTouches: [{ id, x, y }] });
const [down, move, up, cancel] = [touchEvent(1), touchEvent(2), touchEvent(3), touchEvent(4)];
const reportPressure = (pressure: number) => emit({ state: State.ACTIVE, stylusData: { pressure } });

function tap(x: number, y: number) {
  down(x, y);
  up(x, y);
}

const lastSaved = () => decodeInk(onSave.mock.lastCall?.[0] ?? encodeInk([]));

/** Each stroke as "x,y,pressure x,y,pressure". */
function drawn() {
  padRef.current?.flush();
  return lastSaved().map(({ points }) => points.join(" "));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe("the page", () => {
  test("is scaled uniformly to the pad's width", () => {
    open();
    resize(500, 300);
    tap(100, 100);
    resize(250, 600);
    tap(50, 50);
    expect(drawn()).toEqual(["200,200,0.5", "200,200,0.5"]);
  });

  test("can be reached to its foot in a short pad, and shows whole in a tall one", () => {
    open();
    for (let step = 0; step < 5; step++) press("Move down the page");
    expect(screen.getByLabelText("Move down the page")).toBeDisabled();
    tap(0, 1000);
    resize(250, 1000);
    tap(0, 0);
    expect(drawn()).toEqual([`0,${PAGE.height},0.5`, "0,0,0.5"]);
    expect(screen.queryByLabelText("Move up the page")).toBeNull();
  });

  test("moves under two fingers, which draw nothing", () => {
    open();
    down(100, 500);
    down(200, 500, 1);
    for (const y of [480, 390]) {
      move(100, y);
      move(200, y, 1);
    }
    up(100, 390);
    up(200, 390, 1);
    tap(0, 0);
    expect(drawn()).toEqual(["0,100,0.5"]);
  });
});

describe("the preview", () => {
  test.each([
    ["all four corners", [dot(0, 0), dot(1000, 0), dot(0, PAGE.height), dot(1000, PAGE.height)], 900, 0],
    ["one mark far down the page", [dot(500, 2000)], 120, 1760],
  ])("shows %s", (_, strokes, height, top) => {
    render(<InkPreview ink={encodeInk(strokes)} />);
    resize(250, 120, "Your working");
    expect(screen.getByLabelText("Your working")).toHaveStyle({ height });
    expect(screen.UNSAFE_getByType(GridPage).props).toMatchObject({ top, scale: 0.25 });
  });

  test.each([lightPalette, darkPalette])("takes the pen's color from the theme", (palette) => {
    render(
      <PaletteContext value={palette}>
        <InkPreview ink={encodeInk([dot(5, 5)])} />
      </PaletteContext>,
    );
    resize(250, 120, "Your working");
    expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill)).toContain(palette.pens[1]);
  });

  test("says when ink is damaged", () => {
    render(<InkPreview ink="not ink" />);
    expect(screen.getByText(/can’t be shown/)).toBeOnTheScreen();
  });
});

describe("input", () => {
  beforeEach(() => open());

  test("a tap draws a dot in the chosen pen, at pressure 0.5", () => {
    press("Blue pen");
    tap(30, 40);
    passTime(2000);
    expect(screen.getByRole("radio", { name: "Blue pen" })).toBeChecked();
    expect(lastSaved()).toEqual([{ points: [[30, 40, 0.5]], width: PEN_WIDTH, color: "blue" }]);
  });

  test("a cancelled gesture keeps its points", () => {
    down(10, 10);
    move(50, 50);
    emit({ oldState: State.ACTIVE, state: State.CANCELLED });
    tap(90, 90);
    expect(drawn()).toEqual(["10,10,0.5 50,50,0.5", "90,90,0.5"]);
  });

  test("a palm draws nothing during or just after a stylus stroke, and a finger draws later", () => {
    reportPressure(0.8);
    down(10, 10, 0, STYLUS);
    down(300, 300, 1, STYLUS);
    move(340, 340, 1);
    up(50, 50);
    up(340, 340, 1);
    tap(300, 300);
    passTime(3000);
    tap(90, 90);
    expect(drawn()).toEqual(["10,10,0.8 50,50,0.8", "90,90,0.5"]);
  });

  test.each([0, 40])("a palm that lands first and slides %d points draws nothing", (slide) => {
    down(300, 300);
    move(300 + slide, 300);
    down(10, 10, 1);
    reportPressure(0.8);
    up(50, 50, 1);
    up(380, 380);
    expect(drawn()).toEqual(["10,10,0.8 50,50,0.8"]);
  });

  test.each([0, 40])("a dot beside a palm that slid %d points is kept, without the palm", (slide) => {
    down(300, 300);
    move(300 + slide, 300);
    passTime(400);
    down(10, 10, 1);
    up(10, 10, 1);
    up(300 + slide, 300);
    expect(drawn()).toEqual(["10,10,0.5"]);
  });

  test("a palm that the system cancels for a stylus is taken back", () => {
    down(300, 300);
    cancel(300, 300);
    down(10, 10, 0, STYLUS);
    reportPressure(0.2);
    up(10, 10);
    expect(drawn()).toEqual(["10,10,0.2"]);
  });

  test("a knuckle that brushes the pad doesn't break a finger's stroke", () => {
    down(10, 10);
    move(200, 10);
    passTime(400);
    down(300, 300, 1);
    up(300, 300, 1);
    up(250, 10);
    expect(drawn()).toEqual(["10,10,0.5 200,10,0.5 250,10,0.5"]);
  });

  test("undo brings back cleared and erased strokes", () => {
    tap(10, 10);
    tap(500, 500);
    press("Eraser");
    tap(15, 15);
    press("Clear pad");
    press("Undo");
    expect(drawn()).toEqual(["500,500,0.5"]);
    press("Undo");
    expect(drawn()).toEqual(["10,10,0.5", "500,500,0.5"]);
  });
});

describe("saving", () => {
  test("happens every 2 seconds in the middle of one long stroke", () => {
    open();
    down(0, 0);
    for (let step = 1; step <= 60; step++) {
      move(step, step);
      passTime(100);
      if (step % 20 === 0) expect(onSave).toHaveBeenCalledTimes(step / 20);
    }
    expect(lastSaved()).toHaveLength(1);
    expect(lastSaved()[0]?.points.length).toBeGreaterThan(50);
  });

  test("happens on going to the background", () => {
    open();
    tap(5, 5);
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("background");
    expect(lastSaved()).toHaveLength(1);
  });

  test("gives ink to the question it was drawn on after a quick Next", () => {
    const saveNext = jest.fn();
    open();
    tap(5, 5);
    passTime(500);
    screen.rerender(<ScratchPad pageId="second" initialInk={null} onSave={saveNext} />);
    expect(lastSaved()).toHaveLength(1);
    passTime(5000);
    screen.unmount();
    expect(onSave).toHaveBeenCalledTimes(1);
    expect(saveNext).not.toHaveBeenCalled();
  });

  test.each([null, encodeInk([dot(5, 5)]), "not ink"])("leaves unchanged ink alone: %s", (ink) => {
    open(ink);
    tap(50, 50);
    press("Undo");
    passTime(5000);
    screen.unmount();
    expect(onSave).not.toHaveBeenCalled();
  });

  test("reports a cleared pad as null, once", () => {
    open(encodeInk([dot(5, 5)]));
    press("Clear pad");
    padRef.current?.flush();
    passTime(5000);
    expect(onSave.mock.calls).toEqual([[null]]);
  });

  test("stops at the cap, with a notice", () => {
    open(encodeInk([{ ...dot(5, 5), points: Array.from({ length: 249_990 }, () => inkPoint(5, 5)) }]));
    down(0, 0);
    for (let x = 1; x < 20; x++) move(x, 0);
    up(20, 0);
    passTime(2000);
    expect(onSave.mock.lastCall?.[0]?.length).toBeLessThanOrEqual(MAX_INK_LENGTH);
    expect(screen.getByRole("alert")).toHaveTextContent(/This page is full/);
    press("Clear pad");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});
