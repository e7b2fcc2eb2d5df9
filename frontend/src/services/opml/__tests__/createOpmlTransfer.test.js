import { buildOpml } from "../../../../dev/fixtures/buildOpml";
import { createLibraryHarness, FEED_URL, OTHER_FEED_URL } from "../../../../dev/testing/createLibraryHarness";

let app;

beforeEach(async () => {
    app = await createLibraryHarness();
    app.publish(["First"]);
});

const importText = (text) => {
    app.adapters.documentPicker.setFile({ name: "feeds.opml", bytes: new TextEncoder().encode(text) });
    return app.opmlTransfer.importOpml();
};

const exportText = async () => {
    await app.opmlTransfer.exportOpml();
    return app.adapters.sharing.sharedFiles.at(-1).text;
};

const describeFeeds = () =>
    app.library
        .getSubscribedFeeds()
        .map(({ url, title, categoryId }) => ({ url, title, category: app.library.categories.get(categoryId)?.name }))
        .sort((first, second) => first.url.localeCompare(second.url));

test("an import skips duplicates, keeps unreachable feeds and reports the counts", async () => {
    await app.subscribe(["Other"], { url: OTHER_FEED_URL });
    const urls = [FEED_URL, "http://kiln.example/feed.xml", OTHER_FEED_URL, "https://gone.example/"];
    const counts = await importText(buildOpml(urls.map((url) => ({ url, title: "Feed" }))));
    expect(counts).toEqual({ addedCount: 2, duplicateCount: 2, invalidCount: 0, failedCount: 1 });
    expect(app.getFeed("https://gone.example/").lastErrorCode).toBe("unreachable");
});

test("an address that cannot be stored is counted as invalid", async () => {
    const counts = await importText(buildOpml([{ url: `${FEED_URL}?${"x".repeat(10_000)}`, title: "Long" }]));
    expect(counts).toMatchObject({ addedCount: 0, invalidCount: 1 });
});

test("an imported category joins an existing one that differs in case", async () => {
    await app.categories.addCategory("Crafts");
    await importText(buildOpml([{ url: FEED_URL, title: "Kiln", category: "CRAFTS" }]));
    expect(describeFeeds()).toEqual([{ url: FEED_URL, title: "Kiln", category: "Crafts" }]);
});

test("a feed without a title takes its own after the first fetch", async () => {
    await importText(`<opml><body><outline xmlUrl="${FEED_URL}"/></body></opml>`);
    expect(app.getFeed().title).toBe("Feed of kiln.example");
});

test("an imported feed is fetched once even when feeds are manual by default", async () => {
    await app.settings.setSetting("defaultRefreshMinutes", 0);
    await importText(buildOpml([{ url: FEED_URL, title: "Kiln" }]));
    expect([app.getFeed().refreshMinutes, app.listTitles()]).toEqual([0, ["First"]]);
});

test.each([
    ["not-opml", "<html></html>"],
    ["too-large", " ".repeat(5 * 1024 * 1024 + 1)],
])("a file that fails with %s changes nothing", async (code, text) => {
    await expect(importText(text)).rejects.toMatchObject({ code });
    expect(app.library.feeds.getAll()).toEqual([]);
});

test("a cancelled picker gives null", async () => {
    expect(await app.opmlTransfer.importOpml()).toBeNull();
});

test("an export imports again to the same list", async () => {
    const feeds = [
        { url: `${FEED_URL}?a=1&b=2`, title: `<Kiln> & "clay" 陶芸`, category: "Arts / Crafts" },
        { url: OTHER_FEED_URL, title: "Loom", category: undefined },
    ];
    await app.subscriptions.importFeeds(feeds);
    const text = await exportText();
    app = await createLibraryHarness();
    await importText(text);
    expect(describeFeeds()).toEqual(feeds);
});

test("a password in an imported address is used, and reaches neither the title nor an export", async () => {
    const address = "member:s3cret@kiln.example/feed.xml";
    await importText(buildOpml([{ url: `https://${address}`, title: address }]));
    expect(app.getRequests()[0].headers.authorization).toBe("Basic bWVtYmVyOnMzY3JldA==");
    expect(await exportText()).not.toContain("s3cret");
});
