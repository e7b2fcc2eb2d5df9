import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

const VARIANTS = {
    primary: { background: "bg-accent", color: "onAccent" },
    secondary: { background: "bg-panel", color: "text" },
    tinted: { background: "bg-accent-soft", color: "accentText" },
    plain: { background: "bg-transparent", color: "accentText" },
    danger: { background: "bg-danger-fill", color: "white" },
};

export const Button = ({
    label,
    accessibilityLabel = label,
    icon,
    variant = "primary",
    isLoading = false,
    onPress,
    className = "",
    ...touchableProps
}) => {
    const { background, color } = VARIANTS[variant];

    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isLoading}
            onPress={isLoading ? undefined : onPress}
            className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2.5 ${background} ${className}`}
            {...touchableProps}
        >
            {isLoading && <Spinner size={18} color={color} />}
            {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
            <AppText weight="semibold" color={color} className="shrink text-center">
                {label}
            </AppText>
        </Touchable>
    );
};
