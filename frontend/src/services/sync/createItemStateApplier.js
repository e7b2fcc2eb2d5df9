import { createRecordKey, ITEM_TYPE_NAMES, ITEM_TYPES, parseRecordKey, pickFields } from "./recordTypes";

/** Keeps the read, saved, position and queue state of items equal to the ledger, also for items fetched later. */
export const createItemStateApplier = ({ library: { feeds, items, queue }, duplicateIndex, ledger, itemFinder }) => {
    const getEntry = (type, item) => ledger.getEntry(createRecordKey(type, feeds.get(item.feedId).syncKey, item.id));

    /** The device that read an article has no record for the copies in other feeds that it had not fetched. */
    const applyToDuplicates = (item, { read }) => {
        for (const duplicate of duplicateIndex.getDuplicates(item)) {
            if (!getEntry("readState", duplicate)) items.update(duplicate.key, { read }, "sync");
        }
    };

    const applyValue = (type, itemKey, value) => {
        if (type !== "queueEntry") items.update(itemKey, pickFields(value, ITEM_TYPES[type].fieldNames), "sync");
        else if (value === null) queue.remove(itemKey, "sync");
        else if (queue.get(itemKey)) queue.update(itemKey, { sortIndex: value.sortIndex }, "sync");
        else queue.put({ itemKey, sortIndex: value.sortIndex }, "sync");
    };

    const applyEntry = ({ key, value }) => {
        const { type, id, itemId } = parseRecordKey(key);
        const item = itemId !== undefined && itemFinder.findItem(itemFinder.findFeed(id), itemId);
        if (!item) return;
        applyValue(type, item.key, value);
        if (type === "readState") applyToDuplicates(item, value);
    };

    ledger.subscribe(({ next, origin }) => origin === "sync" && applyEntry(next));

    items.subscribe(({ previous, next }) => {
        if (!next || previous?.id === next.id || !ledger.isLoaded()) return;
        for (const type of ITEM_TYPE_NAMES) {
            const entry = getEntry(type, next);
            if (entry) applyValue(type, next.key, entry.value);
        }
    });

    /** Applies every entry of the feed with `syncKey`. */
    const applyFeedEntries = async (syncKey, yieldIfDue) => {
        for (const [index, { key }] of ledger.listItemEntries(syncKey).entries()) {
            if (index % 100 === 0) await yieldIfDue();
            applyEntry(ledger.getEntry(key));
        }
    };

    return { applyFeedEntries };
};
