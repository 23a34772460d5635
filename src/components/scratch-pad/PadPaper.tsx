import { memo, useState } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { corner, space, TOUCH_TARGET, usePalette } from "@/theme";
import { ContactTracker } from "./contact-tracker";
import { GridPage } from "./GridPage";
import type { InkEditor } from "./ink-editor";
import { InkLayer, STROKES_PER_PATH } from "./InkLayer";
import { padGesture } from "./pad-gesture";
import type { PageWindow } from "./page-window";
import { PageRail } from "./PageRail";

interface EditorProps {
  editor: InkEditor;
}

export const PadPaper = memo(function PadPaper({ editor, page }: EditorProps & { page: PageWindow }) {
  const { paper } = usePalette();
  const [tracker] = useState(() => new ContactTracker(editor, page));
  const [gesture] = useState(() => padGesture(tracker));

  function resizePage({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // The pad has moved under the pointer, so continuing the stroke would draw a line to its new position.
    tracker.end();
    page.resize(layout.width, layout.height);
  }

  return (
    <View style={styles.paper}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Scratch pad"
          style={[styles.paper, { backgroundColor: paper }]}
          onLayout={resizePage}
        >
          <InkedPage editor={editor} page={page} />
        </View>
      </GestureDetector>
      <PageRail page={page} />
      <FullPageNotice editor={editor} />
    </View>
  );
});

/** The newest strokes have a layer of their own, so that lifting the pen seldom redraws the older ones. */
function InkedPage({ editor, page }: EditorProps & { page: PageWindow }) {
  const { top, scale } = useStore(page.store);
  const strokes = useStore(editor.store, (state) => state.strokes);
  const olderCount = strokes.length - (strokes.length % STROKES_PER_PATH);
  return (
    <GridPage top={top} scale={scale}>
      <InkLayer strokes={strokes.slice(0, olderCount)} scale={scale} />
      <InkLayer strokes={strokes.slice(olderCount)} scale={scale} />
      <LiveStroke editor={editor} scale={scale} />
    </GridPage>
  );
}

/** All that renders when the pen moves. */
function LiveStroke({ editor, scale }: EditorProps & { scale: number }) {
  const trail = useStore(editor.store, (state) => state.trail);
  const tip = useStore(editor.store, (state) => state.tip);
  if (!tip) return null;
  return (
    <>
      <InkLayer strokes={trail} scale={scale} />
      <InkLayer strokes={[tip]} scale={scale} />
    </>
  );
}

function FullPageNotice({ editor }: EditorProps) {
  const { notice } = usePalette().tones;
  const isFull = useStore(editor.store, (state) => state.isFull);
  if (!isFull) return null;
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: notice.wash }]}>
      <AppText type="label" color={notice.text} center>
        This page is full. Erase a little to make room.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, overflow: "hidden" },
  notice: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    right: TOUCH_TARGET,
    padding: space.sm,
    borderRadius: corner.md,
    pointerEvents: "none",
  },
});
