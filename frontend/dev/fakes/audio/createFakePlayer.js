import { createAppError } from "../../../src/utils/createAppError";
import { createEmitter } from "../../../src/utils/createEmitter";
import { flushPromises, parseAudio, readAudioText } from "./fakeAudio";

const INITIAL_STATE = { uri: null, headers: {}, positionSec: 0, isPlaying: false, speed: 1, metadata: null };

/** A player that moves only in `advanceTime`. `streamProcessor`, if given, removes silence as on Android. */
export const createFakePlayer = (adapters, streamProcessor) => {
    const { subscribe, emit } = createEmitter();
    const loads = [];
    let state = INITIAL_STATE;
    let audio = null;
    let isBuffering = false;

    const updateState = (changes) => {
        state = { ...state, ...changes };
    };

    const emitStatus = () => {
        const activeStatus = isBuffering ? "buffering" : "playing";
        if (audio) emit({ type: "status", status: state.isPlaying ? activeStatus : "paused" });
    };

    const setPlaying = async (isPlaying) => {
        updateState({ isPlaying });
        await Promise.resolve();
        emitStatus();
    };

    const failPlayback = (code = "playback-failed") => {
        audio = null;
        emit({ type: "error", error: createAppError(code, "The fake player failed") });
        return flushPromises();
    };

    const load = async ({ uri, headers, positionSec, speed, shouldPlay, metadata }) => {
        const text = await readAudioText(adapters, uri, headers);
        audio = parseAudio(text);
        state = { uri, headers, positionSec, speed, metadata, isPlaying: shouldPlay };
        loads.push(state);
        // Like a real player, it finds a bad file only after the load call has returned.
        if (!audio) flushPromises(20).then(() => failPlayback(text === null ? undefined : "playback-unsupported"));
    };

    const endPlayback = () => {
        audio = null;
        emit({ type: "ended" });
        return flushPromises();
    };

    const playOneSecond = () => {
        const { durationSec, cuts } = audio;
        const targetSec =
            streamProcessor?.skipCuts(cuts, state.positionSec, state.speed) ?? state.positionSec + state.speed;
        updateState({ positionSec: Math.min(targetSec, durationSec) });
        if (targetSec >= durationSec) endPlayback();
        else emit({ type: "progress", positionSec: targetSec, durationSec });
    };

    return {
        subscribe,
        load,
        play: () => setPlaying(true),
        pause: () => setPlaying(false),
        seekTo: async (positionSec) => updateState({ positionSec }),
        setSpeed: async (speed) => updateState({ speed }),
        updateMetadata: async (metadata) => updateState({ metadata }),
        unload: async () => {
            audio = null;
            state = INITIAL_STATE;
        },

        /** The state at each `load` call. */
        loads,
        getState: () => state,
        /** Advances the fake clock and the playback by `seconds` of real time, with one event a second. */
        advanceTime: async (seconds) => {
            await flushPromises();
            for (let second = 0; second < seconds; second++) {
                adapters.clock.advanceTime(1000);
                if (audio && state.isPlaying && !isBuffering) playOneSecond();
                await flushPromises();
            }
        },
        setBuffering: (nextIsBuffering) => {
            isBuffering = nextIsBuffering;
            emitStatus();
        },
        /** Pauses as the system does for a call or unplugged headphones. */
        interruptPlayback: () => setPlaying(false).then(() => flushPromises()),
        endPlayback,
        failPlayback,
        sendRemote: (event) => {
            emit({ type: "remote", ...event });
            return flushPromises();
        },
    };
};
