import { flushPromises } from "../../../../dev/fakes/audio/fakeAudio";
import { HOUR_MS, MINUTE_MS } from "../../../../dev/fixtures/durations.js";
import {
    buildTitles,
    createLibraryHarness,
    FEED_URL,
    OTHER_FEED_URL,
} from "../../../../dev/testing/createLibraryHarness";

const NEW_URL = "https://kiln.example/new.xml";

let app;
let feedId;

beforeEach(async () => {
    app = await createLibraryHarness();
    feedId = await app.subscribe(["First"], { etag: "v1" });
});

/** Advances the clock, runs the scheduled refresh, and returns whether it requested FEED_URL. */
const isFetchedAfter = async (durationMs) => {
    const requestCount = app.getRequests().length;
    app.adapters.clock.advanceTime(durationMs);
    await app.refresh.refreshDueFeeds();
    return app.getRequests().length > requestCount;
};

const failRefresh = (response) => {
    app.adapters.fetch.setResponse(FEED_URL, response);
    return app.refresh.refreshFeed(feedId).catch((error) => error);
};

describe("schedule", () => {
    test("a feed is due once its interval has passed", async () => {
        expect([await isFetchedAfter(59 * MINUTE_MS), await isFetchedAfter(MINUTE_MS)]).toEqual([false, true]);
    });

    test("a feed is due after the clock has been set back", async () => {
        await failRefresh({ status: 500 });
        expect(await isFetchedAfter(-1000 * HOUR_MS)).toBe(true);
    });

    test("a muted feed still refreshes", async () => {
        await app.subscriptions.updateFeed(feedId, { muted: true });
        expect(await isFetchedAfter(HOUR_MS)).toBe(true);
    });

    test("a manual feed is never due", async () => {
        await app.subscriptions.updateFeed(feedId, { refreshMinutes: 0 });
        expect(await isFetchedAfter(1000 * HOUR_MS)).toBe(false);
    });

    test("a pull on Feeds skips a manual feed, and a pull inside it does not", async () => {
        await app.subscriptions.updateFeed(feedId, { refreshMinutes: 0 });
        app.publish(["Second", "First"]);
        expect((await app.refresh.refreshAutomaticFeeds()).newItemCount).toBe(0);
        expect((await app.refresh.refreshFeed(feedId)).newItemCount).toBe(1);
    });

    test("a pull while offline is refused and marks no feed as failing", async () => {
        app.adapters.network.setState({ isOnline: false });
        await expect(app.refresh.refreshAutomaticFeeds()).rejects.toMatchObject({ code: "offline" });
        expect(app.getFeed().lastError).toBeNull();
    });
});

describe("conditional requests", () => {
    test("a request carries the stored validators", async () => {
        const lastModified = "Sat, 09 Jan 2027 10:00:00 GMT";
        const headers = { etag: "v2", "last-modified": lastModified };
        app.adapters.fetch.setResponse(FEED_URL, { body: app.buildFeed(["First"]), headers });
        await app.refresh.refreshFeed(feedId);
        await app.refresh.refreshFeed(feedId);
        expect(app.getRequests().at(-1).headers).toMatchObject({
            "if-none-match": "v2",
            "if-modified-since": lastModified,
        });
    });

    test("a 304 writes only the feed's record", async () => {
        const setItem = jest.spyOn(app.adapters.keyValueStorage, "setItem");
        await isFetchedAfter(HOUR_MS);
        expect(setItem.mock.calls.map(([key]) => key)).toEqual(["feeds/all/0"]);
    });

    test("a 304 updates lastFetchedAt and clears lastError", async () => {
        await failRefresh({ status: 500 });
        app.publish(["First"], { etag: "v1" });
        await isFetchedAfter(HOUR_MS);
        expect(app.getFeed()).toMatchObject({ lastFetchedAt: app.adapters.clock.getTime(), lastError: null });
    });
});

describe("failures", () => {
    test.each([
        ["not-found", { status: 404 }],
        ["not-a-feed", { body: "<html><body>Maintenance</body></html>" }],
        ["too-large", { headers: { "content-length": 51 * 1024 * 1024 } }],
        ["unreachable", new TypeError("No route")],
    ])("%s is stored on the feed, which keeps its items", async (code, response) => {
        await failRefresh(response);
        await app.restart();
        expect([app.getFeed().lastErrorCode, app.listTitles()]).toEqual([code, ["First"]]);
    });

    test("the backoff doubles with each failure", async () => {
        app.adapters.fetch.setResponse(FEED_URL, { status: 500 });
        const outcomes = [];
        for (const minutes of [60, 4, 1, 9, 1, 19, 1]) outcomes.push(await isFetchedAfter(minutes * MINUTE_MS));
        expect(outcomes).toEqual([true, false, true, false, true, false, true]);
    });

    test.each(["10800", "Sun, 10 Jan 2027 15:00:00 GMT"])("Retry-After %s defers the next request", async (value) => {
        await failRefresh({ status: 429, headers: { "retry-after": value } });
        expect([await isFetchedAfter(179 * MINUTE_MS), await isFetchedAfter(MINUTE_MS)]).toEqual([false, true]);
    });

    test("a pull on Feeds honors Retry-After", async () => {
        await failRefresh({ status: 503, headers: { "retry-after": "60" } });
        expect((await app.refresh.refreshAutomaticFeeds()).errors).toEqual([]);
    });
});

