import { watchFields } from "../createPlaybackStore";

// Until this much has played, the estimate is scaled down, so that one early pause does not distort it.
const MIN_SAMPLE_SEC = 60;

/** Silence removal on Android: the player's audio processor cuts the stream and counts what it removed. */
export const removeSilenceInStream = ({ adapters: { silenceProcessor }, playbackStore: store, transport }) => {
    // The native counter runs from the start of the process, which a JavaScript reload survives.
    let lastCounterSec = silenceProcessor.getPlayedSilenceSec();
    let sample = { removedSec: 0, heardSec: 0 };

    const updateEstimate = ({ durationSec, positionSec }) => {
        const silenceRatio = sample.removedSec / Math.max(MIN_SAMPLE_SEC, sample.removedSec + sample.heardSec);
        store.setState({ silenceAheadSec: silenceRatio * Math.max(0, durationSec - positionSec) });
    };

    const countRemovedSilence = (elapsedMs = 0) => {
        const counterSec = silenceProcessor.getPlayedSilenceSec();
        const removedSec = counterSec - lastCounterSec;
        lastCounterSec = counterSec;
        const { speed, timeSavedSec, thresholdDbfs } = store.getState();
        if (removedSec > 0) store.setState({ timeSavedSec: timeSavedSec + removedSec });
        if (thresholdDbfs === null) return;
        sample = { removedSec: sample.removedSec + removedSec, heardSec: sample.heardSec + (elapsedMs / 1000) * speed };
        updateEstimate(store.getState());
    };

    transport.subscribe(({ type, elapsedMs }) => type !== "loaded" && countRemovedSilence(elapsedMs));

    watchFields(store, ["itemKey", "thresholdDbfs"], (state) => {
        countRemovedSilence();
        sample = { removedSec: 0, heardSec: 0 };
        silenceProcessor.setThreshold(state.thresholdDbfs);
        store.setState({ silenceStatus: state.thresholdDbfs === null ? "off" : "active", silenceAheadSec: 0 });
    });
    watchFields(store, ["positionSec"], (state) => sample.removedSec > 0 && updateEstimate(state));
};
