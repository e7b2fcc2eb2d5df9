import { useMemo } from "react";
import { useServices } from "./AppContext";
import { useAction } from "./useAction";
import { useToast } from "./useToast";

/** Returns stable queue edits that report their result in a toast. Removals offer Undo. */
export const useQueueActions = () => {
    const { queue } = useServices();
    const runAction = useAction();
    const { showMessage, showUndo } = useToast();

    return useMemo(() => {
        const listKeys = () => queue.listItems().map((item) => item.key);
        const move = (itemKey, toIndex) => runAction(() => queue.move(itemKey, toIndex));

        return {
            move,
            addLast: async (itemKey) => {
                if (await runAction(() => queue.addLast(itemKey))) showMessage("Added to the queue");
            },
            addNext: async (itemKey) => {
                if (await runAction(() => queue.addNext(itemKey))) showMessage("Plays next");
            },
            remove: async (itemKey) => {
                const index = listKeys().indexOf(itemKey);
                const isRemoved = await runAction(() => queue.remove(itemKey));
                if (isRemoved) showUndo("Removed from the queue", () => move(itemKey, index));
            },
            clear: async () => {
                const itemKeys = listKeys();
                const restoreQueue = () => runAction(() => Promise.all(itemKeys.map((key) => queue.addLast(key))));
                if (await runAction(queue.clear)) showUndo("Queue cleared", restoreQueue);
            },
        };
    }, [queue, runAction, showMessage, showUndo]);
};
