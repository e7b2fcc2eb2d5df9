import { createFeedRecord } from "../library/records";
import { getCurrentValue, isAlias, isSameValue, parseRecordKey, pickFields, SYNCED_FEED_FIELDS } from "./recordTypes";

const NEVER_FETCHED = { etag: null, lastModified: null, lastFetchedAt: null, backoffUntil: null, retryAfter: null };

/** Makes the library's feeds equal to the ledger's. */
export const createFeedApplier = (dependencies) => {
    const { adapters, library, subscriptions, feedRemover, ledger, itemFinder, itemSnapshots, itemStateApplier } =
        dependencies;
    const { feeds, items, queue } = library;

    const compareByRetention = (first, second) =>
        second.isSubscribed - first.isSubscribed ||
        second.hasCredentials - first.hasCredentials ||
        items.getPartition(second.id).length - items.getPartition(first.id).length;

    /** Copies the items that the user keeps from `duplicate` to `feed`, then removes `duplicate`. */
    const absorbFeed = async (feed, duplicate) => {
        feeds.update(duplicate.id, { isSubscribed: false }, "sync");
        for (const item of items.getPartition(duplicate.id)) {
            if (!item.saved && !library.isInUse(item)) continue;
            const snapshot = await itemSnapshots.readSnapshot(item, { includesContent: true });
            await itemSnapshots.insertItem(feed.id, item.id, snapshot);
        }
        await library.flush();
        await library.withFeedLock(duplicate.id, () => {
            for (const { key } of items.getPartition(duplicate.id)) {
                queue.remove(key, "sync");
                items.remove(key, "sync");
            }
        });
        await feedRemover.deleteFeed(duplicate.id, "sync");
        feeds.remove(duplicate.id, "sync");
    };

    /** Leaves one feed in the library for each group of merged records, under the group's lowest key. */
    const applyAliases = async (yieldIfDue) => {
        const aliasesBySyncKey = new Map();
        for (const { key } of ledger.listCollectionEntries("feed").filter(isAlias)) {
            const { id } = parseRecordKey(key);
            const syncKey = ledger.resolveId("feed", id);
            aliasesBySyncKey.set(syncKey, [...(aliasesBySyncKey.get(syncKey) ?? []), id].sort());
        }
        for (const [syncKey, syncAliases] of aliasesBySyncKey) {
            const groupFeeds = [syncKey, ...syncAliases].map(itemFinder.findFeed).filter(Boolean);
            const [feed, ...duplicates] = groupFeeds.sort(compareByRetention);
            const isApplied = duplicates.length === 0 && feed?.syncKey === syncKey;
            if (!feed || (isApplied && isSameValue(feed.syncAliases, syncAliases))) continue;
            for (const duplicate of duplicates) await absorbFeed(feed, duplicate);
            feeds.update(feed.id, { syncKey, syncAliases }, "sync");
            await itemStateApplier.applyFeedEntries(syncKey, yieldIfDue);
        }
    };

    const applyEntry = async (entry) => {
        const { id: syncKey } = parseRecordKey(entry.key);
        const fields = pickFields(getCurrentValue(entry), SYNCED_FEED_FIELDS);
        fields.categoryId &&= ledger.resolveId("category", fields.categoryId);
        const feed = itemFinder.findFeed(syncKey);
        if (!feed) return feeds.put(createFeedRecord({ ...fields, id: adapters.random.createUuid(), syncKey }), "sync");
        if (Object.keys(fields).every((name) => feed[name] === fields[name])) return;
        if (fields.url !== feed.url || fields.isSubscribed !== feed.isSubscribed) feeds.update(feed.id, NEVER_FETCHED);
        await subscriptions.updateFeed(feed.id, fields, "sync");
    };

    const applyFeeds = async (yieldIfDue) => {
        await applyAliases(yieldIfDue);
        for (const { key } of ledger.listCollectionEntries("feed")) {
            const entry = ledger.getEntry(key);
            if (!isAlias(entry)) await applyEntry(entry);
            await yieldIfDue();
        }
        // A feed that was added just now has no aliases yet.
        await applyAliases(yieldIfDue);
    };

    return { applyFeeds };
};
