import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, space, usePalette, type ToneName } from "@/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stacks";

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
  return (
    <View
      role={announce ? "alert" : undefined}
      aria-live={announce ? "polite" : undefined}
      style={[styles.callout, { backgroundColor: colors.wash }]}
    >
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
