import { clip, grown } from "../boxes";
import { CANVAS, labelsIn, stroke, type Mark, type Paint } from "../marks";
import { labelBeside } from "../placement";
import { SMALL_SIZE, typeset } from "../typeset";
import { distance, type Vector } from "../vector";

export const isMultiple = (value: number, step: number) =>
  Math.abs(value / step - Math.round(value / step)) < 1e-6;

export const isWithin = (value: number, [low, high]: [number, number]) =>
  value > low - 1e-9 && value < high + 1e-9;

export const stepsOver = ([low, high]: readonly [number, number], step: number) =>
  Array.from({ length: Math.floor((high - low) / step + 1e-6) + 1 }, (_, index) => low + index * step);

export function numeral(value: number) {
  const digits = String(Number(value.toFixed(4))).replace(/\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ","),
  );
  return typeset(digits, { size: SMALL_SIZE });
}

/** The ticks to number: round values, as close together as fits when ticks are `spacing` apart. */
export function numberedSteps(range: [number, number], step: number, spacing: number): number[] {
  const ticks = stepsOver(range, step);
  const origin = isMultiple(range[0], step) ? 0 : range[0];
  const strides = [1, 2, 5, 10, 20, 50, ...(isMultiple(1, step) ? [Math.round(1 / step)] : [])].sort(
    (a, b) => a - b,
  );
  for (const stride of strides) {
    const values = ticks.filter((value) => isMultiple(value - origin, step * stride));
    if (values.every((value) => isMultiple(value, 0.001) && numeral(value).width + 6 <= spacing * stride))
      return values;
  }
  return range;
}

const SIDE_GAP = 5;
const SHORTEST_PIECE = 7;

/** A grid line that breaks around labels, leaving no stub that could be read as a minus sign. */
export function gridLine(from: Vector, to: Vector, marks: Mark[], paint: Paint = "grid"): Mark[] {
  const [lead, shortest] = from[1] === to[1] ? [SIDE_GAP, SHORTEST_PIECE] : [0, 0];
  const gaps = labelsIn(marks)
    .map(({ box }) =>
      clip([from, to], grown({ ...box, left: box.left - lead, right: box.right + lead / 2 }, 1.5)),
    )
    .filter((gap) => gap !== undefined)
    .sort((a, b) => distance(from, a[0]) - distance(from, b[0]));
  const pieces: Mark[] = [];
  let start = from;
  for (const [enter, leave] of [...gaps, [to, to] as const]) {
    if (distance(from, enter) > distance(from, start) + shortest)
      pieces.push(stroke([start, enter], { stroke: paint, weight: 1 }));
    if (distance(from, leave) > distance(from, start)) start = leave;
  }
  return pieces;
}

export const titleAbove = (title: string | undefined, point: Vector): Mark[] =>
  title ? [labelBeside(typeset(title, { words: "bold", wrapAt: CANVAS.width - 10 }), point, 90, 10)] : [];
