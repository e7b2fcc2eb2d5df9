import { HOUR_MS, MINUTE_MS } from "../../../../dev/fixtures/durations.js";
import {
    createPairedDevices,
    createUnpairedDevices,
    installFakeTimers,
    listRecords,
    NEWS_URL,
    renameFeed,
    saveItem,
    SHOW_URL,
} from "./setUpDevices";

installFakeTimers();

describe("feeds, categories and filters", () => {
    test("every user-chosen feed field arrives", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        const fields = {
            title: "Renamed",
            kind: "article",
            categoryId: await phone.categories.addCategory("Shows"),
            refreshMinutes: 15,
            keepLimit: 25,
            keepAllEpisodes: true,
            muted: true,
            favorite: true,
            fullTextFetch: false,
            notify: true,
            speed: 1.5,
            silenceRemoval: true,
            introSkipSec: 30,
            sortIndex: 4,
        };
        await phone.subscriptions.updateFeed(phone.getFeed(SHOW_URL).id, fields);
        await syncDevices(phone, tablet);
        expect(tablet.getFeed(SHOW_URL)).toMatchObject({ ...fields, isKindOverridden: true });
        expect(tablet.library.categories.get(fields.categoryId).name).toBe("Shows");
    });

    test("a feed arrives without its credentials, and asks for a password", async () => {
        const { phone, tablet, pairDevices, responsesByUrl } = await createUnpairedDevices();
        phone.adapters.fetch.setResponse(NEWS_URL, responsesByUrl.get(NEWS_URL));
        responsesByUrl.set(NEWS_URL, { status: 401 });
        const { download } = await phone.subscriptions.previewFeed(NEWS_URL, {
            username: "member",
            password: "secret",
        });
        await phone.subscriptions.subscribe(download);
        await pairDevices(phone, tablet);
        expect(tablet.getFeed(NEWS_URL)).toMatchObject({ hasCredentials: false, lastErrorCode: "password-required" });
    });

    test("a title that this version's form would refuse does not block sync", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        phone.library.feeds.update(phone.getFeed(NEWS_URL).id, { title: "x".repeat(1000), muted: true }, "user");
        await syncDevices(phone, tablet);
        expect([tablet.getSyncState().error, tablet.getFeed(NEWS_URL).muted]).toEqual([null, true]);
    });

    test("a filter hides items on the other device until it is deleted", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        await phone.filters.addFilter({ term: "second" });
        await syncDevices(phone, tablet);
        expect(tablet.getItem("Second").filterIds).toHaveLength(1);
        await phone.filters.deleteFilter(phone.library.filters.getAll()[0].id);
        await syncDevices(phone, tablet);
        expect(tablet.getItem("Second").filterIds).toBeNull();
    });

    test("deleting a feed removes its items, except the saved ones", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        await saveItem(tablet, "First");
        await phone.feedRemover.deleteFeed(phone.getFeed(NEWS_URL).id);
        await syncDevices(phone, tablet, phone);
        for (const device of [phone, tablet]) {
            expect(device.getFeed(NEWS_URL)).toBeUndefined();
            expect([device.getItem("First")?.saved, device.getItem("Second")]).toEqual([true, undefined]);
        }
    });

    test("fetches and the keep limit create no records", async () => {
        const { phone, server, publishFeed, responsesByUrl } = await createPairedDevices();
        const recordsBefore = server.listRecords();
        const titles = Array.from({ length: 120 }, (_, index) => `Story ${index}`);
        publishFeed("https://moved.example/feed", titles);
        responsesByUrl.set(NEWS_URL, { status: 301, headers: { location: "https://moved.example/feed" } });
        await phone.refresh.refreshFeed(phone.getFeed(NEWS_URL).id);
        await phone.runSync();
        expect(server.listRecords()).toEqual(recordsBefore);
    });

    test("a URL that a redirect changed survives a restart and a remote rename", async () => {
        const { phone, tablet, publishFeed, syncDevices } = await createPairedDevices();
        const movedUrl = "https://moved.example/feed";
        publishFeed(movedUrl, ["First"]);
        phone.adapters.fetch.setResponse(NEWS_URL, { status: 301, headers: { location: movedUrl } });
        await phone.refresh.refreshFeed(phone.getFeed(NEWS_URL).id);
        await phone.restart();
        await renameFeed(tablet, NEWS_URL, "Renamed");
        await syncDevices(tablet, phone);
        expect(phone.getFeed(movedUrl).title).toBe("Renamed");
    });
});

