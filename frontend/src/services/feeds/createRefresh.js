import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { createKeyedLimit } from "../../utils/createKeyedLimit";
import { getHostname } from "./feedUrl";
import { notifyNewItems } from "./notifyNewItems";
import { isFeedDue, isRetryDeferred } from "./schedule";

const MAX_CONCURRENT_FEED_COUNT = 6;
const MAX_CONCURRENT_FEED_COUNT_PER_HOST = 2;

export const createRefresh = (dependencies) => {
    const { adapters, library, connectivity, credentials, feedLoader, feedWriter, feedIcons, prefetcher } =
        dependencies;
    const { clock, notifier } = adapters;
    const progressStore = createStore(() => ({ completedCount: 0, totalCount: 0 }));
    const limitOverall = pLimit(MAX_CONCURRENT_FEED_COUNT);
    const limitPerHost = createKeyedLimit(MAX_CONCURRENT_FEED_COUNT_PER_HOST);
    const refreshesByFeedId = new Map();
    let prefetchPromise = Promise.resolve();

    /** Resolves to `{ newItemCount, error }` and never rejects, so that one feed cannot stop the others. */
    const fetchAndStoreFeed = async (feedId) => {
        const feed = library.feeds.get(feedId);
        if (!feed?.isSubscribed) return { newItemCount: 0, error: null };
        try {
            const download = await feedLoader.downloadFeed(feed, await credentials.getCredentials(feed));
            const newItems = (await feedWriter.storeDownload(feed, download)).map(library.items.get);
            if (feed.lastFetchedAt !== null && !feed.isBackfillPending) {
                // A refused notification does not make the refresh a failure.
                await notifyNewItems(notifier, library.feeds.get(feedId), newItems).catch(() => {});
            }
            return { newItemCount: newItems.length, error: null };
        } catch (error) {
            if (error.code !== "offline") feedWriter.recordFailure(feed, error);
            return { newItemCount: 0, error };
        }
    };

    const completeFeed = (feedId) => {
        refreshesByFeedId.delete(feedId);
        progressStore.setState(({ completedCount, totalCount }) =>
            refreshesByFeedId.size === 0
                ? { completedCount: 0, totalCount: 0 }
                : { completedCount: completedCount + 1, totalCount },
        );
    };

    /** Starts the refresh of `feed`, or joins the one in progress. */
    const enqueueFeed = ({ id, url }) => {
        if (!refreshesByFeedId.has(id)) {
            const refresh = limitPerHost(getHostname(url), () => limitOverall(() => fetchAndStoreFeed(id)));
            refreshesByFeedId.set(
                id,
                refresh.finally(() => completeFeed(id)),
            );
            progressStore.setState(({ totalCount }) => ({ totalCount: totalCount + 1 }));
        }
        return refreshesByFeedId.get(id);
    };

    /** Starts fetching missing icons and full articles. Write failures reach the user through `library.statusStore`. */
    const startPrefetch = () => {
        prefetchPromise = Promise.allSettled([
            prefetchPromise,
            feedIcons.fetchMissingIcons(),
            prefetcher.prefetchArticles(),
        ]).then(() => {});
    };

    /** Refreshes `feeds`, and resolves to `{ newItemCount, errors }`. */
    const refreshFeeds = async (feeds) => {
        await library.waitForItems();
        const results = await Promise.all(feeds.map(enqueueFeed));
        await library.flush();
        startPrefetch();
        return {
            newItemCount: results.reduce((sum, result) => sum + result.newItemCount, 0),
            errors: results.map((result) => result.error).filter(Boolean),
        };
    };

    /** The scheduled refresh. Does nothing offline. */
    const refreshDueFeeds = async () => {
        if (!connectivity.isOnline()) return;
        await refreshFeeds(library.getSubscribedFeeds().filter((feed) => isFeedDue(feed, clock.getTime())));
    };

    /** A pull on a list of several feeds: skips manual feeds and those whose site asked for a delay. */
    const refreshAutomaticFeeds = async (feeds = library.getSubscribedFeeds()) => {
        connectivity.assertOnline();
        return refreshFeeds(feeds.filter((feed) => feed.refreshMinutes > 0 && !isRetryDeferred(feed, clock.getTime())));
    };

    /** The explicit refresh of one feed. Rejects with the cause of a failure. */
    const refreshFeed = async (feedId) => {
        connectivity.assertOnline();
        // A refresh in progress may have started before the edit that prompted this one.
        await refreshesByFeedId.get(feedId);
        const result = await refreshFeeds([library.feeds.get(feedId)].filter(Boolean));
        if (result.errors.length > 0) throw result.errors[0];
        return result;
    };

    return {
        progressStore,
        refreshFeeds,
        refreshDueFeeds,
        refreshAutomaticFeeds,
        refreshFeed,
        startPrefetch,
        waitForPrefetch: () => prefetchPromise,
    };
};
