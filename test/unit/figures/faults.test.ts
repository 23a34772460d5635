import { figureFaults, parseFigure } from "../../../tools/content/figures";
import { figureSource, figureSources } from "../../fixtures/figures";

const faultsOf = (source: string) => figureFaults(parseFigure(source));
const base =
  (kind: string, ...shared: string[]) =>
  (...fields: string[]) =>
    figureSource(kind, ...shared, ...fields);

const triangle = base("geometry", "points: { A: [0, 0], B: [4, 0], C: [4, 3] }", "draw: [ABC]");
const grid = base("grid", "x: [-4, 4]", "y: [-4, 4]");
const numberLine = base("number-line", "range: [0, 5]");
const bars = base("bar", "categories: [a, b]", "range: [0, 40]");
const pie = base("pie", "categories: [a, b, c]");

test.each(Object.entries(figureSources))("%s has no faults", (_, source) => {
  expect(faultsOf(source)).toEqual([]);
});

describe.each([
  ['BC is labeled "7" but is drawn as 6', triangle("sides: { AB: 8, BC: 7 }")],
  ['BC is labeled "3 in" but is drawn as 36', triangle("sides: { AB: 4 ft, BC: 3 in }")],
  ["angle BAC is marked as 30° but is drawn as 36.87°", triangle("angles: { BAC: 30° }")],
  ["angle ACB is marked as 90°", triangle("right: [ACB]")],
  ["AB and BC are marked equal", triangle("equal: [[AB, BC]]")],
  ['slant is labeled "6"', figureSource("solid", "shape: cone", "radius: 3", "height: 4", "slant: 6")],
  ['label "3" is drawn at 2', numberLine("labels: [0, [2, 3]]")],
  ['c is labeled "30"', pie("values: [10, 20, [10, 30]]")],
])("%s", (message, source) => {
  test("is a fault", () => expect(faultsOf(source)).toEqual([expect.stringContaining(message)]));
  test("is allowed when not to scale", () => expect(faultsOf(`${source}\ntoScale: false`)).toEqual([]));
});

test.each([
  ["the slices add to 95%", pie("values: [50%, 25%, 20%]")],
  ["the slices add to 105%", pie("values: [50%, 25%, [30, x]]")],
  ["the slices add to 350°", pie("values: [180°, 90°, 80°]")],
  ["point A is off the grid", grid("points: { A: [5, 1] }")],
  ["point A cannot be read", grid("points: { A: [1.3, 1] }")],
  ["but is at (1, 2)", grid("points: { A: [1, 2] }", 'labels: { A: "A(2, 1)" }')],
  ["x must include 0", figureSource("grid", "x: [1, 5]", "y: [0, 5]")],
  ["5.2 is outside the range", numberLine("points: { P: 5.2 }")],
  ["an interval must run low to high", numberLine("intervals: [{ from: 3, to: 1 }]")],
  ["range does not start and end on a step", numberLine("step: 2")],
  ["17 cannot be read exactly", bars("step: 10", "values: [17, 25]")],
  ["45 is outside the range", bars("step: 10", "values: [45, 20]")],
  ["stack 1 of row 1 is hidden", figureSource("solid", "shape: cubes", "stacks: [[1, 2], [2, 1]]")],
  [
    'label "Neighborhood" overlaps a line',
    figureSource("venn", "sets: [a, b]", "regions: { AB: Neighborhood }"),
  ],
  ['label "Q" overlaps label "P"', numberLine("points: { P: 2, Q: 2 }")],
  ["leaves the canvas", pie(`title: ${"W".repeat(24)}`)],
])("reports: %s", (message, source) => {
  expect(faultsOf(source)).toEqual([expect.stringContaining(message)]);
});

test.each([
  ["labels at any one scale", triangle("sides: { AB: 20, BC: 15, AC: 25 }")],
  ["mixed units", triangle("sides: { AB: 2 ft, BC: 18 in }")],
  ["a number that only names an angle", triangle("angles: { BAC: 1 }")],
  ["a reflex angle", triangle("angles: { ABC: 270° }", "reflex: [ABC]")],
  ["printed values between grid lines", bars("step: 10", "values: [17, 25]", "showValues: true")],
])("accepts %s", (_, source) => {
  expect(faultsOf(source)).toEqual([]);
});
