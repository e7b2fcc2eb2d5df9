import { findPartitionIndex } from "../../../utils/findPartitionIndex";

/** Returns the last of `cuts` whose `field` is at most `seconds`, or undefined. `cuts` ascend in `field`. */
const findLastCut = (cuts, field, seconds) => cuts[findPartitionIndex(cuts, (cut) => cut[field] <= seconds) - 1];

/** Maps positions between an episode and its file without silence, given the cut list of the silence core. */
export const createTimeline = ({ sourceDurationSec, outputDurationSec, cuts: sourceCuts }) => {
    let removedSec = 0;
    const cuts = sourceCuts.map(({ startSec, lengthSec }) => {
        const outputSec = startSec - removedSec;
        removedSec += lengthSec;
        return { startSec, outputSec, removedSec };
    });

    /** A position inside a cut maps to the point where the cut was made. */
    const toOutputSec = (sourceSec) => {
        const cut = findLastCut(cuts, "startSec", sourceSec);
        return Math.min(outputDurationSec, cut ? Math.max(cut.outputSec, sourceSec - cut.removedSec) : sourceSec);
    };

    const toSourceSec = (outputSec) => outputSec + (findLastCut(cuts, "outputSec", outputSec)?.removedSec ?? 0);

    const getSilenceAheadSec = (sourceSec) => Math.max(0, removedSec - (sourceSec - toOutputSec(sourceSec)));

    return { sourceDurationSec, outputDurationSec, toOutputSec, toSourceSec, getSilenceAheadSec };
};
