import { createHash } from "node:crypto";

import { createServices } from "../../src/services/createServices";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakeClock } from "../fakes/createFakeDeviceState";
import { buildRssFeed } from "../fixtures/buildFeeds";
import { DAY_MS } from "../fixtures/durations.js";
import { createSyncServer } from "../syncServer/createSyncServer";

export const SERVER_URL = "https://sync.example";

/** Returns the fake fetch's responder that passes requests to the in-memory `server`. */
export const createServerResponder =
    (server) =>
    async ({ url, method, headers, body }) => {
        const response = await server.fetch(url, { method, headers, body });
        return { status: response.status, headers: response.headers, body: await response.text() };
    };

/** Keys and ids decide ties and merges, so a test can be repeated only when they repeat. */
const createRepeatableRandom = () => {
    let callCount = 0;
    const getNextDigest = () => createHash("sha256").update(String(callCount++)).digest();
    return {
        getRandomBytes: (count) => new Uint8Array(getNextDigest().subarray(0, count)),
        createUuid: () => getNextDigest().toString("hex", 0, 16),
    };
};

/** Devices with real services on fake adapters, which share an in-memory sync server, feeds and the true time. */
export const createSyncHarness = (serverOptions) => {
    const clock = createFakeClock();
    const random = createRepeatableRandom();
    const publishedAt = clock.getTime() - DAY_MS;
    const server = createSyncServer({ clock, ...serverOptions });
    const forwardToServer = createServerResponder(server);
    const responsesByUrl = new Map();

    /** Serves a feed whose items have the given titles, or the given fields of `buildRssFeed`. */
    const publishFeed = (url, items, { isPodcast = false, siteUrl = url } = {}) => {
        const buildItem = ({ title, ...fields }, index) => ({
            title,
            id: title,
            url: `${siteUrl}/${encodeURIComponent(title)}`,
            publishedAt: publishedAt - index * 1000,
            html: `<p>${`Text of ${title}. `.repeat(40)}</p>`,
            audio: isPodcast ? { url: `${siteUrl}/${encodeURIComponent(title)}.mp3`, durationSec: 600 } : undefined,
            ...fields,
        });
        const feedItems = items.map((item) => (typeof item === "string" ? { title: item } : item)).map(buildItem);
        const feed = { title: `Feed at ${new URL(url).hostname}`, imageUrl: `${url}.png`, items: feedItems };
        responsesByUrl.set(url, { body: buildRssFeed(feed) });
    };

    const addDevice = async ({ clockSkewMs = 0 } = {}) => {
        const { writeFaults, keyValueStorage, fileStorage, secretStorage } = createFakeAdapters();
        const deviceClock = { ...clock, getTime: () => clock.getTime() + clockSkewMs };
        const device = {
            /** `(request, forwardToServer)` → response. Tests replace it to simulate failures. */
            handleSyncRequest: forwardToServer,
            /** Builds new services on the same storage, as a new process does. */
            launch: () => {
                const storage = { writeFaults, keyValueStorage, fileStorage, secretStorage };
                const adapters = createFakeAdapters({ ...storage, clock: deviceClock, random });
                adapters.fetch.setDefaultResponse((request) =>
                    request.url.includes("/sync") && request.headers.authorization?.startsWith("Bearer")
                        ? device.handleSyncRequest(request, forwardToServer)
                        : (responsesByUrl.get(request.url) ?? { status: 404 }),
                );
                Object.assign(device, createServices(adapters));
            },
            waitUntilIdle: async () => {
                await device.lifecycle.waitForScheduledWork();
                await device.sync.waitUntilIdle();
                await device.refresh.waitForPrefetch();
            },
            restart: async () => {
                device.launch();
                await device.start();
                await device.waitUntilIdle();
            },
            runSync: async () => {
                await device.sync.syncNow();
                await device.waitUntilIdle();
            },
            getSyncState: () => device.sync.runStore.getState(),
            getSyncKey: () => device.sync.keyStore.getState().syncKey,
            subscribe: (url) => device.subscriptions.subscribeToUrl({ url }),
            getFeed: (url) => device.library.getSubscribedFeeds().find((feed) => feed.url === url),
            getItem: (title) => device.library.items.getAll().find((item) => item.title === title),
            editItem: (title, changes) => {
                device.library.items.update(device.getItem(title).key, changes, "user");
                return device.library.flush();
            },
        };
        await device.restart();
        return device;
    };

    const joinDevice = async (device, firstDevice) => {
        await device.sync.joinDataSet({ keyText: firstDevice.getSyncKey(), serverAddress: SERVER_URL });
        await device.waitUntilIdle();
    };

    /** Creates a data set on the first device, and joins the others to it. */
    const pairDevices = async (firstDevice, ...otherDevices) => {
        await firstDevice.sync.createDataSet();
        await firstDevice.waitUntilIdle();
        for (const device of otherDevices) await joinDevice(device, firstDevice);
    };

    /** Syncs `devices` one after the other, in the given order. */
    const syncDevices = async (...devices) => {
        for (const device of devices) await device.runSync();
    };

    return { clock, server, responsesByUrl, publishFeed, addDevice, joinDevice, pairDevices, syncDevices };
};
