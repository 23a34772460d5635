import { figureValues, parseFigure } from "../../../tools/content/figures";
import { labelValue } from "../../../tools/content/figures/numbers";
import { figureSources } from "../../fixtures/figures";

test.each([
  ["6 cm", 6],
  ["24 sq ft", 24],
  ["9 m²", 9],
  ["40°", 40],
  ["35%", 35],
  ["$1,200.50", 1200.5],
  ["-3/4", -0.75],
  ["4 1/2 in.", 4.5],
  ["2√3", 2 * Math.sqrt(3)],
  ["4π", 4 * Math.PI],
])("the label %s states %d", (label, value) => {
  expect(labelValue(label)).toBeCloseTo(value, 9);
});

test.each(["x", "2x", "3y°", "x + 2", "2 + x", "h cm", "?", "1/0", ""])(
  "the label '%s' states no number",
  (label) => {
    expect(labelValue(label)).toBeUndefined();
  },
);

test.each<[keyof typeof figureSources, number[]]>([
  ["fourths", [0.75, 1.75]],
  ["inequality", [-2]],
  ["sector", [9, 120]],
  ["slope", [-2, -1, 2, 2]],
  ["unitSquares", [0, 0, 6, 0, 6, 2, 3, 4, 0, 4]],
  ["box", [8, 5]],
  ["cone", [6, 8, 10]],
  ["ramp", [4, 3, 9, 5]],
  ["steps", [3, 2, 2, 2, 1, 0]],
  ["twoSets", [12, 5, 4]],
  ["clubs", [12, 8, 16, 10, 14, 6, 10, 18]],
  ["travel", [40, 25, 20]],
  ["spinner", [1, 2, 2, 3, 5, 8]],
])("%s gives the values that a student can read, in the documented order", (name, values) => {
  expect(figureValues(parseFigure(figureSources[name]))).toEqual(values);
});
