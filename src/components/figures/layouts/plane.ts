import type { GeometryFigure, GridFigure } from "@/catalog/figure";
import { boxAround, sizeOf, type Box } from "../boxes";
import { arrowhead, stroke, type Mark } from "../marks";
import { cleanest, isClear, labelBeside, scalesFor } from "../placement";
import { typeset } from "../typeset";
import { heading, type Vector } from "../vector";
import { gridLine, numberedSteps, numeral, stepsOver } from "./axes";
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
    // Both axes count by the same amount.
    const values = numberedSteps([Math.min(x[0], y[0]), Math.max(x[1], y[1])], step, step * scale);
    const on = ([low, high]: [number, number]) =>
      values.filter((value) => Math.abs(value) > 1e-9 && value >= low && value <= high);
    const numbers = [
      labelBeside(numeral(0), [0, 0], 225, 5.5, "soft"),
      ...on(x).map((value) => labelBeside(numeral(value), [value * scale, 0], 270, 3.5, "soft")),
      ...on(y).map((value) => labelBeside(numeral(value), [0, value * scale], 180, 4, "soft")),
    ];
    // A number in the way of the figure is left out; its neighbors still give the scale.
    const withNumbers = (marks: Mark[]) =>
      numbers.reduce((kept, number) => (isClear(number.box, kept, 0.5) ? [...kept, number] : kept), marks);
    const marks = numbersFirst
      ? withPlaneLabels(scene, withNumbers(linework))
      : withNumbers(withPlaneLabels(scene, linework));
    return [...shadingOf(scene), ...squares(frame, step * scale, marks), ...marks];
  });
}
