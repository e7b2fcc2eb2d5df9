import { flushPromises } from "../../../dev/fakes/audio/fakeAudio";
import { HOUR_MS } from "../../../dev/fixtures/durations.js";
import { buildBody, createLibraryHarness, FEED_URL, OTHER_FEED_URL } from "../../../dev/testing/createLibraryHarness";

let app;
let feedId;

beforeEach(async () => {
    app = await createLibraryHarness();
    feedId = await app.subscribe(["Second", "First"]);
    app.adapters.clock.advanceTime(HOUR_MS);
});

afterEach(() => jest.useRealTimers());

test.each([
    ["at start", () => app.restart()],
    ["on entering the foreground", () => app.adapters.appState.setState("active")],
    ["on reconnect", () => [false, true].forEach((isOnline) => app.adapters.network.setState({ isOnline }))],
    ["by the background task", () => app.runBackgroundTask()],
])("due feeds are refreshed %s", async (_, triggerRefresh) => {
    app.publish(["Third"]);
    await triggerRefresh();
    await flushPromises();
    await app.lifecycle.waitForScheduledWork();
    expect(app.listTitles()).toContain("Third");
});

test("feeds and unread counts are ready before any item value is read", async () => {
    const multiGet = jest.spyOn(app.adapters.keyValueStorage, "multiGet");
    app.launch();
    const readyPromise = new Promise((resolve) =>
        app.lifecycle.store.subscribe(() => resolve([app.getUnreadTotal(), multiGet.mock.calls.flat(2).join()])),
    );
    await app.start();
    expect(await readyPromise).toEqual([2, expect.not.stringContaining("items/")]);
});

test("a failure to read the network state does not stop start-up", async () => {
    jest.spyOn(app.adapters.network, "getState").mockRejectedValueOnce(new Error("Unavailable"));
    await app.restart();
    expect(app.lifecycle.store.getState().phase).toBe("ready");
});

describe("the background task", () => {
    test("starts the services in a new process, and stores its result before it ends", async () => {
        app.publish(["Third"], { etag: "v2" });
        app.launch();
        await app.runBackgroundTask();
        app.adapters.network.setState({ isOnline: false });
        await app.restart();
        expect([app.listTitles().length, app.getFeed().etag]).toEqual([3, "v2"]);
    });

    test("ends 20 s after the feeds, while other work is still running", async () => {
        app.lifecycle.addParticipant({ runScheduledWork: () => new Promise(() => {}) });
        jest.useFakeTimers();
        const handleEnd = jest.fn();
        app.runBackgroundTask().then(handleEnd);
        await jest.advanceTimersByTimeAsync(20_000);
        expect(handleEnd).toHaveBeenCalled();
    });
});

describe("a background refresh that overlaps the user's edits", () => {
    const NEXT_ITEMS = ["Third", { title: "Second", html: buildBody("Edited.") }, "First"];

    const editDuringRequest = async (runEdit, response = { body: app.buildFeed(NEXT_ITEMS) }) => {
        const sendResponse = app.holdResponse();
        const taskPromise = app.runBackgroundTask();
        await flushPromises();
        await runEdit();
        sendResponse(response);
        await taskPromise;
    };

    /** Starts `runEdit` when the refresh has compared the items and is about to write their files. */
    const editDuringMerge = async (runEdit) => {
        app.publish(NEXT_ITEMS);
        const { writeText } = app.adapters.fileStorage;
        let editPromise;
        jest.spyOn(app.adapters.fileStorage, "writeText").mockImplementationOnce(async (path, text) => {
            editPromise = runEdit();
            await flushPromises();
            await writeText(path, text);
        });
        await app.runBackgroundTask();
        await editPromise;
    };

    describe.each([
        ["request", editDuringRequest],
        ["merge", editDuringMerge],
    ])("during its %s", (_, overlapEdit) => {
        test("keeps read and saved states", async () => {
            await overlapEdit(() => Promise.all([app.markRead("Second"), app.saveItem("Second")]));
            await app.restart();
            expect(app.getItem("Second")).toMatchObject({ read: true, saved: true });
            expect(await app.readHtml("Second")).toContain("Edited.");
        });

        test("keeps the feed's settings", async () => {
            const fields = { title: "Renamed", muted: true, refreshMinutes: 240 };
            await overlapEdit(() => app.subscriptions.updateFeed(feedId, fields));
            expect(app.getFeed()).toMatchObject(fields);
        });

        test("applies a new filter to the new items", async () => {
            await overlapEdit(() => app.filters.addFilter({ term: "third" }));
            expect(app.listTitles()).toEqual(["Second", "First"]);
        });

        test("does not bring back a deleted feed", async () => {
            await overlapEdit(() => app.feedRemover.deleteFeed(feedId));
            const { size: fileCount } = app.adapters.fileStorage.files;
            expect([app.getFeed(), app.library.items.getAll(), fileCount]).toEqual([undefined, [], 0]);
        });
    });

    test.each([
        ["URL", OTHER_FEED_URL],
        ["password", FEED_URL],
    ])("does not report its failure on a feed whose %s has been corrected", async (_, url) => {
        const correctFeed = () => {
            app.publish(["First"], { url });
            return app.subscriptions.changeFeedSource(feedId, url, { username: "member", password: "x" });
        };
        await editDuringRequest(correctFeed, { status: 401 });
        expect(app.getFeed(url).lastError).toBeNull();
    });
});
