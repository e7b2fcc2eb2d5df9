import { createAppError } from "../../utils/createAppError";
import { createYielder } from "../../utils/createYielder";
import { parseField } from "../library/fieldRules";
import { createFeedRecord, getKeepLimit } from "../library/records";
import { bindLogin } from "./createCredentials";
import { findFeedByAnyUrl, findFeedByUrl, getHostname, normalizeFeedUrl, parseFeedAddress } from "./feedUrl";

const NO_VALIDATORS = { etag: null, lastModified: null };

/** Adds and edits feeds. */
export const createSubscriptions = (dependencies) => {
    const { adapters, library, settings, categories, credentials, feedLoader, feedWriter, feedRemover, refresh } =
        dependencies;
    const { feeds } = library;

    const assertNotSubscribed = (url, exceptFeedId) => {
        const feed = findFeedByUrl(library.getSubscribedFeeds(), url);
        if (!feed || feed.id === exceptFeedId) return;
        const details = { feedId: feed.id, feedTitle: feed.title };
        throw createAppError("already-subscribed", `Feed ${feed.id} has this URL`, details);
    };

    /** The normalized URL, with a "#" appended for each other feed that was first subscribed at the same one. */
    const createSyncKey = (url) => {
        let syncKey = normalizeFeedUrl(url);
        const usesSyncKey = (feed) => feed.syncKey === syncKey || feed.syncAliases?.includes(syncKey);
        while (feeds.getAll().some(usesSyncKey)) syncKey += "#";
        return syncKey;
    };

    /** Adds a feed in memory. It reuses the record of a deleted feed at `url`, which reattaches its saved items. */
    const putFeed = async ({ url, title, feedCredentials, ...fields }) => {
        const deletedFeed = findFeedByAnyUrl(
            feeds.getAll().filter((feed) => !feed.isSubscribed),
            url,
        );
        const id = deletedFeed?.id ?? adapters.random.createUuid();
        if (feedCredentials) await credentials.setCredentials(id, feedCredentials);
        assertNotSubscribed(url);
        const feed = createFeedRecord({
            id,
            url,
            syncKey: deletedFeed?.syncKey ?? createSyncKey(url),
            title: title?.trim().slice(0, 200) || getHostname(url),
            subscribedAt: adapters.clock.getTime(),
            refreshMinutes: settings.getSetting("defaultRefreshMinutes"),
            hasCredentials: Boolean(feedCredentials),
            ...fields,
        });
        feeds.put(feed, "user");
        return feed;
    };

    /** Like `feedLoader.resolveAddress`, but throws "already-subscribed" for a feed that the user has. */
    const previewFeed = async (text, login) => {
        assertNotSubscribed(parseFeedAddress(text).url);
        const result = await feedLoader.resolveAddress(text, login);
        if (result.download) assertNotSubscribed(result.download.url);
        return result;
    };

    /** Subscribes to the `download` of `previewFeed`, and returns the feed's id. A failure leaves no feed. */
    const subscribe = async (download, { title, categoryId = null, requestedUrl = download.url } = {}) => {
        await library.waitForItems();
        const { parsedFeed } = download;
        assertNotSubscribed(download.url);
        const feed = await putFeed({
            url: requestedUrl,
            title: title ?? parsedFeed.title,
            kind: parsedFeed.kind,
            categoryId,
            feedCredentials: download.credentials,
        });
        try {
            await feedWriter.storeDownload(feed, download);
        } catch (error) {
            // The removal takes effect in memory even if it cannot be written either.
            await feedRemover.deleteFeed(feed.id).catch(() => {});
            throw error;
        }
        refresh.fetchExtras();
        return feed.id;
    };

    /** Subscribes to a directory entry in one step. */
    const subscribeToUrl = async ({ url, title }) =>
        subscribe(await feedLoader.downloadFeed({ url }, null), { title, requestedUrl: url });

    /**
     * Adds `entries`, each `{ url, title, category }`, and fetches them; unreachable feeds are kept.
     * Resolves to `{ addedCount, duplicateCount, invalidCount, failedCount }`. Progress is in `refresh.progressStore`.
     */
    const importFeeds = async (entries) => {
        await library.waitForItems();
        const yieldIfDue = createYielder();
        const knownUrls = new Set(
            library.getSubscribedFeeds().flatMap((feed) => [normalizeFeedUrl(feed.url), feed.syncKey]),
        );
        const addedFeeds = [];
        const counts = { duplicateCount: 0, invalidCount: 0 };
        for (const { url: address, title, category } of entries) {
            await yieldIfDue();
            try {
                const { url, login } = parseFeedAddress(address);
                if (knownUrls.has(normalizeFeedUrl(url))) {
                    counts.duplicateCount++;
                    continue;
                }
                knownUrls.add(normalizeFeedUrl(url));
                const categoryId = category ? categories.ensureCategory(category) : null;
                // An entry whose title is its address would otherwise display the password.
                const safeTitle = title === address ? null : title;
                addedFeeds.push(
                    await putFeed({ url, title: safeTitle, categoryId, feedCredentials: bindLogin(login, url) }),
                );
            } catch (error) {
                if (error.code !== "invalid-url") throw error;
                counts.invalidCount++;
            }
        }
        await library.flush();
        const { errors } = await refresh.refreshFeeds(addedFeeds);
        return { addedCount: addedFeeds.length, ...counts, failedCount: errors.length };
    };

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

    /**
     * Changes the address or the login of a feed and keeps its items. Nothing changes unless the address gives a feed.
     * `login` is `{ username, password }`, null to remove the stored one, or undefined to keep it.
     */
    const changeFeedSource = async (feedId, text, login) => {
        const address = parseFeedAddress(text);
        assertNotSubscribed(address.url, feedId);
        const newLogin = login ?? address.login;
        const feedCredentials =
            newLogin || login === null
                ? bindLogin(newLogin, address.url)
                : await credentials.getCredentials(feeds.get(feedId));
        const download = await feedLoader.downloadFeed({ url: address.url }, feedCredentials);
        assertNotSubscribed(download.url, feedId);
        await library.waitForItems();
        await credentials.setCredentials(feedId, feedCredentials);
        feeds.update(feedId, { url: download.url, hasCredentials: Boolean(feedCredentials), ...NO_VALIDATORS }, "user");
        await feedWriter.storeDownload(feeds.get(feedId), download);
    };

    return { previewFeed, subscribe, subscribeToUrl, importFeeds, updateFeed, changeFeedSource };
};
