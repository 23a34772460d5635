import { Pressable, StyleSheet } from "react-native";
import { corner, getColorStyle, raisedEdge, space, TOUCH_TARGET, usePalette, type ToneName } from "@/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "./Icon";

interface RaisedButtonProps {
  label: string;
  onPress(): void;
  tone?: ToneName;
  /** Outlined, for an action that is not the main one. */
  secondary?: boolean;
  icon?: IconName;
  /** Shows the icon alone; the label is still spoken. */
  iconOnly?: boolean;
  compact?: boolean;
  /** For a crowded toolbar: compact, able to shrink, and exempt from font scaling, as system toolbars are. */
  toolbar?: boolean;
  grow?: boolean;
  disabled?: boolean;
}

export function RaisedButton({
  label,
  onPress,
  tone = "brand",
  secondary,
  icon,
  iconOnly,
  compact,
  toolbar,
  grow,
  disabled,
}: RaisedButtonProps) {
  const palette = usePalette();
  const colors = palette.tones[tone];
  const [backgroundColor, borderColor, borderBottomColor, color] = disabled
    ? [palette.well, palette.well, palette.line, palette.inkFaint]
    : secondary
      ? [palette.panel, palette.line, palette.lineEdge, colors.text]
      : [colors.fill, colors.fill, colors.edge, colors.onFill];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        getColorStyle({ backgroundColor, borderColor, borderBottomColor }),
        (compact || toolbar || iconOnly) && styles.compact,
        toolbar && styles.toolbar,
        grow && styles.grow,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      {!iconOnly && (
        <AppText type="button" allowFontScaling={!toolbar} color={color} center style={styles.label}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...raisedEdge,
    minHeight: 52,
    minWidth: TOUCH_TARGET,
    borderRadius: corner.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  compact: { minHeight: 48, paddingHorizontal: space.md },
  toolbar: { flexShrink: 1, minWidth: 84 },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  pressed: { transform: [{ translateY: 2 }] },
});
