import { getErrorMessage } from "../../utils/getErrorMessage";
import { truncateText } from "../../utils/truncateText";
import { cleanImageUrl, cleanLinkUrl } from "../content/cleanUrl";
import { MAX_AUTHOR_LENGTH, MAX_FEED_TITLE_LENGTH } from "../library/fieldRules";
import { getKeepLimit } from "../library/records";
import { getHostname } from "./feedUrl";
import { getBackoffUntil } from "./schedule";

const MAX_DESCRIPTION_LENGTH = 1000;

const NO_FAILURE = { lastError: null, lastErrorCode: null, failureCount: 0, backoffUntil: null, retryAfter: null };

const getChannelFields = (feed, { kind, title, description, author, siteUrl, iconUrl, items }) => ({
    kind: feed.isKindOverridden || items.length === 0 ? feed.kind : kind,
    // The host name substitutes for the title of a feed that was imported without one.
    title: title && feed.title === getHostname(feed.url) ? truncateText(title, MAX_FEED_TITLE_LENGTH) : feed.title,
    description: truncateText(description, MAX_DESCRIPTION_LENGTH),
    author: truncateText(author, MAX_AUTHOR_LENGTH),
    siteUrl: siteUrl ? cleanLinkUrl(siteUrl) : null,
    iconUrl: (iconUrl && cleanImageUrl(iconUrl)) ?? feed.iconUrl,
});

/** Stores the outcome of fetching a feed. */
export const createFeedWriter = ({ adapters: { clock }, library, itemMerger, keepLimit, feedUrlIndex }) => {
    const { feeds } = library;

    const mergeDownload = async (feed, { etag, lastModified, parsedFeed }) => {
        const newItemKeys = await itemMerger.mergeItems(feed, parsedFeed.items);
        // Items are stored before the validators: the other order could leave a 304 hiding unstored items.
        await library.flush();
        const currentFeed = feeds.get(feed.id);
        feeds.update(feed.id, getChannelFields(currentFeed, parsedFeed));
        const isRefetchNeeded = getKeepLimit(currentFeed) > getKeepLimit(feed) || currentFeed.url !== feed.url;
        if (!isRefetchNeeded) feeds.update(feed.id, { etag, lastModified, isBackfillPending: false });
        return newItemKeys;
    };

    /**
     * Stores the items of `download`, updates the feed in memory and returns the keys of the new items.
     * Call it inside `library.withFeedLock`, then flush.
     */
    const applyDownload = async (feedId, download) => {
        const feed = feeds.get(feedId);
        let newItemKeys = [];
        if (download.parsedFeed) newItemKeys = await mergeDownload(feed, download);
        else keepLimit.applyKeepLimit(feedId);
        const canMove =
            feeds.get(feedId).url === feed.url && (feedUrlIndex.findSubscribedFeed(download.url) ?? feed).id === feedId;
        feeds.update(feedId, { ...(canMove && { url: download.url }), lastFetchedAt: clock.getTime(), ...NO_FAILURE });
        return newItemKeys;
    };

    /** True when the feed has been deleted or given another URL since `requestedFeed` was read. */
    const isOutdated = ({ id, url }) => !feeds.get(id)?.isSubscribed || feeds.get(id).url !== url;

    /** Like `applyDownload` for the record `requestedFeed`, but takes the lock and discards an outdated download. */
    const storeDownload = (requestedFeed, download) =>
        library.withFeedLock(requestedFeed.id, () =>
            isOutdated(requestedFeed) ? [] : applyDownload(requestedFeed.id, download),
        );

    /** Records `error` on the feed in memory, unless the feed has been changed or fetched since `requestedFeed`. */
    const recordFailure = (requestedFeed, error) => {
        const feed = feeds.get(requestedFeed.id);
        if (isOutdated(requestedFeed) || feed.lastFetchedAt !== requestedFeed.lastFetchedAt) return;
        const failureCount = feed.failureCount + 1;
        feeds.update(feed.id, {
            lastError: getErrorMessage(error),
            lastErrorCode: error.code ?? null,
            failureCount,
            backoffUntil: getBackoffUntil(failureCount, clock.getTime()),
            retryAfter: error.retryAfter ?? null,
        });
    };

    return { applyDownload, storeDownload, recordFailure };
};
