import { useWindowDimensions } from "react-native";

export const MIN_TABLET_WIDTH = 600;

/** Layout follows the window, not the device, so rotation and split view work. */
export function useBreakpoints() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: width >= MIN_TABLET_WIDTH,
    isWide: width >= 800,
    isExtraWide: width >= 1100,
  };
}
