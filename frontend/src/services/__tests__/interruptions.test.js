import { HOUR_MS } from "../../../dev/fixtures/durations.js";
import {
    buildBody,
    buildTitles,
    createLibraryHarness,
    FEED_URL,
    OTHER_FEED_URL,
} from "../../../dev/testing/createLibraryHarness";
import { isCountedAsUnread } from "../library/records";
import { getItemFileNames } from "../storage/createArticleFiles";

const THIRD_FEED_URL = "https://forge.example/feed.xml";
const EPISODES = ["Kept episode", "Other episode"].map((title) => ({ title, isEpisode: true }));

/** A library with one completed edit of each kind. */
const createEditedLibrary = async () => {
    const app = await createLibraryHarness();
    const feedId = await app.subscribe(buildTitles(4), { etag: "v1" });
    await app.subscribe(EPISODES, { url: OTHER_FEED_URL, etag: "v1" });
    await app.subscriptions.changeFeedSource(feedId, FEED_URL, { username: "member", password: "x" });
    await app.subscriptions.updateFeed(feedId, { keepLimit: 3, newCategoryName: "Crafts" });
    await app.markRead("Item 1");
    await app.saveItem("Item 4");
    await app.queue.addLast(app.getItem("Kept episode").key);
    await app.filters.addFilter({ term: "election" });
    return app;
};

/** Asserts that records, counts and files agree, and that the edits which no tested action reverts are there. */
const expectWholeLibrary = async (app) => {
    const { feeds, items } = app.library;
    expect(app.lifecycle.store.getState().phase).toBe("ready");
    expect(app.library.statusStore.getState()).toEqual({ writeError: null, corruptValueCount: 0 });
    expect((await app.listFiles("articles")).sort()).toEqual(items.getAll().flatMap(getItemFileNames).sort());
    expect(await app.listFiles("saved")).toEqual([app.getItem("Item 4").excerptFile]);
    expect(items.getAll().filter((item) => item.excerptFile === null)).toEqual([]);
    for (const { id } of feeds.getAll()) {
        expect(app.unreadCounts.getUnreadCount(id)).toBe(items.getPartition(id).filter(isCountedAsUnread).length);
    }
    expect(app.listTitles({ type: "saved" })).toEqual(["Item 4"]);
    expect(app.queue.listItems().map((item) => item.title)).toEqual(["Kept episode"]);
    expect(app.categories.listCategories()[0].name).toBe("Crafts");
};

/**
 * Runs `runAction` once for each of its storage writes, ending the process at that write, and once to completion.
 * Each time the library is opened again offline and checked; `checkLibrary` then runs online.
 */
const interruptEveryWrite = async (runAction, checkLibrary) => {
    for (let writeNumber = 1; ; writeNumber++) {
        const app = await createEditedLibrary();
        const { writeFaults, network } = app.adapters;
        const initialWriteCount = writeFaults.getWriteCount();
        writeFaults.interruptAtWrite(writeNumber);
        await runAction(app).catch((error) => expect(error.code).toBe("write-failed"));
        await app.refresh.waitForPrefetch();
        const isComplete = writeFaults.getWriteCount() - initialWriteCount < writeNumber;

        writeFaults.clear();
        network.setState({ isOnline: false });
        await app.restart();
        await expectWholeLibrary(app);
        network.setState({ isOnline: true });
        await app.lifecycle.waitForScheduledWork();
        await checkLibrary(app, isComplete);
        if (isComplete) return expect(writeNumber).toBeGreaterThan(3);
    }
};

test("a refresh that is interrupted at any write is completed by the next one", () =>
    interruptEveryWrite(
        (app) => {
            const items = [
                { title: "New", publishedAt: app.newestPublishedAt + HOUR_MS },
                ...buildTitles(3),
                { title: "Item 4", html: buildBody("Edited.") },
            ];
            app.publish(items, { etag: "v2" });
            return app.refresh.refreshAutomaticFeeds();
        },
        async (app) => {
            await app.refresh.refreshAutomaticFeeds();
            const scope = { type: "feed", id: app.getFeed().id };
            expect(app.listTitles(scope)).toEqual(["New", "Item 1", "Item 2", "Item 4"]);
            expect(app.getItem("Item 1").read).toBe(true);
            expect(await app.readHtml("Item 4")).toContain("Edited.");
        },
    ));

test("an import that is interrupted at any write can be repeated without duplicates", () => {
    const entries = [
        { url: THIRD_FEED_URL, title: "Forge", category: "Metal" },
        { url: "https://gone.example/", title: "Gone" },
    ];
    return interruptEveryWrite(
        (app) => {
            app.publish(["Anvil", "Tongs"], { url: THIRD_FEED_URL, etag: "v1" });
            return app.subscriptions.importFeeds(entries);
        },
        async (app) => {
            await app.subscriptions.importFeeds(entries);
            expect(app.library.getSubscribedFeeds()).toHaveLength(4);
            const { categoryId } = app.getFeed(THIRD_FEED_URL);
            expect(app.library.categories.get(categoryId).name).toBe("Metal");
            expect(app.listTitles({ type: "category", id: categoryId })).toEqual(["Anvil", "Tongs"]);
        },
    );
});

test("a deletion that is interrupted at any write either did not happen or is completed", () =>
    interruptEveryWrite(
        (app) => app.feedRemover.deleteFeed(app.getFeed().id),
        (app, isComplete) => {
            const feedItems = app.library.items.getPartition(app.getItem("Item 4").feedId);
            const isDeleted = isComplete || !app.getFeed();
            expect([feedItems.length, app.adapters.secretStorage.secrets.size]).toEqual(isDeleted ? [1, 0] : [4, 1]);
        },
    ));

test("a subscription that is interrupted at any write leaves the whole feed or none of it", () =>
    interruptEveryWrite(
        (app) => app.subscribe(["Anvil", "Tongs"], { url: THIRD_FEED_URL }),
        (app, isComplete) => {
            const storedTitles = ["Anvil", "Tongs"].filter(app.getItem);
            expect(storedTitles).toHaveLength(isComplete || app.getFeed(THIRD_FEED_URL) ? 2 : 0);
        },
    ));

test("a new filter that is interrupted at any write hides all of its items or does not exist", () =>
    interruptEveryWrite(
        (app) => app.filters.addFilter({ term: "filler" }),
        (app) => expect(app.getUnreadTotal()).toBe(app.library.filters.getAll().length === 2 ? 0 : 5),
    ));
