import { createYielder } from "../../utils/createYielder";
import { pickFields } from "../../utils/recordFields";
import { createFeedApplier } from "./createFeedApplier";
import { createItemFinder } from "./createItemFinder";
import { createItemSnapshots } from "./createItemSnapshots";
import { createItemStateApplier } from "./createItemStateApplier";
import { createLedger } from "./createLedger";
import { createRecordMerger } from "./createRecordMerger";
import { recordLibraryChanges } from "./recordLibraryChanges";
import { COLLECTION_TYPES, isAlias, parseRecordKey } from "./recordTypes";
import { restoreCollectionEntries, restoreItemEntries } from "./restoreMissingEntries";

/** This device's copy of the data set: the ledger, and the parts that keep it and the library consistent. */
export const createReplica = (services) => {
    const { library, settings, filters, feedRemover } = services;
    const parts = { ...services, ledger: createLedger(services), itemFinder: createItemFinder(services) };
    recordLibraryChanges(parts);
    parts.itemStateApplier = createItemStateApplier(parts);
    parts.itemSnapshots = createItemSnapshots(parts);
    const { ledger, itemFinder, itemStateApplier, itemSnapshots } = parts;
    const recordMerger = createRecordMerger(parts);
    const feedApplier = createFeedApplier(parts);
    let areCollectionsStale = true;
    let hasChangedCollections = false;

    ledger.subscribe(({ key, origin }) => {
        if (origin !== "sync") return;
        const { id, itemId } = parseRecordKey(key);
        if (itemId === undefined || ledger.resolveId("feed", id) !== id) areCollectionsStale = true;
    });

    const applyCollection = (type, table) => {
        for (const entry of ledger.listCollectionEntries(type)) {
            const { id } = parseRecordKey(entry.key);
            const fields = entry.value && !isAlias(entry) && pickFields(entry.value, COLLECTION_TYPES[type].fieldNames);
            if (!fields) table.remove(id, "sync");
            else if (table.get(id)) table.update(id, fields, "sync");
            else table.put({ id, ...fields }, "sync");
        }
    };

    /** Applies the ledger's categories, filters and feeds to the library. Item states are applied as they arrive. */
    const applyCollections = async (yieldIfDue) => {
        if (!areCollectionsStale) return;
        await recordMerger.mergeDuplicates(yieldIfDue);
        applyCollection("category", library.categories);
        applyCollection("filter", library.filters);
        await feedApplier.applyFeeds(yieldIfDue);
        areCollectionsStale = false;
        hasChangedCollections = true;
    };

    /** Does the work that changed filters and deleted feeds cause. Returns true if any collection may have changed. */
    const completeCollectionChanges = async () => {
        if (!hasChangedCollections) return false;
        await feedRemover.purgeDeletedFeeds();
        await filters.applyFilters();
        hasChangedCollections = false;
        return true;
    };

    /** Loads the ledger and replays it, which completes any edit whose write to the library was interrupted. */
    const open = async () => {
        const yieldIfDue = createYielder();
        if (!ledger.isLoaded()) await ledger.load();
        const hasLostValues = library.statusStore.getState().corruptValueCount > 0;
        if (hasLostValues) {
            // The server still has the acknowledged entries and the kept items of a chunk that could not be read.
            settings.putSetting("syncCursor", null);
            restoreCollectionEntries(parts);
        }
        await applyCollections(yieldIfDue);
        if (hasLostValues) await restoreItemEntries(parts, yieldIfDue);
        for (const feed of library.feeds.getAll()) await itemStateApplier.applyFeedEntries(feed.syncKey, yieldIfDue);
        // Start-up repairs the library next, which does the same work.
        hasChangedCollections = false;
    };

    return { ledger, itemFinder, itemSnapshots, recordMerger, open, applyCollections, completeCollectionChanges };
};
