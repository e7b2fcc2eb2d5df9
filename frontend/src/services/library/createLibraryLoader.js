import { createYielder } from "../../utils/createYielder";

/** The start-up steps that follow the first render: loading items, and repairing what an interruption left. */
export const createLibraryLoader = ({ library, duplicateIndex, unreadCounts, filters, feedRemover }) => {
    const { articleFiles, feeds, items, queue } = library;

    const loadItems = async () => {
        await library.loadDeferredTables();
        const yieldIfDue = createYielder();
        for (const feedId of new Set([...items.getPartitionIds(), ...feeds.getAll().map((feed) => feed.id)])) {
            for (const item of items.getPartition(feedId)) {
                duplicateIndex.indexItem(item);
                if (item.fullTextState === "pending") items.update(item.key, { fullTextState: "none" });
            }
            unreadCounts.recountFeed(feedId);
            await yieldIfDue();
        }
        library.markItemsReady();
    };

    /** Forgets article files that are absent, as after a restore from the phone's backup, so that they are refetched. */
    const forgetMissingFiles = (feedId, presentFileNames) => {
        for (const { key, excerptFile, fullFile } of items.getPartition(feedId)) {
            if (fullFile && !presentFileNames.has(fullFile))
                items.update(key, { fullFile: null, fullTextState: "none" });
            if (excerptFile && !presentFileNames.has(excerptFile)) {
                items.update(key, { excerptFile: null });
                feeds.update(feedId, { etag: null, lastModified: null });
            }
        }
    };

    const repairLibrary = async () => {
        const yieldIfDue = createYielder();
        const canDelete = !library.hasQuarantinedValues();
        await feedRemover.purgeDeletedFeeds();
        await library.flush();
        const presentFileNames = await articleFiles.reconcileFiles({ canDelete, yieldIfDue });
        // Items of a quarantined value return only with a response that is not a 304.
        const hasLostItems = library.statusStore.getState().corruptValueCount > 0;
        for (const { id } of feeds.getAll()) {
            if (hasLostItems) feeds.update(id, { etag: null, lastModified: null });
            forgetMissingFiles(id, presentFileNames);
            await yieldIfDue();
        }
        for (const { itemKey } of queue.getAll()) {
            if (!items.get(itemKey)) queue.remove(itemKey);
        }
        await library.flush();
        await filters.applyFilters();
    };

    return { loadItems, repairLibrary };
};
