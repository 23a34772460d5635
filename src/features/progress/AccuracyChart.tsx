import { useState } from "react";
import { Circle, G, Line, Polyline } from "react-native-svg";
import { TOPIC_IDS, TOPICS, type TopicId } from "@/catalog/topics";
import { ChartCanvas, ChartLabel } from "@/components/charts/ChartCanvas";
import { TOPIC_CHIPS } from "@/components/chip-options";
import { AppText, Chips, Panel, TitledGroup } from "@/components/kit";
import { formatAccuracy, formatCount } from "@/lib/format-text";
import { formatShortDay } from "@/lib/format-time";
import { getTopicAccuracy, shareRight } from "@/rules/accuracy";
import { shiftDay } from "@/rules/calendar";
import { CHART_WEEK_COUNT, type StudyProgress } from "@/study/progress";
import { usePalette } from "@/theme";

const HEIGHT = 176;
const PADDING = { top: 12, right: 14, bottom: 26, left: 48 };

const getY = (share: number) => PADDING.top + (1 - share) * (HEIGHT - PADDING.top - PADDING.bottom);

export function AccuracyChart({ weeks, today }: Pick<StudyProgress, "weeks" | "today">) {
  const { tones, line, panel } = usePalette();
  const [topicId, setTopicId] = useState<TopicId | null>(null);
  const color = tones[topicId ? TOPICS[topicId].section : "brand"].text;
  const allWeeks = Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const weeksAgo = CHART_WEEK_COUNT - 1 - index;
    const accuracy = getTopicAccuracy(
      weeks.filter((row) => row.weeksAgo === weeksAgo),
      topicId ? [topicId] : TOPIC_IDS,
    );
    return {
      index,
      label: weeksAgo === 0 ? "Now" : formatShortDay(shiftDay(today, -7 * weeksAgo)),
      ...accuracy,
    };
  });
  const points = allWeeks.filter((week) => week.answered > 0);
  const [first] = points;
  const last = points.at(-1);
  const trend = first && last !== first ? ` The first week shown was ${formatAccuracy(first)}.` : "";
  const summary = last
    ? `Latest week: ${formatAccuracy(last)} right on ${formatCount(last.answered, "new question")}.${trend}`
    : `No new questions in the last ${CHART_WEEK_COUNT} weeks.`;

  return (
    <TitledGroup title="Accuracy by week" note="First tries only">
      <Chips label="Topic" options={TOPIC_CHIPS} value={topicId} onChange={setTopicId} />
      <Panel>
        <ChartCanvas
          height={HEIGHT}
          summary={`Accuracy by week. ${points.map((point) => `${point.label}: ${formatAccuracy(point)}.`).join(" ")}`}
        >
          {(width) => {
            const getX = (index: number) =>
              PADDING.left + (index * (width - PADDING.left - PADDING.right)) / (CHART_WEEK_COUNT - 1);
            return (
              <>
                {[0, 0.5, 1].map((share) => (
                  <G key={share}>
                    <Line x1={PADDING.left - 6} x2={width} y1={getY(share)} y2={getY(share)} stroke={line} />
                    <ChartLabel
                      x={PADDING.left - 12}
                      y={getY(share) + 4}
                      textAnchor="end"
                    >{`${share * 100}%`}</ChartLabel>
                  </G>
                ))}
                {allWeeks
                  .filter(({ index }) => index % 2 === 1)
                  .map(({ index, label }) => (
                    <ChartLabel key={index} x={getX(index)} y={HEIGHT - 5} textAnchor="middle">
                      {label}
                    </ChartLabel>
                  ))}
                {points.length > 1 && (
                  <Polyline
                    points={points.flatMap((point) => [getX(point.index), getY(shareRight(point))]).join(" ")}
                    fill="none"
                    stroke={color}
                    strokeWidth={3}
                    strokeLinejoin="round"
                  />
                )}
                {points.map((point) => (
                  <Circle
                    key={point.index}
                    cx={getX(point.index)}
                    cy={getY(shareRight(point))}
                    r={5}
                    fill={panel}
                    stroke={color}
                    strokeWidth={3}
                  />
                ))}
              </>
            );
          }}
        </ChartCanvas>
        <AppText type="small" soft>
          {summary}
        </AppText>
      </Panel>
    </TitledGroup>
  );
}
