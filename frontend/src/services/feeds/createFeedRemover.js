/** Deletes feeds. A deleted feed's record stays, with `isSubscribed` false, as the source of its saved items. */
export const createFeedRemover = ({ library, credentials, textIndex }) => {
    const { droppedIds, feeds, items, queue } = library;

    /** Deletes what an unsubscribed feed no longer needs. It is idempotent, so start-up can complete a deletion. */
    const purgeFeed = (feedId) =>
        library.withFeedLock(feedId, async () => {
            const feed = feeds.get(feedId);
            if (feed?.isSubscribed) return;
            for (const item of items.getPartition(feedId).filter(({ saved }) => !saved)) {
                queue.remove(item.key);
                items.remove(item.key);
            }
            droppedIds.remove(feedId);
            await textIndex.deleteFeedTexts(feedId);
            await library.flush();
            // The credentials go last: until the deletion is stored, an interruption brings the feed back.
            if (!feed?.hasCredentials) return;
            await credentials.setCredentials(feedId, null);
            feeds.update(feedId, { hasCredentials: false });
            await library.flush();
        });

    const deleteFeed = async (feedId, origin = "user") => {
        await library.waitForItems();
        // Sync identifies a queue entry by its item, so the entries are removed before the items.
        for (const { key } of items.getPartition(feedId)) queue.remove(key, origin);
        feeds.update(feedId, { isSubscribed: false }, origin);
        await purgeFeed(feedId);
    };

    /** Completes interrupted deletions, and drops the items of deleted feeds that have been unsaved since. */
    const purgeDeletedFeeds = async () => {
        const needsPurge = (feed) => feed.hasCredentials || items.getPartition(feed.id).some((item) => !item.saved);
        for (const feed of feeds.getAll()) {
            if (!feed.isSubscribed && needsPurge(feed)) await purgeFeed(feed.id);
        }
    };

    return { deleteFeed, purgeFeed, purgeDeletedFeeds };
};
