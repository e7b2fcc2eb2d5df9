import { flushPromises } from "../../../../dev/fakes/audio/fakeAudio";
import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";
import { getAudioUrl } from "../../../../dev/testing/testShow";

const createHarness = async (options) => {
    const harness = await createListeningHarness(options);
    const { downloads } = harness.services;
    return {
        ...harness,
        downloads,
        downloader: harness.adapters.downloader,
        transfers: harness.adapters.downloader.transfers,
        download: (...args) => downloads.download(...args).then(() => flushPromises()),
        getStatus: (itemKey) => downloads.getDownload(itemKey)?.status,
        listFiles: () => harness.adapters.fileStorage.listFiles("downloads"),
    };
};

/** A harness whose first episode is half downloaded. */
const createPartialHarness = async (options) => {
    const harness = await createHarness(options);
    harness.downloader.holdTransfers();
    await harness.download(harness.keys[0]);
    await harness.transfers[0].reportProgress(0.5);
    return harness;
};

test("a downloaded episode plays offline after a restart", async () => {
    const { keys, download, adapters, restart } = await createHarness();
    await download(keys[0]);
    adapters.network.setState({ isOnline: false });
    const { playFor, player, getState } = await restart();
    await playFor(keys[0], 2);
    expect(player.getState().uri).toBe(`file:///fileStorage/downloads/${keys[0]}.mp3`);
    expect(getState().status).toBe("playing");
});

test("storage use counts the finished files", async () => {
    const { keys, download, downloads, adapters } = await createHarness();
    await download(keys[0]);
    await download(keys[1]);
    const fileBytes = await adapters.fileStorage.getSize(`downloads/${keys[0]}.mp3`);
    expect(downloads.getUsage()).toEqual({ episodeCount: 2, byteCount: 2 * fileBytes });
});

test("a running download reports its progress", async () => {
    const { keys, downloads } = await createPartialHarness();
    expect(downloads.getDownload(keys[0])).toMatchObject({ status: "downloading", progress: 0.5, byteCount: 500 });
});

test("two downloads run at a time", async () => {
    const { keys, download, downloader, transfers, getStatus } = await createHarness();
    downloader.holdTransfers();
    for (const key of keys) await download(key);
    expect(keys.map(getStatus)).toEqual(["downloading", "downloading", "queued"]);
    await transfers[0].finish();
    expect(keys.map(getStatus)).toEqual(["done", "downloading", "downloading"]);
});

test("cancelling stops the transfer and deletes the partial file", async () => {
    const { keys, downloads, transfers, getStatus, listFiles } = await createPartialHarness();
    await downloads.remove(keys[0]);
    expect(transfers[0].signal.aborted).toBe(true);
    expect(getStatus(keys[0])).toBeUndefined();
    expect(await listFiles()).toEqual([]);
});

test("a download that is requested again while it is being cancelled completes", async () => {
    const { keys, downloads, download, transfers, getStatus, listFiles } = await createPartialHarness();
    await Promise.all([downloads.remove(keys[0]), download(keys[0])]);
    await transfers[1].finish();
    expect(getStatus(keys[0])).toBe("done");
    expect(await listFiles()).toHaveLength(1);
});

describe("resuming", () => {
    test("a paused download resumes after a restart", async () => {
        const { keys, downloads, restart } = await createPartialHarness();
        await downloads.pause(keys[0]);
        const { services, adapters } = await restart();
        expect(services.downloads.getDownload(keys[0])).toMatchObject({ status: "paused", progress: 0.5 });
        await services.downloads.download(keys[0]);
        await flushPromises();
        expect(adapters.downloader.transfers).toMatchObject([{ resumeData: "500" }]);
    });

    test("a download that was running when the process died continues from its partial file", async () => {
        const { keys, restart } = await createPartialHarness();
        const { services, adapters } = await restart();
        await flushPromises();
        expect(adapters.downloader.transfers).toMatchObject([{ resumeData: String("partial".length) }]);
        expect(services.downloads.getDownload(keys[0]).status).toBe("done");
    });

    test("the partial file of an earlier version is not continued after the process died", async () => {
        const { keys, downloads, download, adapters, restart } = await createPartialHarness();
        await downloads.pause(keys[0]);
        adapters.addAudio(getAudioUrl(0), { durationSec: 630 }, { etag: '"other-ads"' });
        await download(keys[0]);
        const restarted = await restart();
        await flushPromises();
        expect(restarted.adapters.downloader.transfers).toMatchObject([{ resumeData: null }]);
    });

    test.each(["download-interrupted", "disk-full"])("%s is reported, and resumed only on request", async (code) => {
        const { keys, downloads, download, transfers } = await createPartialHarness();
        await transfers[0].fail(code);
        expect(downloads.getDownload(keys[0])).toMatchObject({ status: "failed", error: { code } });
        expect(downloads.getFileUri(keys[0])).toBeNull();
        await download(keys[0]);
        expect(transfers.map((transfer) => transfer.resumeData)).toEqual([null, "500"]);
    });

    test("a file that has changed on the server starts from zero", async () => {
        const { keys, downloads, download, adapters, transfers } = await createPartialHarness();
        await downloads.pause(keys[0]);
        adapters.addAudio(getAudioUrl(0), { durationSec: 630 }, { etag: '"other-ads"' });
        await download(keys[0]);
        expect(transfers[1].resumeData).toBeNull();
    });

    test("resume data of a password-protected episode is not stored", async () => {
        const { keys, downloads } = await createPartialHarness({
            feedUrl: "https://member:secret@show.example/feed.xml",
            episodes: [{ url: "https://show.example/0.mp3" }],
        });
        await downloads.pause(keys[0]);
        expect(downloads.table.get(keys[0]).resumeData).toBeNull();
    });
});

