import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { corner, largestFontScale, space, typeScale, usePalette, useTextScale } from "@/theme";

/** `label` is both the accessible name and the placeholder. */
export function TextField({ label, style, ...rest }: TextInputProps & { label: string }) {
  const { ink, inkFaint, panel, control } = usePalette();
  const scale = useTextScale("passage");
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={inkFaint}
      maxFontSizeMultiplier={largestFontScale("passage") / scale}
      style={[
        styles.field,
        {
          color: ink,
          backgroundColor: panel,
          borderColor: control,
          fontSize: typeScale.passage.fontSize * scale,
        },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    padding: space.md,
    borderWidth: 2,
    borderRadius: corner.lg,
    fontFamily: typeScale.passage.fontFamily,
  },
});
