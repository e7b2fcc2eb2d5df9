import { MINUTE_MS } from "../../../../dev/fixtures/durations.js";
import { createSyncHarness } from "../../../../dev/testing/createSyncHarness";

export const NEWS_URL = "https://news.example/feed";
export const SHOW_URL = "https://show.example/feed";

/** Scheduled runs and retries then start only when a test advances the timers. */
export const installFakeTimers = () => {
    beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
    afterEach(() => jest.clearAllTimers());
};

/** Returns a harness with two feeds and two devices, `phone` and `tablet`, that have empty libraries and sync off. */
export const createUnpairedDevices = async ({ serverOptions, phoneOptions } = {}) => {
    const harness = createSyncHarness(serverOptions);
    harness.publishFeed(NEWS_URL, ["First", "Second", "Third"]);
    harness.publishFeed(SHOW_URL, ["Pilot", "Finale"], { isPodcast: true });
    return { ...harness, phone: await harness.addDevice(phoneOptions), tablet: await harness.addDevice() };
};

/** Like `createUnpairedDevices`, but both devices are paired and have both feeds. */
export const createPairedDevices = async (options) => {
    const harness = await createUnpairedDevices(options);
    await harness.phone.subscribe(NEWS_URL);
    await harness.phone.subscribe(SHOW_URL);
    await harness.pairDevices(harness.phone, harness.tablet);
    await harness.phone.runSync();
    harness.clock.advanceTime(MINUTE_MS);
    return harness;
};

export const listRecords = (server, type) => server.listRecords().filter((record) => record.type === type);

export const saveItem = (device, title, saved = true) => device.itemStates.setSaved(device.getItem(title).key, saved);

export const renameFeed = (device, url, title) => device.subscriptions.updateFeed(device.getFeed(url).id, { title });
