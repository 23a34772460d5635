import { arc } from "../marks";
import type { Vector } from "../vector";
import type { Sketch, Solid } from "./sketch";

const FLATTENING = 0.3;

/** Part of a level circle, seen from a little above. */
const rim = (radius: number, y: number, start: number, sweep: number, flattening = FLATTENING) =>
  arc([0, 0], radius, start, sweep).map(([across, back]): Vector => [across, y + back * flattening]);

export const radiusOf = ({ radius, diameter }: Solid<"cylinder" | "cone">) =>
  radius?.value ?? (diameter?.value ?? 0) / 2;

/** A diameter is marked under the whole base, where it cannot be read as a radius. */
function diameterSpan(solid: Solid<"cylinder" | "cone">, flattening = FLATTENING): Sketch["span"] {
  const radius = radiusOf(solid);
  const y = -radius * flattening;
  return solid.diameter?.label ? [solid.diameter.label, [-radius, y], [radius, y]] : undefined;
}

export function cylinder(solid: Solid<"cylinder">): Sketch {
  const [radius, top] = [radiusOf(solid), solid.height.value];
  const text = solid.radius?.label;
  const center: Vector = [0, top];
  const edge: Vector = [radius, top];
  return {
    faces: [
      ["tint", [...rim(radius, 0, 180, 180), ...rim(radius, top, 0, -180)]],
      ["ground", rim(radius, top, 0, 360)],
    ],
    hidden: [rim(radius, 0, 0, 180)],
    guides: text ? [[center, edge]] : [],
    dots: text ? [center] : [],
    labels: [
      [solid.height.label, [radius, 0], edge],
      [text, edge, center],
    ],
    span: diameterSpan(solid),
  };
}

export function cone(solid: Solid<"cone">): Sketch {
  const { height, slant } = solid;
  const radius = radiusOf(solid);
  const text = solid.radius?.label;
  const center: Vector = [0, 0];
  const apex: Vector = [0, height.value];
  const edge: Vector = [radius, 0];
  const flattening = Math.min(FLATTENING, height.value / radius / 2);
  // The sides touch the base a little behind its widest point.
  const behind = (Math.asin((radius * flattening) / height.value) * 180) / Math.PI;
  const back = rim(radius, 0, behind, 180 - 2 * behind, flattening);
  return {
    faces: [["tint", [apex, ...rim(radius, 0, 180 - behind, 180 + 2 * behind, flattening)]]],
    hidden: [back],
    guides: [...(height.label ? [[center, apex]] : []), ...(text ? [[center, edge]] : [])],
    dots: text ? [center] : [],
    foot: height.label ? center : undefined,
    labels: [
      [slant, back[0] ?? edge, apex],
      [height.label, apex, center],
      [text, center, edge],
    ],
    span: diameterSpan(solid, flattening),
  };
}
