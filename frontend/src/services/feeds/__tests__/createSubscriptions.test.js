import { buildHomePage } from "../../../../dev/fixtures/buildPages";
import { createLibraryHarness, FEED_URL, OTHER_FEED_URL } from "../../../../dev/testing/createLibraryHarness";

const SITE_URL = "https://kiln.example/";

let app;

beforeEach(async () => {
    app = await createLibraryHarness();
    app.publish(["First"]);
});

const addFeed = async (text, login) => {
    const feedId = await app.subscriptions.subscribe((await app.subscriptions.previewFeed(text, login)).download);
    await app.refresh.waitForPrefetch();
    return feedId;
};

const serveHomePage = (fields) =>
    app.adapters.fetch.setResponse(SITE_URL, { body: buildHomePage({ title: "Kiln", ...fields }) });

describe("addresses", () => {
    test.each(["kiln.example/feed.xml", "feed://kiln.example/feed.xml", `feed:${FEED_URL}`, `  ${FEED_URL}#top `])(
        "%j is accepted",
        async (text) => {
            expect((await app.subscriptions.previewFeed(text)).download.url).toBe(FEED_URL);
        },
    );

    test.each(["example text", "", "kiln", "file:///feed.xml", "javascript:alert(1)"])(
        "%j is refused without a request",
        async (text) => {
            await expect(app.subscriptions.previewFeed(text)).rejects.toMatchObject({ code: "invalid-url" });
            expect(app.adapters.fetch.requests).toEqual([]);
        },
    );

    test("an address without a scheme falls back to http", async () => {
        app.publish(["First"], { url: "http://old.example/" });
        expect((await app.subscriptions.previewFeed("old.example")).download.url).toBe("http://old.example/");
    });

    test("a page with one feed leads to that feed", async () => {
        serveHomePage({ feeds: [{ url: FEED_URL, title: "Posts" }] });
        expect((await app.subscriptions.previewFeed(SITE_URL)).download.url).toBe(FEED_URL);
    });

    test("a page with several feeds offers a choice", async () => {
        const feeds = [FEED_URL, OTHER_FEED_URL].map((url) => ({ url, title: url }));
        serveHomePage({ feeds });
        expect(await app.subscriptions.previewFeed(SITE_URL)).toEqual({ choices: feeds });
    });

    test("an existing subscription is recognized under another scheme", async () => {
        const feedId = await addFeed(FEED_URL);
        const promise = app.subscriptions.previewFeed("http://kiln.example/feed.xml");
        await expect(promise).rejects.toMatchObject({ code: "already-subscribed", feedId });
    });
});

describe("subscribing", () => {
    test("a new feed refreshes hourly, keeps 100 items and has full-article fetch on", async () => {
        await addFeed(FEED_URL);
        expect(app.getFeed()).toMatchObject({ refreshMinutes: 60, keepLimit: 100, fullTextFetch: true });
    });

    test.each([
        ["not-found", { status: 404 }],
        ["not-a-feed", { status: 304 }],
    ])("a directory entry that fails with %s creates no feed", async (code, response) => {
        app.adapters.fetch.setResponse(FEED_URL, response);
        await expect(app.subscriptions.subscribeToUrl({ url: FEED_URL })).rejects.toMatchObject({ code });
        expect(app.library.feeds.getAll()).toEqual([]);
    });

    test("a double tap creates one feed", async () => {
        const results = await Promise.allSettled([1, 2].map(() => app.subscriptions.subscribeToUrl({ url: FEED_URL })));
        expect([results[1].reason.code, app.library.feeds.getAll().length]).toEqual(["already-subscribed", 1]);
    });

    test.each(["fileStorage", "keyValueStorage"])(
        "a failed write to %s leaves no feed, file, secret or sync record",
        async (fullStorageName) => {
            app.adapters.writeFaults.fillDisk(({ storageName }) => storageName === fullStorageName);
            await expect(addFeed(FEED_URL, { username: "member", password: "x" })).rejects.toMatchObject({
                code: "write-failed",
            });
            app.adapters.writeFaults.clear();
            await app.library.retryWrites();
            const { keyValueStorage, fileStorage, secretStorage } = app.adapters;
            const storedKeys = [keyValueStorage.values, fileStorage.files, secretStorage.secrets].flatMap((map) => [
                ...map.keys(),
            ]);
            expect(storedKeys).toEqual(["schemaVersion"]);
        },
    );

    test.each([
        ["the icon that its site declares", "/mark.png", "https://kiln.example/mark.png"],
        ["its site's favicon", undefined, "https://kiln.example/favicon.ico"],
    ])("a feed without an image gets %s", async (_, iconUrl, expectedUrl) => {
        serveHomePage({ iconUrl });
        await app.subscribe(["First"], { imageUrl: undefined });
        expect(app.getFeed().iconUrl).toBe(expectedUrl);
    });
});

