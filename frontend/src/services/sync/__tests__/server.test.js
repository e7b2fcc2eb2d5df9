import { createSyncServer } from "../../../../dev/syncServer/createSyncServer";
import { createServerResponder, SERVER_URL } from "../../../../dev/testing/createSyncHarness";
import { TEST_SYNC_KEY } from "../../../../dev/testSyncKey";
import {
    createPairedDevices,
    createUnpairedDevices,
    installFakeTimers,
    listRecords,
    NEWS_URL,
    saveItem,
} from "./setUpDevices";

installFakeTimers();

/** Stores `fields` as a record in the data set of `device`, as another client could. */
const pushForeignRecord = ({ server, clock, phone }, fields) => {
    const { headers } = phone.adapters.fetch.requests.findLast(({ method }) => method === "POST");
    const record = { id: "a".repeat(64), updatedAt: new Date(clock.getTime()), payload: "AAAA", ...fields };
    return server.fetch(`${SERVER_URL}/sync/push`, {
        method: "POST",
        headers,
        body: JSON.stringify({ records: [record] }),
    });
};

describe("pairing", () => {
    test.each([
        ["a mistyped key", TEST_SYNC_KEY.replace(/^./, "X"), "sync-key-mistyped"],
        ["an unknown key", TEST_SYNC_KEY, "sync-key-unknown"],
    ])("%s is refused and changes nothing", async (_name, keyText, code) => {
        const { tablet } = await createUnpairedDevices();
        await expect(tablet.sync.joinDataSet({ keyText, serverAddress: SERVER_URL })).rejects.toMatchObject({ code });
        expect([tablet.settings.getSetting("syncEnabled"), tablet.getSyncKey()]).toEqual([false, null]);
    });

    test("the key is kept in secure storage only", async () => {
        const { phone } = await createPairedDevices();
        expect([...phone.adapters.secretStorage.secrets.values()]).toEqual([phone.getSyncKey()]);
        expect([...phone.adapters.keyValueStorage.values.values()].join()).not.toContain(phone.getSyncKey());
    });

    test("a restored phone without its key is paused until it joins again", async () => {
        const { phone, tablet, joinDevice } = await createPairedDevices();
        tablet.adapters.secretStorage.secrets.clear();
        await tablet.restart();
        expect(tablet.getSyncState().error.code).toBe("sync-key-missing");
        await joinDevice(tablet, phone);
        expect(tablet.getSyncState().error).toBeNull();
    });

    test("deleting the data turns sync off on every device and keeps their libraries", async () => {
        const { phone, tablet, server } = await createPairedDevices();
        await phone.sync.deleteDataSet();
        await tablet.runSync();
        expect(server.listRecords()).toEqual([]);
        for (const device of [phone, tablet]) {
            expect([device.settings.getSetting("syncEnabled"), device.getSyncKey()]).toEqual([false, null]);
            expect(device.library.getSubscribedFeeds()).toHaveLength(2);
        }
    });
});

describe("uploading everything again", () => {
    test("follows a restore from an older backup", async () => {
        const { phone, tablet, server, syncDevices } = await createPairedDevices();
        const backup = server.createSnapshot();
        await saveItem(phone, "First");
        await phone.runSync();
        server.restoreSnapshot(backup);
        await syncDevices(phone, tablet);
        expect(tablet.getItem("First").saved).toBe(true);
    });

    test("follows the loss of the data set", async () => {
        const { phone, server } = await createPairedDevices();
        server.restoreSnapshot(new Map());
        await phone.runSync();
        expect(listRecords(server, "feed")).toHaveLength(2);
    });

    test("follows a change of the server address", async () => {
        const { phone, clock } = await createPairedDevices();
        const otherServer = createSyncServer({ clock });
        const respond = createServerResponder(otherServer);
        phone.handleSyncRequest = (request) => (request.url.startsWith("https://own.example/") ? respond(request) : {});
        await phone.sync.setServerAddress("own.example");
        await phone.waitUntilIdle();
        expect(listRecords(otherServer, "feed")).toHaveLength(2);
    });
});

