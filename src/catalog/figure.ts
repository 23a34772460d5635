import { z } from "zod";

// The compiled form of a figure. docs/figures.md describes the shorter form that authors type.

const text = z.string().min(1);
const positive = z.number().positive();
const flag = z.boolean().optional();
const listOf = <Item extends z.ZodType>(item: Item) => z.array(item).optional();
const range = z.tuple([z.number(), z.number()]).refine(([low, high]) => low < high, "must run low to high");

/** A size to draw, and the text (if any) that the student sees for it. */
const measure = z.strictObject({ value: positive, label: text.optional() });

const pointNames = (count: string, example: string) =>
  z.string().regex(new RegExp(`^([A-Za-z]'?){${count}}$`), `must name points, like ${example}`);
const onePoint = pointNames("1", "A or A'");
const twoPoints = pointNames("2", "AB");
const threePoints = pointNames("3", "ABC");

const common = { description: text, toScale: flag };

const numberLine = z.strictObject({
  ...common,
  kind: z.literal("number-line"),
  range,
  step: positive.default(1),
  labels: listOf(z.strictObject({ value: z.number(), label: text })),
  points: z.record(onePoint, z.number()).optional(),
  intervals: listOf(z.strictObject({ from: z.number().optional(), to: z.number().optional() })),
  dots: listOf(z.number()),
  open: listOf(z.number()),
});

const stroke = z.literal("dashed").optional();
const paint = z.enum(["dashed", "shaded", "cut"]).optional();
const shape = z.discriminatedUnion("type", [
  z.strictObject({
    type: z.enum(["segment", "ray", "line"]),
    through: twoPoints,
    style: stroke,
    name: text.optional(),
  }),
  z.strictObject({ type: z.literal("polygon"), through: pointNames("3,", "ABCD"), style: paint }),
  z.strictObject({ type: z.literal("circle"), center: onePoint, radius: positive, style: paint }),
  /** AOB turns counterclockwise about O, from A to B. */
  z.strictObject({ type: z.enum(["sector", "arc"]), through: threePoints, style: paint }),
  z.strictObject({ type: z.literal("parabola"), a: z.number(), b: z.number(), c: z.number(), style: stroke }),
]);

const plane = {
  ...common,
  /** Capital letters are printed; small letters are not. */
  points: z.record(onePoint, z.tuple([z.number(), z.number()])).default({}),
  draw: z.array(shape).default([]),
  sides: z.record(twoPoints, text).optional(),
  angles: z.record(threePoints, text).optional(),
  reflex: listOf(threePoints),
  right: listOf(threePoints),
  equal: z.array(z.array(twoPoints).min(2)).max(3).optional(),
  dots: listOf(onePoint),
  labels: z.record(onePoint, text).optional(),
  text: z.record(onePoint, text).optional(),
};

const geometry = z.strictObject({ ...plane, kind: z.literal("geometry"), unitGrid: flag });
const grid = z.strictObject({
  ...plane,
  kind: z.literal("grid"),
  x: range,
  y: range,
  step: positive.default(1),
});

const solidBase = { ...common, kind: z.literal("solid") };
const round = { ...solidBase, radius: measure.optional(), diameter: measure.optional(), height: measure };
const hasOneWidth = z.refine<{ radius?: Measure; diameter?: Measure }>(
  ({ radius, diameter }) => !radius !== !diameter,
  { path: ["radius"], error: "give either radius or diameter" },
);
const solid = z.discriminatedUnion("shape", [
  z.strictObject({
    ...solidBase,
    shape: z.enum(["box", "pyramid"]),
    length: measure,
    width: measure,
    height: measure,
  }),
  z.strictObject({ ...round, shape: z.literal("cylinder") }).check(hasOneWidth),
  z.strictObject({ ...round, shape: z.literal("cone"), slant: text.optional() }).check(hasOneWidth),
  z.strictObject({
    ...solidBase,
    shape: z.literal("prism"),
    base: measure,
    height: measure,
    length: measure,
    slant: text.optional(),
    isosceles: flag,
  }),
  z.strictObject({
    ...solidBase,
    shape: z.literal("cubes"),
    /** The height of each stack, in rows from back to front. */
    stacks: z
      .array(z.array(z.int().min(0).max(6)).min(1).max(8))
      .min(1)
      .max(6),
  }),
]);

const region = z.string().regex(/^(A|B|C|AB|AC|BC|ABC|none)$/, "must be A, B, C, AB, AC, BC, ABC or none");
const venn = z.strictObject({
  ...common,
  kind: z.literal("venn"),
  sets: z.array(text).min(2).max(3),
  regions: z.record(region, text).default({}),
  shaded: listOf(region),
});

const chart = z.strictObject({
  ...common,
  kind: z.enum(["bar", "line"]),
  title: text.optional(),
  xLabel: text.optional(),
  yLabel: text.optional(),
  categories: z.array(text).min(2),
  series: z.tuple([text, text]).optional(),
  values: z.array(z.array(z.number())).min(1).max(2),
  range,
  step: positive,
  showValues: flag,
});

const pie = z.strictObject({
  ...common,
  kind: z.literal("pie"),
  title: text.optional(),
  categories: z.array(text).min(2).max(12),
  /** Without values, the slices are equal. */
  values: listOf(measure),
  spinner: flag,
});

export const figureSchema = z.discriminatedUnion("kind", [
  numberLine,
  grid,
  geometry,
  solid,
  venn,
  chart,
  pie,
]);

export type Figure = z.infer<typeof figureSchema>;
export type NumberLineFigure = z.infer<typeof numberLine>;
export type GridFigure = z.infer<typeof grid>;
export type GeometryFigure = z.infer<typeof geometry>;
export type PlaneFigure = GridFigure | GeometryFigure;
export type SolidFigure = z.infer<typeof solid>;
export type VennFigure = z.infer<typeof venn>;
export type ChartFigure = z.infer<typeof chart>;
export type PieFigure = z.infer<typeof pie>;
export type Shape = z.infer<typeof shape>;
export type Measure = z.infer<typeof measure>;
