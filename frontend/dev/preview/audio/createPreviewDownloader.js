import { fromBase64 } from "@exodus/bytes/base64.js";

import { createAppError } from "../../../src/utils/createAppError";
import { findResumeData } from "../../fakes/audio/findResumeData";
import { locateFile } from "../../fakes/audio/locateFile";

/** The `downloader` adapter on `fetch`. It collects the file in memory, and stores the part it has when it stops. */
export const createPreviewDownloader = (adapters) => ({
    findResumeData: (uri) => findResumeData(adapters, uri),
    downloadFile: async ({ url, headers, uri, resumeData, signal, onProgress }) => {
        const { storage, path } = locateFile(adapters, uri);
        const storedPart = resumeData ? await storage.readBase64(path) : null;
        let chunks = storedPart ? [fromBase64(storedPart)] : [];
        let byteCount = chunks[0]?.length ?? 0;

        const storeChunks = async () => {
            const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
            await storage.writeBytes(path, bytes).catch((cause) => {
                throw createAppError("disk-full", cause.message, { cause });
            });
        };

        try {
            const rangeHeaders = byteCount > 0 ? { Range: `bytes=${byteCount}-` } : {};
            const response = await adapters.fetch(url, { headers: { ...headers, ...rangeHeaders }, signal });
            if (!response.ok) throw new Error(`Response status is ${response.status}`);
            if (response.status !== 206) [chunks, byteCount] = [[], 0];
            const contentLength = Number(response.headers.get("content-length"));
            const totalBytes = contentLength > 0 ? byteCount + contentLength : null;
            const reader = response.body.getReader();
            for (let result = await reader.read(); !result.done; result = await reader.read()) {
                chunks.push(result.value);
                byteCount += result.value.length;
                onProgress({ byteCount, totalBytes });
            }
            if (byteCount < totalBytes) throw new Error(`Received ${byteCount} of ${totalBytes} bytes`);
        } catch (cause) {
            await storeChunks();
            const code = signal.aborted ? "cancelled" : "download-interrupted";
            throw createAppError(code, cause.message, { cause, resumeData: byteCount > 0 ? String(byteCount) : null });
        }
        await storeChunks();
    },
});
