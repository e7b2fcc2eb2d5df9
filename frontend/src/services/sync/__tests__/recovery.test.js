import { HOUR_MS, MINUTE_MS } from "../../../../dev/fixtures/durations.js";
import { describeLibrary } from "../../../../dev/testing/describeLibrary";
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

const corruptTable = async (device, tableName) => {
    const { values } = device.adapters.keyValueStorage;
    for (const key of values.keys()) if (key.startsWith(`${tableName}/`)) values.set(key, "{");
    await device.restart();
};

describe("a corrupt ledger", () => {
    test("leaves nothing out of a later pairing", async () => {
        const { phone, tablet, pairDevices } = await createUnpairedDevices();
        await phone.subscriptions.updateFeed(await phone.subscribe(NEWS_URL), { newCategoryName: "Daily" });
        await phone.subscribe(SHOW_URL);
        await phone.filters.addFilter({ term: "third" });
        await saveItem(phone, "First");
        await phone.editItem("Second", { read: true });
        await phone.editItem("Pilot", { playPositionSec: 95 });
        await phone.queue.addLast(phone.getItem("Finale").key);
        const expectedLibrary = describeLibrary(phone.library);
        await corruptTable(phone, "syncLedger");
        await pairDevices(phone, tablet);
        expect(describeLibrary(tablet.library)).toEqual(expectedLibrary);
    });

    test("does not let the server undo an unpushed save or subscription", async () => {
        const { phone, clock } = await createPairedDevices();
        await saveItem(phone, "First");
        await saveItem(phone, "First", false);
        await phone.feedRemover.deleteFeed(phone.getFeed(SHOW_URL).id);
        await phone.runSync();
        clock.advanceTime(MINUTE_MS);
        await saveItem(phone, "First");
        await phone.subscribe(SHOW_URL);
        await corruptTable(phone, "syncLedger");
        expect([phone.getItem("First").saved, phone.getFeed(SHOW_URL)?.url]).toEqual([true, SHOW_URL]);
    });

    test("does not undo the edits of another device", async () => {
        const { phone, tablet, clock, syncDevices } = await createPairedDevices();
        await saveItem(phone, "First");
        await phone.editItem("Second", { read: true });
        await syncDevices(phone, tablet);
        clock.advanceTime(MINUTE_MS);
        await saveItem(tablet, "First", false);
        await tablet.editItem("Second", { read: false });
        await renameFeed(tablet, NEWS_URL, "Renamed");
        const expectedLibrary = describeLibrary(tablet.library);
        clock.advanceTime(MINUTE_MS);
        await corruptTable(phone, "syncLedger");
        await syncDevices(tablet, phone);
        expect(describeLibrary(phone.library)).toEqual(expectedLibrary);
    });
});

test.each(["items", "feeds", "queue", "categories"])(
    "a corrupt %s table is restored and deletes nothing",
    async (tableName) => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        await phone.subscriptions.updateFeed(phone.getFeed(NEWS_URL).id, { newCategoryName: "Daily" });
        await saveItem(phone, "First");
        await phone.queue.addLast(phone.getItem("Pilot").key);
        await syncDevices(phone, tablet);
        const expectedLibrary = describeLibrary(phone.library);
        await corruptTable(phone, tableName);
        await phone.refresh.refreshAutomaticFeeds();
        await syncDevices(phone, tablet);
        for (const { library } of [phone, tablet]) expect(describeLibrary(library)).toEqual(expectedLibrary);
    },
);

test("a failed subscription does not delete the feed on another device", async () => {
    const { phone, tablet, pairDevices, syncDevices } = await createUnpairedDevices();
    await pairDevices(phone, tablet);
    await tablet.subscribe(NEWS_URL);
    phone.adapters.writeFaults.fillDisk();
    await expect(phone.subscribe(NEWS_URL)).rejects.toMatchObject({ code: "write-failed" });
    phone.adapters.writeFaults.clear();
    await syncDevices(tablet, phone, tablet);
    expect([phone, tablet].map((device) => device.getFeed(NEWS_URL)?.url)).toEqual([NEWS_URL, NEWS_URL]);
});

test("an episode that the keep limit deleted returns when another device queues it", async () => {
    const { phone, tablet, syncDevices } = await createPairedDevices();
    await phone.subscriptions.updateFeed(phone.getFeed(SHOW_URL).id, { keepLimit: 1 });
    await phone.refresh.refreshFeed(phone.getFeed(SHOW_URL).id);
    expect(phone.getItem("Finale")).toBeUndefined();
    await tablet.queue.addLast(tablet.getItem("Finale").key);
    await syncDevices(tablet, phone, tablet);
    for (const { queue } of [phone, tablet]) expect(queue.listItems()).toMatchObject([{ title: "Finale" }]);
});

test("a phone restored from an old backup, without its key, undoes no later edit", async () => {
    const { phone, tablet, clock, joinDevice, syncDevices } = await createPairedDevices();
    const { values } = phone.adapters.keyValueStorage;
    await phone.editItem("First", { read: true });
    const backup = new Map(values);
    clock.advanceTime(MINUTE_MS);
    await phone.editItem("First", { read: false });
    await saveItem(phone, "Second");
    await renameFeed(phone, NEWS_URL, "Renamed");
    await syncDevices(phone, tablet);
    const expectedLibrary = describeLibrary(tablet.library);
    values.clear();
    backup.forEach((value, key) => values.set(key, value));
    await phone.adapters.secretStorage.deleteSecret("sync-key");
    await phone.restart();
    await joinDevice(phone, tablet);
    await tablet.runSync();
    for (const { library } of [phone, tablet]) expect(describeLibrary(library)).toEqual(expectedLibrary);
});

test("the clock offset is dropped once the device's clock has been corrected", async () => {
    const { phone, tablet, clock, syncDevices } = await createPairedDevices();
    await phone.settings.setSetting("syncClockOffsetMs", -5 * HOUR_MS);
    await phone.runSync();
    clock.advanceTime(6 * HOUR_MS);
    await renameFeed(tablet, NEWS_URL, "Earlier");
    clock.advanceTime(MINUTE_MS);
    await renameFeed(phone, NEWS_URL, "Later");
    await syncDevices(phone, tablet);
    expect(tablet.getFeed(NEWS_URL).title).toBe("Later");
});
