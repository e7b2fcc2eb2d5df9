import { MINUTE_MS } from "../../../../dev/fixtures/durations.js";
import { describeLibrary } from "../../../../dev/testing/describeLibrary";
import { createPairedDevices, installFakeTimers, NEWS_URL, renameFeed, saveItem, SHOW_URL } from "./setUpDevices";

installFakeTimers();

/** Runs `scenario(interrupt)` once for each write of the step that it passes to `interrupt(device, step)`. */
const interruptEveryWrite = async (scenario) => {
    let wasInterrupted = true;
    let writeNumber = 0;
    const interrupt = async (device, runStep) => {
        const { writeFaults } = device.adapters;
        const firstWriteCount = writeFaults.getWriteCount();
        writeFaults.interruptAtWrite(++writeNumber);
        await runStep().catch((error) => expect(error.code).toBe("write-failed"));
        await device.waitUntilIdle();
        wasInterrupted = writeFaults.getWriteCount() - firstWriteCount >= writeNumber;
        writeFaults.clear();
        await device.restart();
    };
    while (wasInterrupted) await scenario(interrupt);
    return writeNumber - 1;
};

test("a sync that is interrupted at any write completes after a restart", async () => {
    const writeCount = await interruptEveryWrite(async (interrupt) => {
        const { phone, tablet, clock, publishFeed, syncDevices } = await createPairedDevices();
        const oldUrl = "https://old.example/feed";
        publishFeed(oldUrl, ["Unlisted"]);
        const duplicateFeedId = await phone.subscribe(oldUrl);
        await saveItem(phone, "Unlisted");
        await phone.filters.addFilter({ term: "third" });
        await phone.feedRemover.deleteFeed(phone.getFeed(SHOW_URL).id);
        await phone.subscriptions.updateFeed(duplicateFeedId, { newCategoryName: "Daily" });
        await phone.editItem("First", { read: true });
        await phone.runSync();
        await saveItem(tablet, "Pilot");
        await saveItem(tablet, "Second");
        publishFeed(oldUrl, ["First", "Second", "Third"], { siteUrl: NEWS_URL });
        clock.advanceTime(-MINUTE_MS / 2);
        await tablet.subscriptions.changeFeedSource(tablet.getFeed(NEWS_URL).id, oldUrl);

        await interrupt(tablet, tablet.runSync);
        await syncDevices(phone, tablet);

        const savedTitles = tablet.itemLists.listItems({ type: "saved" }).map((item) => item.title);
        expect(savedTitles.sort()).toEqual(["Pilot", "Second", "Unlisted"]);
        expect(tablet.library.getSubscribedFeeds()).toMatchObject([{ url: oldUrl, categoryId: expect.any(String) }]);
        expect([tablet.getItem("First").read, tablet.getItem("Third").filterIds?.length]).toEqual([true, 1]);
        expect((await tablet.fullText.readContent(tablet.getItem("Unlisted"))).html).toContain("Unlisted. </p>");
        expect(describeLibrary(tablet.library)).toEqual(describeLibrary(phone.library));
    });
    expect(writeCount).toBeGreaterThan(15);
}, 60_000);

test("an edit that is interrupted at any write reaches both devices or neither", async () => {
    const outcomes = [];
    await interruptEveryWrite(async (interrupt) => {
        const { phone, tablet } = await createPairedDevices();
        await interrupt(phone, () => phone.editItem("First", { read: true }));
        await tablet.runSync();
        expect(tablet.getItem("First").read).toBe(phone.getItem("First").read);
        outcomes.push(phone.getItem("First").read);
    });
    expect(outcomes.slice(0, 2)).toEqual([false, true]);
});

test("an edit made before the ledger has loaded is synced", async () => {
    const { phone, tablet } = await createPairedDevices();
    phone.launch();
    await phone.library.open();
    await renameFeed(phone, NEWS_URL, "Early");
    await phone.restart();
    await tablet.runSync();
    expect([phone, tablet].map((device) => device.getFeed(NEWS_URL).title)).toEqual(["Early", "Early"]);
});

test("the library loads without reading the ledger", async () => {
    const { phone } = await createPairedDevices();
    phone.launch();
    const multiGet = jest.spyOn(phone.adapters.keyValueStorage, "multiGet");
    await phone.library.open();
    await phone.libraryLoader.loadItems();
    const tableNames = multiGet.mock.calls.flat(2).map((storageKey) => storageKey.split("/")[0]);
    expect(tableNames).toContain("items");
    expect(tableNames).not.toContain("syncLedger");
});

test("a damaged ledger is restored from the server", async () => {
    const { phone, tablet, server } = await createPairedDevices();
    tablet.adapters.keyValueStorage.values.set("syncLedger/collections/0", "{");
    await tablet.restart();
    server.restoreSnapshot(new Map());
    await tablet.runSync();
    expect(server.listRecords()).toHaveLength(2);
    expect(describeLibrary(tablet.library)).toEqual(describeLibrary(phone.library));
});
