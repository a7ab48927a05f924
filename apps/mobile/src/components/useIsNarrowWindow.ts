import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones, and on others with display zoom or large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
}
