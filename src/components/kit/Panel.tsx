import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { corner, raisedEdge, space, usePalette, type ToneName } from "@/theme";

interface PanelProps {
  children: ReactNode;
  /** Colors the raised edge. */
  tone?: ToneName;
  /** Fills the panel with the tone's background tint. */
  tinted?: boolean;
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ children, tone, tinted, label, onPress, style }: PanelProps) {
  const palette = usePalette();
  const colors = tone && palette.tones[tone];
  const colorStyle = {
    backgroundColor: tinted && colors ? colors.wash : palette.panel,
    borderColor: tinted && colors ? colors.wash : palette.line,
    borderBottomColor: colors?.edge ?? palette.lineEdge,
  };
  if (!onPress) {
    return (
      <View role={label ? "group" : undefined} aria-label={label} style={[styles.panel, colorStyle, style]}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.panel, colorStyle, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { ...raisedEdge, borderRadius: corner.xl, padding: space.lg, gap: space.md },
  pressed: { transform: [{ translateY: 2 }] },
});
