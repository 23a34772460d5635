import type { Measure, PlaneFigure } from "@/catalog/figure";
import { angleOf, endsOf } from "@/components/figures/named-points";
import { distance } from "@/components/figures/vector";
import { labelUnit, labelValue } from "./numbers";

const LENGTH_TOLERANCE = 0.02;
const DEGREE_TOLERANCE = 1;

/** Lets one figure mix units, such as 2 ft beside 18 in. */
const CENTIMETERS: Record<string, number> = { mm: 0.1, cm: 1, m: 100, km: 1e5, in: 2.54, "in.": 2.54, inches: 2.54,
ft: 30.48,
feet: 30.48, yd: 91.44 };

export const rounded = (value: number) => Number(value.toFixed(2));
const differs = (a: number, b: number) => Math.abs(a / b - 1) > LENGTH_TOLERANCE;

/** Numeric labels must be in the same proportion as the sizes drawn. The first sets the scale. */
export function proportionFaults(measures: [name: string, measure: Measure | undefined][]): string[] {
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

export function planeScaleFaults({ points, sides = {}, angles = {}, right = [], equal = [], reflex }: PlaneFigure) {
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

