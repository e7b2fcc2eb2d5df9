import { createAppError } from "../../../src/utils/createAppError";
import { flushPromises, readAudioText, writeFileText } from "./fakeAudio";
import { findResumeData } from "./findResumeData";

const TOTAL_BYTES = 1000;

/** Transfers finish at once, or after `holdTransfers` when the test calls `finish` on an entry of `transfers`. */
export const createFakeDownloader = (adapters) => {
    const transfers = [];
    let isHoldingTransfers = false;

    const waitForRelease = ({ signal, onProgress, ...request }) =>
        new Promise((resolve, reject) => {
            let resumeData = request.resumeData ?? null;
            const transfer = {
                ...request,
                signal,
                reportProgress: async (fraction, totalBytes = TOTAL_BYTES) => {
                    resumeData = String(fraction * totalBytes);
                    adapters.clock.advanceTime(1000);
                    await writeFileText(adapters, request.uri, "partial");
                    onProgress({ byteCount: fraction * totalBytes, totalBytes });
                    await flushPromises();
                },
                finish: () => (resolve(), flushPromises()),
                fail: (code = "download-interrupted") => {
                    reject(createAppError(code, "The fake transfer stopped", { resumeData }));
                    return flushPromises();
                },
            };
            transfers.push(transfer);
            signal.addEventListener("abort", () => transfer.fail("cancelled"));
            if (signal.aborted) transfer.fail("cancelled");
            else if (!isHoldingTransfers) resolve();
        });

    const downloadFile = async (request) => {
        await waitForRelease(request);
        const text = await readAudioText(adapters, request.url, request.headers);
        if (text === null) throw createAppError("download-interrupted", `${request.url} did not answer`);
        await writeFileText(adapters, request.uri, text).catch((cause) => {
            throw createAppError("disk-full", cause.message);
        });
    };

    return {
        downloadFile,
        findResumeData: (uri) => findResumeData(adapters, uri),
        transfers,
        holdTransfers: () => {
            isHoldingTransfers = true;
        },
    };
};
