import type { SolidFigure } from "@/catalog/figure";
import { boxAround, sizeOf } from "../boxes";
import { dimensionLine, dot, filled, label, outline, stroke, THIN, type Mark } from "../marks";
import { alongside, cleanest, clearestSpot, pointedAt, scalesFor } from "../placement";
import { typeset } from "../typeset";
import { between, heading, polar, times, type Vector } from "../vector";
import { box, cubes, prism, pyramid } from "./flat-solids";
import { rightAngleMark } from "./plane-shapes";
import { cone, cylinder } from "./round-solids";
import type { Sketch } from "./sketch";

const LARGEST_CUBE = 42;

function sketchOf(solid: SolidFigure): Sketch {
  switch (solid.shape) {
    case "box":
      return box(solid);
    case "pyramid":
      return pyramid(solid);
    case "prism":
      return prism(solid);
    case "cylinder":
      return cylinder(solid);
    case "cone":
      return cone(solid);
    case "cubes":
      return cubes(solid);
  }
}

/** A length's label: beside its line, or on a pointer where the solid leaves no room. */
function lengthMarks(text: string, from: Vector, to: Vector, marks: Mark[]): Mark[] {
  const lettering = typeset(text);
  const spot = clearestSpot(
    lettering,
    [5, 2.5].flatMap((gap) => alongside(from, to, lettering, gap)),
    marks,
    [3, 1.5],
  );
  if (spot) return [label(lettering, spot)];
  return pointedAt(lettering, between(from, to, 0.4), heading(from, to), marks);
}

export function layOutSolid(figure: SolidFigure): Mark[] {
  const { faces, hidden = [], guides = [], dots = [], foot, labels = [], span } = sketchOf(figure);
  const scales = scalesFor(sizeOf(boxAround(faces.flatMap(([, points]) => points))));
  return cleanest(scales, (fitted) => {
    const scale = figure.shape === "cubes" ? Math.min(fitted, LARGEST_CUBE) : fitted;
    const at = (point: Vector) => times(point, scale);
    const marks: Mark[] = [
      ...faces.flatMap(([paint, points]) => [...filled(points.map(at), paint), outline(points.map(at))]),
      ...hidden.map((points) => stroke(points.map(at), { ...THIN, stroke: "soft", isDashed: true })),
      ...guides.map((points) => stroke(points.map(at), { stroke: "accent", isDashed: true })),
      ...dots.map((point) => dot(at(point), 1.6)),
      ...(foot ? [rightAngleMark(at(foot), 0, 90, 8), stroke([at(foot), polar(at(foot), 12, 0)], THIN)] : []),
    ];
    for (const [text, from, to] of labels)
      if (text) marks.push(...lengthMarks(text, at(from), at(to), marks));
    if (span) {
      const [from, to] = [polar(at(span[1]), 9, 270), polar(at(span[2]), 9, 270)];
      marks.push(...dimensionLine(from, to), ...lengthMarks(span[0], from, to, marks));
    }
    return marks;
  });
}
