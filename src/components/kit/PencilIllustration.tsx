import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { pencilColors as colors } from "@/theme/pencil-colors";

interface Pose {
  tilt: number;
  arms: string;
  mouth: string;
  /** Where the pupils look; without it the eyes are closed. */
  gaze?: [number, number];
  sparks?: string;
  book?: boolean;
}

const GRIN = "M69 84q11 3 22 0q-2 12-11 12t-11-12z";
const SMILE = "M71 86q9 6 18 0q-9 8-18 0z";

const POSES = {
  wave: {
    tilt: -8,
    arms: "M56 88q-16 6-16 22M104 86q20-4 24-28",
    mouth: GRIN,
    gaze: [1, 0],
    sparks: "M138 50l7-5M141 62l8 0M130 42l2-8",
  },
  cheer: {
    tilt: 5,
    arms: "M56 86q-20-6-24-32M104 86q20-6 24-32",
    mouth: GRIN,
    sparks: "M22 40l-6-7M33 36l0-9M17 52l-9-1M138 40l6-7M127 36l0-9M143 52l9-1",
  },
  think: {
    tilt: 9,
    arms: "M56 86q-24 8-2 22M104 88q24-12 4-36",
    mouth: "M73 89q7-2 14-3q-7 2-14 3z",
    gaze: [-2, -3],
    sparks: "M38 50v.1M29 39v.1M17 27h.1",
  },
  read: { tilt: -4, arms: "M56 88q-20 8-10 22M104 88q20 8 10 22", mouth: SMILE, gaze: [0, 3], book: true },
  rest: {
    tilt: 16,
    arms: "M56 88q-10 10-8 24M104 88q10 10 8 24",
    mouth: SMILE,
    sparks: "M22 44h12l-12 13h12M34 24h8l-8 9h8",
  },
} satisfies Record<string, Pose>;

export type PencilPose = keyof typeof POSES;

export function PencilIllustration({ pose, size = 140 }: { pose: PencilPose; size?: number }) {
  const { tilt, arms, mouth, gaze, sparks, book }: Pose = POSES[pose];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 160 160">
      <G transform={`rotate(${tilt} 80 80)`} strokeLinecap="round" strokeLinejoin="round" strokeWidth={3}>
        <Path d={arms} fill="none" stroke={colors.limb} strokeWidth={8} />
        {!!sparks && <Path d={sparks} fill="none" stroke={colors.spark} strokeWidth={4} />}
        <Path d="M55 114l25 40l25-40z" fill={colors.wood} />
        <Path d="M71 139q9-4 18 0l-9 15z" fill={colors.lead} />
        <Path d="M55 42h50v72q-8 10-17 0q-8 10-16 0q-9 10-17 0z" fill={colors.barrel} />
        <Path d="M96 42h9v72q-4 5-9 5z" fill={colors.barrelShade} />
        <Path d="M55 32v-10q0-15 15-15h20q15 0 15 15v10z" fill={colors.eraser} />
        <Path d="M55 114v-92q0-15 15-15h20q15 0 15 15v92l-25 40z" fill="none" stroke={colors.outline} />
        <Rect x={53} y={30} width={54} height={13} rx={4} fill={colors.ferrule} stroke={colors.outline} />
        {[69, 91].map((x) =>
          gaze ? (
            <G key={x}>
              <Ellipse
                cx={x}
                cy={67}
                rx={8}
                ry={9}
                fill={colors.white}
                stroke={colors.outline}
                strokeWidth={2}
              />
              <Circle cx={x + gaze[0]} cy={67 + gaze[1]} r={4.2} fill={colors.outline} />
            </G>
          ) : (
            <Path
              key={x}
              d={`M${x - 6} 69q6 ${pose === "rest" ? 6 : -9} 12 0`}
              fill="none"
              stroke={colors.outline}
            />
          ),
        )}
        <Path d={mouth} fill={colors.outline} stroke={colors.outline} strokeWidth={2.5} />
        {book && (
          <Path d="M46 96l34 6l34-6v28l-34 6l-34-6zM80 102v28" fill={colors.prop} stroke={colors.outline} />
        )}
      </G>
    </Svg>
  );
}
