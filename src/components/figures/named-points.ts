import { heading, turn, type Vector } from "./vector";

export type NamedPoints = Record<string, Vector>;

/** Splits "AB'C" into A, B' and C. */
export const namesIn = (names: string): string[] => names.match(/[A-Za-z]'?/g) ?? [];

export const isPrinted = (name: string) => /^[A-Z]/.test(name);

/** The position of one of the points in a run of names such as "ABC". */
export function locate(points: NamedPoints, names: string, index = 0): Vector {
  const name = namesIn(names)[index] ?? names;
  const point = points[name];
  if (!point) throw new Error(`point ${name} is not defined`);
  return point;
}

export const locateAll = (points: NamedPoints, names: string) =>
  namesIn(names).map((name) => locate(points, name));

export const endsOf = (points: NamedPoints, names: string) =>
  [locate(points, names), locate(points, names, 1)] as const;

export interface Opening {
  vertex: Vector;
  /** The heading of the first arm, and the counterclockwise turn to the second. */
  start: number;
  sweep: number;
}

/** The turn about B from A counterclockwise to C, for the names "ABC". */
export function openingOf(points: NamedPoints, names: string): Opening {
  const vertex = locate(points, names, 1);
  const start = heading(vertex, locate(points, names));
  return { vertex, start, sweep: turn(start, heading(vertex, locate(points, names, 2))) };
}

/** Angle ABC in whichever direction it is named: the smaller opening, or the larger if reflex. */
export function angleOf(points: NamedPoints, names: string, isReflex = false): Opening {
  const opening = openingOf(points, names);
  if (opening.sweep > 180 + 1e-6 === isReflex) return opening;
  return { ...opening, start: opening.start + opening.sweep, sweep: 360 - opening.sweep };
}
