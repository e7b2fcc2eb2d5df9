import { View } from "react-native";
import { MAX_BAR_FONT_SCALE } from "../../constants/theme";
import { useGoBack } from "../../hooks/useGoBack";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** The header of a stack screen. `actions` are IconButtons. */
export const DetailHeader = ({ title, subtitle, actions, backIcon = "chevron-back", backLabel = "Back" }) => {
    const goBack = useGoBack();

    return (
        <View className="min-h-14 flex-row items-center px-1.5 py-1">
            <IconButton icon={backIcon} iconSize={26} label={backLabel} onPress={goBack} />
            <View className="flex-1 px-1">
                {Boolean(title) && (
                    <AppText
                        role="heading"
                        variant={subtitle ? "body" : "heading"}
                        weight="semibold"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {title}
                    </AppText>
                )}
                {Boolean(subtitle) && (
                    <AppText
                        variant="caption"
                        color="textMuted"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {subtitle}
                    </AppText>
                )}
            </View>
            {actions}
        </View>
    );
};
