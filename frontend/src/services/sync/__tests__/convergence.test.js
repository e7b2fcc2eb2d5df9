import * as fc from "fast-check";
import { HOUR_MS, MINUTE_MS } from "../../../../dev/fixtures/durations.js";

import { createSyncHarness } from "../../../../dev/testing/createSyncHarness";
import { describeLibrary } from "../../../../dev/testing/describeLibrary";
import { createEditLog } from "./editLog";
import { installFakeTimers, NEWS_URL, SHOW_URL } from "./setUpDevices";

installFakeTimers();

// For a longer search: SYNC_TEST_SEED=2 SYNC_TEST_RUN_COUNT=500.
const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 15);

// One feed at three addresses, and one name, make devices create records that have to merge.
const MIRROR_URLS = ["a", "b", "c"].map((name) => `https://mirror-${name}.example/feed`);
const SHARED_NAME = "Shared";
const FEED_URLS = [NEWS_URL, SHOW_URL, ...MIRROR_URLS];
const CLOCK_SKEWS_MS = [0, 0, -20 * MINUTE_MS, 5 * MINUTE_MS, HOUR_MS];
const EXPECTED_ERROR_CODES = ["already-subscribed", "duplicate-category", "duplicate-filter", "offline"];

const pickElement = (elements, choice) => elements[choice % elements.length];
const pickName = ({ choice, stepIndex }) => (choice % 3 === 0 ? SHARED_NAME : `Name ${stepIndex}`);

/** Returns an action that calls `edit(device, element, step)` on one of `listElements(library)`, if there is any. */
const createEditAction = (listElements, edit) => (device, step) => {
    const element = pickElement(listElements(device.library), step.elementChoice);
    return element && edit(device, element, step);
};
const editFeed = (edit) => createEditAction((library) => library.getSubscribedFeeds(), edit);
const editCategory = (edit) => createEditAction((library) => library.categories.getAll(), edit);
const editItem = (edit) => createEditAction((library) => library.items.getAll(), edit);

const syncWithLostResponses = async (device, { choice }) => {
    device.handleSyncRequest = async (request, forwardToServer) => {
        const response = await forwardToServer(request);
        return request.method === "POST" || choice % 4 === 0 ? new TypeError("The response was lost") : response;
    };
    await device.runSync();
    device.handleSyncRequest = (request, forwardToServer) => forwardToServer(request);
};

const ACTIONS = {
    subscribe: (device, { choice }) => device.subscribe(pickElement(FEED_URLS, choice)),
    renameFeed: editFeed((device, { id }, step) => device.subscriptions.updateFeed(id, { title: `${step.stepIndex}` })),
    fileFeed: editFeed((device, { id }, step) =>
        device.subscriptions.updateFeed(id, { newCategoryName: pickName(step) }),
    ),
    moveFeed: createEditAction(
        (library) => library.getSubscribedFeeds().filter(({ url }) => MIRROR_URLS.includes(url)),
        (device, { id }, { choice }) => device.subscriptions.changeFeedSource(id, pickElement(MIRROR_URLS, choice)),
    ),
    deleteFeed: editFeed((device, { id }) => device.feedRemover.deleteFeed(id)),
    renameCategory: editCategory((device, { id }, step) => device.categories.renameCategory(id, pickName(step))),
    deleteCategory: editCategory((device, { id }) => device.categories.deleteCategory(id)),
    addFilter: (device, step) => device.filters.addFilter({ term: pickName(step) }),
    deleteFilter: createEditAction(
        (library) => library.filters.getAll(),
        (device, { id }) => device.filters.deleteFilter(id),
    ),
    toggleRead: editItem((device, { key, read }) => device.itemStates.setRead([key], !read)),
    toggleSaved: editItem((device, { key, saved }) => device.itemStates.setSaved(key, !saved)),
    setPosition: editItem(({ library }, { key }, { choice }) =>
        library.items.update(key, { playPositionSec: choice }, "user"),
    ),
    toggleQueued: editItem(({ library: { queue } }, { key }, { choice }) =>
        queue.get(key) ? queue.remove(key, "user") : queue.put({ itemKey: key, sortIndex: choice / 7 }, "user"),
    ),
    setOnline: (device, { choice }) => device.adapters.network.setState({ isOnline: choice % 2 === 0 }),
    sync: (device) => device.runSync(),
    syncWithLostResponses,
    restart: (device, { restartDevice }) => restartDevice(device),
    backUpServer: (_device, { server, backups }) => backups.push(server.createSnapshot()),
    restoreServer: (_device, { server, backups, choice }) => server.restoreSnapshot(pickElement(backups, choice)),
};

