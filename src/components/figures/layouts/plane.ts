import type { GeometryFigure, GridFigure } from "@/catalog/figure";
import { boxAround, sizeOf, type Box } from "../boxes";
import { arrowhead, label, stroke, type Mark } from "../marks";
import { beside, cleanest, clearestSpot, labelBeside, scalesFor } from "../placement";
import { typeset } from "../typeset";
import { heading, type Vector } from "../vector";
import { gridLine, isWithin, numberedSteps, numeral, stepsOver } from "./axes";
import { withPlaneLabels } from "./plane-labels";
import { sceneOf, traceOf } from "./plane-scene";
import { lineworkOf, shadingOf } from "./plane-shapes";

const scaled = ({ left, right, bottom, top }: Box, by: number): Box => ({
  left: left * by,
  right: right * by,
  bottom: bottom * by,
  top: top * by,
});

const squares = ({ left, right, bottom, top }: Box, cell: number, marks: Mark[]) => [
  ...stepsOver([left, right], cell).flatMap((x) => gridLine([x, bottom], [x, top], marks)),
  ...stepsOver([bottom, top], cell).flatMap((y) => gridLine([left, y], [right, y], marks)),
];

/** The whole squares that hold a box, with a margin. */
const squaredOff = ({ left, right, bottom, top }: Box): Box => ({
  left: Math.round(left) - 1,
  right: Math.round(right) + 1,
  bottom: Math.round(bottom) - 1,
  top: Math.round(top) + 1,
});

export function layOutGeometry(figure: GeometryFigure): Mark[] {
  const traces = figure.draw.flatMap((shape) => traceOf(shape, sceneOf(figure, 1)));
  const content = boxAround([...Object.values(figure.points), ...traces]);
  const extent = figure.unitGrid ? squaredOff(content) : content;
  // A unit grid's margin already leaves room for labels.
  const scales = scalesFor(sizeOf(extent)).map((scale) => scale * (figure.unitGrid ? 1.2 : 1));
  return cleanest(scales, (scale) => {
    const scene = sceneOf(figure, scale);
    const marks = withPlaneLabels(scene, lineworkOf(scene));
    return [
      ...shadingOf(scene),
      ...(figure.unitGrid ? squares(scaled(extent, scale), scale, marks) : []),
      ...marks,
    ];
  });
}

const GRID_ROOM = { width: 280, height: 218, cell: 32 };

const axis = (name: string, from: Vector, tip: Vector): Mark[] => [
  stroke([from, tip], { weight: 1.3 }),
  arrowhead(from, tip, "ink", 6),
  labelBeside(typeset(name), tip, heading(from, tip)),
];

/** A number in the figure's way shifts a little along its axis, or is left out: its neighbors give the scale. */
function withAxisNumbers({ x, y, step }: GridFigure, scale: number, others: Mark[]): Mark[] {
  const marks = [...others];
  const add = (value: number, points: Vector[], side: number, gap = 4, clearance = 0.5) => {
    const lettering = numeral(value);
    const spots = points.map((point) => beside(point, side, lettering, gap));
    const spot = clearestSpot(lettering, spots, marks, [clearance]);
    if (spot) marks.push(label(lettering, spot, "soft"));
  };
  // Both axes count by the same amount. Where both are negative, their first numbers share a corner.
  const room = step * scale * (x[0] < 0 && y[0] < 0 ? 0.9 : 1);
  for (const value of numberedSteps([Math.min(x[0], y[0]), Math.max(x[1], y[1])], step, room)) {
    if (Math.abs(value) < 1e-9) continue;
    const places = [0, 3, -3].map((shift) => value * scale + shift);
    const onX = places.map((place): Vector => [place, 0]);
    const onY = places.map((place): Vector => [0, place]);
    if (isWithin(value, x)) add(value, onX, 270);
    if (isWithin(value, y)) add(value, onY, 180);
  }
  add(0, [[0, 0]], 225, 7, 3.5);
  return marks;
}

export function layOutGrid(figure: GridFigure): Mark[] {
  const { x, y, step } = figure;
  const extent = { left: x[0], right: x[1], bottom: y[0], top: y[1] };
  const { width, height } = sizeOf(extent);
  const largest = Math.min(GRID_ROOM.width / width, GRID_ROOM.height / height, GRID_ROOM.cell / step);
  const options = [true, false].flatMap((numbersFirst) =>
    [1, 0.96, 0.91, 0.84, 0.76].map((factor) => ({ numbersFirst, scale: largest * factor })),
  );

  return cleanest(options, ({ numbersFirst, scale }) => {
    const frame = scaled(extent, scale);
    const scene = sceneOf(figure, scale, frame);
    const linework = [
      ...axis("x", [frame.left, 0], [frame.right + 11, 0]),
      ...axis("y", [0, frame.bottom], [0, frame.top + 11]),
      ...lineworkOf(scene),
    ];
    const withNumbers = (marks: Mark[]) => withAxisNumbers(figure, scale, marks);
    const marks = numbersFirst
      ? withPlaneLabels(scene, withNumbers(linework))
      : withNumbers(withPlaneLabels(scene, linework));
    return [...shadingOf(scene), ...squares(frame, step * scale, marks), ...marks];
  });
}
