import { getStroke } from "perfect-freehand";
import { oncePerStroke, type InkPoint } from "@/rules/ink";

const NIB = { thinning: 0.55, smoothing: 0.4, streamline: 0.3, simulatePressure: false, last: true };
/** A dot is wider than a line, whatever the pressure, so that a decimal point is never missed. */
const DOT_RADIUS_PER_WIDTH = 0.7;

const pair = (x: number, y: number) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** Winds the same way as a stroke's outline; otherwise the two would cancel where they share a path. */
function dotPath([x, y]: InkPoint, radius: number): string {
  const arc = `A${pair(radius, radius)} 0 1 1 `;
  return `M${pair(x - radius, y)}${arc}${pair(x + radius, y)}${arc}${pair(x - radius, y)}Z`;
}

/** A stroke's filled outline as SVG path data, in page units. */
export const strokePath = oncePerStroke(({ points, width }) => {
  const [first] = points;
  if (!first) return "";
  // A whole radius survives the rounding of path data, which would otherwise make the dot oval.
  const dotRadius = Math.ceil(width * DOT_RADIUS_PER_WIDTH);
  if (points.every(([x, y]) => Math.hypot(x - first[0], y - first[1]) < dotRadius)) {
    return dotPath(first, dotRadius);
  }
  // perfect-freehand drops the pressure of a two-point stroke, so the first point goes in twice.
  const outline = getStroke(
    [first, ...points].map((point) => [...point]),
    { ...NIB, size: width },
  );
  let end = "";
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    end = pair((x + nextX) / 2, (y + nextY) / 2);
    return `Q${pair(x, y)} ${end}`;
  });
  return `M${end}${curves.join("")}Z`;
});
