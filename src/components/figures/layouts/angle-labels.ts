import { arc, label, stroke, type Mark } from "../marks";
import { angleOf, locate, namesIn } from "../named-points";
import { clearestSpot, pointedAt, reachOf } from "../placement";
import { SMALL_SIZE, typeset } from "../typeset";
import { distance, polar } from "../vector";
import { stepsOver } from "./axes";
import type { Scene } from "./plane-scene";

/** How far from its arc a label can sit and still be read as the angle's. */
const MAX_DRIFT = 44;

/** An angle's arc and label. A label with no room inside the angle sits outside, on a pointer. */
export function angleMarks(names: string, text: string, { figure, points }: Scene, marks: Mark[]): Mark[] {
  const { vertex, start, sweep } = angleOf(points, names, figure.reflex?.includes(names));
  const lettering = typeset(text, { size: SMALL_SIZE });
  const arms = [0, 2].map((index) => distance(vertex, locate(points, names, index)));

  // Arcs about one vertex alternate in size, so that neighbors don't read as one arc.
  const rank = Object.keys(figure.angles ?? {})
    .filter((other) => namesIn(other)[1] === namesIn(names)[1])
    .indexOf(names);
  const radius = Math.min(28, Math.max(14, 30 - sweep / 6)) + (rank % 2) * (sweep > 90 ? -2 : 4);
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
