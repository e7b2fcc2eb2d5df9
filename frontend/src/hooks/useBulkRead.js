import { formatQuantity } from "../utils/formatNumber";
import { useServices } from "./AppContext";
import { useAction } from "./useAction";
import { useToast } from "./useToast";

/** Returns `markItemsRead(items)`, which marks items of the list `scope` as read and offers Undo. */
export const useBulkRead = (scope) => {
    const { itemStates } = useServices();
    const { showMessage, showUndo } = useToast();
    const runAction = useAction();

    return (items) =>
        runAction(async () => {
            const changedKeys = await itemStates.markListRead(scope, items);
            // `changedKeys` includes copies in other feeds, which the list does not show.
            const listedKeys = new Set(items.map((item) => item.key));
            const markedCount = changedKeys.filter((key) => listedKeys.has(key)).length;
            if (markedCount === 0) return showMessage("Nothing to mark as read");
            return showUndo(`${formatQuantity(markedCount, "item")} marked as read`, () =>
                runAction(() => itemStates.setRead(changedKeys, false)),
            );
        });
};
