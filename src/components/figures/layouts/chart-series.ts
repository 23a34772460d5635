import { boxAt, clipCurve, cornersOf, sizeOf, type Box, type Size } from "../boxes";
import { dot, outline, stroke, type Mark } from "../marks";
import { beside, labelBeside } from "../placement";
import { SMALL_SIZE, typeset } from "../typeset";
import type { Vector } from "../vector";
import { stepsOver } from "./axes";

// The second series differs from the first in pattern as well as color: hatched bars, a dashed line, square points.

export function barMarks(box: Box, series: number): Mark[] {
  if (series === 0) return [outline(cornersOf(box), { stroke: "accent", fill: "accent", weight: 1.2 })];
  const { width } = sizeOf(box);
  const hatching = stepsOver([box.bottom - width, box.top], 6).flatMap((y) =>
    clipCurve(
      [
        [box.left, y],
        [box.right, y + width],
      ],
      box,
    ),
  );
  return [
    outline(cornersOf(box), { stroke: "second", fill: "secondWash", weight: 1.2 }),
    ...hatching.map((line) => stroke(line, { stroke: "second", weight: 1.2 })),
  ];
}

export function lineMarks(line: Vector[], series: number, points = line): Mark[] {
  if (series === 0)
    return [stroke(line, { stroke: "accent", weight: 2.2 }), ...points.map((at) => dot(at, 2.8, "accent"))];
  return [
    stroke(line, { stroke: "second", weight: 2, isDashed: true }),
    ...points.map((at) =>
      outline(cornersOf(boxAt(at, { width: 8.5, height: 8.5 })), { stroke: "second", fill: "ground" }),
    ),
  ];
}

/** Spots for a printed value: past the end of its bar, or around its point on a line. */
export function valueSpots(kind: "bar" | "line", [x, y]: Vector, size: Size, isBelow: boolean): Vector[] {
  const side = isBelow ? 270 : 90;
  if (kind === "bar") return [0, -3, 3, -6, 6].map((shift) => beside([x + shift, y], side, size, 4));
  return [8, 11].flatMap((gap) =>
    [0, 40, -40, 180, 220, 140].map((swing) => beside([x, y], side + swing, size, gap)),
  );
}

const LEGEND_GAP = 18;

/** A key to the series in one row, centered on a point. */
export function legendMarks(kind: "bar" | "line", names: string[], [middle, y]: Vector): Mark[] {
  const swatch = kind === "bar" ? 13 : 30;
  const entries = names.map((name) => typeset(name, { words: "regular", size: SMALL_SIZE }));
  const widthOf = (count: number) =>
    entries.slice(0, count).reduce((sum, { width }) => sum + swatch + 6 + width + LEGEND_GAP, 0);
  return entries.flatMap((lettering, series) => {
    const left = middle - (widthOf(entries.length) - LEGEND_GAP) / 2 + widthOf(series);
    const center: Vector = [left + swatch / 2, y];
    const sample =
      kind === "bar"
        ? barMarks(boxAt(center, { width: swatch, height: swatch }), series)
        : lineMarks(
            [
              [left, y],
              [left + swatch, y],
            ],
            series,
            [center],
          );
    return [...sample, labelBeside(lettering, [left + swatch, y], 0, 6)];
  });
}
