import { Platform, RefreshControl } from "react-native";
import { useAppStatus } from "../../hooks/useAppStatus";
import { useTheme } from "../../hooks/useTheme";

/**
 * A themed RefreshControl that is disabled offline. It forwards all props because Android passes the scroll view as its
 * child.
 */
export const AppRefreshControl = (refreshControlProps) => {
    const { colors } = useTheme();
    const isOnline = useAppStatus((status) => status.isOnline);

    // iOS ignores `enabled`.
    if (!isOnline && Platform.OS === "ios") return null;
    return (
        <RefreshControl
            enabled={isOnline}
            tintColor={colors.textMuted}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.card}
            {...refreshControlProps}
        />
    );
};
