import { StyleSheet, View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";
import { ChartCanvas } from "@/components/charts/ChartCanvas";
import { AppText, Column, Panel, Row, TitledGroup } from "@/components/kit";
import { formatCount } from "@/lib/format-text";
import { CHART_WEEK_COUNT, type StudyProgress } from "@/study/progress";
import { usePalette } from "@/theme";

const RING_SIZE = 84;
const RING_RADIUS = 36;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

const DAYS_PER_ROW = 14;
const CELL_HEIGHT = 22;
const CELL_GAP = 4;
/** A day with this many questions is drawn at full opacity. */
const FULL_DAY_QUESTION_COUNT = 20;

function AdherenceRing({ share }: { share: number }) {
  const { well, tones } = usePalette();
  const center = RING_SIZE / 2;
  const ring = { cx: center, cy: center, r: RING_RADIUS, fill: "none", strokeWidth: 10 };
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={RING_SIZE} height={RING_SIZE}>
        <Circle {...ring} stroke={well} />
        {share > 0 && (
          <Circle
            {...ring}
            stroke={tones.brand.fill}
            strokeLinecap="round"
            strokeDasharray={[share * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText type="strong" allowFontScaling={false} style={styles.percentage}>
        {Math.round(100 * share)}%
      </AppText>
    </View>
  );
}

export function AdherencePanel({
  adherence: { done, due },
  dailyCounts,
}: Pick<StudyProgress, "adherence" | "dailyCounts">) {
  const { well, tones } = usePalette();
  const activeDayCount = dailyCounts.filter((count) => count > 0).length;
  const summary = `You practiced on ${formatCount(activeDayCount, "day")} in the last ${CHART_WEEK_COUNT} weeks.`;
  return (
    <TitledGroup title="Sticking to the plan">
      <Panel label="Plan adherence">
        <Row gap="lg">
          <AdherenceRing share={due > 0 ? done / due : 0} />
          <Column grow>
            <AppText type="strong">
              {done} of {formatCount(due, "task")} done
            </AppText>
            <AppText type="small" soft>
              Up to the end of this week
            </AppText>
          </Column>
        </Row>
        <ChartCanvas
          summary={summary}
          height={Math.ceil(dailyCounts.length / DAYS_PER_ROW) * CELL_HEIGHT - CELL_GAP}
        >
          {(width) => {
            const cellWidth = (width + CELL_GAP) / DAYS_PER_ROW;
            return dailyCounts.map((count, index) => (
              <Rect
                key={index}
                x={(index % DAYS_PER_ROW) * cellWidth}
                y={Math.floor(index / DAYS_PER_ROW) * CELL_HEIGHT}
                width={cellWidth - CELL_GAP}
                height={CELL_HEIGHT - CELL_GAP}
                rx={5}
                fill={count > 0 ? tones.brand.fill : well}
                opacity={count > 0 ? 0.4 + 0.6 * Math.min(1, count / FULL_DAY_QUESTION_COUNT) : 1}
              />
            ));
          }}
        </ChartCanvas>
        <AppText type="small" soft>
          {summary} The last square is today.
        </AppText>
      </Panel>
    </TitledGroup>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  percentage: { position: "absolute" },
});
