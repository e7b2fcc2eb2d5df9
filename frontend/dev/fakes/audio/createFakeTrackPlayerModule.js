const CAPABILITY_NAMES = ["PLAY", "PAUSE", "SEEK_TO", "SKIP_TO_NEXT", "JUMP_FORWARD", "JUMP_BACKWARD"];

/**
 * The native module of react-native-track-player, with the events that its Kotlin and Swift sources emit.
 * `emitEvent(name, payload)` delivers one to JavaScript. Tests read and drive it through `device`.
 */
export const createFakeTrackPlayerModule = (emitEvent) => {
    const device = {};

    const resetDevice = () =>
        Object.assign(device, {
            setupOptions: null,
            options: null,
            track: null,
            metadata: null,
            state: "none",
            playWhenReady: false,
            position: 0,
            rate: 1,
            hasWakeLock: false,
        });

    const setState = (state, error) => {
        Object.assign(device, { state, error });
        emitEvent("playback-state", { state, error });
    };

    const setPlayWhenReady = (playWhenReady) => {
        if (playWhenReady === device.playWhenReady) return;
        device.playWhenReady = playWhenReady;
        emitEvent("playback-play-when-ready-changed", { playWhenReady });
        if (device.state === "playing" || device.state === "paused") setState(playWhenReady ? "playing" : "paused");
    };

    const createError = (code) => Object.assign(new Error(code), { code });

    const requireSetup =
        (runCommand) =>
        async (...args) => {
            if (!device.setupOptions) throw createError("player_not_initialized");
            return runCommand(...args);
        };

    const setField = (name) => requireSetup((value) => void (device[name] = value));

    /** Finishes loading, then plays one second of an episode that is `duration` seconds long. */
    const playOneSecond = (duration) => {
        if (device.state === "loading") setState(device.playWhenReady ? "playing" : "paused");
        if (device.state !== "playing") return;
        device.position = Math.min(duration, device.position + device.rate);
        if (device.position === duration) setState("ended");
        else
            emitEvent("playback-progress-updated", {
                position: device.position,
                duration,
                buffered: duration,
                track: 0,
            });
    };

    Object.assign(resetDevice(), { reset: resetDevice, setState, setPlayWhenReady, playOneSecond });

    return {
        device,
        getConstants: () => ({
            ...Object.fromEntries(CAPABILITY_NAMES.map((name) => [`CAPABILITY_${name}`, name])),
            PITCH_ALGORITHM_VOICE: "voice",
        }),
        addListener: () => {},
        removeListeners: () => {},
        setupPlayer: async (options) => {
            if (device.setupOptions) throw createError("player_already_initialized");
            device.setupOptions = options;
        },
        updateOptions: setField("options"),
        updateNowPlayingMetadata: setField("metadata"),
        seekTo: setField("position"),
        setRate: setField("rate"),
        load: requireSetup((track) => {
            Object.assign(device, { track, position: 0 });
            setState("loading");
        }),
        play: requireSetup(() => setPlayWhenReady(true)),
        pause: requireSetup(() => setPlayWhenReady(false)),
        acquireWakeLock: requireSetup(() => void (device.hasWakeLock = true)),
        getPlaybackState: requireSetup(() => ({ state: device.state, error: device.error })),
        reset: requireSetup(() => {
            device.track = null;
            setState("none");
            setPlayWhenReady(false);
        }),
    };
};
