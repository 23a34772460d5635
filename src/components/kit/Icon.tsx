import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import type { SectionKind } from "@/rules/exam";
import { corner, usePalette, type ToneName } from "@/theme";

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

const styles = StyleSheet.create({
  tile: { borderRadius: corner.md, alignItems: "center", justifyContent: "center" },
});
