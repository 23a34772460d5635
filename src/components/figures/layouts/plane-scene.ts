import type { PlaneFigure, Shape } from "@/catalog/figure";
import type { Box } from "../boxes";
import { arc } from "../marks";
import { endsOf, locate, locateAll, openingOf, type NamedPoints } from "../named-points";
import { distance, times, type Vector } from "../vector";

/** A plane figure at the size at which it is drawn. */
export interface Scene {
  figure: PlaneFigure;
  scale: number;
  points: NamedPoints;
  /** A coordinate grid's edge, where its lines and curves end. */
  frame?: Box;
}

export function sceneOf(figure: PlaneFigure, scale: number, frame?: Box): Scene {
  const points = Object.fromEntries(
    Object.entries(figure.points).map(([name, at]) => [name, times(at, scale)]),
  );
  return { figure, scale, points, frame };
}

export const isRegion = ({ type }: Shape) => type === "polygon" || type === "circle" || type === "sector";

const PARABOLA_STEPS = 120;

/** The points along a shape. For a line or ray, these are the two that define it. */
export function traceOf(shape: Shape, { points, scale, frame }: Scene): Vector[] {
  switch (shape.type) {
    case "circle":
      return arc(locate(points, shape.center), shape.radius * scale);
    case "sector":
    case "arc": {
      const { vertex, start, sweep } = openingOf(points, shape.through);
      const curve = arc(vertex, distance(...endsOf(points, shape.through)), start, sweep);
      return shape.type === "sector" ? [vertex, ...curve] : curve;
    }
    case "parabola": {
      const { left = 0, right = 0 } = frame ?? {};
      return Array.from({ length: PARABOLA_STEPS + 1 }, (_, step) => {
        const x = (left + ((right - left) * step) / PARABOLA_STEPS) / scale;
        return times([x, shape.a * x ** 2 + shape.b * x + shape.c], scale);
      });
    }
    default:
      return locateAll(points, shape.through);
  }
}
