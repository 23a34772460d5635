import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, space, usePalette } from "@/theme";

const QUARTER = 170;

export function GradientBanner({ children }: { children: ReactNode }) {
  const { banner, onBanner } = usePalette();
  return (
    <LinearGradient colors={banner} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.banner}>
      <View style={[styles.quarterCircle, { backgroundColor: onBanner }]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: corner.xxl, padding: space.xl, gap: space.md, overflow: "hidden" },
  quarterCircle: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: QUARTER,
    height: QUARTER,
    borderTopLeftRadius: QUARTER,
    opacity: 0.08,
  },
});
