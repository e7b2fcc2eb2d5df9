import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

const TONES = {
    neutral: { background: "bg-card", color: "text", icon: "checkmark-circle" },
    warning: { background: "bg-warning-soft", color: "warning", icon: "warning" },
    danger: { background: "bg-danger-soft", color: "danger", icon: "alert-circle" },
};

/** An outcome with its cause on a second line. `children` are the controls that act on it. */
export const FeedNotice = ({ title, message, tone = "danger", children }) => {
    const { background, color, icon } = TONES[tone];
    const isLargeText = useIsLargeText();
    useAnnouncement(`${title}. ${message}`);

    return (
        <View role="alert" className={`flex-row gap-3 rounded-card p-4 ${background}`}>
            {!isLargeText && <Icon name={icon} color={color} />}
            <View className="flex-1 gap-0.5">
                <AppText weight="semibold" color={color}>
                    {title}
                </AppText>
                <AppText variant="secondary" color="textSecondary">
                    {message}
                </AppText>
                {children && <View className="-mb-1 mt-1.5 flex-row flex-wrap gap-x-2">{children}</View>}
            </View>
        </View>
    );
};
