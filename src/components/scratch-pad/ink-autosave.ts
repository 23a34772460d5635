import { AppState } from "react-native";
import { sameStrokes } from "@/rules/ink";
import { encodeInk } from "@/rules/ink-codec";
import type { InkEditor } from "./ink-editor";

/** Under two seconds, so that a late timer still saves within them. */
const SAVE_DELAY_MS = 1800;

/** Calls `onSave` with changed ink on a timer, on leaving the foreground, on `flush` and on `stop`. */
export function startInkAutosave(editor: InkEditor, onSave: (ink: string | null) => void) {
  let savedStrokes = editor.currentStrokes();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    const strokes = editor.currentStrokes();
    if (sameStrokes(strokes, savedStrokes)) return;
    savedStrokes = strokes;
    onSave(strokes.length > 0 ? encodeInk(strokes) : null);
  }

  const unsubscribe = editor.store.subscribe(() => {
    timer ??= setTimeout(flush, SAVE_DELAY_MS);
  });
  const appState = AppState.addEventListener("change", (state) => {
    if (state !== "active") flush();
  });

  return {
    flush,
    stop() {
      unsubscribe();
      appState.remove();
      flush();
    },
  };
}
