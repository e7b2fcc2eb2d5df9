import { compareBySortIndex } from "../library/records";

// Two devices can pick the same sortIndex. An item's id is the same on both, so it breaks the tie.
const compareEntries = (first, second) =>
    compareBySortIndex(first, second) || (first.item.id < second.item.id ? -1 : 1);

const getSortIndexBetween = (previous, next) => {
    if (previous && next) return (previous.sortIndex + next.sortIndex) / 2;
    return next ? next.sortIndex - 1 : (previous?.sortIndex ?? 0) + 1;
};

/** The episodes to play next. The current episode is not listed, although its entry stays until it has started. */
export const createQueue = ({ library, playbackStore }) => {
    const { items, queue } = library;

    const isCurrent = (itemKey) => itemKey === playbackStore.getState().itemKey;

    const listEntries = () =>
        queue
            .getAll()
            .map((entry) => ({ ...entry, item: items.get(entry.itemKey) }))
            .filter((entry) => entry.item && !isCurrent(entry.itemKey))
            .sort(compareEntries);

    /** Changes one entry, so that concurrent edits on two devices merge, unless no sortIndex fits at `index`. */
    const insertAt = async (itemKey, index) => {
        if (!items.get(itemKey) || isCurrent(itemKey)) return;
        const entries = listEntries().filter((entry) => entry.itemKey !== itemKey);
        const clampedIndex = Math.max(0, Math.min(index, entries.length));
        const neighbors = [entries[clampedIndex - 1], entries[clampedIndex]];
        const sortIndex = getSortIndexBetween(...neighbors);
        if (neighbors.some((neighbor) => neighbor?.sortIndex === sortIndex)) {
            entries.splice(clampedIndex, 0, { itemKey });
            entries.forEach((entry, newIndex) => queue.put({ itemKey: entry.itemKey, sortIndex: newIndex }, "user"));
        } else {
            queue.put({ itemKey, sortIndex }, "user");
        }
        await library.flush();
    };

    const removeEntries = (itemKeys) => {
        for (const itemKey of itemKeys) queue.remove(itemKey, "user");
        return library.flush();
    };

    return {
        listItems: () => listEntries().map((entry) => entry.item),
        isQueued: (itemKey) => queue.get(itemKey) !== undefined && !isCurrent(itemKey),
        addLast: (itemKey) => insertAt(itemKey, Infinity),
        addNext: (itemKey) => insertAt(itemKey, 0),
        move: insertAt,
        remove: (itemKey) => removeEntries([itemKey]),
        clear: () => removeEntries(queue.getAll().map((entry) => entry.itemKey)),
    };
};
