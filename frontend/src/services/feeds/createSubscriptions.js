import pLimit from "p-limit";

import { createAppError } from "../../utils/createAppError";
import { parseField } from "../library/fieldRules";
import { getKeepLimit, NO_VALIDATORS } from "../library/records";
import { canSendCredentials } from "../network/createHttpClient";
import { bindLogin } from "./createCredentials";
import { parseFeedAddress } from "./feedUrl";

/** Adds and edits feeds. */
export const createSubscriptions = (dependencies) => {
    const { library, categories, credentials, refresh } = dependencies;
    const { feedBuilder, feedImporter, feedLoader, feedRemover, feedUrlIndex, feedWriter } = dependencies;
    const { feeds, items } = library;
    const runExclusively = pLimit(1);

    const assertNotSubscribed = (url, exceptFeedId) => {
        const feed = feedUrlIndex.findSubscribedFeed(url);
        if (!feed || feed.id === exceptFeedId) return;
        const details = { feedId: feed.id, feedTitle: feed.title };
        throw createAppError("already-subscribed", `Feed ${feed.id} has this URL`, details);
    };

    /** Like `feedLoader.resolveAddress`, but throws "already-subscribed" for a feed that the user has. */
    const previewFeed = async (text, login) => {
        await library.waitForItems();
        assertNotSubscribed(parseFeedAddress(text).url);
        const result = await feedLoader.resolveAddress(text, login);
        if (result.download) assertNotSubscribed(result.download.url);
        return result;
    };

    /**
     * The feed counts as deleted until its items are stored. So a failure or an interruption leaves no subscription,
     * and gives sync no deletion to carry to a device that has this feed.
     */
    const addFeed = async (feed, download) => {
        const previousFeed = feeds.get(feed.id);
        try {
            await library.withFeedLock(feed.id, async () => {
                feeds.put({ ...feed, isSubscribed: false });
                if (download.credentials) await credentials.setCredentials(feed.id, download.credentials);
                await feedWriter.applyDownload(feed.id, download);
                feeds.update(feed.id, { isSubscribed: true }, "user");
            });
        } catch (error) {
            // The removal takes effect in memory even if it cannot be written either.
            await Promise.allSettled([feedRemover.purgeFeed(feed.id), credentials.setCredentials(feed.id, null)]);
            if (previousFeed) feeds.put(previousFeed);
            else if (items.getPartition(feed.id).length === 0) feeds.remove(feed.id);
            throw error;
        }
        // The subscription is in effect. `library.statusStore` reports a failure of this write, which is retried.
        await library.flush().catch(() => {});
    };

    /** Subscribes to the `download` of `previewFeed`, and returns the feed's id. A failure leaves no feed. */
    const subscribe = (download, { title, categoryId = null, requestedUrl = download.url } = {}) =>
        runExclusively(async () => {
            await library.waitForItems();
            [download.url, requestedUrl].forEach((url) => assertNotSubscribed(url));
            const feed = feedBuilder.buildFeed({
                url: requestedUrl,
                title: title ?? download.parsedFeed.title,
                kind: download.parsedFeed.kind,
                categoryId,
                hasCredentials: Boolean(download.credentials),
            });
            await addFeed(feed, download);
            refresh.startPrefetch();
            return feed.id;
        });

    /** Subscribes to a directory entry in one step. */
    const subscribeToUrl = async ({ url, title }) =>
        subscribe(await feedLoader.downloadFeed({ url }, null), { title, requestedUrl: url });

    /**
     * Edits the user-chosen fields of a feed. `newCategoryName` files it under a new category. A higher keep limit
     * makes the next refresh fetch without validators, and starts that refresh.
     */
    const updateFeed = async (feedId, { newCategoryName, ...fields }, origin = "user") => {
        const feed = feeds.get(feedId);
        const changes = { ...fields };
        if ("title" in fields) changes.title = parseField("feedTitle", fields.title);
        if (newCategoryName !== undefined) changes.categoryId = categories.ensureCategory(newCategoryName);
        if (fields.kind && fields.kind !== feed.kind) changes.isKindOverridden ??= true;
        const isLimitRaised = getKeepLimit({ ...feed, ...changes }) > getKeepLimit(feed);
        if (isLimitRaised) Object.assign(changes, NO_VALIDATORS, { isBackfillPending: true });
        feeds.update(feedId, changes, origin);
        await library.flush();
        // A failure is recorded on the feed, and the backfill stays pending.
        if (isLimitRaised) refresh.refreshFeed(feedId).catch(() => {});
    };

    /** Returns the stored credentials of the feed if they belong to the host of `url`, and null otherwise. */
    const getCredentialsForUrl = async (feedId, url) => {
        const storedCredentials = await credentials.getCredentials(feeds.get(feedId));
        return canSendCredentials(storedCredentials, url) ? storedCredentials : null;
    };

    /**
     * Changes the address or the login of a feed and keeps its items. Nothing changes unless the address gives a feed.
     * `login` is `{ username, password }`, null to remove the stored one, or undefined to keep it for the same host.
     */
    const changeFeedSource = async (feedId, text, login) => {
        await library.waitForItems();
        const { url, login: addressLogin } = parseFeedAddress(text);
        assertNotSubscribed(url, feedId);
        const keepsLogin = login === undefined && !addressLogin;
        const feedCredentials = keepsLogin
            ? await getCredentialsForUrl(feedId, url)
            : bindLogin(login ?? addressLogin, url);
        const download = await feedLoader.downloadFeed({ url }, feedCredentials);
        await library.withFeedLock(feedId, async () => {
            if (!feeds.get(feedId)?.isSubscribed) return;
            assertNotSubscribed(download.url, feedId);
            await credentials.setCredentials(feedId, feedCredentials);
            feeds.update(
                feedId,
                { url: download.url, hasCredentials: Boolean(feedCredentials), ...NO_VALIDATORS },
                "user",
            );
            await feedWriter.applyDownload(feedId, download);
        });
        await library.flush();
    };

    const { importFeeds } = feedImporter;
    return { previewFeed, subscribe, subscribeToUrl, importFeeds, updateFeed, changeFeedSource };
};
