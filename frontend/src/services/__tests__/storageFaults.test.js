import { HOUR_MS } from "../../../dev/fixtures/durations.js";
import { createLibraryHarness, OTHER_FEED_URL } from "../../../dev/testing/createLibraryHarness";

let app;
let feedId;

const getStatus = () => app.library.statusStore.getState();

beforeEach(async () => {
    app = await createLibraryHarness();
    feedId = await app.subscribe(["Saved", "Read", "Unread"], { etag: "v1" });
    await app.saveItem("Saved");
    await app.markRead("Read");
});

describe("a full disk", () => {
    test("at first launch is named as the cause, and start-up can be retried", async () => {
        app = await createLibraryHarness({ shouldStart: false });
        app.adapters.writeFaults.fillDisk();
        await app.start();
        expect(app.lifecycle.store.getState().startupError.code).toBe("write-failed");
        app.adapters.writeFaults.clear();
        await app.start();
        expect(app.lifecycle.store.getState()).toMatchObject({ phase: "ready", areItemsLoaded: true });
    });

    test("does not keep an existing library from opening", async () => {
        app.adapters.writeFaults.fillDisk();
        await app.restart();
        expect(await app.readHtml("Saved")).toContain("Some text.");
    });

    test("is reported for an edit, which a retry then stores", async () => {
        app.adapters.writeFaults.fillDisk();
        await expect(app.markRead("Unread")).rejects.toMatchObject({ code: "write-failed" });
        expect(getStatus().writeError.code).toBe("write-failed");
        app.adapters.writeFaults.clear();
        await app.library.retryWrites();
        expect(getStatus().writeError).toBeNull();
        await app.restart();
        expect(app.getItem("Unread").read).toBe(true);
    });

    test("is reported for the backup copy of a saved item, which a retry then makes", async () => {
        app.adapters.writeFaults.fillDisk(({ key }) => key.startsWith("saved/"));
        await app.saveItem("Unread");
        expect(getStatus().writeError.code).toBe("write-failed");
        app.adapters.writeFaults.clear();
        await app.library.retryWrites();
        expect(await app.listFiles("saved")).toHaveLength(2);
    });

    test("during a refresh leaves no new file, and the items arrive with the next one", async () => {
        let writeCount = 0;
        app.adapters.writeFaults.fillDisk(({ key }) => key.startsWith("articles/") && ++writeCount > 1);
        await expect(app.republish(["Fifth", "Fourth"], { etag: "v2" })).rejects.toMatchObject({
            code: "write-failed",
        });
        expect(await app.listFiles("articles")).toHaveLength(3);
        app.adapters.writeFaults.clear();
        expect((await app.refresh.refreshFeed(feedId)).newItemCount).toBe(2);
    });
});

describe("a corrupt value", () => {
    const corruptValue = async (key, value = '[{"key":') => {
        app.adapters.keyValueStorage.values.set(key, value);
        await app.restart();
    };

    test.each(['[{"key":', "null", "{}", "[7]"])("%s is kept aside with its files and reported", async (value) => {
        await corruptValue(`items/${feedId}/0`, value);
        const entries = [...app.adapters.keyValueStorage.values];
        expect(entries.filter(([key]) => key.startsWith("quarantine/")).map((entry) => entry[1])).toEqual([value]);
        expect([(await app.listFiles("articles")).length, getStatus().corruptValueCount]).toEqual([3, 1]);
    });

    test("is reported at each launch until the user dismisses it", async () => {
        await corruptValue("settings/all/0");
        await app.restart();
        expect(getStatus().corruptValueCount).toBe(1);
        await app.library.dismissCorruptValues();
        await app.restart();
        expect(getStatus().corruptValueCount).toBe(0);
    });

    test("does not affect other feeds", async () => {
        await app.subscribe(["Other"], { url: OTHER_FEED_URL });
        await corruptValue(`items/${feedId}/0`);
        expect([app.listTitles(), app.getUnreadTotal()]).toEqual([["Other"], 1]);
    });

    test("of items is refetched, with the user's states", async () => {
        await corruptValue(`items/${feedId}/0`);
        await app.refresh.refreshFeed(feedId);
        expect(app.listTitles({ type: "unread" })).toEqual(["Saved", "Unread"]);
        expect(app.listTitles({ type: "saved" })).toEqual(["Saved"]);
    });

    test("of feeds leaves saved items readable, even those that the site no longer lists", async () => {
        app.publish([]);
        await corruptValue("feeds/all/0");
        expect(app.listTitles({ type: "saved" })).toEqual(["Saved"]);
        expect(await app.readHtml("Saved")).toContain("Some text.");
    });

    test("of feeds loses no subscription", async () => {
        await corruptValue("feeds/all/0");
        expect(app.listTitles({ type: "unread" })).toEqual(["Saved", "Unread"]);
    });
});

