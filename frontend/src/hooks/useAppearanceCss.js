import { useWindowDimensions } from "react-native";
import { buildAppearanceCss } from "../services/reader/page/buildDocument";
import { useTheme } from "./useTheme";

const MAX_FONT_SCALE = 2;

/** Returns the CSS variables of a web view for the current theme and `fontSize`, scaled by the system text size. */
export const useAppearanceCss = (fontSize) => {
    const { scheme, colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    return buildAppearanceCss({ scheme, colors, fontSize, fontScale: Math.min(fontScale, MAX_FONT_SCALE) });
};
