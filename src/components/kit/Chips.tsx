import { Pressable, ScrollView, StyleSheet } from "react-native";
import { corner, TOUCH_TARGET, usePalette, type ToneName } from "@/theme";
import { AppText } from "../AppText";
import { Row } from "./Stacks";

export interface ChipOption<Value> {
  value: Value;
  label: string;
  tone?: ToneName;
}

interface ChipsProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
  onChange(value: NoInfer<Value>): void;
}

/** A single-select row. */
export function Chips<Value extends string | number | null>({
  label,
  options,
  value,
  wrap,
  onChange,
}: ChipsProps<Value>) {
  const palette = usePalette();
  const row = (
    <Row wrap={wrap} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = palette.tones[option.tone ?? "brand"];
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.chip,
              {
                backgroundColor: isSelected || pressed ? tone.wash : palette.panel,
                borderColor: isSelected ? tone.edge : palette.line,
              },
            ]}
          >
            <AppText type="label" color={isSelected ? tone.text : palette.inkSoft}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </Row>
  );
  if (wrap) return row;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chip: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: corner.pill,
  },
});
