import { StyleSheet, View } from "react-native";
import { corner, space, usePalette, type ToneName } from "@/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "./Icon";

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: ToneName | "banner";
}

export function Tag({ label, icon, tone }: TagProps) {
  const palette = usePalette();
  const { wash, text } =
    tone === "banner"
      ? { wash: palette.bannerGlaze, text: palette.onBanner }
      : tone
        ? palette.tones[tone]
        : { wash: palette.well, text: palette.inkSoft };
  return (
    <View style={[styles.tag, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText type="caption" color={text}>
        {label}
      </AppText>
    </View>
  );
}

export const LockTag = () => <Tag label="Pass" icon="lock-closed" tone="notice" />;

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    borderRadius: corner.pill,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
});
