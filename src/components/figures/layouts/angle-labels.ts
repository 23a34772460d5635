import { arc, label, stroke, type Mark } from "../marks";
import { angleOf, locate, namesIn, type Opening } from "../named-points";
import { clearestSpot, pointedAt, reachOf } from "../placement";
import { SMALL_SIZE, typeset } from "../typeset";
import { distance, polar } from "../vector";
import { stepsOver } from "./axes";
import type { Scene } from "./plane-scene";

/** How far from its arc a label can sit and still be read as the angle's. */
const MAX_DRIFT = 44;
/** The least difference in radius at which two adjacent arcs do not read as one arc. */
const MIN_RADIUS_DIFFERENCE = 4;

/** Whether `second` starts on the arm where `first` ends. */
function isFollowedBy(first: Opening, second: Opening): boolean {
  const endOfFirst = polar(first.vertex, 1, first.start + first.sweep);
  return distance(endOfFirst, polar(second.vertex, 1, second.start)) < 0.01;
}

/** A narrow angle gets a larger arc, and each arc grows until it is distinct from earlier adjacent ones. */
function getArcRadius(names: string, scene: Scene): number {
  const { figure, points } = scene;
  const getAngle = (angleName: string) => angleOf(points, angleName, figure.reflex?.includes(angleName));
  const angle = getAngle(names);
  const angleNames = Object.keys(figure.angles ?? {});
  const adjacentRadii = angleNames
    .slice(0, angleNames.indexOf(names))
    .filter((other) => isFollowedBy(angle, getAngle(other)) || isFollowedBy(getAngle(other), angle))
    .map((other) => getArcRadius(other, scene));
  let radius = Math.min(28, Math.max(14, 30 - angle.sweep / 6));
  while (adjacentRadii.some((other) => Math.abs(other - radius) < MIN_RADIUS_DIFFERENCE)) radius += 1;
  return radius;
}

/** An angle's arc and label. A label with no room inside the angle sits outside, on a pointer. */
export function angleMarks(names: string, text: string, scene: Scene, marks: Mark[]): Mark[] {
  const { figure, points } = scene;
  const { vertex, start, sweep } = angleOf(points, names, figure.reflex?.includes(names));
  const lettering = typeset(text, { size: SMALL_SIZE });
  const arms = [0, 2].map((index) => distance(vertex, locate(points, names, index)));

  const radius = getArcRadius(names, scene);
  const isSquared = figure.right?.some((other) => [other, namesIn(other).reverse().join("")].includes(names));
  const curve = isSquared
    ? []
    : [stroke(arc(vertex, radius, start, sweep), { stroke: "accent", weight: 1.4 })];
  const obstacles = [...marks, ...curve];

  const drifts = stepsOver([2, Math.min(MAX_DRIFT, Math.max(12, Math.max(...arms) / 3))], 2);
  const inside = [0.5, 0.4, 0.6, 0.3, 0.7].flatMap((share) => {
    const direction = start + sweep * share;
    return drifts.map((drift) => polar(vertex, radius + drift + reachOf(lettering, direction), direction));
  });
  const spot = clearestSpot(lettering, inside, obstacles, [2, 1]);
  if (spot) return [...curve, label(lettering, spot)];

  const middle = start + sweep / 2;
  return [...curve, ...pointedAt(lettering, polar(vertex, radius + 6, middle), middle, obstacles)];
}
