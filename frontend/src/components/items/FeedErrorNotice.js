import { View } from "react-native";
import { useAppStatus } from "../../hooks/useAppStatus";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";

/** The last refresh error of a feed, above the items that it already has. */
export const FeedErrorNotice = ({ message, isRefreshing, onRefresh, onEditFeed }) => {
    const isOnline = useAppStatus((status) => status.isOnline);

    return (
        <View role="status" className="mx-4 mt-1 flex-row gap-2.5 rounded-card bg-card px-3.5 pb-2 pt-3">
            <Icon name="warning-outline" color="warning" />
            <View className="flex-1">
                <AppText weight="semibold">Couldn&apos;t refresh</AppText>
                <AppText variant="secondary" color="textSecondary">
                    {message}
                </AppText>
                <View className="mt-1 flex-row flex-wrap gap-x-2">
                    <Pill
                        label="Retry"
                        icon="refresh"
                        variant="tinted"
                        isLoading={isRefreshing}
                        isDisabled={!isOnline}
                        onPress={onRefresh}
                    />
                    <Pill label="Edit Feed" onPress={onEditFeed} />
                </View>
            </View>
        </View>
    );
};
