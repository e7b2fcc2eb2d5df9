import { createStore } from "zustand/vanilla";
import { hasChangedFields } from "../../utils/recordFields";

/** Creates the state that the listening services share. Times are seconds in the episode's original timeline. */
export const createPlaybackStore = () =>
    createStore(() => ({
        itemKey: null,
        // "idle" (no episode), "paused", "buffering", "playing" or "error"
        status: "idle",
        error: null,
        positionSec: 0,
        // 0 while unknown.
        durationSec: 0,
        remainingSec: null,
        speed: 1,
        silenceRemoval: false,
        // Null while silence removal is off.
        thresholdDbfs: null,
        // "off", "preparing", "active" or "failed"
        silenceStatus: "off",
        silenceError: null,
        silenceAheadSec: 0,
        timeSavedSec: 0,
        // null, { remainingSec } or { isEndOfEpisode: true }
        sleepTimer: null,
        chapters: [],
        chapterIndex: -1,
        chaptersError: null,
    }));

/** True for the statuses in which the user has asked for playback. */
export const isActiveStatus = (status) => status === "playing" || status === "buffering";

/** Calls `listener(state)` whenever one of `fieldNames` changes in `store`. */
export const watchFields = (store, fieldNames, listener) =>
    store.subscribe((state, previousState) => {
        // An earlier listener may have changed the store again, so `state` can be out of date.
        if (hasChangedFields(previousState, state, fieldNames)) listener(store.getState());
    });
