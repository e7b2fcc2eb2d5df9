import { useRouter, useScrollToTop } from "expo-router";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "../../../constants/theme";
import { useServices } from "../../../hooks/AppContext";
import { usePendingAction } from "../../../hooks/useAction";
import { useAppStatus } from "../../../hooks/useAppStatus";
import { useFeeds } from "../../../hooks/useLibrary";
import { useOpenItem } from "../../../hooks/useOpenItem";
import { useContinueListening, useQueue } from "../../../hooks/usePlayback";
import { AppRefreshControl } from "../../common/AppRefreshControl";
import { EmptyState } from "../../common/EmptyState";
import { IconButton } from "../../common/IconButton";
import { Screen } from "../../common/Screen";
import { TabHeader } from "../../common/TabHeader";
import { EpisodeMenu } from "../EpisodeMenu";
import { EpisodeSkeleton } from "../EpisodeSkeleton";
import { QueueSection } from "../QueueSection";
import { ContinueListening } from "./ContinueListening";
import { NewEpisodes } from "./NewEpisodes";
import { ShowGrid } from "./ShowGrid";

const INITIAL_QUEUE_ENTRY_COUNT = 5;
const CONTENT_STYLE = { gap: SPACING.md, paddingBottom: SPACING.xl };

const useContentWidth = () => {
    const { left, right } = useSafeAreaInsets();
    return Math.min(MAX_CONTENT_WIDTH, useWindowDimensions().width - left - right);
};

const PodcastSections = ({ podcasts, hasQueue }) => {
    const { refresh } = useServices();
    const openItem = useOpenItem();
    const contentWidth = useContentWidth();
    const [runRefresh, isRefreshing] = usePendingAction();
    const [menuItemKey, setMenuItemKey] = useState(null);
    const scrollRef = useAnimatedRef();
    useScrollToTop(scrollRef);

    const refreshPodcasts = () => runRefresh(() => refresh.refreshAutomaticFeeds(podcasts));

    return (
        <>
            <Animated.ScrollView
                ref={scrollRef}
                contentContainerStyle={CONTENT_STYLE}
                refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refreshPodcasts} />}
            >
                <ContinueListening contentWidth={contentWidth} onOpen={openItem} onOpenMenu={setMenuItemKey} />
                {hasQueue && (
                    <QueueSection scrollRef={scrollRef} initialCount={INITIAL_QUEUE_ENTRY_COUNT} onOpen={openItem} />
                )}
                <NewEpisodes onOpen={openItem} onOpenMenu={setMenuItemKey} />
                {podcasts.length > 0 && <ShowGrid feeds={podcasts} contentWidth={contentWidth} />}
            </Animated.ScrollView>
            <EpisodeMenu itemKey={menuItemKey} onClose={() => setMenuItemKey(null)} />
        </>
    );
};

const PodcastsContent = () => {
    const router = useRouter();
    const isOffline = useAppStatus((status) => !status.isOnline);
    const podcasts = useFeeds().filter((feed) => feed.kind === "podcast");
    // An article feed can also carry episodes, so these lists can have items without any podcast.
    const hasQueue = useQueue().length > 0;
    const hasStartedEpisodes = useContinueListening().length > 0;

    if (podcasts.length > 0 || hasQueue || hasStartedEpisodes) {
        return <PodcastSections podcasts={podcasts} hasQueue={hasQueue} />;
    }
    return (
        <EmptyState
            icon="headset-outline"
            title="No podcasts yet"
            message="Add a show by its feed address, or find one in Discover."
            action={{ label: "Add a podcast", isDisabled: isOffline, onPress: () => router.navigate("/add-feed") }}
            secondaryAction={{ label: "Browse Discover", onPress: () => router.navigate("/discover") }}
        />
    );
};

export const PodcastsScreen = () => {
    const router = useRouter();
    const areItemsLoaded = useAppStatus((status) => status.areItemsLoaded);
    const isOffline = useAppStatus((status) => !status.isOnline);

    const actions = (
        <>
            <IconButton
                icon="download-outline"
                variant="filled"
                iconSize={20}
                label="Downloads"
                onPress={() => router.navigate("/downloads")}
            />
            <IconButton
                icon="add"
                variant="primary"
                iconSize={24}
                label="Add podcast"
                isDisabled={isOffline}
                onPress={() => router.navigate("/add-feed")}
            />
        </>
    );

    return (
        <Screen header={<TabHeader title="Podcasts" actions={actions} />}>
            {areItemsLoaded ? <PodcastsContent /> : <EpisodeSkeleton />}
        </Screen>
    );
};
