import { StyleSheet } from "react-native";

type ColorStyle = Partial<Record<"color" | "backgroundColor" | "borderColor" | "borderBottomColor", string>>;

const stylesByKey = new Map<string, ColorStyle>();

/** One style sheet entry per combination of palette colors, for components that render on every tap. */
export function getColorStyle(colors: ColorStyle): ColorStyle {
  const key = `${colors.color} ${colors.backgroundColor} ${colors.borderColor} ${colors.borderBottomColor}`;
  const style = stylesByKey.get(key) ?? StyleSheet.create({ colors }).colors;
  stylesByKey.set(key, style);
  return style;
}
