import { boxAround, boxAt, cornersOf, type Box } from "./boxes";
import type { Lettering } from "./typeset";
import { heading, polar, type Vector } from "./vector";

// Marks are measured in points, with the y-axis pointing up as it does in a figure's own values.

/** The most room that a figure may take. */
export const CANVAS = { width: 320, height: 248 };

/** A color's role; the palette supplies its value. */
export type Paint =
  | "ink"
  | "soft"
  | "grid"
  | "faintGrid"
  | "ground"
  | "neutral"
  | "tint"
  | "shade"
  | "deepShade"
  | "accent"
  | "second"
  | "secondWash";

export interface PathStyle {
  stroke?: Paint;
  fill?: Paint;
  weight?: number;
  isDashed?: boolean;
  isClosed?: boolean;
}

export interface PathMark extends PathStyle {
  kind: "path";
  points: readonly Vector[];
}

export interface DotMark {
  kind: "dot";
  at: Vector;
  radius: number;
  paint: Paint;
  isOpen: boolean;
}

export interface LabelMark {
  kind: "label";
  lettering: Lettering;
  box: Box;
  paint: Paint;
  /** Reads from bottom to top. */
  isTurned?: boolean;
}

export type Mark = PathMark | DotMark | LabelMark;

export const THIN = { weight: 1.1 } as const;

export const stroke = (points: readonly Vector[], style?: PathStyle): PathMark => ({
  kind: "path",
  points,
  stroke: "ink",
  weight: 1.6,
  ...style,
});

export const outline = (points: readonly Vector[], style?: PathStyle) =>
  stroke(points, { isClosed: true, ...style });

/** Shades are see-through, so the ground goes down first to hide whatever is behind. */
export const filled = (points: readonly Vector[], paint: Paint): PathMark[] =>
  [...new Set<Paint>(["ground", paint])].map((fill) => ({ kind: "path", points, isClosed: true, fill }));

export const dot = (at: Vector, radius = 2.4, paint: Paint = "ink", isOpen = false): DotMark => ({
  kind: "dot",
  at,
  radius,
  paint,
  isOpen,
});

export const label = (lettering: Lettering, center: Vector, paint: Paint = "ink"): LabelMark => ({
  kind: "label",
  lettering,
  box: boxAt(center, lettering),
  paint,
});

/** A short stroke through a point, in the given direction. */
export const tick = (at: Vector, degrees: number, reach: number, style: PathStyle = THIN) =>
  stroke([polar(at, -reach, degrees), polar(at, reach, degrees)], style);

export function dimensionLine(from: Vector, to: Vector): PathMark[] {
  const style = { ...THIN, stroke: "soft" } as const;
  return [stroke([from, to], style), ...[from, to].map((end) => tick(end, heading(from, to) + 90, 4, style))];
}

export function arrowhead(from: Vector, tip: Vector, paint: Paint = "ink", length = 7.5): PathMark {
  const back = heading(tip, from);
  const points = [
    tip,
    polar(tip, length, back - 24),
    polar(tip, length * 0.75, back),
    polar(tip, length, back + 24),
  ];
  return outline(points, { stroke: paint, fill: paint });
}

export function arc(center: Vector, radius: number, start = 0, sweep = 360): Vector[] {
  const steps = Math.max(2, Math.ceil(Math.abs(sweep) / 4));
  return Array.from({ length: steps + 1 }, (_, step) =>
    polar(center, radius, start + (sweep * step) / steps),
  );
}

export function extentOf(mark: Mark): Box {
  if (mark.kind === "dot") return boxAt(mark.at, { width: mark.radius * 2, height: mark.radius * 2 });
  return mark.kind === "label" ? mark.box : boxAround(mark.points);
}

export const boundsOf = (marks: Mark[]) => boxAround(marks.flatMap((mark) => cornersOf(extentOf(mark))));

export const labelsIn = (marks: Mark[]) => marks.filter((mark) => mark.kind === "label");
