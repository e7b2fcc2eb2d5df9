import pLimit from "p-limit";
import { Platform } from "react-native";
import TrackPlayer, {
    AndroidAudioContentType,
    AppKilledPlaybackBehavior,
    Capability,
    Event,
    IOSCategory,
    IOSCategoryMode,
    PitchAlgorithm,
    State,
} from "react-native-track-player";

import { SKIP_BACK_SEC, SKIP_FORWARD_SEC } from "../../constants/playback";
import { createAppError } from "../../utils/createAppError";
import { createEmitter } from "../../utils/createEmitter";
import { prepareNativeRequest } from "./prepareNativeRequest";

// iOS measures this in media time, so it gives one event a second at half speed.
const PROGRESS_INTERVAL_SEC = 0.5;
const WAKE_MODE_NETWORK = 2;
const MAX_STALE_EVENT_COUNT = 4;
const SEEK_TOLERANCE_SEC = 5;
const UNSUPPORTED_CODE_PATTERN = /^android-(parsing|decod)|^ios_track_unplayable$/;

const REMOTE_COMMANDS = {
    [Event.RemotePlay]: "play",
    [Event.RemotePause]: "pause",
    [Event.RemoteStop]: "pause",
    [Event.RemotePlayPause]: "toggle",
    [Event.RemoteJumpBackward]: "skipBack",
    [Event.RemoteJumpForward]: "skipForward",
    [Event.RemoteNext]: "next",
    // Android passes on a headset's or steering wheel's Previous key whatever the capabilities are.
    [Event.RemotePrevious]: "skipBack",
    // Android Auto's Play while no episode is loaded, as when the car has started the app.
    ...(Platform.OS === "android" && { [Event.PlaybackResume]: "play" }),
};

const setUpPlayer = async () => {
    await TrackPlayer.setupPlayer({
        // On iOS this option would also resume an episode that the user had paused before the interruption.
        autoHandleInterruptions: Platform.OS === "android",
        androidAudioContentType: AndroidAudioContentType.Speech,
        androidWakeMode: WAKE_MODE_NETWORK,
        iosCategory: IOSCategory.Playback,
        iosCategoryMode: IOSCategoryMode.SpokenAudio,
    }).catch((error) => {
        // The native player outlives a JavaScript reload.
        if (error.code !== "player_already_initialized") throw error;
    });
    await TrackPlayer.updateOptions({
        capabilities: [
            Capability.Play,
            Capability.Pause,
            Capability.SeekTo,
            Capability.JumpBackward,
            Capability.JumpForward,
            Capability.SkipToNext,
        ],
        backwardJumpInterval: SKIP_BACK_SEC,
        forwardJumpInterval: SKIP_FORWARD_SEC,
        progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
        android: {
            appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
            alwaysPauseOnInterruption: true,
        },
    });
};

const toTrackMetadata = ({ title, artist, album, durationSec, elapsedSec, artworkUri }) => ({
    title,
    artist,
    album,
    ...(durationSec > 0 && { duration: durationSec }),
    ...(elapsedSec >= 0 && { elapsedTime: elapsedSec }),
    // Android crashes on an empty artwork string.
    ...(artworkUri && { artwork: artworkUri }),
});

const createPlayerError = ({ code, message } = {}) =>
    createAppError(
        UNSUPPORTED_CODE_PATTERN.test(code) ? "playback-unsupported" : "playback-failed",
        `${code}: ${message}`,
    );

const getStatus = (state, playWhenReady) => {
    if (!playWhenReady || state === State.Paused) return "paused";
    return state === State.Playing || state === State.Ready ? "playing" : "buffering";
};

