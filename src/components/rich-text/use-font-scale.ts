import { useWindowDimensions } from "react-native";
import { typeScale, type TypeRole } from "@/theme";

/** The system's text size, capped as AppText caps it, for lengths that must grow with the text. */
export function useFontScale(type: TypeRole): number {
  return Math.min(useWindowDimensions().fontScale, typeScale[type].fontSize >= 24 ? 1.3 : 2);
}
