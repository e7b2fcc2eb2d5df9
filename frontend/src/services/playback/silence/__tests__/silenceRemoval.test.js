import { createListeningHarness } from "../../../../../dev/testing/createListeningHarness";

// 5 s of speech, then 5 s of silence, throughout the episode.
const REGULAR_CUTS = Array.from({ length: 60 }, (_, index) => ({ startSec: index * 10 + 5, lengthSec: 5 }));

describe.each(["file", "stream"])("silence removal in %s mode", (silenceMode) => {
    /** Plays the first episode for one second with silence removal on. The second episode is queued. */
    const startEpisode = async (episode = { cuts: REGULAR_CUTS }) => {
        const harness = await createListeningHarness({ silenceMode, episodes: [episode, {}] });
        await harness.playback.setSilenceRemoval(true);
        await harness.services.queue.addLast(harness.keys[1]);
        await harness.playFor(harness.keys[0], 1);
        await harness.playback.seekTo(0);
        return harness;
    };

    test("the position stays in the original timeline, and time saved is the silence passed", async () => {
        const { player, getState } = await startEpisode();
        await player.advanceTime(101);
        expect(getState()).toMatchObject({
            silenceStatus: "active",
            positionSec: 201,
            durationSec: 600,
            timeSavedSec: 100,
        });
    });

    test("remaining time leaves out the silence ahead, at playback speed", async () => {
        const { player, playback, getState } = await startEpisode();
        await player.advanceTime(100);
        await playback.setSpeed(2);
        expect(getState().remainingSec).toBeCloseTo(100, -0.3);
    });

    test("silence that is skipped by seeking is not time saved", async () => {
        const { player, playback, getState } = await startEpisode();
        await playback.seekTo(300);
        await player.advanceTime(2);
        expect(getState()).toMatchObject({ positionSec: 302, timeSavedSec: 0 });
    });

    test("time saved survives a restart", async () => {
        const { player, playback, restart } = await startEpisode();
        await player.advanceTime(11);
        await playback.pause();
        expect((await restart()).getState().timeSavedSec).toBe(10);
    });

    test("a cut that jumps past the 30 s mark still advances the queue", async () => {
        const { keys, player, playback, getState, getItem } = await startEpisode({
            cuts: [{ startSec: 560, lengthSec: 25 }],
        });
        await playback.seekTo(558);
        await player.advanceTime(3);
        expect(getItem(keys[0]).read).toBe(true);
        expect(getState()).toMatchObject({ itemKey: keys[1], timeSavedSec: 25 });
    });

    test("a long silent ending finishes the episode", async () => {
        const { keys, player, playback, getState, getItem } = await startEpisode({
            cuts: [{ startSec: 500, lengthSec: 100 }],
        });
        await playback.seekTo(498);
        await player.advanceTime(3);
        expect(getItem(keys[0]).read).toBe(true);
        expect(getState()).toMatchObject({ itemKey: keys[1], status: "playing", timeSavedSec: 100 });
    });

    test("a seek into a pause continues with the speech after it", async () => {
        const { player, playback, getState } = await startEpisode();
        await playback.seekTo(107);
        await player.advanceTime(1);
        expect(getState().positionSec).toBe(111);
    });

    test("a speed change in a pause keeps the position", async () => {
        const { player, playback, getState } = await startEpisode();
        await playback.seekTo(107);
        await playback.setSpeed(2);
        await player.advanceTime(1);
        expect(getState().positionSec).toBe(112);
    });

    test("turning it off in a pause plays the rest of that pause", async () => {
        const { player, playback, getState } = await startEpisode();
        await playback.seekTo(107);
        await playback.setSilenceRemoval(false);
        await player.advanceTime(1);
        expect(getState()).toMatchObject({
            silenceStatus: "off",
            positionSec: 108,
            timeSavedSec: 0,
            remainingSec: 492,
        });
    });

    test("a podcast's own setting overrides the app's", async () => {
        const { feedId, player, playback, getState } = await startEpisode();
        await playback.setPodcastSettings(feedId, { silenceRemoval: false });
        await player.advanceTime(12);
        expect(getState()).toMatchObject({ silenceRemoval: false, positionSec: 12 });
    });
});

test("the stream processor follows the silence level without a reload", async () => {
    const { keys, playFor, playback, services, adapters, player } = await createListeningHarness({
        silenceMode: "stream",
    });
    await playFor(keys[0], 1);
    await playback.setSilenceRemoval(true);
    expect(adapters.silenceProcessor.getThreshold()).toBe(-40);
    await services.settings.setSetting("silenceLevel", "gentle");
    expect(adapters.silenceProcessor.getThreshold()).toBe(-45);
    expect(player.loads).toHaveLength(1);
});
