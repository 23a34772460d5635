import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import { useBreakpoints } from "@/theme";

const MIN_TWO_COLUMN_WIDTH = 560;

/** Whether the steps and the working fit side by side, in the width left by the passage and `reservedWidth`. */
export function useTwoColumnExplanation(passageId: string | null | undefined, reservedWidth = 0): boolean {
  return (useBreakpoints().width - reservedWidth) / (passageId ? 2 : 1) >= MIN_TWO_COLUMN_WIDTH;
}

/** A ref for a scroll view that goes back to its top whenever `resetKey` changes. */
export function useScrollReset(resetKey: string | boolean) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return scrollRef;
}