const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), "sync", "sync", "sync", "subscribe", "moveFeed", "toggleSaved"),
    deviceIndex: fc.nat(2),
    elementChoice: fc.nat(20),
    choice: fc.nat(59),
    delayMs: fc.constantFrom(0, 0, 1, MINUTE_MS, 3 * HOUR_MS, 3 * HOUR_MS),
});

const runScenario = async (clockSkewsMs, steps) => {
    const { clock, server, publishFeed, addDevice, pairDevices, syncDevices } = createSyncHarness();
    publishFeed(NEWS_URL, ["First", "Second"]);
    publishFeed(SHOW_URL, ["Pilot"], { isPodcast: true });
    // A shared link would make these items duplicates, whose read state also depends on the order of fetches.
    for (const url of MIRROR_URLS) publishFeed(url, [{ title: "Mirrored", url: undefined }]);
    const editLog = createEditLog({
        clock,
        minSkewMs: Math.min(0, ...clockSkewsMs),
        maxSkewMs: Math.max(0, ...clockSkewsMs),
    });
    const devices = [];
    for (const clockSkewMs of clockSkewsMs) devices.push(await addDevice({ clockSkewMs }));
    devices.forEach(editLog.observeDevice);
    await devices[0].subscribe(NEWS_URL);
    const backups = [server.createSnapshot()];
    await pairDevices(...devices);

    const restartDevice = async (device) => {
        await device.restart();
        editLog.observeDevice(device);
    };
    for (const [stepIndex, step] of steps.entries()) {
        const device = devices[step.deviceIndex];
        clock.advanceTime(step.delayMs);
        try {
            await ACTIONS[step.action](device, { ...step, stepIndex, server, backups, restartDevice });
        } catch (error) {
            if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
        }
        await device.library.flush();
        await device.waitUntilIdle();
    }

    for (const device of devices) device.adapters.network.setState({ isOnline: true });
    await syncDevices(...devices, ...devices, ...devices);
    for (const device of devices) await device.refresh.refreshDueFeeds();
    return { devices, editLog };
};

const expectNoLostEdit = (description, editLog) => {
    for (const { name, field, editedValues, possibleValues } of editLog.listRecords()) {
        // Which edits belong to one record depends on the merges, so convergence alone covers these.
        if (name.includes("mirror-") || editedValues.includes(SHARED_NAME)) continue;
        const isDeletedItem = name.startsWith("item") && !description[name];
        if (isDeletedItem && field !== "saved") continue;
        const value = isDeletedItem ? false : description[name]?.[field];
        expect({ name, field, possibleValues }).toEqual({
            name,
            field,
            possibleValues: expect.arrayContaining([value]),
        });
    }
};

test("three devices converge, and lose an edit only to a later edit of the same record", async () => {
    const property = fc.asyncProperty(
        fc.array(fc.constantFrom(...CLOCK_SKEWS_MS), { minLength: 3, maxLength: 3 }),
        fc.array(stepArbitrary, { maxLength: 120, size: "max" }),
        async (clockSkewsMs, steps) => {
            const { devices, editLog } = await runScenario(clockSkewsMs, steps);
            const description = describeLibrary(devices[0].library);
            for (const device of devices) {
                expect([device.getSyncState().error, device.sync.getPendingCount()]).toEqual([null, 0]);
                expect(describeLibrary(device.library)).toEqual(description);
            }
            expectNoLostEdit(description, editLog);
        },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
}, 600_000);