describe("one bad record does not block the rest", () => {
    test.each([
        ["that cannot be decrypted", "feed", 1],
        ["of an unknown type", "highlight", 0],
    ])("a record %s is skipped", async (_name, type, skippedRecordCount) => {
        const harness = await createPairedDevices();
        await pushForeignRecord(harness, { type });
        await saveItem(harness.phone, "First");
        await harness.syncDevices(harness.phone, harness.tablet);
        expect(harness.tablet.getItem("First").saved).toBe(true);
        expect(harness.tablet.getSyncState()).toMatchObject({ error: null, skippedRecordCount });
    });

    test("an app that knows more types pulls from the start", async () => {
        const { phone } = await createPairedDevices();
        await phone.settings.setSetting("syncCursor", {
            ...phone.settings.getSetting("syncCursor"),
            typeNames: "feed",
        });
        await phone.runSync();
        expect(phone.adapters.fetch.requests.at(-1).url).toBe(`${SERVER_URL}/sync/pull?limit=1000`);
    });

    test("a record that is refused stays in the outbox", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices();
        phone.handleSyncRequest = (request, forwardToServer) =>
            forwardToServer({ ...request, body: request.body?.replace('"savedItem"', '"invalid type"') });
        await saveItem(phone, "First");
        await phone.editItem("First", { read: true });
        await syncDevices(phone, tablet);
        expect([tablet.getItem("First").read, phone.sync.getPendingCount()]).toEqual([true, 1]);
        expect(phone.getSyncState()).toMatchObject({ error: null, skippedRecordCount: 1 });
    });

    test("at the quota, sync pauses but pushes the edits that need no space", async () => {
        const { phone, tablet, syncDevices } = await createPairedDevices({ serverOptions: { maxDataSetBytes: 2200 } });
        await saveItem(phone, "First");
        await phone.subscriptions.updateFeed(phone.getFeed(NEWS_URL).id, { muted: true });
        await syncDevices(phone, tablet);
        expect([phone.getSyncState().error.code, tablet.getFeed(NEWS_URL).muted]).toEqual([
            "sync-quota-exceeded",
            true,
        ]);
    });
});

describe("failures", () => {
    test.each([
        ["a network error", new TypeError("Network request failed"), "sync-unreachable"],
        ["status 502", { status: 502, body: "Bad gateway" }, "sync-server-error"],
        ["a login page", { body: "<html>Sign in</html>" }, "sync-wrong-server"],
        ["another site's 404", { status: 404, body: "Not found" }, "sync-wrong-server"],
        ["another site's 410", { status: 410, body: "Gone" }, "sync-wrong-server"],
    ])("%s pauses sync and keeps the outbox", async (_name, response, code) => {
        const { phone } = await createPairedDevices();
        await saveItem(phone, "First");
        phone.handleSyncRequest = () => response;
        await phone.runSync();
        expect([phone.getSyncState().error.code, phone.sync.getPendingCount()]).toEqual([code, 1]);
    });

    test("a redirect is not followed", async () => {
        const { phone } = await createPairedDevices();
        phone.adapters.fetch = jest.fn(phone.adapters.fetch);
        phone.handleSyncRequest = () => ({ status: 307, headers: { location: "https://other.example/sync/pull" } });
        await phone.runSync();
        expect(phone.adapters.fetch.mock.calls).toMatchObject([
            [expect.stringContaining(SERVER_URL), { redirect: "manual", credentials: "omit" }],
        ]);
    });

    test("a request times out after 15 s, and the retry asks for a smaller page", async () => {
        const { phone } = await createPairedDevices();
        phone.handleSyncRequest = () => new Promise(() => {});
        phone.sync.syncNow();
        await jest.advanceTimersByTimeAsync(15_000);
        expect(phone.getSyncState().error.code).toBe("sync-timeout");
        await jest.advanceTimersByTimeAsync(30_000);
        expect(phone.adapters.fetch.requests.at(-1).url).toContain("limit=250");
    });

    test("a retry waits for Retry-After, and ends the pause", async () => {
        const { phone } = await createPairedDevices();
        phone.handleSyncRequest = () => ({ status: 429, headers: { "retry-after": "90" } });
        await phone.runSync();
        phone.handleSyncRequest = (request, forwardToServer) => forwardToServer(request);
        await jest.advanceTimersByTimeAsync(89_000);
        expect(phone.getSyncState().error).not.toBeNull();
        await jest.advanceTimersByTimeAsync(1000);
        await phone.waitUntilIdle();
        expect(phone.getSyncState().error).toBeNull();
    });
});

describe("a run starts", () => {
    const reconnect = ({ adapters: { network } }) => {
        network.setState({ isOnline: false });
        network.setState({ isOnline: true });
    };

    test.each([
        ["at start-up", (device) => device.restart()],
        ["on entering the foreground", (device) => device.adapters.appState.setState("active")],
        ["on entering the background", (device) => device.adapters.appState.setState("background")],
        ["on reconnect", reconnect],
        ["in the background task", (device) => device.runBackgroundTask()],
        ["three seconds after an edit", () => jest.advanceTimersByTimeAsync(3000)],
    ])("%s", async (_name, triggerRun) => {
        const { phone, server } = await createPairedDevices();
        await saveItem(phone, "First");
        await triggerRun(phone);
        await jest.advanceTimersByTimeAsync(0);
        await phone.waitUntilIdle();
        expect(listRecords(server, "savedItem")).toHaveLength(1);
    });

    test("only while sync is on", async () => {
        const { phone, server } = await createPairedDevices();
        await phone.sync.setEnabled(false);
        await saveItem(phone, "First");
        await phone.restart();
        expect(listRecords(server, "savedItem")).toHaveLength(0);
        await phone.sync.setEnabled(true);
        await phone.waitUntilIdle();
        expect(listRecords(server, "savedItem")).toHaveLength(1);
    });
});
