import { createEmitter } from "../../src/utils/createEmitter";

export const FAKE_START_TIME = Date.UTC(2027, 0, 10, 12);

export const createFakeNetwork = () => {
    const { subscribe, emit } = createEmitter();
    let state = { isOnline: true, isMetered: false };
    return {
        subscribe,
        getState: async () => state,
        setState: (changes) => {
            state = { ...state, ...changes };
            emit(state);
        },
    };
};

export const createFakeAppState = () => {
    const { subscribe, emit } = createEmitter();
    return { subscribe, setState: emit };
};

/** A clock that moves only when a test moves it. */
export const createFakeClock = (initialTimeMs = FAKE_START_TIME) => {
    let timeMs = initialTimeMs;
    return {
        getTime: () => timeMs,
        setTime: (nextTimeMs) => {
            timeMs = nextTimeMs;
        },
        advanceTime: (durationMs) => {
            timeMs += durationMs;
        },
    };
};
