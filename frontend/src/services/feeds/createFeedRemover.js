/** Deletes feeds. A deleted feed's record stays, with `isSubscribed` false, as the source of its saved items. */
export const createFeedRemover = ({ library, credentials, textIndex }) => {
    const { droppedIds, feeds, items, queue } = library;

    /** Deletes what an unsubscribed feed no longer needs. It is idempotent, so start-up can complete a deletion. */
    const purgeFeed = (feedId, origin) =>
        library.withFeedLock(feedId, async () => {
            const feed = feeds.get(feedId);
            if (feed?.isSubscribed) return;
            for (const item of items.getPartition(feedId)) {
                // Sync identifies a queue entry by its item, so the entry is removed first.
                if (!item.saved || origin) queue.remove(item.key, origin);
                if (!item.saved) items.remove(item.key);
            }
            droppedIds.remove(feedId);
            if (feed?.hasCredentials) await credentials.setCredentials(feedId, null);
            feeds.update(feedId, { hasCredentials: false });
            await library.flush();
            if (items.getPartition(feedId).length === 0) await textIndex.deleteFeedTexts(feedId);
        });

    const deleteFeed = async (feedId, origin = "user") => {
        await library.waitForItems();
        feeds.update(feedId, { isSubscribed: false }, origin);
        await purgeFeed(feedId, origin);
    };

    /** Completes interrupted deletions, and drops the items of deleted feeds that have been unsaved since. */
    const purgeDeletedFeeds = async () => {
        const needsPurge = (feed) => feed.hasCredentials || items.getPartition(feed.id).some((item) => !item.saved);
        for (const feed of feeds.getAll()) {
            if (!feed.isSubscribed && needsPurge(feed)) await purgeFeed(feed.id);
        }
    };

    return { deleteFeed, purgeDeletedFeeds };
};
