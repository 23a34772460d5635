import type { ChartFigure, Figure, GridFigure, Measure, NumberLineFigure, PieFigure } from "@/catalog/figure";
import { isMultiple, isWithin } from "@/components/figures/layouts/axes";
import { isPrinted } from "@/components/figures/named-points";
import { labelValue, numberIn } from "./numbers";
import { planeScaleFaults, proportionFaults, rounded } from "./scale-faults";
import { figureValues, solidMeasures } from "./values";

function gridFaults({ points, x, y, step, labels = {}, dots = [] }: GridFigure) {
  return Object.entries(points).flatMap(([name, point]) => {
    if (!isWithin(point[0], x) || !isWithin(point[1], y)) return `point ${name} is off the grid`;
    const stated = /\((.+), *(.+)\)/.exec(labels[name] ?? "")?.slice(1).map(numberIn);
    if (stated) {
      const agrees = point.every((value, axis) => Math.abs((stated[axis] ?? value) - value) < 0.01);
      return agrees ? [] : `point ${name} is labeled "${labels[name]}" but is at (${point.map(rounded).join(", ")})`;
    }
    const isReadable = point.every((value) => isMultiple(value, step / 2));
    return isReadable || !(isPrinted(name) || dots.includes(name)) ? [] : `point ${name} cannot be read from the grid lines`;
  });
}

function stepFaults(field: string, [low, high]: [number, number], step: number, origin = low) {
  const fits = isMultiple(low - origin, step) && isMultiple(high - origin, step);
  return fits ? [] : [`${field} does not start and end on a step of ${rounded(step)}`];
}

const outOfRange = (figure: NumberLineFigure | ChartFigure) =>
  figureValues(figure)
    .filter((value) => !isWithin(value, figure.range))
    .map((value) => `${rounded(value)} is outside the range`);

function numberLineFaults({ labels = [], intervals = [], range, toScale }: NumberLineFigure) {
  return [
    ...labels.flatMap(({ value, label }) => {
      if (!isWithin(value, range)) return `label "${label}" is outside the range`;
      const isMisplaced = Math.abs((labelValue(label) ?? value) - value) > 1e-9 && toScale !== false;
      return isMisplaced ? `label "${label}" is drawn at ${rounded(value)}` : [];
    }),
    ...intervals.filter(({ from = -Infinity, to = Infinity }) => from >= to).map(() => "an interval must run low to high"),
  ];
}

function unreadableValues({ values, range, step, showValues }: ChartFigure) {
  return (showValues ? [] : values.flat())
    .filter((value) => !isMultiple(value - range[0], step / 2))
    .map((value) => `${value} cannot be read exactly from an axis in steps of ${step}; change step or set showValues: true`);
}

const hiddenStacks = (stacks: number[][]) =>
  stacks.flatMap((row, index) =>
    row.flatMap((count, column) =>
      (stacks[index + 1]?.[column] ?? 0) > count ? `stack ${column + 1} of row ${index + 1} is hidden behind a taller one` : [],
    ),
  );

const WHOLES = { "%": 100, "°": 360 };

function pieFaults({ categories, values = [], toScale }: PieFigure) {
  const sum = (parts: number[]) => parts.reduce((total, part) => total + part, 0);
  const size = (slices: Measure[]) => sum(slices.map(({ value }) => value));
  const totals = Object.entries(WHOLES).flatMap(([unit, whole]) => {
    const stated = values.filter(({ label = "" }) => label.endsWith(unit) && labelValue(label) !== undefined);
    if (stated.length === 0 || (toScale === false && stated.length < values.length)) return [];
    // A slice without a number counts for the share that it is drawn with.
    const total = (sum(stated.map(({ label = "" }) => labelValue(label) ?? 0)) * size(values)) / size(stated);
    return Math.abs(total - whole) < 0.01 ? [] : `the slices add to ${rounded(total)}${unit}, not ${whole}${unit}`;
  });
  if (toScale === false) return totals;
  return [...totals, ...proportionFaults(categories.map((name, index) => [name, values[index]]))];
}

/** Where a figure's numbers disagree with its drawing or cannot be read from it. */
export function valueFaults(figure: Figure): string[] {
  const isToScale = figure.toScale !== false;
  switch (figure.kind) {
    case "number-line":
      return [...stepFaults("range", figure.range, figure.step), ...outOfRange(figure), ...numberLineFaults(figure)];
    case "grid":
      return [
        ...(["x", "y"] as const).flatMap((axis) =>
          isWithin(0, figure[axis]) ? stepFaults(axis, figure[axis], figure.step, 0) : `${axis} must include 0`,
        ),
        ...gridFaults(figure),
        ...(isToScale ? planeScaleFaults(figure) : []),
      ];
    case "geometry":
      return isToScale ? planeScaleFaults(figure) : [];
    case "solid":
if (figure.shape === "cubes") return hiddenStacks(figure.stacks);
      return isToScale ? proportionFaults(Object.entries(solidMeasures(figure))) : [];
    case "venn":
      return [];
    case "bar":
    case "line":
      return [...stepFaults("range", figure.range, figure.step), ...outOfRange(figure), ...unreadableValues(figure)];
    case "pie":
      return pieFaults(figure);
  }
}
