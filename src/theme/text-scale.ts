import { createContext, useContext } from "react";
import { largestFontScale, type TypeRole } from "./type";

/** The student's text size setting, applied on top of the system's font scale. */
export const TextScaleContext = createContext(1);

export const useTextScale = (role: TypeRole): number =>
  Math.min(useContext(TextScaleContext), largestFontScale(role));
