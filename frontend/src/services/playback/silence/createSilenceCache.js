import pLimit from "p-limit";

import { createAppError } from "../../../utils/createAppError";
import { getFingerprint } from "../../../utils/getFingerprint";
import { parseJson } from "../../feeds/parsing/parseJson";
import { createTimeline } from "./createTimeline";

const DIRECTORY = "silence";
// Entry names, most recently prepared first. The file storage has no modification times.
const INDEX_PATH = "silence-index.txt";
export const MAX_CACHE_BYTES = 500 * 1024 * 1024;

const getEntryName = (item, thresholdDbfs) => `${item.key}_${getFingerprint(item.enclosureUrl)}_${-thresholdDbfs}`;

const getAudioPath = (entryName) => `${DIRECTORY}/${entryName}.m4a`;

// The processor writes this file last, so an entry is complete only when it exists.
const getCutListPath = (entryName) => `${DIRECTORY}/${entryName}.json`;

const throwIfAborted = (signal) => {
    if (signal.aborted) throw createAppError("cancelled", "Silence removal was cancelled");
};

/** Produces and keeps episodes without silence, for players that cannot remove it from a stream. */
export const createSilenceCache = ({ adapters, library, downloads, streamResolver, playbackStore }) => {
    const { cacheStorage, downloader, silenceProcessor, random } = adapters;
    // Jobs run one at a time, so that eviction never sees the files of a running job.
    const runExclusively = pLimit(1);

    const readIndex = async () => (await cacheStorage.readText(INDEX_PATH))?.split("\n") ?? [];

    const writeIndex = (entryNames) => cacheStorage.writeText(INDEX_PATH, [...new Set(entryNames)].join("\n"));

    /** Returns the source that plays `item` without silence, or null when it has not been prepared. */
    const findSource = async (item, thresholdDbfs) => {
        if (thresholdDbfs === null) return null;
        const entryName = getEntryName(item, thresholdDbfs);
        const cutList = parseJson((await cacheStorage.readText(getCutListPath(entryName))) ?? "");
        // The system may have purged either file.
        if (!Array.isArray(cutList?.cuts) || !(await cacheStorage.getSize(getAudioPath(entryName)))) return null;
        return { uri: cacheStorage.getUri(getAudioPath(entryName)), timeline: createTimeline(cutList), thresholdDbfs };
    };

    /** Keeps `newEntryName`, the current episode, and as many recent unplayed episodes as fit the size limit. */
    const evictEntries = async (newEntryName) => {
        const keptNames = [];
        let byteCount = 0;
        for (const entryName of new Set([newEntryName, ...(await readIndex())])) {
            const [itemKey] = entryName.split("_");
            const entryByteCount = (await cacheStorage.getSize(getAudioPath(entryName))) ?? 0;
            const isRequired = entryName === newEntryName || itemKey === playbackStore.getState().itemKey;
            const isUnplayed = library.items.get(itemKey)?.read === false;
            if (!isRequired && !(isUnplayed && byteCount + entryByteCount <= MAX_CACHE_BYTES)) continue;
            keptNames.push(entryName);
            byteCount += entryByteCount;
        }
        await writeIndex(keptNames);
        const keptPaths = new Set(keptNames.flatMap((name) => [getAudioPath(name), getCutListPath(name)]));
        for (const fileName of await cacheStorage.listFiles(DIRECTORY)) {
            if (!keptPaths.has(`${DIRECTORY}/${fileName}`)) await cacheStorage.deleteFile(`${DIRECTORY}/${fileName}`);
        }
    };

    const processFile = async (sourceUri, entryName, thresholdDbfs, signal) => {
        throwIfAborted(signal);
        const jobId = random.createUuid();
        const cancelJob = () => silenceProcessor.cancelProcessing(jobId);
        signal.addEventListener("abort", cancelJob);
        try {
            await silenceProcessor.processFile({
                jobId,
                sourceUri,
                outputUri: cacheStorage.getUri(getAudioPath(entryName)),
                cutListUri: cacheStorage.getUri(getCutListPath(entryName)),
                thresholdDbfs,
            });
        } finally {
            signal.removeEventListener("abort", cancelJob);
        }
    };

    const processStream = async ({ url, headers, extension }, entryName, thresholdDbfs, signal) => {
        const path = `${DIRECTORY}/source.${extension}`;
        const controller = new AbortController();
        const abortDownload = () => controller.abort();
        let isTooLarge = false;
        const onProgress = ({ byteCount, totalBytes }) => {
            isTooLarge ||= Math.max(byteCount, totalBytes ?? 0) > MAX_CACHE_BYTES;
            if (isTooLarge) abortDownload();
        };
        signal.addEventListener("abort", abortDownload);
        if (signal.aborted) abortDownload();
        try {
            const uri = cacheStorage.getUri(path);
            await downloader.downloadFile({ url, headers, uri, signal: controller.signal, onProgress });
            await processFile(uri, entryName, thresholdDbfs, signal);
        } catch (error) {
            throw isTooLarge ? createAppError("silence-too-large", `Source exceeds ${MAX_CACHE_BYTES} bytes`) : error;
        } finally {
            signal.removeEventListener("abort", abortDownload);
            await cacheStorage.deleteFile(path);
        }
    };

    /** Processes `item` from its download, else from `stream`, else from a newly resolved one. Returns the source. */
    const prepareSource = ({ item, thresholdDbfs, stream, signal }) =>
        runExclusively(async () => {
            const entryName = getEntryName(item, thresholdDbfs);
            throwIfAborted(signal);
            if (!(await findSource(item, thresholdDbfs))) {
                const downloadUri = downloads.getFileUri(item.key);
                if (downloadUri) await processFile(downloadUri, entryName, thresholdDbfs, signal);
                else
                    await processStream(
                        stream ?? (await streamResolver.resolveStream(item)),
                        entryName,
                        thresholdDbfs,
                        signal,
                    );
            }
            await evictEntries(entryName);
            const source = await findSource(item, thresholdDbfs);
            if (!source) throw createAppError("silence-write", `Cache entry "${entryName}" is incomplete`);
            return source;
        });

    const discardSource = (item, thresholdDbfs) =>
        cacheStorage.deleteFile(getCutListPath(getEntryName(item, thresholdDbfs)));

    return { findSource, prepareSource, discardSource };
};
