import { useCallback } from "react";
import { isEpisode } from "../services/library/records";
import { useAdapters, useServices } from "./AppContext";
import { useAction } from "./useAction";
import { useToast } from "./useToast";

/**
 * Returns a stable `getItemActions(item)`, which describes the `read` and `save` toggles of a row as
 * `{ label, shortLabel, icon, onPress, onSwipe }`. Swipes, accessibility actions and the row's menu all use them.
 */
export const useItemActions = () => {
    const { haptics } = useAdapters();
    const { itemStates, playback } = useServices();
    const { showUndo } = useToast();
    const runAction = useAction();

    return useCallback(
        (item) => {
            const readState = isEpisode(item) ? "played" : "read";
            const nextReadState = item.read ? `un${readState}` : readState;

            const toggleRead = () => itemStates.setRead([item.key], !item.read);
            const togglePlayed = () => playback.setPlayed(item.key, !item.read);
            const toggleSaved = async () => {
                await itemStates.setSaved(item.key, !item.saved);
                if (!item.saved) return;
                showUndo("Removed from Saved", () =>
                    runAction(() => itemStates.setSaved(item.key, true, item.savedAt)),
                );
            };

            return {
                read: {
                    label: `Mark as ${nextReadState}`,
                    shortLabel: nextReadState[0].toUpperCase() + nextReadState.slice(1),
                    icon: item.read ? "ellipse-outline" : "checkmark-circle-outline",
                    onPress: () => runAction(isEpisode(item) ? togglePlayed : toggleRead),
                    // A swipe can be accidental, so it keeps an episode's position, queue entry and download.
                    onSwipe: () => runAction(toggleRead),
                },
                save: {
                    label: item.saved ? "Remove from Saved" : "Save",
                    shortLabel: item.saved ? "Unsave" : "Save",
                    icon: item.saved ? "material:bookmark-off-outline" : "bookmark-outline",
                    onPress: () => {
                        haptics.triggerImpact();
                        return runAction(toggleSaved);
                    },
                    onSwipe: () => runAction(toggleSaved),
                },
            };
        },
        [haptics, itemStates, playback, runAction, showUndo],
    );
};
