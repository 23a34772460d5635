import { useWindowDimensions } from "react-native";

/** Layout follows the window, not the device, so rotation and split view work. */
export function useBreakpoints() {
  const { width, height } = useWindowDimensions();
  return { width, height, isTablet: width >= 600, isWide: width >= 800, isExtraWide: width >= 1100 };
}
