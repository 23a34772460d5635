import { StyleSheet, Text, type TextProps } from "react-native";
import { typeScale, usePalette, type TypeRole } from "@/theme";

interface AppTextProps extends TextProps {
  type?: TypeRole;
  color?: string;
  soft?: boolean;
  center?: boolean;
}

export function AppText({ type = "body", color, soft, center, style, ...rest }: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={typeScale[type].fontSize >= 24 ? 1.3 : 2}
      style={[
        styles[type],
        { color: color ?? (soft ? palette.inkSoft : palette.ink) },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, center: { textAlign: "center" } });
