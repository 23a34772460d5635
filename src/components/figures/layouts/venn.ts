import type { VennFigure } from "@/catalog/figure";
import { boxAround, centerOf, cornersOf, grown } from "../boxes";
import { arc, boundsOf, filled, label, outline, type Mark } from "../marks";
import { labelBeside } from "../placement";
import { SMALL_SIZE, typeset } from "../typeset";
import { distance, heading, polar, type Vector } from "../vector";
import { stepsOver } from "./axes";

interface Plan {
  radius: number;
  centers: Vector[];
  /** The middle of each region, with overlaps after the regions that they are painted over. */
  regions: Record<string, Vector>;
  outside: Vector;
}

const TWO_SETS: Plan = {
  radius: 66,
  centers: [
    [-39, 0],
    [39, 0],
  ],
  regions: { A: [-66, 0], B: [66, 0], AB: [0, 0] },
  outside: [96, -58],
};

const THREE_SETS: Plan = {
  radius: 62,
  centers: [
    [-35, 0],
    [35, 0],
    [0, -60],
  ],
  regions: {
    A: [-60, 14],
    B: [60, 14],
    C: [0, -90],
    AB: [0, 20],
    AC: [-35, -41],
    BC: [35, -41],
    ABC: [0, -20],
  },
  outside: [72, -110],
};

/** The outline of the part that some circles share. It is convex, so its points sort by direction. */
function sharedPart(centers: Vector[], radius: number): Vector[] {
  const edge = centers
    .flatMap((center) => stepsOver([0, 359], 1).map((degrees) => polar(center, radius, degrees)))
    .filter((point) => centers.every((center) => distance(center, point) < radius + 1e-6));
  const middle = centerOf(boxAround(edge));
  return edge.sort((a, b) => heading(middle, a) - heading(middle, b));
}

function setName(name: string, [x, y]: Vector, radius: number): Mark {
  const lettering = typeset(name, { words: "bold", size: SMALL_SIZE, wrapAt: x === 0 ? 84 : 130 });
  if (x === 0) return labelBeside(lettering, polar([x, y], radius, 220), 220, 7);
  const across = Math.max(Math.abs(x) + 14, lettering.width / 2 + 10);
  return labelBeside(lettering, [Math.sign(x) * across, y + radius], 90);
}

export function layOutVenn({ sets, regions, shaded = [] }: VennFigure): Mark[] {
  const plan = sets.length === 2 ? TWO_SETS : THREE_SETS;
  const { centers, radius } = plan;
  const marks = [
    ...centers.flatMap((center, index) => [
      outline(arc(center, radius)),
      setName(sets[index] ?? "", center, radius),
    ]),
    ...Object.entries(regions).map(([region, text]) => {
      const lettering = typeset(text, { wrapAt: region.length === 2 ? 42 : 56 });
      const middle = plan.regions[region];
      return middle ? label(lettering, middle) : labelBeside(lettering, plan.outside, 0);
    }),
  ];
  const content = grown(boundsOf(marks), 10);
  const reach = Math.max(-content.left, content.right, 126);
  const frame = cornersOf({ ...content, left: -reach, right: reach });

  const paintOf = (region: string) => (shaded.includes(region) ? "shade" : "ground");
  const shading = (shaded.length > 0 ? Object.keys(plan.regions) : []).flatMap((region) => {
    const members = centers.filter((_, index) => region.includes("ABC".charAt(index)));
    return filled(sharedPart(members, radius), paintOf(region));
  });
  return [
    ...filled(frame, paintOf("none")),
    ...shading,
    outline(frame, { stroke: "soft", weight: 1.2 }),
    ...marks,
  ];
}
