import { boxAt, boxesMeet, clip, grown, segmentsOf, sizeOf, type Box, type Size } from "./boxes";
import {
  arrowhead,
  boundsOf,
  CANVAS,
  extentOf,
  label,
  stroke,
  THIN,
  type LabelMark,
  type Mark,
  type Paint,
} from "./marks";
import type { Lettering } from "./typeset";
import { between, heading, plus, polar, type Vector } from "./vector";

/** The space wanted around a label, then what will do. */
const CLEARANCES = [3, 1.5, 0];

function touches(box: Box, mark: Mark) {
  if (mark.kind !== "path") return boxesMeet(box, extentOf(mark));
  return !!mark.stroke && segmentsOf(mark.points, mark.isClosed).some((segment) => clip(segment, box));
}

export function isClear(box: Box, marks: Mark[], clearance = 2) {
  const padded = grown(box, clearance);
  return !marks.some((mark) => touches(padded, mark));
}

/** The first of the spots with the most room, if any is clear. */
export function clearestSpot(size: Size, spots: Vector[], marks: Mark[], clearances = CLEARANCES) {
  for (const clearance of clearances) {
    const spot = spots.find((center) => isClear(boxAt(center, size), marks, clearance));
    if (spot) return spot;
  }
  return undefined;
}

/** A label at the clearest of the spots, which are in order of preference. */
export const placed = (lettering: Lettering, spots: Vector[], marks: Mark[], paint?: Paint) =>
  label(lettering, clearestSpot(lettering, spots, marks) ?? spots[0] ?? [0, 0], paint);

/** The center of a box that sits `gap` away from a point, in the given direction. */
export function beside(point: Vector, degrees: number, { width, height }: Size, gap = 5): Vector {
  const [x, y] = polar([0, 0], 1.25, degrees);
  const limit = (share: number) => Math.max(-1, Math.min(1, share));
  return plus(polar(point, gap, degrees), [(limit(x) * width) / 2, (limit(y) * height) / 2]);
}

export const labelBeside = (
  lettering: Lettering,
  point: Vector,
  degrees: number,
  gap?: number,
  paint?: Paint,
) => label(lettering, beside(point, degrees, lettering, gap), paint);

/** How far a box reaches from its center in the given direction. */
export function reachOf({ width, height }: Size, degrees: number) {
  const [x, y] = polar([0, 0], 0.5, degrees);
  return Math.abs(x) * width + Math.abs(y) * height;
}

/** Spots near the middle of a segment, on its right-hand side before its left. */
export function alongside(from: Vector, to: Vector, size: Size, gap = 5): Vector[] {
  const right = heading(from, to) - 90;
  const spots = (shares: number[]) =>
    [right, right + 180].flatMap((side) =>
      shares.map((share) => polar(between(from, to, share), reachOf(size, side) + gap, side)),
    );
  return [...spots([0.5, 0.42, 0.58]), ...spots([0.34, 0.66, 0.26, 0.74])];
}

/** A label set off to one side of a line that runs in the given direction, with an arrow to its target. */
export function pointedAt(lettering: Lettering, target: Vector, along: number, marks: Mark[]): Mark[] {
  for (const length of [20, 28, 36, 48, 60, 76, 96]) {
    for (const swing of [-90, 90, -60, 60, -120, 120]) {
      const tail = polar(target, length, along + swing);
      const mark = labelBeside(lettering, tail, along + swing, 4);
      const pointer = [
        stroke([tail, target], { ...THIN, stroke: "accent" }),
        arrowhead(tail, target, "accent", 4),
      ];
      if (isClear(mark.box, marks, 3) && isClear(mark.box, pointer, 0)) return [...pointer, mark];
    }
  }
  return [label(lettering, target)];
}

/** Each label that touches something, with the first thing that it touches. */
export function overlapsIn(marks: Mark[]): [LabelMark, Mark][] {
  return marks.flatMap((mark, index): [LabelMark, Mark][] => {
    if (mark.kind !== "label") return [];
    const other = marks.find((each, at) => (each.kind !== "label" || at < index) && touches(mark.box, each));
    return other ? [[mark, other]] : [];
  });
}

export function fitsCanvas(marks: Mark[]) {
  const { width, height } = sizeOf(boundsOf(marks));
  return Math.round(width) <= CANVAS.width && Math.round(height) <= CANVAS.height;
}

/** Draws with each option in turn, and keeps the first drawing with the fewest flaws. */
export function cleanest<Option>(options: Option[], draw: (option: Option) => Mark[]): Mark[] {
  let best = { marks: [] as Mark[], flaws: Infinity };
  for (const option of options) {
    const marks = draw(option);
    const flaws = overlapsIn(marks).length + (fitsCanvas(marks) ? 0 : marks.length);
    if (flaws < best.flaws) best = { marks, flaws };
    if (flaws === 0) break;
  }
  return best.marks;
}

const USUAL_ROOM = { width: 250, height: 165 };

/** Scales for a drawing of this size: the usual one, larger to part crowded labels, then smaller to fit long ones. */
export function scalesFor({ width, height }: Size) {
  const usual = Math.min(USUAL_ROOM.width / width, USUAL_ROOM.height / height);
  return [1, 1.12, 1.25, 0.92, 0.84, 0.76, 0.66, 0.56].map((factor) => usual * factor);
}
