import { StyleSheet, View } from "react-native";
import type { Span } from "@/catalog/rich-text";
import { spokenSpans } from "@/catalog/spoken";
import { AppText } from "@/components/AppText";
import { space, type TypeRole } from "@/theme";
import { isText } from "./boxes";
import { runElements } from "./run-elements";
import { SpanLine } from "./SpanLine";
import { typeset, unbreakablePieces } from "./typeset";

/** Text has no hanging indent, so the words wrap in an indented row and the first is pulled back out. */
export function VerseLine({ spans, type }: { spans: Span[]; type: TypeRole }) {
  const boxes = typeset(spans);
  if (!boxes.every(isText)) return <SpanLine spans={spans} type={type} />;
  return (
    <View accessible role="group" aria-label={spokenSpans(spans)} style={styles.line}>
      {unbreakablePieces(boxes).map((word, index) => (
        <AppText key={index} type={type} style={index === 0 && styles.firstWord}>
          {runElements(word.boxes.filter(isText))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", paddingLeft: space.xxl },
  firstWord: { marginLeft: -space.xxl },
});
