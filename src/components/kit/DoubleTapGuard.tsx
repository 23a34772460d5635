import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Stacks";

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores touches just after mounting, so that a double tap cannot hit a button that replaced its target. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="sm" style={isBlocking && styles.blocking}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ blocking: { pointerEvents: "none" } });
