import { createYielder } from "../../utils/createYielder";
import { getItemFileNames } from "../storage/createArticleFiles";
import { forgetArticleFiles } from "./forgetArticleFiles";
import { createFeedRecord, isCountedAsUnread, NO_VALIDATORS } from "./records";

/** The start-up steps that follow the first render: loading items, and repairing what an interruption left. */
export const createLibraryLoader = ({ library, duplicateIndex, unreadCounts, filters, feedRemover, textIndex }) => {
    const { articleFiles, feeds, items, queue } = library;
    let hasLostValues = false;

    /** Gives the items of a feed whose record is lost a deleted feed as their source, so that saved ones stay listed. */
    const addRecoveryFeed = (id) => {
        const syncKey = `recovered.invalid/${id}`;
        const fields = { id, url: `https://${syncKey}`, syncKey, title: "Recovered", subscribedAt: 0 };
        feeds.put(createFeedRecord({ ...fields, isSubscribed: false }));
    };

    const loadItems = async () => {
        await library.loadDeferredTables();
        const yieldIfDue = createYielder();
        const pendingItemKeys = [];
        for (const feedId of new Set([...items.getPartitionIds(), ...feeds.getAll().map((feed) => feed.id)])) {
            if (!feeds.get(feedId)) addRecoveryFeed(feedId);
            let unreadCount = 0;
            items.getPartition(feedId).forEach((item) => {
                duplicateIndex.indexItem(item);
                if (isCountedAsUnread(item)) unreadCount++;
                if (item.fullTextState === "pending") pendingItemKeys.push(item.key);
            });
            unreadCounts.setUnreadCount(feedId, unreadCount);
            await yieldIfDue();
        }
        for (const key of pendingItemKeys) items.update(key, { fullTextState: "none" });
        hasLostValues = library.statusStore.getState().corruptValueCount > 0;
        library.markItemsReady();
    };

    /** Forgets article files that are absent, as after a restore from the phone's backup, so that they are refetched. */
    const forgetMissingFiles = async (listedItems, presentFileNames) => {
        const isMissing = (fileName) => fileName !== null && !presentFileNames.has(fileName);
        const damagedItems = listedItems.filter((item) => isMissing(item.excerptFile) || isMissing(item.fullFile));
        for (const item of damagedItems)
            forgetArticleFiles(library, item.key, getItemFileNames(item).filter(isMissing));
        if (damagedItems.length > 0) await library.flush();
    };

    const repairFiles = async () => {
        const yieldIfDue = createYielder();
        const partitions = items.getPartitionIds().map(items.getPartition);
        const presentFileNames = await articleFiles.reconcileFiles({ canDelete: !library.hasQuarantinedValues() });
        for (const listedItems of partitions) {
            await forgetMissingFiles(listedItems, presentFileNames);
            await yieldIfDue();
        }
        await textIndex.deleteUnusedFiles();
    };

    const repairLibrary = async () => {
        // The items of a quarantined value return only with a response that is not a 304.
        if (hasLostValues) feeds.getAll().forEach(({ id }) => feeds.update(id, NO_VALIDATORS));
        for (const { itemKey } of queue.getAll()) {
            if (!items.get(itemKey)) queue.remove(itemKey);
        }
        await feedRemover.purgeDeletedFeeds();
        // A file is deleted only once the stored items no longer refer to it.
        await library.flush();
        await repairFiles();
        await library.flush();
        await filters.applyFilters();
    };

    return { loadItems, repairLibrary };
};
