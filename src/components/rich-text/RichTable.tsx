import { ScrollView, StyleSheet, View } from "react-native";
import type { Span } from "@/catalog/rich-text";
import { usePageFocusProps } from "@/components/Pager";
import { corner, space, typeScale, usePalette } from "@/theme";
import { SpanLine } from "./SpanLine";
import { columnWidths, isTextColumn } from "./table-columns";
import { useFontScale } from "./use-font-scale";

const WIDEST_TABLE = 480;
/** What a column gets beyond its text where the screen has the room. */
const COLUMN_EASE = space.xxl;

/** Scrolls sideways only when even its wrapped columns are too wide, as with large text. */
export function RichTable({ rows }: { rows: Span[][][] }) {
  const palette = usePalette();
  const em = typeScale.small.fontSize * useFontScale("small");
  const columns = columnWidths(rows).map(({ least, full }) => ({
    width: Math.ceil(least * em) + space.sm,
    flexGrow: (full - least) * em + COLUMN_EASE,
  }));
  const leastWidth = columns.reduce((sum, column) => sum + column.width, 2 * space.sm);
  const fullWidth = columns.reduce((sum, column) => sum + column.flexGrow, leastWidth);
  const header = { backgroundColor: palette.well };
  const ruled = { borderTopWidth: 1, borderColor: palette.line };
  return (
    <View
      style={[
        styles.outline,
        {
          width: Math.min(fullWidth, WIDEST_TABLE),
          borderColor: palette.line,
          backgroundColor: palette.panel,
        },
      ]}
    >
      <ScrollView
        horizontal
        bounces={false}
        tabIndex={usePageFocusProps().tabIndex}
        contentContainerStyle={[styles.scroller, { width: leastWidth }]}
      >
        <View role="table" style={styles.table}>
          {rows.map((cells, row) => (
            <View key={row} role="row" style={[styles.row, row === 0 ? header : ruled]}>
              {cells.map((spans, column) => (
                <View
                  key={column}
                  role={row === 0 && spans.length > 0 ? "columnheader" : "cell"}
                  style={[styles.cell, columns[column]]}
                >
                  <SpanLine
                    spans={spans}
                    type={row === 0 ? "label" : "small"}
                    center={!isTextColumn(rows, column)}
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignSelf: "center",
    maxWidth: "100%",
    borderWidth: 2,
    borderRadius: corner.md,
    overflow: "hidden",
  },
  scroller: { flexGrow: 1 },
  table: { flex: 1 },
  row: { flexDirection: "row", paddingHorizontal: space.sm },
  cell: { justifyContent: "center", paddingHorizontal: space.xs, paddingVertical: space.sm },
});
