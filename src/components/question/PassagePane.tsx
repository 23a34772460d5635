import { memo, useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useCatalog } from "@/hooks/services";
import { space, usePalette } from "@/theme";
import { AppText, Icon } from "../kit";
import { Pager, usePageFocusProps } from "../Pager";
import { PassageText } from "../rich-text/PassageText";
import { useHighlights } from "./use-highlights";

const PassagePage = memo(function PassagePage({
  attemptId,
  passageId,
}: {
  attemptId: string;
  passageId: string;
}) {
  const passage = useCatalog().passage(passageId);
  const { highlightedIndexes, toggleHighlight } = useHighlights(attemptId, passageId);
  return (
    <ScrollView
      tabIndex={usePageFocusProps().tabIndex}
      persistentScrollbar
      contentContainerStyle={styles.text}
    >
      {passage && (
        <PassageText {...passage} highlightedIndexes={highlightedIndexes} onPressSegment={toggleHighlight} />
      )}
      <AppText type="caption" soft center>
        Tap a sentence to highlight it.
      </AppText>
    </ScrollView>
  );
});

interface PassagePaneProps {
  attemptId: string;
  passageId: string;
  nextPassageId?: string | null;
  isSideBySide: boolean;
}

/** Left of the question on a tablet, above it on a phone. A passage keeps its scroll offset between its questions. */
export const PassagePane = memo(function PassagePane({
  attemptId,
  passageId,
  nextPassageId,
  isSideBySide,
}: PassagePaneProps) {
  const { panel, line, tones } = usePalette();
  const [expandedPassageId, setExpandedPassageId] = useState<string | null>(null);
  const expanded = expandedPassageId === passageId;
  const size = isSideBySide ? styles.beside : expanded ? styles.expanded : styles.above;
  return (
    <View role="region" aria-label="Passage" style={[size, { backgroundColor: panel, borderColor: line }]}>
      <Pager
        currentKey={passageId}
        nextKey={nextPassageId}
        renderPage={(id) => <PassagePage attemptId={attemptId} passageId={id} />}
      />
      {!isSideBySide && (
        <Pressable
          role="button"
          aria-expanded={expanded}
          hitSlop={{ top: 12 }}
          onPress={() => setExpandedPassageId(expanded ? null : passageId)}
          style={({ pressed }) => [styles.handle, { backgroundColor: pressed ? line : tones.reading.wash }]}
        >
          <AppText type="caption" color={tones.reading.text}>
            {expanded ? "Shrink passage" : "Expand passage"}
          </AppText>
          <Icon name={expanded ? "chevron-up" : "chevron-down"} size={14} color={tones.reading.text} />
        </Pressable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  beside: { flex: 1.1, borderRightWidth: 1 },
  above: { height: "40%" },
  expanded: { height: "80%", flexShrink: 1 },
  text: { padding: space.lg, gap: space.lg },
  handle: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
});
