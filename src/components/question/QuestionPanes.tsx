import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { MIN_TABLET_WIDTH, space, useBreakpoints, usePalette } from "@/theme";
import { PassagePane } from "./PassagePane";

interface QuestionPanesProps {
  attemptId: string;
  passageId: string | null;
  children: ReactNode;
  /** Directly below the question, and kept in view when the question scrolls. */
  hint?: ReactNode;
  /** Comes after the question, outside its scroll area. */
  dock?: ReactNode;
  /** Window width used by sibling panes. */
  reservedWidth?: number;
  scrollRef?: Ref<ScrollView>;
}

/** The same tree at every width, so that rotating the device remounts neither the passage nor the pad. */
export function QuestionPanes({
  attemptId,
  passageId,
  children,
  hint,
  dock,
  reservedWidth = 0,
  scrollRef,
}: QuestionPanesProps) {
  const isSideBySide = useBreakpoints().width - reservedWidth >= MIN_TABLET_WIDTH;
  const { line } = usePalette();
  return (
    <View style={[styles.panes, isSideBySide && styles.sideBySide, { borderColor: line }]}>
      {!!passageId && (
        <PassagePane
          key={passageId}
          attemptId={attemptId}
          passageId={passageId}
          isSideBySide={isSideBySide}
        />
      )}
      <View role="region" aria-label="Question" style={styles.question}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {hint}
      </View>
      {dock}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, borderTopWidth: 1, overflow: "hidden" },
  sideBySide: { flexDirection: "row" },
  scroller: { flexGrow: 0 },
  question: { flex: 1 },
  content: {
    width: "100%",
    maxWidth: 960,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    gap: space.md,
  },
});
