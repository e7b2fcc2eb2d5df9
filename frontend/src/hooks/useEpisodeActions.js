import { cleanLinkUrl } from "../services/content/cleanUrl";
import { getEpisodeTitle } from "../services/playback/getEpisodeTitle";
import { useAdapters, useServices } from "./AppContext";
import { useAction } from "./useAction";
import { useIsQueued, usePlayback } from "./usePlayback";
import { useQueueActions } from "./useQueueActions";

/** Returns the actions on the episode `item` by name, each `{ label, icon, onPress, isDisabled? }`. Null without `item`. */
export const useEpisodeActions = (item) => {
    const { haptics, sharing } = useAdapters();
    const { itemStates, playback } = useServices();
    const runAction = useAction();
    const queueActions = useQueueActions();
    const isQueued = useIsQueued(item?.key);
    const isCurrent = usePlayback((state) => state.itemKey === item?.key);
    if (!item) return null;

    // The audio URL is never shared: that of a private feed contains the subscriber's token.
    const shareUrl = cleanLinkUrl(item.link);
    const toggleSaved = () => {
        haptics.triggerImpact();
        runAction(() => itemStates.setSaved(item.key, !item.saved));
    };

    return {
        toggleQueued: {
            label: isQueued ? "Remove from queue" : "Add to queue",
            icon: isQueued ? "material:playlist-remove" : "material:playlist-plus",
            isDisabled: isCurrent,
            onPress: () => (isQueued ? queueActions.remove(item.key) : queueActions.addLast(item.key)),
        },
        playNext: {
            label: "Play next",
            icon: "material:playlist-play",
            isDisabled: isCurrent,
            onPress: () => queueActions.addNext(item.key),
        },
        togglePlayed: {
            label: item.read ? "Mark unplayed" : "Mark played",
            icon: item.read ? "checkmark-circle" : "checkmark-circle-outline",
            onPress: () => runAction(() => playback.setPlayed(item.key, !item.read)),
        },
        toggleSaved: {
            label: item.saved ? "Unsave" : "Save",
            icon: item.saved ? "bookmark" : "bookmark-outline",
            onPress: toggleSaved,
        },
        share: {
            label: "Share",
            icon: "share-outline",
            isDisabled: !shareUrl,
            onPress: () => runAction(() => sharing.shareLink({ url: shareUrl, title: getEpisodeTitle(item) })),
        },
    };
};
