import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";
import { getAudioUrl } from "../../../../dev/testing/testShow";
import { getErrorMessage } from "../../../utils/getErrorMessage";

afterEach(() => jest.useRealTimers());

test.each([
    ["a dead URL", { status: 404 }, "not-found"],
    ["an unreachable host", new Error("Connection refused"), "unreachable"],
    ["a web page", { headers: { "content-type": "text/html; charset=utf-8" }, body: "<html>" }, "not-audio"],
    ["an undecodable file", { body: "noise" }, "playback-unsupported"],
])("%s gives an error, keeps the position and the queue, and does not loop", async (_name, response, expectedCode) => {
    const { keys, playFor, adapters, services, player, getState, getQueueKeys } = await createListeningHarness();
    await services.queue.addLast(keys[1]);
    adapters.fetch.setResponse(getAudioUrl(0), response);
    await playFor(keys[0], 10, { positionSec: 40 });
    expect(getState()).toMatchObject({
        itemKey: keys[0],
        status: "error",
        error: { code: expectedCode },
        positionSec: 40,
    });
    expect(getQueueKeys()).toEqual([keys[1]]);
    expect(player.loads.length).toBeLessThanOrEqual(1);
});

test("retry continues from the same position", async () => {
    const { keys, playFor, playback, adapters, player, getState } = await createListeningHarness();
    adapters.fetch.setResponse(getAudioUrl(0), { status: 503 });
    await playFor(keys[0], 1, { positionSec: 40 });
    adapters.addAudio(getAudioUrl(0), { durationSec: 600 });
    await playback.retry();
    await player.advanceTime(1);
    expect(getState()).toMatchObject({ status: "playing", error: null, positionSec: 41 });
});

test("a queue entry that fails stops the queue, and is still queued afterwards", async () => {
    const { keys, playFor, playback, adapters, services, player, getState, getQueueKeys } =
        await createListeningHarness();
    await services.queue.addLast(keys[1]);
    await services.queue.addLast(keys[2]);
    adapters.fetch.setResponse(getAudioUrl(1), { status: 404 });
    await playFor(keys[0], 5, { positionSec: 569 });
    expect(getState()).toMatchObject({ itemKey: keys[1], status: "error" });
    expect(player.getState().isPlaying).toBe(false);
    await playback.stop();
    expect(getQueueKeys()).toEqual([keys[1], keys[2]]);
});

test("a stream that fails after playing is resolved again once, and only once", async () => {
    const { keys, playFor, player, getState } = await createListeningHarness();
    await playFor(keys[0], 5);
    await player.failPlayback();
    await player.advanceTime(1);
    expect(getState()).toMatchObject({ status: "playing", positionSec: 6 });
    await player.failPlayback();
    expect(getState()).toMatchObject({ status: "error", error: { code: "playback-failed" }, positionSec: 6 });
});

test("buffering becomes an error after 30 s", async () => {
    const { keys, playFor, player, getState } = await createListeningHarness();
    await playFor(keys[0], 5);
    jest.useFakeTimers();
    player.setBuffering(true);
    jest.advanceTimersByTime(29_000);
    expect(getState().status).toBe("buffering");
    jest.advanceTimersByTime(1000);
    expect(getState()).toMatchObject({ status: "error", error: { code: "playback-stalled" }, positionSec: 5 });
});

test("buffering that ends in time is no error", async () => {
    const { keys, playFor, player, getState } = await createListeningHarness();
    await playFor(keys[0], 5);
    jest.useFakeTimers();
    player.setBuffering(true);
    player.setBuffering(false);
    jest.advanceTimersByTime(60_000);
    expect(getState().status).toBe("playing");
});

test("a stream that ends far before its duration is not marked played", async () => {
    const { keys, playFor, player, getState, getItem } = await createListeningHarness();
    await playFor(keys[0], 5);
    await player.endPlayback();
    expect(getState()).toMatchObject({ status: "error", error: { code: "playback-truncated" } });
    expect(getItem(keys[0])).toMatchObject({ read: false, playPositionSec: 5 });
});

test(`offline, an episode that is not downloaded says "Can't play offline"`, async () => {
    const { keys, playFor, adapters, getState } = await createListeningHarness();
    adapters.network.setState({ isOnline: false });
    await playFor(keys[0], 1);
    expect(getErrorMessage(getState().error)).toBe("Can't play offline");
});

test("reconnecting clears the offline error and leaves the episode paused", async () => {
    const { keys, playFor, adapters, getState } = await createListeningHarness();
    adapters.network.setState({ isOnline: false });
    await playFor(keys[0], 1);
    adapters.network.setState({ isOnline: true });
    expect(getState()).toMatchObject({ status: "paused", error: null });
});

test("a stream that fails after the connection is lost gives the offline error", async () => {
    const { keys, playFor, adapters, player, getState } = await createListeningHarness();
    await playFor(keys[0], 1);
    adapters.network.setState({ isOnline: false });
    await player.failPlayback();
    expect(getState().error.code).toBe("playback-offline");
});
