import { between, distance, minus, type Vector } from "./vector";

/** The y-axis points up, so `top` is greater than `bottom`. */
export type Box = Record<"left" | "right" | "bottom" | "top", number>;
export type Size = Record<"width" | "height", number>;
export type Segment = readonly [Vector, Vector];

export const boxAt = ([x, y]: Vector, { width, height }: Size): Box => ({
  left: x - width / 2,
  right: x + width / 2,
  bottom: y - height / 2,
  top: y + height / 2,
});

export function boxAround(points: readonly Vector[]): Box {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return { left: Math.min(...xs), right: Math.max(...xs), bottom: Math.min(...ys), top: Math.max(...ys) };
}

export const sizeOf = (box: Box): Size => ({ width: box.right - box.left, height: box.top - box.bottom });
export const centerOf = (box: Box) => between([box.left, box.bottom], [box.right, box.top]);

export const cornersOf = ({ left, right, bottom, top }: Box): Vector[] => [
  [left, bottom],
  [right, bottom],
  [right, top],
  [left, top],
];

export const grown = (box: Box, by: number): Box => ({
  left: box.left - by,
  right: box.right + by,
  bottom: box.bottom - by,
  top: box.top + by,
});

export const boxesMeet = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.bottom < b.top && b.bottom < a.top;

export function segmentsOf(points: readonly Vector[], isClosed = false): Segment[] {
  return points.flatMap((from, index): Segment[] => {
    const to = points[index + 1] ?? (isClosed ? points[0] : undefined);
    return to ? [[from, to]] : [];
  });
}

/** The part of a segment that is inside a box. */
export function clip([from, to]: Segment, box: Box): Segment | undefined {
  let enter = 0;
  let leave = 1;
  const narrow = (start: number, run: number, low: number, high: number) => {
    if (Math.abs(run) < 1e-9) return start >= low && start <= high;
    enter = Math.max(enter, ((run > 0 ? low : high) - start) / run);
    leave = Math.min(leave, ((run > 0 ? high : low) - start) / run);
    return enter < leave;
  };
  const meets =
    narrow(from[0], to[0] - from[0], box.left, box.right) &&
    narrow(from[1], to[1] - from[1], box.bottom, box.top);
  return meets ? [between(from, to, enter), between(from, to, leave)] : undefined;
}

/** The unbroken stretches of a curve that are inside a box. */
export function clipCurve(points: readonly Vector[], box: Box): Vector[][] {
  const stretches: Vector[][] = [];
  for (const segment of segmentsOf(points)) {
    const inside = clip(segment, box);
    if (!inside) continue;
    const last = stretches.at(-1);
    const tip = last?.at(-1);
    if (last && tip && distance(tip, inside[0]) < 1e-6) last.push(inside[1]);
    else stretches.push([...inside]);
  }
  return stretches;
}

export function distanceToSegment(point: Vector, [from, to]: Segment) {
  const [runX, runY] = minus(to, from);
  const [x, y] = minus(point, from);
  const share = (x * runX + y * runY) / (runX ** 2 + runY ** 2 || 1);
  return distance(point, between(from, to, Math.min(1, Math.max(0, share))));
}

export function encloses(outline: readonly Vector[], [x, y]: Vector) {
  const crossings = segmentsOf(outline, true).filter(
    ([a, b]) => a[1] > y !== b[1] > y && between(a, b, (y - a[1]) / (b[1] - a[1]))[0] > x,
  );
  return crossings.length % 2 === 1;
}
