import { boxAround, boxAt, centerOf, distanceToSegment, encloses, type Segment } from "../boxes";
import { dimensionLine, label, type Mark } from "../marks";
import { endsOf, isPrinted, locate, namesIn } from "../named-points";
import { alongside, isClear, overlapsIn, placed, reachOf } from "../placement";
import { typeset } from "../typeset";
import { between, distance, heading, polar, type Vector } from "../vector";
import { isRegion, traceOf, type Scene } from "./plane-scene";

/** A side's ends, in the order that puts the better place for its label on the right-hand side. */
function facingOut(names: string, scene: Scene): Segment {
  const [a, b] = endsOf(scene.points, names);
  const regions = scene.figure.draw.filter(isRegion).map((shape) => traceOf(shape, scene));
  const middle = centerOf(boxAround(Object.values(scene.points)));
  const merit = (from: Vector, to: Vector) => {
    const probe = polar(between(from, to), 3, heading(from, to) - 90);
    const depth = regions.filter((region) => encloses(region, probe)).length;
    // Outside everything is best. Failing that, a label is least ambiguous within the innermost shape.
    return (depth === 0 ? 1000 : depth * 10) + distance(probe, middle) + probe[1] / 100;
  };
  return merit(a, b) >= merit(b, a) ? [a, b] : [b, a];
}

const centersIn = ({ figure }: Scene) =>
  figure.draw.flatMap((shape) => {
    if (shape.type === "sector" || shape.type === "arc") return namesIn(shape.through).slice(1, 2);
    return shape.type === "circle" ? shape.center : [];
  });

/** Whether a point divides this side, so that a bare label could be taken for the length of one part. */
export function isDivided(names: string, scene: Scene) {
  const { figure, points } = scene;
  const ends = endsOf(points, names);
  const joints = figure.draw.flatMap((shape) =>
    "through" in shape && shape.type !== "arc" ? namesIn(shape.through) : [],
  );
  const centers = centersIn(scene);
  return Object.entries(points).some(
    ([name, point]) =>
      (isPrinted(name) || joints.includes(name)) &&
      !centers.includes(name) &&
      distanceToSegment(point, ends) < 0.5 &&
      ends.every((end) => distance(end, point) > 1),
  );
}

export function sideLabel(names: string, text: string, scene: Scene, marks: Mark[]): Mark {
  const lettering = typeset(text);
  const hasTicks = scene.figure.equal
    ?.flat()
    .some((other) => namesIn(other).every((name) => namesIn(names).includes(name)));
  const ends = facingOut(names, scene);
  // Off center, a diameter's label would be read as a radius.
  const isDiameter = centersIn(scene).some(
    (name) => distance(locate(scene.points, name), between(...ends)) < 1,
  );
  const spots = alongside(...ends, lettering, hasTicks || isDiameter ? 8.5 : undefined);
  const isCentered = (spot: Vector) => Math.abs(distance(spot, ends[0]) - distance(spot, ends[1])) < 1;
  return placed(lettering, isDiameter ? spots.filter(isCentered) : spots, marks);
}

/** A label on a dimension line that spans the whole side. */
export function dimensionMarks(names: string, text: string, scene: Scene, marks: Mark[]): Mark[] {
  const lettering = typeset(text);
  const [a, b] = facingOut(names, scene);
  const out = heading(a, b) - 90;
  const overlaps = overlapsIn(marks).length;
  for (const offset of [11, 29, -11, -29, 47, 60]) {
    const [from, to] = [polar(a, offset, out), polar(b, offset, out)];
    const center = polar(between(from, to), Math.sign(offset) * (reachOf(lettering, out) + 4), out);
    const added = [...dimensionLine(from, to), label(lettering, center)];
    const hasFreeRun = [0.1, 0.3, 0.5, 0.7, 0.9].every((share) =>
      isClear(boxAt(between(from, to, share), { width: 2, height: 2 }), marks),
    );
    if (hasFreeRun && overlapsIn([...marks, ...added]).length === overlaps) return added;
  }
  return [sideLabel(names, text, scene, marks)];
}
