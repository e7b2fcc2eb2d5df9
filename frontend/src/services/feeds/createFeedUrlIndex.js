import { normalizeFeedUrl } from "./feedUrl";

const getLookupKeys = (feed) => (feed ? [normalizeFeedUrl(feed.url), feed.syncKey, ...feed.syncAliases] : []);

/** Finds feeds by URL in constant time, which keeps an import linear. The index is built at the first lookup. */
export const createFeedUrlIndex = ({ library: { feeds } }) => {
    let feedIdsByLookupKey = null;

    const addFeed = (feed) => {
        for (const key of getLookupKeys(feed)) {
            feedIdsByLookupKey.set(key, (feedIdsByLookupKey.get(key) ?? new Set()).add(feed.id));
        }
    };

    feeds.subscribe(({ key: feedId, previous, next }) => {
        if (!feedIdsByLookupKey) return;
        for (const key of getLookupKeys(previous)) feedIdsByLookupKey.get(key)?.delete(feedId);
        addFeed(next);
    });

    /** Returns the feeds, deleted ones included, whose normalized URL, sync key or sync alias is `lookupKey`. */
    const listFeeds = (lookupKey) => {
        if (!feedIdsByLookupKey) {
            feedIdsByLookupKey = new Map();
            feeds.getAll().forEach(addFeed);
        }
        return [...(feedIdsByLookupKey.get(lookupKey) ?? [])].map(feeds.get);
    };

    /** Returns the feeds that are at `url` or were first subscribed there. */
    const listFeedsByAnyUrl = (url) => listFeeds(normalizeFeedUrl(url));

    const findSubscribedFeedByAnyUrl = (url) => listFeedsByAnyUrl(url).find((feed) => feed.isSubscribed);

    const findSubscribedFeed = (url) =>
        listFeedsByAnyUrl(url).find(
            (feed) => feed.isSubscribed && normalizeFeedUrl(feed.url) === normalizeFeedUrl(url),
        );

    /** Returns the normalized `url`, with a "#" appended for each other feed that was first subscribed at it. */
    const createSyncKey = (url) => {
        let syncKey = normalizeFeedUrl(url);
        const usesSyncKey = (feed) => feed.syncKey === syncKey || feed.syncAliases.includes(syncKey);
        while (listFeeds(syncKey).some(usesSyncKey)) syncKey += "#";
        return syncKey;
    };

    return { listFeedsByAnyUrl, findSubscribedFeed, findSubscribedFeedByAnyUrl, createSyncKey };
};
