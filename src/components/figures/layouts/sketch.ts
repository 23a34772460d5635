import type { SolidFigure } from "@/catalog/figure";
import type { Paint } from "../marks";
import type { Vector } from "../vector";

/** A solid as seen on the page, in the figure's own units. */
export interface Sketch {
  /** From back to front. */
  faces: [Paint, Vector[]][];
  hidden?: Vector[][];
  /** Measured lines that are not edges: a height, radius or diameter. */
  guides?: Vector[][];
  dots?: Vector[];
  /** Where a height meets the base at a right angle. */
  foot?: Vector;
  /** Each label prefers the right-hand side of its edge. */
  labels?: [text: string | undefined, from: Vector, to: Vector][];
  /** A width marked by a dimension line under the solid. */
  span?: [text: string, from: Vector, to: Vector];
}

export type Solid<Name> = SolidFigure & { shape: Name };
