import { createStoredItemFinder } from "../feeds/matchStoredItems";
import { canSendCredentials } from "../network/createHttpClient";

/** Moves everything that the device holds for one feed into another, when sync has merged their records. */
export const createDuplicateFeedMerger = (dependencies) => {
    const { library, credentials, feedRemover, downloads, playback, offlineImages } = dependencies;
    const { itemSnapshots, itemStateApplier } = dependencies;
    const { feeds, items, queue } = library;

    /** A feed has one login, so `feed` takes that of `duplicate` only when its own cannot be sent to `url`. */
    const copyCredentials = async (feed, duplicate, url) => {
        const duplicateCredentials = await credentials.getCredentials(duplicate);
        if (!canSendCredentials(duplicateCredentials, url)) return;
        if (canSendCredentials(await credentials.getCredentials(feed), url)) return;
        await credentials.setCredentials(feed.id, duplicateCredentials);
        feeds.update(feed.id, { hasCredentials: true }, "sync");
    };

    /** Gives `feed` an item with the content, states and files of `item`. `storedItem` is that item, if it exists. */
    const transferItem = async (feed, item, storedItem) => {
        const snapshot = await itemSnapshots.readSnapshot(item, { includesContent: true });
        const key = await itemSnapshots.storeItem(feed.id, storedItem?.id ?? item.id, snapshot);
        // A read state can be without a record, as after its expiry.
        if (item.read) items.update(key, { read: true }, "sync");
        itemStateApplier.copyItemEntries(item, items.get(key));
        await downloads.moveDownload(item.key, key);
        playback.replaceEpisode(item.key, key);
        await offlineImages.copyImages(item.key, key);
    };

    /** Merges `duplicate` into `feed`, whose URL will be `url`. After an interruption it can run again. */
    const mergeDuplicateFeed = async ({ feed, duplicate, url }, yieldIfDue) => {
        await copyCredentials(feeds.get(feed.id), duplicate, url);
        await library.withFeedLock(duplicate.id, async () => {
            const duplicateItems = items.getPartition(duplicate.id);
            const findStoredItem = createStoredItemFinder(items.getPartition(feed.id), duplicateItems);
            for (const item of duplicateItems) {
                await transferItem(feed, item, findStoredItem(item));
                await yieldIfDue();
            }
            await library.flush();
            feeds.update(duplicate.id, { isSubscribed: false }, "sync");
            for (const { key } of duplicateItems) {
                queue.remove(key, "sync");
                items.remove(key, "sync");
            }
        });
        await feedRemover.deleteFeed(duplicate.id, "sync");
        feeds.remove(duplicate.id, "sync");
    };

    return { mergeDuplicateFeed };
};
