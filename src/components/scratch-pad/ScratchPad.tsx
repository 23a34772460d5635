import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { salvageInk } from "@/rules/ink-codec";
import { space, usePalette } from "@/theme";
import { InkEditor } from "./ink-editor";
import { PadPaper } from "./PadPaper";
import { PadTools } from "./PadTools";
import { useInkSaving } from "./use-ink-saving";

export interface ScratchPadHandle {
  /** Calls `onSave` at once if the ink has changed. */
  flush(): void;
}

interface ScratchPadProps {
  /** Read once, on mount: give the pad a new key to show other ink. */
  initialInk: string | null;
  /** Called only when the ink has changed. An empty page is null. */
  onSave: (ink: string | null) => void;
  ref?: Ref<ScratchPadHandle>;
  /** Starts the toolbar row. */
  leading?: ReactNode;
}

export function ScratchPad({ initialInk, onSave, ref, leading }: ScratchPadProps) {
  const { panel, line } = usePalette();
  const [editor] = useState(() => new InkEditor(initialInk ? salvageInk(initialInk).strokes : []));
  const flush = useInkSaving(editor, onSave);
  useImperativeHandle(ref, () => ({ flush }), [flush]);
  return (
    <View style={styles.pad}>
      <View style={[styles.toolbar, { backgroundColor: panel, borderColor: line }]}>
        {leading}
        <PadTools editor={editor} />
      </View>
      <PadPaper editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
  toolbar: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs, borderBottomWidth: 1 },
});
