import { cleanLinkUrl } from "../services/content/cleanUrl";
import { getEpisodeTitle } from "../services/playback/getEpisodeTitle";
import { useAdapters } from "./AppContext";
import { useAction } from "./useAction";
import { useItemActions } from "./useItemActions";
import { useIsQueued, usePlayback } from "./usePlayback";
import { useQueueActions } from "./useQueueActions";

/** Returns the actions on the episode `item` by name, each `{ label, icon, onPress, isDisabled? }`. Null without `item`. */
export const useEpisodeActions = (item) => {
    const { sharing } = useAdapters();
    const runAction = useAction();
    const getItemActions = useItemActions();
    const queueActions = useQueueActions();
    const isQueued = useIsQueued(item?.key);
    const isCurrent = usePlayback((state) => state.itemKey === item?.key);
    if (!item) return null;

    // The audio URL is never shared: that of a private feed contains the subscriber's token.
    const shareUrl = cleanLinkUrl(item.link);
    const { read: readAction, save: saveAction } = getItemActions(item);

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
            label: item.read ? "Mark as unplayed" : "Mark as played",
            icon: item.read ? "checkmark-circle" : "checkmark-circle-outline",
            onPress: readAction.onPress,
        },
        toggleSaved: {
            label: saveAction.shortLabel,
            icon: item.saved ? "bookmark" : "bookmark-outline",
            onPress: saveAction.onPress,
        },
        share: {
            label: "Share",
            icon: "share-outline",
            isDisabled: !shareUrl,
            onPress: () => runAction(() => sharing.shareLink({ url: shareUrl, title: getEpisodeTitle(item) })),
        },
    };
};
