import { createStore } from "zustand/vanilla";

const MAX_CONCURRENT_DOWNLOADS = 2;
const PROGRESS_INTERVAL_MS = 250;

export const DOWNLOAD_DIRECTORY = "downloads";

export const getDownloadPath = (fileName) => `${DOWNLOAD_DIRECTORY}/${fileName}`;

/** Transfers the records of `table` whose status is "queued", oldest first, while the network allows it. */
export const createDownloadRunner = (
    { adapters, library, settings, connectivity, streamResolver, chapters },
    table,
) => {
    const { clock, downloader, fileStorage } = adapters;
    // `{ byteCount, totalBytes }` of each running transfer, by item key.
    const progressStore = createStore(() => ({}));
    const transfersByKey = new Map();

    /** Returns why `record` cannot be transferred now, or null. */
    const getWaitReason = (record) => {
        if (!connectivity.isOnline()) return "waiting-for-network";
        const needsWifi = settings.getSetting("downloadOnWifiOnly") && !record.allowsMetered;
        return needsWifi && connectivity.isMetered() ? "waiting-for-wifi" : null;
    };

    const isRunnable = (record) => record?.status === "queued" && getWaitReason(record) === null;

    /** Returns `{ path, resumeData }`, and stores what the next process needs to continue the file at `path`. */
    const prepareFile = async (record, { extension, version }) => {
        const fileName = record.fileName ?? `${record.itemKey}.${extension}`;
        const path = getDownloadPath(fileName);
        // Bytes of another version of the file, such as one with other ads, must not be continued.
        const isSameVersion = record.version === version;
        if (!isSameVersion) await fileStorage.deleteFile(path);
        const resumeData = isSameVersion
            ? (record.resumeData ?? (await downloader.findResumeData(fileStorage.getUri(path))))
            : null;
        table.update(record.itemKey, { fileName, version, resumeData: null });
        // `library.statusStore` reports a failure, and the downloader a full disk.
        await library.flush().catch(() => {});
        return { path, resumeData };
    };

    const transferFile = async (item, signal) => {
        const stream = await streamResolver.resolveStream(item);
        if (signal.aborted) return;
        const { url, headers } = stream;
        const { path, resumeData } = await prepareFile(table.get(item.key), stream);
        let progress = {};
        let lastReportTime = 0;
        const onProgress = (latestProgress) => {
            progress = latestProgress;
            if (clock.getTime() - lastReportTime < PROGRESS_INTERVAL_MS && progress.byteCount > 0) return;
            lastReportTime = clock.getTime();
            progressStore.setState({ [item.key]: progress });
        };
        try {
            await downloader.downloadFile({
                url,
                headers,
                uri: fileStorage.getUri(path),
                resumeData,
                signal,
                onProgress,
            });
        } catch (error) {
            // Resume data on iOS embeds the request's headers, and records are not stored as secrets.
            const canResume = error.resumeData && !headers.Authorization;
            table.update(item.key, canResume ? { ...progress, resumeData: error.resumeData } : { byteCount: 0 });
            if (!canResume) await fileStorage.deleteFile(path);
            throw error;
        }
        const byteCount = await fileStorage.getSize(path);
        table.update(item.key, { status: "done", byteCount, totalBytes: byteCount });
        // Caches the chapter file for offline use.
        chapters.loadChapters(item).catch(() => {});
    };

    const runTransfer = async (itemKey, signal) => {
        try {
            await transferFile(library.items.get(itemKey), signal);
        } catch (error) {
            await connectivity.updateState();
            // A transfer that the user or the network stopped keeps its status.
            if (!signal.aborted && isRunnable(table.get(itemKey))) {
                const { code = "download-interrupted", status } = error;
                table.update(itemKey, { status: "failed", error: { code, status } });
            }
        }
        // `library.statusStore` reports a failure, and the next flush retries the write.
        await library.flush().catch(() => {});
        transfersByKey.delete(itemKey);
        progressStore.setState(({ [itemKey]: _finished, ...others }) => others, true);
        updateTransfers();
    };

    /** Stops the transfers that may no longer run, and starts as many waiting ones as fit. */
    const updateTransfers = () => {
        for (const [itemKey, { controller }] of transfersByKey) {
            if (!isRunnable(table.get(itemKey))) controller.abort();
        }
        const waitingRecords = table
            .getAll()
            .filter((record) => isRunnable(record) && !transfersByKey.has(record.itemKey))
            .sort((first, second) => first.addedAt - second.addedAt)
            .slice(0, MAX_CONCURRENT_DOWNLOADS - transfersByKey.size);
        for (const { itemKey, byteCount, totalBytes } of waitingRecords) {
            const controller = new AbortController();
            transfersByKey.set(itemKey, { controller, promise: runTransfer(itemKey, controller.signal) });
            progressStore.setState({ [itemKey]: { byteCount, totalBytes } });
        }
    };

    return {
        progressStore,
        getWaitReason,
        updateTransfers,
        /** Resolves once no transfer writes to the file of `itemKey`. */
        waitForTransfer: async (itemKey) => transfersByKey.get(itemKey)?.promise,
    };
};
