import { buildTitles, createLibraryHarness, OTHER_FEED_URL } from "../../../../dev/testing/createLibraryHarness";

const UNREAD = { type: "unread" };

let app;

beforeEach(async () => {
    app = await createLibraryHarness();
});

describe("lists", () => {
    let feedScope;

    beforeEach(async () => {
        feedScope = { type: "feed", id: await app.subscribe(["New", { title: "Old", publishedAt: 1000 }]) };
        await app.subscribe([{ title: "Episode", isEpisode: true, publishedAt: 2000 }], { url: OTHER_FEED_URL });
    });

    test("All Unread merges articles and episodes, newest first", () => {
        expect(app.listTitles(UNREAD)).toEqual(["New", "Episode", "Old"]);
    });

    test("oldest first reverses the order", () => {
        expect(app.listTitles(UNREAD, { isOldestFirst: true })).toEqual(["Old", "Episode", "New"]);
    });

    test("a muted feed leaves All Unread and its total, but keeps its own list", async () => {
        await app.subscriptions.updateFeed(feedScope.id, { muted: true });
        expect([app.listTitles(UNREAD), app.getUnreadTotal()]).toEqual([["Episode"], 1]);
        expect(app.listTitles(feedScope)).toEqual(["New", "Old"]);
    });

    test("a category lists its own feeds", async () => {
        await app.subscriptions.updateFeed(feedScope.id, { newCategoryName: "Crafts" });
        expect(app.listTitles({ type: "category", id: app.getFeed().categoryId })).toEqual(["New", "Old"]);
    });

    test("a category leaves out its muted feeds", async () => {
        await app.subscriptions.updateFeed(feedScope.id, { muted: true });
        expect(app.listTitles({ type: "category", id: null })).toEqual(["Episode"]);
    });

    test("a read item stays in an unread list only while it is retained", async () => {
        const retainedKeys = new Set(await app.markRead("New"));
        expect(app.listTitles(feedScope, { isUnreadOnly: true, retainedKeys })).toEqual(["New", "Old"]);
        expect(app.listTitles(feedScope, { isUnreadOnly: true })).toEqual(["Old"]);
    });

    test("Saved lists the newest saved first", async () => {
        await app.saveItem("New");
        app.adapters.clock.advanceTime(1);
        await app.saveItem("Old");
        expect(app.listTitles({ type: "saved" })).toEqual(["Old", "New"]);
    });
});

describe("the same article in two feeds", () => {
    const LINK = "https://news.example/story";
    const COPY = { title: "Copy", url: `${LINK}?utm_source=loom` };
    let feedId;

    beforeEach(async () => {
        feedId = await app.subscribe([{ title: "Original", url: LINK, publishedAt: 1000 }]);
    });

    const subscribeToCopy = (items = [COPY]) => app.subscribe(items, { url: OTHER_FEED_URL });

    test("shows and counts once in All Unread, also after a restart", async () => {
        await subscribeToCopy();
        expect([app.listTitles(UNREAD), app.getUnreadTotal()]).toEqual([["Original"], 1]);
        await app.restart();
        expect([app.listTitles(UNREAD), app.getUnreadTotal()]).toEqual([["Original"], 1]);
    });

    test("shows in each feed's own list", async () => {
        expect(app.listTitles({ type: "feed", id: await subscribeToCopy() })).toEqual(["Copy"]);
    });

    test("is read in both once it is read in one", async () => {
        await subscribeToCopy();
        await app.markRead("Copy");
        expect([app.getItem("Original").read, app.getUnreadTotal()]).toEqual([true, 0]);
    });

    test("arrives as read when the other copy has been read", async () => {
        await app.markRead("Original");
        await subscribeToCopy();
        expect(app.getItem("Copy").read).toBe(true);
    });

    test.each([
        ["muted", () => app.subscriptions.updateFeed(feedId, { muted: true })],
        ["deleted", () => app.feedRemover.deleteFeed(feedId)],
        ["filtered", () => app.filters.addFilter({ term: "original" })],
    ])("shows the other copy when the first is %s", async (_, hideOriginal) => {
        await subscribeToCopy();
        await hideOriginal();
        expect([app.listTitles(UNREAD), app.getUnreadTotal()]).toEqual([["Copy"], 1]);
    });

    test("is not assumed from a link that one feed gives to several items", async () => {
        await subscribeToCopy([COPY, { ...COPY, title: "Unrelated" }]);
        expect([app.listTitles(UNREAD).length, app.getUnreadTotal()]).toEqual([3, 3]);
    });
});

describe("bulk read", () => {
    const markAllRead = (scope) => app.itemStates.markListRead(scope, app.itemLists.listItems(scope));

    test("Undo restores exactly the items that were unread", async () => {
        const id = await app.subscribe(buildTitles(60));
        await app.markRead("Item 1");
        const changedKeys = await markAllRead({ type: "feed", id });
        expect(app.getUnreadTotal()).toBe(0);
        await app.itemStates.setRead(changedKeys, false);
        await app.restart();
        expect(app.listTitles(UNREAD)).toEqual(buildTitles(59, 2));
    });

    describe("with episodes that were queued or started after the list opened", () => {
        const markStaleListRead = async (getScope) => {
            const feedId = await app.subscribe(
                ["Queued", "Started", "Untouched"].map((title) => ({ title, isEpisode: true })),
            );
            const listedItems = app.itemLists.listItems(getScope(feedId));
            await app.queue.addLast(app.getItem("Queued").key);
            app.library.items.update(app.getItem("Started").key, { playPositionSec: 30 });
            await app.itemStates.markListRead(getScope(feedId), listedItems);
        };

        test("an aggregate list skips them", async () => {
            await markStaleListRead(() => UNREAD);
            expect(app.listTitles(UNREAD)).toEqual(["Queued", "Started"]);
        });

        test("the show's own list includes them", async () => {
            await markStaleListRead((id) => ({ type: "feed", id }));
            expect(app.listTitles(UNREAD)).toEqual([]);
        });
    });
});
