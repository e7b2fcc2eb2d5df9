import { buildParagraphs } from "../../../../dev/fixtures/buildPages";
import { MINUTE_MS } from "../../../../dev/fixtures/durations.js";
import {
    createPairedDevices,
    createUnpairedDevices,
    installFakeTimers,
    NEWS_URL,
    renameFeed,
    saveItem,
    SHOW_URL,
} from "./setUpDevices";

installFakeTimers();

const getQueueTitles = (device) => device.queue.listItems().map((item) => item.title);

describe("queued and partly played episodes", () => {
    const createListeningPhone = async () => {
        const harness = await createUnpairedDevices();
        const { phone } = harness;
        await phone.subscribe(SHOW_URL);
        await phone.queue.addLast(phone.getItem("Pilot").key);
        await phone.editItem("Finale", { playPositionSec: 95 });
        return harness;
    };

    const expectEpisodes = (device) =>
        expect([getQueueTitles(device), device.getItem("Finale")?.playPositionSec]).toEqual([["Pilot"], 95]);

    test("arrive when the feed no longer lists them", async () => {
        const { phone, tablet, publishFeed, pairDevices } = await createListeningPhone();
        publishFeed(SHOW_URL, ["Other"], { isPodcast: true });
        await pairDevices(phone, tablet);
        expectEpisodes(tablet);
        expect(tablet.getItem("Pilot").enclosureUrl).toBe(`${SHOW_URL}/Pilot.mp3`);
        expect((await tablet.fullText.readContent(tablet.getItem("Pilot"))).html).toContain("Pilot. </p>");
    });

    test("arrive when they are beyond the keep limit", async () => {
        const { phone, tablet, publishFeed, pairDevices } = await createListeningPhone();
        await phone.subscriptions.updateFeed(phone.getFeed(SHOW_URL).id, { keepLimit: 1 });
        publishFeed(SHOW_URL, ["Newest", "Pilot", "Finale"], { isPodcast: true });
        await pairDevices(phone, tablet);
        expectEpisodes(tablet);
    });

    test("survive a restart between their page and the page with their feed", async () => {
        const { phone, tablet, publishFeed, pairDevices, joinDevice } = await createListeningPhone();
        publishFeed(SHOW_URL, ["Other"], { isPodcast: true });
        await pairDevices(phone);
        await renameFeed(phone, SHOW_URL, "Renamed");
        await phone.runSync();
        tablet.handleSyncRequest = (request, forwardToServer) =>
            request.url.includes("since=")
                ? { status: 503 }
                : forwardToServer({ ...request, url: request.url.replace(/limit=\d+/, "limit=2") });
        await joinDevice(tablet, phone);
        tablet.handleSyncRequest = (request, forwardToServer) => forwardToServer(request);
        await tablet.restart();
        expectEpisodes(tablet);
        expect(tablet.getFeed(SHOW_URL).title).toBe("Renamed");
    });

    test("are not mistaken for an earlier episode with the same title and link", async () => {
        const { phone, tablet, clock, publishFeed, syncDevices } = await createPairedDevices();
        const audio = { url: `${SHOW_URL}/rerun.mp3` };
        publishFeed(SHOW_URL, [{ title: "Pilot", id: "rerun", publishedAt: clock.getTime(), audio }, "Pilot"], {
            isPodcast: true,
        });
        await phone.refresh.refreshFeed(phone.getFeed(SHOW_URL).id);
        await phone.queue.addLast(phone.library.items.getAll().find(({ id }) => id === "rerun").key);
        await syncDevices(phone, tablet);
        expect(tablet.queue.listItems()).toMatchObject([{ id: "rerun" }]);
    });

    test("do not return to a device that has deleted their feed", async () => {
        const { phone, tablet, clock, syncDevices } = await createPairedDevices();
        await tablet.feedRemover.deleteFeed(tablet.getFeed(SHOW_URL).id);
        clock.advanceTime(MINUTE_MS);
        await phone.queue.addLast(phone.getItem("Pilot").key);
        await syncDevices(phone, tablet);
        expect(tablet.getItem("Pilot")).toBeUndefined();
    });
});

describe("the full text of a saved article whose page has gone", () => {
    const PAGE_URL = `${NEWS_URL}/First`;

    const fetchFullText = async (device) => {
        const body = `<html><body><article><h1>First</h1>${buildParagraphs(12)}<p>It was fetched from the page, and this sentence ends it.</p></article></body></html>`;
        device.adapters.fetch.setResponse(PAGE_URL, { headers: { "content-type": "text/html" }, body });
        await device.fullText.fetchFullText(device.getItem("First").key);
    };

    const readHtml = async (device) => (await device.fullText.readContent(device.getItem("First"))).html;

    test("arrives on a device that has the feed's text", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        await fetchFullText(phone);
        await saveItem(phone, "First");
        await syncDevices(phone, tablet);
        expect(await readHtml(tablet)).toContain("fetched from the page");
    });

    test("arrives when it was fetched after the save had been pushed", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        await saveItem(phone, "First");
        await phone.runSync();
        await fetchFullText(phone);
        await syncDevices(phone, tablet);
        expect(await readHtml(tablet)).toContain("fetched from the page");
    });

    test("does not undo a later unsave on another device", async () => {
        const { phone, tablet, clock, syncDevices } = await createPairedDevices();
        await saveItem(phone, "First");
        await syncDevices(phone, tablet);
        clock.advanceTime(MINUTE_MS);
        await saveItem(tablet, "First", false);
        clock.advanceTime(MINUTE_MS);
        await fetchFullText(phone);
        await syncDevices(phone, tablet, phone);
        expect(phone.getItem("First").saved).toBe(false);
    });
});

describe("the copy of a read article in another feed", () => {
    const DIGEST_URL = "https://digest.example/feed";
    const COPY = { title: "Copy", url: `${NEWS_URL}/First` };

    test("is read when it was fetched before the article", async () => {
        const { phone, tablet, publishFeed, pairDevices } = await createUnpairedDevices();
        publishFeed(DIGEST_URL, [COPY]);
        await phone.subscribe(NEWS_URL);
        await phone.editItem("First", { read: true });
        await tablet.subscribe(DIGEST_URL);
        await pairDevices(phone, tablet);
        expect(tablet.getItem("Copy").read).toBe(true);
    });

    test("is read when the article is no longer listed", async () => {
        const { phone, tablet, publishFeed, pairDevices } = await createUnpairedDevices();
        publishFeed(DIGEST_URL, [COPY]);
        await phone.subscribe(NEWS_URL);
        await phone.editItem("First", { read: true });
        await phone.subscribe(DIGEST_URL);
        publishFeed(NEWS_URL, ["Other"]);
        await pairDevices(phone, tablet);
        expect([phone.getItem("Copy").read, tablet.getItem("Copy").read]).toEqual([true, true]);
    });
});
