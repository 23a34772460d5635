import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, space, usePalette, type ToneName } from "@/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stacks";
import { useAnnouncement } from "./use-announcement";

interface CalloutProps {
  title?: string;
  text?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Read out when it appears. */
  announce?: boolean;
  children?: ReactNode;
}

export function Callout({
  title,
  text,
  icon = "information-circle",
  tone = "brand",
  announce,
  children,
}: CalloutProps) {
  const colors = usePalette().tones[tone];
  useAnnouncement(announce ? [title, text].filter(Boolean).join(". ") : null);
  return (
    <View role={announce ? "alert" : undefined} style={[styles.callout, { backgroundColor: colors.wash }]}>
      <Icon name={icon} color={colors.text} />
      <Column grow gap="xs">
        {!!title && (
          <AppText type="label" color={colors.text}>
            {title}
          </AppText>
        )}
        {!!text && <AppText type="small">{text}</AppText>}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.lg,
  },
});
