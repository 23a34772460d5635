import { useMutationState } from "@tanstack/react-query";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Callout } from "@/components/kit";
import { useServices } from "@/hooks/services";
import { STUDY_MUTATION_KEY } from "@/hooks/use-study";
import { usePalette } from "@/theme";

/** Puts a banner above every screen while a write is failing. */
export function SaveErrorLayout({ children }: { children: ReactNode }) {
  const { notice } = usePalette().tones;
  const insets = useSafeAreaInsets();
  const isRetrying = useStore(useServices().saves.status, (status) => status.hasUnsaved);
  const mutationFailures = useMutationState({
    filters: { mutationKey: STUDY_MUTATION_KEY },
    select: (mutation) => mutation.state.status === "error",
  });
  const isVisible = isRetrying || mutationFailures.at(-1) === true;
  const contentInsets = useMemo(() => (isVisible ? { ...insets, top: 0 } : insets), [isVisible, insets]);
  const advice = isRetrying
    ? "Keep the app open. It is still trying. Freeing some space on this device may help."
    : "Your last change didn’t go through. Check that this device has free space, then try again.";
  return (
    <View style={styles.fill}>
      {isVisible && (
        <View
          style={{
            backgroundColor: notice.wash,
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <Callout announce tone="notice" icon="warning" title="Not saved" text={advice} />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
