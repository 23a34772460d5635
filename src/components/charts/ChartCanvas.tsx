import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Text as SvgText, type TextProps } from "react-native-svg";
import { face, usePalette } from "@/theme";

interface ChartCanvasProps {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  height: number;
  children(width: number): ReactNode;
}

/** An SVG as wide as its parent, drawn in points so that text keeps its size. */
export function ChartCanvas({ summary, height, children }: ChartCanvasProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function ChartLabel(props: TextProps) {
  return <SvgText fontFamily={face.bold} fontSize={12} fill={usePalette().inkSoft} {...props} />;
}
