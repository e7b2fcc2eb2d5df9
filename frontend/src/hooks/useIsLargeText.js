import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.35;

/** Returns true when the system text size requires side-by-side content to be stacked. */
export const useIsLargeText = () => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
