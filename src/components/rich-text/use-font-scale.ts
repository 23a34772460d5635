import { useWindowDimensions } from "react-native";
import { largestFontScale, useTextScale, type TypeRole } from "@/theme";

/** The total scale that AppText applies to `type`, for lengths that must grow with the text. */
export function useFontScale(type: TypeRole): number {
  return Math.min(useWindowDimensions().fontScale * useTextScale(type), largestFontScale(type));
}
