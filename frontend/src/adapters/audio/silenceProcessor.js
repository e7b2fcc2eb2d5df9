import { Platform } from "react-native";

import { silenceRemovalModule } from "../../../modules/silence-removal";
import { createAppError } from "../../utils/createAppError";

const ERROR_CODES = { ERR_SILENCE_CANCELLED: "cancelled", ERR_SILENCE_DECODE: "silence-decode" };

const streamProcessor = {
    mode: "stream",
    setThreshold: (thresholdDbfs) => silenceRemovalModule.setThreshold(thresholdDbfs),
    getPlayedSilenceSec: () => silenceRemovalModule.getPlayedSilenceSec(),
};

const fileProcessor = {
    mode: "file",
    processFile: async (job) => {
        try {
            await silenceRemovalModule.processFile(job);
        } catch (cause) {
            throw createAppError(ERROR_CODES[cause.code] ?? "silence-write", cause.message, { cause });
        }
    },
    cancelProcessing: (jobId) => silenceRemovalModule.cancelProcessing(jobId),
};

export const silenceProcessor = Platform.OS === "android" ? streamProcessor : fileProcessor;
