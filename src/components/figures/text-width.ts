export type Font = "regular" | "italic" | "bold" | "symbols";

/** Nunito's advance widths to the nearest twentieth of an em, since SVG text cannot be measured before it is drawn. */
const GLYPHS_BY_WIDTH: [em: number, glyphs: string][] = [
  [0.25, " !',.:;Iij|′’"],
  [0.3, "/[]l"],
  [0.35, "()Jfrt{}°"],
  [0.4, '"²³'],
  [0.45, "*-?cz"],
  [0.5, "_ksvy–"],
  [0.55, "FLaehnoux"],
  [0.6, "#$+0123456789<=>ESTYZbdgpq−×÷π√ℓ¢≤≥"],
  [0.65, "KPRX"],
  [0.7, "&BCV∠"],
  [0.75, "ADGHNOQU"],
  [0.85, "Mmw"],
  [0.95, "%@½¼¾"],
  [1.1, "W"],
];
const EMS = new Map(
  GLYPHS_BY_WIDTH.flatMap(([em, glyphs]) => [...glyphs].map((glyph) => [glyph, em] as const)),
);
const OTHER_EM = 0.8;
const BOLD_STRETCH = 1.03;

export function textWidth(text: string, size: number, font: Font = "regular") {
  const ems = [...text].reduce((total, glyph) => total + (EMS.get(glyph) ?? OTHER_EM), 0);
  return ems * size * (font === "bold" ? BOLD_STRETCH : 1);
}
