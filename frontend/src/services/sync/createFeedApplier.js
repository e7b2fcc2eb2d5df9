import { pickFields } from "../../utils/recordFields";
import { truncateText } from "../../utils/truncateText";
import { getHostname } from "../feeds/feedUrl";
import { MAX_FEED_TITLE_LENGTH } from "../library/fieldRules";
import { createFeedRecord, NO_VALIDATORS } from "../library/records";
import { createDuplicateFeedMerger } from "./createDuplicateFeedMerger";
import {
    createRecordKey,
    getCurrentValue,
    isAlias,
    isSameValue,
    parseRecordKey,
    SYNCED_FEED_FIELDS,
} from "./recordTypes";

const NEVER_FETCHED = { ...NO_VALIDATORS, lastFetchedAt: null, backoffUntil: null, retryAfter: null };

/** Makes the library's feeds equal to the ledger's. */
export const createFeedApplier = (dependencies) => {
    const { adapters, library, subscriptions, ledger, itemFinder, itemStateApplier } = dependencies;
    const { feeds, items } = library;
    const { mergeDuplicateFeed } = createDuplicateFeedMerger(dependencies);

    const compareByRetention = (first, second) =>
        second.isSubscribed - first.isSubscribed ||
        second.hasCredentials - first.hasCredentials ||
        items.getPartition(second.id).length - items.getPartition(first.id).length;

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
            const entry = ledger.getEntry(createRecordKey("feed", syncKey));
            const { url } = entry ? getCurrentValue(entry) : feed;
            for (const duplicate of duplicates) await mergeDuplicateFeed({ feed, duplicate, url }, yieldIfDue);
            feeds.update(feed.id, { syncKey, syncAliases }, "sync");
            await itemStateApplier.applyFeedEntries(syncKey, yieldIfDue);
        }
    };

    /** When a feed's record was unreadable, start-up has put a deleted feed with another sync key at its id. */
    const reattachFeed = ({ feedId }, syncKey) => {
        if (itemFinder.findFeed(syncKey) || feeds.get(feedId)?.isSubscribed !== false) return;
        feeds.update(feedId, { syncKey }, "sync");
    };

    const applyEntry = async (entry) => {
        const { id: syncKey } = parseRecordKey(entry.key);
        const fields = pickFields(getCurrentValue(entry), SYNCED_FEED_FIELDS);
        fields.categoryId &&= ledger.resolveId("category", fields.categoryId);
        // `updateFeed` rejects a title that breaks the rules of this version of the app.
        fields.title = truncateText(fields.title.trim(), MAX_FEED_TITLE_LENGTH) || getHostname(fields.url);
        reattachFeed(entry, syncKey);
        const feed = itemFinder.findFeed(syncKey);
        if (!feed) return feeds.put(createFeedRecord({ ...fields, id: adapters.random.createUuid(), syncKey }), "sync");
        ledger.setFeedId(entry.key, feed.id);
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
