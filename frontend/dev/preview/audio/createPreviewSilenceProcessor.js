import { fromBase64 } from "@exodus/bytes/base64.js";

import { createAppError } from "../../../src/utils/createAppError";
import { locateFile } from "../../fakes/audio/locateFile";
import { REMOVE_SILENCE_URL } from "./silenceProtocol.mjs";

const LINE_FEED = 0x0a;

/** The iOS `silenceProcessor` adapter, with the fixture server running the C++ core. It accepts only WAV files. */
export const createPreviewSilenceProcessor = (adapters) => {
    const controllersByJobId = new Map();

    const runJob = async ({ sourceUri, outputUri, cutListUri, thresholdDbfs }, signal) => {
        const [source, output, cutList] = [sourceUri, outputUri, cutListUri].map((uri) => locateFile(adapters, uri));
        const body = fromBase64(await source.storage.readBase64(source.path));
        const url = `${REMOVE_SILENCE_URL}?threshold=${thresholdDbfs}`;
        const response = await adapters.fetch(url, { method: "POST", body, signal });
        if (!response.ok) {
            throw createAppError(response.status === 422 ? "silence-decode" : "silence-write", await response.text());
        }
        const bytes = new Uint8Array(await response.arrayBuffer());
        const separatorIndex = bytes.indexOf(LINE_FEED);
        await output.storage.writeBytes(output.path, bytes.slice(separatorIndex + 1));
        await cutList.storage.writeBytes(cutList.path, bytes.slice(0, separatorIndex));
    };

    return {
        mode: "file",
        processFile: async (job) => {
            const controller = new AbortController();
            controllersByJobId.set(job.jobId, controller);
            try {
                await runJob(job, controller.signal);
            } catch (cause) {
                const code = controller.signal.aborted ? "cancelled" : "silence-write";
                throw cause.isAppError ? cause : createAppError(code, cause.message, { cause });
            } finally {
                controllersByJobId.delete(job.jobId);
            }
        },
        cancelProcessing: (jobId) => controllersByJobId.get(jobId)?.abort(),
    };
};
