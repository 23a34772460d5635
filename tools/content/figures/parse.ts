import { parse } from "yaml";
import type { z } from "zod";
import { figureSchema, type Figure, type PlaneFigure } from "@/catalog/figure";
import { locateAll } from "@/components/figures/named-points";
import { distance } from "@/components/figures/vector";
import { expandShorthand, inField, isMap } from "./shorthand";

function demand(holds: boolean, message: string): asserts holds {
  if (!holds) throw new Error(message);
}

function checkPointNames(figure: PlaneFigure) {
  const { draw, sides = {}, angles = {}, labels = {}, text = {}, right = [], equal = [], dots = [], reflex = [] } = figure;
  const uses = {
    draw: draw.flatMap((shape) => ("through" in shape ? shape.through : "center" in shape ? shape.center : [])),
    sides: Object.keys(sides),
    angles: Object.keys(angles),
    labels: Object.keys(labels),
    text: Object.keys(text),
    equal: equal.flat(),
    right,
    dots,
  };
  for (const [field, runs] of Object.entries(uses)) {
    for (const names of runs) {
      const run = inField(field, () => locateAll(figure.points, names));
      const areDistinct = run.every((a, index) => run.slice(0, index).every((b) => distance(a, b) > 1e-9));
      demand(areDistinct, `${field}: two points of ${names} are in the same place`);
    }
  }
  demand(reflex.every((names) => names in angles), "reflex: each angle must also be under angles");
  demand(figure.kind === "grid" || draw.length > 0, "draw: list at least one shape");
  demand(figure.kind === "grid" || draw.every(({ type }) => type !== "parabola"), "draw: a parabola needs kind: grid");
}

const MOST_STEPS = 60;

function checkStepCount(figure: Figure) {
  if (!("step" in figure)) return;
  for (const [low, high] of "range" in figure ? [figure.range] : [figure.x, figure.y]) {
    demand((high - low) / figure.step <= MOST_STEPS, `step: an axis has room for at most ${MOST_STEPS} steps`);
  }
}

/** The rules that span several fields. */
function checkReferences(figure: Figure) {
  switch (figure.kind) {
    case "grid":
    case "geometry":
      return checkPointNames(figure);
    case "venn": {
      const usesThird = [...Object.keys(figure.regions), ...(figure.shaded ?? [])].join().includes("C");
      return demand(figure.sets.length === 3 || !usesThird, "sets: region C needs a third set");
    }
    case "bar":
    case "line":
      demand(figure.values.length === (figure.series ? 2 : 1), "series: two names go with two lists of values");
      return demand(figure.values.every((row) => row.length === figure.categories.length), "values: give one for each category");
    case "pie":
      return demand(!figure.values || figure.values.length === figure.categories.length, "values: give one for each category");
    default:
  }
}

function explain(issue: z.core.$ZodIssue) {
  const cause = issue.code === "invalid_key" ? issue.issues[0] : issue;
  return `${issue.path.join(".") || "figure"}: ${cause?.message}`;
}

/** Reads the YAML body of a figure block. Throws an error that names the field and the cause. */
export function parseFigure(source: string): Figure {
  // The failsafe schema keeps every scalar as typed, so that the label 2.50 does not become 2.5.
  const typed: unknown = parse(source, { schema: "failsafe" });
  demand(isMap(typed), "figure: expected fields such as kind and description");
  const result = figureSchema.safeParse(expandShorthand(typed));
  if (!result.success) throw new Error(result.error.issues.map(explain).join("; "));
  checkReferences(result.data);
checkStepCount(result.data);
  return result.data;
}
