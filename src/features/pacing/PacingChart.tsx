import { G, Line, Path, Rect } from "react-native-svg";
import { ChartCanvas, ChartLabel } from "@/components/charts/ChartCanvas";
import { formatMinutesAndSeconds } from "@/lib/format-time";
import type { PacedAnswer } from "@/study/pacing";
import { usePalette } from "@/theme";

const HEIGHT = 184;
const PADDING = { top: 18, bottom: 22, left: 38 };
/** Longer bars are clipped, so that one outlier does not flatten the rest. */
const MAX_PACE_MULTIPLE = 3;
const MIN_BAR_HEIGHT = 3;

export function PacingChart({
  answers,
  paceSeconds,
  summary,
}: {
  answers: PacedAnswer[];
  paceSeconds: number;
  summary: string;
}) {
  const { tones, control, line, ink } = usePalette();
  const barColors = { right: tones.right.edge, wrong: tones.wrong.fill, blank: control, unreached: line };
  const baseline = HEIGHT - PADDING.bottom;
  const getY = (seconds: number) =>
    baseline - Math.min(1, seconds / (paceSeconds * MAX_PACE_MULTIPLE)) * (baseline - PADDING.top);
  const labelStep = answers.length > 30 ? 10 : answers.length > 10 ? 5 : 1;
  return (
    <ChartCanvas height={HEIGHT} summary={summary}>
      {(width) => {
        const slotWidth = (width - PADDING.left - 8) / answers.length;
        const barWidth = Math.min(28, slotWidth * 0.72);
        const crossRadius = Math.min(4, slotWidth * 0.4);
        return (
          <>
            {Array.from({ length: MAX_PACE_MULTIPLE + 1 }, (_, multiple) => (
              <G key={multiple}>
                <Line
                  x1={PADDING.left}
                  x2={width}
                  y1={getY(multiple * paceSeconds)}
                  y2={getY(multiple * paceSeconds)}
                  stroke={line}
                />
                <ChartLabel x={PADDING.left - 8} y={getY(multiple * paceSeconds) + 4} textAnchor="end">
                  {formatMinutesAndSeconds(multiple * paceSeconds)}
                </ChartLabel>
              </G>
            ))}
            {answers.map(({ responseId, position, seconds, outcome }, index) => {
              const centerX = PADDING.left + (index + 0.5) * slotWidth;
              const top = Math.min(getY(seconds), baseline - MIN_BAR_HEIGHT);
              const size = 2 * crossRadius;
              return (
                <G key={responseId}>
                  <Rect
                    x={centerX - barWidth / 2}
                    y={top}
                    width={barWidth}
                    height={baseline - top}
                    rx={Math.min(3, barWidth / 3)}
                    fill={barColors[outcome]}
                  />
                  {outcome === "wrong" && (
                    <Path
                      d={`M${centerX - crossRadius} ${top - 4 - size}l${size} ${size}m0 ${-size}l${-size} ${size}`}
                      stroke={tones.wrong.text}
                      strokeWidth={1.5}
                    />
                  )}
                  {(position + 1) % labelStep === 0 && (
                    <ChartLabel x={centerX} y={HEIGHT - 4} textAnchor="middle">
                      {String(position + 1)}
                    </ChartLabel>
                  )}
                </G>
              );
            })}
            <Line
              x1={PADDING.left}
              x2={width}
              y1={getY(paceSeconds)}
              y2={getY(paceSeconds)}
              stroke={ink}
              strokeWidth={1.5}
              strokeDasharray={[5, 4]}
            />
          </>
        );
      }}
    </ChartCanvas>
  );
}
