import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

const VARIANTS = {
    neutral: { background: "bg-panel", color: "text" },
    raised: { background: "bg-raised", color: "text" },
    tinted: { background: "bg-accent-soft", color: "accentText" },
    primary: { background: "bg-accent", color: "onAccent" },
};

/** A compact button. With `isSelected` it is a checkbox, unless `role` is "radio" or "switch". */
export const Pill = ({
    label,
    accessibilityLabel = label,
    icon,
    isSelected,
    role = isSelected === undefined ? "button" : "checkbox",
    variant = isSelected ? "primary" : "neutral",
    isLoading = false,
    onPress,
    className = "",
    ...touchableProps
}) => {
    const { background, color } = VARIANTS[variant];

    return (
        <Touchable
            role={role}
            label={accessibilityLabel}
            aria-checked={isSelected}
            aria-busy={isLoading}
            onPress={isLoading ? undefined : onPress}
            className={`min-h-touch min-w-touch max-w-full justify-center py-1 ${className}`}
            {...touchableProps}
        >
            <View
                className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1.5 ${background}`}
            >
                {isLoading && <Spinner size={14} color={color} />}
                {!isLoading && icon && <Icon name={icon} size={17} color={color} />}
                <AppText variant="secondary" weight="semibold" color={color} className="shrink">
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
};
