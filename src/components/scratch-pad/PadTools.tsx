import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";
import { PEN_NAMES, type PenName } from "@/rules/ink";
import { corner, usePalette } from "@/theme";
import type { InkEditor } from "./ink-editor";
import { PadButton } from "./PadButton";

/** The plain pen is dark on light paper and light on dark paper, so its name gives no color. */
const PEN_LABELS: Record<PenName, string> = { plain: "Plain pen", blue: "Blue pen", red: "Red pen" };
const ICON_SIZE = 22;
const ERASER_ICON = "M21 20.5H8L2.5 15 14 3.5l7.5 7.5-9.5 9.5M7.5 10l7.5 7.5";

export const PadTools = memo(function PadTools({ editor }: { editor: InkEditor }) {
  const { pens, inkSoft } = usePalette();
  const tool = useStore(editor.store, (state) => state.tool);
  const canUndo = useStore(editor.store, (state) => state.history.length > 0);
  const hasInk = useStore(editor.store, (state) => state.strokes.length > 0);
  return (
    <>
      <View role="radiogroup" aria-label="Drawing tools" style={styles.tools}>
        {PEN_NAMES.map((pen, index) => (
          <PadButton
            key={pen}
            label={PEN_LABELS[pen]}
            selected={tool === pen}
            onPress={() => editor.selectTool(pen)}
          >
            <View style={[styles.swatch, { backgroundColor: pens[index] }]} />
          </PadButton>
        ))}
        <PadButton label="Eraser" selected={tool === "eraser"} onPress={() => editor.selectTool("eraser")}>
          <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 24 24">
            <Path
              d={ERASER_ICON}
              fill="none"
              stroke={inkSoft}
              strokeWidth={1.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </PadButton>
      </View>
      <PadButton label="Undo" disabled={!canUndo} onPress={() => editor.undo()}>
        <Ionicons name="arrow-undo-outline" size={ICON_SIZE} color={inkSoft} />
      </PadButton>
      <PadButton label="Clear pad" disabled={!hasInk} onPress={() => editor.clear()}>
        <Ionicons name="trash-outline" size={ICON_SIZE} color={inkSoft} />
      </PadButton>
    </>
  );
});

const styles = StyleSheet.create({
  tools: { flexGrow: 1, flexDirection: "row" },
  swatch: { width: 20, height: 20, borderRadius: corner.pill },
});
