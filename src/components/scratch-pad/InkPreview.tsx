import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { keepWithin, inkBounds, PAGE } from "@/rules/ink";
import { salvageInk } from "@/rules/ink-codec";
import { corner, space, usePalette } from "@/theme";
import { GridPage } from "./GridPage";
import { InkLayer } from "./InkLayer";

const MIN_HEIGHT = 120;

/** Saved ink, read-only: the page's full width, and only as much of its height as was used. */
export function InkPreview({ ink }: { ink: string }) {
  const { paper, line } = usePalette();
  const { strokes, damage } = useMemo(() => salvageInk(ink), [ink]);
  const [scale, setScale] = useState(0);
  const used = inkBounds(strokes) ?? { top: 0, bottom: 0 };
  const height = Math.max(
    MIN_HEIGHT,
    Math.min((used.bottom - used.top) * scale + 2 * space.md, PAGE.height * scale),
  );
  const span = scale > 0 ? height / scale : 0;
  const top = keepWithin((used.top + used.bottom - span) / 2, 0, PAGE.height - span);
  return (
    // The padding keeps ink at the page's very edge clear of the rounded corners.
    <View style={[styles.frame, { backgroundColor: paper, borderColor: line }]}>
      <View
        accessible
        role="img"
        aria-label="Your working"
        style={{ height }}
        onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / PAGE.width)}
      >
        <GridPage top={top} scale={scale}>
          <InkLayer strokes={strokes} scale={scale} />
        </GridPage>
      </View>
      {damage !== null && (
        <AppText type="small" soft center>
          Some of this drawing can’t be shown.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", padding: space.sm, borderWidth: 2, borderRadius: corner.lg, overflow: "hidden" },
});
