import { useRouter } from "expo-router";
import { useState } from "react";
import { useServices } from "../../../hooks/AppContext";
import { useAppStatus } from "../../../hooks/useAppStatus";
import { useGoBack } from "../../../hooks/useGoBack";
import { useFeed } from "../../../hooks/useLibrary";
import { useOpenItem } from "../../../hooks/useOpenItem";
import { useCurrentEpisode } from "../../../hooks/usePlayback";
import { getShowHref } from "../../../utils/routeHrefs";
import { DetailHeader } from "../../common/DetailHeader";
import { EmptyState } from "../../common/EmptyState";
import { IconButton } from "../../common/IconButton";
import { Screen } from "../../common/Screen";
import { ArtworkBackdrop } from "../ArtworkBackdrop";
import { getArtworkUrl } from "../EpisodeArtwork";
import { EpisodeMenu } from "../EpisodeMenu";
import { NowPlaying } from "./NowPlaying";
import { PlayerQueue } from "./PlayerQueue";

const PlayerHeader = ({ actions }) => (
    <DetailHeader backIcon="chevron-down" backLabel="Close player" actions={actions} />
);

const EmptyPlayer = () => {
    const router = useRouter();
    const areItemsLoaded = useAppStatus((status) => status.areItemsLoaded);

    return (
        <Screen isModal header={<PlayerHeader />}>
            {areItemsLoaded && (
                <EmptyState
                    icon="headset-outline"
                    title="Nothing playing"
                    message="Choose an episode to start listening."
                    action={{ label: "Go to Podcasts", onPress: () => router.dismissTo("/podcasts") }}
                />
            )}
        </Screen>
    );
};

const ActivePlayer = ({ item }) => {
    const router = useRouter();
    const { playback } = useServices();
    const closePlayer = useGoBack();
    const openItem = useOpenItem();
    const feed = useFeed(item.feedId);
    const [isQueueVisible, setIsQueueVisible] = useState(false);
    const [menuItemKey, setMenuItemKey] = useState(null);

    // The player closes first, because iOS presents a screen that is pushed over a modal as another modal.
    const openEpisode = (episode) => {
        closePlayer();
        openItem(episode);
    };
    const openShow = () => {
        closePlayer();
        router.navigate(getShowHref(item.feedId));
    };
    const stopPlayback = () => {
        closePlayer();
        playback.stop();
    };

    const headerActions = (
        <>
            <IconButton
                icon="material:playlist-play"
                iconSize={28}
                variant={isQueueVisible ? "tinted" : "plain"}
                label={isQueueVisible ? "Hide queue" : "Show queue"}
                onPress={() => setIsQueueVisible(!isQueueVisible)}
            />
            <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setMenuItemKey(item.key)} />
        </>
    );

    return (
        <Screen
            isModal
            header={<PlayerHeader actions={headerActions} />}
            backdrop={!isQueueVisible && <ArtworkBackdrop url={getArtworkUrl(item, feed)} height="64%" />}
        >
            {isQueueVisible ? (
                <PlayerQueue item={item} onOpen={openEpisode} onOpenMenu={setMenuItemKey} />
            ) : (
                <NowPlaying item={item} feed={feed} />
            )}
            <EpisodeMenu
                itemKey={menuItemKey}
                firstActions={[
                    { label: "Show notes", icon: "document-text-outline", onPress: () => openEpisode(item) },
                    feed?.isSubscribed && { label: "Go to podcast", icon: "albums-outline", onPress: openShow },
                ]}
                lastActions={[{ label: "Stop playback", icon: "stop-circle-outline", onPress: stopPlayback }]}
                onClose={() => setMenuItemKey(null)}
            />
        </Screen>
    );
};

export const PlayerScreen = () => {
    const item = useCurrentEpisode();
    return item ? <ActivePlayer item={item} /> : <EmptyPlayer />;
};
