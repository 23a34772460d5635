import { StyleSheet, Text, type TextProps } from "react-native";
import { getColorStyle, largestFontScale, typeScale, usePalette, useTextScale, type TypeRole } from "@/theme";

interface AppTextProps extends TextProps {
  type?: TypeRole;
  color?: string;
  soft?: boolean;
  center?: boolean;
}

export function AppText({ type = "body", color, soft, center, style, ...rest }: AppTextProps) {
  const palette = usePalette();
  const scale = useTextScale(type);
  const { fontSize, lineHeight } = typeScale[type];
  const isScaled = scale !== 1 && rest.allowFontScaling !== false;
  return (
    <Text
      maxFontSizeMultiplier={largestFontScale(type) / scale}
      style={[
        styles[type],
        getColorStyle({ color: color ?? (soft ? palette.inkSoft : palette.ink) }),
        isScaled && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, center: { textAlign: "center" } });
