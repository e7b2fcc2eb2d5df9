import { ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";
import { Appearance, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { createColors } from "../../constants/theme";
import { useReducedMotion } from "../../hooks/useReducedMotion";
import { useSetting } from "../../hooks/useSettings";
import { ThemeContext } from "../../hooks/useTheme";
import { ThemeScope } from "../common/ThemeScope";
import { createNavigationTheme, createPaperTheme } from "./createLibraryThemes";

/** Derives the app, Paper, navigation and Tailwind themes from the theme and accent settings. */
export const ThemeProvider = ({ children }) => {
    const themeSetting = useSetting("theme");
    const accentId = useSetting("accent");
    const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
    const isReducedMotion = useReducedMotion();
    const scheme = themeSetting === "system" ? systemScheme : themeSetting;

    const theme = useMemo(
        () => ({ scheme, isDark: scheme === "dark", colors: createColors(scheme, accentId), isReducedMotion }),
        [accentId, isReducedMotion, scheme],
    );
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

    // System surfaces (share sheet, scroll indicators, navigation bar) follow the override where the platform has one.
    useEffect(() => {
        Appearance.setColorScheme?.(themeSetting === "system" ? "auto" : themeSetting);
    }, [themeSetting]);

    useEffect(() => {
        setBackgroundColorAsync(theme.colors.background);
    }, [theme.colors.background]);

    return (
        <ThemeContext value={theme}>
            <PaperProvider theme={paperTheme}>
                <NavigationThemeProvider value={navigationTheme}>
                    <StatusBar style={theme.isDark ? "light" : "dark"} />
                    <ThemeScope className="flex-1">{children}</ThemeScope>
                </NavigationThemeProvider>
            </PaperProvider>
        </ThemeContext>
    );
};
