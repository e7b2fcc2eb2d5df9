import { useCallback } from "react";
import { isEpisode } from "../services/library/records";
import { useAdapters, useServices } from "./AppContext";
import { useAction } from "./useAction";
import { useToast } from "./useToast";

/**
 * Returns a stable `getItemActions(item)`, which describes the `read` and `save` toggles of a row as
 * `{ label, shortLabel, icon, onPress }`. Swipes, accessibility actions and the row's menu all use them.
 */
export const useItemActions = () => {
    const { haptics } = useAdapters();
    const { itemStates } = useServices();
    const { showUndo } = useToast();
    const runAction = useAction();

    return useCallback(
        (item) => {
            const readState = isEpisode(item) ? "played" : "read";
            const nextReadState = item.read ? `un${readState}` : readState;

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
                    onPress: () => runAction(() => itemStates.setRead([item.key], !item.read)),
                },
                save: {
                    label: item.saved ? "Remove from Saved" : "Save",
                    shortLabel: item.saved ? "Unsave" : "Save",
                    icon: item.saved ? "material:bookmark-off-outline" : "bookmark-outline",
                    onPress: () => {
                        haptics.triggerImpact();
                        return runAction(toggleSaved);
                    },
                },
            };
        },
        [haptics, itemStates, runAction, showUndo],
    );
};
