import { TextInput } from "react-native";
import { FONT_FAMILIES, TEXT_VARIANTS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** A borderless, themed TextInput. Its container draws the frame and the focus state. */
export const AppTextInput = (inputProps) => {
    const { colors, scheme } = useTheme();
    const { fontSize, maxScale } = TEXT_VARIANTS.body;

    return (
        <TextInput
            className="min-h-touch min-w-0 flex-1 py-2"
            style={{
                fontSize,
                fontFamily: FONT_FAMILIES.regular,
                color: colors.text,
                outlineWidth: 0,
                outlineStyle: "solid",
            }}
            maxFontSizeMultiplier={maxScale}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accentText}
            selectionColor={colors.accentText}
            keyboardAppearance={scheme}
            {...inputProps}
        />
    );
};
