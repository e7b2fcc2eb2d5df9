import { createAppError } from "../../utils/createAppError";
import { createEmitter } from "../../utils/createEmitter";
import { isActiveStatus, watchFields } from "./createPlaybackStore";
import { getMetadata } from "./getMetadata";

const STALL_TIMEOUT_MS = 30_000;

/**
 * Plays the store's episode on the player adapter. It keeps `status`, `error`, `positionSec` and `durationSec` in the
 * store, translated to the original timeline, and emits:
 * - `{ type: "loaded" }` when the source has changed
 * - `{ type: "progress", elapsedMs, skippedSec }`, where `skippedSec` is the silence that a processed file left out
 * - `{ type: "ended", skippedSec, isPlayRequested }`
 */
export const createTransport = ({
    adapters,
    library,
    connectivity,
    playbackStore: store,
    audioSources,
    silenceCache,
}) => {
    const { player, clock } = adapters;
    const { subscribe, emit } = createEmitter();
    // The source in the player. It is null during a load, when the player's events describe the previous one.
    let source = null;
    let pendingLoad = null;
    let sourceDurationSec = 0;
    let hasProgressed = false;
    let canRecover = true;
    // Unlike the status, this is not changed by the system, which can report a pause just before the end.
    let isPlayRequested = false;
    let lastProgressTime = 0;
    let lastPlayerSec = 0;
    let stallTimer;

    const getItem = () => library.items.get(store.getState().itemKey);

    const toPlayerSec = (positionSec, { timeline } = source) => timeline?.toOutputSec(positionSec) ?? positionSec;

    const toSourceSec = (playerSec) => source?.timeline?.toSourceSec(playerSec) ?? playerSec;

    /** Ignores the current source and any load in progress from now on. */
    const detach = () => {
        source = null;
        pendingLoad = null;
        sourceDurationSec = 0;
    };

    // A player that rejects these commands has no audio to stop.
    const stopOutput = () => player.pause().catch(() => {});

    const unload = () => {
        detach();
        return player.unload().catch(() => {});
    };

    const fail = (cause) => {
        detach();
        stopOutput();
        const isOffline = cause.code === "offline";
        const code = isOffline ? "playback-offline" : "playback-failed";
        const error = cause.isAppError && !isOffline ? cause : createAppError(code, cause.message, { cause });
        store.setState({ status: "error", error });
    };

    const runCommand = (commandPromise) => {
        const commandSource = source;
        return commandPromise.catch((error) => source === commandSource && fail(error));
    };

    const loadSource = async (getSource) => {
        detach();
        const load = (pendingLoad = {});
        try {
            const nextSource = await getSource();
            if (pendingLoad !== load) return;
            const { positionSec, speed, status } = store.getState();
            lastPlayerSec = toPlayerSec(positionSec, nextSource);
            await player.load({
                uri: nextSource.uri,
                headers: nextSource.stream?.headers ?? {},
                positionSec: lastPlayerSec,
                speed,
                shouldPlay: isActiveStatus(status),
                metadata: getMetadata(library, store.getState()),
            });
            if (pendingLoad !== load) return;
            pendingLoad = null;
            source = nextSource;
            hasProgressed = false;
            lastProgressTime = clock.getTime();
            // Commands that were given while the player was loading have changed only the store.
            const latestState = store.getState();
            if (latestState.positionSec !== positionSec) seekTo(latestState.positionSec);
            if (latestState.speed !== speed) runCommand(player.setSpeed(latestState.speed));
            runCommand(isActiveStatus(latestState.status) ? player.play() : player.pause());
            emit({ type: "loaded" });
        } catch (error) {
            if (pendingLoad === load) fail(error);
        }
    };

    /** Chooses the source again and loads it at the current position. */
    const reload = ({ keepsPrefixes = false } = {}) =>
        loadSource(() =>
            audioSources.getSource(getItem(), { thresholdDbfs: store.getState().thresholdDbfs, keepsPrefixes }),
        );

    const play = async () => {
        if (isActiveStatus(store.getState().status)) return;
        canRecover = true;
        isPlayRequested = true;
        lastProgressTime = clock.getTime();
        store.setState({ status: "buffering", error: null });
        if (source) await runCommand(player.play());
        else if (!pendingLoad) await reload();
    };

    const pause = async () => {
        isPlayRequested = false;
        if (isActiveStatus(store.getState().status)) store.setState({ status: "paused" });
        await stopOutput();
    };

    const seekTo = async (positionSec) => {
        store.setState({ positionSec });
        if (!source) return;
        lastPlayerSec = toPlayerSec(positionSec);
        await runCommand(player.seekTo(lastPlayerSec));
    };

    /** Continues the same episode from `nextSource`, `rewindSec` before the current position in its timeline. */
    const switchSource = (nextSource, rewindSec) => {
        const playerSec = Math.max(0, toPlayerSec(store.getState().positionSec, nextSource) - rewindSec);
        detach();
        store.setState({ positionSec: nextSource.timeline.toSourceSec(playerSec) });
        return loadSource(() => nextSource);
    };

    /** Moves the position to `playerSec`, and returns the length of the cuts that were passed on the way. */
    const advancePosition = (playerSec, changes) => {
        const getRemovedSec = (seconds) => toSourceSec(seconds) - seconds;
        const skippedSec = Math.max(0, getRemovedSec(playerSec) - getRemovedSec(lastPlayerSec));
        lastPlayerSec = playerSec;
        store.setState({ positionSec: toSourceSec(playerSec), ...changes });
        return skippedSec;
    };

    const handleProgress = (event) => {
        // iOS also reports progress after a seek while paused.
        if (!isActiveStatus(store.getState().status)) return;
        sourceDurationSec = source.timeline?.sourceDurationSec ?? event.durationSec;
        hasProgressed ||= event.positionSec > lastPlayerSec;
        const elapsedMs = Math.max(0, clock.getTime() - lastProgressTime);
        lastProgressTime = clock.getTime();
        const durationSec = sourceDurationSec || store.getState().durationSec;
        const skippedSec = advancePosition(event.positionSec, { durationSec, status: "playing" });
        emit({ type: "progress", elapsedMs, skippedSec });
    };

    const handleStatus = ({ status }) => {
        if (status === "playing" && store.getState().status !== "playing") lastProgressTime = clock.getTime();
        store.setState({ status });
    };

    const handleEnded = () => {
        const skippedSec = source.timeline ? advancePosition(source.timeline.outputDurationSec) : 0;
        emit({ type: "ended", skippedSec, isPlayRequested });
    };

    /** Loads again at most once per play command, and only when another source can be expected to work. */
    const handleError = async ({ error }) => {
        const { stream, timeline, thresholdDbfs } = source;
        if (stream && !connectivity.isOnline()) return fail(createAppError("offline", error.message));
        // A resolved URL that has played before may be signed and have expired since.
        const hasAlternative = timeline || (stream && (stream.isPrefixRemoved || hasProgressed));
        if (!canRecover || !hasAlternative) return fail(error);
        canRecover = false;
        if (!timeline) return reload({ keepsPrefixes: !hasProgressed });
        const item = getItem();
        return loadSource(async () => {
            await silenceCache.discardSource(item, thresholdDbfs);
            return { ...(await audioSources.getSource(item, { thresholdDbfs: null })), isFallback: true };
        });
    };

    const eventHandlers = { progress: handleProgress, status: handleStatus, ended: handleEnded, error: handleError };
    player.subscribe((event) => source && eventHandlers[event.type]?.(event));

    watchFields(store, ["speed"], ({ speed }) => source && runCommand(player.setSpeed(speed)));

    connectivity.subscribeToReconnect(() => {
        if (store.getState().error?.code === "playback-offline") store.setState({ status: "paused", error: null });
    });

    // A stalled player emits nothing, so this is the one timer in playback. The HTTP client has its own timeout.
    const restartStallTimer = () => {
        clearTimeout(stallTimer);
        if (store.getState().status !== "buffering" || !source) return;
        stallTimer = setTimeout(() => {
            const code = connectivity.isOnline() ? "playback-stalled" : "offline";
            if (source) fail(createAppError(code, `No audio for ${STALL_TIMEOUT_MS} ms`));
        }, STALL_TIMEOUT_MS);
    };
    watchFields(store, ["status"], restartStallTimer);
    subscribe(({ type }) => type === "loaded" && restartStallTimer());

    return {
        subscribe,
        play,
        pause,
        seekTo,
        reload,
        switchSource,
        detach,
        stopOutput,
        unload,
        fail,
        toSourceSec,
        getSource: () => source,
        /** The duration that the player has measured, or 0. The store has the feed's until then. */
        getMeasuredDurationSec: () => sourceDurationSec,
    };
};
