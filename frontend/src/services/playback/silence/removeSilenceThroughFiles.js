import { createAppError } from "../../../utils/createAppError";
import { watchFields } from "../createPlaybackStore";

const SWITCH_REWIND_SEC = 2;
const MAX_DURATION_DIFFERENCE_SEC = 1;

/** Silence removal on iOS and in the preview: the original plays until a processed file can replace it. */
export const removeSilenceThroughFiles = (services) => {
    const { library, connectivity, downloads, queue, playbackSettings, silenceCache, transport } = services;
    const { playbackStore: store } = services;
    // The one preparation that is running or has settled: { itemKey, thresholdDbfs, controller, source, error }.
    let job = null;

    const setStatus = (silenceStatus, silenceError = null) => store.setState({ silenceStatus, silenceError });

    const cancelJob = () => {
        job?.controller.abort();
        job = null;
    };

    const isJobFor = (itemKey, thresholdDbfs) => job?.itemKey === itemKey && job.thresholdDbfs === thresholdDbfs;

    const ensureJob = (item, thresholdDbfs, stream) => {
        if (isJobFor(item.key, thresholdDbfs)) return;
        cancelJob();
        const newJob = (job = { itemKey: item.key, thresholdDbfs, controller: new AbortController() });
        silenceCache
            .prepareSource({ item, thresholdDbfs, stream, signal: newJob.controller.signal })
            .then(
                (source) => Object.assign(newJob, { source }),
                (error) => Object.assign(newJob, { error }),
            )
            .then(() => job === newJob && updateState());
    };

    const prepareNextEpisode = () => {
        const [item] = queue.listItems();
        const { thresholdDbfs } = playbackSettings.getItemSettings(item);
        const canFetch = connectivity.isOnline() && !connectivity.isMetered();
        if (item && thresholdDbfs !== null && (canFetch || downloads.getFileUri(item.key)))
            ensureJob(item, thresholdDbfs);
        else cancelJob();
    };

    const switchWhenReady = () => {
        const measuredDurationSec = transport.getMeasuredDurationSec();
        if (job.error) return setStatus("failed", job.error);
        if (!job.source || measuredDurationSec === 0) return setStatus("preparing");
        const differenceSec = Math.abs(job.source.timeline.sourceDurationSec - measuredDurationSec);
        if (differenceSec <= MAX_DURATION_DIFFERENCE_SEC) return transport.switchSource(job.source, SWITCH_REWIND_SEC);
        // The host inserted different ads, so no position in the copy matches the one in the stream.
        job.error = createAppError("silence-mismatch", `Cached source and stream differ by ${differenceSec} s`);
        setStatus("failed", job.error);
    };

    const updateState = () => {
        const { itemKey, thresholdDbfs } = store.getState();
        const source = transport.getSource();
        if (!source) return;
        if (thresholdDbfs === (source.thresholdDbfs ?? null)) {
            setStatus(thresholdDbfs === null ? "off" : "active");
            prepareNextEpisode();
        } else if (thresholdDbfs === null) {
            setStatus("off");
            transport.reload();
        } else {
            ensureJob(library.items.get(itemKey), thresholdDbfs, source.stream);
            switchWhenReady();
        }
    };

    const updateSilenceAhead = ({ positionSec, silenceAheadSec: previousSec }) => {
        const silenceAheadSec = transport.getSource()?.timeline?.getSilenceAheadSec(positionSec) ?? 0;
        if (silenceAheadSec !== previousSec) store.setState({ silenceAheadSec });
    };

    const handleLoaded = () => {
        const { itemKey, thresholdDbfs } = store.getState();
        // The transport falls back to the original when a processed file fails. Processing it again would loop.
        if (transport.getSource().isFallback && thresholdDbfs !== null) {
            cancelJob();
            const error = createAppError("silence-write", "The processed file failed to play");
            job = { itemKey, thresholdDbfs, controller: new AbortController(), error };
        }
        updateSilenceAhead(store.getState());
        updateState();
    };

    transport.subscribe(({ type, skippedSec }) => {
        if (skippedSec > 0) store.setState(({ timeSavedSec }) => ({ timeSavedSec: timeSavedSec + skippedSec }));
        if (type === "loaded") handleLoaded();
        if (type === "progress" && store.getState().silenceStatus === "preparing") updateState();
    });

    watchFields(store, ["itemKey"], ({ itemKey, thresholdDbfs }) => {
        // A job that ran ahead for this episode continues. One that failed gets another attempt.
        if (!isJobFor(itemKey, thresholdDbfs) || job.error) cancelJob();
        setStatus("off");
    });
    watchFields(store, ["thresholdDbfs"], updateState);
    watchFields(store, ["positionSec"], updateSilenceAhead);
    library.queue.subscribe(updateState);
    connectivity.subscribeToReconnect(() => job?.error && cancelJob());
    connectivity.store.subscribe(updateState);
};
