import type { ChartFigure, Figure, GridFigure, Measure, NumberLineFigure, PieFigure, PlaneFigure } from "@/catalog/figure";
import { angleOf, endsOf, isPrinted } from "@/components/figures/named-points";
import { distance } from "@/components/figures/vector";
import { labelUnit, labelValue, numberIn } from "./numbers";
import { figureValues, solidMeasures } from "./values";

const LENGTH_TOLERANCE = 0.02;
const DEGREE_TOLERANCE = 1;

/** Lets one figure mix units, such as 2 ft beside 18 in. */
const CENTIMETERS: Record<string, number> = { mm: 0.1, cm: 1, m: 100, km: 1e5, in: 2.54, "in.": 2.54, ft: 30.48, yd: 91.44 };

const rounded = (value: number) => Number(value.toFixed(2));
const isMultiple = (value: number, step: number) => Math.abs(value / step - Math.round(value / step)) < 1e-6;
const isWithin = (value: number, [low, high]: [number, number]) => value > low - 1e-9 && value < high + 1e-9;
const differs = (a: number, b: number) => Math.abs(a / b - 1) > LENGTH_TOLERANCE;

/** Numeric labels must be in the same proportion as the sizes drawn. The first sets the scale. */
function proportionFaults(measures: [name: string, measure: Measure | undefined][]): string[] {
  const numeric = measures.flatMap(([name, { value, label = "" } = { value: 0 }]) => {
    const stated = labelValue(label);
    return stated === undefined ? [] : [{ name, value, label, stated, unit: CENTIMETERS[labelUnit(label)] }];
  });
  const [first, ...others] = numeric;
  if (!first) return [];
  return others.flatMap(({ name, value, label, stated, unit }) => {
    const drawn = (value / first.value) * first.stated * (unit && first.unit ? first.unit / unit : 1);
    if (!differs(drawn, stated)) return [];
    return `${name} is labeled "${label}" but is drawn as ${rounded(drawn)}, given that ${first.name} is "${first.label}"`;
  });
}

function planeScaleFaults({ points, sides = {}, angles = {}, right = [], equal = [], reflex }: PlaneFigure) {
  const length = (names: string) => distance(...endsOf(points, names));
  const angleFault = (names: string, stated: number | undefined, isReflex = false) => {
    const { sweep } = angleOf(points, names, isReflex);
    if (stated === undefined || Math.abs(sweep - stated) <= DEGREE_TOLERANCE) return [];
    return `angle ${names} is marked as ${stated}° but is drawn as ${rounded(sweep)}°`;
  };
  return [
    ...proportionFaults(Object.entries(sides).map(([names, label]) => [names, { value: length(names), label }])),
    // Without a degree sign, a number only names the angle.
    ...Object.entries(angles)
      .filter(([, label]) => label.endsWith("°"))
      .flatMap(([names, label]) => angleFault(names, labelValue(label), reflex?.includes(names))),
    ...right.flatMap((names) => angleFault(names, 90)),
    ...equal
      .filter((group) => differs(Math.max(...group.map(length)), Math.min(...group.map(length))))
      .map((group) => `${group.join(" and ")} are marked equal but are drawn with different lengths`),
  ];
}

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
        ...planeScaleFaults(figure),
      ];
    case "geometry":
      return isToScale ? planeScaleFaults(figure) : [];
    case "solid":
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
