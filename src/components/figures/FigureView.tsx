import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import type { Figure } from "@/catalog/figure";
import { AppText } from "@/components/AppText";
import { corner, space, usePalette } from "@/theme";
import { grown, sizeOf } from "./boxes";
import { layOutFigure } from "./layouts";
import { boundsOf } from "./marks";
import { MarkView } from "./MarkView";

const SCALE_NOTE = "Not drawn to scale";
/** Room for stroke widths and descenders. */
const BLEED = 3;

export const FigureView = memo(function FigureView({ figure }: { figure: Figure }) {
  const palette = usePalette();
  const marks = useMemo(() => layOutFigure(figure), [figure]);
  const bounds = grown(boundsOf(marks), BLEED);
  const { width, height } = sizeOf(bounds);
  const isToScale = figure.toScale !== false;
  return (
    <View
      accessible
      role="img"
      aria-label={isToScale ? figure.description : `${figure.description} ${SCALE_NOTE}.`}
      // Cut-outs and open dots are painted in the panel color, so the figure brings its own ground.
      style={[styles.ground, { backgroundColor: palette.panel }]}
    >
      <View style={[styles.column, { maxWidth: width }]}>
        <View style={{ aspectRatio: width / height }}>
          <Svg width="100%" height="100%" viewBox={`${bounds.left} ${-bounds.top} ${width} ${height}`}>
            {marks.map((mark, index) => (
              <MarkView key={index} mark={mark} />
            ))}
          </Svg>
        </View>
      </View>
      {!isToScale && (
        <AppText type="caption" soft>
          {SCALE_NOTE}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ground: {
    alignSelf: "stretch",
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  column: { width: "100%" },
});
