import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TABLET_WIDTH, useBreakpoints, usePalette } from "@/theme";
import { PassagePane } from "./PassagePane";

interface QuestionPanesProps {
  attemptId: string;
  passageId: string | null;
  /** Mounted off screen, ready for when it becomes `passageId`. */
  nextPassageId?: string | null;
  children: ReactNode;
  /** Comes after the question, outside its scroll area. */
  dock?: ReactNode;
  /** Window width used by sibling panes. */
  reservedWidth?: number;
}

/** The same tree at every width, so that rotating the device remounts neither the passage nor the pad. */
export function QuestionPanes({
  attemptId,
  passageId,
  nextPassageId,
  children,
  dock,
  reservedWidth = 0,
}: QuestionPanesProps) {
  const isSideBySide = useBreakpoints().width - reservedWidth >= MIN_TABLET_WIDTH;
  const { line } = usePalette();
  return (
    <View style={[styles.panes, isSideBySide && styles.sideBySide, { borderColor: line }]}>
      {!!passageId && (
        <PassagePane
          attemptId={attemptId}
          passageId={passageId}
          nextPassageId={nextPassageId}
          isSideBySide={isSideBySide}
        />
      )}
      <View role="region" aria-label="Question" style={styles.question}>
        {children}
      </View>
      {dock}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, borderTopWidth: 1, overflow: "hidden" },
  sideBySide: { flexDirection: "row" },
  question: { flex: 1 },
});
