import { createContext, useContext } from "react";
import { createColors, DEFAULT_ACCENT_ID } from "../constants/theme";

export const ThemeContext = createContext({
    scheme: "dark",
    isDark: true,
    colors: createColors("dark", DEFAULT_ACCENT_ID),
    isReducedMotion: false,
});

/** Returns `{ scheme, isDark, colors, isReducedMotion }` for the user's theme and accent. */
export const useTheme = () => useContext(ThemeContext);
