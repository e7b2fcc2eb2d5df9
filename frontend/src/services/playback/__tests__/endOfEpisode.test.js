import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";
import { getAudioUrl } from "../../../../dev/testing/testShow";

const createQueuedHarness = async (options) => {
    const harness = await createListeningHarness(options);
    await harness.services.queue.addLast(harness.keys[1]);
    return harness;
};

test("30 s from the end, the episode is marked played and the next entry plays", async () => {
    const { keys, playFor, player, getItem, getState, services } = await createQueuedHarness();
    await playFor(keys[0], 1, { positionSec: 568 });
    expect(getItem(keys[0]).read).toBe(false);
    await player.advanceTime(2);
    expect(getItem(keys[0])).toMatchObject({ read: true, playPositionSec: 0 });
    expect(getState()).toMatchObject({ itemKey: keys[1], status: "playing", positionSec: 1 });
    expect(services.library.queue.getAll()).toEqual([]);
});

test("with an empty queue, the episode is marked played and plays to its end", async () => {
    const { keys, playFor, player, getItem, getState } = await createListeningHarness();
    await playFor(keys[0], 30, { positionSec: 569 });
    expect(getItem(keys[0]).read).toBe(true);
    expect(getState()).toMatchObject({ status: "playing", positionSec: 599 });
    await player.advanceTime(1);
    expect(getState()).toMatchObject({ itemKey: null, status: "idle" });
});

test("an episode under two minutes plays to its end and is only then marked played", async () => {
    const { keys, playFor, player, getItem, getState } = await createQueuedHarness({
        episodes: [{ durationSec: 20 }, {}],
    });
    await playFor(keys[0], 19);
    expect(getItem(keys[0]).read).toBe(false);
    await player.advanceTime(1);
    expect(getItem(keys[0]).read).toBe(true);
    expect(getState().itemKey).toBe(keys[1]);
});

test('"Play episodes to the end" delays the next entry until the end', async () => {
    const { keys, playFor, player, services, getState } = await createQueuedHarness();
    await services.settings.setSetting("playToEnd", true);
    await playFor(keys[0], 30, { positionSec: 569 });
    expect(getState().itemKey).toBe(keys[0]);
    await player.advanceTime(1);
    expect(player.getState()).toMatchObject({ uri: getAudioUrl(1), isPlaying: true });
});

test("a finished episode restarts from 0 and becomes unplayed", async () => {
    const { keys, playFor, playback, getState, getItem } = await createListeningHarness();
    await playFor(keys[0], 5, { positionSec: 580 });
    await playback.stop();
    await playFor(keys[0], 1);
    expect(getState().positionSec).toBe(1);
    expect(getItem(keys[0]).read).toBe(false);
});

test("seeking back from the last 30 s makes the episode unplayed again", async () => {
    const { keys, playFor, playback, getItem } = await createListeningHarness();
    await playFor(keys[0], 1, { positionSec: 580 });
    await playback.seekTo(100);
    await playback.pause();
    expect(getItem(keys[0])).toMatchObject({ read: false, playPositionSec: 100 });
});

test("the player's duration overrides a wrong one in the feed", async () => {
    const { keys, playFor, playback, getState, getItem } = await createQueuedHarness({
        episodes: [{ feedDurationSec: 125 }, {}],
    });
    await playFor(keys[0], 2, { positionSec: 200 });
    await playback.pause();
    expect(getState()).toMatchObject({ itemKey: keys[0], durationSec: 600 });
    expect(getItem(keys[0])).toMatchObject({ read: false, durationSec: 600 });
});

test("an end that is reached by seeking while paused does not start the next entry", async () => {
    const { keys, playFor, playback, player, getState } = await createQueuedHarness();
    await playFor(keys[0], 1);
    await playback.pause();
    await playback.seekTo(600);
    await player.endPlayback();
    expect(getState()).toMatchObject({ itemKey: keys[1], status: "paused" });
});

test("offline, the queue advances to the first downloaded entry and keeps the others", async () => {
    const { keys, playFor, player, services, adapters, getState, getQueueKeys } = await createQueuedHarness();
    await services.queue.addLast(keys[2]);
    await services.downloads.download(keys[2]);
    await playFor(keys[0], 1, { positionSec: 568 });
    adapters.network.setState({ isOnline: false });
    await player.advanceTime(2);
    expect(getState()).toMatchObject({ itemKey: keys[2], status: "playing" });
    expect(getQueueKeys()).toEqual([keys[1]]);
});

test("marking the current episode played clears its position and plays the next", async () => {
    const { keys, playFor, playback, player, getItem } = await createQueuedHarness();
    await playFor(keys[0], 70);
    await playback.setPlayed(keys[0], true);
    await player.advanceTime(1);
    expect(getItem(keys[0])).toMatchObject({ read: true, playPositionSec: 0 });
    expect(player.getState()).toMatchObject({ uri: getAudioUrl(1), isPlaying: true });
});

test("marking a queued episode played removes it from the queue, and can be reversed", async () => {
    const { keys, playback, getItem, getQueueKeys } = await createQueuedHarness();
    await playback.setPlayed(keys[1], true);
    expect(getQueueKeys()).toEqual([]);
    await playback.setPlayed(keys[1], false);
    expect(getItem(keys[1]).read).toBe(false);
});
