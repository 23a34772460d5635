import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { PAGE } from "@/rules/ink";
import { corner, usePalette } from "@/theme";
import { PadButton } from "./PadButton";
import type { PageWindow } from "./page-window";

/** A step leaves some of the last view in sight. */
const STEP_SHARE = 0.6;

/** Shows which part of the page is in view, with buttons to move for those who don't drag with two fingers. */
export function PageRail({ page }: { page: PageWindow }) {
  const { inkSoft, control } = usePalette();
  const { top, span, scale } = useStore(page.store);
  if (span >= PAGE.height) return null;
  const height = span * scale;
  const thumb = { top: (top / PAGE.height) * height, height: (span / PAGE.height) * height };
  return (
    <View style={styles.rail}>
      <PadButton
        label="Move up the page"
        disabled={top <= 0}
        onPress={() => page.moveBy(-height * STEP_SHARE)}
      >
        <Ionicons name="chevron-up-circle-outline" size={26} color={inkSoft} />
      </PadButton>
      <PadButton
        label="Move down the page"
        disabled={top >= PAGE.height - span}
        onPress={() => page.moveBy(height * STEP_SHARE)}
      >
        <Ionicons name="chevron-down-circle-outline" size={26} color={inkSoft} />
      </PadButton>
      <View style={[styles.thumb, thumb, { backgroundColor: control }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  thumb: { position: "absolute", right: 2, width: 3, borderRadius: corner.pill, pointerEvents: "none" },
});
