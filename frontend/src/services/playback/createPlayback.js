import { SKIP_BACK_SEC, SKIP_FORWARD_SEC } from "../../constants/playback";
import { createAppError } from "../../utils/createAppError";
import { isEpisode } from "../library/records";
import { isActiveStatus } from "./createPlaybackStore";
import { isPartlyPlayed } from "./isPartlyPlayed";

const END_WINDOW_SEC = 30;
const SHORT_EPISODE_SEC = 120;

const isInEndWindow = (positionSec, durationSec) =>
    durationSec >= SHORT_EPISODE_SEC && positionSec >= durationSec - END_WINDOW_SEC;

/** Decides which episode is current and when it counts as played. */
export const createPlayback = (services) => {
    const { library, lifecycle, settings, itemStates, queue, downloads } = services;
    const { playbackStore: store, playbackSettings, audioSources, transport, positions } = services;
    const { items } = library;
    // True once playback, as opposed to the user, has marked the current episode as played.
    let hasReachedEnd = false;
    let hasStarted = false;

    // Failed writes are reported by `library.statusStore`; playback continues.
    const ignoreWriteFailure = (writePromise) => writePromise.catch(() => {});

    const isCurrent = (itemKey) => itemKey === store.getState().itemKey;

    const markPlayed = (itemKey) => {
        items.update(itemKey, { playPositionSec: 0 }, "user");
        library.queue.remove(itemKey, "user");
        return itemStates.setRead([itemKey], true);
    };

    const getStartPositionSec = (item) => {
        if (isPartlyPlayed(item)) return item.playPositionSec;
        const introSkipSec = library.feeds.get(item.feedId)?.introSkipSec ?? 0;
        // The skip must not cover most of a trailer that is little longer than the intro.
        return item.durationSec > 0 && introSkipSec >= item.durationSec - END_WINDOW_SEC ? 0 : introSkipSec;
    };

    /** Makes `item` (or nothing) the current episode, paused and not yet loaded. */
    const setCurrentItem = (item, positionSec = item ? getStartPositionSec(item) : 0) => {
        const previousKey = store.getState().itemKey;
        positions.updateItem();
        transport.detach();
        positions.setBaseline(positionSec);
        store.setState({
            itemKey: item?.key ?? null,
            status: item ? "paused" : "idle",
            error: null,
            positionSec,
            durationSec: item?.durationSec ?? 0,
            ...playbackSettings.getItemSettings(item),
        });
        if (hasReachedEnd) ignoreWriteFailure(downloads.removeIfPlayed(previousKey));
        hasReachedEnd = false;
        hasStarted = false;
        positions.saveState();
    };

    const stop = () => {
        store.setState({ sleepTimer: null });
        setCurrentItem(undefined);
        return transport.unload();
    };

    /** If `itemKey` is the current episode, continues with `newItemKey`, the same episode in another feed. */
    const replaceEpisode = (itemKey, newItemKey) => {
        if (!isCurrent(itemKey)) return;
        const { positionSec, status } = store.getState();
        setCurrentItem(items.get(newItemKey), positionSec);
        if (isActiveStatus(status)) transport.play();
        else transport.unload();
    };

    const findPlayableItem = () => queue.listItems().find(audioSources.isPlayable);

    // Offline with nothing downloaded, the first entry is chosen so that the user sees why it does not play.
    const findNextItem = () => findPlayableItem() ?? queue.listItems()[0];

    const resume = async () => {
        if (store.getState().itemKey !== null) await transport.play();
    };

    const seekTo = async (targetSec) => {
        const { itemKey, status } = store.getState();
        if (itemKey === null || !Number.isFinite(targetSec)) return;
        const durationSec = transport.getMeasuredDurationSec();
        const positionSec = Math.max(0, Math.min(targetSec, durationSec || Infinity));
        if (hasReachedEnd && !isInEndWindow(positionSec, store.getState().durationSec)) {
            hasReachedEnd = false;
            ignoreWriteFailure(itemStates.setRead([itemKey], false));
        }
        const seekPromise = transport.seekTo(positionSec);
        if (!isActiveStatus(status)) positions.saveAll();
        await seekPromise;
    };

    /** Starts or resumes the episode `itemKey`, at `positionSec` if given. */
    const play = async (itemKey, { positionSec } = {}) => {
        const item = items.get(itemKey);
        if (!item || !isEpisode(item)) return;
        if (!isCurrent(itemKey)) {
            setCurrentItem(item);
            transport.stopOutput();
        }
        await Promise.all([seekTo(positionSec), resume()]);
    };

    const togglePlayback = (itemKey = store.getState().itemKey) =>
        isCurrent(itemKey) && isActiveStatus(store.getState().status) ? transport.pause() : play(itemKey);

    const skipToNext = async () => {
        const nextItem = findNextItem();
        if (nextItem) await play(nextItem.key);
    };

    /** Leaves the current episode for the next queue entry, which is only cued unless `shouldPlay` is set. */
    const advanceQueue = (shouldPlay) => {
        const nextItem = findNextItem();
        if (!nextItem) return stop();
        setCurrentItem(nextItem);
        // The previous episode continues until the next has loaded: iOS suspends a background app that is silent.
        return shouldPlay ? transport.play() : transport.unload();
    };

    const setPlayed = async (itemKey, isPlayed) => {
        if (!isPlayed) return itemStates.setRead([itemKey], false);
        const writePromise = markPlayed(itemKey);
        if (isCurrent(itemKey)) {
            transport.stopOutput();
            advanceQueue(isActiveStatus(store.getState().status));
        }
        await Promise.all([writePromise, downloads.removeIfPlayed(itemKey)]);
    };

    const markCurrentPlayed = () => {
        if (!hasReachedEnd) ignoreWriteFailure(markPlayed(store.getState().itemKey));
        hasReachedEnd = true;
    };

    // The queue entry and the played mark are kept until audio is heard, so that a dead URL loses neither.
    const handleFirstProgress = (itemKey) => {
        hasStarted = true;
        ignoreWriteFailure(Promise.all([queue.remove(itemKey), itemStates.setRead([itemKey], false)]));
    };

    const handleProgress = () => {
        const { itemKey, positionSec, sleepTimer, status } = store.getState();
        const isNearEnd = isInEndWindow(positionSec, transport.getMeasuredDurationSec());
        if (!hasStarted && !isNearEnd) handleFirstProgress(itemKey);
        if (!isNearEnd) return;
        markCurrentPlayed();
        const playsToEnd = settings.getSetting("playToEnd") || sleepTimer?.isEndOfEpisode;
        if (!playsToEnd && isActiveStatus(status) && findPlayableItem()) advanceQueue(true);
    };

    const handleEnded = ({ isPlayRequested }) => {
        const { positionSec, sleepTimer, silenceStatus } = store.getState();
        const missingSec = transport.getMeasuredDurationSec() - positionSec;
        // With silence removed in the stream, a silent ending of any length passes between two progress events.
        if (transport.getSource().stream && silenceStatus !== "active" && missingSec > END_WINDOW_SEC) {
            return transport.fail(createAppError("playback-truncated", `The stream ended ${missingSec} s early`));
        }
        markCurrentPlayed();
        if (sleepTimer?.isEndOfEpisode) store.setState({ sleepTimer: null });
        advanceQueue(isPlayRequested && !sleepTimer?.isEndOfEpisode);
    };

    transport.subscribe((event) => {
        if (event.type === "progress") handleProgress();
        if (event.type === "ended") handleEnded(event);
    });

    library.addRetentionRule((item) => isCurrent(item.key));

    library.feeds.subscribe(({ key, previous, next }) => {
        const isDeleted = previous?.isSubscribed && !next?.isSubscribed;
        if (isDeleted && items.get(store.getState().itemKey)?.feedId === key) stop();
    });

    items.subscribe(({ key, previous, next, origin }) => {
        if (!isCurrent(key)) return;
        if (!next) return stop();
        if (origin !== "sync" || next.playPositionSec === previous.playPositionSec) return;
        if (isActiveStatus(store.getState().status)) return;
        // An episode that is not playing continues where another device left it.
        hasReachedEnd = false;
        hasStarted = false;
        positions.setBaseline(next.playPositionSec);
        transport.seekTo(next.playPositionSec);
        positions.saveState();
    });

    downloads.table.subscribe(({ key, next, origin }) => {
        // Sync only moves a download to another item, and its file stays.
        if (!next && origin !== "sync" && isCurrent(key) && transport.getSource()?.isDownload) transport.reload();
    });

    const restoreState = () => {
        const { itemKey, positionSec, timeSavedSec = 0 } = positions.getSavedState() ?? {};
        const item = items.get(itemKey);
        store.setState({ timeSavedSec });
        if (!item || store.getState().itemKey !== null) return;
        setCurrentItem(item, positionSec);
        positions.setBaseline(item.playPositionSec);
        hasReachedEnd = item.read && isInEndWindow(positionSec, item.durationSec);
    };
    lifecycle.addParticipant({ start: restoreState });

    return {
        store,
        play,
        togglePlayback,
        resume,
        retry: resume,
        pause: transport.pause,
        stop,
        seekTo,
        skipBack: () => seekTo(store.getState().positionSec - SKIP_BACK_SEC),
        skipForward: () => seekTo(store.getState().positionSec + SKIP_FORWARD_SEC),
        skipToNext,
        setPlayed,
        replaceEpisode,
        setSpeed: playbackSettings.setSpeed,
        setSilenceRemoval: playbackSettings.setSilenceRemoval,
        setPodcastSettings: playbackSettings.setPodcastSettings,
        setSleepTimer: services.sleepTimer.setSleepTimer,
    };
};
