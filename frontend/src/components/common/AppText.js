import { Text } from "react-native";
import { FONT_FAMILIES, TEXT_VARIANTS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const TABULAR_STYLE = { fontVariant: ["tabular-nums"] };

/** `variant` is a key of TEXT_VARIANTS, `weight` a key of FONT_FAMILIES and `color` a color token name. */
export const AppText = ({ variant = "body", weight, color = "text", isTabular = false, style, ...textProps }) => {
    const { colors } = useTheme();
    const { weight: defaultWeight, maxScale, ...metrics } = TEXT_VARIANTS[variant];
    const textStyle = { ...metrics, fontFamily: FONT_FAMILIES[weight ?? defaultWeight], color: colors[color] };

    return (
        <Text maxFontSizeMultiplier={maxScale} style={[textStyle, isTabular && TABULAR_STYLE, style]} {...textProps} />
    );
};
