import type { Shape } from "@/catalog/figure";
import { clipCurve, distanceToSegment, segmentsOf } from "../boxes";
import { arrowhead, dot, filled, stroke, THIN, tick, type Mark } from "../marks";
import { angleOf, endsOf, isPrinted } from "../named-points";
import { between, cross, distance, heading, minus, polar, type Vector } from "../vector";
import { isRegion, traceOf, type Scene } from "./plane-scene";

const OVERSHOOT = 20;
const FAR = 2000;

/** Where a ray stops: beyond a grid's edge, or else a little past the last point on it. */
function tipOf(from: Vector, through: Vector, { points, frame }: Scene) {
  const far = polar(from, FAR, heading(from, through));
  if (frame) return far;
  const passed = Object.values(points).filter((point) => distanceToSegment(point, [from, far]) < 0.5);
  return polar(
    from,
    Math.max(...passed.map((point) => distance(from, point))) + OVERSHOOT,
    heading(from, through),
  );
}

/** The visible stretches of a shape's outline. */
export function stretchesOf(shape: Shape, scene: Scene): Vector[][] {
  let trace = traceOf(shape, scene);
  if (shape.type === "ray" || shape.type === "line") {
    const [a, b] = endsOf(scene.points, shape.through);
    trace = [shape.type === "line" ? tipOf(b, a, scene) : a, tipOf(a, b, scene)];
  }
  return scene.frame && !isRegion(shape) ? clipCurve(trace, scene.frame) : [trace];
}

export const shadingOf = (scene: Scene): Mark[] =>
  scene.figure.draw.flatMap((shape) => {
    if (shape.style !== "shaded" && shape.style !== "cut") return [];
    return filled(traceOf(shape, scene), shape.style === "cut" ? "ground" : "shade");
  });

function strokesOf(shape: Shape, scene: Scene): Mark[] {
  // On a grid, color and weight set the shapes apart from the axes.
  const [paint, weight] = scene.frame ? (["accent", 2] as const) : (["ink", 1.6] as const);
  const isDashed = shape.style === "dashed";
  const isEndless = shape.type === "line" || shape.type === "parabola";
  return stretchesOf(shape, scene).flatMap((stretch) => {
    const segments = segmentsOf(stretch);
    const [first, last] = [segments[0], segments.at(-1)];
    return [
      stroke(stretch, {
        stroke: paint,
        weight: isDashed ? weight * 0.8 : weight,
        isDashed,
        isClosed: isRegion(shape),
      }),
      ...(first && isEndless ? [arrowhead(first[1], first[0], paint)] : []),
      ...(last && (isEndless || shape.type === "ray") ? [arrowhead(...last, paint)] : []),
    ];
  });
}

export function rightAngleMark(vertex: Vector, firstArm: number, secondArm: number, size = 9): Mark {
  const start = polar(vertex, size, firstArm);
  return stroke([start, polar(start, size, secondArm), polar(vertex, size, secondArm)], THIN);
}

function equalTicks([from, to]: readonly [Vector, Vector], count: number): Mark[] {
  const along = heading(from, to);
  return Array.from({ length: count }, (_, index) =>
    tick(polar(between(from, to), (index - (count - 1) / 2) * 4, along), along + 90, 4.5),
  );
}

/** A point needs no dot where straight lines meet at an angle, unless it is a circle's center. */
function isCorner(name: string, point: Vector, scene: Scene) {
  const { draw } = scene.figure;
  if (draw.some((shape) => shape.type === "circle" && shape.center === name)) return false;
  const runs = draw
    .filter(({ type }) => type !== "circle" && type !== "arc")
    .flatMap((shape) => stretchesOf(shape, scene).flatMap((stretch) => segmentsOf(stretch, isRegion(shape))))
    .filter((segment) => distanceToSegment(point, segment) < 0.5)
    .map(([from, to]) => minus(to, from));
  return runs.some((a) => runs.some((b) => Math.abs(cross(a, b)) > 1));
}

/** Everything in a plane figure but its shading and its labels. */
export function lineworkOf(scene: Scene): Mark[] {
  const { figure, points, frame } = scene;
  const { draw, right = [], equal = [], dots = [], labels = {} } = figure;
  const hasDot = (name: string, point: Vector) =>
    dots.includes(name) ||
    ((isPrinted(name) || name in labels) && (!!frame || !isCorner(name, point, scene)));
  return [
    ...draw.flatMap((shape) => strokesOf(shape, scene)),
    ...right
      .map((names) => angleOf(points, names))
      .map(({ vertex, start, sweep }) => rightAngleMark(vertex, start, start + sweep)),
    ...equal.flatMap((group, index) =>
      group.flatMap((names) => equalTicks(endsOf(points, names), index + 1)),
    ),
    ...Object.entries(points).flatMap(([name, point]) =>
      hasDot(name, point) ? dot(point, frame ? 2.8 : 2.2) : [],
    ),
  ];
}
