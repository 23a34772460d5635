import { boxAround, centerOf, encloses, sizeOf } from "@/components/figures/boxes";
import { layOutFigure } from "@/components/figures/layouts";
import { labelsIn, type Mark } from "@/components/figures/marks";
import { distance } from "@/components/figures/vector";
import { parseFigure } from "../../../tools/content/figures";
import { figureSource, figureSources } from "../../fixtures/figures";

const marksOf = (source: string) => layOutFigure(parseFigure(source));
const pathsIn = (marks: Mark[]) => marks.filter((mark) => mark.kind === "path");
const dotsIn = (marks: Mark[]) => marks.filter((mark) => mark.kind === "dot");
const textsIn = (marks: Mark[]) => labelsIn(marks).map(({ lettering }) => lettering.text);

function first<Item>(items: Item[]): Item {
  if (!items[0]) throw new Error("no such mark");
  return items[0];
}

const spotOf = (marks: Mark[], text: string) =>
  centerOf(first(labelsIn(marks).filter(({ lettering }) => lettering.text === text)).box);

test("a triangle keeps its shape, with angles labeled inside and the rest outside", () => {
  const marks = marksOf(figureSources.rightTriangle);
  const { points } = first(pathsIn(marks));
  const { width, height } = sizeOf(boxAround(points));
  expect(width / height).toBeCloseTo(Math.sqrt(3));
  expect(textsIn(marks).filter((text) => encloses(points, spotOf(marks, text)))).toEqual(["30°"]);
});

test("small letters are not printed, and only points that are not corners get a dot", () => {
  expect(textsIn(marksOf(figureSources.inscribedCircle)).sort()).toEqual(["5 m", "O"]);
  const marks = marksOf(figureSources.exteriorAngle);
  expect(dotsIn(marks).map(({ at }) => distance(at, spotOf(marks, "D")) < 20)).toEqual([true]);
});

test("a length that spans another point gets a dimension line from end to end", () => {
  const marks = marksOf(figureSources.collinear);
  const { left, right } = boxAround(first(pathsIn(marks).filter(({ stroke }) => stroke === "soft")).points);
  expect(left).toBeCloseTo(spotOf(marks, "A")[0]);
  expect(right).toBeCloseTo(spotOf(marks, "C")[0]);
});

test("a diameter's label stays by the center, so that it is not read as a radius", () => {
  const points = "points: { O: [0, 0], A: [-5, 0], B: [5, 0], C: [O, 5, 60] }";
  const marks = marksOf(figureSource("geometry", points, "draw: [circle O 5, ABC]", "sides: { AB: 10 }"));
  expect(spotOf(marks, "10")[0]).toBeCloseTo(0);
});

test("an open dot sits over its number", () => {
  const marks = marksOf(figureSources.inequality);
  expect(dotsIn(marks)).toMatchObject([{ isOpen: true, at: [expect.closeTo(spotOf(marks, "−2")[0]), 0] }]);
});

test.each([
  ["[0, 2]", "1/3", "0 1 2"],
  ["[0, 0.4]", "0.1", "0 0.1 0.2 0.3 0.4"],
  ["[-20, 20]", "1", "−20 −15 −10 −5 0 5 10 15 20"],
  ["[0, 4000]", "500", "0 1,000 2,000 3,000 4,000"],
])("a number line over %s in steps of %s is numbered %s", (range, step, numbers) => {
  expect(textsIn(marksOf(figureSource("number-line", `range: ${range}`, `step: ${step}`))).join(" ")).toBe(
    numbers,
  );
});

test("a parabola passes through its vertex and stops at the edge of the grid", () => {
  const marks = marksOf(figureSources.parabola);
  const curve = boxAround(first(pathsIn(marks).filter(({ stroke }) => stroke === "accent")).points);
  const grid = boxAround(pathsIn(marks).flatMap(({ stroke, points }) => (stroke === "grid" ? points : [])));
  expect(curve.bottom).toBeCloseTo(first(dotsIn(marks)).at[1]);
  expect(curve.top).toBeCloseTo(grid.top);
});

test("a bar stands over its name and ends level with its value", () => {
  const marks = marksOf(figureSources.books);
  const bar = boxAround(
    first(
      pathsIn(marks)
        .filter(({ fill }) => fill === "accent")
        .slice(1),
    ).points,
  );
  expect(centerOf(bar)[0]).toBeCloseTo(spotOf(marks, "Tue")[0]);
  expect(bar.top).toBeCloseTo(spotOf(marks, "30")[1]);
});

test("two lines differ in more than color", () => {
  const lines = pathsIn(marksOf(figureSources.plants)).filter(({ points }) => points.length === 5);
  expect(lines.map(({ isDashed }) => !!isDashed).sort()).toEqual([false, true]);
});

test("only the named Venn regions end up shaded", () => {
  const marks = marksOf(figureSources.threeSets);
  const paintUnder = (text: string) =>
    pathsIn(marks).findLast(({ fill, points }) => fill && encloses(points, spotOf(marks, text)))?.fill;
  expect(textsIn(marks).filter((text) => paintUnder(text) === "shade")).toEqual(["14", "4"]);
});

test("each pie label is in its own slice", () => {
  const marks = marksOf(figureSources.travel);
  const slices = pathsIn(marks).filter(({ fill }) => fill && fill !== "ground");
  const inside = slices.map(({ points }) =>
    textsIn(marks).filter((text) => encloses(points, spotOf(marks, text))),
  );
  expect(inside).toEqual([["Bus 40%"], ["Walk 25%"], ["Car 20%"], ["Bike ?"]]);
});
