import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { chunked } from "@/rules/collections";
import { space, useBreakpoints } from "@/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Fills the remaining space. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: StackProps) {
  return <View style={[gap && { gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = "sm", wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** Cells of equal width, and of equal height within a row. */
export function Grid({
  columns,
  gap = "md",
  children,
}: {
  columns: number;
  gap?: StackProps["gap"];
  children: ReactNode;
}) {
  return (
    <Column gap={gap}>
      {chunked(Children.toArray(children), columns).map((cells, row) => (
        <Column key={row} gap={gap} style={styles.cells}>
          {Array.from({ length: columns }, (_, index) => (
            <View key={index} style={styles.grow}>
              {cells[index]}
            </View>
          ))}
        </Column>
      ))}
    </Column>
  );
}

/** Side by side on a wide window, and one above the other on a narrow one. */
export function TwoColumns({ main, side }: { main: ReactNode; side: ReactNode }) {
  const { isWide } = useBreakpoints();
  return (
    <Column gap="xl" style={isWide && styles.cells}>
      <Column gap="xl" style={isWide && styles.main}>
        {main}
      </Column>
      <Column gap="xl" style={isWide && styles.side}>
        {side}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  grow: { flex: 1 },
  cells: { flexDirection: "row" },
  main: { flex: 4 },
  side: { flex: 3 },
});
