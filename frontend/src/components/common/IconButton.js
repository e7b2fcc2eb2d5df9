import { View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

const VARIANTS = {
    plain: { background: "bg-transparent", color: "text" },
    filled: { background: "bg-panel", color: "text" },
    tinted: { background: "bg-accent-soft", color: "accentText" },
    primary: { background: "bg-accent", color: "onAccent" },
};

/** `size` is the diameter of the visible circle; the touch target is never smaller than MIN_TOUCH_SIZE. */
export const IconButton = ({
    icon,
    variant = "plain",
    size = 40,
    iconSize = Math.round(size * 0.56),
    color = VARIANTS[variant].color,
    isLoading = false,
    className = "",
    ...touchableProps
}) => {
    const touchSize = Math.max(size, MIN_TOUCH_SIZE);

    return (
        <Touchable
            aria-busy={isLoading}
            className={`items-center justify-center rounded-full ${className}`}
            style={{ width: touchSize, height: touchSize }}
            {...touchableProps}
        >
            <View
                className={`items-center justify-center rounded-full ${VARIANTS[variant].background}`}
                style={{ width: size, height: size }}
            >
                {isLoading ? (
                    <Spinner size={iconSize - 4} color={color} />
                ) : (
                    <Icon name={icon} size={iconSize} color={color} />
                )}
            </View>
        </Touchable>
    );
};
