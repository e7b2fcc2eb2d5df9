import { createServices } from "../../src/services/createServices";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { buildRssFeed } from "../fixtures/buildFeeds.js";
import { HOUR_MS } from "../fixtures/durations.js";

export const FEED_URL = "https://kiln.example/feed.xml";
export const OTHER_FEED_URL = "https://loom.example/feed.xml";

/** Long enough that no full text is fetched for it. */
export const buildBody = (sentence) => `<p>${sentence}</p><p>${"Plain filler words. ".repeat(30)}</p>`;

/** Returns `count` titles, starting with "Item <firstNumber>". */
export const buildTitles = (count, firstNumber = 1) =>
    Array.from({ length: count }, (_, index) => `Item ${firstNumber + index}`);

/**
 * Starts the real services on fake adapters. The result holds the services and the helpers below; `restart` replaces
 * the services in place.
 */
export const createLibraryHarness = async ({ adapters = createFakeAdapters(), shouldStart = true } = {}) => {
    const { clock, fetch } = adapters;
    const newestPublishedAt = clock.getTime() - HOUR_MS;

    /** An item is a title, or the fields of `buildRssFeed`. By default each item is an hour older than the one before. */
    const buildFeed = (items, { url = FEED_URL, ...channel } = {}) => {
        const { origin, hostname } = new URL(url);
        const buildItem = ({ title, isEpisode, ...fields }, index) => ({
            title,
            id: title,
            url: `${origin}/${encodeURIComponent(title)}`,
            publishedAt: newestPublishedAt - index * HOUR_MS,
            html: buildBody("Some text."),
            audio: isEpisode && { url: `${origin}/${encodeURIComponent(title)}.mp3`, durationSec: 600 },
            ...fields,
        });
        const feedItems = items.map((item) => (typeof item === "string" ? { title: item } : item)).map(buildItem);
        return buildRssFeed({
            title: `Feed of ${hostname}`,
            imageUrl: `${origin}/icon.png`,
            items: feedItems,
            ...channel,
        });
    };

    const app = {
        buildFeed,
        newestPublishedAt,
        /** Serves a feed at `url`. With an `etag`, a request that carries it gets a 304. */
        publish: (items, { url = FEED_URL, etag, ...channel } = {}) => {
            const response = { body: buildFeed(items, { url, ...channel }), headers: etag && { etag } };
            fetch.setResponse(url, ({ headers }) =>
                etag && headers["if-none-match"] === etag ? { status: 304 } : response,
            );
        },
        /** Publishes a feed, subscribes to it, and resolves to its id. */
        subscribe: async (items, options = {}) => {
            app.publish(items, options);
            const feedId = await app.subscriptions.subscribeToUrl({ url: options.url ?? FEED_URL });
            await app.refresh.waitForPrefetch();
            return feedId;
        },
        /** Publishes the next version of a feed and refreshes it. */
        republish: async (items, options = {}) => {
            app.publish(items, options);
            await app.refresh.refreshFeed(app.getFeed(options.url).id);
            await app.refresh.waitForPrefetch();
        },
        /** Keeps requests to `url` waiting. Returns the function that answers them with a response. */
        holdResponse: (url = FEED_URL) => {
            let sendResponse;
            const responsePromise = new Promise((resolve) => {
                sendResponse = resolve;
            });
            fetch.setResponse(url, () => responsePromise);
            return sendResponse;
        },
        /** Builds new services on the same storage, as a new process does. Nothing is flushed first. */
        launch: () => {
            // The services of the earlier process must not react to later events.
            const processAdapters = { ...adapters, appState: createFakeAdapters().appState };
            Object.assign(app, createServices(processAdapters));
        },
        restart: async () => {
            app.launch();
            await app.start();
            await app.lifecycle.waitForScheduledWork();
        },
        getFeed: (url = FEED_URL) => app.library.getSubscribedFeeds().find((feed) => feed.url === url),
        getItem: (title) => app.library.items.getAll().find((item) => item.title === title),
        getRequests: (url = FEED_URL) => fetch.requests.filter((request) => request.url === url),
        listTitles: (scope = { type: "all" }, options = {}) =>
            app.itemLists.listItems(scope, options).map((item) => item.title),
        listFiles: (directory) => adapters.fileStorage.listFiles(directory),
        getUnreadTotal: () => app.unreadCounts.getUnreadTotal(app.library.getSubscribedFeeds()),
        readHtml: async (title) => (await app.fullText.readContent(app.getItem(title))).html,
        markRead: (title) => app.itemStates.setRead([app.getItem(title).key], true),
        saveItem: (title, saved = true) => app.itemStates.setSaved(app.getItem(title).key, saved),
    };
    if (shouldStart) await app.restart();
    else app.launch();
    return app;
};
