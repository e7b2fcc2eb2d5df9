import { HOUR_MS, MINUTE_MS } from "../../../../dev/fixtures/durations.js";
import { describeLibrary } from "../../../../dev/testing/describeLibrary";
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

const getTitles = (...devices) => devices.map((device) => device.getFeed(NEWS_URL).title);

describe("last write wins", () => {
    test("the later edit wins, though it is pushed first", async () => {
        const { phone, tablet, clock, syncDevices } = await createPairedDevices();
        await renameFeed(phone, NEWS_URL, "Earlier");
        clock.advanceTime(MINUTE_MS);
        await renameFeed(tablet, NEWS_URL, "Later");
        await syncDevices(tablet, phone, tablet);
        expect(getTitles(phone, tablet)).toEqual(["Later", "Later"]);
    });

    test("an edit that is pushed late is still pulled", async () => {
        const { phone, tablet, clock, syncDevices } = await createPairedDevices();
        await renameFeed(phone, NEWS_URL, "Offline");
        clock.advanceTime(HOUR_MS);
        await saveItem(tablet, "First");
        await syncDevices(tablet, tablet, phone, tablet);
        expect(getTitles(tablet)).toEqual(["Offline"]);
    });

    test("both devices break a tie as the server does", async () => {
        const { phone, tablet, clock, syncDevices } = await createPairedDevices();
        for (let round = 0; round < 12; round++) {
            clock.advanceTime(MINUTE_MS);
            await renameFeed(phone, NEWS_URL, `Phone ${round}`);
            await renameFeed(tablet, NEWS_URL, `Tablet ${round}`);
            await syncDevices(phone, tablet, phone, tablet);
            expect(getTitles(phone)).toEqual(getTitles(tablet));
        }
    });

    test("devices agree on a tie between saves whose snapshot changes before the push", async () => {
        const { phone, tablet, clock, syncDevices } = await createPairedDevices();
        for (let round = 0; round < 16; round++) {
            clock.advanceTime(MINUTE_MS);
            await phone.itemStates.setSaved(phone.getItem("First").key, true, round + 100);
            await tablet.itemStates.setSaved(tablet.getItem("First").key, true, round + 200);
            await renameFeed(phone, NEWS_URL, `Title ${round}`);
            await syncDevices(phone, tablet, phone);
            expect(tablet.getItem("First").savedAt).toBe(phone.getItem("First").savedAt);
        }
    });

    test("a device whose clock is behind can replace a version that it has seen", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices({ phoneOptions: { clockSkewMs: -HOUR_MS } });
        await renameFeed(tablet, NEWS_URL, "Earlier");
        await syncDevices(tablet, phone);
        await renameFeed(phone, NEWS_URL, "Later");
        await syncDevices(phone, tablet);
        expect(getTitles(tablet)).toEqual(["Later"]);
    });

    test("a device whose clock is ahead restamps its records and keeps the offset", async () => {
        const { phone, server, clock } = await createPairedDevices({ phoneOptions: { clockSkewMs: 5 * HOUR_MS } });
        await phone.restart();
        phone.adapters.fetch.requests.length = 0;
        await saveItem(phone, "First");
        await phone.runSync();
        expect(listRecords(server, "savedItem")[0].updatedAt).toBe(new Date(clock.getTime()).toISOString());
        expect(phone.adapters.fetch.requests.filter(({ method }) => method === "POST")).toHaveLength(1);
    });

    test("an edit made during a push stays in the outbox", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        await renameFeed(phone, NEWS_URL, "Pushed");
        phone.handleSyncRequest = async (request, forwardToServer) => {
            if (request.method === "POST") await renameFeed(phone, NEWS_URL, "Edited meanwhile");
            return forwardToServer(request);
        };
        await syncDevices(phone, phone, tablet);
        expect(getTitles(tablet)).toEqual(["Edited meanwhile"]);
    });
});

