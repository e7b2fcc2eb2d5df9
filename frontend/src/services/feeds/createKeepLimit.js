import { compareNewestFirst, getKeepLimit } from "../library/records";
import { addDroppedEntry } from "./createDroppedIds";

/** Applies a feed's keep limit. Saved items and episodes in use are never deleted, and do not count toward it. */
export const createKeepLimit = ({ library, droppedIds }) => {
    const { feeds, items } = library;

    /** Returns those of the feed's stored items and `newEntries` (each with `publishedAt`) that exceed its limit. */
    const getExcessEntries = (feedId, newEntries = []) => {
        const limit = getKeepLimit(feeds.get(feedId));
        const storedItems = items.getPartition(feedId);
        if (storedItems.length + newEntries.length <= limit) return [];
        return [...storedItems.filter((item) => !item.saved && !library.isInUse(item)), ...newEntries]
            .sort(compareNewestFirst)
            .slice(limit);
    };

    /** Deletes the excess items of `feedId` in memory. */
    const applyKeepLimit = (feedId) => {
        const excessItems = getExcessEntries(feedId);
        if (excessItems.length === 0) return;
        const dropped = droppedIds.getEntries(feedId);
        for (const item of excessItems) {
            addDroppedEntry(dropped.deleted, item);
            items.remove(item.key);
        }
        droppedIds.setEntries(feedId, dropped);
    };

    return { getExcessEntries, applyKeepLimit };
};
