import { createYielder } from "../../utils/createYielder";
import { isAggregateScope } from "./createItemLists";

const EDITS_PER_STEP = 50;
const LOOKUPS_PER_STEP = 500;

/** Edits the read and saved state of items. */
export const createItemStates = ({ adapters: { clock }, library, duplicateIndex }) => {
    const { items } = library;

    /** Returns the item at `itemKey` and its copies in other feeds. */
    const listCopies = (itemKey) => {
        const item = items.get(itemKey);
        return item ? [item, ...duplicateIndex.getDuplicates(item)] : [];
    };

    /** Returns one array of keys per feed, for the items at `itemKeys` and their copies in other feeds. */
    const groupKeysByFeed = async (itemKeys, yieldIfDue) => {
        const keysByFeedId = new Map();
        const addItem = ({ feedId, key }) => {
            if (keysByFeedId.has(feedId)) keysByFeedId.get(feedId).push(key);
            else keysByFeedId.set(feedId, [key]);
        };
        for (const [index, key] of itemKeys.entries()) {
            listCopies(key).forEach(addItem);
            if (index % LOOKUPS_PER_STEP === LOOKUPS_PER_STEP - 1) await yieldIfDue();
        }
        return keysByFeedId.values();
    };

    /** Like `setRead`, but leaves the items that satisfy `isSkipped` unchanged. */
    const updateReadStates = async (itemKeys, read, isSkipped) => {
        const yieldIfDue = createYielder();
        const changedKeys = [];
        // A small edit takes effect in the caller's synchronous step.
        const isLarge = itemKeys.length > EDITS_PER_STEP;
        const keyGroups = isLarge
            ? await groupKeysByFeed(itemKeys, yieldIfDue)
            : [itemKeys.flatMap(listCopies).map((item) => item.key)];
        for (const keys of keyGroups) {
            for (const [index, key] of keys.entries()) {
                const item = items.get(key);
                if (item && item.read !== read && !isSkipped(item)) {
                    items.update(key, { read }, "user");
                    changedKeys.push(key);
                }
                if (index % EDITS_PER_STEP === EDITS_PER_STEP - 1) await yieldIfDue();
            }
            // A flush serializes its chunks in one task, so a large edit is stored one feed at a time.
            await library.flush();
            await yieldIfDue();
        }
        return changedKeys;
    };

    /** Sets `read` on the items at `itemKeys` and their copies in other feeds. Returns the keys that changed. */
    const setRead = (itemKeys, read) => updateReadStates(itemKeys, read, () => false);

    /**
     * Marks `listedItems` of the list `scope` as read, and returns the keys to pass to `setRead` for Undo.
     * An aggregate list skips the episodes that the user is keeping for later.
     */
    const markListRead = (scope, listedItems) => {
        const itemKeys = listedItems.map((item) => item.key);
        return isAggregateScope(scope) ? updateReadStates(itemKeys, true, library.isInUse) : setRead(itemKeys, true);
    };

    /** Saves or unsaves an item. Undo passes the earlier `savedAt`, so that the item returns to its position. */
    const setSaved = (itemKey, saved, savedAt = clock.getTime()) => {
        items.update(itemKey, { saved, savedAt: saved ? savedAt : null }, "user");
        return library.flush();
    };

    return { setRead, markListRead, setSaved };
};
