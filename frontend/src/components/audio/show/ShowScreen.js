import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { useState } from "react";
import { SPACING } from "../../../constants/theme";
import { useAppStatus } from "../../../hooks/useAppStatus";
import { useFeed } from "../../../hooks/useLibrary";
import { useListRefresh } from "../../../hooks/useListRefresh";
import { useOpenItem } from "../../../hooks/useOpenItem";
import { useShowEpisodeKeys } from "../../../hooks/useShowEpisodeKeys";
import { getScopeHref } from "../../../utils/listScope";
import { getEditFeedHref } from "../../../utils/routeHrefs";
import { ActionMenuSheet } from "../../common/ActionMenuSheet";
import { AppRefreshControl } from "../../common/AppRefreshControl";
import { EmptyState } from "../../common/EmptyState";
import { IconButton } from "../../common/IconButton";
import { FeedErrorNotice } from "../../items/FeedErrorNotice";
import { CoverScreen } from "../CoverScreen";
import { EpisodeMenu } from "../EpisodeMenu";
import { EpisodeRow } from "../EpisodeRow";
import { EpisodeSkeleton } from "../EpisodeSkeleton";
import { PodcastSettingsSheet } from "../PodcastSettingsSheet";
import { UnavailableScreen } from "../UnavailableScreen";
import { ShowHeader } from "./ShowHeader";

const CONTENT_STYLE = { paddingBottom: SPACING.lg };

const ShowPage = ({ feed }) => {
    const router = useRouter();
    const scope = { type: "feed", id: feed.id };
    const openItem = useOpenItem();
    const itemKeys = useShowEpisodeKeys(feed.id);
    const areItemsLoaded = useAppStatus((status) => status.areItemsLoaded);
    const [refreshShow, isRefreshing] = useListRefresh(scope);
    const [visibleSheet, setVisibleSheet] = useState(null);
    const [menuItemKey, setMenuItemKey] = useState(null);

    const closeSheet = () => setVisibleSheet(null);
    const openSettings = () => setVisibleSheet("settings");
    const openList = () => router.navigate(getScopeHref("/items", scope));
    const openSearch = () => router.navigate(getScopeHref("/search", scope));
    const editFeed = () => router.navigate(getEditFeedHref(feed.id));

    const headerActions = (
        <>
            <IconButton icon="search" label="Search this podcast" onPress={openSearch} />
            <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setVisibleSheet("menu")} />
        </>
    );
    const errorNotice = feed.lastError && (
        <FeedErrorNotice
            message={feed.lastError}
            isRefreshing={isRefreshing}
            onRefresh={refreshShow}
            onEditFeed={editFeed}
        />
    );
    const emptyState = (
        <EmptyState
            isInline
            icon="mic-outline"
            title="No episodes"
            message="New episodes appear here when the show publishes them."
            action={{ label: "Refresh", isLoading: isRefreshing, onPress: refreshShow }}
        />
    );

    return (
        <>
            <CoverScreen title={feed.title} artworkUrl={feed.iconUrl} actions={headerActions}>
                {(onScroll) => (
                    <FlashList
                        data={itemKeys}
                        keyExtractor={(itemKey) => itemKey}
                        renderItem={({ item: itemKey }) => (
                            <EpisodeRow
                                itemKey={itemKey}
                                hasShowTitle={false}
                                onOpen={openItem}
                                onOpenMenu={setMenuItemKey}
                            />
                        )}
                        ListHeaderComponent={
                            <ShowHeader
                                feed={feed}
                                notice={errorNotice}
                                onOpenSettings={openSettings}
                                onOpenList={openList}
                            />
                        }
                        ListEmptyComponent={areItemsLoaded ? emptyState : <EpisodeSkeleton />}
                        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refreshShow} />}
                        maintainVisibleContentPosition={{ disabled: true }}
                        contentContainerStyle={CONTENT_STYLE}
                        onScroll={onScroll}
                    />
                )}
            </CoverScreen>
            <ActionMenuSheet
                isVisible={visibleSheet === "menu"}
                title={feed.title}
                actions={[
                    { label: "Refresh", icon: "refresh", onPress: refreshShow },
                    { label: "Sort, filter and mark played", icon: "filter", onPress: openList },
                    { label: "Podcast settings", icon: "options-outline", onPress: openSettings },
                    { label: "Edit feed", icon: "create-outline", onPress: editFeed },
                ]}
                onClose={closeSheet}
            />
            <PodcastSettingsSheet feed={feed} isVisible={visibleSheet === "settings"} onClose={closeSheet} />
            <EpisodeMenu itemKey={menuItemKey} onClose={() => setMenuItemKey(null)} />
        </>
    );
};

export const ShowScreen = ({ feedId }) => {
    const feed = useFeed(feedId);
    if (feed?.isSubscribed) return <ShowPage feed={feed} />;
    return <UnavailableScreen title="Podcast not found" message="You no longer subscribe to this show." />;
};
