export const face = {
  regular: "Nunito_500Medium",
  italic: "Nunito_500Medium_Italic",
  bold: "Nunito_700Bold",
  heavy: "Nunito_800ExtraBold",
  /** Supplies the geometry signs that Nunito lacks. */
  symbols: "KaTeX_Main",
} as const;

export const typeScale = {
  figure: { fontFamily: face.heavy, fontSize: 48, lineHeight: 58 },
  display: { fontFamily: face.heavy, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: face.heavy, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: face.heavy, fontSize: 19, lineHeight: 26 },
  passage: { fontFamily: face.regular, fontSize: 17, lineHeight: 27 },
  strong: { fontFamily: face.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: face.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: face.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: face.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: face.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: face.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  button: {
    fontFamily: face.heavy,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const;

export type TypeRole = keyof typeof typeScale;

/** Text that is read at length doubles. Labels and titles grow less, so that they still fit a phone. */
const MAX_FONT_SCALES: Record<TypeRole, number> = {
  passage: 2,
  body: 2,
  small: 1.6,
  heading: 1.4,
  strong: 1.4,
  label: 1.3,
  caption: 1.3,
  overline: 1.3,
  button: 1.2,
  title: 1.2,
  display: 1.1,
  figure: 1,
};

export const largestFontScale = (role: TypeRole): number => MAX_FONT_SCALES[role];
