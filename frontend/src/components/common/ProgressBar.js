import { View } from "react-native";

/** `progress` is a fraction from 0 to 1. Without a `label` the bar is decorative, for use inside a labeled control. */
export const ProgressBar = ({ progress, label, height = 4, className = "" }) => {
    const percent = Math.min(1, Math.max(0, progress || 0)) * 100;

    return (
        <View
            accessible={Boolean(label)}
            role="progressbar"
            aria-label={label}
            aria-hidden={!label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            className={`overflow-hidden rounded-full bg-border ${className}`}
            style={{ height }}
        >
            <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
    );
};
