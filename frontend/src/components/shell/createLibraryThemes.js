import { DarkTheme, DefaultTheme } from "expo-router";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { FONT_FAMILIES } from "../../constants/theme";

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "400" } });

/** Overrides every Material color role, since Paper's defaults are all tinted purple. */
export const createPaperTheme = ({ isDark, colors, isReducedMotion }) => ({
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: PAPER_FONTS,
    animation: { scale: isReducedMotion ? 0 : 1 },
    colors: {
        primary: colors.accent,
        onPrimary: colors.onAccent,
        primaryContainer: colors.accentSoft,
        onPrimaryContainer: colors.accentText,
        secondary: colors.accent,
        onSecondary: colors.onAccent,
        secondaryContainer: colors.accentSoft,
        onSecondaryContainer: colors.accentText,
        tertiary: colors.accent,
        onTertiary: colors.onAccent,
        tertiaryContainer: colors.accentSoft,
        onTertiaryContainer: colors.accentText,
        error: colors.danger,
        onError: colors.background,
        errorContainer: colors.dangerSoft,
        onErrorContainer: colors.danger,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.card,
        onSurface: colors.text,
        surfaceVariant: colors.panel,
        onSurfaceVariant: colors.textSecondary,
        surfaceDisabled: colors.panel,
        onSurfaceDisabled: colors.textMuted,
        inverseSurface: colors.inverse,
        inverseOnSurface: colors.onInverse,
        inversePrimary: colors.inverseAccent,
        outline: colors.textMuted,
        outlineVariant: colors.border,
        shadow: colors.black,
        scrim: colors.black,
        backdrop: colors.scrim,
        elevation: {
            level0: colors.transparent,
            level1: colors.card,
            level2: colors.card,
            level3: colors.panel,
            level4: colors.panel,
            level5: colors.panel,
        },
    },
});

export const createNavigationTheme = ({ isDark, colors }) => ({
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
    },
});
