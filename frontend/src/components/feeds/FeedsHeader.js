import { useRouter } from "expo-router";
import { View } from "react-native";
import { useAppStore } from "../../hooks/AppContext";
import { useAppStatus } from "../../hooks/useAppStatus";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useRefreshAction } from "../../hooks/useRefreshAction";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { formatRelativeTime } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatNumber";
import { joinDetails } from "../../utils/joinText";
import { Banner } from "../common/Banner";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { TabHeader } from "../common/TabHeader";

const describeLastRefresh = (feeds, now) => {
    if (feeds.length === 0) return null;
    const lastFetchedAt = feeds.reduce((latest, feed) => Math.max(latest, feed.lastFetchedAt ?? 0), 0);
    return lastFetchedAt > 0 ? `Updated ${formatRelativeTime(lastFetchedAt, now)}` : "Not updated yet";
};

export const FeedsHeader = ({ feeds }) => {
    const router = useRouter();
    const now = useCurrentTime();
    const [refreshFeeds] = useRefreshAction();
    const { isPaused: isSyncPaused } = useSyncStatus();
    const isOnline = useAppStatus((status) => status.isOnline);
    const { completedCount, totalCount } = useAppStore("refreshProgress", (progress) => progress);
    const isRefreshing = totalCount > 0;

    const subtitle = isRefreshing
        ? `Refreshing ${formatCount(completedCount + 1)} of ${formatCount(totalCount)}…`
        : joinDetails(describeLastRefresh(feeds, now), isSyncPaused && !isOnline && "Sync paused");

    const actions = (
        <>
            {feeds.length > 0 && (
                <>
                    <IconButton
                        icon="refresh"
                        variant="filled"
                        iconSize={20}
                        label="Refresh"
                        isLoading={isRefreshing}
                        isDisabled={!isOnline}
                        onPress={refreshFeeds}
                    />
                    <IconButton
                        icon="search"
                        variant="filled"
                        iconSize={20}
                        label="Search"
                        onPress={() => router.push("/search")}
                    />
                </>
            )}
            <IconButton
                icon="add"
                variant="primary"
                iconSize={24}
                label="Add feed"
                isDisabled={!isOnline}
                onPress={() => router.push("/add-feed")}
            />
        </>
    );

    return (
        <>
            <View>
                <TabHeader title="Feeds" subtitle={subtitle} actions={actions} />
                {isRefreshing && (
                    <ProgressBar
                        label="Refreshing feeds"
                        progress={completedCount / totalCount}
                        height={2}
                        className="absolute inset-x-4 bottom-1.5"
                    />
                )}
            </View>
            {/* Offline, a pause needs no action, so the subtitle states it. */}
            {isSyncPaused && isOnline && (
                <Banner
                    tone="warning"
                    icon="sync-outline"
                    message="Sync paused"
                    action={{ label: "Details", onPress: () => router.push("/settings/sync") }}
                    className="mx-4 mb-3"
                />
            )}
        </>
    );
};
