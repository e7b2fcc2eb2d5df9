import { View } from "react-native";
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

    return (
        <View role={role} className={`flex-row items-center gap-2 rounded-button pl-3 ${background} ${className}`}>
            <Icon name={icon} size={18} color={color} />
            <AppText variant="secondary" weight="medium" color={color} className="flex-1 py-2 pr-2">
                {message}
            </AppText>
            {action && (
                <Touchable className="min-h-touch min-w-touch justify-center px-3" onPress={action.onPress}>
                    <AppText variant="secondary" weight="semibold">
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
};
