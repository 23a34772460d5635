import type { NumberLineFigure } from "@/catalog/figure";
import { arrowhead, dot, stroke, tick, type Mark } from "../marks";
import { beside, placed } from "../placement";
import { SMALL_SIZE, typeset } from "../typeset";
import { plus, type Vector } from "../vector";
import { numberedSteps, numeral, stepsOver } from "./axes";

const LENGTH = 272;
const LEFT_TIP: Vector = [-22, 0];
const RIGHT_TIP: Vector = [LENGTH + 22, 0];
const DOT_RADIUS = 4.2;

export function layOutNumberLine(figure: NumberLineFigure): Mark[] {
  const { range, step, points = {}, intervals = [], dots = [], open = [] } = figure;
  const unit = LENGTH / (range[1] - range[0]);
  const at = (value: number, y = 0): Vector => [(value - range[0]) * unit, y];
  const numbers =
    figure.labels?.map(({ value, label }) => ({ value, lettering: typeset(label, { size: SMALL_SIZE }) })) ??
    numberedSteps(range, step, step * unit).map((value) => ({ value, lettering: numeral(value) }));

  const marks: Mark[] = [
    stroke([LEFT_TIP, RIGHT_TIP]),
    ...stepsOver(range, step).map((value) => tick(at(value), 90, 4.5)),
    ...numbers.map(({ value }) => tick(at(value), 90, 7.5, { weight: 1.4 })),
  ];
  for (const { from, to } of intervals) {
    const start = from === undefined ? plus(LEFT_TIP, [6, 0]) : at(from);
    const end = to === undefined ? plus(RIGHT_TIP, [-6, 0]) : at(to);
    marks.push(stroke([start, end], { stroke: "accent", weight: 4.5 }));
  }
  for (const [end, tip] of [
    ["from", LEFT_TIP],
    ["to", RIGHT_TIP],
  ] as const) {
    const isRay = intervals.some((interval) => interval[end] === undefined);
    marks.push(isRay ? arrowhead([0, 0], tip, "accent", 13) : arrowhead([0, 0], tip));
  }

  const isDotPlot = new Set(dots).size < dots.length;
  dots.forEach((value, index) => {
    const below = dots.slice(0, index).filter((other) => other === value).length;
    marks.push(dot(at(value, isDotPlot ? 17 + below * 13 : 0), DOT_RADIUS, "accent"));
  });
  for (const value of new Set([
    ...Object.values(points),
    ...intervals.flatMap(({ from, to }) => [from, to]),
    ...open,
  ])) {
    if (value !== undefined) marks.push(dot(at(value), DOT_RADIUS, "accent", open.includes(value)));
  }

  // Whole numbers line up with the bars of any fractions beside them.
  const rowHeight = Math.max(...numbers.map(({ lettering }) => lettering.height));
  for (const { value, lettering } of numbers) {
    const rows = [-12 - rowHeight / 2, -16 - rowHeight * 1.5];
    marks.push(
      placed(
        lettering,
        rows.map((y) => at(value, y)),
        marks,
      ),
    );
  }
  for (const [name, value] of Object.entries(points)) {
    const lettering = typeset(name);
    marks.push(
      placed(
        lettering,
        [90, 75, 105].map((side) => beside(at(value), side, lettering, 12)),
        marks,
      ),
    );
  }
  return marks;
}
