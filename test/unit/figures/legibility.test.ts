import { layOutFigure } from "@/components/figures/layouts";
import { labelsIn } from "@/components/figures/marks";
import { distance } from "@/components/figures/vector";
import { parseFigure } from "../../../tools/content/figures";
import { figureSource } from "../../fixtures/figures";

const getMarks = (...source: Parameters<typeof figureSource>) =>
  layOutFigure(parseFigure(figureSource(...source)));

test("a line chart whose first category is 0 starts on the value axis", () => {
  const marks = getMarks("line", "categories: [0, 1, 2]", "values: [0, 2, 4]", "range: [0, 4]", "step: 2");
  expect(marks.find((mark) => mark.kind === "dot")?.at).toEqual([0, 0]);
});

test("the arcs of adjacent angles differ in radius by at least 4 pt", () => {
  const points = "points: { o: [0, 0], a: [5, 0], b: [o, 5, 34], c: [0, 5] }";
  const marks = getMarks("geometry", points, "draw: [oa, ob, oc]", "angles: { aob: 34°, boc: x° }");
  const radii = marks
    .flatMap((mark) => (mark.kind === "path" && mark.stroke === "accent" ? mark.points : []))
    .map((point) => distance(point, [0, 0]));
  expect(Math.max(...radii) - Math.min(...radii)).toBeGreaterThanOrEqual(4);
});

test("the letter of a point on the x-axis stays out of the row of axis numbers", () => {
  const marks = getMarks(
    "grid",
    "x: [-4, 6]",
    "y: [-5, 4]",
    "points: { A: [-1, 0], B: [3, 0] }",
    "draw: [parabola 1 -2 -3]",
  );
  expect(labelsIn(marks).find(({ lettering }) => lettering.text === "B")?.box.bottom).toBeGreaterThan(0);
});
