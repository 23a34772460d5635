import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "@/theme";
import { usePageFocusProps } from "../Pager";

/** No taller than its content, so that a sibling after it sits directly below the question and stays in view. */
export function QuestionScrollView({ ref, children }: { ref: Ref<ScrollView>; children: ReactNode }) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={usePageFocusProps().tabIndex}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: {
    width: "100%",
    maxWidth: 960,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    gap: space.md,
  },
});
