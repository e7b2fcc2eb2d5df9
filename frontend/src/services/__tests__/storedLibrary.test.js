import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { createLibraryHarness, FEED_URL } from "../../../dev/testing/createLibraryHarness";
import libraryV1 from "./fixtures/library-v1.json";

// The fixture is what version 1 left on a device. Never edit it: a change that fails these tests needs a migration.
describe("a library stored by version 1", () => {
    let app;

    beforeEach(async () => {
        const adapters = createFakeAdapters();
        const { keyValueStorage, fileStorage, secretStorage, network } = adapters;
        for (const [key, value] of Object.entries(libraryV1.values)) await keyValueStorage.setItem(key, value);
        for (const [path, text] of Object.entries(libraryV1.files)) await fileStorage.writeText(path, text);
        for (const [key, value] of Object.entries(libraryV1.secrets)) await secretStorage.setSecret(key, value);
        network.setState({ isOnline: false });
        app = await createLibraryHarness({ adapters });
    });

    test("opens without an error or a corrupt value", () => {
        expect(app.lifecycle.store.getState()).toMatchObject({ phase: "ready", areItemsLoaded: true });
        expect(app.library.statusStore.getState()).toEqual({ writeError: null, corruptValueCount: 0 });
    });

    test("has its feeds, category, filter and settings", () => {
        const [category] = app.categories.listCategories();
        expect(app.library.getSubscribedFeeds()).toMatchObject([
            { title: "Kiln Diary", categoryId: category.id, favorite: true, keepLimit: 4 },
            { title: "The Show", kind: "podcast", speed: 1.5 },
        ]);
        expect(category.name).toBe("Crafts");
        expect(app.library.filters.getAll()).toMatchObject([{ term: "election" }]);
        expect(app.settings.getSetting("theme")).toBe("dark");
    });

    test("has its read states and counts", () => {
        expect(app.listTitles({ type: "unread" }).sort()).toEqual(["Downloaded", "Playing", "Saved", "Unread"]);
        expect(app.getUnreadTotal()).toBe(4);
    });

    test("has its saved articles, with their text", async () => {
        expect(app.listTitles({ type: "saved" })).toEqual(["Saved from a deleted feed", "Saved"]);
        expect(await app.readHtml("Saved")).toContain("The whole story");
        expect(await app.readHtml("Saved from a deleted feed")).toContain("Text of Saved from a deleted feed.");
    });

    test("has its playback position, queue and download", () => {
        expect(app.playback.store.getState()).toMatchObject({ itemKey: app.getItem("Playing").key, positionSec: 30 });
        expect(app.queue.listItems().map((item) => item.title)).toEqual(["Downloaded"]);
        expect(app.downloads.getDownload(app.getItem("Downloaded").key).status).toBe("done");
    });

    test("has its sync key and the edit that was not yet pushed", async () => {
        expect(await app.sync.loadSyncKey()).toEqual(expect.any(String));
        expect([app.settings.getSetting("syncEnabled"), app.sync.getPendingCount()]).toEqual([true, 1]);
    });

    test("refreshes with its validator and credentials, and finds only the new item", async () => {
        await app.settings.setSetting("syncEnabled", false);
        app.adapters.network.setState({ isOnline: true });
        await app.republish(
            ["New", "Dropped", "Read"].map((title) => ({ title, publishedAt: app.adapters.clock.getTime() })),
        );
        expect(app.getRequests(FEED_URL)[0].headers).toMatchObject({
            "if-none-match": '"v1"',
            authorization: "Basic bWVtYmVyOmV4YW1wbGU=",
        });
        expect(app.listTitles({ type: "feed", id: app.getFeed().id })).toEqual(["New", "Read", "Saved", "Unread"]);
    });
});
