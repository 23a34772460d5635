import type { ChartFigure } from "@/catalog/figure";
import { boxAround, boxAt, sizeOf } from "../boxes";
import { boundsOf, CANVAS, stroke, tick, type Mark } from "../marks";
import { cleanest, labelBeside, placed } from "../placement";
import { SMALL_SIZE, typeset } from "../typeset";
import type { Vector } from "../vector";
import { gridLine, isMultiple, numeral, stepsOver, titleAbove } from "./axes";
import { barMarks, legendMarks, lineMarks, valueSpots } from "./chart-series";

const TALLEST_PLOT = 170;
const AXIS = { stroke: "soft", weight: 1.3 } as const;
const AXIS_NAME = { words: "bold", size: SMALL_SIZE } as const;

/** The first category's distance from the value axis, in slots. A line chart's "0" is on the axis. */
const getCategoryOffset = ({ kind, categories }: ChartFigure) =>
  kind === "line" && categories[0] === "0" ? 0 : 0.5;

/** The numbers and name to the left of the plot. */
function valueAxis(figure: ChartFigure, heightOf: (value: number) => number): Mark[] {
  const { range, step, yLabel } = figure;
  const top = heightOf(range[1]);
  const stride = heightOf(range[0] + step) < 14 ? 2 : 1;
  // A data point on the axis needs a wider gap, or it reads as a trailing zero.
  const gap = getCategoryOffset(figure) === 0 ? 11 : 6;
  const numbers = stepsOver(range, step * stride).map((value) =>
    labelBeside(numeral(value), [0, heightOf(value)], 180, gap, "soft"),
  );
  if (!yLabel) return numbers;
  const lettering = typeset(yLabel, { ...AXIS_NAME, wrapAt: top + 30 });
  const center: Vector = [boundsOf(numbers).left - 7 - lettering.height / 2, top / 2];
  const box = boxAt(center, { width: lettering.height, height: lettering.width });
  return [...numbers, { kind: "label", lettering, box, paint: "soft", isTurned: true }];
}

function categoryAxis(figure: ChartFigure, slot: number, isStaggered: boolean): Mark[] {
  const { categories, xLabel } = figure;
  const categoryOffset = getCategoryOffset(figure);
  const marks = categories.flatMap((name, index) => {
    const lettering = typeset(name, {
      words: "regular",
      size: SMALL_SIZE,
      wrapAt: isStaggered ? Infinity : slot - 5,
    });
    // The padding keeps neighbors from reading as one word.
    const padded = { ...lettering, width: lettering.width + 3 };
    const x = (index + categoryOffset) * slot;
    if (!isStaggered || index % 2 === 0) return [labelBeside(padded, [x, 0], 270, 7)];
    return [tick([x, -3], 90, 3, AXIS), labelBeside(padded, [x, 0], 270, 24)];
  });
  if (!xLabel) return marks;
  const below: Vector = [((categories.length - 1) / 2 + categoryOffset) * slot, boundsOf(marks).bottom];
  return [...marks, labelBeside(typeset(xLabel, AXIS_NAME), below, 270, 8, "soft")];
}

function drawChart(figure: ChartFigure, height: number, isStaggered: boolean): Mark[] {
  const { kind, categories, values, range, step, series, showValues } = figure;
  const heightOf = (value: number) => ((value - range[0]) / (range[1] - range[0])) * height;
  const marks = valueAxis(figure, heightOf);
  const { left } = boundsOf(marks);
  const width = CANVAS.width + left - (isStaggered ? 16 : 4);
  const categoryOffset = getCategoryOffset(figure);
  // The plot ends half a slot after the last category.
  const slot = width / (categoryOffset + categories.length - 0.5);
  const barWidth = Math.min(38, (slot * (series ? 0.72 : 0.6)) / values.length);
  const floor = heightOf(Math.min(Math.max(0, range[0]), range[1]));
  const pointOf = (value: number, index: number, row: number): Vector => {
    const shift = kind === "bar" ? (row - (values.length - 1) / 2) * (barWidth + 2) : 0;
    return [(index + categoryOffset) * slot + shift, heightOf(value)];
  };

  const data = values.map((list, row) => {
    const points = list.map((value, index) => pointOf(value, index, row));
    if (kind === "line") return lineMarks(points, row);
    return points.flatMap(([x, y]) =>
      barMarks(
        boxAround([
          [x - barWidth / 2, floor],
          [x + barWidth / 2, y],
        ]),
        row,
      ),
    );
  });
  const axes = [
    stroke(
      [
        [0, 0],
        [0, height],
      ],
      AXIS,
    ),
    stroke(
      [
        [0, floor],
        [width, floor],
      ],
      AXIS,
    ),
  ];
  // The first series goes on top, where its dots show inside the second's squares.
  marks.push(...data.reverse().flat(), ...axes, ...categoryAxis(figure, slot, isStaggered));

  (showValues ? values : []).forEach((list, row) =>
    list.forEach((value, index) => {
      const lettering = numeral(value);
      const isBelow = kind === "bar" ? value < 0 : value < (values[1 - row]?.[index] ?? value);
      marks.push(placed(lettering, valueSpots(kind, pointOf(value, index, row), lettering, isBelow), marks));
    }),
  );

  const middle = left + CANVAS.width / 2;
  if (series) marks.push(...legendMarks(kind, series, [middle, boundsOf(marks).top + 11]));
  marks.push(...titleAbove(figure.title, [middle, boundsOf(marks).top - 2]));

  const rule = (value: number) =>
    gridLine(
      [0, heightOf(value)],
      [width, heightOf(value)],
      marks,
      isMultiple(value - range[0], step) ? "grid" : "faintGrid",
    );
  const needsHalves = !showValues && values.flat().some((value) => !isMultiple(value - range[0], step));
  const uprights = kind === "line" ? stepsOver([categoryOffset * slot, width], slot) : [];
  return [
    ...uprights.flatMap((x) => gridLine([x, 0], [x, height], marks, "faintGrid")),
    ...stepsOver(range, needsHalves ? step / 2 : step).flatMap(rule),
    ...marks,
  ];
}

export function layOutChart(figure: ChartFigure): Mark[] {
  return cleanest([false, true], (isStaggered) => {
    // The plot gets the height that the titles and labels leave.
    const tallest = drawChart(figure, TALLEST_PLOT, isStaggered);
    const excess = sizeOf(boundsOf(tallest)).height - CANVAS.height;
    if (excess <= 0) return tallest;
    return cleanest([excess, excess + 10], (cut) =>
      drawChart(figure, Math.max(TALLEST_PLOT / 2, TALLEST_PLOT - cut), isStaggered),
    );
  });
}
