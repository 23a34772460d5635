import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { RichText } from "@/catalog/rich-text";
import { AppText } from "@/components/AppText";
import { space, typeScale, usePalette } from "@/theme";
import { RichBlock } from "./RichBlocks";
import { useFontScale } from "./use-font-scale";
import { VerseLine } from "./VerseLine";

const NUMBERED_LINE_STEP = 5;

const countParagraphs = (blocks: RichText) => blocks.filter((block) => block.kind === "paragraph").length;

const countVerseLines = (blocks: RichText) =>
  blocks.reduce((sum, block) => sum + (block.kind === "stanza" ? block.lines.length : 0), 0);

interface GutterRowProps {
  unit: "Paragraph" | "Line";
  number?: number;
  children: ReactNode;
}

function GutterRow({ unit, number, children }: GutterRowProps) {
  const palette = usePalette();
  const width = space.lg * useFontScale("caption");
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
          style={[styles.number, { width }]}
        >
          {number}
        </AppText>
      )}
      <View style={styles.text}>{children}</View>
    </View>
  );
}

export const PassageText = memo(function PassageText({ title, body }: { title: string; body: RichText }) {
  const isPoem = countVerseLines(body) > 0;
  return (
    <View style={styles.passage}>
      <AppText type="heading" role="heading">
        {title}
      </AppText>
      {body.map((block, index) => {
        const before = body.slice(0, index);
        if (block.kind !== "stanza") {
          const number = block.kind === "paragraph" && !isPoem ? countParagraphs(before) + 1 : undefined;
          return (
            <GutterRow key={index} unit="Paragraph" number={number}>
              <RichBlock block={block} type="passage" />
            </GutterRow>
          );
        }
        const firstLine = countVerseLines(before) + 1;
        return (
          <View key={index}>
            {block.lines.map((spans, offset) => {
              const line = firstLine + offset;
              return (
                <GutterRow key={line} unit="Line" number={line % NUMBERED_LINE_STEP === 0 ? line : undefined}>
                  <VerseLine spans={spans} type="passage" />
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
  number: { lineHeight: typeScale.passage.lineHeight, textAlign: "right" },
  text: { flex: 1 },
});
