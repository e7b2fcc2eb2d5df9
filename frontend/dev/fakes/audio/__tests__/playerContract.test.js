// The native module must exist before the adapter is imported.
import { device, resetDevice } from "../../../testing/installFakeTrackPlayer";

import { createAudioPlayer } from "expo-audio";

import { createTrackPlayer } from "../../../../src/adapters/audio/createTrackPlayer";
import { createPreviewPlayer } from "../../../preview/audio/createPreviewPlayer";
import { createFakeAdapters } from "../../createFakeAdapters";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));

const DURATION_SEC = 100;
const [FIRST_URL, SECOND_URL] = ["https://media.example/1.mp3", "https://media.example/2.mp3"];
const METADATA = { title: "Episode", artist: "Show", album: "Show" };

// A driver provides a player and simulates its device.
const createFakeDriver = () => {
    const { player, addAudio } = createFakeAdapters();
    for (const url of [FIRST_URL, SECOND_URL]) addAudio(url, { durationSec: DURATION_SEC });
    return {
        player,
        playOneSecond: () => player.advanceTime(1),
        failDecoding: () => player.failPlayback("playback-unsupported"),
        getUri: () => player.getState().uri,
        preservesPitch: () => true,
    };
};

const createTrackPlayerDriver = () => {
    resetDevice();
    return {
        player: createTrackPlayer(),
        playOneSecond: () => device.playOneSecond(DURATION_SEC),
        failDecoding: () => device.setState("error", { code: "android-parsing-container-unsupported", message: "" }),
        getUri: () => device.track?.url ?? null,
        preservesPitch: () => device.track.pitchAlgorithm === "voice",
    };
};

const createPreviewDriver = () => {
    let media = null;
    createAudioPlayer.mockImplementation(({ uri }) => {
        const newMedia = { uri, playing: false, currentTime: 0, duration: DURATION_SEC, rate: 1 };
        const updateMedia = (changes) => void Object.assign(newMedia, changes);
        media = newMedia;
        return {
            addListener: (_name, listener) => {
                updateMedia({ listener });
                return { remove: () => updateMedia({ listener: null }) };
            },
            play: () => updateMedia({ playing: true }),
            pause: () => updateMedia({ playing: false }),
            seekTo: async (currentTime) => updateMedia({ currentTime }),
            setPlaybackRate: (rate, quality) => updateMedia({ rate, preservesPitch: quality === "high" }),
            remove: () => updateMedia({ uri: null, playing: false }),
        };
    });
    return {
        player: createPreviewPlayer({}),
        playOneSecond: () => {
            if (!media.playing) return;
            media.currentTime = Math.min(DURATION_SEC, media.currentTime + media.rate);
            media.listener({ ...media, error: null, didJustFinish: media.currentTime === DURATION_SEC });
        },
        failDecoding: () => media.listener({ ...media, playing: false, error: "Playback error (code 4)" }),
        getUri: () => media.uri,
        preservesPitch: () => media.preservesPitch,
    };
};

describe.each([
    ["fake", createFakeDriver],
    ["react-native-track-player", createTrackPlayerDriver],
    ["preview", createPreviewDriver],
])("the %s player", (_name, createDriver) => {
    let driver;
    let player;
    let events;

    const load = (options) =>
        player.load({
            uri: FIRST_URL,
            headers: {},
            positionSec: 0,
            speed: 1,
            shouldPlay: true,
            metadata: METADATA,
            ...options,
        });

    const getEvents = (type) => events.filter((event) => event.type === type);

    const getPositions = () => getEvents("progress").map((event) => event.positionSec);

    beforeEach(() => {
        driver = createDriver();
        ({ player } = driver);
        events = [];
        player.subscribe((event) => events.push(event));
    });

    afterEach(() => player.unload());

    test("reports progress from the start position, with the duration", async () => {
        await load({ positionSec: 40 });
        await driver.playOneSecond();
        expect(getEvents("progress")).toEqual([{ type: "progress", positionSec: 41, durationSec: DURATION_SEC }]);
    });

    test("loaded without shouldPlay, waits for play", async () => {
        await load({ shouldPlay: false });
        await driver.playOneSecond();
        await player.play();
        await driver.playOneSecond();
        expect(getPositions()).toEqual([1]);
        expect(getEvents("status").at(-1).status).toBe("playing");
    });

    test("reports a pause and then no progress", async () => {
        await load();
        await driver.playOneSecond();
        await player.pause();
        await driver.playOneSecond();
        expect(events.at(-1)).toEqual({ type: "status", status: "paused" });
    });

    test("continues from a seek", async () => {
        await load();
        await player.seekTo(70.5);
        await driver.playOneSecond();
        expect(getPositions()).toEqual([71.5]);
    });

    test("changes speed up to 3.0 with pitch preserved", async () => {
        await load({ speed: 0.5 });
        await driver.playOneSecond();
        await player.setSpeed(3);
        await driver.playOneSecond();
        expect(getPositions()).toEqual([0.5, 3.5]);
        expect(driver.preservesPitch()).toBe(true);
    });

    test("replaces the source without reporting an end", async () => {
        await load({ positionSec: 50 });
        await driver.playOneSecond();
        await load({ uri: SECOND_URL });
        await driver.playOneSecond();
        expect(driver.getUri()).toBe(SECOND_URL);
        expect(getPositions()).toEqual([51, 1]);
        expect(getEvents("ended")).toEqual([]);
    });

    test("reports the end once", async () => {
        await load({ positionSec: 99 });
        await driver.playOneSecond();
        await driver.playOneSecond();
        expect(getEvents("ended")).toHaveLength(1);
    });

    test("reports an undecodable file", async () => {
        await load();
        await driver.failDecoding();
        expect(getEvents("error")).toMatchObject([{ error: { code: "playback-unsupported" } }]);
    });

    test("keeps playing through a metadata update", async () => {
        await load({ positionSec: 10 });
        await player.updateMetadata({ ...METADATA, durationSec: DURATION_SEC, elapsedSec: 10, artworkUri: null });
        await driver.playOneSecond();
        expect(getPositions()).toEqual([11]);
    });

    test("is silent after unload", async () => {
        await load();
        await player.unload();
        events = [];
        await driver.playOneSecond();
        expect(driver.getUri()).toBeNull();
        expect(events).toEqual([]);
    });

    test("accepts pause and unload before any load", async () => {
        await expect(Promise.all([player.pause(), player.unload()])).resolves.toHaveLength(2);
    });
});
