import { pickFields } from "../../utils/recordFields";
import { createRecordKey, ITEM_TYPE_NAMES, ITEM_TYPES, parseRecordKey } from "./recordTypes";

/** Keeps the read, saved, position and queue state of items equal to the ledger, also for items fetched later. */
export const createItemStateApplier = ({ library: { feeds, items, queue }, duplicateIndex, ledger, itemFinder }) => {
    const getRecordKey = (type, item) =>
        createRecordKey(type, ledger.resolveId("feed", feeds.get(item.feedId).syncKey), item.id);

    const getEntry = (type, item) => ledger.getEntry(getRecordKey(type, item));

    /** The device that read an article has no record for the copies in other feeds that it had not fetched. */
    const applyToDuplicates = (item, { read }) => {
        for (const duplicate of duplicateIndex.getDuplicates(item)) {
            if (!getEntry("readState", duplicate)) items.update(duplicate.key, { read }, "sync");
        }
    };

    const applyValue = (type, item, value) => {
        const itemKey = item.key;
        if (type !== "queueEntry") items.update(itemKey, pickFields(value, ITEM_TYPES[type].fieldNames), "sync");
        else if (value === null) queue.remove(itemKey, "sync");
        else if (queue.get(itemKey)) queue.update(itemKey, { sortIndex: value.sortIndex }, "sync");
        else queue.put({ itemKey, sortIndex: value.sortIndex }, "sync");
        if (type === "readState") applyToDuplicates(item, value);
    };

    const applyEntry = ({ key, value }) => {
        const { type, id, itemId } = parseRecordKey(key);
        const item = itemId !== undefined && itemFinder.findItem(itemFinder.findFeed(id), itemId);
        if (item) applyValue(type, item, value);
    };

    const applyItemEntries = (item) => {
        for (const type of ITEM_TYPE_NAMES) {
            const entry = getEntry(type, item);
            if (entry) applyValue(type, item, entry.value);
        }
    };

    /** Gives `item` the entries of `sourceItem` that are more recent than its own, and applies them. */
    const copyItemEntries = (sourceItem, item, typeNames = ITEM_TYPE_NAMES) => {
        for (const type of typeNames) {
            const entry = getEntry(type, sourceItem);
            if (entry) ledger.copyVersion(entry, getRecordKey(type, item));
        }
        applyItemEntries(item);
    };

    ledger.subscribe(({ next, origin }) => origin === "sync" && applyEntry(next));

    items.subscribe(({ previous, next, origin }) => {
        if (!next || !ledger.isLoaded()) return;
        if (!previous) return applyItemEntries(next);
        // A device that first fetches the item after its guid has changed knows it by the new id alone.
        if (previous.id !== next.id) return copyItemEntries(previous, next);
        // A fetch has marked this copy of a read article as read. Another device may never fetch that article.
        if (origin === "app" && next.read && !previous.read) {
            for (const duplicate of duplicateIndex.getDuplicates(next)) copyItemEntries(duplicate, next, ["readState"]);
        }
    });

    /** Applies every entry of the feed with `syncKey`. */
    const applyFeedEntries = async (syncKey, yieldIfDue) => {
        for (const [index, { key }] of ledger.listItemEntries(syncKey).entries()) {
            if (index % 100 === 0) await yieldIfDue();
            applyEntry(ledger.getEntry(key));
        }
    };

    return { applyFeedEntries, copyItemEntries };
};
