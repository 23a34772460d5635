import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { SectionKind } from "@/rules/exam";
import { corner, usePalette, type ToneName } from "@/theme";
import { useFontScale } from "../rich-text/use-font-scale";

export type IconName = ComponentProps<typeof Ionicons>["name"];

export const SECTION_ICONS: Record<SectionKind, IconName> = {
  quant: "calculator",
  reading: "book",
  verbal: "chatbubbles",
};

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const { inkFaint } = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? inkFaint} />;
});

export function IconTile({
  name,
  tone = "brand",
  size = 44,
}: {
  name: IconName;
  tone?: ToneName;
  size?: number;
}) {
  const { wash, text } = usePalette().tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: wash }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

/** The window width, divided by the font scale, below which a row needs its whole width for text. */
const MIN_SCALED_WIDTH_FOR_ROW_ICON = 280;

/** The icon at the start of a row. It is omitted on a narrow window with large text. */
export function RowIcon(props: ComponentProps<typeof IconTile>) {
  const scaledWidth = useWindowDimensions().width / useFontScale("strong");
  return scaledWidth >= MIN_SCALED_WIDTH_FOR_ROW_ICON && <IconTile {...props} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: corner.md, alignItems: "center", justifyContent: "center" },
});
