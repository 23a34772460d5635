import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { MathNode, Span } from "@/catalog/rich-text";
import { spokenSpans } from "@/catalog/spoken";
import { AppText } from "@/components/AppText";
import { space, typeScale, usePalette, type TypeRole } from "@/theme";
import { isText } from "./boxes";
import { Glyphs, MathRow } from "./MathRow";
import { runElements } from "./run-elements";
import { isMath, typeset, typesetRuns, unbreakablePieces } from "./typeset";
import { useFontScale } from "./use-font-scale";

interface SpanLineProps {
  spans: Span[];
  type?: TypeRole;
  color?: string;
  struck?: boolean;
  center?: boolean;
  /** A bullet or step number, hung in a gutter level with the first line however tall that is. */
  marker?: string;
}

/** In points. A piece that cannot wrap stops growing with the text size here, to stay on a small phone. */
const WIDEST_PIECE = 260;
/** In ems: the air that keeps fractions on neighboring lines apart. */
const LINE_CLEARANCE = 0.08;
const MARKER_GUTTER = space.xxl;

const isStacked = (node: MathNode): boolean =>
  node.kind === "brackets" ? node.body.some(isStacked) : !("text" in node);

const spokenAsOne = (spans: Span[]) =>
  ({ accessible: true, role: "math", "aria-label": spokenSpans(spans) }) as const;

function Marker({ text, type, hanging }: { text: string; type: TypeRole; hanging?: boolean }) {
  const width = MARKER_GUTTER * useFontScale(type);
  return (
    <AppText type={type} soft style={{ width, marginLeft: hanging ? -width : 0 }}>
      {text}
    </AppText>
  );
}

function StackedLine({ spans, type = "body", color, struck, center, marker }: SpanLineProps) {
  const palette = usePalette();
  const fontScale = useFontScale(type);
  const { fontFamily, fontSize, lineHeight } = typeScale[type];
  const lettering = { em: fontSize * fontScale, fontFamily, color: color ?? palette.ink, struck };
  return (
    <View
      style={[
        styles.wrapping,
        center && styles.centered,
        !!marker && { paddingLeft: MARKER_GUTTER * fontScale },
      ]}
      {...spokenAsOne(marker ? [`${marker} `, ...spans] : spans)}
    >
      {!!marker && <Marker text={marker} type={type} hanging />}
      {unbreakablePieces(typeset(spans, fontScale)).map((piece, index) => {
        if (piece.boxes.every(isText)) {
          return (
            <Glyphs
              key={index}
              boxes={piece.boxes}
              lettering={lettering}
              style={{ lineHeight: lineHeight * fontScale }}
            />
          );
        }
        // Equal room above and below the axis, so that centering the pieces lines up their axes.
        const reach = Math.max(
          Math.max(piece.above, piece.below) + LINE_CLEARANCE,
          lineHeight / fontSize / 2,
        );
        const em = Math.min(lettering.em, WIDEST_PIECE / piece.width);
        return (
          <MathRow
            key={index}
            row={{ ...piece, above: reach, below: reach }}
            lettering={{ ...lettering, em }}
          />
        );
      })}
    </View>
  );
}

/** One paragraph. Unless it holds stacked math it is a single Text, which the platform wraps. */
export const SpanLine = memo(function SpanLine(props: SpanLineProps) {
  const { spans, type = "body", color, struck, center, marker } = props;
  const formulas = spans.filter(isMath);
  if (formulas.some(({ nodes }) => nodes.some(isStacked))) return <StackedLine {...props} />;
  const line = (
    <AppText
      type={type}
      color={color}
      center={center}
      style={struck && styles.struck}
      {...(formulas.length > 0 && spokenAsOne(spans))}
    >
      {runElements(typesetRuns(spans))}
    </AppText>
  );
  if (!marker) return line;
  return (
    <View style={styles.marked}>
      <Marker text={marker} type={type} />
      <View style={styles.rest}>{line}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", maxWidth: "100%" },
  centered: { justifyContent: "center" },
  marked: { flexDirection: "row" },
  rest: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
});
