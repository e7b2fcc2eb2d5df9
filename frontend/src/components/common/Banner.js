import { View } from "react-native";
import { MAX_PINNED_FONT_SCALE } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const TONES = {
    neutral: { background: "bg-panel", color: "textSecondary", icon: "information-circle-outline", role: "status" },
    warning: { background: "bg-warning-soft", color: "warning", icon: "warning-outline", role: "status" },
    danger: { background: "bg-danger-soft", color: "danger", icon: "alert-circle-outline", role: "alert" },
};

/** An inline notice. `action` is `{ label, onPress }`. */
export const Banner = ({ message, tone = "neutral", icon = TONES[tone].icon, action, className = "" }) => {
    const { background, color, role } = TONES[tone];
    const isLargeText = useIsLargeText();
    const layoutClasses = isLargeText ? "items-end" : "flex-row items-center gap-2";

    return (
        <View role={role} className={`rounded-button pl-3 ${layoutClasses} ${background} ${className}`}>
            {!isLargeText && <Icon name={icon} size={18} color={color} />}
            <AppText
                variant="secondary"
                weight="medium"
                color={color}
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                className={`py-2 pr-2 ${isLargeText ? "w-full" : "flex-1"}`}
            >
                {message}
            </AppText>
            {action && (
                <Touchable className="min-h-touch min-w-touch justify-center px-3" onPress={action.onPress}>
                    <AppText variant="secondary" weight="semibold" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
};
