import { View } from "react-native";
import { useAppStatus } from "../../hooks/useAppStatus";
import { Pill } from "../common/Pill";
import { FeedNotice } from "../feeds/FeedNotice";

/** The last refresh error of a feed, above the items that it already has. */
export const FeedErrorNotice = ({ message, isRefreshing, onRefresh, onEditFeed }) => {
    const isOnline = useAppStatus((status) => status.isOnline);

    return (
        <View className="px-4 pt-1">
            <FeedNotice tone="warning" title="Couldn't refresh" message={message}>
                <Pill
                    label="Retry"
                    variant="raised"
                    isLoading={isRefreshing}
                    isDisabled={!isOnline}
                    onPress={onRefresh}
                />
                <Pill label="Edit feed" variant="raised" onPress={onEditFeed} />
            </FeedNotice>
        </View>
    );
};
