import { Circle, G, Path, Text } from "react-native-svg";
import { face, usePalette, type Palette } from "@/theme";
import { centerOf } from "./boxes";
import type { Mark, Paint } from "./marks";
import type { Vector } from "./vector";

const colorsOf = ({ tones, ...palette }: Palette): Record<Paint, string> => ({
  ink: palette.ink,
  soft: palette.inkSoft,
  grid: palette.inkFaint,
  faintGrid: palette.inkFaint,
  ground: palette.panel,
  neutral: palette.well,
  tint: tones.brand.fill,
  shade: tones.brand.fill,
  deepShade: tones.brand.fill,
  accent: tones.brand.fill,
  second: tones.reading.edge,
  secondWash: tones.reading.wash,
});

/** Grid lines are see-through so that they show equally on shading and off it. */
const OPACITY: Partial<Record<Paint, number>> = {
  grid: 0.42,
  faintGrid: 0.2,
  tint: 0.1,
  shade: 0.27,
  deepShade: 0.42,
};

// SVG's y-axis points down, so every y changes sign here.
const pathData = (points: readonly Vector[]) =>
  `M${points.map(([x, y]) => `${x.toFixed(2)} ${(-y).toFixed(2)}`).join("L")}`;

export function MarkView({ mark }: { mark: Mark }) {
  const colors = colorsOf(usePalette());
  switch (mark.kind) {
    case "path":
      return (
        <Path
          d={pathData(mark.points) + (mark.isClosed ? "Z" : "")}
          fill={mark.fill ? colors[mark.fill] : "none"}
          fillOpacity={mark.fill && OPACITY[mark.fill]}
          stroke={mark.stroke ? colors[mark.stroke] : "none"}
          strokeOpacity={mark.stroke && OPACITY[mark.stroke]}
          strokeWidth={mark.weight}
          strokeDasharray={mark.isDashed ? [4, 4.5] : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case "dot":
      return (
        <Circle
          cx={mark.at[0]}
          cy={-mark.at[1]}
          r={mark.radius}
          fill={colors[mark.isOpen ? "ground" : mark.paint]}
          stroke={colors[mark.paint]}
          strokeWidth={1.8}
        />
      );
    case "label": {
      const [x, y] = centerOf(mark.box);
      const { runs, rules } = mark.lettering;
      return (
        <G transform={`translate(${x.toFixed(2)} ${(-y).toFixed(2)}) rotate(${mark.isTurned ? -90 : 0})`}>
          {runs.map(({ text, font, size, at }, index) => (
            <Text
              key={index}
              x={at[0]}
              y={-at[1]}
              textAnchor="middle"
              fontFamily={face[font]}
              fontSize={size}
              fill={colors[mark.paint]}
            >
              {text}
            </Text>
          ))}
          {rules.length > 0 && (
            <Path
              d={rules.map(pathData).join("")}
              fill="none"
              stroke={colors[mark.paint]}
              strokeWidth={1.1}
              strokeLinejoin="round"
            />
          )}
        </G>
      );
    }
  }
}
