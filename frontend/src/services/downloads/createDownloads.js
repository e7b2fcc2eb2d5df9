import { isEpisode } from "../library/records";
import { createDownloadRunner, DOWNLOAD_DIRECTORY, getDownloadPath } from "./createDownloadRunner";

const createDownloadRecord = (itemKey, addedAt) => ({
    itemKey,
    addedAt,
    // "queued" (waiting or running), "paused", "failed" or "done"
    status: "queued",
    allowsMetered: false,
    fileName: null,
    byteCount: 0,
    totalBytes: null,
    version: null,
    resumeData: null,
    error: null,
});

/** Episodes stored on the device. They are deleted by the user, by playing them or with their feed; never evicted. */
export const createDownloads = (services) => {
    const { adapters, library, lifecycle, settings, connectivity } = services;
    const { clock, fileStorage } = adapters;
    const table = library.defineTable({ name: "downloads", keyField: "itemKey" });
    const runner = createDownloadRunner(services, table);

    // Failed writes are reported by `library.statusStore`, and start-up deletes the files that are left over.
    const ignoreFailure = (promise) => promise.catch(() => {});

    /** Starts, resumes or retries a download. `allowsMetered` overrides the Wi-Fi setting for this one. */
    const download = async (itemKey, { allowsMetered } = {}) => {
        const item = library.items.get(itemKey);
        const record = table.get(itemKey) ?? createDownloadRecord(itemKey, clock.getTime());
        if (!item || !isEpisode(item) || record.status === "done") return;
        table.put({ ...record, status: "queued", error: null, allowsMetered: allowsMetered ?? record.allowsMetered });
        runner.updateTransfers();
        await library.flush();
    };

    const pause = async (itemKey) => {
        if (table.get(itemKey)?.status !== "queued") return;
        table.update(itemKey, { status: "paused" });
        runner.updateTransfers();
        await Promise.all([library.flush(), runner.waitForTransfer(itemKey)]);
    };

    const removeDownloads = async (itemKeys) => {
        const records = itemKeys.map(table.get).filter(Boolean);
        if (records.length === 0) return;
        for (const { itemKey } of records) table.remove(itemKey);
        const transferPromises = records.map(({ itemKey }) => runner.waitForTransfer(itemKey));
        runner.updateTransfers();
        await Promise.all(transferPromises);
        // Files go first, because a full disk refuses the write. Start-up drops a record that has lost its file.
        for (const { itemKey, fileName } of records) {
            if (fileName && !table.get(itemKey)) await fileStorage.deleteFile(getDownloadPath(fileName));
        }
        await library.flush();
    };

    /** Gives the download of `itemKey` to `newItemKey`, the same episode in another feed, unless that has one as good. */
    const moveDownload = async (itemKey, newItemKey) => {
        if (getFileUri(itemKey) && !getFileUri(newItemKey)) await removeDownloads([newItemKey]);
        const canMove = () => table.get(itemKey) !== undefined && table.get(newItemKey) === undefined;
        if (!canMove()) return;
        const { status } = table.get(itemKey);
        await pause(itemKey);
        if (!canMove()) return;
        const record = table.get(itemKey);
        table.remove(itemKey, "sync");
        table.put({ ...record, itemKey: newItemKey, status: record.status === "paused" ? status : record.status });
        runner.updateTransfers();
    };

    const listKeys = () =>
        table
            .getAll()
            .sort((first, second) => second.addedAt - first.addedAt)
            .map((record) => record.itemKey);

    /** Returns `{ status, progress, byteCount, error }`, or undefined when `itemKey` has no download. */
    const getDownload = (itemKey) => {
        const record = table.get(itemKey);
        if (!record) return undefined;
        const runningProgress = record.status === "queued" ? runner.progressStore.getState()[itemKey] : undefined;
        const { byteCount, totalBytes } = runningProgress ?? record;
        const queuedStatus = runner.getWaitReason(record) ?? (runningProgress ? "downloading" : "queued");
        return {
            status: record.status === "queued" ? queuedStatus : record.status,
            progress: totalBytes > 0 ? Math.min(1, byteCount / totalBytes) : null,
            byteCount,
            error: record.error,
        };
    };

    const getUsage = () => {
        const records = table.getAll().filter((record) => record.status === "done");
        return { episodeCount: records.length, byteCount: records.reduce((sum, record) => sum + record.byteCount, 0) };
    };

    const getFileUri = (itemKey) => {
        const record = table.get(itemKey);
        return record?.status === "done" ? fileStorage.getUri(getDownloadPath(record.fileName)) : null;
    };

    const downloadQueuedItems = (itemKeys) => {
        if (!settings.getSetting("downloadQueue")) return;
        for (const itemKey of itemKeys) {
            if (!table.get(itemKey)) ignoreFailure(download(itemKey));
        }
    };

    /** Drops the records whose item or file is missing, as after a restore from backup, and files without a record. */
    const reconcileFiles = async () => {
        const fileNames = new Set(await fileStorage.listFiles(DOWNLOAD_DIRECTORY));
        const canDelete = !library.hasQuarantinedValues();
        for (const { itemKey, status, fileName } of table.getAll()) {
            const isFileLost = status === "done" && !fileNames.has(fileName);
            if (isFileLost || (!library.items.get(itemKey) && (canDelete || status !== "done"))) table.remove(itemKey);
            else fileNames.delete(fileName);
        }
        for (const fileName of canDelete ? fileNames : []) await fileStorage.deleteFile(getDownloadPath(fileName));
        await library.flush();
    };

    const start = async () => {
        await ignoreFailure(reconcileFiles());
        connectivity.store.subscribe(runner.updateTransfers);
        runner.updateTransfers();
    };

    lifecycle.addParticipant({ start });
    library.addRetentionRule((item) => table.get(item.key) !== undefined);
    library.queue.subscribe(({ key, previous }) => !previous && downloadQueuedItems([key]));
    library.items.subscribe(({ key, next }) => !next && table.get(key) && ignoreFailure(removeDownloads([key])));
    library.feeds.subscribe(({ key: feedId, previous, next }) => {
        if (!previous?.isSubscribed || next?.isSubscribed) return;
        ignoreFailure(removeDownloads(listKeys().filter((itemKey) => library.items.get(itemKey)?.feedId === feedId)));
    });
    library.settings.subscribe(({ key }) => {
        if (key === "downloadOnWifiOnly") runner.updateTransfers();
        if (key === "downloadQueue") downloadQueuedItems(services.queue.listItems().map((item) => item.key));
    });

    return {
        table,
        progressStore: runner.progressStore,
        download,
        pause,
        moveDownload,
        remove: (itemKey) => removeDownloads([itemKey]),
        removeAll: () => removeDownloads(listKeys()),
        removeIfPlayed: (itemKey) =>
            removeDownloads(
                library.items.get(itemKey)?.read && settings.getSetting("deleteDownloadWhenPlayed") ? [itemKey] : [],
            ),
        listKeys,
        getDownload,
        getUsage,
        getFileUri,
    };
};
