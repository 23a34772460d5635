import { readFileSync } from "node:fs";
import { figureSchema } from "@/catalog/figure";
import { figureFaults, figureTexts, parseFigure } from "../../../tools/content/figures";
import { figureSource, figureSources } from "../../fixtures/figures";

const TRIANGLE = "points: { A: [0, 0], B: [4, 0], C: [4, 3] }";
const triangle = (...fields: string[]) => figureSource("geometry", TRIANGLE, "draw: [ABC]", ...fields);
const bars = (...fields: string[]) =>
  figureSource("bar", "categories: [a, b]", "range: [0, 4]", "step: 1", ...fields);

test("a label typed as a bare number is shown as typed", () => {
  expect(figureTexts(parseFigure(triangle("sides: { AB: 2.50 }")))).toEqual(["2.50", "A", "B", "C"]);
});

test("points build on the points before them", () => {
  const points = "points: { A: [1, 1], B: [A, 4, 0], C: [A, 45, B, 90], D: [A, 4, 90], E: [AC, BD] }";
  expect(parseFigure(figureSource("geometry", points, "draw: [ABCD]"))).toMatchObject({
    points: { B: [5, 1], C: [5, 5], D: [1, 5], E: [3, 3] },
  });
});

test("shapes expand from their short form", () => {
  const draw = "draw: [shaded ABC, dashed AB, cut circle A 1/2, line BC named m]";
  expect(parseFigure(figureSource("geometry", TRIANGLE, draw))).toHaveProperty("draw", [
    { type: "polygon", through: "ABC", style: "shaded" },
    { type: "segment", through: "AB", style: "dashed" },
    { type: "circle", center: "A", radius: 0.5, style: "cut" },
    { type: "line", through: "BC", name: "m" },
  ]);
});

test.each([
  [triangle("color: red"), /Unrecognized key: "color"/],
  [figureSource("histogram"), /^kind: /],
  ["kind: venn\nsets: [a, b]", /^description: /],
  ["just words", /^figure: expected fields/],
  [triangle("sides: { AD: 4 }"), /^sides: point D is not defined/],
  [triangle("angles: { AB: 40° }"), /^angles.AB: must name points, like ABC/],
  [triangle("right: [ABA]"), /^right: two points of ABA are in the same place/],
  [triangle("toScale: no"), /^toScale: expected true or false/],
  [figureSource("geometry", "points: { A: [0, north] }"), /^points: A: expected a number/],
  [
    figureSource("geometry", "points: { A: [0, 0], B: [1, 0], C: [A, 60, B, 60] }"),
    /^points: C: expected lines that cross/,
  ],
  [figureSource("geometry", TRIANGLE, "draw: [circle A]"), /^draw: expected a shape/],
  [figureSource("geometry", TRIANGLE, "draw: [parabola 1 0 0]"), /^draw: a parabola needs/],
  [figureSource("number-line", "range: [5, 0]"), /^range: must run low to high/],
  [figureSource("number-line", "range: [0, 1000]"), /^step: /],
  [figureSource("solid", "shape: cylinder", "height: 4"), /^radius: give either/],
  [figureSource("venn", "sets: [a, b]", "regions: { AC: 1 }"), /^sets: region C/],
  [bars("values: [1, 2, 3]"), /^values: give one for each category/],
  [bars("values: [[1, 2], [3, 4]]"), /^series: /],
])("an error names the field and the cause (%#)", (source, message) => {
  expect(() => parseFigure(source)).toThrow(message);
});

test.each(Object.entries(figureSources))("%s is unchanged by a trip through JSON", (_, source) => {
  const figure = parseFigure(source);
  expect(figureSchema.parse(JSON.parse(JSON.stringify(figure)))).toEqual(figure);
});

test("the authors' reference has a faultless example of every kind", () => {
  const blocks = readFileSync("docs/figures.md", "utf8").matchAll(/```figure\n(.*?)```/gs);
  const figures = [...blocks].map(([, source = ""]) => parseFigure(source));
  expect(new Set(figures.map(({ kind }) => kind))).toEqual(
    new Set(["number-line", "geometry", "grid", "solid", "venn", "bar", "line", "pie"]),
  );
  expect(figures.flatMap(figureFaults)).toEqual([]);
});
