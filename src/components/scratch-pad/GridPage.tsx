import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { PAGE } from "@/rules/ink";
import { usePalette } from "@/theme";

const CELL = PAGE.width / 16;

const rules = (length: number, draw: (offset: number) => string) =>
  Array.from({ length: Math.ceil(length / CELL) - 1 }, (_, index) => draw((index + 1) * CELL)).join("");

const GRID =
  rules(PAGE.width, (x) => `M${x} 0V${PAGE.height}`) + rules(PAGE.height, (y) => `M0 ${y}H${PAGE.width}`);

interface GridPageProps {
  /** Where on the page the parent's top edge falls. */
  top: number;
  scale: number;
  children: ReactNode;
}

/** Fills its parent with the page's grid, and lays ink layers over it. */
export function GridPage({ top, scale, children }: GridPageProps) {
  const { paperGrid } = usePalette();
  return (
    <View style={styles.fill}>
      {/* A view box one unit tall fits by width alone, so the grid needn't wait for layout. */}
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${top} ${PAGE.width} 1`}
        preserveAspectRatio="xMinYMin meet"
      >
        <Path d={GRID} stroke={paperGrid} strokeWidth={2.5} fill="none" />
      </Svg>
      <View style={[styles.page, { transform: [{ translateY: -top * scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" },
  page: { position: "absolute", top: 0, left: 0, width: "100%", aspectRatio: PAGE.width / PAGE.height },
});
