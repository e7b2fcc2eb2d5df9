import { HOUR_MS } from "../../../../dev/fixtures/durations.js";
import { buildBody, createLibraryHarness } from "../../../../dev/testing/createLibraryHarness";

let app;

beforeEach(async () => {
    app = await createLibraryHarness();
});

test("an item that a document repeats is stored once", async () => {
    const item = { title: "First", publishedAt: 1000 };
    await app.subscribe([item, item]);
    expect(app.listTitles()).toEqual(["First"]);
});

test("an item that the feed no longer lists stays", async () => {
    await app.subscribe(["Second", "First"]);
    await app.republish(["Second"]);
    expect(app.listTitles()).toEqual(["Second", "First"]);
});

test("an unchanged document writes no file", async () => {
    await app.subscribe(["First"]);
    const { writeCount } = app.adapters.fileStorage.stats;
    await app.republish(["First"]);
    expect(app.adapters.fileStorage.stats.writeCount).toBe(writeCount);
});

test("an edited item gets the new content and keeps its state", async () => {
    await app.subscribe([{ id: "1", title: "Draft" }]);
    await app.markRead("Draft");
    await app.saveItem("Draft");
    await app.republish([{ id: "1", title: "Final", html: buildBody("Corrected.") }]);
    expect(app.library.items.getAll()).toMatchObject([{ title: "Final", read: true, saved: true }]);
    expect(await app.readHtml("Final")).toContain("Corrected.");
});

test("an edit deletes the earlier article file and its backup copy", async () => {
    await app.subscribe(["First"]);
    await app.saveItem("First");
    await app.republish([{ title: "First", html: buildBody("Corrected.") }]);
    const expectedFileNames = [app.getItem("First").excerptFile];
    expect([await app.listFiles("articles"), await app.listFiles("saved")]).toEqual([
        expectedFileNames,
        expectedFileNames,
    ]);
});

test.each([
    [
        "enclosure URL",
        { title: "Renamed", url: undefined, audio: { url: "https://kiln.example/1.mp3" } },
        { title: "Old" },
    ],
    [
        "link and title",
        { title: "Same", url: "https://kiln.example/1?utm_source=b" },
        { url: "https://kiln.example/1" },
    ],
    ["link, without a title", { title: "", url: "https://kiln.example/1" }, {}],
])("after a change of guid, an item is matched by %s", async (_, item, earlierFields) => {
    await app.subscribe([{ ...item, ...earlierFields, id: "old" }]);
    await app.itemStates.markListRead({ type: "all" }, app.library.items.getAll());
    await app.republish([{ ...item, id: "new" }]);
    expect(app.library.items.getAll()).toMatchObject([{ id: "new", read: true }]);
});

test("a new item with the link and title of one that is still listed is a new item", async () => {
    await app.subscribe([{ id: "1", title: "Forecast" }]);
    await app.republish(["2", "1"].map((id) => ({ id, title: "Forecast" })));
    expect(app.library.items.getAll()).toHaveLength(2);
});

test.each([
    ["without a date", undefined],
    ["with a future date", Date.UTC(2099, 0)],
])("an item %s keeps its first-seen time", async (_, publishedAt) => {
    const firstSeenAt = app.adapters.clock.getTime();
    await app.subscribe([{ title: "First", publishedAt }]);
    app.adapters.clock.advanceTime(HOUR_MS);
    await app.republish([{ title: "First", publishedAt, html: buildBody("Edited.") }]);
    expect(app.getItem("First").publishedAt).toBe(firstSeenAt);
});

test("items without dates keep their document order", async () => {
    await app.subscribe(["B", "C", "A"].map((title) => ({ title, publishedAt: undefined })));
    expect(app.listTitles()).toEqual(["B", "C", "A"]);
});

describe("duration", () => {
    const buildEpisode = (durationSec) => ({
        title: "Episode",
        audio: { url: "https://kiln.example/1.mp3", durationSec },
    });

    test("an edit of the duration alone is stored", async () => {
        await app.subscribe([buildEpisode(60)]);
        await app.republish([buildEpisode(90)]);
        expect(app.getItem("Episode").durationSec).toBe(90);
    });

    test("an edit does not replace the duration that the player measured", async () => {
        await app.subscribe([buildEpisode(60)]);
        app.library.items.update(app.getItem("Episode").key, { durationSec: 75, playPositionSec: 10 });
        await app.republish([buildEpisode(90)]);
        expect(app.getItem("Episode").durationSec).toBe(75);
    });
});

describe("kind", () => {
    const EPISODES = ["One", "Two"].map((title) => ({ title, isEpisode: true }));

    test("a feed of mostly audio is a podcast", async () => {
        await app.subscribe([...EPISODES, "Announcement"]);
        expect(app.getFeed().kind).toBe("podcast");
    });

    test("the user's choice survives a refresh", async () => {
        await app.subscriptions.updateFeed(await app.subscribe(EPISODES), { kind: "article" });
        await app.republish(EPISODES);
        expect(app.getFeed().kind).toBe("article");
    });
});

test("an item with megabytes in every field still fits in a storage value", async () => {
    const text = "x".repeat(1_100_000);
    const url = `https://kiln.example/${text}`;
    await app.subscribe([{ id: text, title: text, author: text, url, audio: { url: `${url}.mp3` } }], { title: text });
    await app.restart();
    expect(app.listTitles()).toEqual([`${"x".repeat(499)}…`]);
});
