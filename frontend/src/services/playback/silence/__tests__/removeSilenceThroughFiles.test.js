import { createListeningHarness } from "../../../../../dev/testing/createListeningHarness";
import { getAudioUrl } from "../../../../../dev/testing/testShow";
import { MAX_CACHE_BYTES } from "../createSilenceCache";

const CUTS = [
    { startSec: 5, lengthSec: 5 },
    { startSec: 20, lengthSec: 10 },
];
const PROCESSED_URI = expect.stringMatching(/\/silence\/.+\.m4a$/);

const createHarness = async () => {
    const harness = await createListeningHarness({ episodes: Array(4).fill({ cuts: CUTS }) });
    await harness.playback.setSilenceRemoval(true);
    const { silenceProcessor, downloader, cacheStorage } = harness.adapters;
    const listCachedKeys = async () => {
        const fileNames = await cacheStorage.listFiles("silence");
        return harness.keys.filter((key) => fileNames.some((fileName) => fileName.startsWith(key)));
    };
    return { ...harness, processor: silenceProcessor, downloader, listCachedKeys };
};

test("the stream plays at once, and the processed file takes over once, 2 s before the mapped position", async () => {
    const { keys, playFor, player, processor, getState } = await createHarness();
    processor.holdJobs();
    await playFor(keys[0], 15);
    expect(getState()).toMatchObject({ status: "playing", silenceStatus: "preparing", positionSec: 15 });
    await processor.jobs[0].finish();
    await player.advanceTime(1);
    expect(player.loads).toMatchObject([{ uri: getAudioUrl(0) }, { uri: PROCESSED_URI, positionSec: 8 }]);
    expect(getState()).toMatchObject({ silenceStatus: "active", positionSec: 14 });
});

test("turning it on in a pause does not skip the speech after the pause", async () => {
    const { keys, playFor, playback, player, getState } = await createHarness();
    await playback.setSilenceRemoval(false);
    await playFor(keys[0], 25);
    await playback.setSilenceRemoval(true);
    await player.advanceTime(2);
    expect(getState().positionSec).toBe(30);
});

test("a file that becomes ready while paused does not start playback", async () => {
    const { keys, playFor, playback, player, processor } = await createHarness();
    processor.holdJobs();
    await playFor(keys[0], 3);
    await playback.pause();
    await processor.jobs[0].finish();
    expect(player.getState()).toMatchObject({ uri: PROCESSED_URI, isPlaying: false });
});

test("the copy is fetched from the URL that the stream resolved to", async () => {
    const { keys, playFor, adapters, downloader } = await createHarness();
    let requestCount = 0;
    const redirect = () => ({ status: 302, headers: { location: getAudioUrl(++requestCount) } });
    adapters.fetch.setResponse(getAudioUrl(0), redirect);
    await playFor(keys[0], 1);
    expect(downloader.transfers.map((transfer) => transfer.url)).toEqual([getAudioUrl(1)]);
});

test("a copy that differs from the stream by over 1 s is used only from the next play", async () => {
    const { keys, playFor, playback, player, adapters, downloader, getState } = await createHarness();
    downloader.holdTransfers();
    await playFor(keys[0], 1);
    adapters.addAudio(getAudioUrl(0), { durationSec: 630, cuts: CUTS });
    await downloader.transfers[0].finish();
    await player.advanceTime(1);
    expect(getState()).toMatchObject({ status: "playing", silenceError: { code: "silence-mismatch" } });
    expect(player.loads).toHaveLength(1);
    await playback.stop();
    await playFor(keys[0], 1);
    expect(player.getState().uri).toEqual(PROCESSED_URI);
});

test("a failure gives its reason once, and playback continues", async () => {
    const { keys, playFor, player, processor, getState } = await createHarness();
    processor.holdJobs();
    await playFor(keys[0], 1);
    await processor.jobs[0].fail("silence-decode");
    await player.advanceTime(5);
    expect(getState()).toMatchObject({
        status: "playing",
        silenceStatus: "failed",
        silenceError: { code: "silence-decode" },
    });
    expect(processor.jobs).toHaveLength(1);
});

test("a processed file that fails to play is replaced by the original and not produced again", async () => {
    const { keys, playFor, player, processor, getState } = await createHarness();
    await playFor(keys[0], 3);
    await player.failPlayback();
    await player.advanceTime(3);
    expect(player.getState().uri).toBe(getAudioUrl(0));
    expect(getState()).toMatchObject({ status: "playing", silenceStatus: "failed" });
    expect(processor.jobs).toHaveLength(1);
});