/** The `player` adapter on react-native-track-player, whose own queue holds only the current episode. */
export const createTrackPlayer = () => {
    const { subscribe, emit } = createEmitter();
    const runExclusively = pLimit(1);
    let isSetUp = false;
    let isLoaded = false;
    let isPlayRequested = false;
    let nativeState = State.None;
    let playWhenReady = false;
    let lastStatus = null;
    let pendingSeek = null;

    const runAfterSetUp = (runCommand) => runExclusively(() => (isSetUp ? runCommand() : undefined));

    const emitStatus = () => {
        const status = getStatus(nativeState, playWhenReady);
        if (!isLoaded || status === lastStatus || nativeState === State.Ended || nativeState === State.Error) return;
        lastStatus = status;
        emit({ type: "status", status });
    };

    const setPlayWhenReady = (shouldPlay) => {
        isPlayRequested = shouldPlay;
        lastStatus = null;
        return runAfterSetUp(() => (shouldPlay ? TrackPlayer.play() : TrackPlayer.pause()));
    };

    /** Events that were already on their way, and iOS while it loads, report the position from before a seek. */
    const isStalePosition = (positionSec) => {
        if (!pendingSeek) return false;
        const isFar = Math.abs(positionSec - pendingSeek.positionSec) > SEEK_TOLERANCE_SEC;
        // The count limits the wait, because removed silence can carry the position far past the target.
        if (isFar && ++pendingSeek.staleEventCount <= MAX_STALE_EVENT_COUNT) return true;
        pendingSeek = null;
        return false;
    };

    const handleEnd = () => {
        // Android's player releases its wake lock at the end, before the next episode's URL has been resolved.
        // This lock is patched to expire after 60 s.
        if (Platform.OS === "android") TrackPlayer.acquireWakeLock();
        emit({ type: "ended" });
    };

    TrackPlayer.addEventListener(Event.PlaybackState, ({ state, error }) => {
        nativeState = state;
        if (isLoaded && state === State.Ended) handleEnd();
        else if (isLoaded && state === State.Error) emit({ type: "error", error: createPlayerError(error) });
        else emitStatus();
    });
    TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, (event) => {
        ({ playWhenReady } = event);
        // After a play command the state is still "paused"; its change follows.
        if (!playWhenReady || nativeState !== State.Paused) emitStatus();
    });
    TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position, duration }) => {
        if (!isLoaded || getStatus(nativeState, playWhenReady) !== "playing" || isStalePosition(position)) return;
        emit({ type: "progress", positionSec: position, durationSec: duration > 0 ? duration : 0 });
    });
    TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused }) => {
        if (Platform.OS === "ios" && !paused && isPlayRequested) emit({ type: "remote", command: "play" });
    });
    TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
        emit({ type: "remote", command: "seek", positionSec: position }),
    );
    for (const [event, command] of Object.entries(REMOTE_COMMANDS)) {
        TrackPlayer.addEventListener(event, () => emit({ type: "remote", command }));
    }

    const load = ({
        uri,
        headers: { "User-Agent": userAgent, ...headers },
        positionSec,
        speed,
        shouldPlay,
        metadata,
    }) =>
        runExclusively(async () => {
            // Android refuses to start the service from the background, so set-up waits for the first episode.
            if (!isSetUp) await setUpPlayer();
            isSetUp = true;
            isLoaded = false;
            isPlayRequested = shouldPlay;
            lastStatus = null;
            nativeState = State.Loading;
            if (!shouldPlay) await TrackPlayer.pause();
            const request = prepareNativeRequest(uri, headers);
            await TrackPlayer.load({
                url: request.url,
                ...(userAgent && { userAgent, headers: request.headers }),
                pitchAlgorithm: PitchAlgorithm.Voice,
                ...toTrackMetadata(metadata),
            });
            pendingSeek = { positionSec, staleEventCount: 0 };
            await TrackPlayer.seekTo(positionSec);
            await TrackPlayer.setRate(speed);
            if (shouldPlay) await TrackPlayer.play();
            playWhenReady = shouldPlay;
            // A local file can fail before these calls return, while events are still ignored.
            const { state, error } = await TrackPlayer.getPlaybackState();
            if (state === State.Error && nativeState === State.Error) throw createPlayerError(error);
            isLoaded = true;
        });

    return {
        subscribe,
        load,
        play: () => setPlayWhenReady(true),
        pause: () => setPlayWhenReady(false),
        seekTo: (positionSec) => {
            pendingSeek = { positionSec, staleEventCount: 0 };
            return runAfterSetUp(() => TrackPlayer.seekTo(positionSec));
        },
        setSpeed: (speed) => runAfterSetUp(() => TrackPlayer.setRate(speed)),
        updateMetadata: (metadata) =>
            runAfterSetUp(() => TrackPlayer.updateNowPlayingMetadata(toTrackMetadata(metadata))),
        unload: () =>
            runAfterSetUp(() => {
                isLoaded = false;
                isPlayRequested = false;
                return TrackPlayer.reset();
            }),
    };
};
