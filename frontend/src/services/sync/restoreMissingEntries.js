import { pickFields } from "../../utils/recordFields";
import { COLLECTION_TYPES, createRecordKey, ITEM_TYPES } from "./recordTypes";

// These functions rebuild the entries of a ledger chunk that could not be read. The time of the lost edit is unknown,
// so an entry gets the earliest time at which it can have been made, and never replaces a later edit on another device.
// Deletions and default states are not rebuilt: without an entry, they cannot be told from what was never touched.

/** Adds the categories, filters and subscribed feeds that `ledger` lacks. */
export const restoreCollectionEntries = ({ library, ledger }) => {
    const restoreEntry = (type, id, record, editedAt) =>
        ledger.restoreEntry(createRecordKey(type, id), pickFields(record, COLLECTION_TYPES[type].fieldNames), editedAt);

    for (const category of library.categories.getAll()) restoreEntry("category", category.id, category, 0);
    for (const filter of library.filters.getAll()) restoreEntry("filter", filter.id, filter, 0);
    for (const feed of library.getSubscribedFeeds()) restoreEntry("feed", feed.syncKey, feed, feed.subscribedAt);
};

/** Adds the read, saved, position and queue states that `ledger` lacks. */
export const restoreItemEntries = async ({ library: { feeds, items, queue }, ledger }, yieldIfDue) => {
    for (const item of items.getAll()) {
        const restoreEntry = (type, editedAt, value = ITEM_TYPES[type].getValue(item)) => {
            const key = createRecordKey(type, feeds.get(item.feedId).syncKey, item.id);
            ledger.restoreEntry(key, value, editedAt ?? item.publishedAt);
        };
        const queueEntry = queue.get(item.key);
        if (item.read) restoreEntry("readState");
        if (item.saved) restoreEntry("savedItem", item.savedAt);
        if (item.playPositionSec > 0) restoreEntry("playbackPosition", item.lastPlayedAt);
        if (queueEntry) restoreEntry("queueEntry", undefined, { sortIndex: queueEntry.sortIndex });
        await yieldIfDue();
    }
};
