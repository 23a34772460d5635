import { useCallback, useEffect, useLayoutEffect, useRef } from "react";
import { AppState } from "react-native";
import { sameStrokes } from "@/rules/ink";
import { encodeInk } from "@/rules/ink-codec";
import type { InkEditor } from "./ink-editor";

/** Leaves a late timer room to keep the promise of a save every two seconds. */
const SAVE_DELAY_MS = 1800;

/** Saves changed ink on a timer, on leaving the foreground and on unmount. Returns a way to save now. */
export function useInkSaving(editor: InkEditor, onSave: (ink: string | null) => void): () => void {
  const saved = useRef(editor.store.getInitialState().strokes);
  const latestOnSave = useRef(onSave);
  useLayoutEffect(() => {
    latestOnSave.current = onSave;
  });

  const flush = useCallback(() => {
    const strokes = editor.currentStrokes();
    if (sameStrokes(strokes, saved.current)) return;
    saved.current = strokes;
    latestOnSave.current(strokes.length > 0 ? encodeInk(strokes) : null);
  }, [editor]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = editor.store.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        flush();
      }, SAVE_DELAY_MS);
    });
    const appState = AppState.addEventListener("change", (state) => {
      if (state !== "active") flush();
    });
    return () => {
      unsubscribe();
      appState.remove();
      clearTimeout(timer);
      flush();
    };
  }, [editor, flush]);

  return flush;
}