describe("a failed read", () => {
    test("of the key-value storage changes nothing, and start-up can be retried", async () => {
        const { writeCount } = app.adapters.keyValueStorage.stats;
        jest.spyOn(app.adapters.keyValueStorage, "multiGet").mockRejectedValueOnce(new Error("I/O error"));
        await app.restart();
        expect(app.lifecycle.store.getState().startupError.code).toBe("read-failed");
        expect(app.adapters.keyValueStorage.stats.writeCount).toBe(writeCount);
        await app.start();
        expect(app.listTitles()).toHaveLength(3);
    });

    test("of a directory is not taken for missing files", async () => {
        jest.spyOn(app.adapters.fileStorage, "listFiles").mockRejectedValue(new Error("I/O error"));
        await app.restart();
        expect(await app.readHtml("Unread")).toContain("<p>Some text.</p>");
    });

    test("of an article is not taken for a missing file", async () => {
        jest.spyOn(app.adapters.fileStorage, "readText").mockRejectedValue(new Error("I/O error"));
        const promise = app.library.articleFiles.readArticle(app.getItem("Saved").excerptFile);
        await expect(promise).rejects.toMatchObject({ code: "read-failed" });
    });
});

describe("after a restore from the phone's backup", () => {
    beforeEach(async () => {
        const { files } = app.adapters.fileStorage;
        for (const path of files.keys()) if (/^(articles|text)\//.test(path)) files.delete(path);
        await app.restart();
    });

    test("a saved article has its text", async () => {
        expect(await app.readHtml("Saved")).toContain("<p>Some text.</p>");
    });

    test("another item shows its summary, and no page is fetched for it", async () => {
        expect(await app.readHtml("Unread")).toBe(`<p>${app.getItem("Unread").summary}</p>`);
        expect(app.adapters.fetch.requests).toHaveLength(1);
    });

    test("the next refresh brings the text back and keeps the states", async () => {
        app.adapters.clock.advanceTime(HOUR_MS);
        await app.refresh.refreshDueFeeds();
        expect(await app.readHtml("Read")).toContain("<p>Some text.</p>");
        expect(app.listTitles({ type: "unread" })).toEqual(["Saved", "Unread"]);
    });
});

test("start-up deletes files that no item refers to", async () => {
    const { files, writeText } = app.adapters.fileStorage;
    const expectedPaths = [...files.keys()];
    for (const directory of ["articles", "saved", "text"]) await writeText(`${directory}/0123-abc.json`, "{}");
    await app.restart();
    expect([...files.keys()]).toEqual(expectedPaths);
});

test("a library of a newer version is refused and not rewritten", async () => {
    app.adapters.keyValueStorage.values.set("schemaVersion", "999");
    const writeCount = app.adapters.writeFaults.getWriteCount();
    await app.restart();
    expect(app.lifecycle.store.getState().startupError.code).toBe("newer-schema");
    expect(app.adapters.writeFaults.getWriteCount()).toBe(writeCount);
});
