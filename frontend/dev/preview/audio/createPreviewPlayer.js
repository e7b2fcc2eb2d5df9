import { createAudioPlayer } from "expo-audio";

import { createAppError } from "../../../src/utils/createAppError";
import { createEmitter } from "../../../src/utils/createEmitter";

const UPDATE_INTERVAL_MS = 250;
// In a browser, expo-audio does not report buffering; its updates just stop.
const BUFFERING_DELAY_MS = 2000;
// The browser's MediaError codes for an undecodable and an unsupported file, and its wording for the latter.
const UNSUPPORTED_ERROR_PATTERN = /code [34]\b|no supported source/i;

/** The `player` adapter on expo-audio. Flows read `getState()` and call `sendRemote` in place of a lock screen. */
export const createPreviewPlayer = (adapters) => {
    const { subscribe, emit } = createEmitter();
    let audioPlayer = null;
    let subscription = null;
    let state = { uri: null, isPlaying: false, speed: 1, metadata: null };
    let bufferingTimer;

    const restartBufferingTimer = () => {
        clearTimeout(bufferingTimer);
        if (!state.isPlaying) return;
        bufferingTimer = setTimeout(() => emit({ type: "status", status: "buffering" }), BUFFERING_DELAY_MS);
    };

    const setPlaying = async (isPlaying) => {
        if (!audioPlayer || isPlaying === state.isPlaying) return;
        state = { ...state, isPlaying };
        restartBufferingTimer();
        if (isPlaying) return audioPlayer.play();
        audioPlayer.pause();
        emit({ type: "status", status: "paused" });
    };

    const unload = async () => {
        clearTimeout(bufferingTimer);
        subscription?.remove();
        audioPlayer?.remove();
        audioPlayer = null;
        state = { ...state, uri: null, isPlaying: false, metadata: null };
    };

    const handleStatus = ({ error, didJustFinish, playing, currentTime, duration }) => {
        if (error || didJustFinish) {
            unload();
            const code = UNSUPPORTED_ERROR_PATTERN.test(error) ? "playback-unsupported" : "playback-failed";
            emit(error ? { type: "error", error: createAppError(code, error) } : { type: "ended" });
        } else if (playing && state.isPlaying && duration > 0) {
            restartBufferingTimer();
            emit({ type: "status", status: "playing" });
            emit({ type: "progress", positionSec: currentTime, durationSec: duration });
        }
    };

    const setSpeed = async (speed) => {
        state = { ...state, speed };
        if (!audioPlayer) return;
        audioPlayer.shouldCorrectPitch = true;
        audioPlayer.setPlaybackRate(speed, "high");
    };

    // An audio element cannot send headers, so a password-protected episode is fetched whole.
    const getPlayableUri = async (uri, headers) =>
        headers.Authorization ? URL.createObjectURL(await (await adapters.fetch(uri, { headers })).blob()) : uri;

    const load = async ({ uri, headers, positionSec, speed, shouldPlay, metadata }) => {
        const playableUri = await getPlayableUri(uri, headers);
        unload();
        audioPlayer = createAudioPlayer({ uri: playableUri }, { updateInterval: UPDATE_INTERVAL_MS });
        subscription = audioPlayer.addListener("playbackStatusUpdate", handleStatus);
        state = { ...state, uri, metadata };
        await Promise.all([audioPlayer.seekTo(positionSec), setSpeed(speed), setPlaying(shouldPlay)]);
    };

    return {
        subscribe,
        load,
        unload,
        setSpeed,
        play: () => setPlaying(true),
        pause: () => setPlaying(false),
        seekTo: async (positionSec) => audioPlayer?.seekTo(positionSec),
        updateMetadata: async (metadata) => {
            state = { ...state, metadata };
        },

        getState: () => ({ ...state, positionSec: audioPlayer?.currentTime ?? 0 }),
        sendRemote: (event) => emit({ type: "remote", ...event }),
    };
};
