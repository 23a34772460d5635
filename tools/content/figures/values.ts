import type { Figure, Measure, PlaneFigure, SolidFigure } from "@/catalog/figure";
import { radiusOf } from "@/components/figures/layouts/round-solids";
import { labelValue } from "./numbers";

/** A solid's lengths by field, in the order of its values. A slant's size follows from the others. */
export function solidMeasures(solid: SolidFigure): Record<string, Measure | undefined> {
  switch (solid.shape) {
    case "box":
    case "pyramid":
      return { length: solid.length, width: solid.width, height: solid.height };
    case "cylinder":
      return { radius: solid.radius, diameter: solid.diameter, height: solid.height };
    case "cone": {
      const { radius, diameter, height, slant } = solid;
      const run = radiusOf(solid);
      return { radius, diameter, height, slant: { value: Math.hypot(run, height.value), label: slant } };
    }
    case "prism": {
      const { base, height, length, slant } = solid;
      const run = solid.isosceles ? base.value / 2 : base.value;
      return { base, height, length, slant: { value: Math.hypot(run, height.value), label: slant } };
    }
    case "cubes":
      return {};
  }
}

const stated = (labels: (string | undefined)[]) => labels.flatMap((label) => labelValue(label ?? "") ?? []);

function planeValues(figure: PlaneFigure) {
  const hasGrid = figure.kind === "grid" || figure.unitGrid;
  const labels = [figure.sides, figure.angles, figure.text].flatMap((field) => Object.values(field ?? {}));
  return [...(hasGrid ? Object.values(figure.points).flat() : []), ...stated(labels)];
}

/** The numbers that a student can read from a figure, in the order that docs/figures.md gives. */
export function figureValues(figure: Figure): number[] {
  switch (figure.kind) {
    case "number-line": {
      const { points = {}, intervals = [], dots = [], open = [] } = figure;
      const ends = intervals.flatMap(({ from, to }) => [from ?? [], to ?? []].flat());
      const marked = [...Object.values(points), ...ends, ...dots];
      return [...marked, ...open.filter((value) => !marked.includes(value))];
    }
    case "grid":
    case "geometry":
      return planeValues(figure);
    case "solid":
      if (figure.shape === "cubes") return figure.stacks.flat();
      return stated(Object.values(solidMeasures(figure)).map((measure) => measure?.label));
    case "venn":
      return stated(Object.values(figure.regions));
    case "bar":
    case "line":
      return figure.values.flat();
    case "pie":
      return stated([...(figure.values ?? []).map(({ label }) => label), ...(figure.spinner ? figure.categories : [])]);
  }
}