describe("item states", () => {
    test("reading on one device does not undo a save on another", async () => {
        const { phone, tablet, clock, syncDevices } = await createPairedDevices();
        await saveItem(phone, "First");
        clock.advanceTime(MINUTE_MS);
        await tablet.editItem("First", { read: true });
        await syncDevices(phone, tablet, phone);
        for (const device of [phone, tablet])
            expect(device.getItem("First")).toMatchObject({ read: true, saved: true });
    });

    test("a position arrives, with the time that orders Continue listening", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        await phone.editItem("Pilot", { playPositionSec: 95, lastPlayedAt: 1000 });
        await syncDevices(phone, tablet);
        expect(tablet.getItem("Pilot")).toMatchObject({ playPositionSec: 95, lastPlayedAt: 1000 });
    });

    test("episodes that two devices queue both stay queued", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        phone.library.queue.put({ itemKey: phone.getItem("Pilot").key, sortIndex: 1 }, "user");
        tablet.library.queue.put({ itemKey: tablet.getItem("Finale").key, sortIndex: 0.5 }, "user");
        await syncDevices(phone, tablet, phone);
        for (const { library, getItem } of [phone, tablet]) {
            expect(["Pilot", "Finale"].map((title) => library.queue.get(getItem(title).key).sortIndex)).toEqual([
                1, 0.5,
            ]);
        }
    });

    test("a read state waits for its item to be fetched", async () => {
        const { phone, tablet, publishFeed, syncDevices } = await createPairedDevices();
        publishFeed(NEWS_URL, ["Fourth"]);
        await phone.refresh.refreshFeed(phone.getFeed(NEWS_URL).id);
        await phone.editItem("Fourth", { read: true });
        await syncDevices(phone, tablet);
        await tablet.restart();
        expect(tablet.getItem("Fourth")).toBeUndefined();
        await tablet.refresh.refreshFeed(tablet.getFeed(NEWS_URL).id);
        expect(tablet.getItem("Fourth").read).toBe(true);
        expect(tablet.unreadCounts.getUnreadCount(tablet.getFeed(NEWS_URL).id)).toBe(3);
    });

    test("a read state also marks a duplicate that the reading device had not fetched", async () => {
        const { phone, tablet, publishFeed, syncDevices } = await createPairedDevices();
        publishFeed("https://digest.example/feed", [{ title: "Copy", url: `${NEWS_URL}/First` }]);
        await tablet.subscribe("https://digest.example/feed");
        await phone.editItem("First", { read: true });
        await syncDevices(phone, tablet);
        expect(tablet.getItem("Copy").read).toBe(true);
    });

    test("an article's read state expires after a year, and an episode's never", async () => {
        const { phone, server, clock } = await createPairedDevices();
        await phone.editItem("First", { read: true });
        await phone.editItem("Pilot", { read: true });
        await phone.runSync();
        const expectedExpiry = new Date(clock.getTime() + 365 * 24 * HOUR_MS).toISOString();
        expect(listRecords(server, "readState").map((record) => record.expiresAt)).toEqual([expectedExpiry, undefined]);
    });

    test("states follow an item whose guid changes, also to a device that never saw the first guid", async () => {
        const { phone, publishFeed, addDevice, joinDevice } = await createPairedDevices();
        await phone.editItem("First", { read: true });
        await saveItem(phone, "First");
        await phone.runSync();
        publishFeed(NEWS_URL, [{ title: "First", id: "new-guid" }]);
        await phone.refresh.refreshFeed(phone.getFeed(NEWS_URL).id);
        await phone.runSync();
        const laptop = await addDevice();
        await joinDevice(laptop, phone);
        expect(laptop.itemLists.listItems({ type: "saved" })).toMatchObject([{ id: "new-guid", read: true }]);
    });

    test("an unsave reaches a device that still has the item's earlier guid", async () => {
        const { phone, tablet, publishFeed, syncDevices } = await createPairedDevices();
        await saveItem(phone, "First");
        await syncDevices(phone, tablet);
        publishFeed(NEWS_URL, [{ title: "First", id: "new-guid" }]);
        await phone.refresh.refreshFeed(phone.getFeed(NEWS_URL).id);
        await saveItem(phone, "First", false);
        await syncDevices(phone, tablet);
        expect(tablet.getItem("First")).toMatchObject({ id: "First", saved: false });
    });
});

describe("saved items", () => {
    const saveUnlistedItem = async (item) => {
        const harness = await createUnpairedDevices();
        const { phone, tablet, publishFeed, pairDevices } = harness;
        publishFeed(NEWS_URL, [item]);
        await phone.subscribe(NEWS_URL);
        await saveItem(phone, item.title);
        publishFeed(NEWS_URL, ["Other"]);
        await pairDevices(phone, tablet);
        return harness;
    };

    test("one opens on a device whose feed no longer lists it", async () => {
        const { tablet } = await saveUnlistedItem({ title: "Gone" });
        const item = tablet.getItem("Gone");
        expect(item).toMatchObject({ saved: true, link: `${NEWS_URL}/Gone`, feedId: tablet.getFeed(NEWS_URL).id });
        expect((await tablet.fullText.readContent(item)).html).toContain("Text of Gone.");
    });

    test("content above the payload limit is left out and fetched by the other device", async () => {
        const { tablet } = await saveUnlistedItem({ title: "Long", html: `<p>${"x".repeat(800_000)}</p>` });
        expect(tablet.getItem("Long")).toMatchObject({ saved: true, excerptFile: null });
        expect(tablet.adapters.fetch.requests.map((request) => request.url)).toContain(`${NEWS_URL}/Long`);
    });

    test("the ledger holds no article content", async () => {
        const { phone, tablet } = await saveUnlistedItem({ title: "Gone" });
        for (const { adapters } of [phone, tablet]) {
            const ledgerValues = [...adapters.keyValueStorage.values].filter(([key]) => key.startsWith("syncLedger/"));
            expect(ledgerValues.join()).toContain("savedItem");
            expect(ledgerValues.join()).not.toContain("Text of");
        }
    });
});

test("the server receives no sync key, URL, title or filter term", async () => {
    const { phone } = await createPairedDevices();
    await saveItem(phone, "Second");
    await phone.filters.addFilter({ term: "horoscope" });
    await phone.runSync();
    const syncRequests = phone.adapters.fetch.requests.filter(({ url }) => url.includes("/sync/"));
    const payloads = syncRequests.flatMap(({ body }) => JSON.parse(body)?.records ?? []).map(({ payload }) => payload);
    const sentText = JSON.stringify(syncRequests) + payloads.map(atob).join();
    expect(payloads).toHaveLength(4);
    for (const text of [phone.getSyncKey(), "news.example", "Second", "horoscope"])
        expect(sentText).not.toContain(text);
});
