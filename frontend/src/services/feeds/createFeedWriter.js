import { getErrorMessage } from "../../utils/getErrorMessage";
import { cleanImageUrl, cleanLinkUrl } from "../content/cleanUrl";
import { findFeedByUrl, getHostname } from "./feedUrl";
import { getBackoffUntil } from "./schedule";

const MAX_TITLE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 1000;

const NO_FAILURE = { lastError: null, lastErrorCode: null, failureCount: 0, backoffUntil: null, retryAfter: null };

const getChannelFields = (feed, { kind, title, description, author, siteUrl, iconUrl, items }) => ({
    kind: feed.isKindOverridden || items.length === 0 ? feed.kind : kind,
    // The host name stands in for the title of a feed that was imported without one.
    title: title && feed.title === getHostname(feed.url) ? title.slice(0, MAX_TITLE_LENGTH) : feed.title,
    description: description?.slice(0, MAX_DESCRIPTION_LENGTH) ?? null,
    author: author?.slice(0, MAX_TITLE_LENGTH) ?? null,
    siteUrl: siteUrl ? cleanLinkUrl(siteUrl) : null,
    iconUrl: (iconUrl && cleanImageUrl(iconUrl)) ?? feed.iconUrl,
});

/** Stores the outcome of fetching a feed. */
export const createFeedWriter = ({ adapters: { clock }, library, itemMerger, keepLimit }) => {
    const { feeds } = library;

    /**
     * Stores `download`, which was requested for the record `requestedFeed`, and returns the keys of the new items.
     * A download for a feed that has since been deleted or given another URL is discarded.
     */
    const storeDownload = (requestedFeed, { url, etag, lastModified, parsedFeed }) =>
        library.withFeedLock(requestedFeed.id, async () => {
            const { id } = requestedFeed;
            const mergedFeed = feeds.get(id);
            if (!mergedFeed?.isSubscribed || mergedFeed.url !== requestedFeed.url) return [];
            let newItemKeys = [];
            if (parsedFeed) newItemKeys = await itemMerger.mergeItems(mergedFeed, parsedFeed.items);
            else keepLimit.applyKeepLimit(id);
            // Items are stored before the validators: the other order could leave a 304 hiding unstored items.
            await library.flush();

            if (parsedFeed) {
                feeds.update(id, getChannelFields(feeds.get(id), parsedFeed));
                const isLimitRaisedMeanwhile = feeds.get(id).isBackfillPending && !mergedFeed.isBackfillPending;
                if (!isLimitRaisedMeanwhile) feeds.update(id, { etag, lastModified, isBackfillPending: false });
            }
            if (url !== mergedFeed.url) {
                const otherFeeds = feeds.getAll().filter((feed) => feed.id !== id);
                if (!findFeedByUrl(otherFeeds, url)) feeds.update(id, { url });
            }
            feeds.update(id, { lastFetchedAt: clock.getTime(), ...NO_FAILURE });
            await library.flush();
            return newItemKeys;
        });

    /** Records `error` on the feed in memory. */
    const recordFailure = (feedId, error) => {
        const failureCount = feeds.get(feedId)?.failureCount + 1;
        feeds.update(feedId, {
            lastError: getErrorMessage(error),
            lastErrorCode: error.code ?? null,
            failureCount,
            backoffUntil: getBackoffUntil(failureCount, clock.getTime()),
            retryAfter: error.retryAfter ?? null,
        });
    };

    return { storeDownload, recordFailure };
};
