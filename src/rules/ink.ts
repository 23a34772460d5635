/** Ink is measured on this page, whatever the size of the screen that shows it. */
export const PAGE = { width: 1000, height: 3600 } as const;

/** In the order of the palette's pens. Saved ink holds the index, so only append. */
export const PEN_NAMES = ["plain", "blue", "red"] as const;
export const PEN_WIDTH = 7;
const DEFAULT_PRESSURE = 0.5;

export const STEPS_PER_UNIT = 2;
export const PRESSURE_STEPS = 30;

export type PenName = (typeof PEN_NAMES)[number];
export type InkPoint = readonly [x: number, y: number, pressure: number];

export interface Stroke {
  readonly points: readonly InkPoint[];
  readonly width: number;
  readonly color: PenName;
}

export type InkBounds = Record<"left" | "top" | "right" | "bottom", number>;

export const keepWithin = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** Snaps a point to the page and to the saved precision, so that ink looks the same once reloaded. */
export function inkPoint(x: number, y: number, pressure = DEFAULT_PRESSURE): InkPoint {
  const snap = (value: number, max: number, steps: number) =>
    Math.round(keepWithin(value, 0, max) * steps) / steps;
  return [
    snap(x, PAGE.width, STEPS_PER_UNIT),
    snap(y, PAGE.height, STEPS_PER_UNIT),
    pressure >= 0 ? snap(pressure, 1, PRESSURE_STEPS) : DEFAULT_PRESSURE,
  ];
}

/** A stroke never changes, so whatever is derived from it is worked out once. */
export function oncePerStroke<T>(derive: (stroke: Stroke) => T): (stroke: Stroke) => T {
  const known = new WeakMap<Stroke, T>();
  return (stroke) => {
    let value = known.get(stroke);
    if (value === undefined) {
      value = derive(stroke);
      known.set(stroke, value);
    }
    return value;
  };
}

export const sameStrokes = (a: readonly Stroke[], b: readonly Stroke[]) =>
  a.length === b.length && a.every((stroke, index) => stroke === b[index]);

function enclose(boxes: InkBounds[]): InkBounds {
  const all = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    all.left = Math.min(all.left, box.left);
    all.top = Math.min(all.top, box.top);
    all.right = Math.max(all.right, box.right);
    all.bottom = Math.max(all.bottom, box.bottom);
  }
  return all;
}

const boundsAround = (points: readonly InkPoint[], margin: number) =>
  enclose(
    points.map(([x, y]) => ({ left: x - margin, top: y - margin, right: x + margin, bottom: y + margin })),
  );

const strokeBounds = oncePerStroke(({ points, width }) => boundsAround(points, width));

/** The box that holds all the ink, its thickness included. */
export const inkBounds = (strokes: readonly Stroke[]): InkBounds | null =>
  strokes.length > 0 ? enclose(strokes.map(strokeBounds)) : null;

function distanceToSegment([x, y]: InkPoint, [ax, ay]: InkPoint, [bx, by]: InkPoint): number {
  const [dx, dy] = [bx - ax, by - ay];
  const along = keepWithin(((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(x - ax - along * dx, y - ay - along * dy);
}

const side = (a: InkPoint, b: InkPoint, point: InkPoint) =>
  (b[0] - a[0]) * (point[1] - a[1]) - (b[1] - a[1]) * (point[0] - a[0]);

function gapBetweenSegments(a: InkPoint, b: InkPoint, c: InkPoint, d: InkPoint): number {
  if (side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0) return 0;
  return Math.min(
    distanceToSegment(a, c, d),
    distanceToSegment(b, c, d),
    distanceToSegment(c, a, b),
    distanceToSegment(d, a, b),
  );
}

/** Whether an eraser of this radius meets the stroke anywhere on its way between two points. */
export function isSwept(stroke: Stroke, from: InkPoint, to: InkPoint, radius: number): boolean {
  const box = strokeBounds(stroke);
  const sweep = boundsAround([from, to], radius);
  if (box.left > sweep.right || box.right < sweep.left || box.top > sweep.bottom || box.bottom < sweep.top) {
    return false;
  }
  return stroke.points.some(
    (point, index) =>
      gapBetweenSegments(stroke.points[index - 1] ?? point, point, from, to) <= radius + stroke.width / 2,
  );
}
