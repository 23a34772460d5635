import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from "react-native";
import { RADICAL_WIDTH, SIDE_GAP, type Box, type BoxRow, type TextBox } from "./boxes";
import { runElements } from "./run-elements";
import { RadicalSign, TallBracket } from "./TallSigns";

export interface Lettering {
  /** The paragraph's font size in points, with the system's text size already applied. */
  em: number;
  fontFamily: string;
  color: string;
  struck?: boolean;
}

type StackedBox = Exclude<Box, TextBox>;

const fontSizeOf = (boxes: TextBox[], em: number) => em * (boxes[0]?.size ?? 1);

/** Phones clip or shift a line shorter than Nunito's own 1.364 ems, so it overhangs a tight row instead. */
function lineOnAxis(fontSize: number, axis: number): TextStyle {
  const half = Math.ceil(fontSize * 0.685);
  return { lineHeight: 2 * half, height: 2 * half, marginTop: axis - half };
}

export function Glyphs({
  boxes,
  lettering,
  style,
}: {
  boxes: TextBox[];
  lettering: Lettering;
  style: TextStyle;
}) {
  const { em, fontFamily, color, struck } = lettering;
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontFamily, fontSize: fontSizeOf(boxes, em), color }, style, struck && styles.struck]}
    >
      {runElements(boxes)}
    </Text>
  );
}

function Stacked({ box, lettering, axis }: { box: StackedBox; lettering: Lettering; axis: number }) {
  const { em, color } = lettering;
  const points = (ems: number) => Math.round(ems * em);
  const above = points(box.above);
  const height = above + points(box.below);
  const gap = points(SIDE_GAP);
  const stroke = Math.max(1, em / 14);
  const frame = { height, marginTop: axis - above };
  const rule = (top: number) => (
    <View style={[styles.rule, { top, height: stroke, backgroundColor: color }]} />
  );
  const inner = (row: BoxRow, style?: ViewStyle) => <MathRow row={row} lettering={lettering} style={style} />;

  switch (box.kind) {
    case "fraction":
      return (
        <View style={[styles.fraction, frame, { marginHorizontal: gap }]}>
          {inner(box.top, { marginHorizontal: points(box.overhang) })}
          {rule(above - stroke / 2)}
          {inner(box.bottom, { marginHorizontal: points(box.overhang) })}
        </View>
      );
    case "script":
      return inner(box.body, { marginTop: frame.marginTop, marginLeft: gap / 2 });
    case "bar":
      return (
        <View style={frame}>
          {rule(0)}
          {inner(box.body, { marginTop: above - points(box.body.above) })}
        </View>
      );
    case "root": {
      const hookHeight = Math.min(height * 0.46, em * 0.8);
      const { index, body } = box;
      return (
        <View style={[styles.row, frame, { marginRight: gap }]}>
          {index &&
            inner(index, {
              marginTop: height - hookHeight - points(index.above + index.below + 0.06),
              marginRight: -points(0.3),
            })}
          <RadicalSign
            width={points(RADICAL_WIDTH)}
            height={height}
            hookHeight={hookHeight}
            stroke={stroke}
            color={color}
          />
          <View>
            {rule(0)}
            {inner(body, { marginTop: above - points(body.above), marginHorizontal: gap })}
          </View>
        </View>
      );
    }
    case "bracket":
      return (
        <View style={frame}>
          <TallBracket
            shape={box.shape}
            closing={box.closing}
            width={points(box.width)}
            height={height}
            stroke={stroke * 1.15}
            color={color}
          />
        </View>
      );
  }
}

function groupText(boxes: Box[]): (StackedBox | TextBox[])[] {
  const groups: (StackedBox | TextBox[])[] = [];
  for (const box of boxes) {
    const last = groups.at(-1);
    if (box.kind !== "text") groups.push(box);
    else if (Array.isArray(last)) last.push(box);
    else groups.push([box]);
  }
  return groups;
}

/** Boxes side by side on one axis, never wrapped. */
export function MathRow({ row, lettering, style }: { row: BoxRow; lettering: Lettering; style?: ViewStyle }) {
  const axis = Math.round(row.above * lettering.em);
  return (
    <View style={[styles.row, { height: axis + Math.round(row.below * lettering.em) }, style]}>
      {groupText(row.boxes).map((group, index) =>
        Array.isArray(group) ? (
          <Glyphs
            key={index}
            boxes={group}
            lettering={lettering}
            style={lineOnAxis(fontSizeOf(group, lettering.em), axis)}
          />
        ) : (
          <Stacked key={index} box={group} lettering={lettering} axis={axis} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  fraction: { alignItems: "center", justifyContent: "space-between" },
  rule: { position: "absolute", left: 0, right: 0 },
  struck: { textDecorationLine: "line-through" },
});
