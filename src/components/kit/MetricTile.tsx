import { StyleSheet } from "react-native";
import { space, usePalette, type ToneName } from "@/theme";
import { AppText } from "../AppText";
import { Panel } from "./Panel";

interface MetricTileProps {
  label: string;
  value: string;
  tone?: ToneName;
  large?: boolean;
}

export function MetricTile({ label, value, tone = "brand", large }: MetricTileProps) {
  const { text } = usePalette().tones[tone];
  return (
    <Panel tone={tone} tinted label={label} style={styles.tile}>
      <AppText
        type={large ? "figure" : "title"}
        color={text}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={large && styles.large}
      >
        {value}
      </AppText>
      <AppText type={large ? "label" : "caption"} center>
        {label}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center", gap: 0, paddingHorizontal: space.xs, paddingVertical: space.md },
  // Small enough for "150.00" in half of a narrow phone.
  large: { fontSize: 42 },
});
