import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, usePalette } from "@/theme";
import { AppText } from "../AppText";
import { IconButton } from "./IconButton";
import { FadeInView } from "./FadeInView";
import { Column, Row } from "./Stacks";

const MAX_WIDTHS = { narrow: 560, reading: 720, wide: 1120, full: undefined };

interface PageProps {
  title?: string;
  onBack?: () => void;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** Pinned beneath the content. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** "fixed" is for content that does its own scrolling. */
  body?: "scrolling" | "centered" | "fixed";
  children?: ReactNode;
}

export function Page({
  title,
  onBack,
  actions,
  footer,
  width = "reading",
  body = "scrolling",
  children,
}: PageProps) {
  const { page, line } = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const container = [styles.container, { maxWidth: MAX_WIDTHS[width] }];
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: page,
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {(!!title || !!actions || onBack) && (
        <Row style={[container, styles.header]}>
          {onBack && <IconButton icon="arrow-back" label="Go back" onPress={onBack} />}
          {!!title && (
            <AppText
              type={onBack ? "heading" : "title"}
              role="heading"
              style={[styles.fill, onBack && styles.afterBack]}
            >
              {title}
            </AppText>
          )}
          {actions}
        </Row>
      )}
      {body === "fixed" ? (
        <View style={[width !== "full" && container, styles.fill]}>{children}</View>
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={body === "centered" && styles.centered}>
          <FadeInView style={[container, styles.content]}>{children}</FadeInView>
        </ScrollView>
      )}
      {!!footer && (
        <View style={[styles.footer, { borderColor: line }]}>
          <Column gap="sm" style={[styles.container, { maxWidth: MAX_WIDTHS.narrow }]}>
            {footer}
          </Column>
        </View>
      )}
    </View>
  );
}

/** A heading, with an optional control beside it, over its content. */
export function TitledGroup({
  title,
  note,
  action,
  children,
}: {
  title: string;
  note?: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column gap="md">
      <Row>
        <Column grow>
          <AppText type="heading" role="heading">
            {title}
          </AppText>
          {!!note && (
            <AppText type="small" soft>
              {note}
            </AppText>
          )}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { width: "100%", alignSelf: "center", paddingHorizontal: space.lg },
  header: { minHeight: 68, paddingVertical: space.sm },
  afterBack: { marginLeft: space.xs },
  centered: { flexGrow: 1, justifyContent: "center" },
  content: { gap: space.xl, paddingTop: space.xs, paddingBottom: space.section },
  footer: { borderTopWidth: 1, paddingVertical: 10 },
});
