import { createLibraryHarness, FEED_URL } from "../../../../dev/testing/createLibraryHarness";

const EPISODES = ["Saved", "Unsaved"].map((title) => ({ title, isEpisode: true }));

let app;
let feedId;

beforeEach(async () => {
    app = await createLibraryHarness();
    feedId = await app.subscribe(EPISODES);
    await app.saveItem("Saved");
});

test("saved items stay readable, with their source name", async () => {
    await app.feedRemover.deleteFeed(feedId);
    await app.restart();
    expect(app.listTitles({ type: "saved" })).toEqual(["Saved"]);
    expect(app.library.feeds.get(app.getItem("Saved").feedId).title).toBe("Feed of kiln.example");
    expect(await app.readHtml("Saved")).toContain("Some text.");
});

test("unsaved items, their files and the text index are deleted", async () => {
    await app.feedRemover.deleteFeed(feedId);
    const { excerptFile } = app.getItem("Saved");
    expect([...app.adapters.fileStorage.files.keys()]).toEqual([`articles/${excerptFile}`, `saved/${excerptFile}`]);
});

test("every queue entry is removed", async () => {
    for (const { key } of app.library.items.getAll()) await app.queue.addLast(key);
    await app.feedRemover.deleteFeed(feedId);
    await app.restart();
    expect(app.library.queue.getAll()).toEqual([]);
});

test("the credentials are deleted", async () => {
    await app.subscriptions.changeFeedSource(feedId, FEED_URL, { username: "member", password: "x" });
    await app.feedRemover.deleteFeed(feedId);
    expect(app.adapters.secretStorage.secrets.size).toBe(0);
});

test("saved items reattach when the user subscribes again", async () => {
    await app.feedRemover.deleteFeed(feedId);
    const id = await app.subscribe(EPISODES);
    expect(app.itemLists.listItems({ type: "feed", id }).map((item) => item.saved)).toEqual([true, false]);
});

test("an item that is unsaved afterwards leaves every list, and Undo restores it", async () => {
    await app.feedRemover.deleteFeed(feedId);
    await app.saveItem("Saved", false);
    expect([app.listTitles(), app.getUnreadTotal()]).toEqual([[], 0]);
    await app.saveItem("Saved");
    expect(app.listTitles()).toEqual(["Saved"]);
});

test("an item that is unsaved afterwards is deleted at the next start", async () => {
    await app.feedRemover.deleteFeed(feedId);
    await app.saveItem("Saved", false);
    await app.restart();
    expect([app.library.items.getAll(), app.adapters.fileStorage.files.size]).toEqual([[], 0]);
});
