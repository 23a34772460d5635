import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { corner, TOUCH_TARGET, usePalette } from "@/theme";

interface PadButtonProps {
  label: string;
  /** Given for the tools, of which one is in hand at a time. */
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function PadButton({ label, selected, disabled, onPress, children }: PadButtonProps) {
  const { tones, well } = usePalette();
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        selected && [styles.selected, { backgroundColor: tones.brand.wash, borderColor: tones.brand.fill }],
        pressed && { backgroundColor: well },
        disabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
  },
  selected: { borderWidth: 2 },
  disabled: { opacity: 0.35 },
});
