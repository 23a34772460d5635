import { Pressable, StyleSheet, View } from "react-native";
import { corner, raisedEdge, TOUCH_TARGET, usePalette, type ToneName } from "@/theme";
import { AppText, Icon, type IconName } from "../kit";

interface QuestionNumberButtonProps {
  number: number;
  /** Spoken after the number. */
  state: string;
  tone?: ToneName;
  badge?: { icon: IconName; tone?: ToneName };
  current: boolean;
  onPress(): void;
}

export function QuestionNumberButton({
  number,
  state,
  tone,
  badge,
  current,
  onPress,
}: QuestionNumberButtonProps) {
  const palette = usePalette();
  const colors = tone && palette.tones[tone];
  return (
    <Pressable
      role="button"
      aria-label={`Question ${number}, ${state}${current ? ", current" : ""}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        {
          backgroundColor: current ? palette.ink : (colors?.wash ?? palette.panel),
          borderColor: colors?.edge ?? palette.lineEdge,
        },
        pressed && styles.pressed,
      ]}
    >
      <AppText
        type="label"
        maxFontSizeMultiplier={1.4}
        color={current ? palette.panel : (colors?.text ?? palette.inkSoft)}
      >
        {number}
      </AppText>
      {badge && (
        <View style={[styles.badge, { backgroundColor: palette.panel }]}>
          <Icon name={badge.icon} size={15} color={badge.tone && palette.tones[badge.tone].text} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    ...raisedEdge,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corner.md,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: -7, right: -6, borderRadius: corner.pill, padding: 1 },
  pressed: { transform: [{ translateY: 2 }] },
});
