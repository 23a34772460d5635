import { Pressable, StyleSheet } from "react-native";
import { corner, TOUCH_TARGET, usePalette } from "@/theme";
import { Icon, type IconName } from "./Icon";

export function IconButton({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  const { well, line, inkSoft } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, { backgroundColor: pressed ? line : well }]}
    >
      <Icon name={icon} size={22} color={inkSoft} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corner.md,
    alignItems: "center",
    justifyContent: "center",
  },
});
