import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";
import { getAudioUrl } from "../../../../dev/testing/testShow";

describe("commands", () => {
    test("play streams the episode and follows its progress", async () => {
        const { keys, playFor, player, getState } = await createListeningHarness();
        await playFor(keys[0], 3);
        expect(player.getState()).toMatchObject({ uri: getAudioUrl(0), isPlaying: true });
        expect(getState()).toMatchObject({ itemKey: keys[0], status: "playing", positionSec: 3, remainingSec: 597 });
    });

    test("toggling pauses and resumes without loading again", async () => {
        const { keys, playFor, playback, player, getState } = await createListeningHarness();
        await playFor(keys[0], 3);
        await playback.togglePlayback();
        await player.advanceTime(5);
        expect(getState()).toMatchObject({ status: "paused", positionSec: 3 });
        await playback.togglePlayback();
        await player.advanceTime(1);
        expect(getState()).toMatchObject({ status: "playing", positionSec: 4 });
        expect(player.loads).toHaveLength(1);
    });

    test("skips move 30 s forward and 15 s back, and stop at 0", async () => {
        const { keys, playFor, playback, player } = await createListeningHarness();
        await playFor(keys[0], 2);
        await playback.skipBack();
        expect(player.getState().positionSec).toBe(0);
        await playback.skipForward();
        await playback.skipBack();
        expect(player.getState().positionSec).toBe(15);
    });

    test("a pause and a seek during loading apply once it has loaded", async () => {
        const { keys, playback, player, getState } = await createListeningHarness();
        playback.play(keys[0]);
        playback.pause();
        playback.seekTo(42);
        await player.advanceTime(2);
        expect(player.getState()).toMatchObject({ isPlaying: false, positionSec: 42 });
        expect(getState().status).toBe("paused");
    });

    test("of two episodes started in quick succession, only the second loads", async () => {
        const { keys, playback, player } = await createListeningHarness();
        await Promise.all([playback.play(keys[0]), playback.play(keys[1])]);
        expect(player.loads.map((load) => load.uri)).toEqual([getAudioUrl(1)]);
    });

    test("stop unloads the episode and keeps its position", async () => {
        const { keys, playFor, playback, player, getState, getItem } = await createListeningHarness();
        await playFor(keys[0], 7);
        await playback.stop();
        expect(getState()).toMatchObject({ itemKey: null, status: "idle" });
        expect(player.getState().uri).toBeNull();
        expect(getItem(keys[0]).playPositionSec).toBe(7);
    });

    test("deleting the feed stops its episode", async () => {
        const { keys, feedId, playFor, services, player, getState, restart } = await createListeningHarness();
        await playFor(keys[0], 7);
        await services.feedRemover.deleteFeed(feedId);
        expect(getState()).toMatchObject({ itemKey: null, status: "idle" });
        expect(player.getState().isPlaying).toBe(false);
        expect((await restart()).getState().itemKey).toBeNull();
    });

    test("the keep limit spares the current episode before it has a position", async () => {
        const { keys, feedId, playFor, services, getItem } = await createListeningHarness();
        await playFor(keys[2], 0);
        services.library.feeds.update(feedId, { keepLimit: 1 });
        services.keepLimit.applyKeepLimit(feedId);
        expect(keys.filter(getItem)).toEqual([keys[0], keys[2]]);
    });
});

describe("speed and per-podcast settings", () => {
    test.each([
        [1.54, 1.5],
        [0.1, 0.5],
        [9, 3],
    ])("speed %d plays at %d", async (speed, expectedSpeed) => {
        const { keys, playFor, playback, player } = await createListeningHarness();
        await playFor(keys[0], 1);
        await playback.setSpeed(speed);
        expect(player.getState().speed).toBe(expectedSpeed);
    });

    test("remaining time is divided by the speed", async () => {
        const { keys, playFor, playback, getState } = await createListeningHarness();
        await playback.setSpeed(2);
        await playFor(keys[0], 10);
        expect(getState().remainingSec).toBe(290);
    });

    test("a podcast's own speed overrides the app's, and is the one that the player changes", async () => {
        const { keys, feedId, playFor, playback, player, services } = await createListeningHarness();
        await playback.setPodcastSettings(feedId, { speed: 1.5 });
        await playFor(keys[0], 1);
        expect(player.getState().speed).toBe(1.5);
        await playback.setSpeed(2);
        expect(services.library.feeds.get(feedId).speed).toBe(2);
        await playback.setPodcastSettings(feedId, { speed: null });
        expect(player.getState().speed).toBe(1);
    });

    test("the intro is skipped at the first start, but not on resuming or in a trailer", async () => {
        const episodes = [{}, { durationSec: 50 }];
        const { keys, feedId, playFor, playback, player } = await createListeningHarness({ episodes });
        await playback.setPodcastSettings(feedId, { introSkipSec: 45 });
        await playFor(keys[0], 1);
        await playback.seekTo(10);
        await playFor(keys[1], 1);
        await playFor(keys[0], 1);
        expect(player.loads.map((load) => load.positionSec)).toEqual([45, 0, 10]);
    });
});

