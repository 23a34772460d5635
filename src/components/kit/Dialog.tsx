import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, usePalette } from "@/theme";
import { AppText } from "../AppText";
import { IconButton } from "./IconButton";
import { Panel } from "./Panel";
import { Column, Row } from "./Stacks";

interface DialogProps {
  title: string;
  text?: string;
  children?: ReactNode;
  /** Buttons, kept in view while the rest scrolls. */
  actions: ReactNode;
  alignBottom?: boolean;
  onClose(): void;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, text, children, actions, alignBottom, onClose }: DialogProps) {
  const { scrim } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          alignBottom && styles.bottom,
          { backgroundColor: scrim, paddingTop: top + space.md, paddingBottom: bottom + space.md },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Panel style={[styles.sheet, alignBottom && styles.wide]}>
          <Row>
            <AppText type="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.body}>
            {!!text && <AppText soft>{text}</AppText>}
            {children}
          </ScrollView>
          <Column gap="sm">{actions}</Column>
        </Panel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: space.md },
  bottom: { justifyContent: "flex-end" },
  sheet: { width: "100%", maxWidth: 440, flexShrink: 1 },
  wide: { maxWidth: 552 },
  title: { flex: 1 },
  body: { gap: space.md },
});
