import Svg, { Path } from "react-native-svg";
import type { BracketShape } from "./boxes";

interface SignProps {
  width: number;
  height: number;
  stroke: number;
  color: string;
}

function Outline({ width, height, stroke, color, path }: SignProps & { path: string }) {
  return (
    <Svg width={width} height={height}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={stroke}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Ends in the top right corner, where the rule over the radicand takes over. */
export function RadicalSign({ hookHeight, ...sign }: SignProps & { hookHeight: number }) {
  const { width, height, stroke } = sign;
  const hook = height - hookHeight;
  const path = `M${stroke / 2} ${hook + stroke} L${width * 0.22} ${hook} L${width * 0.48} ${height - stroke * 1.5} L${width - stroke / 2} ${stroke / 2} H${width}`;
  return <Outline {...sign} path={path} />;
}

export function TallBracket({
  shape,
  closing,
  ...sign
}: SignProps & { shape: BracketShape; closing: boolean }) {
  const { width, height, stroke } = sign;
  const tip = width * (closing ? 0.2 : 0.8);
  const spine = width * (closing ? 0.72 : 0.28);
  const bulge = width * (closing ? 0.92 : 0.08);
  const center = width / 2;
  const top = stroke;
  const middle = height / 2;
  const foot = height - stroke;
  const curl = width / 2;
  const paths: Record<BracketShape, string> = {
    "(": `M${tip} ${top} C${bulge} ${height * 0.27} ${bulge} ${height * 0.73} ${tip} ${foot}`,
    "[": `M${tip} ${top} H${spine} V${foot} H${tip}`,
    "|": `M${center} ${top} V${foot}`,
    "{":
      `M${tip} ${top} Q${center} ${top} ${center} ${top + curl} V${middle - curl} ` +
      `Q${center} ${middle} ${bulge} ${middle} Q${center} ${middle} ${center} ${middle + curl} ` +
      `V${foot - curl} Q${center} ${foot} ${tip} ${foot}`,
  };
  return <Outline {...sign} path={paths[shape]} />;
}
