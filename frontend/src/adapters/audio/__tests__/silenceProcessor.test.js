import { Platform } from "react-native";

import { silenceRemovalModule } from "../../../../modules/silence-removal";
import { silenceProcessor } from "../silenceProcessor";

jest.mock("../../../../modules/silence-removal", () => ({
    silenceRemovalModule: {
        setThreshold: jest.fn(),
        getPlayedSilenceSec: jest.fn(),
        processFile: jest.fn(),
        cancelProcessing: jest.fn(),
    },
}));

const JOB = {
    jobId: "job-1",
    sourceUri: "file:///source.mp3",
    outputUri: "file:///output.m4a",
    cutListUri: "file:///cuts.json",
    thresholdDbfs: -40,
};

test("Android removes silence in the stream, and iOS through files", () => {
    expect(silenceProcessor.mode).toBe(Platform.OS === "android" ? "stream" : "file");
});

// The native module has different functions on each platform, so each Jest project defines its own tests.
if (Platform.OS === "android") {
    test.each([-40, null])("the threshold %s reaches the native module", (thresholdDbfs) => {
        silenceProcessor.setThreshold(thresholdDbfs);
        expect(silenceRemovalModule.setThreshold).toHaveBeenLastCalledWith(thresholdDbfs);
    });

    test("the played silence is returned synchronously", () => {
        silenceRemovalModule.getPlayedSilenceSec.mockReturnValue(4.85);
        expect(silenceProcessor.getPlayedSilenceSec()).toBe(4.85);
    });
} else {
    test("a job and its cancellation reach the native module", async () => {
        await silenceProcessor.processFile(JOB);
        silenceProcessor.cancelProcessing(JOB.jobId);
        expect(silenceRemovalModule.processFile).toHaveBeenLastCalledWith(JOB);
        expect(silenceRemovalModule.cancelProcessing).toHaveBeenLastCalledWith(JOB.jobId);
    });

    test.each([
        ["ERR_SILENCE_CANCELLED", "cancelled"],
        ["ERR_SILENCE_DECODE", "silence-decode"],
        ["ERR_SILENCE_WRITE", "silence-write"],
        [undefined, "silence-write"],
    ])("the native error code %s becomes %s", async (nativeCode, code) => {
        const cause = Object.assign(new Error("The job failed"), { code: nativeCode });
        silenceRemovalModule.processFile.mockRejectedValueOnce(cause);
        await expect(silenceProcessor.processFile(JOB)).rejects.toMatchObject({ code, cause, isAppError: true });
    });
}
