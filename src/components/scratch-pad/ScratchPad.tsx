import {
  memo,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, View } from "react-native";
import { inkBounds } from "@/rules/ink";
import { salvageInk } from "@/rules/ink-codec";
import { space, usePalette } from "@/theme";
import { startInkAutosave } from "./ink-autosave";
import { InkEditor } from "./ink-editor";
import { PadPaper } from "./PadPaper";
import { PadTools } from "./PadTools";
import { PageWindow } from "./page-window";

export interface ScratchPadHandle {
  /** Calls `onSave` at once if the ink has changed. */
  flush(): void;
}

interface ScratchPadProps {
  /** A change saves the current page and opens another, without remounting the pad. */
  pageId: string;
  /** Read when `pageId` changes. */
  initialInk: string | null;
  /** Read when `pageId` changes. Called only when that page's ink has changed; an empty page is null. */
  onSave: (ink: string | null) => void;
  ref?: Ref<ScratchPadHandle>;
  /** Starts the toolbar row. */
  leading?: ReactNode;
}

const PadLayout = memo(function PadLayout({
  editor,
  page,
  leading,
}: {
  editor: InkEditor;
  page: PageWindow;
  leading: ReactNode;
}) {
  const { panel, line } = usePalette();
  return (
    <View style={styles.pad}>
      <View style={[styles.toolbar, { backgroundColor: panel, borderColor: line }]}>
        {leading}
        <PadTools editor={editor} />
      </View>
      <PadPaper editor={editor} page={page} />
    </View>
  );
});

export function ScratchPad({ pageId, initialInk, onSave, ref, leading }: ScratchPadProps) {
  const [editor] = useState(() => new InkEditor());
  const [page] = useState(() => new PageWindow());
  const autosaveRef = useRef<ScratchPadHandle>(null);

  const openPage = useEffectEvent(() => {
    const strokes = initialInk ? salvageInk(initialInk).strokes : [];
    editor.loadStrokes(strokes);
    page.scrollToInk(inkBounds(strokes)?.top ?? 0);
    return startInkAutosave(editor, onSave);
  });
  useLayoutEffect(() => {
    const autosave = openPage();
    autosaveRef.current = autosave;
    return autosave.stop;
  }, [pageId]);

  useImperativeHandle(ref, () => ({ flush: () => autosaveRef.current?.flush() }), []);
  return <PadLayout editor={editor} page={page} leading={leading} />;
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
  toolbar: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs, borderBottomWidth: 1 },
});
