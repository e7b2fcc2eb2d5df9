import { createAppError } from "../../../src/utils/createAppError";
import { flushPromises, parseAudio, readAudioText, serializeAudio, writeFileText } from "./fakeAudio";

/** Android's silence processor. The fake player calls `skipCuts`. */
export const createFakeStreamProcessor = () => {
    let thresholdDbfs = null;
    let playedSilenceSec = 0;
    return {
        mode: "stream",
        setThreshold: (nextThresholdDbfs) => {
            thresholdDbfs = nextThresholdDbfs;
        },
        getPlayedSilenceSec: () => playedSilenceSec,

        getThreshold: () => thresholdDbfs,
        /** Returns the source position after `audibleSec` of output from `positionSec`. */
        skipCuts: (cuts, positionSec, audibleSec) => {
            let targetSec = positionSec + audibleSec;
            for (const { startSec, lengthSec } of thresholdDbfs === null ? [] : cuts) {
                const removedSec = startSec + lengthSec - Math.max(startSec, positionSec);
                if (removedSec <= 0 || startSec > targetSec) continue;
                targetSec += removedSec;
                playedSilenceSec += removedSec;
            }
            return targetSec;
        },
    };
};

/** iOS's silence processor. Jobs finish at once, or after `holdJobs` when the test calls their `finish`. */
export const createFakeFileProcessor = (adapters) => {
    const jobs = [];
    let isHoldingJobs = false;

    const waitForRelease = (request) =>
        new Promise((resolve, reject) => {
            const job = {
                ...request,
                isCancelled: false,
                finish: () => (resolve(), flushPromises()),
                fail: (code) => (reject(createAppError(code, "The fake job failed")), flushPromises()),
            };
            jobs.push(job);
            if (!isHoldingJobs) resolve();
        });

    const processFile = async (request) => {
        await waitForRelease(request);
        const audio = parseAudio(await readAudioText(adapters, request.sourceUri));
        if (!audio) throw createAppError("silence-decode", `${request.sourceUri} is not audio`);
        const { durationSec: sourceDurationSec, cuts } = audio;
        const outputDurationSec = cuts.reduce((seconds, cut) => seconds - cut.lengthSec, sourceDurationSec);
        try {
            await writeFileText(adapters, request.outputUri, serializeAudio({ durationSec: outputDurationSec }));
            await writeFileText(
                adapters,
                request.cutListUri,
                JSON.stringify({ sourceDurationSec, outputDurationSec, cuts }),
            );
        } catch (cause) {
            throw createAppError("silence-write", cause.message);
        }
    };

    return {
        mode: "file",
        processFile,
        cancelProcessing: (jobId) => {
            const job = jobs.find((candidate) => candidate.jobId === jobId);
            job.isCancelled = true;
            job.fail("cancelled");
        },

        jobs,
        holdJobs: () => {
            isHoldingJobs = true;
        },
    };
};
