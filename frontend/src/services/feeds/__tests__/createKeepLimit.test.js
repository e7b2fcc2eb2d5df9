import { HOUR_MS } from "../../../../dev/fixtures/durations.js";
import { buildTitles, createLibraryHarness } from "../../../../dev/testing/createLibraryHarness";

const TITLES = buildTitles(6);

let app;
let feedId;

const setKeepLimit = async (keepLimit) => {
    await app.subscriptions.updateFeed(feedId, { keepLimit });
    await app.refresh.refreshFeed(feedId);
};

const subscribe = async (items) => {
    app = await createLibraryHarness();
    feedId = await app.subscribe(items, { etag: "v1" });
};

test("a new feed keeps its newest 100 items", async () => {
    await subscribe(buildTitles(103));
    expect(app.listTitles()).toEqual(buildTitles(100));
});

test("a 304 applies the limit, and a saved item stays without counting toward it", async () => {
    await subscribe(buildTitles(40));
    await app.saveItem("Item 2");
    await app.saveItem("Item 39");
    await setKeepLimit(25);
    expect(app.listTitles()).toEqual([...buildTitles(26), "Item 39"]);
});

test.each([
    ["queued", (key) => app.queue.addLast(key)],
    ["partly played", (key) => app.library.items.update(key, { playPositionSec: 5 })],
    ["playing", (key) => app.playback.play(key)],
    ["downloaded", (key) => app.downloads.download(key)],
])("a %s episode is never deleted", async (_, useEpisode) => {
    await subscribe(TITLES.map((title) => ({ title, isEpisode: true })));
    const { key, enclosureUrl } = app.getItem("Item 6");
    app.adapters.addAudio(enclosureUrl, { durationSec: 600 });
    await useEpisode(key);
    await setKeepLimit(2);
    expect(app.listTitles()).toEqual(["Item 1", "Item 2", "Item 6"]);
});

test("the files of deleted items are deleted", async () => {
    await subscribe(TITLES);
    await setKeepLimit(2);
    expect(await app.listFiles("articles")).toHaveLength(2);
});

describe("a deleted item does not return", () => {
    const subscribeAndTrim = async (items) => {
        await subscribe(items);
        await setKeepLimit(2);
        app.adapters.clock.advanceTime(HOUR_MS / 2);
    };
    const UNDATED_ITEMS = TITLES.map((title) => ({ title, publishedAt: undefined }));

    test("when saving an item makes room", async () => {
        await subscribeAndTrim(TITLES);
        await app.saveItem("Item 1");
        await app.republish(TITLES);
        expect(app.listTitles()).toEqual(buildTitles(2));
    });

    test("after a restart, although it has no date", async () => {
        await subscribeAndTrim(UNDATED_ITEMS);
        await app.restart();
        await app.republish(UNDATED_ITEMS);
        expect(app.listTitles()).toEqual(buildTitles(2));
    });

    test("when the publisher changes its guids", async () => {
        await subscribeAndTrim(UNDATED_ITEMS);
        const renumberedItems = UNDATED_ITEMS.map((item) => ({ ...item, id: `new ${item.title}` }));
        await app.republish(renumberedItems);
        await app.republish(renumberedItems);
        expect(app.listTitles()).toEqual(buildTitles(2));
    });

    test("after the site has served an empty document", async () => {
        await subscribeAndTrim(UNDATED_ITEMS);
        await app.republish([]);
        await app.republish(UNDATED_ITEMS);
        expect(app.listTitles()).toEqual(buildTitles(2));
    });
});

describe("raising the limit", () => {
    test("refetches without validators, and deleted items return as read", async () => {
        await subscribe(TITLES);
        await setKeepLimit(2);
        await setKeepLimit(4);
        expect([app.listTitles(), app.listTitles({ type: "unread" })]).toEqual([buildTitles(4), buildTitles(2)]);
    });

    test("brings items that were never stored as unread, below the others", async () => {
        await subscribe(buildTitles(102).map((title) => ({ title, publishedAt: undefined })));
        app.adapters.clock.advanceTime(HOUR_MS);
        await setKeepLimit(250);
        expect(app.listTitles({ type: "unread" })).toEqual(buildTitles(102));
    });

    test("while offline takes effect at the next refresh", async () => {
        await subscribe(TITLES);
        await setKeepLimit(2);
        app.adapters.network.setState({ isOnline: false });
        await app.subscriptions.updateFeed(feedId, { keepAllEpisodes: true });
        await app.restart();
        app.adapters.network.setState({ isOnline: true });
        await app.refresh.refreshFeed(feedId);
        expect(app.listTitles()).toEqual(TITLES);
    });
});
