import { RefreshControl } from "react-native";
import { useTheme } from "../../hooks/useTheme";

/** A themed RefreshControl. It forwards all props because Android passes the scroll view as its child. */
export const AppRefreshControl = (refreshControlProps) => {
    const { colors } = useTheme();

    return (
        <RefreshControl
            tintColor={colors.textMuted}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.card}
            {...refreshControlProps}
        />
    );
};
