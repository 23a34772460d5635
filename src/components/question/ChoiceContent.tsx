import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { CHOICE_LETTERS } from "@/rules/exam";
import {
  corner,
  face,
  getColorStyle,
  raisedEdge,
  space,
  usePalette,
  type Palette,
  type ToneName,
} from "@/theme";

/** The raised row around a choice, tinted with `tone` when the choice is selected or graded. */
export function getChoiceStyle(palette: Palette, tone?: ToneName) {
  const colors = tone && palette.tones[tone];
  return [
    styles.frame,
    getColorStyle({
      backgroundColor: colors?.wash ?? palette.panel,
      borderColor: colors?.edge ?? palette.control,
    }),
  ];
}

export function ChoiceContent({
  index,
  tone,
  children,
}: {
  index: number;
  tone?: ToneName;
  children: ReactNode;
}) {
  const { tones, well, inkSoft } = usePalette();
  const colors = tone && tones[tone];
  return (
    <>
      <Text
        allowFontScaling={false}
        style={[
          styles.letter,
          getColorStyle({ backgroundColor: colors?.fill ?? well, color: colors?.onFill ?? inkSoft }),
        ]}
      >
        {CHOICE_LETTERS[index]}
      </Text>
      <View style={styles.text}>{children}</View>
    </>
  );
}

const LETTER_SIZE = 28;

const styles = StyleSheet.create({
  frame: {
    ...raisedEdge,
    borderRadius: corner.lg,
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
  },
  letter: {
    width: LETTER_SIZE,
    lineHeight: LETTER_SIZE,
    borderRadius: LETTER_SIZE / 2,
    marginHorizontal: 10,
    overflow: "hidden",
    textAlign: "center",
    fontFamily: face.heavy,
    fontSize: 14,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