describe("moved feeds", () => {
    test.each([
        [301, NEW_URL],
        [308, NEW_URL],
        [302, FEED_URL],
    ])("after status %i the stored URL is %s", async (status, expectedUrl) => {
        app.publish(["First"], { url: NEW_URL });
        app.adapters.fetch.setResponse(FEED_URL, { status, headers: { location: NEW_URL } });
        await app.refresh.refreshFeed(feedId);
        expect(app.library.feeds.get(feedId).url).toBe(expectedUrl);
    });

    test("a 301 to a page that is not a feed is not stored", async () => {
        app.adapters.fetch.setResponse(NEW_URL, { body: "<html></html>" });
        await failRefresh({ status: 301, headers: { location: NEW_URL } });
        expect(app.library.feeds.get(feedId).url).toBe(FEED_URL);
    });

    test("a 301 to another subscription's URL is not stored", async () => {
        await app.subscribe(["Other"], { url: NEW_URL });
        await failRefresh({ status: 301, headers: { location: NEW_URL } });
        expect(app.library.feeds.get(feedId).url).toBe(FEED_URL);
    });

    test.each([
        [true, NEW_URL],
        [false, FEED_URL],
    ])("with itunes:new-feed-url, where a feed there is %s, the stored URL is %s", async (isPublished, expectedUrl) => {
        if (isPublished) app.publish(["First"], { url: NEW_URL });
        const element = `<itunes:new-feed-url>${NEW_URL}</itunes:new-feed-url>`;
        app.adapters.fetch.setResponse(FEED_URL, {
            body: app.buildFeed(["First"]).replace("<item>", `${element}<item>`),
        });
        await app.refresh.refreshFeed(feedId);
        expect(app.library.feeds.get(feedId).url).toBe(expectedUrl);
    });
});

describe("concurrency", () => {
    const countSimultaneousRequests = async (urls) => {
        const responders = urls.map((url) => app.holdResponse(url));
        const importPromise = app.subscriptions.importFeeds(urls.map((url) => ({ url })));
        await flushPromises();
        const requestCount = urls.flatMap((url) => app.getRequests(url)).length;
        responders.forEach((sendResponse) => sendResponse({ status: 404 }));
        await importPromise;
        return requestCount;
    };

    test("six feeds are fetched at a time", async () => {
        const urls = Array.from({ length: 10 }, (_, index) => `https://site-${index}.example/feed`);
        expect(await countSimultaneousRequests(urls)).toBe(6);
    });

    test("feeds of one host take two of the six, and leave the rest to other hosts", async () => {
        const urls = Array.from({ length: 10 }, (_, index) => `https://site.example/feed-${index}`);
        expect(await countSimultaneousRequests([...urls, OTHER_FEED_URL])).toBe(3);
    });

    test("a stalled feed does not delay another, and progress counts the finished one", async () => {
        await app.subscribe(["Other"], { url: OTHER_FEED_URL });
        app.publish(["Newer", "Other"], { url: OTHER_FEED_URL });
        const sendResponse = app.holdResponse();
        const progressPromise = new Promise((resolve) =>
            app.refresh.progressStore.subscribe((progress) => progress.completedCount > 0 && resolve(progress)),
        );
        const refreshPromise = app.refresh.refreshAutomaticFeeds();
        expect(await progressPromise).toEqual({ completedCount: 1, totalCount: 2 });
        expect(app.listTitles()).toContain("Newer");
        sendResponse({ status: 304 });
        await refreshPromise;
    });

    test("two overlapping refreshes make one request", async () => {
        await Promise.all([app.refresh.refreshAutomaticFeeds(), app.refresh.refreshAutomaticFeeds()]);
        expect(app.getRequests()).toHaveLength(2);
    });
});

describe("notifications", () => {
    const getNotifications = () => app.adapters.notifier.notifications;

    test("are off by default", async () => {
        await app.republish(["Second", "First"]);
        expect(getNotifications()).toEqual([]);
    });

    test("one per feed lists its new, unfiltered items", async () => {
        await app.subscriptions.updateFeed(feedId, { notify: true });
        await app.filters.addFilter({ term: "election" });
        await app.republish(["Third", "Election", "Second", "First"]);
        const link = `dogear://items?scope=feed&id=${feedId}`;
        expect(getNotifications()).toEqual([
            { id: feedId, title: "Feed of kiln.example: 2 new", body: "Third\nSecond", link },
        ]);
    });

    test("a muted feed shows none", async () => {
        await app.subscriptions.updateFeed(feedId, { notify: true, muted: true });
        await app.republish(["Second", "First"]);
        expect(getNotifications()).toEqual([]);
    });

    test("older items that a higher keep limit brings show none", async () => {
        app.publish(["First", ...buildTitles(3)]);
        await app.subscriptions.updateFeed(feedId, { notify: true, keepLimit: 250 });
        await app.refresh.refreshFeed(feedId);
        expect([app.listTitles().length, getNotifications()]).toEqual([4, []]);
    });
});
