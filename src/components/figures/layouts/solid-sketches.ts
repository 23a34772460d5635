import type { SolidFigure } from "@/catalog/figure";
import { arc, type Paint } from "../marks";
import { cross, polar, type Vector } from "../vector";

/** A solid as seen on the page, in the figure's own units. */
export interface Sketch {
  /** From back to front. */
  faces: [Paint, Vector[]][];
  /** Hidden edges and heights. */
  dashed?: Vector[][];
  /** A radius or diameter in plain view. */
  solid?: Vector[][];
  dots?: Vector[];
  /** Where a height meets the base at a right angle. */
  foot?: Vector;
  /** Each label prefers the right-hand side of its edge. */
  labels?: [text: string | undefined, from: Vector, to: Vector][];
}

type Solid<Name> = SolidFigure & { shape: Name };

/** An oblique view: fronts keep their true shape, and depth runs up and to the right at half size. */
const view = (x: number, y: number, depth: number) => polar([x, y], depth / 2, 38);

function blockFaces(
  [x, y, z]: [number, number, number],
  length: number,
  height: number,
  depth: number,
): Sketch["faces"] {
  const at = (right: number, up: number, back: number) =>
    view(x + right * length, y + up * height, z + back * depth);
  return [
    ["tint", [at(0, 0, 0), at(1, 0, 0), at(1, 1, 0), at(0, 1, 0)]],
    ["shade", [at(1, 0, 0), at(1, 0, 1), at(1, 1, 1), at(1, 1, 0)]],
    ["ground", [at(0, 1, 0), at(1, 1, 0), at(1, 1, 1), at(0, 1, 1)]],
  ];
}

/** A rectangular base's corners, counterclockwise from the front left. */
const floor = (length: number, depth: number) =>
  [view(0, 0, 0), view(length, 0, 0), view(length, 0, depth), view(0, 0, depth)] as const;

function box({ length, width, height }: Solid<"box" | "pyramid">): Sketch {
  const [a, b, c, d] = floor(length.value, width.value);
  return {
    faces: blockFaces([0, 0, 0], length.value, height.value, width.value),
    dashed: [
      [d, a],
      [d, c],
      [d, view(0, height.value, width.value)],
    ],
    labels: [
      [length.label, a, b],
      [width.label, b, c],
      [height.label, c, view(length.value, height.value, width.value)],
    ],
  };
}

function pyramid({ length, width, height }: Solid<"box" | "pyramid">): Sketch {
  const [a, b, c, d] = floor(length.value, width.value);
  const foot = view(length.value / 2, 0, width.value / 2);
  const apex = view(length.value / 2, height.value, width.value / 2);
  return {
    faces: [
      ["tint", [a, b, apex]],
      ["shade", [b, c, apex]],
    ],
    dashed: [[d, a], [d, c], [d, apex], ...(height.label ? [[foot, apex]] : [])],
    foot: height.label ? foot : undefined,
    labels: [
      [length.label, a, b],
      [width.label, b, c],
      [height.label, foot, apex],
    ],
  };
}

function prism({ base, height, length, slant, isosceles }: Solid<"prism">): Sketch {
  const [a, b, c, d] = floor(base.value, length.value);
  const foot = view(isosceles ? base.value / 2 : 0, 0, 0);
  const [peak, farPeak] = [view(foot[0], height.value, 0), view(foot[0], height.value, length.value)];
  // A roof that is flatter than the line of sight shows its left slope too.
  const showsLeft = cross(peak, d) > 0;
  const leftSlope: Sketch["faces"] = showsLeft ? [["ground", [a, peak, farPeak, d]]] : [];
  return {
    faces: [...leftSlope, ["shade", [b, c, farPeak, peak]], ["tint", [a, b, peak]]],
    dashed: [
      [d, c],
      ...(showsLeft
        ? []
        : [
            [d, a],
            [d, farPeak],
          ]),
      ...(isosceles && height.label ? [[foot, peak]] : []),
    ],
    foot: !isosceles || height.label ? foot : undefined,
    labels: [
      [base.label, a, b],
      [length.label, b, c],
      [height.label, peak, foot],
      [slant, c, farPeak],
    ],
  };
}

const FLATTENING = 0.3;

/** Part of a level circle, seen from a little above. */
const rim = (radius: number, y: number, start: number, sweep: number, flattening = FLATTENING) =>
  arc([0, 0], radius, start, sweep).map(([across, back]): Vector => [across, y + back * flattening]);

export const radiusOf = ({ radius, diameter }: Solid<"cylinder" | "cone">) =>
  radius?.value ?? (diameter?.value ?? 0) / 2;

function cylinder(solid: Solid<"cylinder">): Sketch {
  const [radius, top] = [radiusOf(solid), solid.height.value];
  const text = (solid.radius ?? solid.diameter)?.label;
  const across: [Vector, Vector] = [
    [radius, top],
    [solid.radius ? 0 : -radius, top],
  ];
  return {
    faces: [
      ["tint", [...rim(radius, 0, 180, 180), ...rim(radius, top, 0, -180)]],
      ["ground", rim(radius, top, 0, 360)],
    ],
    dashed: [rim(radius, 0, 0, 180)],
    solid: text ? [across] : [],
    dots: text ? [[0, top]] : [],
    labels: [
      [solid.height.label, [radius, 0], [radius, top]],
      [text, ...across],
    ],
  };
}

function cone(solid: Solid<"cone">): Sketch {
  const { height, slant } = solid;
  const radius = radiusOf(solid);
  const text = (solid.radius ?? solid.diameter)?.label;
  const [center, apex, edge]: [Vector, Vector, Vector] = [
    [0, 0],
    [0, height.value],
    [radius, 0],
  ];
  const start: Vector = solid.radius ? center : [-radius, 0];
  const flattening = Math.min(FLATTENING, height.value / radius / 2);
  // The sides touch the base a little behind its widest point.
  const behind = (Math.asin((radius * flattening) / height.value) * 180) / Math.PI;
  return {
    faces: [["tint", [apex, ...rim(radius, 0, 180 - behind, 180 + 2 * behind, flattening)]]],
    dashed: [
      rim(radius, 0, behind, 180 - 2 * behind, flattening),
      ...(height.label ? [[center, apex]] : []),
      ...(text || height.label ? [[start, edge]] : []),
    ],
    dots: text ? [center] : [],
    foot: height.label ? center : undefined,
    labels: [
      [slant, edge, apex],
      [height.label, apex, center],
      [text, start, edge],
    ],
  };
}

function cubes({ stacks }: Solid<"cubes">): Sketch {
  const faces = stacks.flatMap((row, fromBack) =>
    row.flatMap((count, x) =>
      Array.from({ length: count }, (_, y) => blockFaces([x, y, -fromBack], 1, 1, 1)).flat(),
    ),
  );
  return { faces };
}

export function sketchOf(solid: SolidFigure): Sketch {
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
