import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import type { Block, RichText, Span } from "@/catalog/rich-text";
import { splitSentences } from "@/catalog/sentences";
import { AppText } from "@/components/AppText";
import { space, typeScale, usePalette } from "@/theme";
import { runElements } from "./run-elements";
import { typesetRuns } from "./typeset";
import { useFontScale } from "./use-font-scale";
import { VerseLine } from "./VerseLine";

const NUMBERED_LINE_STEP = 5;

interface GutterRowProps {
  unit: "Paragraph" | "Line";
  number?: number;
  children: ReactNode;
}

function GutterRow({ unit, number, children }: GutterRowProps) {
  const palette = usePalette();
  const width = space.lg * useFontScale("caption");
  const paddingTop =
    ((typeScale.passage.lineHeight - typeScale.caption.lineHeight) / 2) * useFontScale("passage");
  return (
    <View style={styles.row}>
      {number === undefined ? (
        <View style={{ width }} />
      ) : (
        <AppText
          type="caption"
          color={palette.inkFaint}
          role="group"
          aria-label={`${unit} ${number}`}
          style={[styles.number, { width, paddingTop }]}
        >
          {number}
        </AppText>
      )}
      <View style={styles.text}>{children}</View>
    </View>
  );
}

/** The units that can be highlighted: a paragraph's sentences, or a stanza's lines. */
function getSegments(block: Block): Span[][] {
  if (block.kind === "stanza") return block.lines;
  return block.kind === "paragraph" ? splitSentences(block.spans) : [];
}

interface PassageTextProps {
  title: string;
  body: RichText;
  /** Segment indexes, counted across the whole passage. */
  highlightedIndexes?: readonly number[];
  onPressSegment?: (index: number) => void;
}

export const PassageText = memo(function PassageText({
  title,
  body,
  highlightedIndexes,
  onPressSegment,
}: PassageTextProps) {
  const { highlight } = usePalette();
  const segmentsByBlock = body.map(getSegments);
  const getSegmentProps = (index: number) => ({
    style: highlightedIndexes?.includes(index) && { backgroundColor: highlight },
    onPress: onPressSegment && (() => onPressSegment(index)),
  });
  return (
    <View style={styles.passage}>
      <AppText type="heading" role="heading">
        {title}
      </AppText>
      {segmentsByBlock.map((segments, blockIndex) => {
        const firstIndex = segmentsByBlock.slice(0, blockIndex).flat().length;
        if (body[blockIndex]?.kind !== "stanza") {
          return (
            <GutterRow key={blockIndex} unit="Paragraph" number={blockIndex + 1}>
              <AppText type="passage">
                {segments.map((spans, offset) => (
                  <Text key={offset} suppressHighlighting {...getSegmentProps(firstIndex + offset)}>
                    {runElements(typesetRuns(spans))}
                  </Text>
                ))}
              </AppText>
            </GutterRow>
          );
        }
        return (
          <View key={blockIndex}>
            {segments.map((spans, offset) => {
              const lineNumber = firstIndex + offset + 1;
              return (
                <GutterRow
                  key={offset}
                  unit="Line"
                  number={lineNumber % NUMBERED_LINE_STEP === 0 ? lineNumber : undefined}
                >
                  <Pressable accessible={false} tabIndex={-1} {...getSegmentProps(firstIndex + offset)}>
                    <VerseLine spans={spans} type="passage" />
                  </Pressable>
                </GutterRow>
              );
            })}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  passage: { gap: space.lg },
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  number: { textAlign: "right" },
  text: { flex: 1 },
});