describe("joining", () => {
    test("keeps both libraries", async () => {
        const { phone, tablet, pairDevices } = await createUnpairedDevices();
        await phone.subscribe(NEWS_URL);
        await tablet.subscribe(NEWS_URL);
        await tablet.subscribe(SHOW_URL);
        await phone.editItem("First", { read: true });
        await saveItem(tablet, "Second");
        await pairDevices(phone, tablet);
        await phone.runSync();
        expect(phone.library.getSubscribedFeeds()).toHaveLength(2);
        expect([tablet.getItem("First").read, phone.getItem("Second").saved]).toEqual([true, true]);
    });

    test("does not restamp, so a deletion made with sync off beats an earlier subscription", async () => {
        const { phone, tablet, clock, pairDevices } = await createUnpairedDevices();
        await tablet.subscribe(NEWS_URL);
        clock.advanceTime(MINUTE_MS);
        await phone.feedRemover.deleteFeed(await phone.subscribe(NEWS_URL));
        clock.advanceTime(HOUR_MS);
        await pairDevices(phone, tablet);
        expect(tablet.getFeed(NEWS_URL)).toBeUndefined();
    });

    test("merges categories with the same name into the lowest id, with their feeds", async () => {
        const { phone, tablet, pairDevices, syncDevices } = await createUnpairedDevices();
        await phone.subscriptions.updateFeed(await phone.subscribe(NEWS_URL), { newCategoryName: "Daily" });
        await tablet.subscriptions.updateFeed(await tablet.subscribe(SHOW_URL), { newCategoryName: "daily" });
        const [lowestId] = [phone.getFeed(NEWS_URL).categoryId, tablet.getFeed(SHOW_URL).categoryId].sort();
        await pairDevices(phone, tablet);
        await syncDevices(phone);
        for (const { library } of [phone, tablet]) {
            expect(library.categories.getAll()).toMatchObject([{ id: lowestId }]);
            expect(library.feeds.getAll()).toMatchObject([{ categoryId: lowestId }, { categoryId: lowestId }]);
        }
    });

    test("merges equal filters", async () => {
        const { phone, tablet, pairDevices } = await createUnpairedDevices();
        await phone.filters.addFilter({ term: "golf" });
        await tablet.filters.addFilter({ term: "Golf" });
        await tablet.filters.addFilter({ term: "Golf", matchBody: false });
        await pairDevices(phone, tablet);
        await phone.runSync();
        expect([phone, tablet].map(({ library }) => library.filters.getAll().length)).toEqual([2, 2]);
    });
});

describe("feeds with the same current URL", () => {
    const OLD_URL = "https://old.example/feed";

    /** The tablet subscribed at OLD_URL, whose key is the higher one, and then moved the feed to NEWS_URL. */
    const createMovedFeed = async () => {
        const harness = await createUnpairedDevices();
        const { phone, tablet, clock, publishFeed } = harness;
        publishFeed(OLD_URL, ["First", "Second", "Archived"], { siteUrl: NEWS_URL });
        await phone.subscribe(NEWS_URL);
        clock.advanceTime(MINUTE_MS);
        await tablet.subscriptions.changeFeedSource(await tablet.subscribe(OLD_URL), NEWS_URL);
        return harness;
    };

    test("merge into the lowest key and keep their items' states", async () => {
        const { phone, tablet, pairDevices, syncDevices } = await createMovedFeed();
        await phone.editItem("First", { read: true });
        await tablet.editItem("Second", { read: true });
        await saveItem(tablet, "Archived");
        await pairDevices(phone, tablet);
        await syncDevices(phone, tablet);
        expect(phone.library.feeds.getAll()).toMatchObject([{ syncKey: "news.example/feed" }]);
        expect(["First", "Second", "Archived"].map(phone.getItem)).toMatchObject([
            { read: true },
            { read: true },
            { saved: true },
        ]);
        expect(describeLibrary(tablet.library)).toEqual(describeLibrary(phone.library));
    });

    test("take later edits that were made under the earlier key", async () => {
        const { phone, tablet, clock, pairDevices, joinDevice, syncDevices } = await createMovedFeed();
        await pairDevices(tablet);
        await joinDevice(phone, tablet);
        clock.advanceTime(MINUTE_MS);
        await renameFeed(tablet, NEWS_URL, "Renamed");
        await tablet.editItem("First", { read: true });
        await syncDevices(tablet, phone);
        expect([...getTitles(phone, tablet), phone.getItem("First").read]).toEqual(["Renamed", "Renamed", true]);
    });

    test("leave the earlier URL free for a separate subscription", async () => {
        const { phone, tablet, pairDevices, syncDevices } = await createMovedFeed();
        await pairDevices(phone, tablet);
        await tablet.subscribe(OLD_URL);
        await syncDevices(tablet, phone);
        expect(phone.library.getSubscribedFeeds().map((feed) => feed.url)).toEqual([NEWS_URL, OLD_URL]);
    });
});
