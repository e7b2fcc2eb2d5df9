/** Returns the `{ label, icon, onPress }` moves that the queue entry `itemKey` at `index` allows. */
export const getQueueMoveActions = (queueActions, itemKey, index, entryCount) =>
    [
        { label: "Move up", icon: "arrow-up", toIndex: index - 1 },
        { label: "Move down", icon: "arrow-down", toIndex: index + 1 },
    ]
        .filter(({ toIndex }) => index >= 0 && toIndex >= 0 && toIndex < entryCount)
        .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => queueActions.move(itemKey, toIndex) }));
