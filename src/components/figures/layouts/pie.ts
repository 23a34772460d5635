import type { PieFigure } from "@/catalog/figure";
import { centerOf } from "../boxes";
import {
  arc,
  arrowhead,
  boundsOf,
  dot,
  filled,
  label,
  labelsIn,
  outline,
  stroke,
  THIN,
  type Mark,
  type Paint,
} from "../marks";
import { cleanest, clearestSpot, isClear, labelBeside } from "../placement";
import { SMALL_SIZE, stacked, typeset, type Lettering } from "../typeset";
import { polar, type Vector } from "../vector";
import { titleAbove } from "./axes";

const CENTER: Vector = [0, 0];

function slicesOf({ categories, values }: PieFigure) {
  const sizes = categories.map((_, index) => values?.[index]?.value ?? 1);
  const sumTo = (count: number) => sizes.slice(0, count).reduce((sum, size) => sum + size, 0);
  const edge = (count: number) => 90 - (360 * sumTo(count)) / sumTo(sizes.length);
  return categories.map((name, index) => {
    const [start, end] = [edge(index), edge(index + 1)];
    const amount = values?.[index]?.label;
    const lines = [
      typeset(name, { words: "bold", size: SMALL_SIZE, wrapAt: 72 }),
      ...(amount ? [typeset(amount, { size: SMALL_SIZE })] : []),
    ];
    return { start, sweep: end - start, middle: (start + end) / 2, lettering: stacked(lines) };
  });
}

/** Slices are told apart by their labels. They share one hue, since a slice may itself be named for a color. */
function paintOf(index: number, { categories, spinner }: PieFigure): Paint {
  if (spinner) return "neutral";
  const meetsFirst = index === categories.length - 1 && index % 3 === 0;
  if (meetsFirst || index % 3 === 1) return "tint";
  return index % 3 === 0 ? "deepShade" : "shade";
}

function sliceLabel(lettering: Lettering, middle: number, radius: number, marks: Mark[]): Mark[] {
  const inside = [0.62, 0.68, 0.56, 0.74, 0.5].flatMap((share) =>
    [0, 4, -4].map((swing) => polar(CENTER, radius * share, middle + swing)),
  );
  const spot = clearestSpot(lettering, inside, marks, [3, 1.5]);
  if (spot) return [label(lettering, spot)];

  const outside = (swing: number, reach: number) => {
    const end = polar(CENTER, radius + reach, middle + swing);
    return [
      stroke([polar(CENTER, radius - 8, middle), end], THIN),
      labelBeside(lettering, end, middle + swing * 2, 5),
    ] as const;
  };
  const choices = [7, 16].flatMap((reach) =>
    [0, -5, 5, -10, 10, -16, 16, -24, 24].map((swing) => outside(swing, reach)),
  );
  const fits = ([pointer, { box }]: (typeof choices)[number]) =>
    isClear(box, marks, 3) &&
    [{ box }, ...labelsIn(marks)].every((other) => isClear(other.box, [pointer], 0));
  return [...(choices.find(fits) ?? outside(0, 7))];
}

function needle(radius: number, degrees: number): Mark[] {
  const tip = polar(CENTER, radius * 0.42, degrees);
  return [
    stroke([polar(CENTER, -12, degrees), polar(tip, -6, degrees)], { stroke: "accent", weight: 3.5 }),
    arrowhead(CENTER, tip, "accent", 12),
    dot(CENTER, 4.5, "accent"),
  ];
}

export function layOutPie(figure: PieFigure): Mark[] {
  const slices = slicesOf(figure);
  return cleanest(figure.spinner ? [92, 82, 72, 62] : [104, 96, 88, 80, 72, 62], (radius) => {
    const marks: Mark[] = [
      ...slices.flatMap(({ start, sweep }, index) =>
        filled([CENTER, ...arc(CENTER, radius, start, sweep)], paintOf(index, figure)),
      ),
      ...slices.map(({ start }) => stroke([CENTER, polar(CENTER, radius, start)], { weight: 1.3 })),
      outline(arc(CENTER, radius)),
      ...(figure.spinner ? needle(radius, slices[0]?.middle ?? 0) : []),
    ];
    for (const { lettering, middle } of slices) marks.push(...sliceLabel(lettering, middle, radius, marks));
    const bounds = boundsOf(marks);
    return [...marks, ...titleAbove(figure.title, [centerOf(bounds)[0], bounds.top])];
  });
}
