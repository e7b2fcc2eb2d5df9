import { flushPromises } from "../../../../dev/fakes/audio/fakeAudio";
import { createUnpairedDevices, installFakeTimers, saveItem, SHOW_URL } from "./setUpDevices";

installFakeTimers();

const OLD_URL = "https://old.example/feed";
const IMAGE_URL = "https://images.example/harbor.png";

/**
 * The tablet has the feeds at OLD_URL and SHOW_URL, and the phone moves the first to SHOW_URL. The tablet then keeps
 * the feed with more items, which is the one at SHOW_URL, and merges the other into it.
 */
const createFeedsToMerge = async ({ oldItems = ["Archived"], isPodcast = true } = {}) => {
    const harness = await createUnpairedDevices();
    const { phone, tablet, publishFeed, pairDevices, syncDevices } = harness;
    publishFeed(OLD_URL, oldItems, { isPodcast, siteUrl: SHOW_URL });
    publishFeed(SHOW_URL, ["Pilot", "Finale", "Bonus"], { isPodcast });
    await phone.subscribe(OLD_URL);
    await pairDevices(phone, tablet);
    await tablet.subscribe(SHOW_URL);
    for (const title of ["Archived", "Pilot"])
        tablet.adapters.addAudio(`${SHOW_URL}/${title}.mp3`, { durationSec: 600 });
    const getOldItem = () => tablet.library.items.getPartition(tablet.getFeed(OLD_URL).id)[0];
    const mergeFeeds = async () => {
        await phone.subscriptions.changeFeedSource(phone.getFeed(OLD_URL).id, SHOW_URL);
        await syncDevices(phone, tablet);
        await flushPromises();
        expect(tablet.library.feeds.getAll()).toHaveLength(1);
    };
    return { ...harness, getOldItem, mergeFeeds };
};

test("an unread item that only the merged feed has is kept", async () => {
    const { tablet, mergeFeeds } = await createFeedsToMerge();
    await mergeFeeds();
    expect(tablet.getItem("Archived")).toMatchObject({ read: false, feedId: tablet.getFeed(SHOW_URL).id });
});

test("an item that the feeds list under different guids is kept once, with its states", async () => {
    const { tablet, getOldItem, mergeFeeds } = await createFeedsToMerge({ oldItems: [{ title: "Pilot", id: "old" }] });
    await tablet.itemStates.setSaved(getOldItem().key, true);
    await mergeFeeds();
    expect(tablet.library.items.getAll().filter(({ title }) => title === "Pilot")).toMatchObject([{ saved: true }]);
});

test.each(["Archived", "Pilot"])("the download of %s is kept", async (title) => {
    const { tablet, getOldItem, mergeFeeds } = await createFeedsToMerge({ oldItems: [title] });
    await tablet.downloads.download(getOldItem().key);
    await flushPromises();
    const fileUri = tablet.downloads.getFileUri(getOldItem().key);
    await mergeFeeds();
    await tablet.restart();
    expect([fileUri, tablet.downloads.getFileUri(tablet.getItem(title).key)]).toEqual([expect.any(String), fileUri]);
});

test("a finished download replaces an unfinished one of the same episode", async () => {
    const { tablet, getOldItem, mergeFeeds } = await createFeedsToMerge({ oldItems: ["Pilot"] });
    await tablet.downloads.download(getOldItem().key);
    await flushPromises();
    tablet.adapters.downloader.holdTransfers();
    await tablet.downloads.download(tablet.library.items.getPartition(tablet.getFeed(SHOW_URL).id)[0].key);
    await mergeFeeds();
    expect(tablet.downloads.listKeys().map(tablet.downloads.getDownload)).toMatchObject([{ status: "done" }]);
});

test("a running download continues", async () => {
    const { tablet, getOldItem, mergeFeeds } = await createFeedsToMerge();
    const { holdTransfers, transfers } = tablet.adapters.downloader;
    holdTransfers();
    await tablet.downloads.download(getOldItem().key);
    await flushPromises();
    await transfers[0].reportProgress(0.5);
    await mergeFeeds();
    expect(tablet.downloads.getDownload(tablet.getItem("Archived")?.key)?.status).toBe("downloading");
    expect(transfers[1]).toMatchObject({ uri: transfers[0].uri, resumeData: "500" });
});

test("the playing episode continues", async () => {
    const { tablet, getOldItem, mergeFeeds } = await createFeedsToMerge();
    await tablet.playback.play(getOldItem().key);
    await tablet.adapters.player.advanceTime(10);
    await mergeFeeds();
    await tablet.adapters.player.advanceTime(1);
    const { key } = tablet.getItem("Archived");
    expect(tablet.playback.store.getState()).toMatchObject({ itemKey: key, status: "playing", positionSec: 11 });
});

test("offline images are kept when their site no longer has them", async () => {
    const oldItems = [{ title: "Archived", html: `<img src="${IMAGE_URL}">` }];
    const { tablet, responsesByUrl, mergeFeeds } = await createFeedsToMerge({ oldItems, isPodcast: false });
    responsesByUrl.set(IMAGE_URL, { headers: { "content-type": "image/png" }, body: "PNG" });
    await saveItem(tablet, "Archived");
    await tablet.offlineImages.waitForPendingImages();
    responsesByUrl.delete(IMAGE_URL);
    await mergeFeeds();
    await tablet.restart();
    expect(await tablet.articleRenderer.renderItem(tablet.getItem("Archived"))).toContain("data:image/png;base64,UE5H");
});

test("the credentials for the merged feed's host are kept when both feeds have some", async () => {
    const { tablet, publishFeed, mergeFeeds } = await createFeedsToMerge();
    publishFeed(OLD_URL, ["A", "B", "C", "D"], { isPodcast: true });
    for (const url of [OLD_URL, SHOW_URL]) {
        await tablet.subscriptions.changeFeedSource(tablet.getFeed(url).id, url, { username: url, password: "secret" });
    }
    await mergeFeeds();
    expect(await tablet.credentials.getCredentials(tablet.getFeed(SHOW_URL))).toMatchObject({ username: SHOW_URL });
});
