import { boxAround, boxAt, centerOf, distanceToSegment, segmentsOf, sizeOf, type Size } from "../boxes";
import { labelsIn, type Mark } from "../marks";
import { isPrinted, locate } from "../named-points";
import { beside, isClear, placed } from "../placement";
import { typeset } from "../typeset";
import { distance, heading, polar, type Vector } from "../vector";
import { angleMarks } from "./angle-labels";
import { stepsOver } from "./axes";
import type { Scene } from "./plane-scene";
import { stretchesOf } from "./plane-shapes";
import { dimensionMarks, isDivided, sideLabel } from "./side-labels";

const DIRECTIONS = stepsOver([0, 345], 15);
const PROBE = 14;
/** A point's letter any closer to an axis number reads as a pair with it, such as "B 4". */
const AXIS_LABEL_CLEARANCE = 8;

/** Spots around a point, starting in the widest gap between its lines and away from the figure's middle. */
function around(point: Vector, size: Size, middle: Vector, marks: Mark[]): Vector[] {
  const nearby = marks
    .flatMap((mark) => (mark.kind === "path" ? segmentsOf(mark.points, mark.isClosed) : []))
    .filter((segment) => distanceToSegment(point, segment) < PROBE * 4);
  const roomAt = (reach: number, direction: number) =>
    Math.min(reach, ...nearby.map((segment) => distanceToSegment(polar(point, reach, direction), segment)));
  const ranked = DIRECTIONS.map((direction) => {
    const probe = polar(point, PROBE, direction);
    const room = roomAt(PROBE, direction) + roomAt(PROBE * 2, direction) / 4;
    return { direction, merit: room + distance(probe, middle) / 8 + probe[1] / 1000 };
  }).sort((a, b) => b.merit - a.merit);
  return [6.5, 10].flatMap((gap) => ranked.map(({ direction }) => beside(point, direction, size, gap)));
}

/** Spots past either end of a line, then beside those ends. */
function atEnds(from: Vector, to: Vector, size: Size): Vector[] {
  const along = heading(from, to);
  return [0, 45, -45, 90, -90, 135, -135].flatMap((swing) => {
    const gap = Math.abs(swing) > 45 ? 10 : 6;
    return [beside(to, along + swing, size, gap), beside(from, along + 180 + swing, size, gap)];
  });
}

/** Adds a plane figure's labels to its marks. Those with the least freedom go first. */
export function withPlaneLabels(scene: Scene, linework: Mark[]): Mark[] {
  const { figure, points, frame } = scene;
  const marks = [...linework];
  const axisLabels = labelsIn(linework);
  const sides = Object.entries(figure.sides ?? {});
  const isLevel = sizeOf(boxAround(Object.values(points))).height < 1;
  const middle = centerOf(
    boxAround([...Object.values(points), ...(frame && figure.draw.length === 0 ? [[0, 0] as const] : [])]),
  );

  for (const [name, text] of Object.entries(figure.text ?? {})) {
    const point = locate(points, name);
    const nudged = [5, 11].flatMap((by) => [90, 270, 0, 180].map((direction) => polar(point, by, direction)));
    marks.push(placed(typeset(text), [point, ...nudged], marks));
  }
  for (const [names, text] of Object.entries(figure.angles ?? {}))
    marks.push(...angleMarks(names, text, scene, marks));
  for (const [names, text] of sides)
    if (!isDivided(names, scene)) marks.push(sideLabel(names, text, scene, marks));
  for (const [name, point] of Object.entries(points)) {
    const text = figure.labels?.[name] ?? (isPrinted(name) ? name : undefined);
    if (!text) continue;
    const lettering = typeset(text);
    const above = isLevel ? [beside(point, 90, lettering, 8)] : [];
    const spots = [...above, ...around(point, lettering, middle, marks)];
    const preferredSpots = spots.filter((spot) =>
      isClear(boxAt(spot, lettering), axisLabels, AXIS_LABEL_CLEARANCE),
    );
    marks.push(placed(lettering, [...preferredSpots, ...spots], marks));
  }
  for (const shape of figure.draw) {
    if (!("name" in shape) || !shape.name) continue;
    const [from, to] = stretchesOf(shape, scene).flat();
    const lettering = typeset(shape.name);
    if (from && to) marks.push(placed(lettering, atEnds(from, to, lettering), marks));
  }
  for (const [names, text] of sides)
    if (isDivided(names, scene)) marks.push(...dimensionMarks(names, text, scene, marks));
  return marks;
}
