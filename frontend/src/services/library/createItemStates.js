import { createYielder } from "../../utils/createYielder";
import { isAggregateScope } from "./createItemLists";

/** Edits the read and saved state of items. */
export const createItemStates = ({ adapters: { clock }, library, duplicateIndex }) => {
    const { items } = library;

    /** Sets `read` on the items at `itemKeys` and their copies in other feeds. Returns the keys that changed. */
    const setRead = async (itemKeys, read) => {
        const yieldIfDue = createYielder();
        const changedKeys = [];
        const keysByFeedId = new Map();
        for (const item of itemKeys.map(items.get).filter(Boolean)) {
            if (!keysByFeedId.has(item.feedId)) keysByFeedId.set(item.feedId, []);
            keysByFeedId.get(item.feedId).push(item.key);
        }
        // One feed at a time, so that a flush serializes few chunks and each chunk is written once.
        for (const keys of keysByFeedId.values()) {
            const feedItems = keys.map(items.get).filter(Boolean);
            for (const item of feedItems.flatMap((feedItem) => [feedItem, ...duplicateIndex.getDuplicates(feedItem)])) {
                if (item.read === read) continue;
                items.update(item.key, { read }, "user");
                changedKeys.push(item.key);
            }
            await library.flush();
            await yieldIfDue();
        }
        return changedKeys;
    };

    /**
     * Marks `listedItems` of the list `scope` as read, and returns the keys to pass to `setRead` for Undo.
     * An aggregate list skips the episodes that the user is keeping for later.
     */
    const markListRead = (scope, listedItems) => {
        const isSkipped = isAggregateScope(scope) ? library.isInUse : () => false;
        const itemKeys = listedItems.filter((item) => !isSkipped(item)).map((item) => item.key);
        return setRead(itemKeys, true);
    };

    /** Saves or unsaves an item. Undo passes the earlier `savedAt`, so that the item returns to its position. */
    const setSaved = (itemKey, saved, savedAt = clock.getTime()) => {
        items.update(itemKey, { saved, savedAt: saved ? savedAt : null }, "user");
        return library.flush();
    };

    return { setRead, markListRead, setSaved };
};
