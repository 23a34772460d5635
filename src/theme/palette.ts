import { createContext, useContext } from "react";

export type ToneName = "brand" | "quant" | "reading" | "verbal" | "right" | "wrong" | "notice";

/** Text is set in `text`, or in `onFill` over `fill`: only those pairs pass WCAG AA. */
export type Tone = Record<"fill" | "onFill" | "edge" | "wash" | "text", string>;

type Surface = "page" | "panel" | "well" | "paper" | "paperGrid" | "scrim" | "bannerGlaze" | "highlight";
type Mark = "ink" | "inkSoft" | "inkFaint" | "line" | "lineEdge" | "control" | "onBanner";

export interface Palette extends Record<Surface | Mark, string> {
  banner: readonly [string, string, string];
  pens: readonly [string, string, string];
  tones: Record<ToneName, Tone>;
}

export const lightPalette: Palette = {
  scrim: "#0F152699",
  onBanner: "#FFFFFF",
  bannerGlaze: "#0F152633",
  highlight: "#FFE88A",
  page: "#F4F7FC",
  panel: "#FFFFFF",
  well: "#E9EEF7",
  ink: "#18213A",
  inkSoft: "#454F6B",
  inkFaint: "#5C6682",
  line: "#DAE1EE",
  lineEdge: "#BFC9DC",
  control: "#78849F",
  paper: "#FFFDF6",
  paperGrid: "#E9E4D2",
  banner: ["#2F6BF2", "#2357DB", "#1743AE"],
  pens: ["#18213A", "#1C51CC", "#B51F38"],
  tones: {
    brand: { fill: "#2563F0", onFill: "#FFFFFF", edge: "#1743AE", wash: "#E3ECFF", text: "#1C51CC" },
    quant: { fill: "#1FC8D6", onFill: "#18213A", edge: "#0A8793", wash: "#D9F6F9", text: "#086B75" },
    reading: { fill: "#FF9447", onFill: "#18213A", edge: "#C25A10", wash: "#FFEBDB", text: "#A04508" },
    verbal: { fill: "#B832C4", onFill: "#FFFFFF", edge: "#811F8A", wash: "#F9E5FB", text: "#9524A0" },
    right: { fill: "#35CE7F", onFill: "#18213A", edge: "#168A4E", wash: "#DDF7E8", text: "#0F6E3D" },
    wrong: { fill: "#D92D48", onFill: "#FFFFFF", edge: "#9C1A30", wash: "#FFE5E9", text: "#B51F38" },
    notice: { fill: "#FFCE3D", onFill: "#18213A", edge: "#A67A00", wash: "#FFF4CF", text: "#7A5800" },
  },
};

export const darkPalette: Palette = {
  scrim: "#000000B3",
  onBanner: "#FFFFFF",
  bannerGlaze: "#0F152640",
  highlight: "#5E4D12",
  page: "#0F1526",
  panel: "#1A2238",
  well: "#252F4A",
  ink: "#F2F5FC",
  inkSoft: "#C5CDE2",
  inkFaint: "#A3AECB",
  line: "#333F5E",
  lineEdge: "#46547A",
  control: "#8290B3",
  paper: "#151C30",
  paperGrid: "#28324D",
  banner: ["#2452C4", "#1D429F", "#16306F"],
  pens: ["#F2F5FC", "#9DBEFF", "#FFA6B2"],
  tones: {
    brand: { fill: "#6FA0FF", onFill: "#0F1526", edge: "#4C7DE3", wash: "#1C2F5C", text: "#9DBEFF" },
    quant: { fill: "#3AD6E3", onFill: "#0F1526", edge: "#1896A2", wash: "#113A46", text: "#6FE2EC" },
    reading: { fill: "#FFA361", onFill: "#0F1526", edge: "#C76C28", wash: "#432C22", text: "#FFB985" },
    verbal: { fill: "#E286EC", onFill: "#0F1526", edge: "#B55BC1", wash: "#3D2450", text: "#EDAAF4" },
    right: { fill: "#4ADB90", onFill: "#0F1526", edge: "#22995C", wash: "#153B33", text: "#7BE6AE" },
    wrong: { fill: "#FF7F90", onFill: "#0F1526", edge: "#D45267", wash: "#472436", text: "#FFA6B2" },
    notice: { fill: "#FFD45C", onFill: "#0F1526", edge: "#BC9120", wash: "#3D3522", text: "#FFDF85" },
  },
};

/** Filled once at the root, so that each piece of text does not subscribe to the system theme itself. */
export const PaletteContext = createContext(lightPalette);

export const usePalette = (): Palette => useContext(PaletteContext);
