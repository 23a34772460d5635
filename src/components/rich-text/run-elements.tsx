import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { face } from "@/theme";
import { fewestRuns, type Run } from "./runs";

/** The children of one Text: bare strings, and a nested Text only where the font changes. */
export function runElements(parts: Run[]): ReactNode[] {
  return fewestRuns(parts).map(({ text, font }, index) =>
    font ? (
      <Text key={index} style={styles[font]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  italic: { fontFamily: face.italic },
  bold: { fontFamily: face.bold },
  symbols: { fontFamily: face.symbols },
});
