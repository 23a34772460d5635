import { cross, polar } from "../vector";
import type { Sketch, Solid } from "./sketch";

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

export function box({ length, width, height }: Solid<"box" | "pyramid">): Sketch {
  const [a, b, c, d] = floor(length.value, width.value);
  return {
    faces: blockFaces([0, 0, 0], length.value, height.value, width.value),
    hidden: [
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

export function pyramid({ length, width, height }: Solid<"box" | "pyramid">): Sketch {
  const [a, b, c, d] = floor(length.value, width.value);
  const foot = view(length.value / 2, 0, width.value / 2);
  const apex = view(length.value / 2, height.value, width.value / 2);
  return {
    faces: [
      ["tint", [a, b, apex]],
      ["shade", [b, c, apex]],
    ],
    hidden: [a, c, apex].map((end) => [d, end]),
    guides: height.label ? [[foot, apex]] : [],
    foot: height.label ? foot : undefined,
    labels: [
      [length.label, a, b],
      [width.label, b, c],
      [height.label, foot, apex],
    ],
  };
}

export function prism({ base, height, length, slant, isosceles }: Solid<"prism">): Sketch {
  const [a, b, c, d] = floor(base.value, length.value);
  const foot = view(isosceles ? base.value / 2 : 0, 0, 0);
  const [peak, farPeak] = [view(foot[0], height.value, 0), view(foot[0], height.value, length.value)];
  // A roof that is flatter than the line of sight shows its left slope too.
  const showsLeft = cross(peak, d) > 0;
  const leftSlope: Sketch["faces"] = showsLeft ? [["ground", [a, peak, farPeak, d]]] : [];
  return {
    faces: [...leftSlope, ["shade", [b, c, farPeak, peak]], ["tint", [a, b, peak]]],
    hidden: (showsLeft ? [c] : [a, c, farPeak]).map((end) => [d, end]),
    guides: isosceles && height.label ? [[foot, peak]] : [],
    foot: !isosceles || height.label ? foot : undefined,
    labels: [
      [base.label, a, b],
      [length.label, b, c],
      [height.label, peak, foot],
      [slant, c, farPeak],
    ],
  };
}

export function cubes({ stacks }: Solid<"cubes">): Sketch {
  const faces = stacks.flatMap((row, fromBack) =>
    row.flatMap((count, x) =>
      Array.from({ length: count }, (_, y) => blockFaces([x, y, -fromBack], 1, 1, 1)).flat(),
    ),
  );
  return { faces };
}
