import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { inkBounds, PEN_NAMES, sameStrokes, type PenName, type Stroke } from "@/rules/ink";
import { usePalette } from "@/theme";
import { strokePath } from "./stroke-path";

export const STROKES_PER_PATH = 32;

interface Run {
  color: PenName;
  strokes: Stroke[];
}

/** Neighboring strokes of one pen share a path, which keeps later ink on top. */
function splitIntoRuns(strokes: readonly Stroke[]): Run[] {
  const runs: Run[] = [];
  strokes.forEach((stroke, index) => {
    const run = runs.at(-1);
    if (run?.color === stroke.color && index % STROKES_PER_PATH !== 0) run.strokes.push(stroke);
    else runs.push({ color: stroke.color, strokes: [stroke] });
  });
  return runs;
}

const RunPath = memo(
  function RunPath({ color, strokes }: Run) {
    const { pens } = usePalette();
    return <Path d={strokes.map(strokePath).join("")} fill={pens[PEN_NAMES.indexOf(color)]} />;
  },
  (before, after) => sameStrokes(before.strokes, after.strokes),
);

interface InkLayerProps {
  strokes: readonly Stroke[];
  scale: number;
}

/** Strokes at their place on the page. A phone redraws an Svg whole, so each is only as large as its ink. */
export const InkLayer = memo(
  function InkLayer({ strokes, scale }: InkLayerProps) {
    const bounds = scale > 0 ? inkBounds(strokes) : null;
    if (!bounds) return null;
    const left = Math.floor(bounds.left * scale);
    const top = Math.floor(bounds.top * scale);
    const width = Math.ceil(bounds.right * scale) - left;
    const height = Math.ceil(bounds.bottom * scale) - top;
    const viewBox = [left, top, width, height].map((length) => length / scale).join(" ");
    return (
      <View style={[styles.layer, { left, top, width, height }]}>
        <Svg width={width} height={height} viewBox={viewBox}>
          {splitIntoRuns(strokes).map((run, index) => (
            <RunPath key={index} {...run} />
          ))}
        </Svg>
      </View>
    );
  },
  (before, after) => before.scale === after.scale && sameStrokes(before.strokes, after.strokes),
);

const styles = StyleSheet.create({ layer: { position: "absolute" } });