describe("lock screen and car", () => {
    test("complete metadata with the remaining time and a local artwork file is published every second", async () => {
        const { keys, playFor, player, adapters } = await createListeningHarness();
        adapters.fetch.setResponse("https://show.example/cover.png", { body: "image" });
        await playFor(keys[0], 1);
        expect(player.getState().metadata.artist).toBe("9:59 left · The Show");
        await player.advanceTime(1);
        expect(player.getState().metadata).toEqual({
            title: "Episode 0",
            artist: "9:58 left · The Show",
            album: "The Show",
            durationSec: 600,
            elapsedSec: 2,
            artworkUri: expect.stringMatching(/^file:\/\/\/cacheStorage\/artwork\//),
        });
    });

    test.each([
        [{ command: "pause" }, { isPlaying: false }],
        [{ command: "toggle" }, { isPlaying: false }],
        [{ command: "skipForward" }, { positionSec: 50 }],
        [{ command: "skipBack" }, { positionSec: 5 }],
        [{ command: "seek", positionSec: 99 }, { positionSec: 99 }],
        [{ command: "next" }, { uri: getAudioUrl(1), isPlaying: true }],
    ])("the remote command %j gives %j", async (event, expectedState) => {
        const { keys, playFor, player, services } = await createListeningHarness();
        await services.queue.addLast(keys[1]);
        await playFor(keys[0], 20);
        await player.sendRemote(event);
        expect(player.getState()).toMatchObject(expectedState);
    });

    test("remote play after a restart resumes the restored episode", async () => {
        const { keys, playFor, playback, restart } = await createListeningHarness();
        await playFor(keys[0], 20);
        await playback.pause();
        const { player } = await restart();
        await player.sendRemote({ command: "play" });
        expect(player.getState()).toMatchObject({ uri: getAudioUrl(0), positionSec: 20, isPlaying: true });
    });

    test("an interruption pauses and saves the position", async () => {
        const { keys, playFor, player, getState, getItem } = await createListeningHarness();
        await playFor(keys[0], 8);
        await player.interruptPlayback();
        expect(getState().status).toBe("paused");
        expect(getItem(keys[0]).playPositionSec).toBe(8);
    });
});

describe("sleep timer", () => {
    test("pauses after the minutes of listening, at any speed and not counting pauses", async () => {
        const { keys, playFor, playback, player, getState } = await createListeningHarness();
        await playback.setSpeed(2);
        await playFor(keys[0], 1);
        playback.setSleepTimer({ minutes: 1 });
        await player.advanceTime(20);
        await playback.pause();
        await player.advanceTime(100);
        await playFor(keys[0], 39);
        expect(getState()).toMatchObject({ status: "playing", sleepTimer: { remainingSec: 1 } });
        await player.advanceTime(1);
        expect(getState()).toMatchObject({ status: "paused", sleepTimer: null });
        expect(player.getState().isPlaying).toBe(false);
    });

    test("end of episode plays to the very end and only cues the next", async () => {
        const { keys, playFor, playback, player, services, getState } = await createListeningHarness();
        await services.queue.addLast(keys[1]);
        playback.setSleepTimer({ isEndOfEpisode: true });
        await playFor(keys[0], 9, { positionSec: 590 });
        expect(getState().itemKey).toBe(keys[0]);
        await player.advanceTime(1);
        expect(getState()).toMatchObject({ itemKey: keys[1], status: "paused", sleepTimer: null });
        expect(player.getState().isPlaying).toBe(false);
    });

    test("a repeated playing status does not discard listening time", async () => {
        const { keys, playFor, playback, player, adapters, getState } = await createListeningHarness();
        await playFor(keys[0], 1);
        playback.setSleepTimer({ minutes: 1 });
        adapters.clock.advanceTime(500);
        player.setBuffering(false);
        await player.advanceTime(1);
        expect(getState().sleepTimer).toEqual({ remainingSec: 58.5 });
    });

    test("a cancelled timer does not pause", async () => {
        const { keys, playFor, playback, getState } = await createListeningHarness();
        playback.setSleepTimer({ minutes: 0.1 });
        playback.setSleepTimer(null);
        await playFor(keys[0], 10);
        expect(getState().status).toBe("playing");
    });
});
