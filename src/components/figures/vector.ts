export type Vector = readonly [x: number, y: number];

const RADIANS = Math.PI / 180;

export const plus = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1]];
export const minus = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1]];
export const times = (a: Vector, factor: number): Vector => [a[0] * factor, a[1] * factor];
export const cross = (a: Vector, b: Vector) => a[0] * b[1] - a[1] * b[0];
export const distance = (a: Vector, b: Vector) => Math.hypot(a[0] - b[0], a[1] - b[1]);
export const between = (a: Vector, b: Vector, share = 0.5) => plus(a, times(minus(b, a), share));

export const polar = (origin: Vector, radius: number, degrees: number): Vector => [
  origin[0] + radius * Math.cos(degrees * RADIANS),
  origin[1] + radius * Math.sin(degrees * RADIANS),
];

/** The direction from one point to another, in degrees counterclockwise from east. */
export const heading = (from: Vector, to: Vector) => Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS;

/** The counterclockwise turn from one heading to another, from 0 up to 360. */
export const turn = (from: number, to: number) => (((to - from) % 360) + 360) % 360;

/** Where line ab meets line cd, unless they are parallel. */
export function crossing(a: Vector, b: Vector, c: Vector, d: Vector): Vector | undefined {
  const slant = cross(minus(b, a), minus(d, c));
  return Math.abs(slant) < 1e-9 ? undefined : between(a, b, cross(minus(c, a), minus(d, c)) / slant);
}
