import { DownloadTask, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { createAppError } from "../../utils/createAppError";
import { prepareNativeRequest } from "./prepareNativeRequest";

// The database needs room as well, so a download stops before the disk is completely full.
const MIN_FREE_BYTES = 50 * 1024 * 1024;

// URL.href can contain these, but Android passes the URL to java.net.URI, which rejects them after the host.
const INVALID_URI_CHARACTER_PATTERN = /[[\\\]^`{|}]|%(?![\da-f]{2})/gi;

const toStrictUri = (url) => {
    const { origin, pathname, search } = new URL(url);
    return origin + (pathname + search).replace(INVALID_URI_CHARACTER_PATTERN, encodeURIComponent);
};

const isDiskFull = () => Paths.availableDiskSpace < MIN_FREE_BYTES;

const createDiskFullError = (resumeData) =>
    createAppError("disk-full", `Fewer than ${MIN_FREE_BYTES} bytes are free`, { resumeData });

// Android writes to the destination directly, and its resume data is the number of bytes there. iOS has none.
const getPartialFileResumeData = (file) =>
    Platform.OS === "android" && file.exists && file.size > 0 ? String(file.size) : null;

/**
 * Downloads `url` to the file `uri`; on iOS it continues while the app is suspended. Rejects with "cancelled" (after
 * `signal` aborts), "disk-full" or "download-interrupted". A later call continues from the error's `resumeData`.
 */
const downloadFile = async ({ url, headers, uri, resumeData = null, signal, onProgress }) => {
    if (signal.aborted) throw createAppError("cancelled", "The download was cancelled", { resumeData });
    if (isDiskFull()) throw createDiskFullError(resumeData);
    const file = new File(uri);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // On Android, a partial file that has been deleted would be resumed as a run of zeros.
    const canResume = resumeData !== null && (Platform.OS === "ios" || file.exists);
    let isPauseRequested = false;
    const pauseTask = () => {
        if (task.state === "active" && !isPauseRequested) task.pause();
        isPauseRequested = true;
    };
    const request = prepareNativeRequest(toStrictUri(url), headers);
    const options = {
        headers: request.headers,
        onProgress: ({ bytesWritten, totalBytes }) => {
            onProgress({ byteCount: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : null });
            if (isDiskFull()) pauseTask();
        },
    };
    const task = canResume
        ? DownloadTask.fromSavable({ url: request.url, fileUri: uri, isDirectory: false, resumeData }, options)
        : new DownloadTask(request.url, file, options);
    signal.addEventListener("abort", pauseTask);
    try {
        if (await (canResume ? task.resumeAsync() : task.downloadAsync())) return;
        const pausedData = task.savable().resumeData ?? null;
        if (!signal.aborted) throw createDiskFullError(pausedData);
        throw createAppError("cancelled", "The download was cancelled", { resumeData: pausedData });
    } catch (cause) {
        if (cause.isAppError) throw cause;
        // A resumed request that failed without new bytes, as with status 416, starts from zero next time.
        const failureData = getPartialFileResumeData(file);
        const details = { cause, resumeData: failureData === resumeData ? null : failureData };
        throw createAppError(isDiskFull() ? "disk-full" : "download-interrupted", cause.message, details);
    } finally {
        signal.removeEventListener("abort", pauseTask);
        task.release();
    }
};

/** Returns the resume data of a download to `uri` that ended with its process, or null when it must start again. */
const findResumeData = async (uri) => getPartialFileResumeData(new File(uri));

export const downloader = { downloadFile, findResumeData };
