import { StyleSheet, View } from "react-native";
import { corner, usePalette, type ToneName } from "@/theme";
import { AppText } from "../AppText";
import { Column, Row } from "./Stacks";

interface MeterProps {
  label: string;
  value: number;
  max: number;
  tone?: ToneName;
  thin?: boolean;
}

export function Meter({ label, value, max, tone = "brand", thin }: MeterProps) {
  const { well, tones } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { height: thin ? 6 : 10, backgroundColor: well }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${max > 0 ? (100 * value) / max : 0}%`, backgroundColor: tones[tone].fill },
        ]}
      />
    </View>
  );
}

export function LabeledMeter({ valueText, ...meter }: MeterProps & { valueText: string }) {
  return (
    <Column gap="xs">
      <Row>
        <AppText type="label" style={styles.name}>
          {meter.label}
        </AppText>
        <AppText type="small" soft>
          {valueText}
        </AppText>
      </Row>
      <Meter {...meter} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: corner.pill, overflow: "hidden" },
  fill: { flex: 1, borderRadius: corner.pill },
  name: { flex: 1 },
});