describe("credentials", () => {
    const ADDRESS = "https://member:s3cret%@kiln.example/feed.xml";
    const getLastAuthorization = (url) => app.getRequests(url).at(-1).headers.authorization;

    test("those in an address are stored only as a secret, even after a failure", async () => {
        const feedId = await addFeed(ADDRESS);
        app.adapters.fetch.setResponse(FEED_URL, new TypeError(`Request to ${ADDRESS} failed`));
        await app.refresh.refreshFeed(feedId).catch(() => {});
        const { keyValueStorage, fileStorage, secretStorage } = app.adapters;
        expect([...keyValueStorage.values.values(), ...fileStorage.files.values()].join()).not.toContain("s3cret");
        expect([...secretStorage.secrets.values()].join()).toContain('"s3cret%"');
    });

    test("are sent by a refresh after a restart", async () => {
        const feedId = await addFeed(FEED_URL, { username: "member", password: "x" });
        await app.restart();
        await app.refresh.refreshFeed(feedId);
        expect(getLastAuthorization()).toBe("Basic bWVtYmVyOng=");
    });

    test("are not sent after the feed has moved to another host", async () => {
        const feedId = await addFeed(ADDRESS);
        app.publish(["First"], { url: OTHER_FEED_URL });
        app.adapters.fetch.setResponse(FEED_URL, { status: 301, headers: { location: OTHER_FEED_URL } });
        await app.refresh.refreshFeed(feedId);
        await app.refresh.refreshFeed(feedId);
        expect(app.getRequests(OTHER_FEED_URL).map(({ headers }) => headers.authorization)).toEqual([
            undefined,
            undefined,
        ]);
    });

    test("are never tried over http for an address without a scheme", async () => {
        await expect(addFeed("member:x@old.example")).rejects.toMatchObject({ code: "unreachable" });
        expect(app.getRequests("http://old.example/")).toEqual([]);
    });

    test("stay when the URL changes within the host", async () => {
        const url = "https://kiln.example/new.xml";
        app.publish(["First"], { url });
        await app.subscriptions.changeFeedSource(await addFeed(ADDRESS), url);
        expect(getLastAuthorization(url)).toMatch(/^Basic /);
    });

    test.each([
        ["the URL changes to another host", OTHER_FEED_URL, undefined],
        ["the user removes them", FEED_URL, null],
    ])("are deleted when %s", async (_, url, login) => {
        app.publish(["First"], { url });
        await app.subscriptions.changeFeedSource(await addFeed(ADDRESS), url, login);
        expect([app.getFeed(url).hasCredentials, app.adapters.secretStorage.secrets.size]).toEqual([false, 0]);
    });
});

describe("changing the URL", () => {
    test("keeps the items and their state", async () => {
        const feedId = await addFeed(FEED_URL);
        await app.markRead("First");
        app.publish(["Second", "First"], { url: OTHER_FEED_URL });
        await app.subscriptions.changeFeedSource(feedId, OTHER_FEED_URL);
        await app.restart();
        expect([app.getFeed(OTHER_FEED_URL).id, app.listTitles({ type: "unread" })]).toEqual([feedId, ["Second"]]);
    });

    test("changes nothing when the address gives no feed", async () => {
        const feedId = await addFeed(FEED_URL);
        const feed = app.getFeed();
        await expect(app.subscriptions.changeFeedSource(feedId, OTHER_FEED_URL)).rejects.toMatchObject({
            code: "unreachable",
        });
        expect(app.getFeed()).toBe(feed);
    });
});