test.each([
    ["turning it off", ({ playback }) => playback.setSilenceRemoval(false)],
    ["another episode", ({ playback, keys }) => playback.play(keys[1])],
    ["stopping", ({ playback }) => playback.stop()],
])("%s cancels the job", async (_name, runAction) => {
    const harness = await createHarness();
    harness.processor.holdJobs();
    await harness.playFor(harness.keys[0], 1);
    await runAction(harness);
    expect(harness.processor.jobs[0].isCancelled).toBe(true);
});

test("another silence level processes the episode again", async () => {
    const { keys, playFor, player, services, processor, getState } = await createHarness();
    await playFor(keys[0], 1);
    await services.settings.setSetting("silenceLevel", "aggressive");
    await player.advanceTime(1);
    expect(processor.jobs.map((job) => job.thresholdDbfs)).toEqual([-40, -35]);
    expect(getState().silenceStatus).toBe("active");
});

test("a remote seek is mapped from the processed file's timeline", async () => {
    const { keys, playFor, player, getState } = await createHarness();
    await playFor(keys[0], 1);
    await player.sendRemote({ command: "seek", positionSec: 100 });
    expect(getState().positionSec).toBe(115);
    expect(player.getState()).toMatchObject({ positionSec: 100, metadata: { durationSec: 585 } });
});

test("the next queue entry is processed ahead, and starts without silence", async () => {
    const { keys, playFor, playback, player, services } = await createHarness();
    await services.queue.addLast(keys[1]);
    await playFor(keys[0], 2);
    await playback.skipToNext();
    expect(player.loads.map((load) => load.uri)).toEqual([getAudioUrl(0), PROCESSED_URI, PROCESSED_URI]);
});

test("nothing is processed ahead on a metered connection", async () => {
    const { keys, playFor, services, adapters, listCachedKeys } = await createHarness();
    adapters.network.setState({ isMetered: true });
    await services.queue.addLast(keys[1]);
    await playFor(keys[0], 2);
    expect(await listCachedKeys()).toEqual([keys[0]]);
});

test("a download is the input, with no network", async () => {
    const { keys, playFor, player, services, adapters, processor, getState } = await createHarness();
    await services.downloads.download(keys[0]);
    await player.advanceTime(0);
    adapters.network.setState({ isOnline: false });
    await playFor(keys[0], 2);
    expect(processor.jobs[0].sourceUri).toBe(services.downloads.getFileUri(keys[0]));
    expect(getState().silenceStatus).toBe("active");
});

describe("cache", () => {
    test("the oldest files are evicted at the size limit", async () => {
        const { keys, playFor, adapters, listCachedKeys } = await createHarness();
        const { getSize } = adapters.cacheStorage;
        adapters.cacheStorage.getSize = async (path) => (await getSize(path)) && MAX_CACHE_BYTES / 2;
        for (const key of keys.slice(0, 3)) await playFor(key, 1);
        expect(await listCachedKeys()).toEqual([keys[1], keys[2]]);
    });

    test("played episodes are evicted", async () => {
        const { keys, playFor, playback, listCachedKeys } = await createHarness();
        await playFor(keys[0], 1);
        await playback.setPlayed(keys[0], true);
        await playFor(keys[1], 1);
        expect(await listCachedKeys()).toEqual([keys[1]]);
    });

    test("a source larger than the limit is refused and leaves no file", async () => {
        const { keys, playFor, adapters, downloader, getState } = await createHarness();
        downloader.holdTransfers();
        await playFor(keys[0], 1);
        await downloader.transfers[0].reportProgress(0.1, MAX_CACHE_BYTES + 1);
        expect(getState().silenceError.code).toBe("silence-too-large");
        expect(await adapters.cacheStorage.listFiles("silence")).toEqual([]);
    });

    test("a purged file is produced again", async () => {
        const { keys, playFor, playback, adapters, processor } = await createHarness();
        await playFor(keys[0], 1);
        await playback.stop();
        adapters.cacheStorage.files.delete(processor.jobs[0].outputUri.replace("file:///cacheStorage/", ""));
        await playFor(keys[0], 1);
        expect(processor.jobs).toHaveLength(2);
    });
});
