import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Block, RichText, Span } from "@/catalog/rich-text";
import { FigureView } from "@/components/figures/FigureView";
import { corner, space, usePalette, type TypeRole } from "@/theme";
import { RichTable } from "./RichTable";
import { SpanLine } from "./SpanLine";
import { VerseLine } from "./VerseLine";

function TipCallout({ spans, type }: { spans: Span[]; type: TypeRole }) {
  const { brand } = usePalette().tones;
  return (
    <View style={[styles.tip, { backgroundColor: brand.wash }]}>
      <Ionicons name="bulb" size={22} color={brand.text} role="img" aria-label="Tip" />
      <View style={styles.rest}>
        <SpanLine spans={spans} type={type} />
      </View>
    </View>
  );
}

function RichBlock({ block, type }: { block: Block; type: TypeRole }) {
  switch (block.kind) {
    case "paragraph":
      return <SpanLine spans={block.spans} type={type} />;
    case "heading":
      return (
        <View accessible role="heading" style={styles.heading}>
          <SpanLine spans={block.spans} type="heading" />
        </View>
      );
    case "tip":
      return <TipCallout spans={block.spans} type={type} />;
    case "stanza":
      return (
        <View>
          {block.lines.map((spans, index) => (
            <VerseLine key={index} spans={spans} type={type} />
          ))}
        </View>
      );
    case "list":
      return (
        <View role="list" style={styles.list}>
          {block.items.map((spans, index) => (
            <View key={index} role="listitem">
              <SpanLine spans={spans} type={type} marker={block.ordered ? `${index + 1}.` : "•"} />
            </View>
          ))}
        </View>
      );
    case "table":
      return <RichTable rows={block.rows} />;
    case "figure":
      return <FigureView figure={block.figure} />;
  }
}

export const RichBlocks = memo(function RichBlocks({
  blocks,
  type = "body",
}: {
  blocks: RichText;
  type?: TypeRole;
}) {
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <RichBlock key={index} block={block} type={type} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  heading: { marginTop: space.sm },
  tip: { flexDirection: "row", gap: space.sm, padding: space.md, borderRadius: corner.md },
  list: { gap: space.sm },
  rest: { flex: 1 },
});
