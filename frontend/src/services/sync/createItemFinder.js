/** Finds the library's feeds and items by the names that records use, in constant time. Indexes are built on demand. */
export const createItemFinder = ({ library: { feeds, items } }) => {
    const itemKeyIndexesByFeedId = new Map();
    let feedIdsBySyncKey = null;

    feeds.subscribe(({ previous, next }) => {
        if (previous?.syncKey !== next?.syncKey) feedIdsBySyncKey = null;
    });

    items.subscribe(({ key, previous, next }) => {
        if (previous?.id === next?.id) return;
        const itemKeysById = itemKeyIndexesByFeedId.get((next ?? previous).feedId);
        if (previous && itemKeysById?.get(previous.id) === key) itemKeysById.delete(previous.id);
        if (next) itemKeysById?.set(next.id, key);
    });

    const findFeed = (syncKey) => {
        feedIdsBySyncKey ??= new Map(feeds.getAll().map((feed) => [feed.syncKey, feed.id]));
        return feeds.get(feedIdsBySyncKey.get(syncKey));
    };

    const findItem = (feed, itemId) => {
        if (!feed) return undefined;
        if (!itemKeyIndexesByFeedId.has(feed.id)) {
            itemKeyIndexesByFeedId.set(feed.id, new Map(items.getPartition(feed.id).map(({ id, key }) => [id, key])));
        }
        return items.get(itemKeyIndexesByFeedId.get(feed.id).get(itemId));
    };

    return { findFeed, findItem };
};
