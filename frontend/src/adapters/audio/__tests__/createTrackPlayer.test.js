// The native module must exist before the adapter is imported.
import { device, emitNativeEvent, resetDevice } from "../../../../dev/testing/installFakeTrackPlayer";

import { Platform } from "react-native";

import { createTrackPlayer } from "../createTrackPlayer";

const METADATA = { title: "Episode", artist: "9:59 left · Show", album: "Show" };
const LOAD_OPTIONS = {
    uri: "https://media.example/1.mp3",
    headers: { "User-Agent": "Dogear", Authorization: `Basic ${btoa("member:p@ss:%41/")}` },
    positionSec: 60,
    speed: 1,
    shouldPlay: true,
    metadata: METADATA,
};

let player;
let events;

beforeEach(async () => {
    resetDevice();
    player = createTrackPlayer();
    await player.load(LOAD_OPTIONS);
    device.playOneSecond(600);
    events = [];
    player.subscribe((event) => events.push(event));
});

const emitProgress = (position) => emitNativeEvent("playback-progress-updated", { position, duration: 600 });

test("set-up asks for a wake lock, speech handling and the remote controls", () => {
    expect(device.setupOptions).toMatchObject({
        androidWakeMode: 2,
        androidAudioContentType: "speech",
        iosCategoryMode: "spokenAudio",
        autoHandleInterruptions: Platform.OS === "android",
    });
    expect(device.options).toMatchObject({
        capabilities: ["PLAY", "PAUSE", "SEEK_TO", "JUMP_BACKWARD", "JUMP_FORWARD", "SKIP_TO_NEXT"],
        backwardJumpInterval: 15,
        forwardJumpInterval: 30,
    });
});

test("a native player that survived a JavaScript reload is reused", async () => {
    await createTrackPlayer().load({ ...LOAD_OPTIONS, uri: "file:///other.mp3" });
    expect(device.track.url).toBe("file:///other.mp3");
});

test("the track carries the user agent", () => {
    expect(device.track.userAgent).toBe("Dogear");
});

test("a login is a header on Android and part of the URL on iOS", () => {
    expect([device.track.url, device.track.headers]).toEqual(
        Platform.OS === "android"
            ? [LOAD_OPTIONS.uri, { Authorization: LOAD_OPTIONS.headers.Authorization }]
            : ["https://member:p%40ss%3A%2541%2F@media.example/1.mp3", {}],
    );
});

test("metadata is sent under the library's field names", async () => {
    await player.updateMetadata({ ...METADATA, durationSec: 600, elapsedSec: 0, artworkUri: "file:///cover" });
    expect(device.metadata).toEqual({ ...METADATA, duration: 600, elapsedTime: 0, artwork: "file:///cover" });
});

test.each([
    ["remote-play", undefined, { command: "play" }],
    ["remote-pause", undefined, { command: "pause" }],
    ["remote-play-pause", undefined, { command: "toggle" }],
    ["remote-jump-backward", undefined, { command: "skipBack" }],
    ["remote-jump-forward", { interval: 30 }, { command: "skipForward" }],
    ["remote-next", undefined, { command: "next" }],
    ["remote-seek", { position: 12 }, { command: "seek", positionSec: 12 }],
])("%s becomes a remote command", (name, payload, expectedFields) => {
    emitNativeEvent(name, payload);
    expect(events).toEqual([{ type: "remote", ...expectedFields }]);
});

test("Play in the car with no episode loaded is a play command on Android", () => {
    emitNativeEvent("android-playback-resume", { package: "com.google.android.projection.gearhead" });
    expect(events).toEqual(Platform.OS === "android" ? [{ type: "remote", command: "play" }] : []);
});

test("the end of an episode acquires a wake lock on Android", () => {
    device.setState("ended");
    expect(device.hasWakeLock).toBe(Platform.OS === "android");
});

test("a position from before a seek is dropped", async () => {
    await player.seekTo(46);
    emitProgress(61.5);
    emitProgress(46.5);
    expect(events.map((event) => event.positionSec)).toEqual([46.5]);
});

test("progress resumes when removed silence carries the position far past a seek", async () => {
    await player.seekTo(100);
    for (const position of [120, 120.5, 121, 121.5, 122]) emitProgress(position);
    expect(events.map((event) => event.positionSec)).toEqual([122]);
});

test("a pause by the system is reported even when the native state stays playing", () => {
    emitNativeEvent("playback-play-when-ready-changed", { playWhenReady: false });
    expect(events).toEqual([{ type: "status", status: "paused" }]);
});

test("buffering is reported", () => {
    device.setState("buffering");
    expect(events).toEqual([{ type: "status", status: "buffering" }]);
});

test("the end of an interruption resumes from JavaScript on iOS, and natively on Android", () => {
    emitNativeEvent("remote-duck", { paused: false });
    expect(events).toEqual(Platform.OS === "ios" ? [{ type: "remote", command: "play" }] : []);
});

test("the end of an interruption does not resume an episode that the user paused", async () => {
    await player.pause();
    emitNativeEvent("remote-duck", { paused: false });
    expect(events.filter((event) => event.type === "remote")).toEqual([]);
});

test("a file that fails before the load has returned rejects the load", async () => {
    const loadPromise = player.load({ ...LOAD_OPTIONS, uri: "file:///damaged.mp3" });
    while (device.state !== "loading") await Promise.resolve();
    device.setState("error", { code: "ios_track_unplayable", message: "The track could not be played" });
    await expect(loadPromise).rejects.toMatchObject({ code: "playback-unsupported" });
});