describe("network", () => {
    test.each([
        [{ isMetered: true }, "waiting-for-wifi"],
        [{ isOnline: false }, "waiting-for-network"],
    ])("the change %j suspends a download as %s until it is reversed", async (changes, expectedStatus) => {
        const { keys, adapters, transfers, getStatus } = await createPartialHarness();
        adapters.network.setState(changes);
        await flushPromises();
        expect(getStatus(keys[0])).toBe(expectedStatus);
        adapters.network.setState({ isMetered: false, isOnline: true });
        await flushPromises();
        expect(transfers.map((transfer) => transfer.resumeData)).toEqual([null, "500"]);
    });

    test("mobile data can be allowed for one download, or for all", async () => {
        const { keys, download, adapters, services, getStatus } = await createHarness();
        adapters.network.setState({ isMetered: true });
        await download(keys[0], { allowsMetered: true });
        await download(keys[1]);
        expect(keys.map(getStatus)).toEqual(["done", "waiting-for-wifi", undefined]);
        await services.settings.setSetting("downloadOnWifiOnly", false);
        await flushPromises();
        expect(getStatus(keys[1])).toBe("done");
    });

    test("a dead URL fails with its cause", async () => {
        const { keys, download, downloads, adapters } = await createHarness();
        adapters.fetch.setResponse(getAudioUrl(0), { status: 404 });
        await download(keys[0]);
        expect(downloads.getDownload(keys[0])).toMatchObject({ status: "failed", error: { code: "not-found" } });
    });
});

test("queued episodes are downloaded only with that setting on", async () => {
    const { keys, services, getStatus } = await createHarness();
    await services.queue.addLast(keys[0]);
    expect(getStatus(keys[0])).toBeUndefined();
    await services.settings.setSetting("downloadQueue", true);
    await services.queue.addLast(keys[1]);
    await flushPromises();
    expect(keys.map(getStatus)).toEqual(["done", "done", undefined]);
});

describe("deletion", () => {
    test("a played download is deleted, but only once it has stopped playing", async () => {
        const { keys, download, playFor, player, listFiles } = await createHarness();
        await download(keys[0]);
        await playFor(keys[0], 9, { positionSec: 590 });
        expect(await listFiles()).toHaveLength(1);
        await player.advanceTime(1);
        expect(await listFiles()).toEqual([]);
    });

    test("a played download is kept when that setting is off", async () => {
        const { keys, download, playback, services, getStatus } = await createHarness();
        await services.settings.setSetting("deleteDownloadWhenPlayed", false);
        await download(keys[0]);
        await playback.setPlayed(keys[0], true);
        expect(getStatus(keys[0])).toBe("done");
    });

    test("deleting the playing download continues from the stream", async () => {
        const { keys, download, downloads, playFor, player } = await createHarness();
        await download(keys[0]);
        await playFor(keys[0], 5);
        await downloads.remove(keys[0]);
        await player.advanceTime(1);
        expect(player.getState()).toMatchObject({ uri: getAudioUrl(0), positionSec: 6 });
    });

    test("deleting the feed deletes its downloads, those of saved episodes included", async () => {
        const { keys, feedId, download, downloads, services, listFiles } = await createHarness();
        await download(keys[0]);
        await download(keys[1]);
        await services.itemStates.setSaved(keys[0], true);
        await services.feedRemover.deleteFeed(feedId);
        await flushPromises();
        expect(downloads.listKeys()).toEqual([]);
        expect(await listFiles()).toEqual([]);
    });

    test("deleting frees space on a full disk", async () => {
        const { keys, download, downloads, adapters, listFiles } = await createHarness();
        await download(keys[0]);
        await download(keys[1]);
        adapters.writeFaults.fillDisk();
        await downloads.remove(keys[0]).catch(() => {});
        expect(await listFiles()).toEqual([`${keys[1]}.mp3`]);
    });

    test("the keep limit spares a downloaded episode", async () => {
        const { keys, feedId, download, services, getItem } = await createHarness();
        await download(keys[2]);
        services.library.feeds.update(feedId, { keepLimit: 1 });
        services.keepLimit.applyKeepLimit(feedId);
        expect(keys.filter(getItem)).toEqual([keys[0], keys[2]]);
    });

    test("start-up drops a record without a file and a file without a record", async () => {
        const { keys, download, adapters, restart, listFiles } = await createHarness();
        await download(keys[0]);
        await adapters.fileStorage.deleteFile(`downloads/${keys[0]}.mp3`);
        await adapters.fileStorage.writeText("downloads/orphan.mp3", "audio");
        expect((await restart()).services.downloads.listKeys()).toEqual([]);
        expect(await listFiles()).toEqual([]);
    });
});
